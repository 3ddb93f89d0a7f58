package httpapi

import (
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestForwardedAddressIsReadOnlyFromTrustedProxies(t *testing.T) {
	_, trustedRange, err := net.ParseCIDR("10.1.0.0/16")
	require.NoError(t, err)
	extractIP := newIPExtractor([]*net.IPNet{trustedRange})

	for peerAddress, expected := range map[string]string{
		"127.0.0.1:1000":   "203.0.113.7",
		"10.1.2.3:1000":    "203.0.113.7",
		"192.168.1.5:1000": "192.168.1.5",
	} {
		request := &http.Request{RemoteAddr: peerAddress, Header: http.Header{"X-Forwarded-For": {"203.0.113.7"}}}
		assert.Equal(t, expected, extractIP(request))
	}
}
