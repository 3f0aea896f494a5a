package api_test

import (
	"brackish/server/internal/testutil"
)

// operationCase is a valid request for one operation.
type operationCase struct {
	// access repeats x-access on purpose: a wrong value in openapi.yaml must fail a test.
	access string
	// fields holds the parameters and the body's properties, or those of a list's one item.
	// farmId, and an item's id and at, are added where the operation has them.
	fields testutil.Object
}

// buildOperationCases returns the case of every operation, by operationId.
func buildOperationCases(r *farmRecords) map[string]operationCase {
	const email, password = "table@example.com", testutil.Password
	row := testutil.Object{"name": "C", "waterSystemId": r.systemID}
	status := testutil.Object{"name": "Resting", "colour": "#112233", "countsAlive": true}
	parameter := testutil.Object{"name": "Ammonia", "unit": "mg/L", "decimals": 2, "validMin": 0, "validMax": 10}
	waterReport := testutil.Object{"parameter": r.parameterID, "system": r.systemID, "period": "day", "date": recordDate}
	production := testutil.Object{"period": "month", "date": recordDate}
	return map[string]operationCase{
		"checkHealth":          {"public", nil},
		"signUp":               {"public", testutil.Object{"email": email, "password": password}},
		"verifyEmail":          {"public", testutil.Object{"email": email, "code": "wrong"}},
		"resendCode":           {"public", testutil.Object{"email": email}},
		"signIn":               {"public", testutil.Object{"email": r.worker.Email, "password": password}},
		"refreshTokens":        {"public", testutil.Object{"refreshToken": r.spareRefreshToken}},
		"signOut":              {"public", testutil.Object{"refreshToken": r.spareRefreshToken}},
		"requestPasswordReset": {"public", testutil.Object{"email": email}},
		"resetPassword":        {"public", testutil.Object{"email": email, "code": "wrong", "password": password}},

		"getUser":              {"user", nil},
		"updateUser":           {"user", testutil.Object{"displayName": "Worker 1"}},
		"changePassword":       {"user", testutil.Object{"currentPassword": password, "newPassword": password}},
		"deleteUser":           {"user", testutil.Object{"password": password}},
		"listFarms":            {"user", nil},
		"createFarm":           {"user", testutil.Object{"name": "South Shed", "timezone": "UTC"}},
		"acceptInvite":         {"user", testutil.Object{"code": r.inviteCode}},
		"listParameterPresets": {"user", nil},
		"previewWarningLimits": {"user", testutil.Object{"targetLow": 1, "targetHigh": 2}},

		"getSnapshot":            {"member", nil},
		"openLiveUpdates":        {"member", nil},
		"listMembers":            {"member", nil},
		"leaveFarm":              {"member", nil},
		"stockCrabs":             {"member", testutil.Object{"boxId": r.emptyBoxID}},
		"recordStatusEvents":     {"member", testutil.Object{"crabId": r.crabID, "statusId": r.unusedStatusID}},
		"recordActivities":       {"member", testutil.Object{"type": "feeding", "crabId": r.crabID}},
		"recordIssues":           {"member", testutil.Object{"crabId": r.crabID, "title": "Spots", "severity": "low", "startedAt": recordDate}},
		"recordTreatments":       {"member", testutil.Object{"issueId": r.issueID, "action": "Bath"}},
		"changeIssueStates":      {"member", testutil.Object{"issueId": r.issueID, "state": "resolved", "resolvedAt": recordDate}},
		"removeCrabs":            {"member", testutil.Object{"crabId": r.crabID, "state": "dead"}},
		"transferCrabs":          {"member", testutil.Object{"crabId": r.crabID, "toBoxId": r.emptyBoxID, "newCrabId": transferredCrabID}},
		"recordReadings":         {"member", testutil.Object{"systemId": r.systemID, "parameterId": r.parameterID, "value": 8}},
		"voidReadings":           {"member", testutil.Object{"readingId": r.readingID}},
		"getTimeline":            {"member", testutil.Object{"boxId": r.occupiedBoxID}},
		"listBoxCrabs":           {"member", testutil.Object{"boxId": r.occupiedBoxID}},
		"getCrabRecord":          {"member", testutil.Object{"crabId": r.crabID}},
		"getIssue":               {"member", testutil.Object{"issueId": r.issueID}},
		"listReadings":           {"member", testutil.Object{"parameter": r.parameterID, "system": r.systemID}},
		"getWaterReport":         {"member", waterReport},
		"exportWaterReport":      {"member", waterReport},
		"exportReadings":         {"member", waterReport},
		"getProductionReport":    {"member", production},
		"exportProductionReport": {"member", production},

		"updateFarm":        {"owner", testutil.Object{"name": "South Shed"}},
		"deleteFarm":        {"owner", testutil.Object{"name": "North Shed"}},
		"exportFarm":        {"owner", nil},
		"transferOwnership": {"owner", testutil.Object{"userId": r.worker.UserID}},
		"removeMember":      {"owner", testutil.Object{"userId": r.worker.UserID}},
		"listInvites":       {"owner", nil},
		"createInvite":      {"owner", nil},
		"revokeInvite":      {"owner", testutil.Object{"code": r.inviteCode}},
		"createRow":         {"owner", row},
		"updateRow":         {"owner", withField(row, "rowId", r.emptyRowID)},
		"deleteRow":         {"owner", testutil.Object{"rowId": r.emptyRowID}},
		"reorderRows":       {"owner", testutil.Object{"ids": []any{r.emptyRowID}}},
		"createBoxes":       {"owner", testutil.Object{"rowId": r.emptyRowID, "boxCount": 1}},
		"moveBoxes":         {"owner", testutil.Object{"boxIds": []any{r.emptyBoxID}, "rowId": r.emptyRowID}},
		"deleteBoxes":       {"owner", testutil.Object{"boxIds": []any{r.emptyBoxID}}},
		"createStatus":      {"owner", status},
		"updateStatus":      {"owner", withField(status, "statusId", r.unusedStatusID)},
		"deleteStatus":      {"owner", testutil.Object{"statusId": r.unusedStatusID}},
		"reorderStatuses":   {"owner", testutil.Object{"ids": []any{r.unusedStatusID}}},
		"replaceSymptoms":   {"owner", testutil.Object{"symptoms": []any{"Spots"}}},
		"createParameter":   {"owner", parameter},
		"updateParameter":   {"owner", withField(parameter, "parameterId", r.unusedParameterID)},
		"createSystem":      {"owner", testutil.Object{"name": "Nursery"}},
		"updateSystem":      {"owner", testutil.Object{"systemId": r.systemID, "name": "Nursery"}},
	}
}

// buildAlternativeFields returns the requests of operations that have a second way to name a record.
func buildAlternativeFields(r *farmRecords) map[string]testutil.Object {
	return map[string]testutil.Object{
		"getTimeline":      {"crabId": r.crabID},
		"recordActivities": {"type": "note", "boxId": r.emptyBoxID, "text": "Cracked lid"},
	}
}

// withField returns a copy of object with one field set.
func withField(object testutil.Object, name string, value any) testutil.Object {
	return mergeFields(object, testutil.Object{name: value})
}
