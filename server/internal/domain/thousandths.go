package domain

import (
	"errors"
	"math"
	"strconv"
)

// Thousandths is a decimal number multiplied by 1,000, so that sums and comparisons are exact.
type Thousandths int64

// maxMagnitude keeps every count of thousandths exactly representable in a float64.
const maxMagnitude = 1e12

// Errors of NewThousandths.
var (
	ErrTooManyDecimals = errors.New("value has more than 3 decimal places")
	ErrMagnitude       = errors.New("value is outside -1e12 and 1e12")
)

// NewThousandths converts a JSON number without rounding it.
func NewThousandths(value float64) (Thousandths, error) {
	if math.IsNaN(value) || math.Abs(value) > maxMagnitude {
		return 0, ErrMagnitude
	}
	converted := Thousandths(math.Round(value * 1000))
	if converted.Float() != value {
		return 0, ErrTooManyDecimals
	}
	return converted, nil
}

// Float returns the float64 whose shortest decimal form is the exact value.
func (t Thousandths) Float() float64 {
	return float64(t) / 1000
}

// DecimalCount returns the number of decimal places needed to write the value, 0 to 3.
func (t Thousandths) DecimalCount() int {
	count := 3
	for ; count > 0 && t%10 == 0; t /= 10 {
		count--
	}
	return count
}

// String writes the value with a decimal point and no trailing zeros.
func (t Thousandths) String() string {
	return strconv.FormatFloat(t.Float(), 'f', -1, 64)
}
