package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brackish/server/internal/domain"
	"brackish/server/internal/testutil"
)

// authorizedErrorStatuses holds the replies, other than success, that an authorized caller can get to a case.
var authorizedErrorStatuses = map[string]int{
	"verifyEmail":     http.StatusUnprocessableEntity, // The code is wrong.
	"resetPassword":   http.StatusUnprocessableEntity, // The code is wrong.
	"deleteUser":      http.StatusUnprocessableEntity, // An owner cannot.
	"leaveFarm":       http.StatusUnprocessableEntity, // An owner cannot.
	"acceptInvite":    http.StatusUnprocessableEntity, // One caller uses the invite up.
	"openLiveUpdates": http.StatusBadRequest,          // The request is not a handshake.
}

func requireAuthorized(o operation, reply *testutil.Reply) {
	if reply.Status != authorizedErrorStatuses[o.OperationID] {
		reply.RequireSuccess()
	}
}

func listFarmRevisions(t *testing.T, server *testutil.Server) string {
	var revisions string
	query := "SELECT string_agg(id || ' ' || revision, ',' ORDER BY id) FROM farms"
	require.NoError(t, server.DB.QueryRowContext(t.Context(), query).Scan(&revisions))
	return revisions
}

func TestEveryOperationEnforcesItsAccessRule(t *testing.T) {
	forEachOperation(t, listOperations(t), func(t *testing.T, o operation, server *testutil.Server, records *farmRecords) {
		foreignRecords := createFarmRecords(server)
		removedMember := server.AddWorker(records.Farm)
		records.Owner.Delete(records.BuildPath("/members/%s", removedMember.UserID)).RequireSuccess()
		access, fields := buildOperationCases(records)[o.OperationID].access, o.buildValidFields(records)
		expectedRevisions := listFarmRevisions(t, server)

		if access == "public" {
			requireAuthorized(o, o.send(server.Anonymous, fields))
		} else {
			requireUnauthorized(o.send(server.Anonymous, fields))
		}
		for _, nonMember := range []*testutil.Account{foreignRecords.Owner, removedMember} {
			switch reply := o.send(nonMember.Client, fields); {
			case access == "public" || access == "user":
				requireAuthorized(o, reply)
			case strings.HasPrefix(o.path, "/reports"):
				reply.RequireError(http.StatusNotFound, domain.CodeNotFound)
			default:
				reply.RequireError(http.StatusForbidden, domain.CodeNotMember)
			}
		}
		if access == "owner" {
			o.send(records.worker.Client, fields).RequireError(http.StatusForbidden, domain.CodeOwnerOnly)
		}
		if access == "member" || access == "owner" {
			requireForeignIDsRefused(t, o, records, foreignRecords)
			assert.Equal(t, expectedRevisions, listFarmRevisions(t, server), "a refused request changed a farm")
		}
		if access != "owner" {
			requireAuthorized(o, o.send(records.worker.Client, fields))
		}
		requireAuthorized(o, o.send(records.Owner.Client, fields))
	})
}

// requireForeignIDsRefused has the owner send each of the operation's ids, in turn, from another farm.
func requireForeignIDsRefused(t *testing.T, o operation, records, foreignRecords *farmRecords) {
	for _, pair := range [][2]testutil.Object{
		{buildOperationCases(records)[o.OperationID].fields, buildOperationCases(foreignRecords)[o.OperationID].fields},
		{buildAlternativeFields(records)[o.OperationID], buildAlternativeFields(foreignRecords)[o.OperationID]},
	} {
		fields, foreignFields := pair[0], pair[1]
		for name, foreignValue := range foreignFields {
			if assert.ObjectsAreEqual(fields[name], foreignValue) {
				continue
			}
			reply := o.send(records.Owner.Client, withField(o.completeFields(fields, records.ID), name, foreignValue))

			require.Contains(t, []int{http.StatusNotFound, http.StatusUnprocessableEntity}, reply.Status, "foreign %s", name)
			assert.Contains(t, listFieldCodes(reply), name+" "+string(domain.FieldNotFound))
		}
	}
}

// listFieldCodes returns "<field> <code>" for each field of an error reply.
func listFieldCodes(reply *testutil.Reply) []string {
	var fieldCodes []string
	for _, field := range reply.DecodeError().Fields {
		fieldCodes = append(fieldCodes, field.Field+" "+string(field.Code))
	}
	return fieldCodes
}
