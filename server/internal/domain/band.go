package domain

// defaultMarginDivisor makes an unset warning margin 10% of the target span.
const defaultMarginDivisor = 10

// Targets is the range that a water parameter should stay in. Each field is optional.
type Targets struct {
	TargetLow     *Thousandths
	TargetHigh    *Thousandths
	WarningMargin *Thousandths
}

// WarningLimits holds the inclusive outer edges of the warning band. A nil limit is unbounded.
type WarningLimits struct {
	Low  *Thousandths
	High *Thousandths
}

// ComputeWarningLimits widens each target by the warning margin.
func (t Targets) ComputeWarningLimits() WarningLimits {
	margin := t.computeMargin()
	var limits WarningLimits
	if t.TargetLow != nil {
		limits.Low = new(*t.TargetLow - margin)
	}
	if t.TargetHigh != nil {
		limits.High = new(*t.TargetHigh + margin)
	}
	return limits
}

// computeMargin rounds the default margin down. Readings are whole thousandths, so the dropped
// fraction never changes a band.
func (t Targets) computeMargin() Thousandths {
	switch {
	case t.WarningMargin != nil:
		return *t.WarningMargin
	case t.TargetLow != nil && t.TargetHigh != nil:
		return (*t.TargetHigh - *t.TargetLow) / defaultMarginDivisor
	case t.TargetLow != nil:
		return max(*t.TargetLow, -*t.TargetLow) / defaultMarginDivisor
	case t.TargetHigh != nil:
		return max(*t.TargetHigh, -*t.TargetHigh) / defaultMarginDivisor
	default:
		return 0
	}
}

// IsBelow reports whether value is out of range on the low side.
func (l WarningLimits) IsBelow(value Thousandths) bool {
	return l.Low != nil && value < *l.Low
}

// IsOutOfRange reports whether value lies beyond the warning band.
func (l WarningLimits) IsOutOfRange(value Thousandths) bool {
	return l.IsBelow(value) || (l.High != nil && value > *l.High)
}

// Validate rejects targets that are in the wrong order.
func (t Targets) Validate() error {
	if t.TargetLow != nil && t.TargetHigh != nil && *t.TargetLow > *t.TargetHigh {
		return RejectField("targetLow", FieldLowAboveHigh, "targetLow %s is above targetHigh %s", t.TargetLow, t.TargetHigh)
	}
	return nil
}
