package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"arribo/server/api"
	"arribo/server/test/testdatabase"
	"arribo/server/test/testserver"
)

const (
	ownerEmail    = "owner@example.com"
	otherEmail    = "other@example.com"
	ownerUsername = "lima-tech"
)

// startWithOwner starts a server with one signed-in account that has no store.
func startWithOwner(t *testing.T) (*testserver.Server, testserver.Seller) {
	t.Helper()
	server := testserver.Start(t)
	return server, server.SignIn(t, ownerEmail)
}

// startWithPublishedStore starts a server with one published, empty store.
func startWithPublishedStore(t *testing.T) (*testserver.Server, testserver.Seller) {
	t.Helper()
	server, owner := startWithOwner(t)
	owner.SaveStore(t, testserver.NewStoreInput(ownerUsername))
	return server, owner
}

func newUnpublishedStoreInput(username string) api.StoreInput {
	input := testserver.NewStoreInput(username)
	input.Published = new(false)
	return input
}

func newProductInput(photoIDs ...api.ID) api.ProductInput {
	return api.ProductInput{Name: "Audífonos", PricePen: "120", Stock: new(10), Photos: new(append(api.PhotoIds{}, photoIDs...))}
}

func requireInvalidField(t *testing.T, response testserver.Response, field string, code api.FieldErrorCode) {
	t.Helper()
	body := testserver.RequireError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	require.Equal(t, &[]api.FieldError{{Field: field, Code: code}}, body.Fields)
}

func countTableRows(t *testing.T, server *testserver.Server, table string) int {
	t.Helper()
	return testdatabase.CountRows(t, server.DB, table)
}
