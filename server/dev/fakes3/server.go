// Package fakes3 is a loopback S3 server that keeps one bucket in a directory.
package fakes3

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"sync/atomic"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"
)

// Bucket is the name of the server's only bucket.
const Bucket = "arribo"

// Server accepts any credentials.
type Server struct {
	*httptest.Server
	backend       gofakes3.Backend
	isUnavailable atomic.Bool
}

// Start serves the files in directory on a free loopback port.
func Start(directory string) (*Server, error) {
	fileSystem, err := s3afero.FsPath(directory, s3afero.FsPathCreateAll)
	if err != nil {
		return nil, fmt.Errorf("open bucket directory %s: %w", directory, err)
	}
	backend, err := s3afero.SingleBucket(Bucket, fileSystem, nil)
	if err != nil {
		return nil, fmt.Errorf("create S3 backend: %w", err)
	}
	s3Handler := gofakes3.New(backend).Server()

	server := &Server{backend: backend}
	server.Server = httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if server.isUnavailable.Load() {
			writer.WriteHeader(http.StatusServiceUnavailable)
			return
		}
		s3Handler.ServeHTTP(writer, request)
	}))
	return server, nil
}

// SetUnavailable makes the server respond to every request with status 503.
func (s *Server) SetUnavailable(isUnavailable bool) {
	s.isUnavailable.Store(isUnavailable)
}

// CountObjects returns the number of objects in the bucket.
func (s *Server) CountObjects() (int, error) {
	objects, err := s.backend.ListBucket(Bucket, nil, gofakes3.ListBucketPage{})
	if err != nil {
		return 0, fmt.Errorf("list bucket: %w", err)
	}
	return len(objects.Contents), nil
}
