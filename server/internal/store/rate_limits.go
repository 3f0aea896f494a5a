package store

import (
	"context"
	"fmt"
	"time"

	"brackish/server/internal/domain"
)

type rateLimit struct {
	Key          string
	RequestCount int
	ExpiresAt    time.Time
}

// CountRequest counts a request under key, and refuses it past maxCount in a fixed window.
func (s *Store) CountRequest(ctx context.Context, key string, maxCount int, window time.Duration) error {
	now := s.clock.Now()
	var counter rateLimit
	err := s.db.WithContext(ctx).Raw(`
		INSERT INTO rate_limits AS r (key, request_count, expires_at) VALUES (?, 1, ?)
		ON CONFLICT (key) DO UPDATE SET
			request_count = CASE WHEN r.expires_at > ? THEN r.request_count + 1 ELSE 1 END,
			expires_at = CASE WHEN r.expires_at > ? THEN r.expires_at ELSE excluded.expires_at END
		RETURNING *`, key, now.Add(window), now, now).Scan(&counter).Error
	if err != nil || counter.RequestCount <= maxCount {
		return err
	}
	return &domain.Error{
		Code:       domain.CodeRateLimited,
		Message:    fmt.Sprintf("more than %d requests in %v", maxCount, window),
		RetryAfter: counter.ExpiresAt.Sub(now),
	}
}

// ResetRequestCount clears the count under key.
func (s *Store) ResetRequestCount(ctx context.Context, key string) error {
	return s.db.WithContext(ctx).Where("key = ?", key).Delete(&rateLimit{}).Error
}
