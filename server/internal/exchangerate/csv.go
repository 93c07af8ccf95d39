package exchangerate

import (
	"errors"
	"fmt"
	"io"
	"regexp"
	"slices"
	"strings"
	"time"
	"unicode"
)

var (
	summaryRowLabels = []string{"total", "promedio", "average"}
	solSymbolPattern = regexp.MustCompile(`^S/\.?\p{Zs}*`)
)

// ParseCSV reads date, buy and sell columns as spreadsheets save them, and returns the rates oldest first.
// It fails at the first invalid row, or one dated after today, and names its line.
func ParseCSV(reader io.Reader, order DateOrder, today time.Time) ([]DailyRate, error) {
	table, err := readTable(reader)
	if err != nil {
		return nil, err
	}
	table.rows = slices.DeleteFunc(table.rows, func(row tableRow) bool { return !holdsRate(row) })
	if order == DetectOrder {
		if order, err = detectDateOrder(table, today); err != nil {
			return nil, err
		}
	}

	var rates []DailyRate
	ratesByDate := map[time.Time]DailyRate{}
	for _, row := range table.rows {
		rate, err := parseRow(row, table.columns, order, today)
		if err != nil {
			return nil, fmt.Errorf("line %d: %w", row.lineNumber, err)
		}
		if earlier, isRepeated := ratesByDate[rate.Date]; !isRepeated {
			ratesByDate[rate.Date] = rate
			rates = append(rates, rate)
		} else if !earlier.Equal(rate) {
			return nil, fmt.Errorf("line %d: date %s has other prices on an earlier line", row.lineNumber, rate.Date.Format(time.DateOnly))
		}
	}
	if len(rates) == 0 {
		return nil, errors.New("the file has no rates below its header")
	}
	slices.SortFunc(rates, func(a, b DailyRate) int { return a.Date.Compare(b.Date) })
	return rates, nil
}

// holdsRate is false for a summary row and for a row without digits, such as an empty one or a repeated header.
func holdsRate(row tableRow) bool {
	isSummary := slices.Contains(summaryRowLabels, strings.ToLower(row.getCell(0)))
	return !isSummary && strings.ContainsFunc(strings.Join(row.cells, ""), unicode.IsDigit)
}

func parseRow(row tableRow, columns tableColumns, order DateOrder, today time.Time) (DailyRate, error) {
	// Otherwise the unquoted decimal commas of "2026-01-02,3,7,3,72" would read as buy 3 and sell 7.
	if len(row.cells) > columns.count {
		return DailyRate{}, fmt.Errorf("expected at most %d columns, got %d; a value that holds the delimiter needs quotes", columns.count, len(row.cells))
	}
	// An unclosed quote takes the following rows into its cell, which would drop their rates.
	if strings.Contains(strings.Join(row.cells, ""), "\n") {
		return DailyRate{}, errors.New("a quoted value continues on the next line")
	}
	date, err := parseDate(row.getCell(columns.date), order)
	if err != nil {
		return DailyRate{}, err
	}
	if date.After(today) {
		return DailyRate{}, fmt.Errorf("date %s is in the future", date.Format(time.DateOnly))
	}
	return ParseDailyRate(date, normalizePrice(row.getCell(columns.buy)), normalizePrice(row.getCell(columns.sell)))
}

// normalizePrice reads a comma as the decimal separator, since no price has thousands to group.
func normalizePrice(cell string) string {
	return strings.Replace(solSymbolPattern.ReplaceAllString(cell, ""), ",", ".", 1)
}
