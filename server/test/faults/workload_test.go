//go:build faults

package faults

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"arribo/server/api"
	"arribo/server/dev/fakedhl"
	"arribo/server/dev/fakesmtp"
	"arribo/server/test/testimage"
	"arribo/server/test/testserver"
)

const (
	storeUsername   = "tienda-de-prueba"
	requestInterval = 400 * time.Millisecond

	// An outcome is one of these two or the error code of the response.
	succeeded  api.ErrorCode = "succeeded"
	noResponse api.ErrorCode = "no response"
)

type operation string

const (
	checkReadiness     operation = "check readiness"
	readRate           operation = "read rate"
	readRateHistory    operation = "read rate history"
	readCachedShipment operation = "read cached shipment"
	readStorePage      operation = "read store page"
	readPhoto          operation = "read photo"
	lookUpShipment     operation = "look up shipment"
	requestCode        operation = "request sign-in code"
	createProduct      operation = "create product"
	uploadPhoto        operation = "upload photo"
)

type result struct {
	operation    operation
	replicaIndex int
	startTime    time.Time
	outcome      api.ErrorCode
	request      testserver.Request
	response     testserver.Response
}

// workload repeats every operation on every replica, each with one request in flight.
type workload struct {
	seller     testserver.Seller
	mailServer *fakesmtp.Server
	// stop waits for the requests in flight.
	stop func()

	mutex   sync.Mutex
	results []result
}

func startWorkload(t *testing.T, c *cluster) *workload {
	t.Helper()
	seller := testserver.SignIn(t, c.replicas[0].Client, c.standIns.SMTP, "seller@example.com")
	seller.SaveStore(t, testserver.NewStoreInput(storeUsername))

	ctx, cancel := context.WithCancel(t.Context())
	var workers sync.WaitGroup
	load := &workload{seller: seller, mailServer: c.standIns.SMTP, stop: func() {
		cancel()
		workers.Wait()
	}}
	t.Cleanup(load.stop)

	var sequence atomic.Int64
	for name, buildRequest := range newRequestBuilders(t, seller) {
		for replicaIndex, replica := range c.replicas {
			workers.Go(func() {
				for ; ctx.Err() == nil; time.Sleep(requestInterval) {
					startTime, request := time.Now(), buildRequest(sequence.Add(1))
					response, err := replica.Do(t.Context(), request)
					load.recordResult(result{name, replicaIndex, startTime, getOutcome(response, err), request, response})
				}
			})
		}
	}
	return load
}

func newRequestBuilders(t *testing.T, seller testserver.Seller) map[operation]func(sequence int64) testserver.Request {
	t.Helper()
	repeatRequest := func(request testserver.Request) func(int64) testserver.Request {
		return func(int64) testserver.Request { return request }
	}
	return map[operation]func(int64) testserver.Request{
		checkReadiness:     repeatRequest(testserver.Request{Path: "/readyz"}),
		readRate:           repeatRequest(testserver.Request{Path: "/rates/latest"}),
		readRateHistory:    repeatRequest(testserver.Request{Path: "/rates/history"}),
		readCachedShipment: repeatRequest(testserver.Request{Path: "/shipments/" + fakedhl.InTransitNumber}),
		readStorePage:      repeatRequest(testserver.Request{Path: "/@" + storeUsername}),
		readPhoto:          repeatRequest(newPhotoRequest(seller, seller.UploadPhoto(t))),
		uploadPhoto:        repeatRequest(seller.NewUploadRequest(t, testimage.EncodeJPEG(t, testimage.DrawMarked(80, 60)))),
		// Each number is new, so that the lookup reaches DHL instead of the cache.
		lookUpShipment: func(sequence int64) testserver.Request {
			return testserver.Request{Path: fmt.Sprintf("/shipments/JD%010d", sequence)}
		},
		requestCode: func(sequence int64) testserver.Request {
			return testserver.NewCodeRequest(fmt.Sprintf("visitor-%d@example.com", sequence))
		},
		createProduct: func(sequence int64) testserver.Request {
			request := seller.NewRequest(http.MethodPost, "/products", api.ProductInput{Name: fmt.Sprint("Polo ", sequence), PricePen: "39.90"})
			request.Header = http.Header{"Idempotency-Key": {fmt.Sprint(sequence)}}
			return request
		},
	}
}

func newPhotoRequest(seller testserver.Seller, photo api.Photo) testserver.Request {
	return seller.NewRequest(http.MethodGet, fmt.Sprintf("/photos/%s/large", photo.ID), nil)
}

func getOutcome(response testserver.Response, err error) api.ErrorCode {
	var body api.Error
	switch {
	case err != nil:
		return noResponse
	case response.Status < http.StatusMultipleChoices:
		return succeeded
	case json.Unmarshal(response.Body, &body) == nil:
		return body.Code
	case response.Status == http.StatusServiceUnavailable && bytes.Contains(response.Body, []byte("No pudimos cargar la tienda")):
		// A store page reports the failure in HTML.
		return api.ErrorCodeServiceUnavailable
	default:
		return api.ErrorCode(http.StatusText(response.Status))
	}
}

func (w *workload) recordResult(completed result) {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	w.results = append(w.results, completed)
}

func (w *workload) listResults(name operation) []result {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(w.results), func(completed result) bool { return completed.operation != name })
}
