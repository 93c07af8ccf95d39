package main

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/postgres"
	"arribo/server/test/testdatabase"
)

const (
	validRatesCSV     = "date,buy,sell\n2025-01-09,3.77,3.78\n2025-01-10,3.76,3.775\n"
	ambiguousRatesCSV = "date,buy,sell\n03/01/2025,3.77,3.78\n03/02/2025,3.76,3.775\n"
)

func writeRatesFile(t *testing.T, content string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "rates.csv")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

func TestImportReportsTheDateRangeAndCount(t *testing.T) {
	output, err := runWithDatabase(t, testdatabase.Create(t), "import-exchange-rates", writeRatesFile(t, validRatesCSV))

	require.NoError(t, err)
	assert.Equal(t, "Rates from 2025-01-09 to 2025-01-10: 2 imported, 0 kept as read from SUNAT\n", output)
}

func TestImportStoresNothingWhenOneRowIsInvalid(t *testing.T) {
	databaseURL := testdatabase.Create(t)

	_, err := runWithDatabase(t, databaseURL, "import-exchange-rates", writeRatesFile(t, validRatesCSV+"2025-01-11,3.76,\n"))

	require.ErrorContains(t, err, "line 4")
	assert.Zero(t, testdatabase.CountRows(t, testdatabase.Connect(t, databaseURL), "exchange_rates"))
}

func TestImportRequiresAMigratedDatabase(t *testing.T) {
	_, err := runWithDatabase(t, createUnmigratedDatabase(t), "import-exchange-rates", writeRatesFile(t, validRatesCSV))

	assert.ErrorIs(t, err, postgres.ErrPendingMigrations)
}

func TestImportOfAmbiguousDatesNamesTheOrderFlags(t *testing.T) {
	_, err := runWithDatabase(t, "", "import-exchange-rates", writeRatesFile(t, ambiguousRatesCSV))

	assert.ErrorContains(t, err, "run again with --day-first or --month-first")
}

func TestImportReadsDatesInTheOrderOfItsFlag(t *testing.T) {
	databaseURL := testdatabase.Create(t)
	for flag, expectedRange := range map[string]string{
		"--day-first":   "2025-01-03 to 2025-02-03",
		"--month-first": "2025-03-01 to 2025-03-02",
	} {
		t.Run(flag, func(t *testing.T) {
			output, err := runWithDatabase(t, databaseURL, "import-exchange-rates", flag, writeRatesFile(t, ambiguousRatesCSV))

			require.NoError(t, err)
			assert.Contains(t, output, expectedRange)
		})
	}
}
