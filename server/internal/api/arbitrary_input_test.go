package api_test

import (
	"encoding/json"
	"math"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"brackish/server/internal/testutil"
)

const requestCountPerOperation = 25

var extremeValues = []any{
	nil, true, false, 0, -1, 1, 3, 0.1, 0.0001, 1e9, -1e9, 1e308, math.MaxInt32 + 1, int64(math.MaxInt64), int64(math.MinInt64),
	"", " ", "\x00", "'", `"`, `\`, "%", "_", "?", "@name", "=1+1", "<b>A&B", "Bể 1, Đông", "🦀", "a\r\nb", "{}", "[(", strings.Repeat("9", 29),
	"1900-01-01", "9000-12-31", "9999-12-31", "1900-01-01T00:00:00+23:59", "9000-12-31T23:59:59.999999999-23:59",
	uuid.Nil, uuid.Max, []any{}, []any{nil}, []any{[]any{}}, []any{uuid.Nil, uuid.Nil}, []any{"a", "A"}, testutil.Object{},
	json.Number("1e999"), json.Number("1e-999"), json.Number(strings.Repeat("9", 400)), strings.Repeat("é", 3000),
	json.RawMessage(strings.Repeat("[", 1000) + strings.Repeat("]", 1000)),
}

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

var malformedBodies = []string{
	"", "1", `"a"`, "[]", "{", "{} {}", "\x00", "\xff", strings.Repeat(`{"a":`, 20_000),
}

// The client checks every reply against openapi.yaml.
func TestNoInputCausesServerError(t *testing.T) {
	operations := slices.DeleteFunc(listOperations(t), func(o operation) bool { return len(o.listInputs()) == 0 })
	forEachOperation(t, operations, func(t *testing.T, o operation, _ *testutil.Server, records *farmRecords) {
		inputs := o.listInputs()
		for seed := range requestCountPerOperation {
			changes := rapid.MapOfN(rapid.SampledFrom(inputs), rapid.SampledFrom(extremeValues), 1, 2).Example(seed)
			fields := o.buildValidFields(records)
			for input, value := range changes {
				// An empty path segment names no operation.
				if input.location != "path" || value != "" {
					fields[input.name] = value
				}
			}

			reply := o.send(records.Owner.Client, fields)

			require.Less(t, reply.Status, http.StatusInternalServerError, "seed %d, fields %#v", seed, fields)
		}
	})
}

func TestEveryOperationRefusesMalformedBody(t *testing.T) {
	t.Parallel()
	records := createFarmRecords(testutil.NewServer(t))

	for _, o := range listOperations(t) {
		if o.RequestBody == nil {
			continue
		}
		path := strings.Replace(o.path, "{farmId}", records.ID.String(), 1)
		path = pathParameterPattern.ReplaceAllString(path, uuid.NewString())
		for _, body := range malformedBodies {
			reply := records.Owner.Send(o.method, path, body)

			require.Equal(t, http.StatusBadRequest, reply.Status, "%s, body %.20q", o.OperationID, body)
		}
	}
}
