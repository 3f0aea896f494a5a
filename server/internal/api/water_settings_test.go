package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
	"brackish/server/internal/testutil"
)

func TestNewFarmHasDefaultParametersAndSystem(t *testing.T) {
	t.Parallel()
	actual := newWaterFixture(t).GetSnapshot()

	limits := mapSlice(actual.Parameters, func(p gen.WaterParameter) []any {
		return []any{p.Name, p.Unit, p.Decimals, p.ValidMax, *p.WarningLow, *p.TargetLow, *p.TargetHigh, *p.WarningHigh, *p.ParameterType}
	})
	assert.Equal(t, [][]any{
		{"Salinity", "ppt", 1, 60.0, 14.0, 15.0, 25.0, 26.0, gen.ParameterTypeSalinity},
		{"pH", "", 2, 14.0, 7.5, 7.8, 8.4, 8.7, gen.ParameterTypePh},
		{"Temperature", "°C", 1, 50.0, 25.5, 26.0, 31.0, 31.5, gen.ParameterTypeTemperature},
	}, limits)
	assert.Equal(t, []gen.WaterSystem{{ID: actual.Systems[0].ID, Name: "Main system"}}, actual.Systems)
}

func TestNewFarmNamesWaterDefaultsInItsLanguage(t *testing.T) {
	t.Parallel()
	owner := testutil.NewServer(t).CreateAccount()
	created := testutil.Decode[gen.Farm](owner.Post("/farms", testutil.Object{"name": "Trại", "timezone": "UTC", "language": "vi"}))

	actual := (&testutil.Farm{ID: created.ID, Owner: owner}).GetSnapshot()

	assert.Equal(t, "Độ mặn", actual.Parameters[0].Name)
	assert.Equal(t, "Hệ thống chính", actual.Systems[0].Name)
}

func TestEveryPresetCanBeSavedAndHasAdviceForItsTargets(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	for _, language := range []string{"en", "vi", "id"} {
		presets := testutil.Decode[[]gen.WaterParameterInput](f.Owner.Get("/parameter-presets?language=" + language))

		require.Len(t, presets, 10)
		for _, preset := range presets {
			assert.Equal(t, preset.TargetLow != nil, preset.AdviceLow != nil, preset.Name)
			assert.Equal(t, preset.TargetHigh != nil, preset.AdviceHigh != nil, preset.Name)
			preset.Name += " " + language
			f.Owner.Post(f.BuildPath("/parameters"), preset).RequireSuccess()
		}
	}
}

func TestPreviewWarningLimitsAppliesTheMargin(t *testing.T) {
	t.Parallel()
	account := testutil.NewServer(t).CreateAccount()
	for targets, expected := range map[string]string{
		`{"targetLow": 7.9, "targetHigh": 8.2}`:                       `{"warningLow": 7.87, "warningHigh": 8.23}`,
		`{"targetLow": 7.8, "targetHigh": 8.4, "warningMargin": 0.3}`: `{"warningLow": 7.5, "warningHigh": 8.7}`,
		`{"targetLow": 7.8, "targetHigh": 8.4, "warningMargin": 0}`:   `{"warningLow": 7.8, "warningHigh": 8.4}`,
		`{"targetHigh": 0.035}`:                                       `{"warningHigh": 0.038}`,
		`{"targetLow": -200}`:                                         `{"warningLow": -220}`,
		`{"warningMargin": 1}`:                                        `{}`,
	} {
		assert.JSONEq(t, expected, string(account.Post("/warning-limits", targets).Body), targets)
	}
}

func TestPreviewWarningLimitsRejectsLowAboveHigh(t *testing.T) {
	t.Parallel()
	account := testutil.NewServer(t).CreateAccount()

	account.Post("/warning-limits", `{"targetLow": 9, "targetHigh": 8}`).RequireFieldError("targetLow", domain.FieldLowAboveHigh)
}

func TestUpdateParameterNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	for _, testCase := range []struct {
		fields        testutil.Object
		expectedField string
		expectedCode  domain.FieldCode
	}{
		{testutil.Object{"name": " SALINITY "}, "name", domain.FieldDuplicateName},
		{testutil.Object{"validMin": 15}, "validMin", domain.FieldLowAboveHigh},
		{testutil.Object{"targetLow": -1}, "targetLow", domain.FieldOutsideValidRange},
		{testutil.Object{"targetHigh": 14.001}, "targetHigh", domain.FieldOutsideValidRange},
		{testutil.Object{"targetLow": 8.5, "targetHigh": 8.4}, "targetLow", domain.FieldLowAboveHigh},
		{testutil.Object{"warningMargin": 0.0001}, "warningMargin", domain.FieldTooManyDecimals},
	} {
		f.updatePH(testCase.fields).RequireFieldError(testCase.expectedField, testCase.expectedCode)
	}
}

func TestUpdateParameterStoresZeroValuesAndClearsAbsentFields(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	f.updatePH(testutil.Object{"archived": true, "targetLow": 7, "adviceLow": "Add lime"}).RequireSuccess()

	f.updatePH(testutil.Object{"decimals": 0}).RequireSuccess()

	assert.Equal(t, gen.WaterParameter{ID: f.phID, Name: "pH", ValidMax: 14}, f.GetSnapshot().Parameters[1])
}

func TestParameterUnitIsFixedOnceItHasReadings(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	f.updatePH(testutil.Object{"unit": "NBS"}).RequireSuccess()
	f.recordPH(8)

	f.updatePH(testutil.Object{"unit": "total"}).RequireFieldError("unit", domain.FieldUnitFixed)

	assert.True(t, f.GetSnapshot().Parameters[1].HasReadings)
}

func TestCreateParameterStopsAtTheLimit(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	f.server.Execute(`
		INSERT INTO water_parameters (farm_id, id, name, unit, decimals, valid_min, valid_max, advice_low, advice_high)
		SELECT $1, gen_random_uuid(), number, '', 0, 0, 1000, '', '' FROM generate_series(4, 100) AS number`, f.ID)

	reply := f.Owner.Post(f.BuildPath("/parameters"), testutil.Object{"name": "ORP", "unit": "mV", "decimals": 0, "validMin": 0, "validMax": 1})

	reply.RequireFieldError("name", domain.FieldLimitReached)
	f.updatePH(nil).RequireSuccess()
}

func TestCreateSystemStopsAtTheLimit(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	f.server.Execute(`
		INSERT INTO water_systems (farm_id, id, name) SELECT $1, gen_random_uuid(), number FROM generate_series(2, 100) AS number`, f.ID)

	f.Owner.Post(f.BuildPath("/systems"), testutil.Object{"name": "Nursery"}).RequireFieldError("name", domain.FieldLimitReached)
}

func TestCreateSystemRejectsDuplicateName(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)

	f.Owner.Post(f.BuildPath("/systems"), testutil.Object{"name": " main SYSTEM"}).RequireFieldError("name", domain.FieldDuplicateName)
}

func TestLastActiveSystemCannotBeArchived(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)

	reply := f.Owner.Put(f.BuildPath("/systems/%s", f.systemID), testutil.Object{"name": "Main system", "archived": true})

	reply.RequireFieldError("archived", domain.FieldLastActive)
}

func TestUpdateSystemRenamesAndRestores(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	systemID := f.createSystem("Nursery")
	path := f.BuildPath("/systems/%s", systemID)
	f.Owner.Put(path, testutil.Object{"name": "Nursery", "archived": true}).RequireSuccess()

	f.Owner.Put(path, testutil.Object{"name": "Quarantine"}).RequireSuccess()

	assert.Equal(t, gen.WaterSystem{ID: systemID, Name: "Quarantine"}, f.GetSnapshot().Systems[1])
}

func TestUpdateSystemRejectsUnknownID(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)

	reply := f.Owner.Put(f.BuildPath("/systems/%s", uuid.New()), testutil.Object{"name": "Nursery"})

	reply.RequireError(http.StatusNotFound, domain.CodeNotFound)
}
