package domain

import (
	"math/big"
	"time"

	"github.com/google/uuid"
)

// waterMeanScale rounds a mean to 4 decimal places.
const waterMeanScale = 10_000

// ReadingSelection names a parameter's readings in one system, or in all when SystemID is nil.
type ReadingSelection struct {
	FarmID      uuid.UUID
	ParameterID uuid.UUID
	SystemID    *uuid.UUID
}

// ReadingScope is a ReadingSelection that exists, with what a report needs to know about it.
type ReadingScope struct {
	ReadingSelection
	Parameter WaterParameter
	// SystemName is nil for the whole farm.
	SystemName *string
	Location   *time.Location
}

// ReadingStatistics describes a set of readings. Min and Max are nil when it is empty.
type ReadingStatistics struct {
	Min, Max        *Thousandths
	ReadingCount    int
	OutOfRangeCount int
	// Sum is in thousandths, and can exceed an int64.
	Sum *big.Int
}

// ComputeMean returns nil when there are no readings.
func (s ReadingStatistics) ComputeMean() *float64 {
	return roundQuotient(s.Sum, int64(s.ReadingCount)*1000, waterMeanScale)
}

// WaterBucket is one line of a water report.
type WaterBucket struct {
	Bucket
	ReadingStatistics
}

// SummarizeBuckets returns the statistics of all the buckets' readings.
func SummarizeBuckets(buckets []WaterBucket) ReadingStatistics {
	summary := ReadingStatistics{Sum: new(big.Int)}
	for _, bucket := range buckets {
		if bucket.ReadingCount == 0 {
			continue
		}
		if summary.Min == nil || *bucket.Min < *summary.Min {
			summary.Min = bucket.Min
		}
		if summary.Max == nil || *bucket.Max > *summary.Max {
			summary.Max = bucket.Max
		}
		summary.ReadingCount += bucket.ReadingCount
		summary.OutOfRangeCount += bucket.OutOfRangeCount
		summary.Sum.Add(summary.Sum, bucket.Sum)
	}
	return summary
}

// roundQuotient divides exactly and rounds half away from zero to a multiple of 1/scale. It returns
// nil when divisor is 0.
func roundQuotient(dividend *big.Int, divisor, scale int64) *float64 {
	if divisor == 0 {
		return nil
	}
	scaled := new(big.Int).Mul(dividend, big.NewInt(scale))
	scaled.Add(scaled, big.NewInt(int64(dividend.Sign())*(divisor/2)))
	scaled.Quo(scaled, big.NewInt(divisor))
	return new(float64(scaled.Int64()) / float64(scale))
}
