package mail

import (
	"context"
	"crypto/rand"
	"embed"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"

	gomail "github.com/wneessen/go-mail"

	"arribo/server/internal/auth"
)

//go:embed templates
var templateFiles embed.FS

var (
	signInCodeText = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/sign_in_code.txt"))
	signInCodeHTML = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/sign_in_code.gohtml"))
)

// SendSignInCode emails a sign-in code. The body has both languages, Spanish first, and the
// subject is in the language of the recipient's app.
func (s *Sender) SendSignInCode(ctx context.Context, signInCode auth.CodeMessage) error {
	subject := signInCode.Code + " es tu código de Arribo"
	if signInCode.Language == "en" {
		subject = signInCode.Code + " is your Arribo code"
	}
	data := struct {
		Code            string
		LifetimeMinutes int
	}{signInCode.Code, int(auth.CodeLifetime.Minutes())}

	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	message.Subject(subject)
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	if err := message.From(s.options.From); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	// The default id has the replica's host name, which spam filters distrust.
	_, senderDomain, _ := strings.Cut(message.GetFrom()[0].Address, "@")
	message.SetMessageIDWithValue(rand.Text() + "@" + senderDomain)
	if err := message.To(signInCode.Email); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	if err := message.SetBodyTextTemplate(signInCodeText, data); err != nil {
		return fmt.Errorf("render text body: %w", err)
	}
	if err := message.AddAlternativeHTMLTemplate(signInCodeHTML, data); err != nil {
		return fmt.Errorf("render HTML body: %w", err)
	}
	return s.sendMessage(ctx, message)
}
