package validation

import (
	"encoding/json"
	"errors"
	"fmt"
	"reflect"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/oapi-codegen/runtime/types"
	"golang.org/x/text/unicode/norm"
)

// These years leave room for time zone offsets and period arithmetic within four digits.
const (
	minYear = 1900
	maxYear = 9000
)

var errUnstorableText = errors.New("text has a NUL character or is not UTF-8")

// decodeText composes the text's accents, since keyboards differ in that. Only a password is not trimmed.
func decodeText(raw []byte, value reflect.Value, shouldTrim bool) error {
	// Unmarshal would replace invalid bytes silently.
	if !utf8.Valid(raw) {
		return errUnstorableText
	}
	var text string
	if err := json.Unmarshal(raw, &text); err != nil {
		return err
	}
	if shouldTrim {
		text = strings.TrimSpace(text)
	}
	value.SetString(norm.NFC.String(text))
	return checkValue(value)
}

// checkValue refuses the values that PostgreSQL or a JSON reply cannot hold.
func checkValue(value reflect.Value) error {
	if !value.IsValid() {
		return nil
	}
	if value.Kind() == reflect.String && !IsStorableText(value.String()) {
		return errUnstorableText
	}
	switch value.Type() {
	case reflect.TypeFor[time.Time]():
		return checkYear(value.Interface().(time.Time).Year())
	case reflect.TypeFor[types.Date]():
		return checkYear(value.Interface().(types.Date).Year())
	}
	return nil
}

func checkYear(year int) error {
	if year < minYear || year > maxYear {
		return fmt.Errorf("year %d is outside %d and %d", year, minYear, maxYear)
	}
	return nil
}

// IsStorableText reports whether a PostgreSQL text column can hold text.
func IsStorableText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}
