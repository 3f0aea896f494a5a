package api

import (
	"errors"
	"math"
	"net/http"
	"regexp"
	"strconv"

	"github.com/gin-gonic/gin"

	"brackish/server/internal/domain"
	"brackish/server/internal/store"
)

var statusesByCode = map[domain.ErrorCode]int{
	domain.CodeInvalidRequest:     http.StatusBadRequest,
	domain.CodeUnauthorized:       http.StatusUnauthorized,
	domain.CodeInvalidCredentials: http.StatusUnauthorized,
	domain.CodeUnverified:         http.StatusForbidden,
	domain.CodeNotMember:          http.StatusForbidden,
	domain.CodeOwnerOnly:          http.StatusForbidden,
	domain.CodeNotFound:           http.StatusNotFound,
	domain.CodeBodyTooLarge:       http.StatusRequestEntityTooLarge,
	domain.CodeValidationFailed:   http.StatusUnprocessableEntity,
	domain.CodeRateLimited:        http.StatusTooManyRequests,
	domain.CodeInternal:           http.StatusInternalServerError,
	domain.CodeUnavailable:        http.StatusServiceUnavailable,
}

// writeError is the only place that turns an error into a reply.
func writeError(c *gin.Context, err error) {
	reply, isCoded := errors.AsType[*domain.Error](err)
	if !isCoded {
		reply = &domain.Error{Code: domain.CodeInternal, Message: "internal server error"}
		isCancelled := c.Request.Context().Err() != nil
		if isCancelled || store.IsUnavailable(err) {
			reply = &domain.Error{Code: domain.CodeUnavailable, Message: "the database is unavailable"}
		}
		if !isCancelled {
			_ = c.Error(err) // logRequests logs it.
		}
	}
	if c.Writer.Written() {
		// Breaking the connection keeps a client from taking a partial stream as complete.
		panic(http.ErrAbortHandler)
	}
	if reply.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(reply.RetryAfter.Seconds()))))
	}
	// A stream that failed before its first byte has already set these.
	c.Writer.Header().Del("Content-Type")
	c.Writer.Header().Del("Content-Disposition")
	c.AbortWithStatusJSON(statusesByCode[reply.Code], reply)
}

// The generated code names the parameter only in its error text.
var parameterNamePattern = regexp.MustCompile(`parameter (\w+):`)

// writeParameterError answers for a path or query parameter that is missing or cannot be parsed.
func writeParameterError(c *gin.Context, err error, _ int) {
	match := parameterNamePattern.FindStringSubmatch(err.Error())
	if match == nil {
		writeError(c, &domain.Error{Code: domain.CodeInvalidRequest, Message: "a parameter is invalid"})
		return
	}
	writeError(c, rejectParameter(match[1], c.Param(match[1])+c.Query(match[1])))
}

func rejectParameter(name, value string) error {
	if value == "" {
		return domain.RejectField(name, domain.FieldRequired, "%s is required", name)
	}
	return domain.RejectField(name, domain.FieldInvalid, "%s %.100q has an invalid format", name, value)
}
