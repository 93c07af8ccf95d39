//go:build faults

// Package faults interrupts each service under two replicas of the production binary.
package faults

import (
	"cmp"
	"maps"
	"net"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/require"

	"arribo/server/dev/standins"
	"arribo/server/internal/clock"
	"arribo/server/test/testbinary"
	"arribo/server/test/testserver"
)

const (
	replicaCount   = 2
	rateRefreshJob = "refresh-exchange-rate"
	// waitTimeout only ends a test that would otherwise hang.
	waitTimeout = 90 * time.Second
)

type service string

const (
	postgresService service = "PostgreSQL"
	redisService    service = "Redis"
	s3Service       service = "S3"
	smtpService     service = "SMTP"
	sunatService    service = "SUNAT"
	dhlService      service = "DHL"
)

// cluster is a set of replicas that reach every service through a proxy.
type cluster struct {
	replicas    []*testbinary.Replica
	proxies     map[service]*proxy
	standIns    *standins.Set
	redis       *redisServer
	environment map[string]string
}

func startCluster(t *testing.T) *cluster {
	t.Helper()
	c := startServices(t)
	c.startReplicas(t)
	c.waitForRateRefresh(t, "job completed")
	return c
}

func startServices(t *testing.T) *cluster {
	t.Helper()
	standIns := testserver.StartStandIns(t, clock.System{}, "https://arribo.example")
	c := &cluster{proxies: map[service]*proxy{}, standIns: standIns, redis: startRedisServer(t), environment: maps.Clone(standIns.Environment)}
	c.environment["REDIS_URL"] = "redis://" + c.redis.address

	for proxied, variable := range map[service]string{
		postgresService: "DATABASE_URL",
		redisService:    "REDIS_URL",
		s3Service:       "S3_ENDPOINT",
		sunatService:    "SUNAT_RATE_URL",
		dhlService:      "DHL_API_URL",
	} {
		serviceURL, err := url.Parse(c.environment[variable])
		require.NoError(t, err)
		// Only DATABASE_URL can omit its port.
		c.proxies[proxied] = startProxy(t, net.JoinHostPort(serviceURL.Hostname(), cmp.Or(serviceURL.Port(), "5432")))
		serviceURL.Host = c.proxies[proxied].address
		c.environment[variable] = serviceURL.String()
	}
	c.proxies[smtpService] = startProxy(t, net.JoinHostPort(c.environment["SMTP_HOST"], c.environment["SMTP_PORT"]))
	c.environment["SMTP_HOST"], c.environment["SMTP_PORT"], _ = strings.Cut(c.proxies[smtpService].address, ":")
	return c
}

func (c *cluster) startReplicas(t *testing.T) {
	t.Helper()
	for range replicaCount {
		c.replicas = append(c.replicas, testbinary.Start(t, c.environment))
	}
}

// enqueueRateRefresh runs the job without waiting for its next interval.
func (c *cluster) enqueueRateRefresh(t *testing.T) {
	t.Helper()
	_, err := asynq.NewClientFromRedisClient(c.redis.client).Enqueue(asynq.NewTask(rateRefreshJob, nil))
	require.NoError(t, err)
}

func (c *cluster) waitForRateRefresh(t *testing.T, logMessage string) {
	t.Helper()
	waitUntil(t, "a replica logs "+logMessage, func() bool { return c.countJobLogLines(t, logMessage, rateRefreshJob) > 0 })
}

func (c *cluster) countJobLogLines(t *testing.T, logMessage, jobName string) int {
	t.Helper()
	lineCount := 0
	for _, replica := range c.replicas {
		lineCount += strings.Count(replica.ReadLogs(t), `"msg":"`+logMessage+`","job":"`+jobName+`"`)
	}
	return lineCount
}

func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, waitTimeout, 100*time.Millisecond, "timeout waiting until %s", description)
}
