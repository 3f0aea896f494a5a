package api

import (
	"bytes"
	"cmp"
	"context"
	"io"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/auth"
	"brackish/server/internal/domain"
	"brackish/server/internal/realtime"
	"brackish/server/internal/validation"
)

const callerKey = "caller"

// getCaller returns the caller that authorize has accepted. It panics in a public operation.
func getCaller(ctx context.Context) domain.Caller {
	return ctx.Value(callerKey).(domain.Caller)
}

// authorize enforces the operation's x-access rule before its input is validated.
func (h *handler) authorize(c *gin.Context) {
	access := gen.AccessByRoute[c.Request.Method+" "+c.FullPath()]
	if access == "public" {
		return
	}
	caller, err := h.identifyCaller(c, access != "user")
	switch {
	case err != nil:
		writeError(c, err)
	case access == "user", access == "member" && caller.Role != "", access == "owner" && caller.Role == domain.RoleOwner:
		c.Set(callerKey, caller)
	case caller.Role == "":
		writeError(c, domain.ErrNotMember)
	default:
		writeError(c, domain.ErrOwnerOnly)
	}
}

func (h *handler) identifyCaller(c *gin.Context, hasFarm bool) (domain.Caller, error) {
	token, hasHeader := strings.CutPrefix(c.GetHeader("Authorization"), "Bearer ")
	if !hasHeader {
		token = realtime.GetBearerToken(c.Request)
	}
	claims, err := h.tokens.Verify(auth.AccessToken, token)
	if err != nil {
		return domain.Caller{}, err
	}
	caller := domain.Caller{UserID: claims.UserID, SessionID: claims.SessionID}
	var farmErr error
	if hasFarm {
		caller.FarmID, farmErr = h.resolveFarmID(c, caller.UserID)
	}
	caller.Role, _, err = h.store.CheckAccess(c.Request.Context(), caller)
	// An ended session is reported in preference to a bad farm reference.
	return caller, cmp.Or(err, farmErr)
}

// resolveFarmID finds the farm in the path, through a report's parameter, or in the body.
func (h *handler) resolveFarmID(c *gin.Context, userID uuid.UUID) (uuid.UUID, error) {
	if farmID, ok := c.Params.Get("farmId"); ok {
		return parseIDParameter("farmId", farmID)
	}
	if strings.HasPrefix(c.FullPath(), "/reports") {
		parameterID, err := parseIDParameter("parameter", c.Query("parameter"))
		if err != nil {
			return uuid.Nil, err
		}
		return h.store.FindParameterFarmID(c.Request.Context(), userID, parameterID)
	}
	body, err := readBody(c.Request)
	if err != nil {
		return uuid.Nil, err
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
	var reference struct {
		FarmID uuid.UUID `json:"farmId"`
	}
	err = validation.DecodeBody(body, &reference)
	return reference.FarmID, err
}

func parseIDParameter(name, value string) (uuid.UUID, error) {
	id, err := uuid.Parse(value)
	if err != nil {
		return uuid.Nil, rejectParameter(name, value)
	}
	return id, nil
}
