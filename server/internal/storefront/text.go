package storefront

import (
	"strings"
	"unicode"
)

// normalizeLine trims text, joins its lines, and removes repeated spaces and control characters.
func normalizeLine(text string) string {
	return strings.Join(strings.Fields(normalizeParagraphs(text)), " ")
}

// normalizeParagraphs trims text and removes its control characters, except line breaks.
// PostgreSQL cannot store a NUL character.
func normalizeParagraphs(text string) string {
	text = strings.NewReplacer("\r\n", "\n", "\r", "\n", "\t", " ").Replace(text)
	return strings.TrimSpace(strings.Map(func(character rune) rune {
		if unicode.IsControl(character) && character != '\n' {
			return -1
		}
		return character
	}, text))
}

// removeInvisibleCharacters removes the direction marks and zero-width spaces that come with
// text copied from a contact card or a chat.
func removeInvisibleCharacters(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Cf, character) {
			return -1
		}
		return character
	}, text)
}

func isBlank(text string) bool {
	return strings.TrimSpace(removeInvisibleCharacters(text)) == ""
}
