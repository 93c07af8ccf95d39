package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/api"
	"arribo/server/internal/auth"
	"arribo/server/test/testserver"
)

func requireUnauthorized(t *testing.T, response testserver.Response) {
	t.Helper()
	testserver.RequireError(t, response, http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func replaceTokenSignature(t *testing.T, token string, method jwt.SigningMethod, key any) string {
	t.Helper()
	parsed, _, err := jwt.NewParser().ParseUnverified(token, jwt.MapClaims{})
	require.NoError(t, err)
	signed, err := jwt.NewWithClaims(method, parsed.Claims).SignedString(key)
	require.NoError(t, err)
	return signed
}

func TestOwnerRoutesRefuseRequestWithoutValidToken(t *testing.T) {
	server, owner := startWithPublishedStore(t)
	productPath := "/products/" + owner.CreateProduct(t, newProductInput()).ID.String()
	tokens := map[string]string{
		"no token":    "",
		"malformed":   "not-a-token",
		"unsigned":    replaceTokenSignature(t, owner.Token, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType),
		"another key": replaceTokenSignature(t, owner.Token, jwt.SigningMethodHS256, []byte("another key")),
	}
	routes := []string{
		"DELETE /auth/session", "DELETE /account", "GET /store", "PUT /store", "DELETE /store",
		"GET /products", "POST /products", "PATCH " + productPath, "DELETE " + productPath, "POST /photos",
	}
	for tokenName, token := range tokens {
		for _, route := range routes {
			t.Run(tokenName+" "+route, func(t *testing.T) {
				method, path, _ := strings.Cut(route, " ")

				requireUnauthorized(t, server.Send(t, testserver.Request{Method: method, Path: path, Token: token}))
			})
		}
	}
}

func TestSessionExpires(t *testing.T) {
	server, owner := startWithPublishedStore(t)

	server.Clock.Advance(auth.SessionLifetime)

	requireUnauthorized(t, owner.Send(t, http.MethodGet, "/store", nil))
}

func TestSignOutRevokesTokenOnEveryReplica(t *testing.T) {
	server, owner := startWithPublishedStore(t)
	replica := server.StartReplica(t)

	require.Equal(t, http.StatusNoContent, owner.Send(t, http.MethodDelete, "/auth/session", nil).Status)

	requireUnauthorized(t, replica.Send(t, owner.NewRequest(http.MethodGet, "/store", nil)))
}

func TestSignOutKeepsOtherSessionsOfAccount(t *testing.T) {
	server, firstSession := startWithPublishedStore(t)
	secondSession := server.SignIn(t, ownerEmail)

	firstSession.Send(t, http.MethodDelete, "/auth/session", nil)

	assert.Equal(t, http.StatusOK, secondSession.Send(t, http.MethodGet, "/store", nil).Status)
}

func TestSessionPurgeDeletesOnlyExpiredRows(t *testing.T) {
	server, _ := startWithOwner(t)
	requestOwnerCode(t, server)
	server.Clock.Advance(auth.SessionLifetime)
	server.SignIn(t, otherEmail)

	server.RunJob(t, "purge-sessions")

	assert.Equal(t, 1, countTableRows(t, server, "sessions"))
	assert.Zero(t, countTableRows(t, server, "sign_in_codes"))
}

func TestDeleteAccountRemovesAllItsData(t *testing.T) {
	server, owner := startWithPublishedStore(t)
	owner.CreateProduct(t, newProductInput(owner.UploadPhoto(t).ID))
	owner.UploadPhoto(t)

	require.Equal(t, http.StatusNoContent, owner.Send(t, http.MethodDelete, "/account", nil).Status)
	server.Clock.Advance(15 * time.Minute)
	server.RunJob(t, "purge-photos")

	for _, table := range []string{"accounts", "sessions", "stores", "products", "product_photos", "photos"} {
		assert.Zero(t, countTableRows(t, server, table), table)
	}
	assert.Zero(t, countBucketObjects(t, server))
}

func TestDeleteAccountWithoutStoreRevokesItsSessions(t *testing.T) {
	server, firstSession := startWithOwner(t)
	secondSession := server.SignIn(t, ownerEmail)

	firstSession.Send(t, http.MethodDelete, "/account", nil)

	requireUnauthorized(t, secondSession.Send(t, http.MethodGet, "/store", nil))
}
