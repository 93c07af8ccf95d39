package main

import (
	"net/http"
	"net/netip"
	"net/url"
)

// allowPreviewOrigin lets the browser preview, which has its own port, call the server.
// Other sites get no CORS headers, so a page open in the developer's browser cannot read the mailbox.
func allowPreviewOrigin(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		header := writer.Header()
		header.Add("Vary", "Origin")
		origin := request.Header.Get("Origin")
		if !isPreviewOrigin(origin, request.Host) {
			next.ServeHTTP(writer, request)
			return
		}
		header.Set("Access-Control-Allow-Origin", origin)
		header.Set("Access-Control-Expose-Headers", "*")
		if request.Method != http.MethodOptions {
			next.ServeHTTP(writer, request)
			return
		}
		header.Set("Access-Control-Allow-Methods", "*")
		header.Set("Access-Control-Allow-Headers", "Authorization, *")
		writer.WriteHeader(http.StatusNoContent)
	})
}

// isPreviewOrigin accepts any port on loopback or on serverHost's machine.
func isPreviewOrigin(origin, serverHost string) bool {
	originURL, err := url.Parse(origin)
	if err != nil {
		return false
	}
	hostname := originURL.Hostname()
	if address, err := netip.ParseAddr(hostname); err == nil && address.IsLoopback() {
		return true
	}
	return hostname == "localhost" || hostname == (&url.URL{Host: serverHost}).Hostname()
}
