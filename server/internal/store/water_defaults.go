package store

import "brackish/server/internal/domain"

func createWaterDefaults(_ *farmTx, _ domain.Language) error {
	return nil
}
