package store

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"brackish/server/internal/domain"
)

// loadWaterState reads the water part of a snapshot in the caller's transaction.
func loadWaterState(db *gorm.DB, farmID uuid.UUID) (state domain.WaterState, err error) {
	if state.WaterSettings, err = loadWaterSettings(db, farmID); err != nil {
		return state, err
	}
	state.LatestReadings, err = listLatestReadings(db, farmID)
	return state, err
}

func loadWaterSettings(db *gorm.DB, farmID uuid.UUID) (settings domain.WaterSettings, err error) {
	if settings.Parameters, err = listParameters(db, farmID); err != nil {
		return settings, err
	}
	settings.Systems, err = listSystems(db, farmID)
	return settings, err
}

func listLatestReadings(db *gorm.DB, farmID uuid.UUID) ([]domain.LatestReading, error) {
	query := db.Raw(`
		SELECT reading.id, system.id, parameter.id, reading.at, reading.value_thousandths
		FROM water_systems AS system
		JOIN water_parameters AS parameter ON parameter.farm_id = system.farm_id AND parameter.archived_at IS NULL
		CROSS JOIN LATERAL (
			SELECT id, at, arrival_index, value_thousandths FROM water_readings
			WHERE parameter_id = parameter.id AND system_id = system.id AND voided_at IS NULL
			ORDER BY at DESC, arrival_index DESC LIMIT ?
		) AS reading
		WHERE system.farm_id = ? AND system.archived_at IS NULL
		ORDER BY system.creation_index, parameter.creation_index, reading.at DESC, reading.arrival_index DESC`,
		1+domain.EarlierReadingCount, farmID)
	readings, err := scanRecords(query, func(reading *domain.Reading) []any {
		return []any{&reading.ID, &reading.SystemID, &reading.ParameterID, &reading.At, &reading.ValueThousandths}
	})

	var latest []domain.LatestReading
	for _, reading := range readings {
		if lastIndex := len(latest) - 1; lastIndex >= 0 && latest[lastIndex].SeriesKey == reading.SeriesKey {
			latest[lastIndex].Earlier = append(latest[lastIndex].Earlier, reading)
		} else {
			latest = append(latest, domain.LatestReading{Reading: reading})
		}
	}
	return latest, err
}
