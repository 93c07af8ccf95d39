package config

import "fmt"

// SignIn limits sign-in requests per client. A mobile carrier puts many subscribers behind one
// IP address, so the defaults are well above one person's use.
type SignIn struct {
	ClientHourlyCodeLimit   int `env:"SIGN_IN_CLIENT_HOURLY_CODE_LIMIT" envDefault:"30"`
	ClientHourlyVerifyLimit int `env:"SIGN_IN_CLIENT_HOURLY_VERIFY_LIMIT" envDefault:"100"`
}

func (s SignIn) validate() error {
	if s.ClientHourlyCodeLimit < 1 || s.ClientHourlyVerifyLimit < 1 {
		return fmt.Errorf("SIGN_IN_CLIENT_HOURLY_CODE_LIMIT and SIGN_IN_CLIENT_HOURLY_VERIFY_LIMIT must be positive, got %d and %d",
			s.ClientHourlyCodeLimit, s.ClientHourlyVerifyLimit)
	}
	return nil
}
