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

func requestOwnerCode(t *testing.T, server *testserver.Server) string {
	t.Helper()
	require.Equal(t, http.StatusNoContent, server.Send(t, testserver.NewCodeRequest(ownerEmail)).Status)
	return testserver.ReadSignInCode(t, server.StandIns.SMTP, ownerEmail)
}

func TestRequestCodeSendsMailToNormalizedAddress(t *testing.T) {
	server := testserver.Start(t)

	server.Send(t, testserver.NewCodeRequest("\u200e Owner@Example.COM\n"))

	messages := server.StandIns.SMTP.ListMessages()
	require.Len(t, messages, 1)
	assert.Equal(t, ownerEmail, messages[0].To)
}

func TestRequestCodeRejectsInvalidEmail(t *testing.T) {
	server := testserver.Start(t)
	for _, email := range []string{
		"owner", "owner@example", "owner@example,com", "owner@example..com", "own er@example.com", "muñoz@example.com",
		"<owner@example.com>", "a@example.com,b@example.com", "a@example.com\r\nBcc: b@example.com",
	} {
		t.Run(email, func(t *testing.T) {
			requireInvalidField(t, server.Send(t, testserver.NewCodeRequest(email)), "email", api.FieldErrorCodeInvalid)
		})
	}
}

func TestRequestCodeRespondsAlikeForKnownAndUnknownEmail(t *testing.T) {
	server, _ := startWithOwner(t)

	known := server.Send(t, testserver.NewCodeRequest(ownerEmail))
	unknown := server.Send(t, testserver.NewCodeRequest(otherEmail))

	assert.Equal(t, unknown.Status, known.Status)
	assert.Equal(t, unknown.Body, known.Body)
}

func TestRequestCodeStoresNeitherEmailNorCode(t *testing.T) {
	server := testserver.Start(t)

	code := requestOwnerCode(t, server)

	var stored struct{ EmailHash, CodeHash []byte }
	require.NoError(t, server.DB.Table("sign_in_codes").Take(&stored).Error)
	assert.NotContains(t, string(stored.EmailHash), ownerEmail)
	assert.NotContains(t, string(stored.CodeHash), code)
	assert.Zero(t, countTableRows(t, server, "accounts"))
}

func TestRequestCodeRequiresSixtySecondsBetweenCodes(t *testing.T) {
	server := testserver.Start(t)
	requestOwnerCode(t, server)
	server.Clock.Advance(15 * time.Second)

	response := server.Send(t, testserver.NewCodeRequest("OWNER@example.com"))

	body := testserver.RequireError(t, response, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, new(45), body.RetryAfterSeconds)
}

func TestConcurrentCodeRequestsSendOneMessage(t *testing.T) {
	server := testserver.Start(t)

	server.SendConcurrently(t, 20, func(int) testserver.Request { return testserver.NewCodeRequest(ownerEmail) })

	assert.Len(t, server.StandIns.SMTP.ListMessages(), 1)
}

func TestRequestCodeAllowsTenCodesPerEmailPerDay(t *testing.T) {
	server := testserver.Start(t)
	for range 10 {
		requestOwnerCode(t, server)
		server.Clock.Advance(time.Hour)
	}

	response := server.Send(t, testserver.NewCodeRequest(ownerEmail))

	body := testserver.RequireError(t, response, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, new(14*60*60), body.RetryAfterSeconds)
}

func TestRequestCodeLimitsOneClientAcrossEmails(t *testing.T) {
	server := testserver.Start(t, testserver.WithVariable("SIGN_IN_CLIENT_HOURLY_CODE_LIMIT", "3"))

	statusCounts := server.SendConcurrently(t, 5, func(index int) testserver.Request {
		return testserver.NewCodeRequest(fmt.Sprintf("seller%d@example.com", index))
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 3, http.StatusTooManyRequests: 2}, statusCounts)
}

func TestRequestCodeReportsUnreachableMailServer(t *testing.T) {
	server := testserver.Start(t)
	server.StandIns.SMTP.Close()

	response := server.Send(t, testserver.NewCodeRequest(ownerEmail))

	testserver.RequireError(t, response, http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable)
}

func TestFailedDeliveriesDoNotCountTowardEmailLimits(t *testing.T) {
	server := testserver.Start(t)
	server.StandIns.SMTP.SetRefusing(true)
	for range 10 {
		require.Equal(t, http.StatusServiceUnavailable, server.Send(t, testserver.NewCodeRequest(ownerEmail)).Status)
	}
	server.StandIns.SMTP.SetRefusing(false)

	response := server.Send(t, testserver.NewCodeRequest(ownerEmail))

	assert.Equal(t, http.StatusNoContent, response.Status)
}

func TestFailedDeliveryKeepsPreviousCodeValid(t *testing.T) {
	server := testserver.Start(t)
	code := requestOwnerCode(t, server)
	server.Clock.Advance(time.Minute)
	server.StandIns.SMTP.SetRefusing(true)

	server.Send(t, testserver.NewCodeRequest(ownerEmail))

	assert.Equal(t, http.StatusOK, server.Send(t, testserver.NewVerifyRequest(ownerEmail, code)).Status)
}
