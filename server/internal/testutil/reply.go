package testutil

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"brackish/server/internal/domain"
)

// Reply is a complete HTTP response.
type Reply struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// RequireStatus stops the test unless the reply has the expected status.
func (r *Reply) RequireStatus(expected int) *Reply {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "body: %.2000s", r.Body)
	return r
}

// RequireSuccess stops the test unless the reply has a 2xx status.
func (r *Reply) RequireSuccess() *Reply {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "body: %.2000s", r.Body)
	return r
}

// RequireError stops the test unless the reply is an error with the expected status and code.
func (r *Reply) RequireError(expectedStatus int, expectedCode domain.ErrorCode) {
	r.t.Helper()
	require.Equal(r.t, expectedCode, r.RequireStatus(expectedStatus).DecodeError().Code)
}

// RequireFieldError stops the test unless the reply is a 422 with exactly this field error.
func (r *Reply) RequireFieldError(expectedField string, expectedCode domain.FieldCode) {
	r.t.Helper()
	fields := r.RequireStatus(http.StatusUnprocessableEntity).DecodeError().Fields
	require.Len(r.t, fields, 1)
	require.Equal(r.t, expectedField, fields[0].Field, fields[0].Message)
	require.Equal(r.t, expectedCode, fields[0].Code, fields[0].Message)
}

// DecodeError returns the reply's error body.
func (r *Reply) DecodeError() domain.Error {
	r.t.Helper()
	var body domain.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &body), "status %d", r.Status)
	return body
}

// Decode returns the body of a successful reply.
func Decode[T any](reply *Reply) T {
	reply.t.Helper()
	var body T
	require.NoError(reply.t, json.Unmarshal(reply.RequireSuccess().Body, &body))
	return body
}
