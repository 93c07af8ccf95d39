package httpapi_test

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"arribo/server/api"
	"arribo/server/test/testserver"
)

const usernameHoldPeriod = 90 * 24 * time.Hour

func checkUsername(t *testing.T, seller testserver.Seller, text string) api.UsernameAvailability {
	t.Helper()
	return testserver.DecodeJSON[api.UsernameAvailability](t, seller.Send(t, http.MethodGet, "/usernames/"+url.PathEscape(text), nil))
}

func claimUsername(t *testing.T, seller testserver.Seller, username string) testserver.Response {
	t.Helper()
	return seller.Send(t, http.MethodPut, "/store", testserver.NewStoreInput(username))
}

func TestCheckUsernameReportsFreeNameWithoutToken(t *testing.T) {
	server := testserver.Start(t)

	response := server.Get(t, "/usernames/Lima-Tech")

	assert.JSONEq(t, `{"username": "lima-tech", "available": true, "suggestions": []}`, string(response.Body))
}

func TestCheckUsernameReportsOwnNameAsAvailable(t *testing.T) {
	_, owner := startWithPublishedStore(t)

	assert.True(t, checkUsername(t, owner, ownerUsername).Available)
}

func TestCheckUsernameGivesReason(t *testing.T) {
	server, _ := startWithPublishedStore(t)
	other := server.SignIn(t, otherEmail)

	for text, expectedReason := range map[string]api.FieldErrorCode{
		"LIMA-TECH":             api.FieldErrorCodeTaken,
		"ab":                    api.FieldErrorCodeTooShort,
		strings.Repeat("a", 31): api.FieldErrorCodeTooLong,
		"mi tienda":             api.FieldErrorCodeInvalid,
		"100%/ñ\x00":            api.FieldErrorCodeInvalid,
		"---":                   api.FieldErrorCodeInvalid,
		"admin":                 api.FieldErrorCodeReserved,
		"arribo-oficial":        api.FieldErrorCodeReserved,
	} {
		t.Run(text, func(t *testing.T) {
			availability := checkUsername(t, other, text)

			assert.False(t, availability.Available)
			assert.Equal(t, &expectedReason, availability.Reason)
		})
	}
}

func TestCheckUsernameSuggestsOnlyFreeNames(t *testing.T) {
	server, _ := startWithPublishedStore(t)
	server.SignIn(t, otherEmail).SaveStore(t, testserver.NewStoreInput("lima-tech-pe"))

	availability := checkUsername(t, server.SignIn(t, "third@example.com"), "lima-tech")

	assert.Equal(t, []string{"tienda-lima-tech", "lima-tech-importa", "lima-tech-2"}, availability.Suggestions)
}

func TestClaimOfTakenUsernameNamesTheField(t *testing.T) {
	server, _ := startWithPublishedStore(t)

	response := claimUsername(t, server.SignIn(t, otherEmail), ownerUsername)

	body := testserver.RequireError(t, response, http.StatusConflict, api.ErrorCodeUsernameTaken)
	assert.Equal(t, &[]api.FieldError{{Field: "username", Code: api.FieldErrorCodeTaken}}, body.Fields)
}

func TestTwentyConcurrentClaimsHaveOneWinner(t *testing.T) {
	server := testserver.Start(t)

	statusCounts := server.SendConcurrently(t, 20, func(index int) testserver.Request {
		seller := server.SignIn(t, fmt.Sprintf("seller%d@example.com", index))
		return seller.NewRequest(http.MethodPut, "/store", testserver.NewStoreInput(ownerUsername))
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 19}, statusCounts)
}

func TestUsernameChangesBeforeFirstPublication(t *testing.T) {
	_, owner := startWithOwner(t)
	owner.SaveStore(t, newUnpublishedStoreInput("first-name"))

	owner.SaveStore(t, newUnpublishedStoreInput("second-name"))

	assert.Equal(t, "second-name", owner.GetStore(t).Username)
}

func TestUsernameStaysLockedAfterUnpublishing(t *testing.T) {
	_, owner := startWithPublishedStore(t)
	owner.SaveStore(t, newUnpublishedStoreInput(ownerUsername))

	response := claimUsername(t, owner, "another-name")

	testserver.RequireError(t, response, http.StatusConflict, api.ErrorCodeUsernameLocked)
}

func TestDeletedStoresUsernameIsHeldForNinetyDays(t *testing.T) {
	for age, expectedStatus := range map[time.Duration]int{usernameHoldPeriod - time.Second: http.StatusConflict, usernameHoldPeriod: http.StatusOK} {
		t.Run(age.String(), func(t *testing.T) {
			server, owner := startWithPublishedStore(t)
			owner.Send(t, http.MethodDelete, "/store", nil)
			server.Clock.Advance(age)

			assert.Equal(t, expectedStatus, claimUsername(t, server.SignIn(t, otherEmail), ownerUsername).Status)
		})
	}
}

func TestOwnerReclaimsHeldUsername(t *testing.T) {
	_, owner := startWithPublishedStore(t)
	owner.Send(t, http.MethodDelete, "/store", nil)

	assert.Equal(t, http.StatusOK, claimUsername(t, owner, ownerUsername).Status)
}

func TestDeletedAccountsUsernameIsHeldWithoutOwner(t *testing.T) {
	server, owner := startWithPublishedStore(t)

	owner.Send(t, http.MethodDelete, "/account", nil)

	assert.Equal(t, http.StatusConflict, claimUsername(t, server.SignIn(t, ownerEmail), ownerUsername).Status)
}

func TestUsernameHoldPurgeDeletesOnlyEndedHolds(t *testing.T) {
	server, owner := startWithPublishedStore(t)
	owner.Send(t, http.MethodDelete, "/store", nil)
	server.Clock.Advance(usernameHoldPeriod)
	signInOtherOwner(t, server).Send(t, http.MethodDelete, "/store", nil)

	server.RunJob(t, "purge-username-holds")

	assert.Equal(t, 1, countTableRows(t, server, "username_holds"))
}
