package api_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brackish/server/internal/domain"
	"brackish/server/internal/testutil"
)

func TestFeedingsKeepTheLatestTime(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.RecordItem("/activities", testutil.Object{"type": "feeding", "crabId": f.crabID, "at": getMinutesAgo(5)})

	f.RecordItem("/activities", testutil.Object{"type": "feeding", "crabId": f.crabID, "at": getMinutesAgo(10)})

	assert.Equal(t, new(getMinutesAgo(5)), f.getCrab().LastFedAt)
}

func TestFeedingOfZeroGramsKeepsItsValue(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.RecordItem("/activities", testutil.Object{"type": "feeding", "crabId": f.crabID, "value": 0})

	assert.Equal(t, new(0.0), f.listEntries()[0].Value)
}

func TestMoultCheckSetsTheLastCheckTime(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.RecordItem("/activities", testutil.Object{"type": "moult_check", "crabId": f.crabID})

	assert.Equal(t, &testutil.StartTime, f.getCrab().LastCheckedAt)
}

func TestWeighingsKeepTheLatestWeight(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.RecordItem("/activities", testutil.Object{"type": "weighing", "crabId": f.crabID, "value": 210.5, "at": getMinutesAgo(5)})

	f.RecordItem("/activities", testutil.Object{"type": "weighing", "crabId": f.crabID, "value": 200, "at": getMinutesAgo(10)})

	actual := f.getCrab()
	assert.Equal(t, new(210.5), actual.WeightG)
	assert.Equal(t, new(180.0), actual.StockedWeightG)
}

func TestWeighingOfATransferredCrabChangesItsSuccessor(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.TransferCrab(f.crabID, f.boxIDs[1])

	f.RecordItem("/activities", testutil.Object{"type": "weighing", "crabId": f.crabID, "value": 200, "at": getMinutesAgo(5)})

	assert.Equal(t, new(200.0), f.GetBox(f.boxIDs[1]).Crab.WeightG)
}

func TestWeighingDoesNotReplaceTheHarvestWeight(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.RecordItem("/crab-removals", testutil.Object{"crabId": f.crabID, "state": "harvested", "weightG": 250, "at": getMinutesAgo(5)})

	f.RecordItem("/activities", testutil.Object{"type": "weighing", "crabId": f.crabID, "value": 200})

	assert.Equal(t, new(250.0), f.getRecord(f.crabID).Crab.WeightG)
}

func TestNoteOnAnEmptyBoxKeepsItsText(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	text := `Bể 1, "Đông" \ <b>A&B ?; 🦀`

	f.RecordItem("/activities", testutil.Object{"type": "note", "boxId": f.boxIDs[1], "text": text})

	actual := f.getTimeline("boxId=%s", f.boxIDs[1]).Entries
	require.Len(t, actual, 1)
	assert.Equal(t, &text, actual[0].Text)
	assert.Nil(t, actual[0].CrabID)
}

func TestLateActivitiesEnterTheHistoryOfADeletedBox(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	feeding := f.newFeeding()
	note := f.NewItem(testutil.Object{"type": "note", "boxId": f.boxIDs[0], "text": "Cracked lid"})
	f.harvestCrab()
	f.deleteBoxes(f.boxIDs[0]).RequireSuccess()
	revision := f.GetSnapshot().Revision

	f.PostItems("/activities", feeding, note).RequireSuccess()

	assert.Subset(t, listEntryIDs(f.getTimeline("boxId=%s", f.boxIDs[0]).Entries), []any{feeding["id"], note["id"]})
	assert.Empty(t, f.getDelta(revision).Boxes)
}

func TestActivitiesRejectFieldsThatDoNotFitTheirType(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	for _, testCase := range []struct {
		item          testutil.Object
		expectedField string
		expectedCode  domain.FieldCode
	}{
		{testutil.Object{"type": "feeding", "boxId": f.boxIDs[0]}, "crabId", domain.FieldRequired},
		{testutil.Object{"type": "note", "text": "Lid is loose"}, "crabId", domain.FieldRequired},
		{testutil.Object{"type": "note", "crabId": f.crabID, "text": "  "}, "text", domain.FieldRequired},
		{testutil.Object{"type": "note", "boxId": uuid.New(), "text": "Lid is loose"}, "boxId", domain.FieldNotFound},
		{testutil.Object{"type": "weighing", "crabId": f.crabID}, "value", domain.FieldRequired},
		{testutil.Object{"type": "weighing", "crabId": f.crabID, "value": 0}, "value", domain.FieldOutOfRange},
		{testutil.Object{"type": "feeding", "crabId": f.crabID, "value": 1e-9}, "value", domain.FieldTooManyDecimals},
		{testutil.Object{"type": "moult_check", "crabId": f.crabID, "value": 5}, "value", domain.FieldInvalid},
	} {
		f.PostItem("/activities", testCase.item).RequireFieldError(testCase.expectedField, testCase.expectedCode)
	}
}
