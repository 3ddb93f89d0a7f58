package ratelimit

import "net/netip"

const ipv6SubscriberPrefixBits = 64

// GetClientKey returns the limiter key for an IP address. One IPv6 subscriber holds a whole /64, so it is one key.
func GetClientKey(ipAddress string) string {
	address, err := netip.ParseAddr(ipAddress)
	if err != nil || address.Unmap().Is4() {
		return ipAddress
	}
	return netip.PrefixFrom(address, ipv6SubscriberPrefixBits).Masked().String()
}
