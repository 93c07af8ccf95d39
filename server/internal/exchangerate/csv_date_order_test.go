package exchangerate_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/exchangerate"
)

// parseDates parses a file with a row for each of the space-separated dates, and returns them in the same form.
func parseDates(dates string, order exchangerate.DateOrder) (string, error) {
	rows := []string{"date,buy,sell"}
	for date := range strings.FieldsSeq(dates) {
		rows = append(rows, date+",3.7,3.72")
	}
	rates, err := parseCSV(strings.Join(rows, "\n"), order)
	var parsedDates []string
	for _, rate := range rates {
		parsedDates = append(parsedDates, rate.Date.Format(time.DateOnly))
	}
	return strings.Join(parsedDates, " "), err
}

func TestParseCSVDetectsTheDateOrder(t *testing.T) {
	for name, testCase := range map[string]struct{ dates, expected string }{
		"day-first with a day above 12":   {"01/02/2026 13/03/2026", "2026-02-01 2026-03-13"},
		"month-first with a day above 12": {"01/02/2026 03/13/2026", "2026-01-02 2026-03-13"},
		"month-first would be the future": {"08/01/2027", "2027-01-08"},
		"same date in both orders":        {"03/03/2026", "2026-03-03"},
	} {
		t.Run(name, func(t *testing.T) {
			actual, err := parseDates(testCase.dates, exchangerate.DetectOrder)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestParseCSVRefusesAnAmbiguousDateOrder(t *testing.T) {
	for name, dates := range map[string]string{
		"month-first with no day above 12":     "03/01/2026 03/02/2026 03/03/2026 03/04/2026",
		"monthly or the first days of a month": "03/01/2026 04/01/2026 05/01/2026",
		"one date":                             "03/01/2026",
		"one repeated date":                    "03/01/2026 03/01/2026",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := parseDates(dates, exchangerate.DetectOrder)

			assert.EqualError(t, err, `line 2: the order of day and month is ambiguous: date "03/01/2026" can be 3 January 2026 or 1 March 2026`)
		})
	}
}

func TestParseCSVReadsAmbiguousDatesInTheGivenOrder(t *testing.T) {
	for order, expected := range map[exchangerate.DateOrder]string{
		exchangerate.DayFirst:   "2026-01-01 2026-01-02 2026-01-03",
		exchangerate.MonthFirst: "2026-01-01 2026-02-01 2026-03-01",
	} {
		actual, err := parseDates("1/1/2026 2/1/2026 3/1/2026", order)

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	}
}

func TestParseCSVRefusesADateThatContradictsTheGivenOrder(t *testing.T) {
	_, err := parseDates("13/03/2026", exchangerate.MonthFirst)

	assert.EqualError(t, err, `line 2: date "13/03/2026" is not a valid YYYY-MM-DD or MM/DD/YYYY date`)
}
