package storefront

import (
	"regexp"
	"strings"
)

const searchPunctuation = `,.;:¿?¡!()"“”«»`

// pluralPattern keeps at least four letters, so that a short word such as "Asus" stays whole.
var pluralPattern = regexp.MustCompile(`(?i)^(\pL{4,}?)e?s$`)

// listSearchTerms returns the words of searchText without surrounding punctuation or a plural
// ending. A term matches as a substring, so "relojes" finds both "reloj" and "relojes".
func listSearchTerms(searchText string) []string {
	var terms []string
	for word := range strings.FieldsSeq(searchText) {
		terms = append(terms, pluralPattern.ReplaceAllString(strings.Trim(word, searchPunctuation), "$1"))
	}
	return terms
}
