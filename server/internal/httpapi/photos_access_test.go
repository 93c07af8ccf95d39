package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/api"
	"arribo/server/internal/photo"
	"arribo/server/internal/storefront"
	"arribo/server/test/testimage"
	"arribo/server/test/testserver"
)

// createProductWithPhoto returns a visible product and the path of its photo.
func createProductWithPhoto(t *testing.T, owner testserver.Seller) (api.Product, string) {
	t.Helper()
	photoID := owner.UploadPhoto(t).ID
	return owner.CreateProduct(t, newProductInput(photoID)), photo.BuildPath(photoID, photo.SizeThumbnail)
}

func assertServedToOwnerAlone(t *testing.T, owner testserver.Seller, path string) {
	t.Helper()
	assert.Equal(t, http.StatusNotFound, owner.Client.Get(t, path).Status)
	assert.Equal(t, http.StatusOK, owner.Send(t, http.MethodGet, path, nil).Status)
}

func TestPhotoOfVisibleProductIsPublic(t *testing.T) {
	server, owner := startWithPublishedStore(t)
	_, path := createProductWithPhoto(t, owner)

	response := server.Get(t, path)

	assert.Equal(t, http.StatusOK, response.Status)
	assert.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
}

func TestPublicPhotoIsServedDespiteInvalidToken(t *testing.T) {
	server, owner := startWithPublishedStore(t)
	_, path := createProductWithPhoto(t, owner)

	assert.Equal(t, http.StatusOK, server.Send(t, testserver.Request{Path: path, Token: "expired"}).Status)
}

func TestPhotoIsNotCacheableBySharedCaches(t *testing.T) {
	server, owner := startWithPublishedStore(t)
	_, path := createProductWithPhoto(t, owner)

	header := server.Get(t, path).Header

	assert.Equal(t, "private, max-age=86400", header.Get("Cache-Control"))
	assert.Contains(t, header.Values("Vary"), "Authorization")
}

func TestUnattachedPhotoIsServedToOwnerAlone(t *testing.T) {
	_, owner := startWithPublishedStore(t)

	photoID := owner.UploadPhoto(t).ID

	assertServedToOwnerAlone(t, owner, photo.BuildPath(photoID, photo.SizePreview))
}

func TestPhotoOfHiddenProductIsServedToOwnerAlone(t *testing.T) {
	_, owner := startWithPublishedStore(t)
	product, path := createProductWithPhoto(t, owner)

	owner.UpdateProduct(t, product.ID, api.ProductChanges{Visible: new(false)})

	assertServedToOwnerAlone(t, owner, path)
}

func TestPhotoOfUnpublishedStoreIsServedToOwnerAlone(t *testing.T) {
	_, owner := startWithPublishedStore(t)
	_, path := createProductWithPhoto(t, owner)

	owner.SaveStore(t, newUnpublishedStoreInput(ownerUsername))

	assertServedToOwnerAlone(t, owner, path)
}

func TestPhotoOfSuspendedStoreIsServedToOwnerAlone(t *testing.T) {
	server, owner := startWithPublishedStore(t)
	_, path := createProductWithPhoto(t, owner)

	require.NoError(t, storefront.NewService(server.DB, server.Clock).SetSuspended(t.Context(), ownerUsername, true))

	assertServedToOwnerAlone(t, owner, path)
}

func TestLogoIsPublicOnlyWhileStoreIsPublished(t *testing.T) {
	server, owner := startWithOwner(t)
	input := testserver.NewStoreInput(ownerUsername)
	input.LogoPhotoID = new(owner.UploadPhoto(t).ID)
	path := photo.BuildPath(*input.LogoPhotoID, photo.SizeThumbnail)

	for isPublished, expectedStatus := range map[bool]int{true: http.StatusOK, false: http.StatusNotFound} {
		input.Published = &isPublished
		owner.SaveStore(t, input)

		assert.Equal(t, expectedStatus, server.Get(t, path).Status, "published: %t", isPublished)
	}
}

func TestGetPhotoReportsUnavailableStorageWithoutCaching(t *testing.T) {
	server, owner := startWithPublishedStore(t)
	_, path := createProductWithPhoto(t, owner)
	server.StandIns.S3.SetUnavailable(true)

	response := server.Get(t, path)

	testserver.RequireError(t, response, http.StatusServiceUnavailable, api.ErrorCodeStorageUnavailable)
	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestHeadOfPublicPhotoReturnsItsHeaders(t *testing.T) {
	server, owner := startWithPublishedStore(t)
	_, path := createProductWithPhoto(t, owner)

	response := server.Send(t, testserver.Request{Method: http.MethodHead, Path: path})

	assert.Equal(t, http.StatusOK, response.Status)
	assert.Equal(t, photo.ContentType, response.Header.Get("Content-Type"))
}

func TestPhotoStoredWithoutTheMediumSizeServesTheLargeOne(t *testing.T) {
	server, owner := startWithOwner(t)
	upload := owner.NewUploadRequest(t, testimage.EncodeJPEG(t, testimage.DrawMarked(1000, 100)))
	photoID := testserver.DecodeJSON[api.Photo](t, server.Send(t, upload)).ID
	require.NoError(t, server.DB.Exec("UPDATE photos SET has_medium_size = false").Error)

	response := owner.Send(t, http.MethodGet, photo.BuildPath(photoID, photo.SizeMedium), nil)

	assert.Equal(t, 1000, testimage.DecodeJPEG(t, response.Body).Bounds().Dx())
}
