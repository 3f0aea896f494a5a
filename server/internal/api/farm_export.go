package api

import (
	"archive/zip"
	"compress/flate"
	"context"
	"io"
	"time"

	"github.com/google/uuid"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
	"brackish/server/internal/store"
)

func (h *handler) ExportFarm(ctx context.Context, request gen.ExportFarmRequestObject) (gen.ExportFarmResponseObject, error) {
	farm, err := h.store.GetFarm(ctx, request.FarmID)
	if err != nil {
		return nil, err
	}
	location, err := domain.LoadTimezone(farm.Timezone)
	if err != nil {
		return nil, err
	}
	now := h.clock.Now().In(location)
	return download{
		contentType: "application/zip",
		fileName:    buildFileName(farm.Name, "export", now.Format(time.DateOnly)) + ".zip",
		write:       func(output io.Writer) error { return h.writeFarmArchive(ctx, output, farm.ID, now) },
	}, nil
}

// writeFarmArchive writes one CSV file for each table. now is in the farm's time zone.
func (h *handler) writeFarmArchive(ctx context.Context, output io.Writer, farmID uuid.UUID, now time.Time) error {
	archive := zip.NewWriter(output)
	archive.RegisterCompressor(zip.Deflate, func(compressed io.Writer) (io.WriteCloser, error) {
		return flate.NewWriter(compressed, flate.BestSpeed)
	})
	err := h.store.ExportFarm(ctx, farmID, func(name string, writeRows func(store.RowWriter) error) error {
		file, err := archive.CreateHeader(&zip.FileHeader{Name: name + ".csv", Method: zip.Deflate, Modified: now})
		if err != nil {
			return err
		}
		return writeCSV(file, now.Location(), writeRows)
	})
	if err != nil {
		// Without Close the archive has no directory, so no tool opens it as complete.
		return err
	}
	return archive.Close()
}
