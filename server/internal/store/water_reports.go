package store

import (
	"context"
	"fmt"
	"math/big"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"brackish/server/internal/domain"
)

// FindReadingScope returns a 404 that names `parameter` or `system` when the farm lacks it.
func (s *Store) FindReadingScope(ctx context.Context, selection domain.ReadingSelection) (domain.ReadingScope, error) {
	var record struct {
		domain.WaterParameter
		Timezone   string
		SystemName *string
	}
	result := s.db.WithContext(ctx).Raw(`
		SELECT parameter.*, farm.timezone,
			(SELECT name FROM water_systems WHERE farm_id = farm.id AND id = ?) AS system_name
		FROM farms AS farm JOIN water_parameters AS parameter ON parameter.farm_id = farm.id
		WHERE farm.id = ? AND parameter.id = ?`,
		selection.SystemID, selection.FarmID, selection.ParameterID).Scan(&record)
	if err := requireRecord(result, "parameter", selection.ParameterID); err != nil {
		return domain.ReadingScope{}, err
	}
	if selection.SystemID != nil && record.SystemName == nil {
		return domain.ReadingScope{}, domain.NewNotFoundError("system", *selection.SystemID)
	}
	location, err := domain.LoadTimezone(record.Timezone)
	return domain.ReadingScope{
		ReadingSelection: selection, Parameter: record.WaterParameter, SystemName: record.SystemName, Location: location,
	}, err
}

// selectSystems is a subquery of the selected systems' ids and names.
func selectSystems(selection domain.ReadingSelection) clause.Expr {
	return gorm.Expr("SELECT id, name FROM water_systems WHERE farm_id = ? AND id = coalesce(?, id)",
		selection.FarmID, selection.SystemID)
}

// buildOutOfRangeCondition is WarningLimits.IsOutOfRange in SQL, except that a nil limit yields NULL for false.
func buildOutOfRangeCondition(limits domain.WarningLimits) clause.Expr {
	return gorm.Expr("(value_thousandths < ? OR value_thousandths > ?)", limits.Low, limits.High)
}

// ListWaterBuckets returns the statistics of each of period's buckets, without voided readings.
func (s *Store) ListWaterBuckets(ctx context.Context, scope domain.ReadingScope, period domain.Period) ([]domain.WaterBucket, error) {
	buckets := period.ListBuckets()
	startTimes, endTimes := make([]time.Time, len(buckets)), make([]time.Time, len(buckets))
	for index, bucket := range buckets {
		startTimes[index], endTimes[index] = bucket.StartAt, bucket.EndAt
	}
	var records []struct {
		Min, Max                      *domain.Thousandths
		Sum                           string
		ReadingCount, OutOfRangeCount int
	}
	err := s.db.WithContext(ctx).Raw(`
		SELECT statistics.*
		FROM unnest(?::timestamptz[], ?::timestamptz[]) WITH ORDINALITY AS bucket (start_at, end_at)
		CROSS JOIN LATERAL (
			SELECT min(value_thousandths), max(value_thousandths), coalesce(sum(value_thousandths), 0)::text AS sum,
				count(*) AS reading_count, count(*) FILTER (WHERE ?) AS out_of_range_count
			FROM water_readings
			WHERE parameter_id = ? AND system_id = ANY(ARRAY(SELECT id FROM (?) AS system))
				AND at >= bucket.start_at AND at < bucket.end_at AND voided_at IS NULL
		) AS statistics
		ORDER BY bucket.ordinality`,
		toArray(startTimes), toArray(endTimes), buildOutOfRangeCondition(scope.Parameter.ComputeWarningLimits()),
		scope.ParameterID, selectSystems(scope.ReadingSelection)).Scan(&records).Error

	waterBuckets := make([]domain.WaterBucket, len(records))
	for index, record := range records {
		sum, isInteger := new(big.Int).SetString(record.Sum, 10)
		if !isInteger {
			return nil, fmt.Errorf("sum %q of value_thousandths is not an integer", record.Sum)
		}
		waterBuckets[index] = domain.WaterBucket{Bucket: buckets[index], ReadingStatistics: domain.ReadingStatistics{
			Min: record.Min, Max: record.Max, Sum: sum, ReadingCount: record.ReadingCount, OutOfRangeCount: record.OutOfRangeCount,
		}}
	}
	return waterBuckets, err
}

// ExportReadings passes the header and then period's readings to writeRow, oldest first, without voided ones.
func (s *Store) ExportReadings(ctx context.Context, scope domain.ReadingScope, period domain.Period, writeRow RowWriter) error {
	return s.runExport(ctx, func(db *gorm.DB) error {
		return streamRows(db.Raw(`
			SELECT at, system.name AS system, ?::text AS parameter, value_thousandths::float8 / 1000 AS value, ?::text AS unit,
				? IS TRUE AS out_of_range, coalesce(author.display_name, ?) AS recorded_by, created_offline
			FROM (?) AS system
			JOIN water_readings AS reading ON reading.system_id = system.id
			LEFT JOIN users AS author ON author.id = reading.by_user_id
			WHERE parameter_id = ? AND at >= ? AND at < ? AND voided_at IS NULL
			ORDER BY at, arrival_index`,
			scope.Parameter.Name, scope.Parameter.Unit, buildOutOfRangeCondition(scope.Parameter.ComputeWarningLimits()),
			formerMemberName, selectSystems(scope.ReadingSelection), scope.ParameterID, period.StartAt(), period.EndAt(),
		), writeRow)
	})
}
