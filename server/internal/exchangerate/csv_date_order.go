package exchangerate

import (
	"errors"
	"fmt"
	"slices"
	"time"
)

// DateOrder says how to read a date such as 01/02/2026.
type DateOrder string

// The values of DateOrder.
const (
	// DetectOrder takes the order from the file's dates.
	DetectOrder DateOrder = ""
	DayFirst    DateOrder = "DD/MM/YYYY"
	MonthFirst  DateOrder = "MM/DD/YYYY"
)

// ErrAmbiguousDateOrder means that a file's dates are valid both day-first and month-first.
var ErrAmbiguousDateOrder = errors.New("the order of day and month is ambiguous")

// dateReadings holds a date cell in both orders. A reading that is no valid date is zero.
type dateReadings struct {
	lineNumber           int
	cell                 string
	dayFirst, monthFirst time.Time
}

// detectDateOrder returns an order only when the other one is impossible. The spacing of the dates
// proves nothing: 1/1, 2/1 and 3/1 are as likely three months as three days.
func detectDateOrder(source table, today time.Time) (DateOrder, error) {
	dates := listOrderDependentDates(source)
	dayFirstIndex := slices.IndexFunc(dates, func(date dateReadings) bool { return date.monthFirst.IsZero() })
	monthFirstIndex := slices.IndexFunc(dates, func(date dateReadings) bool { return date.dayFirst.IsZero() })
	canBeMonthFirst := slices.ContainsFunc(dates, func(date dateReadings) bool { return !date.monthFirst.After(today) })

	switch {
	case dayFirstIndex != -1 && monthFirstIndex != -1:
		dayFirst, monthFirst := dates[dayFirstIndex], dates[monthFirstIndex]
		return "", fmt.Errorf("line %d: date %q is month-first, but %q on line %d is day-first",
			monthFirst.lineNumber, monthFirst.cell, dayFirst.cell, dayFirst.lineNumber)
	case monthFirstIndex != -1:
		return MonthFirst, nil
	case dayFirstIndex != -1, !canBeMonthFirst:
		return DayFirst, nil
	default:
		first := dates[0]
		return "", fmt.Errorf("line %d: %w: date %q can be %s or %s", first.lineNumber, ErrAmbiguousDateOrder,
			first.cell, first.dayFirst.Format("2 January 2006"), first.monthFirst.Format("2 January 2006"))
	}
}

func listOrderDependentDates(source table) []dateReadings {
	var dates []dateReadings
	for _, row := range source.rows {
		date := dateReadings{lineNumber: row.lineNumber, cell: row.getCell(source.columns.date)}
		date.dayFirst, _ = matchDateFormat(date.cell, DayFirst)
		date.monthFirst, _ = matchDateFormat(date.cell, MonthFirst)
		if !date.dayFirst.Equal(date.monthFirst) {
			dates = append(dates, date)
		}
	}
	return dates
}
