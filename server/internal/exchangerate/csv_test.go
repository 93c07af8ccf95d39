package exchangerate_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/exchangerate"
)

var equivalentFiles = map[string]string{
	"plain":                      "date,buy,sell\n2026-01-02,3.705,3.713\n2026-09-13,3.7,3.72\n",
	"no header":                  "2026-01-02,3.705,3.713\n2026-09-13,3.700,3.720",
	"title without header":       "Tipo de cambio 2026\n2026-01-02,3.705,3.713\n2026-09-13,3.7,3.72\n",
	"Spanish spreadsheet":        "\ufeffCompra y venta por fecha, 2026;;\r\n;;\r\nFecha;Compra;Venta\r\n02/01/2026;3,705;3,713\r\n13/09/2026;3,7;3,72\r\n;;\r\n",
	"Windows-1252 title":         "D\xf3lar\ndate,buy,sell\n2026-01-02,3.705,3.713\n2026-09-13,3.7,3.72\n",
	"quoted decimal commas":      "date,buy,sell\n2/1/26,\"3,705\",\"3,713\"\n13/9/26,\"3,7\",\"3,72\"\n",
	"tabs and carriage returns":  "DATE \tBUY\tSELL\r2026/01/02\t3.705\t3.713\r13.09.2026\t3.7\t3.72\r",
	"reordered and extra":        "T.C. Venta,Nota,T.C. Compra,Fecha\n3.72,feriado,3.7,2026-09-13\n3.713,,3.705,2026-01-02\n",
	"month names":                "date,buy,sell\n2 Jan 2026,3.705,3.713\n13-Set-26,3.7,3.72\n",
	"long month names":           "date,buy,sell\n\"January 2, 2026\",3.705,3.713\n13 de setiembre del 2026,3.7,3.72\n",
	"month-first without header": "1/2/2026,3.705,3.713\n9/13/26,3.7,3.72\n",
	"abbreviation periods":       "date,buy,sell\n02-ene.-26,3.705,3.713\n13 sept. 2026,3.7,3.72\n",
	"12-hour times":              "date,buy,sell\n02/01/2026 12:00:00 a.\u00a0m.,3.705,3.713\n13/09/2026 1:30 PM,3.7,3.72\n",
	"serial number and time":     "date,buy,sell\n46024,3.705,3.713\n13/09/2026 00:00,3.7,3.72\n",
	"currency format":            "date,buy,sell\n2026-01-02,S/ 3.705,S/. 3.713\n2026-09-13,3.7000000000000002,3.72\n",
	"units and summary rows":     "date,buy,sell\n,S/,S/\n2026-01-02,3.705,3.713\n  \n2026-09-13,3.7,3.72\nPromedio,3.703,3.717\n",
	"identical repeated row":     "date,buy,sell\n2026-01-02,3.705,3.713\n2026-09-13,3.7,3.72\n2026-09-13,3.70,3.72\n",
	"SUNAT's daily lines":        "02/01/2026|3.705|3.713|\n13/09/2026|3.7|3.72|\n",
}

func parseCSV(content string, order exchangerate.DateOrder) ([]exchangerate.DailyRate, error) {
	return exchangerate.ParseCSV(strings.NewReader(content), order, exchangerate.GetLimaDate(startTime))
}

func TestParseCSVReadsFilesAsSpreadsheetsSaveThem(t *testing.T) {
	expected := []exchangerate.DailyRate{
		newDailyRate(t, "2026-01-02", "3.705", "3.713"),
		newDailyRate(t, "2026-09-13", "3.7", "3.72"),
	}
	for name, content := range equivalentFiles {
		t.Run(name, func(t *testing.T) {
			rates, err := parseCSV(content, exchangerate.DetectOrder)

			require.NoError(t, err)
			assert.Equal(t, expected, rates)
		})
	}
}

func TestParseCSVNamesTheLineAndCauseOfAnError(t *testing.T) {
	const header = "Rates\n\ndate,buy,sell\n"
	for content, expectedMessage := range map[string]string{
		header + "2027-01-09,3.7,3.72":                                         "line 4: date 2027-01-09 is in the future",
		header + "1/13/2026,3.7,3.72\n14/1/2026,3.7,3.72":                      `line 4: date "1/13/2026" is month-first, but "14/1/2026" on line 5 is day-first`,
		header + "2026-02-30,3.7,3.72":                                         `line 4: date "2026-02-30" is not a valid`,
		header + "0026-01-02,3.7,3.72":                                         `line 4: date "0026-01-02" is before 1991-07-01`,
		header + ",3.7,3.72":                                                   `line 4: date "" is not a valid`,
		header + "2026-01-02,#N/A,3.72":                                        `line 4: buy "#N/A" is not a decimal number`,
		header + "2026-01-02,3.7":                                              `line 4: sell "" is not a decimal number`,
		header + "2026-01-02,3.7,3720":                                         "line 4: sell 3720 is outside the range 1 to 10",
		header + "2026-01-02,3.72,3.7":                                         "line 4: buy 3.72 is greater than sell 3.7",
		header + "2026-01-02,3,7,3,72":                                         "line 4: expected at most 3 columns, got 5",
		header + "2026-01-02,3.7,3.72\n2026-01-02,3.7,3.73":                    "line 5: date 2026-01-02 has other prices",
		"date,buy,sell,note\n2026-01-02,3.7,3.72,\"open\n2026-01-03,3.7,3.72,": "line 2: a quoted value continues",
		"2026-13-01,3.7,3.72\n2026-01-02,3.7,3.72":                             `line 1: date "2026-13-01" is not a valid`,
		header:                     "no rates",
		"date,buy\n2026-01-02,3.7": "the columns date, buy and sell",
		"":                         "the columns date, buy and sell",
	} {
		_, err := parseCSV(content, exchangerate.DetectOrder)

		assert.ErrorContains(t, err, expectedMessage)
	}
}

func TestParseCSVRefusesAnOversizedFile(t *testing.T) {
	content := strings.Repeat("2026-01-02,3.705,3.713\n", 100_000)

	_, err := parseCSV(content, exchangerate.DetectOrder)

	assert.ErrorContains(t, err, "exceeds 2097152 bytes")
}

func FuzzParseCSV(f *testing.F) {
	for _, content := range equivalentFiles {
		f.Add(content)
	}
	today := exchangerate.GetLimaDate(startTime)
	f.Fuzz(func(t *testing.T, content string) {
		rates, err := parseCSV(content, exchangerate.DetectOrder)
		if err != nil {
			return
		}
		require.NotEmpty(t, rates)
		for index, rate := range rates {
			require.False(t, rate.Date.After(today))
			require.True(t, index == 0 || rates[index-1].Date.Before(rate.Date))
			require.True(t, rate.Buy.IsPositive() && rate.Buy.LessThanOrEqual(rate.Sell))
		}
	})
}
