package api

import (
	"context"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
	"brackish/server/internal/store"
)

func (h *handler) GetWaterReport(ctx context.Context, request gen.GetWaterReportRequestObject) (gen.GetWaterReportResponseObject, error) {
	scope, period, err := h.resolveReportQuery(ctx, request.Params)
	if err != nil {
		return nil, err
	}
	buckets, err := h.store.ListWaterBuckets(ctx, scope, period)
	return gen.GetWaterReport200JSONResponse{
		Summary: toReportSummaryReply(domain.SummarizeBuckets(buckets)),
		Buckets: mapSlice(buckets, toReportBucketReply),
	}, err
}

func (h *handler) ExportWaterReport(ctx context.Context, request gen.ExportWaterReportRequestObject) (gen.ExportWaterReportResponseObject, error) {
	scope, period, err := h.resolveReportQuery(ctx, gen.GetWaterReportParams(request.Params))
	if err != nil {
		return nil, err
	}
	buckets, err := h.store.ListWaterBuckets(ctx, scope, period)
	rows := [][]any{{"bucket", "min", "max", "mean", "count", "out_of_range_count"}}
	for _, bucket := range buckets {
		rows = append(rows, newStatisticsRow(bucket.Label, bucket.ReadingStatistics))
	}
	rows = append(rows, newStatisticsRow("summary", domain.SummarizeBuckets(buckets)))
	return newCSVDownload(buildReportFileName("report", scope, period), scope.Location, writeAllRows(rows)), err
}

func (h *handler) ExportReadings(ctx context.Context, request gen.ExportReadingsRequestObject) (gen.ExportReadingsResponseObject, error) {
	scope, period, err := h.resolveReportQuery(ctx, gen.GetWaterReportParams(request.Params))
	if err != nil {
		return nil, err
	}
	return newCSVDownload(buildReportFileName("readings", scope, period), scope.Location, func(writeRow store.RowWriter) error {
		return h.store.ExportReadings(ctx, scope, period, writeRow)
	}), nil
}

func (h *handler) resolveReportQuery(ctx context.Context, query gen.GetWaterReportParams) (domain.ReadingScope, domain.Period, error) {
	selection := domain.ReadingSelection{FarmID: getCaller(ctx).FarmID, ParameterID: query.Parameter, SystemID: query.System}
	scope, err := h.store.FindReadingScope(ctx, selection)
	return scope, domain.NewPeriod(domain.PeriodUnit(query.Period), query.Date.Time, scope.Location), err
}

func buildReportFileName(kind string, scope domain.ReadingScope, period domain.Period) string {
	return buildFileName(scope.Parameter.Name, getOrZero(scope.SystemName), kind, period.Label())
}

func newStatisticsRow(label string, statistics domain.ReadingStatistics) []any {
	summary := toReportSummaryReply(statistics)
	return []any{label, summary.Min, summary.Max, summary.Mean, summary.ReadingCount, summary.OutOfRangeCount}
}

func toReportSummaryReply(statistics domain.ReadingStatistics) gen.ReportSummary {
	return gen.ReportSummary{
		Min:             toOptionalFloat(statistics.Min),
		Max:             toOptionalFloat(statistics.Max),
		Mean:            statistics.ComputeMean(),
		ReadingCount:    statistics.ReadingCount,
		OutOfRangeCount: statistics.OutOfRangeCount,
	}
}

func toReportBucketReply(bucket domain.WaterBucket) gen.ReportBucket {
	summary := toReportSummaryReply(bucket.ReadingStatistics)
	return gen.ReportBucket{
		StartAt:         bucket.StartAt.UTC(),
		Label:           bucket.Label,
		Min:             summary.Min,
		Max:             summary.Max,
		Mean:            summary.Mean,
		ReadingCount:    summary.ReadingCount,
		OutOfRangeCount: summary.OutOfRangeCount,
	}
}
