// Command server runs the Brackish API.
package main

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"sync"
	"syscall"
	"time"

	"brackish/server/internal/api"
	"brackish/server/internal/auth"
	"brackish/server/internal/config"
	"brackish/server/internal/domain"
	"brackish/server/internal/jobs"
	"brackish/server/internal/mail"
	"brackish/server/internal/realtime"
	"brackish/server/internal/store"
)

const (
	bcryptCost      = 11
	shutdownTimeout = 20 * time.Second
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	if err := runServer(logger); err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func runServer(logger *slog.Logger) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := config.Parse(os.Environ())
	if err != nil {
		return err
	}
	sender, err := mail.NewSMTPSender(settings.SMTP)
	if err != nil {
		return err
	}
	clock := domain.SystemClock{}
	database, err := store.Open(settings.DatabaseURL, clock)
	if err != nil {
		return err
	}
	defer database.Close()
	if err := database.Migrate(ctx); err != nil {
		return err
	}

	hub := realtime.NewHub()
	router, err := api.NewRouter(api.Options{
		Store:          database,
		Tokens:         auth.NewTokens(settings.JWTSecret, clock),
		Passwords:      auth.NewPasswords(bcryptCost),
		Hub:            hub,
		Clock:          clock,
		Logger:         logger,
		TrustedProxies: settings.TrustedProxies,
		CORSOrigins:    settings.CORSOrigins,
	})
	if err != nil {
		return err
	}
	dispatcher := jobs.NewMailDispatcher(database, sender, logger)
	listener, err := realtime.Listen(ctx, settings.DatabaseURL, hub, dispatcher.Wake, logger)
	if err != nil {
		return err
	}

	var workers sync.WaitGroup
	workers.Go(func() { listener.Run(ctx) })
	workers.Go(func() { dispatcher.Run(ctx) })
	workers.Go(func() { jobs.RunCleanup(ctx, database, logger) })
	err = serveHTTP(ctx, settings.HTTPAddr, router, logger)
	stop()
	workers.Wait()
	return err
}

// serveHTTP serves until ctx is cancelled, and then waits for the requests in progress.
func serveHTTP(ctx context.Context, address string, router http.Handler, logger *slog.Logger) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return err
	}
	server := &http.Server{
		Handler:           router,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       time.Minute,
		WriteTimeout:      10 * time.Minute, // A full export streams for minutes on a slow connection.
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    64 << 10,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	logger.Info("server listening", "address", listener.Addr().String())

	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
	}
	logger.Info("server stopping")
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	return server.Shutdown(shutdownCtx)
}
