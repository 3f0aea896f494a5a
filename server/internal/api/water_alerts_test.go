package api_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brackish/server/internal/testutil"
)

func TestAlertMailCountFollowsTheLatestReading(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		batches       [][]float64
		expectedCount int
	}{
		"edge of the warning band":        {[][]float64{{8.7}, {7.5}}, 0},
		"further out-of-range readings":   {[][]float64{{8.71}, {9}, {9.5, 6}}, 1},
		"recovery between two batches":    {[][]float64{{9}, {8.6}, {9}}, 2},
		"recovery within a later batch":   {[][]float64{{9}, {8, 9}, {9}}, 2},
		"recovery before the batch's end": {[][]float64{{9, 8}}, 0},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newWaterFixture(t)

			for _, batch := range testCase.batches {
				f.recordPH(batch...)
			}

			assert.Len(t, f.server.DeliverMail(), testCase.expectedCount)
		})
	}
}

func TestOneAlertMailDescribesTheWholeBatch(t *testing.T) {
	t.Parallel()
	f := newWaterFixtureInTimezone(t, "Asia/Kolkata")
	temperature := mergeFields(f.newReading(20, testutil.StartTime), testutil.Object{"parameterId": f.temperatureID})

	f.recordReadings(f.newReading(9.5, testutil.StartTime), temperature)

	messages := f.server.DeliverMail()
	require.Len(t, messages, 1)
	assert.Equal(t, f.Owner.Email, messages[0].Recipient)
	assert.Equal(t, "Water out of range at North Shed: pH 9.50, Temperature 20.0 °C", messages[0].Subject)
	assert.Contains(t, messages[0].Body, "Main system: pH is too high\nReading: 9.50 (2026-06-15 13:30)\nTarget: 7.8–8.4\nWhat to do: Replace")
	assert.Contains(t, messages[0].Body, "Temperature is too low\nReading: 20.0 °C (2026-06-15 13:30)\nTarget: 26–31 °C\nWhat to do: Turn on")
}

func TestAlertMailUsesTheOwnersLanguage(t *testing.T) {
	t.Parallel()
	for language, expected := range map[string]string{"vi": "Số đo: 9,50", "id": "Hasil ukur: 9,50"} {
		f := newWaterFixture(t)
		f.Owner.Patch("/me", testutil.Object{"language": language}).RequireSuccess()

		f.recordPH(9.5)

		assert.Contains(t, f.server.DeliverMail()[0].Body, expected)
	}
}

func TestBackDatedReadingRaisesNoAlert(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	f.recordPH(8)

	f.recordReadings(f.newReading(9.5, getMinutesAgo(10)))

	assert.Empty(t, f.server.DeliverMail())
}

func TestBackDatedReadingDoesNotRearmTheAlert(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	f.recordPH(9.5)

	f.recordReadings(f.newReading(8, getMinutesAgo(10)))
	f.recordPH(9.5)

	assert.Len(t, f.server.DeliverMail(), 1)
}

func TestReadingOlderThanADayRaisesNoAlert(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)

	f.recordReadings(f.newReading(9.5, getMinutesAgo(25*60)))

	assert.Empty(t, f.server.DeliverMail())
}

func TestOfflineReadingRaisesAnAlertHoweverLateItArrives(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)

	f.recordReadings(mergeFields(f.newReading(9.5, getMinutesAgo(25*60)), testutil.Object{"createdOffline": true}))

	assert.Len(t, f.server.DeliverMail(), 1)
}

func TestVoidingTheOutOfRangeReadingRearmsTheAlert(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	f.voidReading(f.recordPH(8, 9.5))

	f.recordPH(9.5)

	assert.Len(t, f.server.DeliverMail(), 2)
}

func TestNarrowedTargetsRaiseAnAlertAtTheNextReading(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	f.recordPH(8.4)
	f.updatePH(testutil.Object{"targetHigh": 7}).RequireSuccess()

	f.recordPH(8.4)

	assert.Contains(t, f.server.DeliverMail()[0].Body, "Target: ≤ 7\n")
}

func TestEachSystemHasItsOwnAlert(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	f.recordPH(9.5)

	f.systemID = f.createSystem("Nursery")
	f.recordPH(9.5)

	assert.Len(t, f.server.DeliverMail(), 2)
}

func TestDisabledAlertsSendNoMail(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	f.Owner.Patch(f.BuildPath(""), testutil.Object{"alertEmailsEnabled": false}).RequireSuccess()

	f.recordPH(9.5)

	assert.Empty(t, f.server.DeliverMail())
}

func TestMailOutageDelaysTheAlert(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	f.server.Mailer.SetError(errors.New("connection refused"))
	f.recordPH(9.5)
	f.server.DeliverMail()

	f.server.Mailer.SetError(nil)
	f.server.Clock.Advance(time.Hour)

	assert.Len(t, f.server.DeliverMail(), 1)
}
