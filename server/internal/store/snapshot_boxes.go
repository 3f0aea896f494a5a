package store

import (
	"cmp"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"brackish/server/internal/domain"
)

// These queries have no joins. Until PostgreSQL has statistics on a new farm, it would run a join
// as a nested loop that reads the whole farm for each row.

func loadAllBoxes(db *gorm.DB, farmID uuid.UUID, snapshot *domain.Snapshot) error {
	if err := loadBoxes(db, gorm.Expr("farm_id = ? AND deleted_at IS NULL", farmID), snapshot); err != nil {
		return err
	}
	if err := loadActiveCrabs(db, gorm.Expr("farm_id = ?", farmID), snapshot); err != nil {
		return err
	}
	// A crab that has left keeps its issues open. A list of every active lineage would be slower.
	isActive := gorm.Expr("(SELECT bool_or(state = 'active') FROM crabs WHERE lineage_id = issues.lineage_id)")
	return loadOpenIssues(db, gorm.Expr("farm_id = ? AND ?", farmID, isActive), snapshot)
}

func loadChangedBoxes(db *gorm.DB, farmID uuid.UUID, sinceRevision int64, snapshot *domain.Snapshot) error {
	err := loadBoxes(db, gorm.Expr("farm_id = ? AND revision > ?", farmID, sinceRevision), snapshot)
	if err != nil || len(snapshot.Boxes) == 0 {
		return err
	}
	boxIDs := make([]uuid.UUID, len(snapshot.Boxes))
	for index, box := range snapshot.Boxes {
		boxIDs[index] = box.ID
	}
	if err := loadActiveCrabs(db, gorm.Expr("farm_id = ? AND box_id = ANY(?)", farmID, toIDArray(boxIDs)), snapshot); err != nil {
		return err
	}
	lineageIDs := make([]uuid.UUID, len(snapshot.Crabs))
	for index, crab := range snapshot.Crabs {
		lineageIDs[index] = crab.LineageID
	}
	return loadOpenIssues(db, gorm.Expr("farm_id = ? AND lineage_id = ANY(?)", farmID, toIDArray(lineageIDs)), snapshot)
}

func loadBoxes(db *gorm.DB, filter clause.Expr, snapshot *domain.Snapshot) (err error) {
	query := db.Raw("SELECT id, row_id, code, position, qr_token, deleted_at FROM boxes WHERE ?", filter)
	snapshot.Boxes, err = scanRecords(query, func(box *domain.Box) []any {
		return []any{&box.ID, &box.RowID, &box.Code, &box.Position, &box.QRToken, &box.DeletedAt}
	})
	sortBoxes(snapshot.Boxes, snapshot.Rows)
	return err
}

func loadActiveCrabs(db *gorm.DB, filter clause.Expr, snapshot *domain.Snapshot) (err error) {
	query := db.Raw(`
		SELECT id, lineage_id, previous_crab_id, box_id, status_id, status_at, stocked_at, sex, lot,
			stocked_weight_decigrams, weight_decigrams, weighed_at, last_fed_at, last_checked_at
		FROM crabs WHERE ? AND state = 'active'`, filter)
	snapshot.Crabs, err = scanRecords(query, func(crab *domain.Crab) []any {
		return []any{
			&crab.ID, &crab.LineageID, &crab.PreviousCrabID, &crab.BoxID, &crab.StatusID, &crab.StatusAt, &crab.StockedAt, &crab.Sex, &crab.Lot,
			&crab.StockedWeightDecigrams, &crab.WeightDecigrams, &crab.WeighedAt, &crab.LastFedAt, &crab.LastCheckedAt,
		}
	})
	return err
}

func loadOpenIssues(db *gorm.DB, filter clause.Expr, snapshot *domain.Snapshot) error {
	return db.Raw("SELECT * FROM issues WHERE ? AND resolved_at IS NULL ORDER BY opened_at, id", filter).Scan(&snapshot.OpenIssues).Error
}

// sortBoxes orders boxes by row and position. An ORDER BY would delay the query's first row.
func sortBoxes(boxes []domain.Box, rows []domain.Row) {
	sortIndexesByRowID := make(map[uuid.UUID]int, len(rows))
	for _, row := range rows {
		sortIndexesByRowID[row.ID] = row.SortIndex
	}
	slices.SortFunc(boxes, func(a, b domain.Box) int {
		if a.RowID == b.RowID {
			return cmp.Compare(a.Position, b.Position)
		}
		return cmp.Compare(sortIndexesByRowID[a.RowID], sortIndexesByRowID[b.RowID])
	})
}

// scanRecords reads each row of query into the fields that listFields returns, in column order.
// On thousands of rows it is faster than GORM's Scan, which sets every field by reflection.
func scanRecords[T any](query *gorm.DB, listFields func(*T) []any) ([]T, error) {
	rows, err := query.Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()

	var records []T
	var record T
	fields := listFields(&record)
	for rows.Next() {
		if err := rows.Scan(fields...); err != nil {
			return nil, err
		}
		if len(records) == cap(records) {
			// append grows a large slice by only a quarter, and so copies each record several times.
			records = slices.Grow(records, len(records))
		}
		records = append(records, record)
	}
	return records, rows.Err()
}
