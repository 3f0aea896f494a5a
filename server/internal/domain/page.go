package domain

import (
	"cmp"
	"strconv"
	"strings"
	"time"
)

const defaultPageLimit = 50

// maxCursorTime is within the range of PostgreSQL's timestamps.
var maxCursorTime = time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)

// Cursor is the sort key of the last record of a page that is ordered newest first.
type Cursor struct {
	At           time.Time
	ArrivalIndex int64
}

// String returns the cursor as clients pass it back.
func (c Cursor) String() string {
	return strconv.FormatInt(c.At.UnixMicro(), 10) + "_" + strconv.FormatInt(c.ArrivalIndex, 10)
}

// PageRequest selects up to Limit records whose sort key is below Before.
type PageRequest struct {
	Before Cursor
	Limit  int
}

// NewPageRequest converts the optional query parameters cursor and limit.
func NewPageRequest(cursor *string, limit *int) (PageRequest, error) {
	request := PageRequest{Before: Cursor{At: maxCursorTime}, Limit: *cmp.Or(limit, new(defaultPageLimit))}
	if cursor == nil {
		return request, nil
	}
	timeText, indexText, _ := strings.Cut(*cursor, "_")
	microseconds, timeErr := strconv.ParseInt(timeText, 10, 64)
	arrivalIndex, indexErr := strconv.ParseInt(indexText, 10, 64)
	if timeErr != nil || indexErr != nil || microseconds < 0 || microseconds > maxCursorTime.UnixMicro() {
		return PageRequest{}, RejectField("cursor", FieldInvalid, "cursor %q is not the nextCursor of a page", *cursor)
	}
	request.Before = Cursor{At: time.UnixMicro(microseconds).UTC(), ArrivalIndex: arrivalIndex}
	return request, nil
}

// Page holds records, newest first. NextCursor is nil on the last page.
type Page[T any] struct {
	Records    []T
	NextCursor *string
}

// NewPage takes up to request.Limit+1 records; the extra one shows that another page follows.
func NewPage[T any](records []T, request PageRequest, getCursor func(T) Cursor) Page[T] {
	if len(records) <= request.Limit {
		return Page[T]{Records: records}
	}
	return Page[T]{Records: records[:request.Limit], NextCursor: new(getCursor(records[request.Limit-1]).String())}
}
