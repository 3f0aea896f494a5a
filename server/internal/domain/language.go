package domain

// Language selects the language of mail and of a new farm's default names.
type Language string

// The supported languages.
const (
	English    Language = "en"
	Vietnamese Language = "vi"
	Indonesian Language = "id"
)

// LanguageOrDefault converts an optional, validated request field. Absent means English.
func LanguageOrDefault[T ~string](language *T) Language {
	if language == nil {
		return English
	}
	return Language(*language)
}
