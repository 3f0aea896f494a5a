package api_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"brackish/server/internal/store"
	"brackish/server/internal/testutil"
)

func TestBlockedExportsLeaveConnectionsForOtherRequests(t *testing.T) {
	t.Parallel()
	const exportCount, expectedConcurrentCount = 12, 3
	server := testutil.NewServer(t)
	farm := server.CreateFarm()
	started, unblocked := make(chan struct{}, exportCount), make(chan struct{})
	var exports sync.WaitGroup
	defer exports.Wait()
	defer close(unblocked)
	for range exportCount {
		blockOnce := sync.OnceFunc(func() {
			started <- struct{}{}
			<-unblocked
		})
		exports.Go(func() {
			assert.NoError(t, server.Store.ExportFarm(t.Context(), farm.ID, func(string, func(store.RowWriter) error) error {
				blockOnce()
				return nil
			}))
		})
	}
	for range expectedConcurrentCount {
		<-started
	}

	farm.Owner.Get(farm.BuildPath("/snapshot")).RequireSuccess()

	assert.Empty(t, started, "more than %d exports started", expectedConcurrentCount)
}
