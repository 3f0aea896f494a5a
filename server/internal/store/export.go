package store

import (
	"context"
	"time"

	"gorm.io/gorm"
)

const (
	formerMemberName = "Former member"
	// An export holds a connection for as long as its client takes to read it. These two limits
	// keep slow clients from exhausting the pool.
	maxConcurrentExportCount = maxConnectionCount / 4
	exportTimeout            = 10 * time.Minute
)

// RowWriter receives one row of an export. A cell is nil, a string, a number, a bool or a time.
type RowWriter = func(cells ...any) error

// runExport is readConsistently for a read that writes to a client as it goes.
func (s *Store) runExport(ctx context.Context, read func(db *gorm.DB) error) error {
	select {
	case s.exportSemaphore <- struct{}{}:
	case <-ctx.Done():
		return ctx.Err()
	}
	ctx, cancel := context.WithTimeout(ctx, exportTimeout)
	defer cancel()
	// The timeout frees the connection even while read is blocked in a write, so it frees the slot too.
	context.AfterFunc(ctx, func() { <-s.exportSemaphore })
	return s.readConsistently(ctx, read)
}

// streamRows passes the query's column names and then each row to writeRow, holding one row at a time.
func streamRows(query *gorm.DB, writeRow RowWriter) error {
	rows, err := query.Rows()
	if err != nil {
		return err
	}
	defer rows.Close()
	columnNames, err := rows.Columns()
	if err != nil {
		return err
	}
	cells, destinations := make([]any, len(columnNames)), make([]any, len(columnNames))
	for index, name := range columnNames {
		cells[index], destinations[index] = name, &cells[index]
	}
	if err := writeRow(cells...); err != nil {
		return err
	}
	for rows.Next() {
		if err := rows.Scan(destinations...); err != nil {
			return err
		}
		if err := writeRow(cells...); err != nil {
			return err
		}
	}
	return rows.Err()
}
