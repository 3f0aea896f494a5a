package store

import "brackish/server/internal/domain"

// createCrabDefaults gives a new farm its statuses and symptoms.
func createCrabDefaults(tx *farmTx, language domain.Language) error {
	var records []crabStatus
	for _, status := range domain.NewDefaultStatuses(language) {
		records = append(records, crabStatus{FarmID: tx.FarmID, CrabStatus: status})
	}
	if err := tx.Create(&records).Error; err != nil {
		return err
	}
	return insertSymptoms(tx, domain.GetDefaultSymptoms(language))
}
