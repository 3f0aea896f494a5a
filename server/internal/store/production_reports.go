package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"brackish/server/internal/domain"
)

// monthly_feed holds UTC months. The farm's months start and end some hours earlier or later, so
// the entries between the two boundaries are added or subtracted. A reversed range is empty.
const selectFeedSQL = `
	SELECT crab_id, sum(decigrams)::bigint AS decigrams FROM monthly_feed
	WHERE farm_id = @farm AND month >= @firstDate AND month < @endDate GROUP BY crab_id
	UNION ALL
	SELECT crab_id, sign * decigrams
	FROM (VALUES
		(1, CAST(@startAt AS timestamptz), CAST(@firstDate AS timestamptz)), (-1, @firstDate, @startAt),
		(1, @endDate, @endAt), (-1, @endAt, @endDate)
	) AS edge (sign, start_at, end_at)
	CROSS JOIN LATERAL (
		SELECT crab_id, sum(value_decigrams) AS decigrams FROM timeline_entries
		WHERE farm_id = @farm AND type = 'feeding' AND value_decigrams IS NOT NULL AND at >= start_at AND at < end_at
		GROUP BY crab_id
	) AS entry`

// A transferred crab has several records: only the first is a stocking, and only the last can be
// a harvest or a death. The result has one line for each row and one, without row_id, for each lot.
// HAVING drops a group whose only feed lies outside the period and has been subtracted again.
const selectProductionSQL = `
	WITH feed AS (` + selectFeedSQL + `), event AS (
		SELECT box_id, lot, 'stocked' AS kind, NULL::bigint AS decigrams, NULL::integer AS day_count, NULL::integer AS gain
		FROM crabs
		WHERE farm_id = @farm AND previous_crab_id IS NULL AND stocked_at >= @firstDate AND stocked_at < @endDate
		UNION ALL
		SELECT box_id, lot, state, coalesce(removal_weight_decigrams, weight_decigrams), ended_at - stocked_at,
			coalesce(removal_weight_decigrams, CASE WHEN is_reweighed THEN weight_decigrams END) - stocked_weight_decigrams
		FROM crabs
		WHERE farm_id = @farm AND state IN ('harvested', 'dead') AND ended_at >= @firstDate AND ended_at < @endDate
		UNION ALL
		SELECT box_id, lot, 'fed', feed.decigrams, NULL, NULL
		FROM feed JOIN crabs ON crabs.farm_id = @farm AND crabs.id = feed.crab_id
	), total AS (
		SELECT row_id, coalesce(lot, '') AS lot,
			count(*) FILTER (WHERE kind = 'stocked') AS stocked_count,
			count(*) FILTER (WHERE kind = 'harvested') AS harvested_count,
			count(*) FILTER (WHERE kind = 'dead') AS died_count,
			coalesce(sum(decigrams) FILTER (WHERE kind = 'harvested'), 0)::bigint AS harvested_decigrams,
			coalesce(sum(decigrams) FILTER (WHERE kind = 'fed'), 0)::bigint AS feed_decigrams,
			coalesce(sum(day_count) FILTER (WHERE kind = 'harvested'), 0) AS days_on_farm,
			coalesce(sum(gain) FILTER (WHERE kind = 'harvested'), 0) AS gain_decigrams,
			count(gain) FILTER (WHERE kind = 'harvested') AS gain_count
		FROM event JOIN boxes ON boxes.farm_id = @farm AND boxes.id = event.box_id
		GROUP BY GROUPING SETS (row_id, event.lot)
		HAVING bool_or(kind <> 'fed') OR sum(decigrams) > 0
	)
	SELECT total.*, coalesce(box_rows.name, '') AS row_name
	FROM total LEFT JOIN box_rows ON box_rows.farm_id = @farm AND box_rows.id = total.row_id
	ORDER BY box_rows.deleted_at NULLS FIRST, box_rows.sort_index, box_rows.id`

// GetProductionReport returns the report of the period of unit that contains the calendar date.
func (s *Store) GetProductionReport(ctx context.Context, farmID uuid.UUID, unit domain.PeriodUnit, date time.Time) (report domain.ProductionReport, err error) {
	err = s.readConsistently(ctx, func(db *gorm.DB) error {
		farm, err := getFarm(db, farmID)
		if err != nil {
			return err
		}
		location, err := domain.LoadTimezone(farm.Timezone)
		if err != nil {
			return err
		}
		period := domain.NewPeriod(unit, date, location)
		var records domain.ProductionRecords
		if records.Lots, records.Rows, err = listProductionTotals(db, farmID, period); err != nil {
			return err
		}
		if records.Deaths, err = listDailyDeaths(db, farmID, period); err != nil {
			return err
		}
		if records.OutOfRangeDayIndexes, err = listOutOfRangeDayIndexes(db, farmID, period); err != nil {
			return err
		}
		report = domain.NewProductionReport(period, records)
		return nil
	})
	return report, err
}

func listProductionTotals(db *gorm.DB, farmID uuid.UUID, period domain.Period) (lots []domain.LotProduction, rows []domain.RowProduction, err error) {
	var totals []struct {
		domain.RowProduction
		Lot string
	}
	err = db.Raw(selectProductionSQL, map[string]any{
		"farm": farmID, "firstDate": period.FirstDate, "endDate": period.EndDate, "startAt": period.StartAt(), "endAt": period.EndAt(),
	}).Scan(&totals).Error
	for _, total := range totals {
		if total.RowID == uuid.Nil {
			lots = append(lots, domain.LotProduction{Lot: total.Lot, ProductionTotals: total.ProductionTotals})
		} else {
			rows = append(rows, total.RowProduction)
		}
	}
	return lots, rows, err
}

func listDailyDeaths(db *gorm.DB, farmID uuid.UUID, period domain.Period) ([]domain.DailyDeaths, error) {
	var deaths []domain.DailyDeaths
	err := db.Raw(`
		SELECT ended_at, coalesce(cause, '') AS cause, count(*) AS died_count FROM crabs
		WHERE farm_id = ? AND state = 'dead' AND ended_at >= ? AND ended_at < ?
		GROUP BY ended_at, crabs.cause`, farmID, period.FirstDate, period.EndDate).Scan(&deaths).Error
	return deaths, err
}

// listOutOfRangeDayIndexes covers archived parameters and systems, as the water report does.
func listOutOfRangeDayIndexes(db *gorm.DB, farmID uuid.UUID, period domain.Period) ([]int, error) {
	parameters, err := listParameters(db, farmID)
	if err != nil {
		return nil, err
	}
	var parameterIDs []uuid.UUID
	var lowLimits, highLimits []*domain.Thousandths
	for _, parameter := range parameters {
		if limits := parameter.ComputeWarningLimits(); limits.Low != nil || limits.High != nil {
			parameterIDs = append(parameterIDs, parameter.ID)
			lowLimits, highLimits = append(lowLimits, limits.Low), append(highLimits, limits.High)
		}
	}
	var dayStartTimes []time.Time
	for _, day := range period.ListDays() {
		dayStartTimes = append(dayStartTimes, day.StartAt)
	}
	var dayIndexes []int
	err = db.Raw(`
		SELECT DISTINCT day_index
		FROM unnest(?::uuid[], ?::bigint[], ?::bigint[]) AS parameter (id, low, high)
		JOIN water_systems AS system ON system.farm_id = ?
		CROSS JOIN LATERAL (
			SELECT DISTINCT width_bucket(at, ?::timestamptz[]) - 1 AS day_index FROM water_readings
			WHERE parameter_id = parameter.id AND system_id = system.id AND at >= ? AND at < ? AND voided_at IS NULL
				AND (value_thousandths < parameter.low OR value_thousandths > parameter.high)
		) AS days`,
		toArray(parameterIDs), toArray(lowLimits), toArray(highLimits), farmID,
		toArray(dayStartTimes), period.StartAt(), period.EndAt()).Scan(&dayIndexes).Error
	return dayIndexes, err
}
