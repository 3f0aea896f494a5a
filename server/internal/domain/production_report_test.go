package domain_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"brackish/server/internal/domain"
)

func TestProductionMeanIsRoundedOnce(t *testing.T) {
	// The mean is 1.04996, which becomes 1.1 when it is first rounded to 4 decimal places.
	actual := domain.ProductionTotals{HarvestedCount: 25_000, DaysOnFarm: 26_249}.ComputeFigures()

	assert.Equal(t, new(1.0), actual.MeanDaysOnFarm)
}

func TestSurvivalIsAbsentWithoutAHarvest(t *testing.T) {
	actual := domain.ProductionTotals{StockedCount: 100, DiedCount: 2}.ComputeFigures()

	assert.Nil(t, actual.SurvivalPercent)
}
