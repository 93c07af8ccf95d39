package config

// S3 configures the private bucket that holds photos. An empty Endpoint means Amazon S3.
type S3 struct {
	Endpoint        string `env:"S3_ENDPOINT"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
}

func (s S3) validate() error {
	if s.Endpoint == "" {
		return nil
	}
	return validateHTTPURL("S3_ENDPOINT", s.Endpoint)
}
