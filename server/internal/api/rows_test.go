package api_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
	"brackish/server/internal/testutil"
)

func (f *crabFixture) listRowNames() []string {
	return mapSlice(f.GetSnapshot().Rows, func(row gen.Row) string { return row.Name })
}

func TestCreateRowRejectsANameThatDiffersOnlyInCaseSpaceOrComposition(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.CreateRow("B\u1ec3 1", 0)

	reply := f.Owner.Post(f.BuildPath("/rows"), testutil.Object{"name": " bE\u0302\u0309 1 "})

	reply.RequireFieldError("name", domain.FieldDuplicateName)
}

func TestCreateRowRejectsAWaterSystemOfAnotherFarm(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	systemID := f.server.CreateFarm().GetSnapshot().Systems[0].ID

	reply := f.Owner.Post(f.BuildPath("/rows"), testutil.Object{"name": "B", "waterSystemId": systemID})

	reply.RequireFieldError("waterSystemId", domain.FieldNotFound)
}

func TestCreateRowRejectsAnArchivedWaterSystem(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	systemID := f.GetSnapshot().Systems[0].ID
	f.server.Execute("UPDATE water_systems SET archived_at = now()")

	reply := f.Owner.Post(f.BuildPath("/rows"), testutil.Object{"name": "B", "waterSystemId": systemID})

	reply.RequireFieldError("waterSystemId", domain.FieldArchived)
}

func TestCreateRowRejectsARowPastTheLimit(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.server.Execute(`INSERT INTO box_rows (farm_id, id, name, sort_index)
		SELECT $1, gen_random_uuid(), 'Row ' || number, number FROM generate_series(2, 1000) AS number`, f.ID)

	f.Owner.Post(f.BuildPath("/rows"), testutil.Object{"name": "B"}).RequireFieldError("name", domain.FieldLimitReached)
}

func TestUpdateRowKeepsAWaterSystemThatWasArchivedSince(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	input := testutil.Object{"name": "B", "waterSystemId": f.GetSnapshot().Systems[0].ID}
	row := testutil.Decode[gen.Row](f.Owner.Post(f.BuildPath("/rows"), input))
	f.server.Execute("UPDATE water_systems SET archived_at = now()")

	actual := testutil.Decode[gen.Row](f.Owner.Put(f.BuildPath("/rows/%s", row.ID), input))

	assert.Equal(t, row, actual)
}

func TestUpdateRowClearsAbsentFields(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	path := f.BuildPath("/rows/%s", f.rowID)
	f.Owner.Put(path, testutil.Object{"name": "A", "columnCount": 10, "waterSystemId": f.GetSnapshot().Systems[0].ID}).RequireSuccess()

	f.Owner.Put(path, testutil.Object{"name": "a"}).RequireSuccess()

	assert.Equal(t, []gen.Row{{ID: f.rowID, Name: "a"}}, f.GetSnapshot().Rows)
}

func TestUpdateRowChangesNoBox(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	expected := f.GetSnapshot().Boxes

	f.Owner.Put(f.BuildPath("/rows/%s", f.rowID), testutil.Object{"name": "North"}).RequireSuccess()

	assert.Equal(t, expected, f.GetSnapshot().Boxes)
}

func TestDeleteRowRejectsARowWithBoxes(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.Owner.Delete(f.BuildPath("/rows/%s", f.rowID)).RequireFieldError("rowId", domain.FieldRowNotEmpty)
}

func TestDeleteRowKeepsTheHistoryOfItsDeletedBoxes(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.harvestCrab()
	f.deleteBoxes(f.boxIDs...).RequireSuccess()

	f.Owner.Delete(f.BuildPath("/rows/%s", f.rowID)).RequireSuccess()

	assert.Empty(t, f.listRowNames())
	assert.Equal(t, "A-001", f.getRecord(f.crabID).Crab.BoxCode)
}

func TestDeleteRowFreesItsName(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	rowID, _ := f.CreateRow("B", 0)
	f.Owner.Delete(f.BuildPath("/rows/%s", rowID)).RequireSuccess()

	f.CreateRow("B", 0)

	assert.Equal(t, []string{"A", "B"}, f.listRowNames())
}

func TestReorderRowsPutsUnlistedRowsLast(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.CreateRow("B", 0)
	rowID, _ := f.CreateRow("C", 0)

	f.Owner.Put(f.BuildPath("/row-order"), testutil.Object{"ids": []uuid.UUID{rowID, rowID}}).RequireSuccess()

	assert.Equal(t, []string{"C", "A", "B"}, f.listRowNames())
}

func TestReorderRowsRejectsAnUnknownRow(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.Owner.Put(f.BuildPath("/row-order"), testutil.Object{"ids": []uuid.UUID{uuid.New()}}).RequireFieldError("ids", domain.FieldNotFound)
}
