package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
	"brackish/server/internal/testutil"
)

func (f *crabFixture) createBoxes(boxCount int) *testutil.Reply {
	return f.Owner.Post(f.BuildPath("/rows/%s/boxes", f.rowID), testutil.Object{"boxCount": boxCount})
}

func (f *crabFixture) listBoxCodes() []string {
	return mapSlice(f.GetSnapshot().Boxes, func(box gen.Box) string { return box.Code })
}

func TestCreateBoxesContinuesAfterTheHighestCode(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.deleteBoxes(f.boxIDs[1]).RequireSuccess()

	f.createBoxes(2).RequireSuccess()

	assert.Equal(t, []string{"A-001", "A-003", "A-004", "A-005"}, f.listBoxCodes())
}

func TestCreateBoxesReusesTheCodeOfADeletedLastBox(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.deleteBoxes(f.boxIDs[2]).RequireSuccess()

	f.createBoxes(1).RequireSuccess()

	assert.Equal(t, []string{"A-001", "A-002", "A-003"}, f.listBoxCodes())
}

func TestCreateBoxesContinuesAfterTheCodesOfARenamedRow(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.Owner.Put(f.BuildPath("/rows/%s", f.rowID), testutil.Object{"name": "North"}).RequireSuccess()

	_, boxIDs := f.CreateRow("a", 1)

	assert.Equal(t, "a-004", f.GetBox(boxIDs[0]).Code)
}

func TestCreateBoxesUsesFourDigitsAfter999(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.server.Execute("UPDATE boxes SET code = 'A-999', code_number = 999 WHERE code_number = 3")

	f.createBoxes(1).RequireSuccess()

	assert.Equal(t, "A-1000", f.listBoxCodes()[3])
}

func TestCreateBoxesGivesEachBoxItsOwnQRToken(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	tokens := map[string]bool{}

	for _, box := range f.GetSnapshot().Boxes {
		assert.Regexp(t, `^[A-Z2-7]{16}$`, box.QrToken)
		tokens[box.QrToken] = true
	}

	assert.Len(t, tokens, 3)
}

func TestCreateBoxesRejectsBoxesPastTheLimit(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.server.PreventReuse()
	f.server.Execute(`INSERT INTO boxes (farm_id, id, row_id, code, code_prefix_key, code_number, position, qr_token, revision)
		SELECT $1, gen_random_uuid(), $2, 'A-' || number, 'a', number, number, '', 1 FROM generate_series(4, 49999) AS number`, f.ID, f.rowID)

	f.createBoxes(2).RequireFieldError("boxCount", domain.FieldLimitReached)
}

func TestMoveBoxesAppendsThemAndKeepsTheirLabelsAndCrabs(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	rowID, _ := f.CreateRow("B", 2)
	before := f.GetSnapshot()

	input := testutil.Object{"rowId": rowID, "boxIds": []uuid.UUID{f.boxIDs[1], f.boxIDs[0], f.boxIDs[1]}}
	f.Owner.Post(f.BuildPath("/box-moves"), input).RequireSuccess()

	expected := []gen.Box{before.Boxes[1], before.Boxes[0]}
	expected[0].RowID, expected[0].Position = rowID, 3
	expected[1].RowID, expected[1].Position = rowID, 4
	assert.Equal(t, expected, f.getDelta(before.Revision).Boxes)
}

func TestMoveBoxesRejectsARowOfAnotherFarm(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	rowID, _ := f.server.CreateFarm().CreateRow("B", 0)

	reply := f.Owner.Post(f.BuildPath("/box-moves"), testutil.Object{"rowId": rowID, "boxIds": f.boxIDs})

	reply.RequireError(http.StatusNotFound, domain.CodeNotFound)
}

func TestDeleteBoxesDeletesNoneWhenOneHasACrab(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.deleteBoxes(f.boxIDs...).RequireFieldError("boxIds", domain.FieldBoxOccupied)

	assert.Len(t, f.listBoxCodes(), 3)
}

func TestDeleteBoxesRejectsABoxOfAnotherFarm(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	_, boxIDs := f.server.CreateFarm().CreateRow("B", 1)

	f.deleteBoxes(boxIDs...).RequireFieldError("boxIds", domain.FieldNotFound)
}
