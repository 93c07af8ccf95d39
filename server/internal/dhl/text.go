package dhl

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/net/html"
	"golang.org/x/text/cases"
	"golang.org/x/text/language"
)

var (
	// "Received by" needs its colon, because "received by DHL" names nobody.
	signerSuffix = regexp.MustCompile(
		`(?i)[\s\p{Pd},;(]*\b(?:(?:signed(?: for)? by|firmad[oa] por)\b|(?:received by|recibid[oa] por) ?:).*`)
	spaceBeforePunctuation = regexp.MustCompile(` ([.,;])`)
	// eventCode matches "HP", "102" and "ACT-2".
	eventCode = regexp.MustCompile(`^[A-Z0-9]{1,3}(?:-\d+)?$`)
	acronym   = regexp.MustCompile(`(?i)\b(?:dhl|usps|usa|uk|sar)\b`)
)

// sanitizeText reduces text to one line without HTML, control characters or a signer's name.
func sanitizeText(text string) string {
	isSeparator := func(r rune) bool { return unicode.IsSpace(r) || unicode.IsControl(r) }
	line := strings.Join(strings.FieldsFunc(stripHTML(text), isSeparator), " ")
	return signerSuffix.ReplaceAllString(spaceBeforePunctuation.ReplaceAllString(line, "$1"), "")
}

func stripHTML(markup string) string {
	var textNodes []string
	tokenizer := html.NewTokenizer(strings.NewReader(markup))
	for tokenType := tokenizer.Next(); tokenType != html.ErrorToken; tokenType = tokenizer.Next() {
		if tokenType == html.TextToken {
			textNodes = append(textNodes, string(tokenizer.Text()))
		}
	}
	return strings.Join(textNodes, " ")
}

// describeEvent returns the readable text, which is in description, in status, or divided
// between them ("DELIVERED" and "FRONT DOOR").
func describeEvent(source event) string {
	description := shortenLocalitySuffix(sanitizeText(source.Description), source.Location)
	status := sanitizeText(strings.ReplaceAll(source.Status, "_", " "))
	switch {
	case eventCode.MatchString(status):
		return formatSentence(description)
	case description == "":
		return formatSentence(status)
	case isUpperCase(status) && isUpperCase(description) && !strings.Contains(description, status):
		return formatSentence(status + ": " + description)
	default:
		return formatSentence(description)
	}
}

// shortenLocalitySuffix converts Express's "Processed at LIMA - PERU" to "Processed at Lima".
func shortenLocalitySuffix(description string, eventLocation location) string {
	prefix, hasSuffix := strings.CutSuffix(description, " "+sanitizeText(eventLocation.Address.AddressLocality))
	city := parseLocality(eventLocation).city
	if !hasSuffix || city == "" || isUpperCase(prefix) {
		return description
	}
	return prefix + " " + city
}

func isUpperCase(text string) bool {
	return strings.ContainsFunc(text, unicode.IsUpper) && !strings.ContainsFunc(text, unicode.IsLower)
}

// formatSentence converts "ARRIVED AT DHL" to "Arrived at DHL". Mixed case stays as it is.
func formatSentence(text string) string {
	if !isUpperCase(text) {
		return text
	}
	_, firstRuneSize := utf8.DecodeRuneInString(text)
	return acronym.ReplaceAllStringFunc(text[:firstRuneSize]+strings.ToLower(text[firstRuneSize:]), strings.ToUpper)
}

// formatName converts "HONG KONG" to "Hong Kong". Mixed case stays as it is.
func formatName(text string) string {
	if !isUpperCase(text) {
		return text
	}
	return acronym.ReplaceAllStringFunc(cases.Title(language.Und).String(text), strings.ToUpper)
}
