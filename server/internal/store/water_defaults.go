package store

import (
	"github.com/google/uuid"

	"brackish/server/internal/domain"
)

// createWaterDefaults gives a new farm its water system and parameters.
func createWaterDefaults(tx *farmTx, language domain.Language) error {
	if err := insertSystem(tx, domain.WaterSystem{ID: uuid.New(), Name: domain.GetDefaultSystemName(language)}); err != nil {
		return err
	}
	for _, parameter := range domain.ListDefaultParameters(language) {
		parameter.ID = uuid.New()
		if err := insertParameter(tx, parameter); err != nil {
			return err
		}
	}
	return nil
}
