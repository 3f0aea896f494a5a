package api_test

import (
	"fmt"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"brackish/server/internal/testutil"
)

// operation is one operation of openapi.yaml.
type operation struct {
	*openapi3.Operation
	method, path string
}

func listOperations(t *testing.T) []operation {
	contract, err := testutil.LoadContract()
	require.NoError(t, err)
	cases := buildOperationCases(&farmRecords{worker: &testutil.Account{}})
	var operations []operation
	for path, pathItem := range contract.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			require.Contains(t, cases, definition.OperationID, "the operation is missing from buildOperationCases")
			operations = append(operations, operation{definition, method, path})
		}
	}
	return operations
}

// forEachOperation runs test in parallel for each of operations, each on its own server and farm.
func forEachOperation(t *testing.T, operations []operation, test func(*testing.T, operation, *testutil.Server, *farmRecords)) {
	t.Parallel()
	for _, o := range operations {
		t.Run(o.OperationID, func(t *testing.T) {
			t.Parallel()
			server := testutil.NewServer(t)
			test(t, o, server, createFarmRecords(server))
		})
	}
}

// getBodySchema returns nil for an operation without a body.
func (o operation) getBodySchema() *openapi3.Schema {
	if o.RequestBody == nil {
		return nil
	}
	return o.RequestBody.Value.Content.Get("application/json").Schema.Value
}

// getItemSchema returns nil for an operation that takes no list of items.
func (o operation) getItemSchema() *openapi3.Schema {
	if body := o.getBodySchema(); body != nil && body.Properties["items"] != nil {
		return body.Properties["items"].Value.Items.Value
	}
	return nil
}

// completeFields adds farmId, and an item's id and at, to a case's fields.
func (o operation) completeFields(fields testutil.Object, farmID uuid.UUID) testutil.Object {
	fields = withField(fields, "farmId", farmID)
	if o.getItemSchema() != nil {
		fields["id"], fields["at"] = uuid.New(), testutil.StartTime
	}
	return fields
}

func (o operation) buildValidFields(records *farmRecords) testutil.Object {
	return o.completeFields(buildOperationCases(records)[o.OperationID].fields, records.ID)
}

// send puts each field where the operation expects it. A nil field is left out.
func (o operation) send(client *testutil.Client, fields testutil.Object) *testutil.Reply {
	path, query := o.path, url.Values{}
	for _, parameter := range o.Parameters {
		name := parameter.Value.Name
		values, isList := fields[name].([]any)
		if !isList && fields[name] != nil {
			values = []any{fields[name]}
		}
		for _, value := range values {
			if parameter.Value.In == openapi3.ParameterInPath {
				path = strings.Replace(path, "{"+name+"}", url.PathEscape(fmt.Sprint(value)), 1)
			} else {
				query.Add(name, fmt.Sprint(value))
			}
		}
	}
	if itemSchema := o.getItemSchema(); itemSchema != nil {
		if _, hasItems := fields["items"]; !hasItems {
			fields = withField(fields, "items", []any{pickProperties(fields, itemSchema)})
		}
	}
	var body any
	if bodySchema := o.getBodySchema(); bodySchema != nil {
		body = pickProperties(fields, bodySchema)
	}
	return client.Send(o.method, path+"?"+query.Encode(), body)
}

func pickProperties(fields testutil.Object, schema *openapi3.Schema) testutil.Object {
	object := testutil.Object{}
	for name := range schema.Properties {
		if fields[name] != nil {
			object[name] = fields[name]
		}
	}
	return object
}

// operationInput is a parameter or property that an operation accepts.
type operationInput struct {
	name       string
	schema     *openapi3.Schema
	isRequired bool
	// location is "path", "query", "body" or "item".
	location string
}

func (o operation) listInputs() []operationInput {
	var inputs []operationInput
	for _, parameter := range o.Parameters {
		inputs = append(inputs, operationInput{parameter.Value.Name, parameter.Value.Schema.Value, parameter.Value.Required, parameter.Value.In})
	}
	for location, schema := range map[string]*openapi3.Schema{"body": o.getBodySchema(), "item": o.getItemSchema()} {
		if schema == nil {
			continue
		}
		for name, property := range schema.Properties {
			inputs = append(inputs, operationInput{name, property.Value, slices.Contains(schema.Required, name), location})
		}
	}
	slices.SortFunc(inputs, func(a, b operationInput) int { return strings.Compare(a.name, b.name) })
	return inputs
}
