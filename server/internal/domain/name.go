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

// validateUniqueName rejects a name that equals the name of one of others under FoldName.
func validateUniqueName[T any](field, name string, others []T, getName func(T) string) error {
	key := FoldName(name)
	for _, other := range others {
		if FoldName(getName(other)) == key {
			return RejectField(field, FieldDuplicateName, "%s %q duplicates %q", field, name, getName(other))
		}
	}
	return nil
}

// validateRecordCount rejects a record that the farm would hold in addition to otherCount others.
func validateRecordCount(otherCount, maxCount int, pluralName string) error {
	if otherCount >= maxCount {
		return RejectField("name", FieldLimitReached, "a farm has at most %d %s", maxCount, pluralName)
	}
	return nil
}
