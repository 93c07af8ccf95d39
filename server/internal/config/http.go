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
	if err := validateHTTPURL("PUBLIC_BASE_URL", value); err != nil {
		return err
	}
	if parsed, err := url.Parse(value); err != nil || value != parsed.Scheme+"://"+parsed.Host {
		return fmt.Errorf("PUBLIC_BASE_URL must have only a scheme and a host, got %q", value)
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
			return fmt.Errorf("TRUSTED_PROXIES must list IP addresses or CIDR ranges, got %q", entry)
		}
		*t = append(*t, network)
	}
	return nil
}
