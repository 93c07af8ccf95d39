package httpapi_test

import (
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/photo"
	"arribo/server/test/testdatabase"
	"arribo/server/test/testserver"
)

// waitForLoggedStatus returns the status in the request log's first line about route.
func waitForLoggedStatus(t *testing.T, server *testserver.Server, route string) string {
	t.Helper()
	pattern := regexp.MustCompile(`"route":"` + regexp.QuoteMeta(route) + `","status":(\d+)`)
	require.Eventually(t, func() bool { return pattern.MatchString(server.ReadLogs()) }, time.Minute, time.Millisecond)
	return pattern.FindStringSubmatch(server.ReadLogs())[1]
}

// startWithCancelingStorage returns a context that ends when the server calls S3 with method.
func startWithCancelingStorage(t *testing.T, method string) (context.Context, *testserver.Server) {
	t.Helper()
	ctx, cancelRequest := context.WithCancel(t.Context())
	storage := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		// net/http detects a disconnection only after the body has been read.
		_, _ = io.Copy(io.Discard, request.Body)
		if request.Method == method {
			cancelRequest()
			<-request.Context().Done()
		}
	}))
	t.Cleanup(storage.Close)
	return ctx, testserver.Start(t, testserver.WithVariable("S3_ENDPOINT", storage.URL))
}

func TestCanceledUploadDoesNotCountTowardQuota(t *testing.T) {
	ctx, server := startWithCancelingStorage(t, http.MethodPut)

	_, err := server.Do(ctx, server.SignIn(t, ownerEmail).NewUploadRequest(t, encodeSmallJPEG(t)))

	require.ErrorIs(t, err, context.Canceled)
	waitForLoggedStatus(t, server, "/photos")
	var record photo.Photo
	require.NoError(t, server.DB.Take(&record).Error)
	assert.Nil(t, record.OwnerID)
}

func TestCanceledPhotoDownloadIsNotLoggedAsAServerFailure(t *testing.T) {
	ctx, server := startWithCancelingStorage(t, http.MethodGet)
	owner := server.SignIn(t, ownerEmail)
	path := photo.BuildPath(owner.UploadPhoto(t).ID, photo.SizeLarge)

	_, err := server.Do(ctx, owner.NewRequest(http.MethodGet, path, nil))

	require.ErrorIs(t, err, context.Canceled)
	assert.Equal(t, "499", waitForLoggedStatus(t, server, "/photos/:id/:size"))
}

func TestCanceledStorePageRequestIsNotLoggedAsAServerFailure(t *testing.T) {
	server := testserver.Start(t)
	tx := server.DB.Begin()
	defer tx.Rollback()
	require.NoError(t, tx.Exec("LOCK TABLE stores").Error)
	ctx, cancelRequest := context.WithCancel(t.Context())
	go func() { _, _ = server.Do(ctx, testserver.Request{Path: "/@tecno-sur"}) }()
	testdatabase.WaitForBlockedQuery(t, server.DB)

	cancelRequest()

	assert.Equal(t, "499", waitForLoggedStatus(t, server, "/@:username"))
}
