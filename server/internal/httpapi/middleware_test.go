package httpapi

import (
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestForwardedForCountsOnlyFromATrustedProxy(t *testing.T) {
	_, proxyNetwork, err := net.ParseCIDR("10.1.0.0/16")
	require.NoError(t, err)
	extractIP := newIPExtractor([]*net.IPNet{proxyNetwork})

	for peerAddress, expectedIP := range map[string]string{
		"10.1.0.5:4000":  "203.0.113.7",
		"10.2.0.5:4000":  "10.2.0.5",
		"127.0.0.1:4000": "127.0.0.1",
	} {
		// The client wrote the first address itself, and the proxy appended the second.
		request := &http.Request{RemoteAddr: peerAddress, Header: http.Header{"X-Forwarded-For": {"198.51.100.1, 203.0.113.7"}}}

		assert.Equal(t, expectedIP, extractIP(request))
	}
}
