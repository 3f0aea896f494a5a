package store

import (
	"context"
	"database/sql"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"

	"brackish/server/internal/domain"
)

// maxIdleLockTime ends the transaction of an instance that froze or lost its network while it held
// a farm's row lock. The farm's writes would otherwise wait for TCP keepalive, two hours by default.
const maxIdleLockTime = "10s"

// farmTx is a write transaction that holds its farm's row lock.
type farmTx struct {
	*gorm.DB
	FarmID uuid.UUID
	// Revision is the revision that this transaction commits.
	Revision int64
	Location *time.Location
	Now      time.Time
}

// writeFarm runs write in a transaction that first increments the farm's revision, and returns
// that revision. The row lock orders a farm's writes; listeners are notified on commit.
func (s *Store) writeFarm(ctx context.Context, farmID uuid.UUID, write func(tx *farmTx) error) (int64, error) {
	var revision int64
	err := s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		tx, err := s.incrementRevision(db, farmID)
		if err != nil {
			return err
		}
		revision = tx.Revision
		return write(tx)
	})
	return revision, err
}

func (s *Store) incrementRevision(db *gorm.DB, farmID uuid.UUID) (*farmTx, error) {
	var farm struct {
		Revision int64
		Timezone string
	}
	result := db.Raw(`
		WITH farm AS (
			UPDATE farms SET revision = revision + 1 WHERE id = ? AND owner_id IS NOT NULL RETURNING id, revision, timezone
		)
		SELECT revision, timezone FROM farm, pg_notify(?, id || ' ' || revision),
			set_config('idle_in_transaction_session_timeout', ?, true)`,
		farmID, domain.RevisionChannel, maxIdleLockTime).Scan(&farm)
	if result.Error != nil {
		return nil, result.Error
	}
	if result.RowsAffected == 0 {
		return nil, domain.ErrNotMember
	}
	location, err := domain.LoadTimezone(farm.Timezone)
	if err != nil {
		return nil, err
	}
	return &farmTx{DB: db, FarmID: farmID, Revision: farm.Revision, Location: location, Now: s.clock.Now()}, nil
}

// readConsistently runs read in a read-only transaction whose queries all see the same state.
func (s *Store) readConsistently(ctx context.Context, read func(db *gorm.DB) error) error {
	return s.db.WithContext(ctx).Transaction(read, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}

// notify sends payload to every instance when db's transaction commits.
func notify(db *gorm.DB, channel, payload string) error {
	return db.Exec("SELECT pg_notify(?, ?)", channel, payload).Error
}

// toArray binds values as one array parameter, for `= ANY(?)` and `unnest(?::type[])`.
// GORM would expand a plain slice into one parameter for each element.
func toArray[T any](values []T) pgtype.Array[T] {
	if len(values) == 0 {
		return pgtype.Array[T]{Dims: []pgtype.ArrayDimension{}, Valid: true}
	}
	dimension := pgtype.ArrayDimension{Length: int32(len(values)), LowerBound: 1}
	return pgtype.Array[T]{Elements: values, Dims: []pgtype.ArrayDimension{dimension}, Valid: true}
}
