//go:build faults

package faults

import (
	"fmt"
	"maps"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"

	"arribo/server/api"
	"arribo/server/test/testserver"
)

var faultModes = []proxyMode{disconnected, unresponsive}

// failuresByService omits SUNAT, which only a job calls.
var failuresByService = map[service]outcomes{
	postgresService: failEveryOperation(api.ErrorCodeServiceUnavailable),
	redisService:    nil,
	s3Service:       {readPhoto: api.ErrorCodeStorageUnavailable, uploadPhoto: api.ErrorCodeStorageUnavailable},
	smtpService:     {requestCode: api.ErrorCodeMailUnavailable},
	dhlService:      {lookUpShipment: api.ErrorCodeTrackingUnavailable},
}

func TestOutageFailsOnlyDependentOperationsAndEndsWithoutARestart(t *testing.T) {
	for interrupted, failures := range failuresByService {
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

func TestRemainingReplicaRecoversFromEachOutageInTurn(t *testing.T) {
	c := startCluster(t)
	load := startWorkload(t, c)
	load.waitUntilHealthy(t)
	c.replicas[1].Stop(t, syscall.SIGKILL)
	waitForFailures := func(failures outcomes) {
		load.waitForFailuresByReplica(t, [replicaCount]outcomes{failures, failEveryOperation(noResponse)})
	}

	for _, interrupted := range []service{postgresService, redisService, s3Service, smtpService, sunatService, dhlService} {
		c.proxies[interrupted].setMode(disconnected)
		c.enqueueRateRefresh(t)
		waitForFailures(failuresByService[interrupted])
		c.proxies[interrupted].setMode(forwarding)
		waitForFailures(nil)
	}

	load.stop()
	load.assertAcknowledgedWritesExist(t)
	load.assertRetriesCreateNoDuplicate(t)
}

func TestPagesAndRatesAreServedWithPostgreSQLAlone(t *testing.T) {
	c := startCluster(t)
	load := startWorkload(t, c)
	load.waitUntilHealthy(t)

	failures := outcomes{}
	for _, interrupted := range []service{redisService, s3Service, smtpService, sunatService, dhlService} {
		c.proxies[interrupted].setMode(unresponsive)
		maps.Copy(failures, failuresByService[interrupted])
	}

	load.waitForFailures(t, failures)
	// The verification reads the acknowledged photos back.
	c.proxies[s3Service].setMode(forwarding)
	load.stopAndVerify(t, failures)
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
