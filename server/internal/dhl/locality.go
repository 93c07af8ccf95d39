package dhl

import (
	"cmp"
	"regexp"
	"strings"
)

// locality is a city and its country. Any field can be empty.
type locality struct {
	city        string
	countryCode string
	countryName string
}

var (
	peru = locality{countryCode: "PE", countryName: "Peru"}

	// DHL Supply Chain appends a region, a contact's name and a postal code after commas with no space.
	supplyChainSuffix = regexp.MustCompile(`,\S.*`)
	countryCodeSuffix = regexp.MustCompile(`(?:^|, )([A-Z]{2})$`)
)

// parseLocality reads "LOS ANGELES, CA - USA", "Whittier, CA, US", "BREDA,4800 BL", "PE" and "-".
func parseLocality(source location) locality {
	text := supplyChainSuffix.ReplaceAllString(sanitizeText(source.Address.AddressLocality), "")
	text = strings.Trim(text, "- ")
	parsed := locality{countryCode: strings.ToUpper(strings.Trim(sanitizeText(source.Address.CountryCode), "- "))}

	segments := strings.Split(text, " - ")
	if len(segments) > 1 {
		parsed.countryName = parseLeadingName(segments[len(segments)-1])
	} else if match := countryCodeSuffix.FindStringSubmatch(text); match != nil {
		parsed.countryCode = cmp.Or(parsed.countryCode, match[1])
	}
	parsed.city = parseLeadingName(segments[0])
	return parsed
}

func parseLeadingName(segment string) string {
	name, _, _ := strings.Cut(segment, ",")
	return formatName(name)
}

func (l locality) hasCountry() bool { return l.countryCode != "" || l.countryName != "" }

func (l locality) isInCountryOf(other locality) bool {
	if l.countryCode != "" && other.countryCode != "" {
		return l.countryCode == other.countryCode
	}
	return l.countryName != "" && strings.EqualFold(l.countryName, other.countryName)
}

func (l locality) String() string {
	country := cmp.Or(l.countryCode, l.countryName)
	if l.city == "" || country == "" || strings.EqualFold(l.city, country) {
		return cmp.Or(country, l.city)
	}
	return l.city + ", " + country
}
