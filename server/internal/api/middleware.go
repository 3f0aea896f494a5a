package api

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"
)

const maxBodyByteCount = 4 << 20

// logRequests logs the route pattern and not the URL, which can hold an invite code.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime := time.Now()
		defer func() {
			level := slog.LevelInfo
			attributes := []any{"method", c.Request.Method, "route", c.FullPath(), "status", c.Writer.Status(),
				"durationMs", time.Since(startTime).Milliseconds()}
			if err := c.Errors.Last(); err != nil {
				level = slog.LevelError
				attributes = append(attributes, "error", err.Error())
			}
			logger.Log(c.Request.Context(), level, "request", attributes...)
		}()
		c.Next()
	}
}

// recoverPanics answers with an error body. Unlike Gin's, it lets http.ErrAbortHandler through.
func recoverPanics(c *gin.Context) {
	defer func() {
		switch recovered := recover(); recovered {
		case nil:
		case http.ErrAbortHandler:
			panic(recovered)
		default:
			writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
		}
	}()
	c.Next()
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

func limitBody(c *gin.Context) {
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyByteCount)
}
