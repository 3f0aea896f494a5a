package api

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"reflect"

	"github.com/gin-gonic/gin"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
	"brackish/server/internal/validation"
)

// validatingBinding is the JSON binding that the generated handlers decode bodies with.
type validatingBinding struct{}

func (validatingBinding) Name() string {
	return "json"
}

func (b validatingBinding) Bind(request *http.Request, target any) error {
	body, err := readBody(request)
	if err != nil {
		return err
	}
	return b.BindBody(body, target)
}

func (validatingBinding) BindBody(body []byte, target any) error {
	return validation.DecodeBody(body, target)
}

func readBody(request *http.Request) ([]byte, error) {
	body, err := io.ReadAll(request.Body)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, &domain.Error{Code: domain.CodeBodyTooLarge, Message: fmt.Sprintf("body has more than %d bytes", maxBodyByteCount)}
	}
	if err != nil {
		// An interrupted upload says nothing about its content, so the client must retry it.
		return nil, &domain.Error{Code: domain.CodeUnavailable, Message: "body was not received in full"}
	}
	return body, nil
}

// prepareRequest validates the query parameters, which the generated code only parses.
func prepareRequest(next gen.StrictHandlerFunc, _ string) gen.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		if parameters := reflect.ValueOf(request).FieldByName("Params"); parameters.IsValid() {
			if err := validation.ValidateParameters(parameters.Interface()); err != nil {
				return nil, err
			}
		}
		// Gin reuses c for another request, while database/sql can still hold it as its context.
		return next(c.Copy(), request)
	}
}

// getGinContext recovers the argument that prepareRequest passed to a handler.
func getGinContext(ctx context.Context) *gin.Context {
	return ctx.Value(gin.ContextKey).(*gin.Context)
}
