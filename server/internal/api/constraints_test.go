package api_test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brackish/server/internal/domain"
	"brackish/server/internal/testutil"
	"brackish/server/internal/validation"
)

// violation is a value that breaks one constraint, with the code that must be reported for it.
type violation struct {
	value        any
	expectedCode domain.FieldCode
}

func TestEveryConstraintIsEnforced(t *testing.T) {
	t.Parallel()
	records := createFarmRecords(testutil.NewServer(t))

	for _, o := range listOperations(t) {
		for _, input := range o.listInputs() {
			for _, violation := range listViolations(input) {
				fields := withField(o.buildValidFields(records), input.name, violation.value)

				reply := o.send(records.Owner.Client, fields)

				description := fmt.Sprintf("%s: %s = %.40q", o.OperationID, input.name, fmt.Sprint(violation.value))
				require.Equal(t, http.StatusUnprocessableEntity, reply.Status, description)
				assert.Equal(t, []string{input.name + " " + string(violation.expectedCode)}, listFieldCodes(reply), description)
				if input.location == "item" && input.name != "id" {
					assert.Equal(t, fmt.Sprint(fields["id"]), reply.DecodeError().Fields[0].ItemID, description)
				}
			}
		}
	}
}

func listViolations(input operationInput) []violation {
	violations := listSchemaViolations(input.schema)
	if input.isRequired && input.location != "path" {
		violations = append(violations, violation{nil, domain.FieldRequired})
	}
	if input.location == "body" || input.location == "item" {
		violations = append(violations, violation{testutil.Object{}, domain.FieldInvalid})
	}
	if input.schema.MinLength > 0 && !strings.Contains(strings.ToLower(input.name), "password") {
		violations = append(violations, violation{" \t\n\u00a0", domain.FieldRequired})
	}
	return violations
}

func listSchemaViolations(schema *openapi3.Schema) []violation {
	var violations []violation
	add := func(value any, expectedCode domain.FieldCode) {
		violations = append(violations, violation{value, expectedCode})
	}
	if !schema.Type.Is("array") && !schema.Type.Is("object") {
		add("a\x00b", domain.FieldInvalid)
	}
	if schema.Type.Is("integer") {
		add(1.5, domain.FieldInvalid)
	}
	if len(schema.Enum) > 0 || schema.Pattern != "" || schema.Format != "" {
		add("unexpected", domain.FieldInvalid)
	}
	switch schema.Format {
	case "date":
		add("2026-02-30", domain.FieldInvalid)
		add("0000-01-01", domain.FieldInvalid)
	case "date-time":
		add("0000-01-01T00:00:00+14:00", domain.FieldInvalid)
	}
	if schema.MinLength > 0 {
		add("", domain.FieldRequired)
	}
	if schema.MinLength > 1 {
		add(strings.Repeat("ể", int(schema.MinLength)-1), domain.FieldTooShort)
	}
	if schema.MaxLength != nil {
		add(strings.Repeat("a", int(*schema.MaxLength)+1), domain.FieldTooLong)
	}
	if schema.Min != nil {
		add(*schema.Min-1, domain.FieldOutOfRange)
	}
	if schema.Max != nil {
		add(*schema.Max+1, domain.FieldOutOfRange)
	}
	if schema.MinItems > 0 {
		add([]any{}, domain.FieldRequired)
	}
	if schema.MaxItems != nil {
		add(slices.Repeat([]any{buildElement(schema.Items.Value)}, int(*schema.MaxItems)+1), domain.FieldLimitReached)
	}
	if schema.Items != nil {
		for _, element := range listSchemaViolations(schema.Items.Value) {
			add([]any{element.value}, element.expectedCode)
		}
	}
	return violations
}

func buildElement(schema *openapi3.Schema) any {
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is("object"):
		return testutil.Object{}
	default:
		return uuid.NewString()
	}
}

func TestNoArrayLimitExceedsWhatIsDecoded(t *testing.T) {
	contract, err := testutil.LoadContract()
	require.NoError(t, err)

	for schemaName, schema := range contract.Components.Schemas {
		for name, property := range schema.Value.Properties {
			if maxItems := property.Value.MaxItems; maxItems != nil {
				assert.LessOrEqual(t, int(*maxItems), validation.MaxArrayLength, "%s.%s", schemaName, name)
			}
		}
	}
}
