package storefront

import (
	"net/url"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/nyaruka/phonenumbers"

	"arribo/server/internal/validation"
)

const defaultPhoneRegion = "PE"

// contactNumberPattern excludes letters, which the phone library would read as keypad digits.
var contactNumberPattern = regexp.MustCompile(`^[\d +().\p{Pd}]+$`)

// StoreInput holds the settings of a store as its owner typed them. The API's schema bounds the
// length of each.
type StoreInput struct {
	Username          string
	Name              string
	ContactNumber     string
	Description       string
	PaymentMethods    []PaymentMethod
	ComplaintsBookURL string
	LogoPhotoID       *uuid.UUID
	// Published is nil to keep the current value.
	Published *bool
}

// normalizeStoreInput returns input in its stored form, or an error that lists every invalid field.
func normalizeStoreInput(input StoreInput) (StoreInput, error) {
	var nameCode, contactNumberCode, urlCode validation.Code
	input.Username = NormalizeUsername(input.Username)
	input.Name, nameCode = parseName(input.Name)
	input.ContactNumber, contactNumberCode = parseContactNumber(input.ContactNumber)
	input.ComplaintsBookURL, urlCode = parseComplaintsBookURL(input.ComplaintsBookURL)
	input.Description = normalizeLine(input.Description)
	input.PaymentMethods = sortPaymentMethods(input.PaymentMethods)

	return input, validation.CollectErrors([]validation.FieldError{
		{Field: "username", Code: validateUsername(input.Username)},
		{Field: "name", Code: nameCode},
		{Field: "contactNumber", Code: contactNumberCode},
		{Field: "complaintsBookUrl", Code: urlCode},
	})
}

func parseName(text string) (string, validation.Code) {
	name := normalizeLine(text)
	if isBlank(name) {
		return "", validation.Required
	}
	return name, ""
}

// parseContactNumber returns a number in E.164 format. One without a country code is Peruvian.
func parseContactNumber(text string) (string, validation.Code) {
	text = normalizeLine(removeInvisibleCharacters(text))
	if text == "" {
		return "", validation.Required
	}
	number, err := phonenumbers.Parse(text, defaultPhoneRegion)
	if err != nil || !contactNumberPattern.MatchString(text) || !phonenumbers.IsValidNumber(number) {
		return "", validation.Invalid
	}
	return phonenumbers.Format(number, phonenumbers.E164), ""
}

func parseComplaintsBookURL(text string) (string, validation.Code) {
	text = strings.TrimSpace(removeInvisibleCharacters(text))
	if text == "" {
		return "", ""
	}
	address, err := url.Parse(text)
	// User information would let a link pose as another site: https://gob.pe@example.com.
	if err != nil || address.Scheme != "https" || !strings.Contains(address.Hostname(), ".") || address.User != nil {
		return "", validation.Invalid
	}
	return text, ""
}

func sortPaymentMethods(selected []PaymentMethod) []PaymentMethod {
	all := []PaymentMethod{PaymentMethodYape, PaymentMethodPlin, PaymentMethodTransfer, PaymentMethodCash}
	return slices.DeleteFunc(all, func(method PaymentMethod) bool { return !slices.Contains(selected, method) })
}
