package httpapi_test

import (
	"context"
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

func TestCanceledPhotoDownloadIsNotLoggedAsAServerFailure(t *testing.T) {
	ctx, cancelRequest := context.WithCancel(t.Context())
	storage := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		if request.Method == http.MethodGet {
			cancelRequest()
			<-request.Context().Done()
		}
	}))
	defer storage.Close()
	server := testserver.Start(t, testserver.WithVariable("S3_ENDPOINT", storage.URL))
	owner := server.SignIn(t, "owner@example.com")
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
