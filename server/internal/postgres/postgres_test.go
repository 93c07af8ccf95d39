package postgres_test

import (
	"errors"
	"net"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/postgres"
	"arribo/server/test/testdatabase"
)

func TestOpenNamesTheVariableAndHidesThePassword(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())

	_, err = postgres.Open(t.Context(), "postgres://arribo:s3cret@"+listener.Addr().String()+"/arribo", 2)

	require.ErrorContains(t, err, "DATABASE_URL")
	assert.NotContains(t, err.Error(), "s3cret")
}

func TestAbandonedTransactionsHaveATimeout(t *testing.T) {
	var timeout string

	require.NoError(t, testdatabase.Open(t).Raw("SHOW idle_in_transaction_session_timeout").Scan(&timeout).Error)

	assert.Equal(t, "30s", timeout)
}

func TestIsUnavailableSeparatesOutagesFromQueryErrors(t *testing.T) {
	db := testdatabase.Open(t)

	assert.False(t, postgres.IsUnavailable(db.Exec("SELECT missing_column").Error))
	assert.False(t, postgres.IsUnavailable(errors.New("unrelated")))
	assert.True(t, postgres.IsUnavailable(db.Exec("SELECT pg_terminate_backend(pg_backend_pid())").Error))
}
