package domain

import (
	"strconv"
	"strings"
	"time"
)

const (
	// maxAlertAge keeps readings that are copied from old records from raising an alert.
	maxAlertAge       = 24 * time.Hour
	alertMailLifetime = 3 * 24 * time.Hour
)

// SeriesAlertState is a series before a batch. The Latest fields are nil when it has no reading.
type SeriesAlertState struct {
	SeriesKey
	LatestAt    *time.Time
	LatestValue *Thousandths
	// IsAlerted is true from an alert until the series is no longer out of range.
	IsAlerted bool
}

// AlertChanges is the effect of a batch of readings on the alerts.
type AlertChanges struct {
	// Raised holds the latest reading of each series that the owner has not been told about.
	Raised []Reading
	// Cleared holds the series whose last alert no longer applies. A series can be in both lists.
	Cleared []SeriesKey
}

// EvaluateAlerts applies readings, in order of arrival, to the state of each series.
func EvaluateAlerts(states []SeriesAlertState, readings []Reading, settings WaterSettings, now time.Time) AlertChanges {
	var changes AlertChanges
	for _, state := range states {
		parameter := settings.FindParameter(state.ParameterID)
		limits := parameter.ComputeWarningLimits()
		latest, isStillAlerted := state.applyReadings(readings, limits)
		if state.IsAlerted && !isStillAlerted {
			changes.Cleared = append(changes.Cleared, state.SeriesKey)
		}
		if latest == nil || isStillAlerted || !limits.IsOutOfRange(latest.ValueThousandths) {
			continue
		}
		isActive := parameter.ArchivedAt == nil && settings.FindSystem(state.SystemID).IsActive()
		// A phone without signal delivers a live reading late.
		isCurrent := latest.CreatedOffline || now.Sub(latest.At) <= maxAlertAge
		if isActive && isCurrent {
			changes.Raised = append(changes.Raised, *latest)
		}
	}
	return changes
}

// applyReadings returns the series' new latest reading, or nil when every reading is back-dated.
func (s SeriesAlertState) applyReadings(readings []Reading, limits WarningLimits) (latest *Reading, isStillAlerted bool) {
	// A void or a change of targets can have brought the series back since its alert.
	isStillAlerted = s.IsAlerted && s.LatestValue != nil && limits.IsOutOfRange(*s.LatestValue)
	latestAt := s.LatestAt
	for _, reading := range readings {
		if reading.SeriesKey != s.SeriesKey || !isLatest(reading.At, latestAt) {
			continue
		}
		latest, latestAt = &reading, &reading.At
		isStillAlerted = isStillAlerted && limits.IsOutOfRange(reading.ValueThousandths)
	}
	return latest, isStillAlerted
}

// AlertRecipient is the owner of a farm that has alert e-mails enabled.
type AlertRecipient struct {
	Email    string
	Language Language
	FarmName string
}

// NewAlertMail describes all the out-of-range readings of one batch. now is in the farm's time zone.
func NewAlertMail(recipient AlertRecipient, readings []Reading, settings WaterSettings, now time.Time) Mail {
	alerts := make([]map[string]any, len(readings))
	for index, reading := range readings {
		parameter := settings.FindParameter(reading.ParameterID)
		isLow := parameter.ComputeWarningLimits().IsBelow(reading.ValueThousandths)
		advice := parameter.AdviceHigh
		if isLow {
			advice = parameter.AdviceLow
		}
		value := strconv.FormatFloat(reading.ValueThousandths.Float(), 'f', parameter.Decimals, 64)
		alerts[index] = map[string]any{
			"system":    settings.FindSystem(reading.SystemID).Name,
			"parameter": parameter.Name,
			"value":     formatQuantity(value, parameter.Unit, recipient.Language),
			"target":    formatQuantity(formatTargets(parameter.Targets), parameter.Unit, recipient.Language),
			"at":        reading.At.In(now.Location()).Format("2006-01-02 15:04"),
			"isLow":     isLow,
			"advice":    advice,
		}
	}
	return Mail{
		Recipient: recipient.Email,
		Language:  recipient.Language,
		Template:  "water_alert",
		Data:      map[string]any{"farm": recipient.FarmName, "alerts": alerts},
		ExpiresAt: now.Add(alertMailLifetime),
	}
}

// formatTargets requires at least one target.
func formatTargets(targets Targets) string {
	switch {
	case targets.TargetHigh == nil:
		return "≥ " + targets.TargetLow.String()
	case targets.TargetLow == nil:
		return "≤ " + targets.TargetHigh.String()
	default:
		return targets.TargetLow.String() + "–" + targets.TargetHigh.String()
	}
}

// formatQuantity appends unit. Vietnamese and Indonesian use a decimal comma.
func formatQuantity(number, unit string, language Language) string {
	if language != English {
		number = strings.ReplaceAll(number, ".", ",")
	}
	return strings.TrimSpace(number + " " + unit)
}
