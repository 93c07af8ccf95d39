package storefront

import (
	"regexp"
	"slices"
	"strconv"
	"strings"

	"golang.org/x/text/unicode/norm"

	"arribo/server/internal/validation"
)

const (
	minUsernameLength     = 3
	maxUsernameLength     = 30
	maxAlternativeCounter = 20
)

var (
	usernamePattern  = regexp.MustCompile(`^[a-z0-9-]*[a-z0-9][a-z0-9-]*$`)
	combiningMarks   = regexp.MustCompile(`\p{Mn}`)
	nonAlphanumerics = regexp.MustCompile(`[^a-z0-9]+`)
)

// reservedUsernames could impersonate Arribo itself, an authority, a carrier or a payment service.
var reservedUsernames = []string{
	"admin", "administrador", "api", "app", "arribo", "arriboapp", "arribooficial", "arriboperu", "ayuda", "help",
	"legal", "login", "official", "oficial", "privacidad", "root", "security", "seguridad", "soporte",
	"soportearribo", "store", "support", "tienda", "www",
	"aduana", "aduanas", "dhl", "indecopi", "plin", "serpost", "sunat", "whatsapp", "yape",
}

// NormalizeUsername returns a typed or pasted username in its stored form. It does not validate it.
func NormalizeUsername(text string) string {
	return strings.ToLower(strings.TrimPrefix(strings.TrimSpace(removeInvisibleCharacters(text)), "@"))
}

// BuildPath returns the path of a store's public page.
func BuildPath(username string) string {
	return "/@" + username
}

// validateUsername returns why a normalized username is refused, or an empty code.
func validateUsername(username string) validation.Code {
	switch {
	case username == "":
		return validation.Required
	case !usernamePattern.MatchString(username):
		return validation.Invalid
	case len(username) < minUsernameLength:
		return validation.TooShort
	case len(username) > maxUsernameLength:
		return validation.TooLong
	case slices.Contains(reservedUsernames, strings.ReplaceAll(username, "-", "")):
		return validation.Reserved
	default:
		return ""
	}
}

// listUsernameAlternatives returns valid usernames that resemble username, best first.
func listUsernameAlternatives(username string) []string {
	withoutAccents := combiningMarks.ReplaceAllString(norm.NFD.String(username), "")
	slug := strings.Trim(nonAlphanumerics.ReplaceAllString(withoutAccents, "-"), "-")
	// An alternative to a reserved name could impersonate its owner too.
	if slug == "" || validateUsername(slug) == validation.Reserved {
		return nil
	}

	var alternatives []string
	addAlternative := func(prefix, suffix string) {
		slugLength := min(len(slug), maxUsernameLength-len(prefix)-len(suffix))
		alternative := prefix + strings.TrimRight(slug[:slugLength], "-") + suffix
		if validateUsername(alternative) == "" && !slices.Contains(alternatives, alternative) {
			alternatives = append(alternatives, alternative)
		}
	}
	addAlternative("", "")
	addAlternative("", "-pe")
	if !strings.Contains(slug, "tienda") {
		addAlternative("tienda-", "")
	}
	if !strings.Contains(slug, "import") {
		addAlternative("", "-importa")
	}
	for counter := 2; counter <= maxAlternativeCounter; counter++ {
		addAlternative("", "-"+strconv.Itoa(counter))
	}
	return alternatives
}
