package storefront

import (
	"regexp"
	"strings"

	"gorm.io/gorm"
)

const (
	searchPunctuation = `,.;:¿?¡!()"“”«»`
	// Unlike LIKE, strpos has no wildcard characters.
	containsTermCondition = "strpos(search_text, normalize_search_text(?)) > 0"
)

// pluralPattern keeps at least four letters, so that a short word such as "asus" stays whole.
var pluralPattern = regexp.MustCompile(`^(\pL{4,}?)e?s$`)

// filterBySearchText keeps the products that contain a form of every word of searchText.
func filterBySearchText(query *gorm.DB, searchText string) *gorm.DB {
	for word := range strings.FieldsSeq(strings.ToLower(searchText)) {
		word = strings.Trim(word, searchPunctuation)
		query = query.Where(containsTermCondition+" OR "+containsTermCondition, removePluralEnding(word), inflectFinalZ(word))
	}
	return query
}

// removePluralEnding returns a substring of both forms: "reloj" for "relojes".
func removePluralEnding(word string) string {
	return pluralPattern.ReplaceAllString(word, "$1")
}

// inflectFinalZ converts "luz" to "luces" and back, since neither contains the other. Other words stay as they are.
func inflectFinalZ(word string) string {
	if stem, isSingular := strings.CutSuffix(word, "z"); isSingular && stem != "" {
		return stem + "ces"
	}
	if stem, isPlural := strings.CutSuffix(word, "ces"); isPlural && stem != "" {
		return stem + "z"
	}
	return word
}
