package httpapi_test

import (
	"image"
	"net/http"
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/api"
	"arribo/server/internal/photo"
	"arribo/server/test/testimage"
	"arribo/server/test/testserver"
)

func encodeSmallJPEG(t *testing.T) []byte {
	t.Helper()
	return testimage.EncodeJPEG(t, testimage.DrawMarked(80, 60))
}

func fillPhotoQuota(t *testing.T, server *testserver.Server, remainingCount int) {
	t.Helper()
	require.NoError(t, server.DB.Exec(`INSERT INTO photos (id, owner_id, width, height)
		SELECT gen_random_uuid(), accounts.id, 1, 1 FROM accounts, generate_series(1, ?)`, photo.MaxPhotosPerAccount-remainingCount).Error)
}

func TestRotatedJPEGWithGPSTagsIsServedUprightAndUntagged(t *testing.T) {
	server, owner := startWithOwner(t)
	const rotateClockwise = 6
	file := testimage.AddEXIF(t, encodeSmallJPEG(t), rotateClockwise)

	uploaded := testserver.DecodeJSON[api.Photo](t, server.Send(t, owner.NewUploadRequest(t, file)))

	served := owner.Send(t, http.MethodGet, strings.TrimPrefix(uploaded.URL, server.URL), nil).Body
	large := testimage.DecodeJPEG(t, served)
	assert.Equal(t, image.Pt(60, 80), large.Bounds().Size())
	assert.Equal(t, testimage.TopRight, testimage.FindMarkedCorner(large))
	assert.NotContains(t, string(served), "Exif")
}

func TestUploadNamesUnsupportedFormatDespiteFileName(t *testing.T) {
	server, owner := startWithOwner(t)

	response := server.Send(t, owner.NewUploadRequest(t, []byte(testimage.HEICHeader)))

	body := testserver.RequireError(t, response, http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedPhotoFormat)
	assert.Equal(t, new("HEIC"), body.PhotoFormat)
}

func TestUploadOfTruncatedFileStoresNothing(t *testing.T) {
	server, owner := startWithOwner(t)
	file := encodeSmallJPEG(t)

	response := server.Send(t, owner.NewUploadRequest(t, file[:len(file)-100]))

	testserver.RequireError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidPhoto)
	assert.Zero(t, countTableRows(t, server, "photos"))
}

func TestUploadLimitsFileToTenMegabytes(t *testing.T) {
	server, owner := startWithOwner(t)
	padded := slices.Concat(encodeSmallJPEG(t), make([]byte, 10<<20))

	atLimit := server.Send(t, owner.NewUploadRequest(t, padded[:10<<20]))
	pastLimit := server.Send(t, owner.NewUploadRequest(t, padded[:10<<20+1]))

	assert.Equal(t, http.StatusCreated, atLimit.Status)
	testserver.RequireError(t, pastLimit, http.StatusRequestEntityTooLarge, api.ErrorCodePhotoTooLarge)
}

func TestUploadRequiresFilePart(t *testing.T) {
	server, owner := startWithOwner(t)
	request := owner.NewUploadRequest(t, encodeSmallJPEG(t))
	request.Body = []byte(strings.Replace(string(request.Body), `name="file"`, `name="image"`, 1))

	requireInvalidField(t, server.Send(t, request), "file", api.FieldErrorCodeRequired)
}

func TestUploadLeavesNoTemporaryFile(t *testing.T) {
	_, owner := startWithOwner(t)
	temporaryDirectory := t.TempDir()
	t.Setenv("TMPDIR", temporaryDirectory)

	owner.UploadPhoto(t)

	entries, err := os.ReadDir(temporaryDirectory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}

func TestPhotoQuotaHoldsUnderConcurrentUploads(t *testing.T) {
	server, owner := startWithOwner(t)
	fillPhotoQuota(t, server, 2)

	statusCounts := server.SendConcurrently(t, 10, func(int) testserver.Request { return owner.NewUploadRequest(t, encodeSmallJPEG(t)) })

	assert.Equal(t, map[int]int{http.StatusCreated: 2, http.StatusConflict: 8}, statusCounts)
}

func TestUploadReportsUnavailableStorage(t *testing.T) {
	server, owner := startWithOwner(t)
	server.StandIns.S3.SetUnavailable(true)

	response := server.Send(t, owner.NewUploadRequest(t, encodeSmallJPEG(t)))

	testserver.RequireError(t, response, http.StatusServiceUnavailable, api.ErrorCodeStorageUnavailable)
}

func TestFailedUploadDoesNotCountTowardQuota(t *testing.T) {
	server, owner := startWithOwner(t)
	fillPhotoQuota(t, server, 1)
	request := owner.NewUploadRequest(t, encodeSmallJPEG(t))
	server.StandIns.S3.SetUnavailable(true)
	server.Send(t, request)
	server.StandIns.S3.SetUnavailable(false)

	assert.Equal(t, http.StatusCreated, server.Send(t, request).Status)
}
