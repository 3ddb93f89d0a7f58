package ratelimit_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fleetline/server/internal/ratelimit"
)

func TestRefusedTakeConsumesNoTokens(t *testing.T) {
	limiter := ratelimit.New("requests", 3, time.Hour)
	require.NoError(t, limiter.Take("key", 2))

	require.Error(t, limiter.Take("key", 2))

	assert.NoError(t, limiter.Take("key", 1))
}

func TestCheckFailsOnlyForAnExhaustedKey(t *testing.T) {
	limiter := ratelimit.New("requests", 1, time.Hour)

	require.NoError(t, limiter.Take("exhausted", 1))

	require.Error(t, limiter.Check("exhausted"))
	assert.NoError(t, limiter.Check("unused"))
}

func TestClientKeyIsAnIPv4AddressOrAnIPv6Prefix(t *testing.T) {
	assert.Equal(t, "203.0.113.7", ratelimit.GetClientKey("203.0.113.7"))
	assert.Equal(t, "2001:db8:1:2::/64", ratelimit.GetClientKey("2001:db8:1:2:3:4:5:6"))
}
