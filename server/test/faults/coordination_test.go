//go:build faults

package faults

import (
	"strings"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"

	"arribo/server/api"
	"arribo/server/dev/fakedhl"
	"arribo/server/test/testserver"
)

func TestEachScheduledJobRunsOnceAcrossReplicas(t *testing.T) {
	const shortestInterval = 15 * time.Minute
	firstInterval := time.Now().Truncate(shortestInterval)
	c := startCluster(t)
	inspector := asynq.NewInspectorFromRedisClient(c.redis.client)

	waitUntil(t, "both workers have started and the queue is empty", func() bool {
		workers, _ := inspector.Servers()
		queue, err := inspector.GetQueueInfo("default")
		return err == nil && len(workers) == replicaCount && queue.Pending+queue.Active == 0
	})

	intervalCount := 1 + int(time.Since(firstInterval)/shortestInterval)
	for _, jobName := range []string{
		rateRefreshJob, "purge-photos", "purge-rate-limits", "purge-sessions", "purge-shipments", "purge-username-holds",
	} {
		runCount := c.countJobLogLines(t, "job completed", jobName)
		assert.Positive(t, runCount, jobName)
		assert.LessOrEqual(t, runCount, intervalCount, jobName)
	}
}

func TestRateIsRefreshedWhileRedisIsDown(t *testing.T) {
	for _, mode := range faultModes {
		t.Run(string(mode), func(t *testing.T) {
			c := startServices(t)
			c.proxies[redisService].setMode(mode)

			c.startReplicas(t)

			c.waitForRateRefresh(t, "job completed")
			assert.Positive(t, c.standIns.SUNAT.CountRequests())
		})
	}
}

func TestJobsReturnToTheQueueWhenRedisBecomesReachable(t *testing.T) {
	c := startServices(t)
	c.proxies[redisService].setMode(disconnected)
	c.startReplicas(t)
	c.waitForRateRefresh(t, "job not enqueued")

	c.proxies[redisService].setMode(forwarding)

	waitUntil(t, "a worker completes a queued job", func() bool {
		queue, err := asynq.NewInspectorFromRedisClient(c.redis.client).GetQueueInfo("default")
		return err == nil && queue.Completed > 0
	})
}

func TestLiveUpdateReachesTheClientsOfEveryReplica(t *testing.T) {
	c := startCluster(t)
	sockets := c.dialEveryReplica(t)

	c.changeSellRate(t, "3.58")

	for _, socket := range sockets {
		assert.EqualValues(t, "3.58", socket.ReadUpdate(t).Rate.Sell)
	}
}

func TestShipmentUpdateReachesASubscriberOfAnotherReplica(t *testing.T) {
	c := startCluster(t)
	socket := c.replicas[1].DialWebSocket(t)
	socket.Subscribe(t, api.LanguageEs, fakedhl.InTransitNumber)
	c.waitForRedisSubscriptions(t)

	expected := testserver.DecodeJSON[api.Shipment](t, c.replicas[0].Get(t, "/shipments/"+fakedhl.InTransitNumber))

	assert.Equal(t, &expected, socket.ReadUpdate(t).Shipment)
}

func TestLiveUpdatesResumeOnOpenSocketsAfterARedisRestart(t *testing.T) {
	c := startCluster(t)
	sockets := c.dialEveryReplica(t)
	c.redis.restartEmpty(t)

	c.changeSellRate(t, "3.58")

	for _, socket := range sockets {
		assert.EqualValues(t, "3.58", socket.ReadUpdate(t).Rate.Sell)
	}
}

func (c *cluster) dialEveryReplica(t *testing.T) []*testserver.WebSocket {
	t.Helper()
	var sockets []*testserver.WebSocket
	for _, replica := range c.replicas {
		sockets = append(sockets, replica.DialWebSocket(t))
	}
	return sockets
}

// changeSellRate makes one of the replicas read and publish a new rate.
func (c *cluster) changeSellRate(t *testing.T, sell string) {
	t.Helper()
	c.waitForRedisSubscriptions(t)
	c.standIns.SUNAT.SetRate(sell, sell)
	c.enqueueRateRefresh(t)
}

func (c *cluster) waitForRedisSubscriptions(t *testing.T) {
	t.Helper()
	waitUntil(t, "every replica is subscribed to Redis", func() bool {
		return strings.Count(c.redis.client.ClientList(t.Context()).Val(), " psub=1 ") == replicaCount
	})
}
