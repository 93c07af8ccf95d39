// Package standins starts a loopback stand-in for each service that the environment does not configure.
package standins

import (
	"maps"
	"slices"

	"github.com/alicebob/miniredis/v2"

	"arribo/server/dev/fakedhl"
	"arribo/server/dev/fakes3"
	"arribo/server/dev/fakesmtp"
	"arribo/server/dev/fakesunat"
	"arribo/server/internal/clock"
)

// Set holds the running stand-ins. A field is nil when the environment configures that service.
type Set struct {
	// Environment is the given environment plus the variables that point at the stand-ins.
	Environment map[string]string
	// Names lists the services that are stand-ins.
	Names []string

	Redis *miniredis.Miniredis
	SUNAT *fakesunat.Server
	DHL   *fakedhl.Handler
	SMTP  *fakesmtp.Server
	S3    *fakes3.Server

	clock            clock.Clock
	storageDirectory string
	closeFunctions   []func()
}

// Start starts the stand-ins. Those that store files keep them in storageDirectory.
func Start(environment map[string]string, clock clock.Clock, storageDirectory string) (*Set, error) {
	set := &Set{Environment: maps.Clone(environment), clock: clock, storageDirectory: storageDirectory}
	for _, startStandIn := range []func() error{
		set.startRedis,
		set.startSUNAT,
		set.startDHL,
		set.startSMTP,
		set.startS3,
	} {
		if err := startStandIn(); err != nil {
			set.Close()
			return nil, err
		}
	}
	return set, nil
}

// Close stops every stand-in.
func (s *Set) Close() {
	for _, closeStandIn := range slices.Backward(s.closeFunctions) {
		closeStandIn()
	}
}

func (s *Set) register(name string, closeStandIn func()) {
	s.Names = append(s.Names, name)
	s.closeFunctions = append(s.closeFunctions, closeStandIn)
}
