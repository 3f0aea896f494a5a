package domain

// Decigrams is a mass in tenths of a gram, so that sums are exact.
type Decigrams int32

const (
	decigramsPerGram     = 10
	decigramsPerKilogram = 10_000
)

// Grams returns the mass in grams, or nil for a nil mass.
func (d *Decigrams) Grams() *float64 {
	if d == nil {
		return nil
	}
	return new(float64(*d) / decigramsPerGram)
}

// parseGrams converts an optional field, whose range the schema has checked, without rounding it.
func parseGrams(field string, grams *float64) (*Decigrams, *FieldError) {
	if grams == nil {
		return nil, nil
	}
	milligrams, err := NewThousandths(*grams)
	if err != nil || milligrams.DecimalCount() > 1 {
		return nil, RejectItem(field, FieldTooManyDecimals, "%s %v has more than 1 decimal place", field, *grams)
	}
	return new(Decigrams(milligrams / 100)), nil
}
