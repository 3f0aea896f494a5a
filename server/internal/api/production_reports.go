package api

import (
	"context"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
)

func (h *handler) GetProductionReport(ctx context.Context, request gen.GetProductionReportRequestObject) (gen.GetProductionReportResponseObject, error) {
	report, err := h.store.GetProductionReport(ctx, request.FarmID, domain.PeriodUnit(request.Params.Period), request.Params.Date.Time)
	return gen.GetProductionReport200JSONResponse{
		Summary: toProductionFiguresReply(report.Summary),
		Lots: mapSlice(report.Lots, func(lot domain.LotProduction) gen.LotProduction {
			return gen.LotProduction{Lot: toOptionalText(lot.Lot), Figures: toProductionFiguresReply(lot.ProductionTotals)}
		}),
		Rows: mapSlice(report.Rows, func(row domain.RowProduction) gen.RowProduction {
			return gen.RowProduction{RowID: row.RowID, RowName: row.RowName, Figures: toProductionFiguresReply(row.ProductionTotals)}
		}),
		DeathCauses: mapSlice(report.DeathCauses, func(cause domain.DeathCause) gen.DeathCause {
			return gen.DeathCause{Cause: toOptionalText(cause.Cause), DiedCount: cause.DiedCount}
		}),
		Buckets: mapSlice(report.Buckets, func(bucket domain.ProductionBucket) gen.ProductionBucket {
			return gen.ProductionBucket{Label: bucket.Label, DiedCount: bucket.DiedCount, OutOfRangeDayCount: bucket.OutOfRangeDayCount}
		}),
	}, err
}

func (h *handler) ExportProductionReport(ctx context.Context, request gen.ExportProductionReportRequestObject) (gen.ExportProductionReportResponseObject, error) {
	report, err := h.store.GetProductionReport(ctx, request.FarmID, domain.PeriodUnit(request.Params.Period), request.Params.Date.Time)
	if err != nil {
		return nil, err
	}
	fileName := buildFileName("production", report.Period.Label())
	return newCSVDownload(fileName, report.Period.Location, writeAllRows(listProductionRows(report))), nil
}

// listProductionRows puts every part of the report into one table, which a spreadsheet can filter by section.
func listProductionRows(report domain.ProductionReport) [][]any {
	rows := [][]any{
		{
			"section", "name", "stocked_count", "harvested_count", "harvested_kg", "died_count",
			"survival_percent", "mean_days_on_farm", "mean_weight_gain_g", "feed_kg", "out_of_range_day_count",
		},
		newFiguresRow("summary", report.Period.Label(), report.Summary),
	}
	for _, lot := range report.Lots {
		rows = append(rows, newFiguresRow("lot", lot.Lot, lot.ProductionTotals))
	}
	for _, row := range report.Rows {
		rows = append(rows, newFiguresRow("row", row.RowName, row.ProductionTotals))
	}
	for _, cause := range report.DeathCauses {
		rows = append(rows, newDeathsRow("death_cause", cause.Cause, cause.DiedCount, nil))
	}
	for _, bucket := range report.Buckets {
		rows = append(rows, newDeathsRow("bucket", bucket.Label, bucket.DiedCount, bucket.OutOfRangeDayCount))
	}
	return rows
}

func newFiguresRow(section, name string, totals domain.ProductionTotals) []any {
	figures := totals.ComputeFigures()
	return []any{
		section, name, figures.StockedCount, figures.HarvestedCount, figures.HarvestedKg, figures.DiedCount,
		figures.SurvivalPercent, figures.MeanDaysOnFarm, figures.MeanWeightGainG, figures.FeedKg, nil,
	}
}

func newDeathsRow(section, name string, diedCount int, outOfRangeDayCount any) []any {
	return []any{section, name, nil, nil, nil, diedCount, nil, nil, nil, nil, outOfRangeDayCount}
}

func toProductionFiguresReply(totals domain.ProductionTotals) gen.ProductionFigures {
	figures := totals.ComputeFigures()
	return gen.ProductionFigures{
		StockedCount:    figures.StockedCount,
		HarvestedCount:  figures.HarvestedCount,
		HarvestedKg:     figures.HarvestedKg,
		DiedCount:       figures.DiedCount,
		SurvivalPercent: figures.SurvivalPercent,
		MeanDaysOnFarm:  figures.MeanDaysOnFarm,
		MeanWeightGainG: figures.MeanWeightGainG,
		FeedKg:          figures.FeedKg,
	}
}
