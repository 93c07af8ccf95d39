// Package testserver serves the production wiring on a loopback port, with its own database and stand-ins.
package testserver

import (
	"context"
	"log/slog"
	"maps"
	"net"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"arribo/server/dev/standins"
	"arribo/server/internal/app"
	"arribo/server/internal/clock"
	"arribo/server/internal/clock/clocktest"
	"arribo/server/internal/config"
	"arribo/server/internal/jobs"
	"arribo/server/internal/logging"
	"arribo/server/test/testdatabase"
)

// StartTime is the initial time of every server's clock: 10:00 in Lima.
var StartTime = time.Date(2027, time.January, 8, 15, 0, 0, 0, time.UTC)

// Server is one running replica. Its jobs run only through RunJob.
type Server struct {
	*Client
	Clock    *clocktest.Clock
	DB       *gorm.DB
	StandIns *standins.Set

	environment map[string]string
	logs        *LogBuffer
	jobs        []jobs.Job
	// Stop shuts the replica down gracefully. The end of the test calls it too.
	Stop func()
}

// Option changes the environment after the stand-ins have set their variables.
type Option func(environment map[string]string)

// WithVariable sets one environment variable.
func WithVariable(name, value string) Option {
	return func(environment map[string]string) { environment[name] = value }
}

// Start starts a server that stops when the test ends.
func Start(t testing.TB, options ...Option) *Server {
	t.Helper()
	clock := clocktest.New(StartTime)
	listener := listenOnLoopback(t)
	standIns := StartStandIns(t, clock, "http://"+listener.Addr().String())
	server := &Server{
		Clock:       clock,
		DB:          testdatabase.Connect(t, standIns.Environment["DATABASE_URL"]),
		StandIns:    standIns,
		environment: maps.Clone(standIns.Environment),
		logs:        NewLogBuffer(t),
	}
	for _, applyOption := range options {
		applyOption(server.environment)
	}
	server.serve(t, listener)
	return server
}

// StartStandIns creates a database and starts every stand-in. Their Environment is a complete configuration.
func StartStandIns(t testing.TB, clock clock.Clock, publicBaseURL string) *standins.Set {
	t.Helper()
	standIns, err := standins.Start(map[string]string{
		"DATABASE_URL":    testdatabase.Create(t),
		"PUBLIC_BASE_URL": publicBaseURL,
		"SECRET_KEY":      "secret-key-of-the-server-test-suite",
	}, clock, t.TempDir())
	require.NoError(t, err)
	t.Cleanup(standIns.Close)
	return standIns
}

// StartReplica starts another replica on the same database, stand-ins, clock and log.
func (s *Server) StartReplica(t testing.TB) *Server {
	t.Helper()
	replica := *s
	replica.serve(t, listenOnLoopback(t))
	return &replica
}

// RunJob runs the named job once and requires it to succeed.
func (s *Server) RunJob(t testing.TB, name string) {
	t.Helper()
	index := slices.IndexFunc(s.jobs, func(job jobs.Job) bool { return job.Name == name })
	require.NotEqual(t, -1, index, "no job has the name %q", name)
	require.NoError(t, s.jobs[index].Run(t.Context()))
}

// ReadLogs returns the JSON log lines written so far.
func (s *Server) ReadLogs() string {
	return s.logs.String()
}

func (s *Server) serve(t testing.TB, listener net.Listener) {
	t.Helper()
	cfg, err := config.Load(s.environment)
	require.NoError(t, err)
	logger := logging.NewLogger(slog.NewJSONHandler(s.logs, &slog.HandlerOptions{Level: slog.LevelDebug}))
	replica, err := app.New(t.Context(), cfg, s.Clock, logger)
	require.NoError(t, err)
	s.jobs = replica.Jobs
	s.Client = NewClient(t, "http://"+listener.Addr().String())

	subscriberCount := s.StandIns.Redis.PubSubNumPat()
	ctx, cancel := context.WithCancel(context.Background())
	serveError := make(chan error)
	go func() { serveError <- replica.Serve(ctx, listener) }()
	s.Stop = sync.OnceFunc(func() {
		s.httpClient.CloseIdleConnections()
		cancel()
		assert.NoError(t, <-serveError)
		assert.NoError(t, replica.Close())
	})
	t.Cleanup(s.Stop)

	isSubscribed := func() bool { return s.StandIns.Redis.PubSubNumPat() > subscriberCount }
	require.Eventually(t, isSubscribed, waitTimeout, time.Millisecond, "the hub did not subscribe to Redis")
}

func listenOnLoopback(t testing.TB) net.Listener {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}
