package domain_test

import (
	"fmt"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"brackish/server/internal/domain"
)

func TestNewThousandthsIsExactForThreeDecimals(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		expected := rapid.Int64Range(-1e15, 1e15).Draw(t, "thousandths")
		value, err := strconv.ParseFloat(fmt.Sprintf("%de-3", expected), 64)
		require.NoError(t, err)

		actual, err := domain.NewThousandths(value)

		require.NoError(t, err)
		assert.Equal(t, domain.Thousandths(expected), actual)
	})
}

func TestNewThousandthsRefusesFourDecimals(t *testing.T) {
	_, err := domain.NewThousandths(8.2301)

	assert.ErrorIs(t, err, domain.ErrTooManyDecimals)
}

func TestNewThousandthsRefusesHugeValue(t *testing.T) {
	_, err := domain.NewThousandths(1e300)

	assert.ErrorIs(t, err, domain.ErrMagnitude)
}

func TestDecimalCountIgnoresTrailingZeros(t *testing.T) {
	for value, expected := range map[domain.Thousandths]int{0: 0, 8000: 0, -7900: 1, 8230: 2, 1: 3} {
		assert.Equal(t, expected, value.DecimalCount(), "value %v", value)
	}
}
