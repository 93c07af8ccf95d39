package ratelimit

import "net/netip"

// One subscriber controls a whole IPv6 /64 and can rotate through its addresses.
const ipv6ClientPrefixBits = 64

// IdentifyClient returns the subject that a client's requests count under: its IPv4 address or IPv6 /64.
func IdentifyClient(ipAddress string) string {
	address, err := netip.ParseAddr(ipAddress)
	if err != nil {
		return ipAddress
	}
	if address = address.Unmap(); address.Is4() {
		return address.String()
	}
	return netip.PrefixFrom(address, ipv6ClientPrefixBits).Masked().String()
}
