package api

import (
	"context"
	"net/http"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
)

// upgradeResponse defers the upgrade until the generated code supplies the response writer.
type upgradeResponse func(writer http.ResponseWriter) error

func (upgrade upgradeResponse) VisitOpenLiveUpdatesResponse(writer http.ResponseWriter) error {
	return upgrade(writer)
}

func (h *handler) OpenLiveUpdates(ctx context.Context, _ gen.OpenLiveUpdatesRequestObject) (gen.OpenLiveUpdatesResponseObject, error) {
	caller := getCaller(ctx)
	readRevision := func(ctx context.Context) (int64, error) {
		role, revision, err := h.store.CheckAccess(ctx, caller)
		if err == nil && role == "" {
			return 0, domain.ErrNotMember
		}
		return revision, err
	}
	return upgradeResponse(func(writer http.ResponseWriter) error {
		return h.hub.Serve(writer, getGinContext(ctx).Request, caller, readRevision)
	}), nil
}
