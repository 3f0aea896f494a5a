package main

import (
	"cmp"
	"fmt"
	"path"
	"slices"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

const tagsExtension = "x-oapi-codegen-extra-tags"

// annotateRequests adds struct tags to every query parameter and request body property.
func annotateRequests(document *openapi3.T) error {
	for _, pathItem := range document.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			for _, parameter := range operation.Parameters {
				if parameter.Value.In == openapi3.ParameterInQuery {
					tags := buildTags(parameter.Value.Name, parameter.Value.Schema.Value, parameter.Value.Required)
					setExtension(&parameter.Value.Extensions, tagsExtension, tags)
				}
			}
			if operation.RequestBody == nil {
				continue
			}
			if err := annotateObject(operation.RequestBody.Value.Content.Get("application/json").Schema.Value); err != nil {
				return fmt.Errorf("operation %s: %w", operation.OperationID, err)
			}
		}
	}
	return nil
}

func annotateObject(object *openapi3.Schema) error {
	for name, property := range object.Properties {
		schema := property.Value
		if schema.Type.Is(openapi3.TypeObject) || schema.ExclusiveMin.IsSet() || schema.ExclusiveMax.IsSet() ||
			schema.MultipleOf != nil || schema.UniqueItems || len(schema.AllOf)+len(schema.OneOf)+len(schema.AnyOf) > 0 {
			return fmt.Errorf("property %s uses a keyword that has no validator tag", name)
		}
		tags := buildTags(name, schema, slices.Contains(object.Required, name))
		if property.Ref != "" {
			setExtension(&property.Extensions, tagsExtension, tags)
			continue
		}
		setExtension(&schema.Extensions, tagsExtension, tags)
		// Each object in a list keeps its own errors, so that a reply can name every rejected item.
		if schema.Items != nil && schema.Items.Value.Type.Is(openapi3.TypeObject) {
			setExtension(&schema.Extensions, "x-go-type", "[]validation.Item["+path.Base(schema.Items.Ref)+"]")
			if err := annotateObject(schema.Items.Value); err != nil {
				return err
			}
		}
	}
	return nil
}

func buildTags(name string, schema *openapi3.Schema, isRequired bool) map[string]any {
	tags := map[string]any{}
	if rules := buildRules(schema); len(rules) > 0 {
		if !isRequired {
			rules = append([]string{"omitnil"}, rules...)
		}
		tags["binding"] = strings.Join(rules, ",")
	}
	if strings.Contains(strings.ToLower(name), "password") {
		tags["trim"] = "false"
	}
	return tags
}

// buildRules translates a schema's constraints into go-playground/validator rules.
func buildRules(schema *openapi3.Schema) []string {
	var rules []string
	// A schema has only the bounds of its own type, and validator's min and max cover all types.
	if minCount := max(schema.MinLength, schema.MinItems); minCount > 0 {
		rules = append(rules, fmt.Sprintf("min=%d", minCount))
	}
	if maxCount := cmp.Or(schema.MaxLength, schema.MaxItems); maxCount != nil {
		rules = append(rules, fmt.Sprintf("max=%d", *maxCount))
	}
	if schema.Min != nil {
		rules = append(rules, "gte="+strconv.FormatFloat(*schema.Min, 'f', -1, 64))
	}
	if schema.Max != nil {
		rules = append(rules, "lte="+strconv.FormatFloat(*schema.Max, 'f', -1, 64))
	}
	if len(schema.Enum) > 0 {
		rules = append(rules, "oneof="+strings.TrimSpace(fmt.Sprintln(schema.Enum...)))
	}
	if schema.Pattern != "" {
		rules = append(rules, "pattern="+strings.NewReplacer(",", "0x2C", "|", "0x7C").Replace(schema.Pattern))
	}
	if schema.Items != nil {
		if elementRules := buildRules(schema.Items.Value); len(elementRules) > 0 {
			rules = append(append(rules, "dive"), elementRules...)
		}
	}
	return rules
}

func setExtension(extensions *map[string]any, name string, value any) {
	if *extensions == nil {
		*extensions = map[string]any{}
	}
	(*extensions)[name] = value
}
