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

// ErrAmbiguousDateOrder means that a file's dates are plausible both day-first and month-first.
var ErrAmbiguousDateOrder = errors.New("the order of day and month is ambiguous")

// dateReadings holds a date cell in both orders. A reading that is no valid date is zero.
type dateReadings struct {
	lineNumber           int
	cell                 string
	dayFirst, monthFirst time.Time
}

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
	case dayFirstIndex != -1, !canBeMonthFirst, areDaysOfOneMonth(dates):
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

// areDaysOfOneMonth reports whether dates, read day-first, are several days of one month. A daily
// series with no day above 12 always is. Read month-first, it would have one rate a month.
func areDaysOfOneMonth(dates []dateReadings) bool {
	first := dates[0].dayFirst
	isOtherDay := func(date dateReadings) bool { return !date.dayFirst.Equal(first) }
	isOtherMonth := func(date dateReadings) bool {
		return date.dayFirst.Year() != first.Year() || date.dayFirst.Month() != first.Month()
	}
	return slices.ContainsFunc(dates, isOtherDay) && !slices.ContainsFunc(dates, isOtherMonth)
}
