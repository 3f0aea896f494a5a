// Package api serves the operations of openapi.yaml, with one file for each resource.
package api

import (
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/binding"
	"github.com/oapi-codegen/runtime"
	"github.com/segmentio/encoding/json"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/auth"
	"brackish/server/internal/domain"
	"brackish/server/internal/realtime"
	"brackish/server/internal/store"
)

// Options holds what the router depends on.
type Options struct {
	Store          *store.Store
	Tokens         *auth.Tokens
	Passwords      *auth.Passwords
	Hub            *realtime.Hub
	Clock          domain.Clock
	Logger         *slog.Logger
	TrustedProxies []string
	CORSOrigins    []string
}

// handler implements every operation.
type handler struct {
	store     *store.Store
	tokens    *auth.Tokens
	passwords *auth.Passwords
	hub       *realtime.Hub
	clock     domain.Clock
}

// Gin and the generated code keep these settings in package variables.
func init() {
	gin.SetMode(gin.ReleaseMode)
	binding.JSON = validatingBinding{}
	runtime.SetJSONCodec(replyCodec{})
}

// replyCodec encodes replies with a library that is several times faster than encoding/json on the
// many times in a snapshot. Requests are still decoded by encoding/json.
type replyCodec struct{ runtime.StdJSONCodec }

func (replyCodec) Marshal(value any) ([]byte, error) {
	return json.Marshal(value)
}

// NewRouter returns the HTTP handler of the whole API.
func NewRouter(options Options) (http.Handler, error) {
	engine := gin.New()
	// Without this, the context that handlers receive is never cancelled.
	engine.ContextWithFallback = true
	engine.RedirectTrailingSlash = false
	if err := engine.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("apply TRUSTED_PROXIES: %w", err)
	}

	engine.Use(logRequests(options.Logger))
	if len(options.CORSOrigins) > 0 {
		allowOrigins, err := newCORSMiddleware(options.CORSOrigins)
		if err != nil {
			return nil, err
		}
		engine.Use(allowOrigins)
	}
	// The middleware recognises only "Connection: Upgrade". Behind nginx, which sends "upgrade", each
	// WebSocket would hold a compressor.
	compress := gzip.Gzip(gzip.BestSpeed, gzip.WithExcludedPathsRegexs([]string{"/live$"}))
	engine.Use(compress, recoverPanics, setSecurityHeaders, limitBody)
	engine.NoRoute(func(c *gin.Context) {
		writeError(c, &domain.Error{Code: domain.CodeNotFound, Message: "no operation has this method and path"})
	})

	h := &handler{store: options.Store, tokens: options.Tokens, passwords: options.Passwords, hub: options.Hub, clock: options.Clock}
	strictHandler := gen.NewStrictHandlerWithOptions(h, []gen.StrictMiddlewareFunc{prepareRequest}, gen.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeError,
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	gen.RegisterHandlersWithOptions(engine.Group("", h.authorize), strictHandler, gen.GinServerOptions{ErrorHandler: writeParameterError})
	return engine, nil
}

func newCORSMiddleware(origins []string) (gin.HandlerFunc, error) {
	config := cors.Config{
		AllowOrigins:  origins,
		AllowMethods:  []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowHeaders:  []string{"Authorization", "Content-Type"},
		ExposeHeaders: []string{"Content-Disposition", "Date", "Retry-After"},
		MaxAge:        2 * time.Hour,
	}
	if err := config.Validate(); err != nil {
		return nil, fmt.Errorf("apply CORS_ORIGINS: %w", err)
	}
	allowOrigins := cors.New(config)
	return func(c *gin.Context) {
		// CORS does not govern WebSockets, and a phone's handshake may carry any Origin.
		if !c.IsWebsocket() {
			allowOrigins(c)
		}
	}, nil
}
