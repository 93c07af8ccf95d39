//go:build faults

package faults

import (
	"net"
	"os/exec"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

// redisServer is a redis-server process without persistence.
type redisServer struct {
	address string
	client  *redis.Client
	command *exec.Cmd
}

func startRedisServer(t *testing.T) *redisServer {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	address := listener.Addr().String()
	require.NoError(t, listener.Close())

	server := &redisServer{address: address, client: redis.NewClient(&redis.Options{Addr: address})}
	t.Cleanup(func() { server.client.Close() })
	server.startProcess(t)
	return server
}

// restartEmpty kills the process and starts one without its data.
func (s *redisServer) restartEmpty(t *testing.T) {
	t.Helper()
	require.NoError(t, s.command.Process.Kill())
	_ = s.command.Wait()
	s.startProcess(t)
}

func (s *redisServer) startProcess(t *testing.T) {
	t.Helper()
	host, port, err := net.SplitHostPort(s.address)
	require.NoError(t, err)
	command := exec.CommandContext(t.Context(), "redis-server", "--bind", host, "--port", port, "--save", "", "--dir", t.TempDir())
	require.NoError(t, command.Start(), "the fault tests need redis-server on PATH")
	t.Cleanup(func() { _ = command.Wait() })
	s.command = command
	waitUntil(t, "Redis responds", func() bool { return s.client.Ping(t.Context()).Err() == nil })
}
