package api

import (
	"context"
	"time"

	"brackish/server/internal/api/gen"
)

const healthTimeout = 3 * time.Second

func (h *handler) CheckHealth(ctx context.Context, _ gen.CheckHealthRequestObject) (gen.CheckHealthResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, healthTimeout)
	defer cancel()
	return gen.CheckHealth200JSONResponse{Status: "ok"}, h.store.Ping(ctx)
}
