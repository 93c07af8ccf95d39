package mail_test

import (
	"net"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/dev/fakesmtp"
	"arribo/server/internal/auth"
	"arribo/server/internal/mail"
)

var codeMessage = auth.CodeMessage{Email: "seller@example.com", Code: "012345"}

func startMailServer(t *testing.T) (*fakesmtp.Server, mail.Options) {
	t.Helper()
	server, err := fakesmtp.Start()
	require.NoError(t, err)
	t.Cleanup(server.Close)
	return server, newOptions(server.Port)
}

func newOptions(port int) mail.Options {
	return mail.Options{Host: "127.0.0.1", Port: port, Security: mail.SecurityNone, From: "Arribo <hola@example.com>", Timeout: time.Minute}
}

func TestBothBodiesHaveCodeInSpanishThenEnglish(t *testing.T) {
	server, options := startMailServer(t)

	require.NoError(t, mail.NewSender(options).SendSignInCode(t.Context(), codeMessage))

	const expectedOrder = `(?s)Tu código para entrar.*012345.*Your .*sign-in code is 012345`
	assert.Regexp(t, expectedOrder, server.ListMessages()[0].Text)
	assert.Regexp(t, expectedOrder, server.ListMessages()[0].HTML)
}

func TestSubjectIsInLanguageOfApp(t *testing.T) {
	server, options := startMailServer(t)
	for language, expectedSubject := range map[string]string{"": "012345 es tu código de Arribo", "en": "012345 is your Arribo code"} {
		t.Run(expectedSubject, func(t *testing.T) {
			message := codeMessage
			message.Language = language

			require.NoError(t, mail.NewSender(options).SendSignInCode(t.Context(), message))

			assert.Equal(t, expectedSubject, server.ListMessages()[0].Subject)
		})
	}
}

func TestSTARTTLSNeverFallsBackToPlaintext(t *testing.T) {
	server, options := startMailServer(t)
	options.Security = mail.SecuritySTARTTLS

	err := mail.NewSender(options).SendSignInCode(t.Context(), codeMessage)

	require.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, server.ListMessages())
}

func TestRefusalErrorHasStatusButNotRecipient(t *testing.T) {
	server, options := startMailServer(t)
	server.SetRefusing(true)

	err := mail.NewSender(options).SendSignInCode(t.Context(), codeMessage)

	require.ErrorContains(t, err, "SMTP status 451")
	assert.NotContains(t, err.Error(), codeMessage.Email)
}

func TestUnresponsiveServerTimesOut(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	options := newOptions(listener.Addr().(*net.TCPAddr).Port)
	options.Timeout = 50 * time.Millisecond

	err = mail.NewSender(options).SendSignInCode(t.Context(), codeMessage)

	var networkError net.Error
	require.ErrorAs(t, err, &networkError)
	assert.True(t, networkError.Timeout())
}
