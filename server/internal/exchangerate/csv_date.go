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

	timeOfDayPattern     = regexp.MustCompile(`[ t]\d{1,2}:\d{2}(:\d{2})?(\p{Zs}?[ap]\.?\p{Zs}?m\.?)?$`)
	dateSeparatorPattern = regexp.MustCompile(` del? |[-./,\p{Zs}]+`)
	monthNamePattern     = regexp.MustCompile(`([a-z]{3})[a-z]*`)
	// Only these Spanish abbreviations differ from the English ones.
	monthTranslator = strings.NewReplacer("ene", "jan", "abr", "apr", "ago", "aug", "set", "sep", "dic", "dec")

	unambiguousLayouts = []string{"2006-1-2", "20060102", "2-Jan-2006", "2-Jan-06", "Jan-2-2006"}
	layoutsByOrder     = map[DateOrder][]string{
		DayFirst:   append([]string{"2-1-2006", "2-1-06"}, unambiguousLayouts...),
		MonthFirst: append([]string{"1-2-2006", "1-2-06"}, unambiguousLayouts...),
	}
)

// parseDate reads a date in order, a year-first one, one with a month name or a spreadsheet's serial number.
func parseDate(cell string, order DateOrder) (time.Time, error) {
	date, ok := matchDateFormat(cell, order)
	if !ok {
		return time.Time{}, fmt.Errorf("date %.40q is not a valid YYYY-MM-DD or %s date", cell, order)
	}
	if date.Before(minDate) {
		return time.Time{}, fmt.Errorf("date %q is before %s", cell, minDate.Format(time.DateOnly))
	}
	return date, nil
}

func matchDateFormat(cell string, order DateOrder) (time.Time, bool) {
	const serialNumberLength = 5
	if dayCount, err := strconv.Atoi(cell); err == nil && len(cell) == serialNumberLength {
		return spreadsheetEpoch.AddDate(0, 0, dayCount), true
	}
	text := normalizeDate(cell)
	for _, layout := range layoutsByOrder[order] {
		if date, err := time.Parse(layout, text); err == nil {
			return date, true
		}
	}
	return time.Time{}, false
}

// normalizeDate converts "2 de Enero de 2026 00:00" to "2-jan-2026".
func normalizeDate(cell string) string {
	text := timeOfDayPattern.ReplaceAllString(strings.ToLower(cell), "")
	text = dateSeparatorPattern.ReplaceAllString(text, "-")
	return monthTranslator.Replace(monthNamePattern.ReplaceAllString(text, "$1"))
}
