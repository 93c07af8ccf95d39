package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/api"
	"arribo/server/test/testserver"
)

func getWrongCode(correctCode string) string {
	if correctCode == "000000" {
		return "111111"
	}
	return "000000"
}

func requireInvalidSignInCode(t *testing.T, response testserver.Response) {
	t.Helper()
	testserver.RequireError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidSignInCode)
}

func TestVerifyCodeAcceptsPastedCodeAndEmail(t *testing.T) {
	server := testserver.Start(t)
	code := requestOwnerCode(t, server)

	response := server.Send(t, testserver.NewVerifyRequest(" Owner@Example.com ", code[:3]+"\u00a0"+code[3:]+"\n"))

	assert.NotEmpty(t, testserver.DecodeJSON[api.Session](t, response).Token)
}

func TestVerifyCodeRejectsMalformedCodeAtItsField(t *testing.T) {
	server := testserver.Start(t)

	response := server.Send(t, testserver.NewVerifyRequest(ownerEmail, "12345"))

	requireInvalidField(t, response, "code", api.FieldErrorCodeInvalid)
}

func TestSecondSignInReachesSameAccount(t *testing.T) {
	server, firstSession := startWithPublishedStore(t)

	secondSession := server.SignIn(t, ownerEmail)

	assert.Equal(t, firstSession.GetStore(t), secondSession.GetStore(t))
}

func TestCodeWorksOnceUnderConcurrentUse(t *testing.T) {
	server := testserver.Start(t)
	code := requestOwnerCode(t, server)

	statusCounts := server.SendConcurrently(t, 5, func(int) testserver.Request { return testserver.NewVerifyRequest(ownerEmail, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 4}, statusCounts)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	for age, expectedStatus := range map[time.Duration]int{10*time.Minute - time.Second: http.StatusOK, 10 * time.Minute: http.StatusBadRequest} {
		t.Run(age.String(), func(t *testing.T) {
			server := testserver.Start(t)
			code := requestOwnerCode(t, server)
			server.Clock.Advance(age)

			assert.Equal(t, expectedStatus, server.Send(t, testserver.NewVerifyRequest(ownerEmail, code)).Status)
		})
	}
}

func TestCodeAllowsFiveAttempts(t *testing.T) {
	for failureCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusBadRequest} {
		t.Run(fmt.Sprintf("after %d failures", failureCount), func(t *testing.T) {
			server := testserver.Start(t)
			code := requestOwnerCode(t, server)
			for range failureCount {
				server.Send(t, testserver.NewVerifyRequest(ownerEmail, getWrongCode(code)))
			}

			assert.Equal(t, expectedStatus, server.Send(t, testserver.NewVerifyRequest(ownerEmail, code)).Status)
		})
	}
}

func TestConcurrentGuessesAreComparedFiveTimes(t *testing.T) {
	server := testserver.Start(t)
	code := requestOwnerCode(t, server)

	server.SendConcurrently(t, 50, func(int) testserver.Request { return testserver.NewVerifyRequest(ownerEmail, getWrongCode(code)) })

	var attemptCount int
	require.NoError(t, server.DB.Raw("SELECT attempt_count FROM sign_in_codes").Scan(&attemptCount).Error)
	assert.Equal(t, 5, attemptCount)
	requireInvalidSignInCode(t, server.Send(t, testserver.NewVerifyRequest(ownerEmail, code)))
}

func TestNewCodeResetsAttempts(t *testing.T) {
	server := testserver.Start(t)
	wrongCode := getWrongCode(requestOwnerCode(t, server))
	for range 5 {
		server.Send(t, testserver.NewVerifyRequest(ownerEmail, wrongCode))
	}
	server.Clock.Advance(time.Minute)

	newCode := requestOwnerCode(t, server)

	assert.Equal(t, http.StatusOK, server.Send(t, testserver.NewVerifyRequest(ownerEmail, newCode)).Status)
}

func TestWrongUnknownAndExpiredCodesGetSameResponse(t *testing.T) {
	server := testserver.Start(t)
	code := requestOwnerCode(t, server)

	wrong := server.Send(t, testserver.NewVerifyRequest(ownerEmail, getWrongCode(code)))
	unknown := server.Send(t, testserver.NewVerifyRequest(otherEmail, code))
	server.Clock.Advance(time.Hour)
	expired := server.Send(t, testserver.NewVerifyRequest(ownerEmail, code))

	requireInvalidSignInCode(t, wrong)
	assert.Equal(t, wrong.Body, unknown.Body)
	assert.Equal(t, wrong.Body, expired.Body)
}

func TestVerifyCodeLimitsOneClientAcrossEmails(t *testing.T) {
	server := testserver.Start(t, testserver.WithVariable("SIGN_IN_CLIENT_HOURLY_VERIFY_LIMIT", "3"))

	statusCounts := server.SendConcurrently(t, 5, func(index int) testserver.Request {
		return testserver.NewVerifyRequest(fmt.Sprintf("seller%d@example.com", index), "012345")
	})

	assert.Equal(t, map[int]int{http.StatusBadRequest: 3, http.StatusTooManyRequests: 2}, statusCounts)
}

func TestSignInLogsNeitherEmailNorToken(t *testing.T) {
	server, owner := startWithPublishedStore(t)

	logs := server.ReadLogs()

	assert.NotContains(t, logs, ownerEmail)
	assert.NotContains(t, logs, owner.Token)
}
