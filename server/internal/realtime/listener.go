package realtime

import (
	"context"
	"fmt"
	"log/slog"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"brackish/server/internal/domain"
)

const (
	reconnectDelay  = time.Second
	idleTimeout     = 15 * time.Second
	databaseTimeout = 5 * time.Second
)

// Listener keeps a dedicated LISTEN connection and dispatches its notifications.
type Listener struct {
	databaseURL string
	hub         *Hub
	onMail      func()
	logger      *slog.Logger
	connection  *pgx.Conn
}

// Listen connects to databaseURL. Run then feeds hub, and calls onMail for each new outbox message.
func Listen(ctx context.Context, databaseURL string, hub *Hub, onMail func(), logger *slog.Logger) (*Listener, error) {
	listener := &Listener{databaseURL: databaseURL, hub: hub, onMail: onMail, logger: logger}
	if err := listener.connect(ctx); err != nil {
		return nil, fmt.Errorf("listen for notifications: %w", err)
	}
	return listener, nil
}

// Run dispatches notifications, reconnecting as needed, until ctx is cancelled.
func (l *Listener) Run(ctx context.Context) {
	for {
		err := l.receive(ctx)
		l.hub.setListening(false)
		_ = l.connection.Close(ctx) // The socket is released even when this fails.
		for err != nil {
			if ctx.Err() != nil {
				return
			}
			l.logger.Warn("LISTEN connection is down", "error", err)
			select {
			case <-ctx.Done():
			case <-time.After(reconnectDelay):
				err = l.connect(ctx)
			}
		}
	}
}

func (l *Listener) connect(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	connection, err := pgx.Connect(ctx, l.databaseURL)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, "LISTEN "+domain.RevisionChannel+"; LISTEN "+domain.AccessChannel+"; LISTEN "+domain.MailChannel)
	if err != nil {
		_ = connection.Close(ctx)
		return err
	}
	l.connection = connection
	l.hub.setListening(true)
	return nil
}

// receive returns when the connection fails. It pings when idle, as a dead peer sends nothing.
func (l *Listener) receive(ctx context.Context) error {
	for {
		waitCtx, cancel := context.WithTimeout(ctx, idleTimeout)
		notification, err := l.connection.WaitForNotification(waitCtx)
		cancel()
		if err == nil {
			l.dispatch(notification)
			continue
		}
		if !pgconn.Timeout(err) {
			return err
		}
		pingCtx, cancel := context.WithTimeout(ctx, databaseTimeout)
		err = l.connection.Ping(pingCtx)
		cancel()
		if err != nil {
			return err
		}
	}
}

func (l *Listener) dispatch(notification *pgconn.Notification) {
	// A malformed payload gives the zero id, which matches no subscription.
	idText, revisionText, _ := strings.Cut(notification.Payload, " ")
	id, _ := uuid.Parse(idText)
	switch notification.Channel {
	case domain.RevisionChannel:
		revision, _ := strconv.ParseInt(revisionText, 10, 64)
		l.hub.publishRevision(id, revision)
	case domain.AccessChannel:
		l.hub.publishAccessChange(id)
	case domain.MailChannel:
		l.onMail()
	}
}
