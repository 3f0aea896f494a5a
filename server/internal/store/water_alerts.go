package store

import (
	"github.com/google/uuid"

	"brackish/server/internal/domain"
)

type waterAlert struct {
	FarmID uuid.UUID
	domain.SeriesKey
}

// updateAlerts queues one e-mail for the series that readings, which are not stored yet, take out of range.
func (s *Store) updateAlerts(tx *farmTx, readings []domain.Reading, settings domain.WaterSettings) error {
	states, err := listAlertStates(tx, readings)
	if err != nil {
		return err
	}
	changes := domain.EvaluateAlerts(states, readings, settings, tx.Now)
	err = execWithJSON(tx, `
		DELETE FROM water_alerts WHERE farm_id = ? AND (system_id, parameter_id) IN (
			SELECT * FROM json_to_recordset(?) AS series ("SystemID" uuid, "ParameterID" uuid))`,
		changes.Cleared, tx.FarmID)
	if err != nil || len(changes.Raised) == 0 {
		return err
	}

	var recipient domain.AlertRecipient
	result := tx.Raw(`
		SELECT owner.email, owner.language, farm.name AS farm_name
		FROM farms AS farm JOIN users AS owner ON owner.id = farm.owner_id
		WHERE farm.id = ? AND farm.alert_emails_enabled`, tx.FarmID).Scan(&recipient)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	alerts := make([]waterAlert, len(changes.Raised))
	for index, reading := range changes.Raised {
		alerts[index] = waterAlert{FarmID: tx.FarmID, SeriesKey: reading.SeriesKey}
	}
	if err := tx.Create(&alerts).Error; err != nil {
		return err
	}
	return s.enqueueMail(tx.DB, domain.NewAlertMail(recipient, changes.Raised, settings, tx.Now.In(tx.Location)))
}

// listAlertStates returns the state of each series of readings, in order of first appearance.
func listAlertStates(tx *farmTx, readings []domain.Reading) ([]domain.SeriesAlertState, error) {
	var systemIDs, parameterIDs []uuid.UUID
	isListed := map[domain.SeriesKey]bool{}
	for _, reading := range readings {
		if !isListed[reading.SeriesKey] {
			isListed[reading.SeriesKey] = true
			systemIDs, parameterIDs = append(systemIDs, reading.SystemID), append(parameterIDs, reading.ParameterID)
		}
	}
	var states []domain.SeriesAlertState
	err := tx.Raw(`
		SELECT series.system_id, series.parameter_id, latest.at AS latest_at, latest.value_thousandths AS latest_value,
			alert.farm_id IS NOT NULL AS is_alerted
		FROM unnest(?::uuid[], ?::uuid[]) WITH ORDINALITY AS series (system_id, parameter_id)
		LEFT JOIN LATERAL (
			SELECT at, value_thousandths FROM water_readings
			WHERE parameter_id = series.parameter_id AND system_id = series.system_id AND voided_at IS NULL
			ORDER BY at DESC, arrival_index DESC LIMIT 1
		) AS latest ON true
		LEFT JOIN water_alerts AS alert
			ON alert.farm_id = ? AND alert.system_id = series.system_id AND alert.parameter_id = series.parameter_id
		ORDER BY series.ordinality`,
		toArray(systemIDs), toArray(parameterIDs), tx.FarmID).Scan(&states).Error
	return states, err
}
