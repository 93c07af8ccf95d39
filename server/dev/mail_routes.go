package main

import (
	_ "embed"
	"encoding/json"
	"html/template"
	"net/http"

	"arribo/server/dev/fakesmtp"
)

const mailboxPageMessageCount = 20

var (
	//go:embed mailbox.gohtml
	mailboxSource   string
	mailboxTemplate = template.Must(template.New("mailbox").Parse(mailboxSource))
)

// registerMailRoutes shows the messages of the SMTP stand-in. A write in these handlers fails
// only when the client has disconnected.
func registerMailRoutes(mux *http.ServeMux, mailServer *fakesmtp.Server) {
	mux.HandleFunc("GET /dev/mail", func(writer http.ResponseWriter, _ *http.Request) {
		messages := mailServer.ListMessages()
		writer.Header().Set("Cache-Control", "no-store")
		_ = mailboxTemplate.Execute(writer, messages[:min(len(messages), mailboxPageMessageCount)])
	})
	mux.HandleFunc("GET /dev/mail.json", func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Cache-Control", "no-store")
		writer.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(writer).Encode(mailServer.ListMessages())
	})
}
