//go:build faults

package faults

import (
	"cmp"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/api"
	"arribo/server/test/testserver"
)

type outcomes map[operation]api.ErrorCode

var healthyOutcomes = outcomes{
	checkReadiness:     succeeded,
	readRate:           succeeded,
	readRateHistory:    succeeded,
	readCachedShipment: succeeded,
	readStorePage:      succeeded,
	readPhoto:          succeeded,
	lookUpShipment:     api.ErrorCodeShipmentNotFound,
	requestCode:        succeeded,
	createProduct:      succeeded,
	uploadPhoto:        succeeded,
}

func failEveryOperation(outcome api.ErrorCode) outcomes {
	failures := outcomes{}
	for name := range healthyOutcomes {
		failures[name] = outcome
	}
	return failures
}

func (w *workload) waitUntilHealthy(t *testing.T) {
	t.Helper()
	w.waitForFailures(t, nil)
}

func (w *workload) waitForFailures(t *testing.T, failures outcomes) {
	t.Helper()
	w.waitForFailuresByReplica(t, [replicaCount]outcomes{failures, failures})
}

// waitForFailuresByReplica waits until, among the requests that start from now on, each operation's
// newest outcome is its listed failure, or its healthy outcome when none is listed.
func (w *workload) waitForFailuresByReplica(t *testing.T, failuresByReplica [replicaCount]outcomes) {
	t.Helper()
	startTime := time.Now()
	require.EventuallyWithT(t, func(collect *assert.CollectT) {
		for name, healthyOutcome := range healthyOutcomes {
			var newestOutcomes [replicaCount]api.ErrorCode
			for _, completed := range w.listResults(name) {
				if completed.startTime.After(startTime) {
					newestOutcomes[completed.replicaIndex] = completed.outcome
				}
			}
			for index, failures := range failuresByReplica {
				assert.Equal(collect, cmp.Or(failures[name], healthyOutcome), newestOutcomes[index], "%s on replica %d", name, index)
			}
		}
	}, waitTimeout, requestInterval)
}

// assertNoOtherFailure checks every request of the run, including those in flight when the fault began.
func (w *workload) assertNoOtherFailure(t *testing.T, failuresByReplica [replicaCount]outcomes) {
	t.Helper()
	for name, healthyOutcome := range healthyOutcomes {
		for _, completed := range w.listResults(name) {
			allowedOutcomes := []api.ErrorCode{healthyOutcome, failuresByReplica[completed.replicaIndex][name]}
			assert.Contains(t, allowedOutcomes, completed.outcome, "%s on replica %d", name, completed.replicaIndex)
		}
	}
}

func (w *workload) assertAcknowledgedWritesExist(t *testing.T) {
	t.Helper()
	storedProducts := w.seller.ListProducts(t)
	for _, completed := range w.listResults(createProduct) {
		if completed.outcome == succeeded {
			assert.Contains(t, storedProducts, testserver.DecodeJSON[api.Product](t, completed.response))
		}
	}
	for _, completed := range w.listResults(uploadPhoto) {
		if completed.outcome == succeeded {
			request := newPhotoRequest(w.seller, testserver.DecodeJSON[api.Photo](t, completed.response))
			assert.Equal(t, http.StatusOK, w.seller.Client.Send(t, request).Status)
		}
	}
	for _, completed := range w.listResults(requestCode) {
		if completed.outcome == succeeded {
			email := completed.request.JSON.(api.SignInCodeRequest).Email
			request := testserver.NewVerifyRequest(email, testserver.ReadSignInCode(t, w.mailServer, email))
			assert.Equal(t, http.StatusOK, w.seller.Client.Send(t, request).Status)
		}
	}
}

// assertRetriesCreateNoDuplicate repeats the failed creates, some of which may have been committed.
func (w *workload) assertRetriesCreateNoDuplicate(t *testing.T) {
	t.Helper()
	attempts := w.listResults(createProduct)
	for _, completed := range attempts {
		if completed.outcome != succeeded {
			assert.Equal(t, http.StatusCreated, w.seller.Client.Send(t, completed.request).Status)
		}
	}
	assert.Len(t, w.seller.ListProducts(t), len(attempts))
}

func (w *workload) stopAndVerify(t *testing.T, failures outcomes) {
	t.Helper()
	w.stopAndVerifyByReplica(t, [replicaCount]outcomes{failures, failures})
}

// stopAndVerifyByReplica ends the workload and checks its whole history.
func (w *workload) stopAndVerifyByReplica(t *testing.T, failuresByReplica [replicaCount]outcomes) {
	t.Helper()
	w.stop()
	w.assertNoOtherFailure(t, failuresByReplica)
	w.assertAcknowledgedWritesExist(t)
	w.assertRetriesCreateNoDuplicate(t)
}
