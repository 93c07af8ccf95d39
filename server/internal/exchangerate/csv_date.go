package exchangerate

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"time"
)

var (
	// The sol replaced the inti on this day.
	minDate          = time.Date(1991, time.July, 1, 0, 0, 0, 0, time.UTC)
	spreadsheetEpoch = time.Date(1899, time.December, 30, 0, 0, 0, 0, time.UTC)

	timeOfDayPattern = regexp.MustCompile(`(?i)[ T]\d{1,2}:\d{2}(:\d{2})?(\p{Zs}?[ap]\.?\p{Zs}?m\.?)?$`)
	dateLayouts      = []string{"2006-1-2", "2-1-2006", "2-1-06", "2-Jan-2006", "2-Jan-06", "20060102"}
	// It unifies the separators and translates the Spanish month abbreviations that differ from English.
	dateReplacer = strings.NewReplacer(
		".-", "-", ". ", "-", ".", "-", "/", "-", " ", "-",
		"ene", "jan", "abr", "apr", "ago", "aug", "sept", "sep", "set", "sep", "dic", "dec",
	)
)

// parseDate reads a year-first date, a day-first date or a spreadsheet's serial number.
func parseDate(cell string) (time.Time, error) {
	date, ok := matchDateFormat(cell)
	if !ok {
		return time.Time{}, fmt.Errorf("date %.40q is not a valid YYYY-MM-DD or DD/MM/YYYY date", cell)
	}
	if date.Before(minDate) {
		return time.Time{}, fmt.Errorf("date %q is before %s", cell, minDate.Format(time.DateOnly))
	}
	return date, nil
}

func matchDateFormat(cell string) (time.Time, bool) {
	const serialNumberLength = 5
	if dayCount, err := strconv.Atoi(cell); err == nil && len(cell) == serialNumberLength {
		return spreadsheetEpoch.AddDate(0, 0, dayCount), true
	}
	text := dateReplacer.Replace(strings.ToLower(timeOfDayPattern.ReplaceAllString(cell, "")))
	for _, layout := range dateLayouts {
		if date, err := time.Parse(layout, text); err == nil {
			return date, true
		}
	}
	return time.Time{}, false
}
