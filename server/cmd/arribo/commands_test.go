package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/test/testdatabase"
)

func runWithDatabase(t *testing.T, databaseURL string, arguments ...string) (string, error) {
	t.Helper()
	var output strings.Builder
	environment := map[string]string{"DATABASE_URL": databaseURL}
	err := runCommand(t.Context(), invocation{arguments: arguments, environment: environment, output: &output})
	return output.String(), err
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
