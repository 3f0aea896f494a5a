package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"brackish/server/internal/domain"
)

type crabStatus struct {
	FarmID uuid.UUID
	domain.CrabStatus
}

// CreateStatus appends a status.
func (s *Store) CreateStatus(ctx context.Context, farmID uuid.UUID, status domain.CrabStatus, isArchived bool) (domain.CrabStatus, error) {
	_, err := s.writeFarm(ctx, farmID, func(tx *farmTx) error {
		others, err := listStatuses(tx.DB, farmID)
		if err != nil {
			return err
		}
		status.ID, status.SortIndex = uuid.New(), others[len(others)-1].SortIndex+1
		status.ArchivedAt = getArchivedAt(tx, isArchived, nil)
		if err := domain.ValidateStatus(status, others); err != nil {
			return err
		}
		return tx.Create(&crabStatus{FarmID: farmID, CrabStatus: status}).Error
	})
	return status, err
}

// UpdateStatus replaces, archives or restores the status with status.ID.
func (s *Store) UpdateStatus(ctx context.Context, farmID uuid.UUID, status domain.CrabStatus, isArchived bool) (domain.CrabStatus, error) {
	_, err := s.writeFarm(ctx, farmID, func(tx *farmTx) error {
		stored, others, err := findStatus(tx, status.ID)
		if err != nil {
			return err
		}
		status.SortIndex = stored.SortIndex
		status.ArchivedAt = getArchivedAt(tx, isArchived, stored.ArchivedAt)
		if err := domain.ValidateStatus(status, others); err != nil {
			return err
		}
		// Without Select, Updates would skip false and nil fields.
		return tx.Where("farm_id = ?", farmID).Select("*").Updates(&crabStatus{FarmID: farmID, CrabStatus: status}).Error
	})
	return status, err
}

// DeleteStatus deletes a status that no crab has ever had.
func (s *Store) DeleteStatus(ctx context.Context, farmID, statusID uuid.UUID) error {
	_, err := s.writeFarm(ctx, farmID, func(tx *farmTx) error {
		_, others, err := findStatus(tx, statusID)
		if err != nil {
			return err
		}
		// A crab's first status is on its stock entry, and each later one on a status entry.
		var isUsed bool
		err = tx.Raw("SELECT EXISTS (SELECT FROM timeline_entries WHERE farm_id = ? AND status_id = ?)", farmID, statusID).Scan(&isUsed).Error
		if err != nil {
			return err
		}
		if isUsed {
			return domain.RejectField("statusId", domain.FieldStatusInUse, "statusId %s is in the history of a crab", statusID)
		}
		if err := domain.ValidateActiveStatusRemains("statusId", others); err != nil {
			return err
		}
		return tx.Exec("DELETE FROM crab_statuses WHERE farm_id = ? AND id = ?", farmID, statusID).Error
	})
	return err
}

// ReorderStatuses moves the statuses with ids to the front, in that order.
func (s *Store) ReorderStatuses(ctx context.Context, farmID uuid.UUID, ids []uuid.UUID) error {
	_, err := s.writeFarm(ctx, farmID, func(tx *farmTx) error {
		return reorderRecords(tx, "crab_statuses", selectStatuses(tx.DB, farmID), ids)
	})
	return err
}

func selectStatuses(db *gorm.DB, farmID uuid.UUID) *gorm.DB {
	return db.Table("crab_statuses").Where("farm_id = ?", farmID).Order("sort_index")
}

func listStatuses(db *gorm.DB, farmID uuid.UUID) ([]domain.CrabStatus, error) {
	var statuses []domain.CrabStatus
	err := selectStatuses(db, farmID).Find(&statuses).Error
	return statuses, err
}

// findStatus also returns the farm's other statuses.
func findStatus(tx *farmTx, id uuid.UUID) (status domain.CrabStatus, others []domain.CrabStatus, err error) {
	statuses, err := listStatuses(tx.DB, tx.FarmID)
	if err != nil {
		return status, nil, err
	}
	return splitRecords(statuses, "statusId", id, func(status domain.CrabStatus) uuid.UUID { return status.ID })
}
