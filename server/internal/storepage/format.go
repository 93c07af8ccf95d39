package storepage

import (
	"slices"
	"strings"
	"unicode"

	"github.com/nyaruka/phonenumbers"
	"github.com/shopspring/decimal"
	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

const maxInitialCount = 2

var connectingWords = []string{"y", "e", "de", "del", "el", "la", "los", "las"}

// amountPrinter groups thousands with commas, as Peru does, whatever the page's language.
var amountPrinter = message.NewPrinter(language.English)

func convertToCents(amount decimal.Decimal) int64 {
	return amount.Shift(2).IntPart()
}

// formatPen formats an amount of at most two decimals as "S/ 1,234.50".
func formatPen(amount decimal.Decimal) string {
	cents := convertToCents(amount)
	return amountPrinter.Sprintf("S/ %d.%02d", cents/100, cents%100)
}

// formatPhoneNumber formats an E.164 number as "+51 987 654 321".
func formatPhoneNumber(e164Number string) string {
	number, err := phonenumbers.Parse(e164Number, phonenumbers.UNKNOWN_REGION)
	if err != nil {
		return e164Number
	}
	return phonenumbers.Format(number, phonenumbers.INTERNATIONAL)
}

// extractInitials returns the first letter or digit of the first two words that have one.
// It skips connectingWords.
func extractInitials(name string) string {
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

// summarizeText returns text on one line, with at most maxLength characters.
func summarizeText(text string, maxLength int) string {
	characters := []rune(strings.Join(strings.Fields(text), " "))
	if len(characters) <= maxLength {
		return string(characters)
	}
	return strings.TrimSpace(string(characters[:maxLength-1])) + "…"
}
