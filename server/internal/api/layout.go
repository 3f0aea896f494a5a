package api

import (
	"context"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
)

func (h *handler) CreateRow(ctx context.Context, request gen.CreateRowRequestObject) (gen.CreateRowResponseObject, error) {
	body := request.Body
	row := domain.Row{Name: body.Name, WaterSystemID: body.WaterSystemID, ColumnCount: body.ColumnCount}
	row, err := h.store.CreateRow(ctx, request.FarmID, row, getOrZero(body.BoxCount))
	return gen.CreateRow201JSONResponse(toRowReply(row)), err
}

func (h *handler) UpdateRow(ctx context.Context, request gen.UpdateRowRequestObject) (gen.UpdateRowResponseObject, error) {
	body := request.Body
	row := domain.Row{ID: request.RowID, Name: body.Name, WaterSystemID: body.WaterSystemID, ColumnCount: body.ColumnCount}
	row, err := h.store.UpdateRow(ctx, request.FarmID, row)
	return gen.UpdateRow200JSONResponse(toRowReply(row)), err
}

func (h *handler) DeleteRow(ctx context.Context, request gen.DeleteRowRequestObject) (gen.DeleteRowResponseObject, error) {
	return gen.DeleteRow204Response{}, h.store.DeleteRow(ctx, request.FarmID, request.RowID)
}

func (h *handler) ReorderRows(ctx context.Context, request gen.ReorderRowsRequestObject) (gen.ReorderRowsResponseObject, error) {
	return gen.ReorderRows204Response{}, h.store.ReorderRows(ctx, request.FarmID, request.Body.Ids)
}

func (h *handler) CreateBoxes(ctx context.Context, request gen.CreateBoxesRequestObject) (gen.CreateBoxesResponseObject, error) {
	return gen.CreateBoxes204Response{}, h.store.CreateBoxes(ctx, request.FarmID, request.RowID, request.Body.BoxCount)
}

func (h *handler) MoveBoxes(ctx context.Context, request gen.MoveBoxesRequestObject) (gen.MoveBoxesResponseObject, error) {
	return gen.MoveBoxes204Response{}, h.store.MoveBoxes(ctx, request.FarmID, request.Body.RowID, request.Body.BoxIds)
}

func (h *handler) DeleteBoxes(ctx context.Context, request gen.DeleteBoxesRequestObject) (gen.DeleteBoxesResponseObject, error) {
	return gen.DeleteBoxes204Response{}, h.store.DeleteBoxes(ctx, request.FarmID, request.Body.BoxIds)
}

func toRowReply(row domain.Row) gen.Row {
	return gen.Row{ID: row.ID, Name: row.Name, SortIndex: row.SortIndex, WaterSystemID: row.WaterSystemID, ColumnCount: row.ColumnCount}
}
