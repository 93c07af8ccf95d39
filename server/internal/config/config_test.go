package config_test

import (
	"fmt"
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/dev/standins"
	"arribo/server/internal/clock"
	"arribo/server/internal/config"
)

// loadWithOverrides loads a complete, valid environment in which overrides are replaced.
func loadWithOverrides(t *testing.T, overrides map[string]string) (config.Config, error) {
	t.Helper()
	standIns, err := standins.Start(map[string]string{
		"DATABASE_URL":    "postgres://127.0.0.1/arribo",
		"PUBLIC_BASE_URL": "https://arribo.example",
		"SECRET_KEY":      strings.Repeat("k", 32),
	}, clock.System{}, t.TempDir())
	require.NoError(t, err)
	defer standIns.Close()

	maps.Copy(standIns.Environment, overrides)
	return config.Load(standIns.Environment)
}

func TestLoadNamesAnInvalidVariable(t *testing.T) {
	for _, testCase := range []struct{ variable, value string }{
		{"SECRET_KEY", "short"},
		{"LOG_LEVEL", "verbose"},
		{"HTTP_ADDRESS", "8080"},
		{"PUBLIC_BASE_URL", "arribo.example"},
		{"PUBLIC_BASE_URL", "https://arribo.example/stores"},
		{"TRUSTED_PROXIES", "proxy.example"},
		{"DATABASE_MAX_CONNECTIONS", "0"},
		{"DATABASE_MAX_CONNECTIONS", "ten"},
		{"REDIS_URL", "127.0.0.1:6379"},
		{"SUNAT_RATE_URL", "file:///rate.txt"},
		{"SUPPORT_EMAIL", "soporte"},
		{"SUPPORT_EMAIL", "Arribo <soporte@arribo.example>"},
	} {
		_, err := loadWithOverrides(t, map[string]string{testCase.variable: testCase.value})

		assert.ErrorContains(t, err, testCase.variable)
	}
}

func TestLoadErrorsQuoteNoSecret(t *testing.T) {
	_, err := loadWithOverrides(t, map[string]string{"SECRET_KEY": "s3cret", "REDIS_URL": "redis://user:s3cret@host:port"})

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "s3cret")
}

func TestPublicBaseURLLosesItsTrailingSlash(t *testing.T) {
	cfg, err := loadWithOverrides(t, map[string]string{"PUBLIC_BASE_URL": "https://arribo.example/"})

	require.NoError(t, err)
	assert.Equal(t, config.BaseURL("https://arribo.example"), cfg.HTTP.PublicBaseURL)
}

func TestTrustedProxiesAcceptsAddressesAndRanges(t *testing.T) {
	cfg, err := loadWithOverrides(t, map[string]string{"TRUSTED_PROXIES": "192.0.2.1, 10.0.0.0/8,::1,"})

	require.NoError(t, err)
	assert.Equal(t, "[192.0.2.1/32 10.0.0.0/8 ::1/128]", fmt.Sprint(cfg.HTTP.TrustedProxies))
}

func TestDerivedKeysDifferByPurposeAndSecret(t *testing.T) {
	key := config.Secret("first").DeriveKey("session")

	assert.NotEqual(t, key, config.Secret("first").DeriveKey("rate-limit"))
	assert.NotEqual(t, key, config.Secret("second").DeriveKey("session"))
}
