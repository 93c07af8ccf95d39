package config

import (
	"fmt"
	"net"
	"net/netip"
	"net/url"
	"strings"
)

// HTTP configures the listener and how clients reach it.
type HTTP struct {
	Address        string         `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	PublicBaseURL  BaseURL        `env:"PUBLIC_BASE_URL,notEmpty"`
	TrustedProxies TrustedProxies `env:"TRUSTED_PROXIES"`
}

func (h HTTP) validate() error {
	if _, _, err := net.SplitHostPort(h.Address); err != nil {
		return fmt.Errorf("HTTP_ADDRESS must be host:port, got %q", h.Address)
	}
	return nil
}

// BaseURL is a scheme and a host, without a trailing slash.
type BaseURL string

// UnmarshalText implements encoding.TextUnmarshaler.
func (b *BaseURL) UnmarshalText(text []byte) error {
	value := strings.TrimRight(string(text), "/")
	parsed, err := url.Parse(value)
	if err != nil || (value != "https://"+parsed.Host && value != "http://"+parsed.Host) {
		return fmt.Errorf("expected an http or https URL without a path, got %q", text)
	}
	*b = BaseURL(value)
	return nil
}

// TrustedProxies lists the networks whose X-Forwarded-For header identifies the client.
type TrustedProxies []*net.IPNet

// UnmarshalText reads comma-separated IP addresses and CIDR ranges.
func (t *TrustedProxies) UnmarshalText(text []byte) error {
	for entry := range strings.FieldsSeq(strings.ReplaceAll(string(text), ",", " ")) {
		if address, err := netip.ParseAddr(entry); err == nil {
			entry = netip.PrefixFrom(address, address.BitLen()).String()
		}
		_, network, err := net.ParseCIDR(entry)
		if err != nil {
			return fmt.Errorf("expected an IP address or a CIDR range, got %q", entry)
		}
		*t = append(*t, network)
	}
	return nil
}
