package domain

import (
	"cmp"
	"math/big"
	"slices"
	"time"

	"github.com/google/uuid"
)

// productionRatioScale rounds survival and the means to 1 decimal place.
const productionRatioScale = 10

// ProductionTotals holds the counts and sums from which every production figure is derived.
type ProductionTotals struct {
	StockedCount       int
	HarvestedCount     int
	DiedCount          int
	HarvestedDecigrams int64
	FeedDecigrams      int64
	// DaysOnFarm is the sum over the harvested crabs.
	DaysOnFarm int64
	// GainDecigrams is the sum over the GainCount harvested crabs that were weighed twice.
	GainDecigrams int64
	GainCount     int64
}

func (t *ProductionTotals) add(other ProductionTotals) {
	t.StockedCount += other.StockedCount
	t.HarvestedCount += other.HarvestedCount
	t.DiedCount += other.DiedCount
	t.HarvestedDecigrams += other.HarvestedDecigrams
	t.FeedDecigrams += other.FeedDecigrams
	t.DaysOnFarm += other.DaysOnFarm
	t.GainDecigrams += other.GainDecigrams
	t.GainCount += other.GainCount
}

// ProductionFigures holds the derived figures. A ratio is nil when it has no crabs to describe.
type ProductionFigures struct {
	StockedCount    int
	HarvestedCount  int
	DiedCount       int
	HarvestedKg     float64
	FeedKg          float64
	SurvivalPercent *float64
	MeanDaysOnFarm  *float64
	MeanWeightGainG *float64
}

// ComputeFigures derives the figures that a report shows.
func (t ProductionTotals) ComputeFigures() ProductionFigures {
	return ProductionFigures{
		StockedCount:    t.StockedCount,
		HarvestedCount:  t.HarvestedCount,
		DiedCount:       t.DiedCount,
		HarvestedKg:     float64(t.HarvestedDecigrams) / decigramsPerKilogram,
		FeedKg:          float64(t.FeedDecigrams) / decigramsPerKilogram,
		SurvivalPercent: t.computeSurvivalPercent(),
		MeanDaysOnFarm:  roundQuotient(big.NewInt(t.DaysOnFarm), int64(t.HarvestedCount), productionRatioScale),
		MeanWeightGainG: roundQuotient(big.NewInt(t.GainDecigrams), t.GainCount*decigramsPerGram, productionRatioScale),
	}
}

// computeSurvivalPercent returns nil without a harvest: 0% would describe a lot that is still
// growing as lost.
func (t ProductionTotals) computeSurvivalPercent() *float64 {
	if t.HarvestedCount == 0 {
		return nil
	}
	return roundQuotient(big.NewInt(100*int64(t.HarvestedCount)), int64(t.HarvestedCount+t.DiedCount), productionRatioScale)
}

// LotProduction holds the totals of a lot. Lot is empty for the crabs without one.
type LotProduction struct {
	Lot string
	ProductionTotals
}

// RowProduction holds the totals of a row's boxes.
type RowProduction struct {
	RowID   uuid.UUID
	RowName string
	ProductionTotals
}

// DeathCause counts the deaths of one cause. Cause is empty for the deaths without one.
type DeathCause struct {
	Cause     string
	DiedCount int
}

// DailyDeaths counts the deaths of one calendar date and one spelling of a cause.
type DailyDeaths struct {
	EndedAt time.Time
	DeathCause
}

// ProductionBucket is a day of a month, or a month of a year.
type ProductionBucket struct {
	Label              string
	DiedCount          int
	OutOfRangeDayCount int
}

// ProductionRecords is what the database holds about a period.
type ProductionRecords struct {
	// Lots has one element for each spelling of a lot.
	Lots   []LotProduction
	Rows   []RowProduction
	Deaths []DailyDeaths
	// OutOfRangeDayIndexes are indexes into the period's ListDays.
	OutOfRangeDayIndexes []int
}

// ProductionReport describes the stockings, harvests, deaths and feed of a period.
type ProductionReport struct {
	Period      Period
	Summary     ProductionTotals
	Lots        []LotProduction
	Rows        []RowProduction
	DeathCauses []DeathCause
	Buckets     []ProductionBucket
}

// NewProductionReport merges the spellings of each lot and cause, and fills the buckets.
func NewProductionReport(period Period, records ProductionRecords) ProductionReport {
	report := ProductionReport{Period: period, Rows: records.Rows, Buckets: fillProductionBuckets(period, records)}
	for _, row := range records.Rows {
		report.Summary.add(row.ProductionTotals)
	}
	report.Lots = mergeByName(records.Lots,
		func(lot LotProduction) string { return lot.Lot },
		func(merged *LotProduction, lot LotProduction) { merged.add(lot.ProductionTotals) })

	causes := make([]DeathCause, len(records.Deaths))
	for index, deaths := range records.Deaths {
		causes[index] = deaths.DeathCause
	}
	report.DeathCauses = mergeByName(causes,
		func(cause DeathCause) string { return cause.Cause },
		func(merged *DeathCause, cause DeathCause) { merged.DiedCount += cause.DiedCount })
	slices.SortStableFunc(report.DeathCauses, func(a, b DeathCause) int { return b.DiedCount - a.DiedCount })
	return report
}

// mergeByName merges the groups whose names are equal under FoldName. The result is sorted by
// name with the unnamed group last, and keeps the spelling that sorts first, so capitals win.
func mergeByName[T any](groups []T, getName func(T) string, merge func(merged *T, group T)) []T {
	keysByName := map[string]string{}
	for _, group := range groups {
		keysByName[getName(group)] = FoldName(getName(group))
	}
	getKey := func(group T) string { return keysByName[getName(group)] }

	var merged []T
	for _, group := range slices.SortedFunc(slices.Values(groups), func(a, b T) int {
		return cmp.Or(cmp.Compare(getKey(a), getKey(b)), cmp.Compare(getName(a), getName(b)))
	}) {
		if lastIndex := len(merged) - 1; lastIndex >= 0 && getKey(merged[lastIndex]) == getKey(group) {
			merge(&merged[lastIndex], group)
		} else {
			merged = append(merged, group)
		}
	}
	if len(merged) > 0 && getKey(merged[0]) == "" {
		return append(merged[1:], merged[0])
	}
	return merged
}

func fillProductionBuckets(period Period, records ProductionRecords) []ProductionBucket {
	diedCountByLabel, dayCountByLabel := map[string]int{}, map[string]int{}
	for _, deaths := range records.Deaths {
		diedCountByLabel[period.FormatBucketLabel(deaths.EndedAt)] += deaths.DiedCount
	}
	days := period.ListDays()
	for _, dayIndex := range records.OutOfRangeDayIndexes {
		dayCountByLabel[days[dayIndex].Label]++
	}
	var buckets []ProductionBucket
	for _, bucket := range period.ListBuckets() {
		buckets = append(buckets, ProductionBucket{bucket.Label, diedCountByLabel[bucket.Label], dayCountByLabel[bucket.Label]})
	}
	return buckets
}
