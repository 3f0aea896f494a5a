package domain

import "time"

// PeriodUnit is the length of a report's period.
type PeriodUnit string

// The period units.
const (
	PeriodDay   PeriodUnit = "day"
	PeriodMonth PeriodUnit = "month"
	PeriodYear  PeriodUnit = "year"
)

const (
	monthLayout = "2006-01"
	yearLayout  = "2006"
)

// Period is a calendar day, month or year in a farm's time zone. FirstDate and EndDate are
// calendar dates held as UTC midnights; EndDate is exclusive.
type Period struct {
	Unit      PeriodUnit
	FirstDate time.Time
	EndDate   time.Time
	Location  *time.Location
}

// Bucket is the half-open interval [StartAt, EndAt) of one line of a report.
type Bucket struct {
	StartAt time.Time
	EndAt   time.Time
	Label   string
}

// NewPeriod returns the period of the given unit that contains the calendar date.
func NewPeriod(unit PeriodUnit, date time.Time, location *time.Location) Period {
	year, month, day := date.Date()
	period := Period{Unit: unit, Location: location}
	switch unit {
	case PeriodDay:
		period.FirstDate = time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
		period.EndDate = period.FirstDate.AddDate(0, 0, 1)
	case PeriodMonth:
		period.FirstDate = time.Date(year, month, 1, 0, 0, 0, 0, time.UTC)
		period.EndDate = period.FirstDate.AddDate(0, 1, 0)
	case PeriodYear:
		period.FirstDate = time.Date(year, time.January, 1, 0, 0, 0, 0, time.UTC)
		period.EndDate = period.FirstDate.AddDate(1, 0, 0)
	}
	return period
}

// StartAt is the first instant of the period.
func (p Period) StartAt() time.Time { return findStartOfDay(p.FirstDate, p.Location) }

// EndAt is the first instant after the period.
func (p Period) EndAt() time.Time { return findStartOfDay(p.EndDate, p.Location) }

// Label is YYYY-MM-DD, YYYY-MM or YYYY.
func (p Period) Label() string {
	layouts := map[PeriodUnit]string{PeriodDay: time.DateOnly, PeriodMonth: monthLayout, PeriodYear: yearLayout}
	return p.FirstDate.Format(layouts[p.Unit])
}

// FormatBucketLabel returns the label of the bucket that holds a calendar date of a month or year.
func (p Period) FormatBucketLabel(date time.Time) string {
	if p.Unit == PeriodYear {
		return date.Format(monthLayout)
	}
	return date.Format(time.DateOnly)
}

// ListBuckets splits a day into hours, a month into days and a year into months.
func (p Period) ListBuckets() []Bucket {
	switch p.Unit {
	case PeriodDay:
		return p.listHours()
	case PeriodYear:
		return p.listCalendarBuckets(1, 0)
	default:
		return p.ListDays()
	}
}

// ListDays returns the period's days, each labelled as the bucket that holds it.
func (p Period) ListDays() []Bucket { return p.listCalendarBuckets(0, 1) }

func (p Period) listCalendarBuckets(monthStep, dayStep int) []Bucket {
	var buckets []Bucket
	startAt := p.StartAt()
	for date := p.FirstDate; date.Before(p.EndDate); date = date.AddDate(0, monthStep, dayStep) {
		endAt := findStartOfDay(date.AddDate(0, monthStep, dayStep), p.Location)
		// A zone that moves across the date line skips a whole day.
		if endAt.After(startAt) {
			buckets = append(buckets, Bucket{StartAt: startAt, EndAt: endAt, Label: p.FormatBucketLabel(date)})
		}
		startAt = endAt
	}
	return buckets
}

// listHours starts a bucket at each full hour of the clock and at each clock change.
func (p Period) listHours() []Bucket {
	var buckets []Bucket
	bucketCountByHour := map[int]int{}
	startAt, endAt := p.StartAt(), p.EndAt()
	for startAt.Before(endAt) {
		next := startAt.Add(time.Minute)
		for next.Before(endAt) && next.Minute() != 0 && getUTCOffset(next) == getUTCOffset(startAt) {
			next = next.Add(time.Minute)
		}
		buckets = append(buckets, Bucket{StartAt: startAt, EndAt: next, Label: startAt.Format("15:04")})
		bucketCountByHour[startAt.Hour()]++
		startAt = next
	}
	for index, bucket := range buckets {
		if bucketCountByHour[bucket.StartAt.Hour()] > 1 {
			buckets[index].Label = bucket.StartAt.Format("15:04 -07:00")
		}
	}
	return buckets
}

// findStartOfDay returns the first instant at which the clocks of location reach date, a UTC
// midnight. time.Date does not define its result for a midnight that is skipped or repeated.
func findStartOfDay(date time.Time, location *time.Location) time.Time {
	earlierOffset := getUTCOffset(date.AddDate(0, 0, -1).In(location))
	midnightBeforeChange := date.Add(-earlierOffset).In(location)
	laterOffset := getUTCOffset(midnightBeforeChange)
	if laterOffset == earlierOffset {
		return midnightBeforeChange
	}
	midnightAfterChange := date.Add(-laterOffset).In(location)
	if getUTCOffset(midnightAfterChange) == laterOffset {
		return midnightAfterChange
	}
	clockChangeAt, _ := midnightBeforeChange.ZoneBounds()
	return clockChangeAt
}

func getUTCOffset(instant time.Time) time.Duration {
	_, offsetSeconds := instant.Zone()
	return time.Duration(offsetSeconds) * time.Second
}
