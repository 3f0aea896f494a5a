package domain

import (
	"strings"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

// FoldName returns a key that is equal for names that differ only in letter case, surrounding
// space or Unicode composition. PostgreSQL's lower() would depend on the database's locale.
func FoldName(name string) string {
	return norm.NFC.String(cases.Fold().String(strings.TrimSpace(name)))
}

// ValidateUniqueName rejects a name that equals one of otherNames under FoldName.
func ValidateUniqueName(field, name string, otherNames []string) error {
	key := FoldName(name)
	for _, otherName := range otherNames {
		if FoldName(otherName) == key {
			return RejectField(field, FieldDuplicateName, "%s %q duplicates %q", field, name, otherName)
		}
	}
	return nil
}
