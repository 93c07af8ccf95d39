package standins

import (
	"maps"
	"path/filepath"

	"arribo/server/dev/fakes3"
)

func (s *Set) startS3() (err error) {
	if s.Environment["S3_BUCKET"] != "" || s.Environment["S3_ENDPOINT"] != "" {
		return nil
	}
	if s.S3, err = fakes3.Start(filepath.Join(s.storageDirectory, "s3")); err != nil {
		return err
	}
	maps.Copy(s.Environment, map[string]string{
		"S3_ENDPOINT":          s.S3.URL,
		"S3_BUCKET":            fakes3.Bucket,
		"S3_ACCESS_KEY_ID":     "stand-in",
		"S3_SECRET_ACCESS_KEY": "stand-in",
	})
	s.register("S3", s.S3.Close)
	return nil
}
