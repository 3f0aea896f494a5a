package store

import "brackish/server/internal/domain"

func createCrabDefaults(_ *farmTx, _ domain.Language) error {
	return nil
}
