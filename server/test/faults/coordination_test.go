//go:build faults

package faults

import (
	"strings"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"

	"arribo/server/test/testserver"
)

func TestScheduledJobRunsOnceAcrossReplicas(t *testing.T) {
	const interval = 30 * time.Minute
	firstInterval := time.Now().Truncate(interval)
	c := startCluster(t)
	inspector := asynq.NewInspectorFromRedisClient(c.redis.client)

	waitUntil(t, "both workers have started and the queue is empty", func() bool {
		workers, _ := inspector.Servers()
		queue, err := inspector.GetQueueInfo("default")
		return err == nil && len(workers) == replicaCount && queue.Pending+queue.Active == 0
	})

	intervalCount := 1 + int(time.Since(firstInterval)/interval)
	assert.LessOrEqual(t, c.standIns.SUNAT.CountRequests(), intervalCount)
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
	waitUntil(t, "every replica is subscribed to Redis", func() bool {
		return strings.Count(c.redis.client.ClientList(t.Context()).Val(), " psub=1 ") == replicaCount
	})
	c.standIns.SUNAT.SetRate(sell, sell)
	c.enqueueRateRefresh(t)
}
