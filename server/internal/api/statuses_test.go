package api_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
	"brackish/server/internal/testutil"
)

func (f *crabFixture) listStatusNames() []string {
	return mapSlice(f.GetSnapshot().Statuses, func(status gen.CrabStatus) string { return status.Name })
}

func (f *crabFixture) createStatus(name string) *testutil.Reply {
	return f.Owner.Post(f.BuildPath("/statuses"), testutil.Object{"name": name, "colour": "#112233", "countsAlive": false})
}

func (f *crabFixture) deleteStatus(name string) *testutil.Reply {
	return f.Owner.Delete(f.BuildPath("/statuses/%s", f.GetStatusID(name)))
}

func TestNewFarmHasFourStatuses(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	actual := f.GetSnapshot().Statuses

	expected := []gen.CrabStatus{
		{ID: actual[0].ID, Name: "Healthy", Colour: "#30DA88", CountsAlive: true, SortIndex: 0, TimeLimitBasis: "status_change"},
		{ID: actual[1].ID, Name: "Moulting", Colour: "#FFB020", CountsAlive: true, SortIndex: 1, TimeLimitBasis: "last_check", TimeLimitMinutes: new(240)},
		{ID: actual[2].ID, Name: "Sick", Colour: "#FD1F9B", CountsAlive: true, SortIndex: 2, TimeLimitBasis: "status_change"},
		{ID: actual[3].ID, Name: "Soft shell", Colour: "#017EFA", CountsAlive: true, SortIndex: 3, TimeLimitBasis: "status_change", TimeLimitMinutes: new(120)},
	}
	assert.Equal(t, expected, actual)
}

func TestNewFarmNamesItsStatusesAndSymptomsInItsLanguage(t *testing.T) {
	t.Parallel()
	owner := testutil.NewServer(t).CreateAccount()
	for language, expected := range map[string][]string{
		"en": {"Healthy", "Not eating"}, "vi": {"Khỏe mạnh", "Bỏ ăn"}, "id": {"Sehat", "Tidak makan"},
	} {
		created := testutil.Decode[gen.Farm](owner.Post("/farms", testutil.Object{"name": language, "timezone": "UTC", "language": language}))

		snapshot := (&testutil.Farm{ID: created.ID, Owner: owner}).GetSnapshot()

		assert.Equal(t, expected, []string{snapshot.Statuses[0].Name, snapshot.Symptoms[0]})
	}
}

func TestCreateStatusAppendsAStatusThatDoesNotCountAsAlive(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	created := testutil.Decode[gen.CrabStatus](f.createStatus("Dead"))

	expected := gen.CrabStatus{ID: created.ID, Name: "Dead", Colour: "#112233", SortIndex: 4, TimeLimitBasis: "status_change"}
	assert.Equal(t, expected, f.GetSnapshot().Statuses[4])
}

func TestCreateStatusRejectsTheNameOfAnArchivedStatus(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.archiveStatus("Sick").RequireSuccess()

	f.createStatus(" SICK").RequireFieldError("name", domain.FieldDuplicateName)
}

func TestCreateStatusRejectsAStatusPastTheLimit(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.server.Execute(`INSERT INTO crab_statuses (farm_id, id, name, colour, counts_alive, sort_index, time_limit_basis)
		SELECT $1, gen_random_uuid(), 'Status ' || number, '#000000', true, number, 'last_check' FROM generate_series(5, 100) AS number`, f.ID)

	f.createStatus("Dead").RequireFieldError("name", domain.FieldLimitReached)
}

func TestUpdateStatusStoresFalseAndClearsAbsentFields(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	statusID := f.GetStatusID("Moulting")

	f.Owner.Put(f.BuildPath("/statuses/%s", statusID), testutil.Object{"name": "Moulting", "colour": "#112233", "countsAlive": false}).RequireSuccess()

	expected := gen.CrabStatus{ID: statusID, Name: "Moulting", Colour: "#112233", SortIndex: 1, TimeLimitBasis: "status_change"}
	assert.Equal(t, expected, f.GetSnapshot().Statuses[1])
}

func TestUpdateStatusRestoresAnArchivedStatus(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	expected := f.GetSnapshot().Statuses
	f.archiveStatus("Sick").RequireSuccess()

	f.Owner.Put(f.BuildPath("/statuses/%s", expected[2].ID), testutil.Object{"name": "Sick", "colour": "#FD1F9B", "countsAlive": true}).RequireSuccess()

	assert.Equal(t, expected, f.GetSnapshot().Statuses)
}

func TestUpdateStatusKeepsTheTimeOfTheArchiving(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.archiveStatus("Sick").RequireSuccess()
	f.server.Clock.Advance(time.Hour)

	f.archiveStatus("Sick").RequireSuccess()

	assert.Equal(t, 1, f.server.CountRows("crab_statuses WHERE archived_at = $1", testutil.StartTime))
}

func TestUpdateStatusRejectsArchivingTheLastActiveStatus(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	for _, name := range []string{"Healthy", "Moulting", "Sick"} {
		f.archiveStatus(name).RequireSuccess()
	}

	f.archiveStatus("Soft shell").RequireFieldError("archived", domain.FieldLastActive)
}

func TestDeleteStatusDeletesAnUnusedStatus(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.deleteStatus("Sick").RequireSuccess()

	assert.Equal(t, []string{"Healthy", "Moulting", "Soft shell"}, f.listStatusNames())
}

func TestDeleteStatusRejectsAStatusThatIsOnlyInTheHistory(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.changeStatus("Sick", testutil.StartTime)

	f.deleteStatus("Healthy").RequireFieldError("statusId", domain.FieldStatusInUse)
}

func TestDeleteStatusRejectsTheLastActiveStatus(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	for _, name := range []string{"Healthy", "Moulting", "Sick"} {
		f.archiveStatus(name).RequireSuccess()
	}

	f.deleteStatus("Soft shell").RequireFieldError("statusId", domain.FieldLastActive)
}

func TestReorderStatusesPutsUnlistedStatusesLast(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.Owner.Put(f.BuildPath("/status-order"), testutil.Object{"ids": []uuid.UUID{f.GetStatusID("Sick")}}).RequireSuccess()

	assert.Equal(t, []string{"Sick", "Healthy", "Moulting", "Soft shell"}, f.listStatusNames())
}

func TestReplaceSymptomsKeepsTheOrder(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	expected := []string{"Pale shell", "Black gills"}

	f.Owner.Put(f.BuildPath("/symptoms"), testutil.Object{"symptoms": expected}).RequireSuccess()

	assert.Equal(t, expected, f.GetSnapshot().Symptoms)
}

func TestReplaceSymptomsAcceptsAnEmptyList(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.Owner.Put(f.BuildPath("/symptoms"), testutil.Object{"symptoms": []string{}}).RequireSuccess()

	assert.Equal(t, []string{}, f.GetSnapshot().Symptoms)
}

func TestReplaceSymptomsRejectsARepeatedSymptom(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	reply := f.Owner.Put(f.BuildPath("/symptoms"), testutil.Object{"symptoms": []string{"Lethargy", "lethargy "}})

	reply.RequireFieldError("symptoms", domain.FieldDuplicateName)
}
