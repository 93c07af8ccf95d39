package storefront

import (
	"slices"
	"strings"
	"unicode"
)

const maxInitialCount = 2

var connectingWords = []string{"y", "e", "de", "del", "el", "la", "los", "las"}

// ExtractInitials returns the first letter or digit of the first two words that have one, skipping
// connectingWords. The app and the public page show the result for a store without a logo.
func ExtractInitials(name string) string {
	var initials []rune
	for word := range strings.FieldsSeq(name) {
		if slices.Contains(connectingWords, word) {
			continue
		}
		for _, character := range word {
			if unicode.IsLetter(character) || unicode.IsDigit(character) {
				initials = append(initials, unicode.ToUpper(character))
				break
			}
		}
	}
	return string(initials[:min(len(initials), maxInitialCount)])
}
