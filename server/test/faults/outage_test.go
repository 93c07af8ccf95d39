//go:build faults

package faults

import (
	"fmt"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"

	"arribo/server/api"
	"arribo/server/test/testserver"
)

var faultModes = []proxyMode{disconnected, unresponsive}

func TestOutageFailsOnlyDependentOperationsAndEndsWithoutARestart(t *testing.T) {
	for interrupted, failures := range map[service]outcomes{
		postgresService: failEveryOperation(api.ErrorCodeServiceUnavailable),
		redisService:    nil,
		s3Service:       {readPhoto: api.ErrorCodeStorageUnavailable, uploadPhoto: api.ErrorCodeStorageUnavailable},
		smtpService:     {requestCode: api.ErrorCodeMailUnavailable},
		dhlService:      {lookUpShipment: api.ErrorCodeTrackingUnavailable},
	} {
		for _, mode := range faultModes {
			t.Run(fmt.Sprint(interrupted, " ", mode), func(t *testing.T) {
				c := startCluster(t)
				load := startWorkload(t, c)
				load.waitUntilHealthy(t)

				c.proxies[interrupted].setMode(mode)
				load.waitForFailures(t, failures)
				c.proxies[interrupted].setMode(forwarding)
				load.waitUntilHealthy(t)

				load.stopAndVerify(t, failures)
			})
		}
	}
}

func TestSUNATOutageKeepsTheStoredRateUntilItEnds(t *testing.T) {
	for _, mode := range faultModes {
		t.Run(string(mode), func(t *testing.T) {
			c := startCluster(t)
			load := startWorkload(t, c)
			getLatestRate := func() api.Rate { return testserver.DecodeJSON[api.Rate](t, c.replicas[0].Get(t, "/rates/latest")) }
			storedRate := getLatestRate()
			c.standIns.SUNAT.SetRate("3.572", "3.58")

			c.proxies[sunatService].setMode(mode)
			c.enqueueRateRefresh(t)
			c.waitForRateRefresh(t, "job failed")
			load.waitUntilHealthy(t)
			assert.Equal(t, storedRate, getLatestRate())

			c.proxies[sunatService].setMode(forwarding)
			waitUntil(t, "the job's retry stores the new rate", func() bool { return getLatestRate().Sell == "3.58" })
			load.stopAndVerify(t, nil)
		})
	}
}

func TestStoppedReplicaLosesNoAcknowledgedWrite(t *testing.T) {
	for signal, expectedExitCode := range map[syscall.Signal]int{syscall.SIGKILL: -1, syscall.SIGTERM: 0} {
		t.Run(signal.String(), func(t *testing.T) {
			c := startCluster(t)
			load := startWorkload(t, c)
			load.waitUntilHealthy(t)

			assert.Equal(t, expectedExitCode, c.replicas[1].Stop(t, signal))

			failuresByReplica := [replicaCount]outcomes{1: failEveryOperation(noResponse)}
			load.waitForFailuresByReplica(t, failuresByReplica)
			load.stopAndVerifyByReplica(t, failuresByReplica)
		})
	}
}

func TestReplicaStartsServesAndStopsWithoutRedis(t *testing.T) {
	for _, mode := range faultModes {
		t.Run(string(mode), func(t *testing.T) {
			c := startServices(t)
			c.proxies[redisService].setMode(mode)

			c.startReplicas(t)

			load := startWorkload(t, c)
			load.waitUntilHealthy(t)
			load.stopAndVerify(t, nil)
			assert.Zero(t, c.replicas[0].Stop(t, syscall.SIGTERM))
		})
	}
}
