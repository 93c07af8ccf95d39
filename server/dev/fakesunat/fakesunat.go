// Package fakesunat is a loopback stand-in for SUNAT's exchange rate file.
package fakesunat

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"sync"

	"arribo/server/internal/clock"
	"arribo/server/internal/exchangerate"
)

const firewallPage = "<html><head><title>Request Rejected</title></head><body>Access denied.</body></html>"

// Server publishes a settable rate under the current date in Lima.
type Server struct {
	*httptest.Server
	clock clock.Clock

	mutex        sync.Mutex
	buy, sell    string
	isBlocked    bool
	requestCount int
}

// Start serves a sell rate of 3.500 on a free loopback port.
func Start(clock clock.Clock) *Server {
	server := &Server{clock: clock, buy: "3.492", sell: "3.5"}
	server.Server = httptest.NewServer(http.HandlerFunc(server.serveRate))
	return server
}

// SetRate changes the published prices.
func (s *Server) SetRate(buy, sell string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.buy, s.sell = buy, sell
}

// SetBlocked makes the server respond as SUNAT's firewall does, with HTML under status 200.
func (s *Server) SetBlocked(isBlocked bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.isBlocked = isBlocked
}

// CountRequests returns how many requests the server has received.
func (s *Server) CountRequests() int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.requestCount
}

func (s *Server) serveRate(writer http.ResponseWriter, _ *http.Request) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.requestCount++
	if s.isBlocked {
		fmt.Fprint(writer, firewallPage)
		return
	}
	date := exchangerate.GetLimaDate(s.clock.Now())
	fmt.Fprintf(writer, "%s|%s|%s|", date.Format("02/01/2006"), s.buy, s.sell)
}
