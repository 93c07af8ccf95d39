package auth

import (
	"net/mail"
	"regexp"
	"strings"
	"unicode"

	"arribo/server/internal/validation"
)

// maxEmailLength is the longest address that SMTP can carry.
const maxEmailLength = 254

var (
	// emailPattern narrows RFC 5322 to what every mail server delivers: ASCII, at a dotted domain.
	emailPattern   = regexp.MustCompile(`^[!-~]+@([a-z0-9]([a-z0-9-]*[a-z0-9])?\.)+[a-z][a-z0-9-]+$`)
	codePattern    = regexp.MustCompile(`^\d{6}$`)
	codeSeparators = regexp.MustCompile(`[\s\p{Z}\p{Cf}\p{Pd}]`)
)

func parseEmail(text string) (string, error) {
	email := strings.ToLower(strings.TrimFunc(text, func(character rune) bool {
		return unicode.In(character, unicode.White_Space, unicode.Cf)
	}))
	if email == "" {
		return "", validation.NewError("email", validation.Required)
	}
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email || len(email) > maxEmailLength || !emailPattern.MatchString(email) {
		return "", validation.NewError("email", validation.Invalid)
	}
	return email, nil
}

func parseCode(text string) (string, error) {
	code := codeSeparators.ReplaceAllString(text, "")
	if !codePattern.MatchString(code) {
		return "", validation.NewError("code", validation.Invalid)
	}
	return code, nil
}
