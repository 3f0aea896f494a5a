package validation

import (
	"errors"
	"reflect"
	"regexp"
	"slices"
	"strings"

	"github.com/go-playground/validator/v10"

	"brackish/server/internal/domain"
)

var ruleValidator = newRuleValidator()

// newRuleValidator reads the `binding` tags that tools/generate derives from openapi.yaml.
func newRuleValidator() *validator.Validate {
	validate := validator.New()
	validate.SetTagName("binding")
	validate.RegisterTagNameFunc(getJSONName)
	err := validate.RegisterValidation("pattern", func(field validator.FieldLevel) bool {
		return regexp.MustCompile(field.Param()).MatchString(field.Field().String())
	})
	if err != nil {
		panic(err)
	}
	return validate
}

// ValidateParameters checks a generated struct of query parameters.
func ValidateParameters(parameters any) error {
	var fieldErrors []domain.FieldError
	for field, value := range reflect.ValueOf(parameters).Fields() {
		if err := checkValue(reflect.Indirect(value)); err != nil {
			name := getJSONName(field)
			fieldErrors = append(fieldErrors, domain.NewFieldError(name, domain.FieldInvalid, "%s is invalid: %v", name, err))
		}
	}
	if fieldErrors = appendRuleViolations(fieldErrors, parameters); len(fieldErrors) > 0 {
		return domain.NewValidationError(fieldErrors...)
	}
	return nil
}

// appendRuleViolations adds an error for each field of target that breaks a rule and has none yet.
func appendRuleViolations(fieldErrors []domain.FieldError, target any) []domain.FieldError {
	violations, _ := errors.AsType[validator.ValidationErrors](ruleValidator.Struct(target))
	for _, violation := range violations {
		fieldError := describeViolation(violation)
		if !slices.ContainsFunc(fieldErrors, func(other domain.FieldError) bool { return other.Field == fieldError.Field }) {
			fieldErrors = append(fieldErrors, fieldError)
		}
	}
	return fieldErrors
}

func describeViolation(violation validator.FieldError) domain.FieldError {
	path, limit := violation.Field(), violation.Param()
	name, _, _ := strings.Cut(path, "[")
	isArray := violation.Kind() == reflect.Slice
	switch tag := violation.Tag(); {
	case tag == "min" && reflect.ValueOf(violation.Value()).Len() == 0:
		return domain.NewFieldError(name, domain.FieldRequired, "%s is empty", path)
	case tag == "min":
		return domain.NewFieldError(name, domain.FieldTooShort, "%s has a length below %s", path, limit)
	case tag == "max" && isArray:
		return domain.NewFieldError(name, domain.FieldLimitReached, "%s has more than %s elements", path, limit)
	case tag == "max":
		return domain.NewFieldError(name, domain.FieldTooLong, "%s has more than %s characters", path, limit)
	case tag == "gte":
		return domain.NewFieldError(name, domain.FieldOutOfRange, "%s %v is below the minimum %s", path, violation.Value(), limit)
	case tag == "lte":
		return domain.NewFieldError(name, domain.FieldOutOfRange, "%s %v is above the maximum %s", path, violation.Value(), limit)
	case tag == "oneof":
		return domain.NewFieldError(name, domain.FieldInvalid, "%s is not one of: %s", path, limit)
	default:
		return domain.NewFieldError(name, domain.FieldInvalid, "%s does not match %s %s", path, tag, limit)
	}
}
