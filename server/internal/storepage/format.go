package storepage

import (
	"strings"

	"github.com/nyaruka/phonenumbers"
	"github.com/shopspring/decimal"
	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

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

// summarizeText returns text on one line, with at most maxLength characters.
func summarizeText(text string, maxLength int) string {
	characters := []rune(strings.Join(strings.Fields(text), " "))
	if len(characters) <= maxLength {
		return string(characters)
	}
	return strings.TrimSpace(string(characters[:maxLength-1])) + "…"
}
