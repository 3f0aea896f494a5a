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

// translations holds one text in every language.
type translations struct{ en, vi, id string }

func (t translations) selectText(language Language) string {
	switch language {
	case Vietnamese:
		return t.vi
	case Indonesian:
		return t.id
	default:
		return t.en
	}
}
