package exchangerate

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// Every day since 1991 takes about 300 KB.
const maxCSVBytes = 2 << 20

var (
	delimiters       = []rune{',', ';', '\t', '|'}
	lineEndsReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

type table struct {
	columns tableColumns
	rows    []tableRow
}

// tableColumns holds the index of each column, and the count of all columns.
type tableColumns struct {
	date, buy, sell, count int
}

// tableRow holds trimmed cells, without the empty ones at its end.
type tableRow struct {
	lineNumber int
	cells      []string
}

func (r tableRow) getCell(index int) string {
	if index >= len(r.cells) {
		return ""
	}
	return r.cells[index]
}

// readTable finds the delimiter and the columns, and returns the rows below the title and the header.
func readTable(reader io.Reader) (table, error) {
	decoded := transform.NewReader(reader, unicode.BOMOverride(transform.Nop))
	content, err := io.ReadAll(io.LimitReader(decoded, maxCSVBytes+1))
	if err != nil {
		return table{}, err
	}
	if len(content) > maxCSVBytes {
		return table{}, fmt.Errorf("the file exceeds %d bytes", maxCSVBytes)
	}

	text := lineEndsReplacer.Replace(string(content))
	for _, delimiter := range delimiters {
		rows, err := splitRows(text, delimiter)
		if err != nil {
			return table{}, err
		}
		if found, ok := findTable(rows); ok {
			return found, nil
		}
	}
	return table{}, errors.New("expected a CSV file with the columns date, buy and sell (or fecha, compra and venta)")
}

func splitRows(text string, delimiter rune) ([]tableRow, error) {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.LazyQuotes = true

	var rows []tableRow
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return rows, nil
		}
		if err != nil {
			return nil, err
		}
		cellCount := 0
		for index, cell := range cells {
			if cells[index] = strings.TrimSpace(cell); cells[index] != "" {
				cellCount = index + 1
			}
		}
		lineNumber, _ := reader.FieldPos(0)
		rows = append(rows, tableRow{lineNumber: lineNumber, cells: cells[:cellCount]})
	}
}

func findTable(rows []tableRow) (table, bool) {
	for index, row := range rows {
		if columns, ok := parseHeader(row); ok {
			return table{columns: columns, rows: rows[index+1:]}, true
		}
		if isDataRow(row) {
			// Without a header, only one-cell rows are titles: any other row above this one is an invalid rate.
			firstIndex := slices.IndexFunc(rows, func(row tableRow) bool { return len(row.cells) > 1 })
			return table{columns: tableColumns{date: 0, buy: 1, sell: 2, count: 3}, rows: rows[firstIndex:]}, true
		}
	}
	return table{}, false
}

func isDataRow(row tableRow) bool {
	if len(row.cells) < 3 {
		return false
	}
	_, dayFirstErr := parseDate(row.cells[0], DayFirst)
	_, monthFirstErr := parseDate(row.cells[0], MonthFirst)
	return dayFirstErr == nil || monthFirstErr == nil
}

func parseHeader(row tableRow) (tableColumns, bool) {
	columns := tableColumns{
		date:  findColumn(row, "date", "fecha"),
		buy:   findColumn(row, "buy", "compra"),
		sell:  findColumn(row, "sell", "venta"),
		count: len(row.cells),
	}
	areDistinct := columns.date != columns.buy && columns.date != columns.sell && columns.buy != columns.sell
	return columns, areDistinct && min(columns.date, columns.buy, columns.sell) >= 0
}

// findColumn also matches a longer heading, such as "T.C. Venta (S/)".
func findColumn(row tableRow, englishName, spanishName string) int {
	return slices.IndexFunc(row.cells, func(cell string) bool {
		heading := strings.ToLower(cell)
		return strings.Contains(heading, englishName) || strings.Contains(heading, spanishName)
	})
}
