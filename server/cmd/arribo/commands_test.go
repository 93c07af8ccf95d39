package main

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/postgres"
	"arribo/server/test/testdatabase"
)

const validRatesCSV = "date,buy,sell\n2025-01-09,3.77,3.78\n2025-01-10,3.76,3.775\n"

func runWithDatabase(t *testing.T, databaseURL string, arguments ...string) (string, error) {
	t.Helper()
	var output strings.Builder
	environment := map[string]string{"DATABASE_URL": databaseURL}
	err := runCommand(t.Context(), invocation{arguments: arguments, environment: environment, output: &output})
	return output.String(), err
}

func writeRatesFile(t *testing.T, content string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "rates.csv")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

func createUnmigratedDatabase(t *testing.T) string {
	t.Helper()
	databaseURL := testdatabase.Create(t)
	require.NoError(t, testdatabase.Connect(t, databaseURL).Exec("DROP SCHEMA public CASCADE; CREATE SCHEMA public").Error)
	return databaseURL
}

func TestInvalidArgumentsAreUsageErrors(t *testing.T) {
	for _, arguments := range [][]string{{}, {"start"}, {"migrate", "down"}, {"import-exchange-rates"}} {
		_, err := runWithDatabase(t, "", arguments...)

		assert.ErrorIs(t, err, errUsage, arguments)
	}
}

func TestHelpListsEveryCommand(t *testing.T) {
	output, err := runWithDatabase(t, "", "--help")

	require.NoError(t, err)
	for _, listed := range commands {
		assert.Contains(t, output, listed.name)
	}
}

func TestServeNamesEveryMissingVariable(t *testing.T) {
	_, err := runWithDatabase(t, "", "serve")

	for _, variable := range []string{"DATABASE_URL", "REDIS_URL", "PUBLIC_BASE_URL", "SECRET_KEY"} {
		assert.ErrorContains(t, err, variable)
	}
}

func TestSecondMigrateAppliesNothing(t *testing.T) {
	databaseURL := createUnmigratedDatabase(t)
	firstOutput, err := runWithDatabase(t, databaseURL, "migrate")
	require.NoError(t, err)

	secondOutput, err := runWithDatabase(t, databaseURL, "migrate")

	require.NoError(t, err)
	assert.Equal(t, "Migrations applied: 0\n", secondOutput)
	assert.NotEqual(t, secondOutput, firstOutput)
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
	var rowCount int64
	require.NoError(t, testdatabase.Connect(t, databaseURL).Table("exchange_rates").Count(&rowCount).Error)
	assert.Zero(t, rowCount)
}

func TestImportRequiresAMigratedDatabase(t *testing.T) {
	_, err := runWithDatabase(t, createUnmigratedDatabase(t), "import-exchange-rates", writeRatesFile(t, validRatesCSV))

	assert.ErrorIs(t, err, postgres.ErrPendingMigrations)
}
