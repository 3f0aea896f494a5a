// Package validation decodes requests into the generated types and enforces their constraints.
//
// encoding/json stops at the first bad value, does not name a malformed UUID or date, and reads a
// missing number as 0. Decoding one property at a time reports each of these against its field.
package validation

import (
	"encoding/json"
	"errors"
	"fmt"
	"reflect"
	"slices"
	"strings"
	"sync"

	"brackish/server/internal/domain"
)

// MaxArrayLength is the largest maxItems in openapi.yaml. No element past it is decoded.
const MaxArrayLength = 1000

// maxFormattedByteCount bounds a time, date or UUID. Their parsers quote the input in an error
// several times, which for a 4 MiB string takes over 100 MiB.
const maxFormattedByteCount = 256

// DecodeBody fills the struct that target points to, and returns a *domain.Error for a bad body.
func DecodeBody(data []byte, target any) error {
	fieldErrors, err := decodeObject(data, target)
	if err != nil {
		return &domain.Error{Code: domain.CodeInvalidRequest, Message: "body is not a JSON object"}
	}
	if len(fieldErrors) > 0 {
		return domain.NewValidationError(fieldErrors...)
	}
	return nil
}

// decodeObject returns at most one error for each field, and err when data is not a JSON object.
func decodeObject(data []byte, target any) (fieldErrors []domain.FieldError, err error) {
	object := reflect.ValueOf(target).Elem()
	rawObject := reflect.New(getRawType(object.Type()))
	if err := json.Unmarshal(data, rawObject.Interface()); err != nil {
		return nil, err
	}
	for index := range object.NumField() {
		field := object.Type().Field(index)
		name := getJSONName(field)
		raw := rawObject.Elem().Field(index).Bytes()
		if isAbsent(raw) {
			// Optional properties are generated as pointers.
			if field.Type.Kind() != reflect.Pointer {
				fieldErrors = append(fieldErrors, domain.NewFieldError(name, domain.FieldRequired, "%s is required", name))
			}
		} else if err := decodeValue(raw, object.Field(index), field.Tag.Get("trim") != "false"); err != nil {
			fieldErrors = append(fieldErrors, domain.NewFieldError(name, domain.FieldInvalid, "%s is invalid: %.200v", name, err))
		}
	}
	return appendRuleViolations(fieldErrors, target), nil
}

func decodeValue(raw []byte, value reflect.Value, shouldTrim bool) error {
	if value.Kind() == reflect.Pointer {
		value.Set(reflect.New(value.Type().Elem()))
		value = value.Elem()
	}
	switch value.Kind() {
	case reflect.Slice:
		return decodeArray(raw, value)
	case reflect.String:
		return decodeText(raw, value, shouldTrim)
	default:
		if raw[0] == '"' && len(raw) > maxFormattedByteCount {
			return fmt.Errorf("value has more than %d bytes", maxFormattedByteCount)
		}
		if err := json.Unmarshal(raw, value.Addr().Interface()); err != nil {
			return err
		}
		return checkValue(value)
	}
}

func decodeArray(raw []byte, slice reflect.Value) error {
	// Unmarshal discards the elements that do not fit an array, which bounds the memory used.
	var rawElements [MaxArrayLength + 1]json.RawMessage
	if err := json.Unmarshal(raw, &rawElements); err != nil {
		return errors.New("value is not an array")
	}
	length := slices.IndexFunc(rawElements[:], func(element json.RawMessage) bool { return element == nil })
	if length < 0 {
		length = len(rawElements)
	}
	slice.Set(reflect.MakeSlice(slice.Type(), length, length))
	for index, rawElement := range rawElements[:length] {
		if isAbsent(rawElement) {
			return fmt.Errorf("element %d is null", index)
		}
		if err := decodeValue(rawElement, slice.Index(index), true); err != nil {
			return fmt.Errorf("element %d: %w", index, err)
		}
	}
	return nil
}

func isAbsent(raw []byte) bool {
	return raw == nil || string(raw) == "null"
}

func getJSONName(field reflect.StructField) string {
	name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
	return name
}

var rawTypesByType sync.Map

// getRawType returns a struct type with objectType's properties, each left undecoded.
func getRawType(objectType reflect.Type) reflect.Type {
	if cached, ok := rawTypesByType.Load(objectType); ok {
		return cached.(reflect.Type)
	}
	var fields []reflect.StructField
	for field := range objectType.Fields() {
		fields = append(fields, reflect.StructField{Name: field.Name, Tag: field.Tag, Type: reflect.TypeFor[json.RawMessage]()})
	}
	rawType := reflect.StructOf(fields)
	rawTypesByType.Store(objectType, rawType)
	return rawType
}
