package config

// SUNAT configures the source of the exchange rate.
type SUNAT struct {
	RateURL string `env:"SUNAT_RATE_URL" envDefault:"https://www.sunat.gob.pe/a/txt/tipoCambio.txt"`
}

func (s SUNAT) validate() error {
	return validateHTTPURL("SUNAT_RATE_URL", s.RateURL)
}
