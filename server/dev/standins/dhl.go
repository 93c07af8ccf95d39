package standins

import (
	"cmp"
	"net/http/httptest"

	"arribo/server/dev/fakedhl"
)

// The stand-in has no quota, so a limit applies only when the environment sets it.
var standInDHLLimits = map[string]string{
	"DHL_MIN_REQUEST_INTERVAL": "0s",
	"DHL_DAILY_LIMIT":          "1000000",
	"DHL_SHIPMENT_DAILY_LIMIT": "1000000",
	"DHL_CLIENT_DAILY_LIMIT":   "1000000",
}

func (s *Set) startDHL() error {
	// An empty DHL_API_KEY counts as set: it runs the server with tracking unconfigured.
	if _, hasAPIKey := s.Environment["DHL_API_KEY"]; hasAPIKey || s.Environment["DHL_API_URL"] != "" {
		return nil
	}
	s.DHL = fakedhl.NewHandler(s.clock)
	server := httptest.NewServer(s.DHL)
	s.Environment["DHL_API_URL"] = server.URL + "/track/shipments"
	s.Environment["DHL_API_KEY"] = fakedhl.APIKey
	for name, value := range standInDHLLimits {
		s.Environment[name] = cmp.Or(s.Environment[name], value)
	}
	s.register("DHL", server.Close)
	return nil
}
