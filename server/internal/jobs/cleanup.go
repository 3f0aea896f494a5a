package jobs

import (
	"context"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"

	"brackish/server/internal/store"
)

const cleanupInterval = 15 * time.Minute

// RunCleanup deletes expired records and deleted farms on a schedule until ctx is cancelled.
func RunCleanup(ctx context.Context, store *store.Store, logger *slog.Logger) {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(logger.Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithChain(cron.Recover(cronLogger)))
	scheduler.Schedule(cron.Every(cleanupInterval), cron.FuncJob(func() {
		if err := store.DeleteExpiredRecords(ctx); err != nil && ctx.Err() == nil {
			logger.Error("delete expired records", "error", err)
		}
		if err := store.PurgeDeletedFarms(ctx); err != nil && ctx.Err() == nil {
			logger.Error("purge deleted farms", "error", err)
		}
	}))
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
}
