package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/api"
	"arribo/server/internal/photo"
	"arribo/server/test/testserver"
)

func countBucketObjects(t *testing.T, server *testserver.Server) int {
	t.Helper()
	objectCount, err := server.StandIns.S3.CountObjects()
	require.NoError(t, err)
	return objectCount
}

func purgePhotosAfter(t *testing.T, server *testserver.Server, delay time.Duration) {
	t.Helper()
	server.Clock.Advance(delay)
	server.RunJob(t, "purge-photos")
}

func assertStoredPhotoCount(t *testing.T, server *testserver.Server, expectedCount int) {
	t.Helper()
	assert.Equal(t, expectedCount, countTableRows(t, server, "photos"))
	assert.Equal(t, expectedCount*len(photo.Sizes), countBucketObjects(t, server))
}

func TestPurgeKeepsUnattachedPhotoForOneDay(t *testing.T) {
	for age, expectedCount := range map[time.Duration]int{24*time.Hour - time.Second: 1, 24 * time.Hour: 0} {
		t.Run(age.String(), func(t *testing.T) {
			server, owner := startWithOwner(t)
			owner.UploadPhoto(t)

			purgePhotosAfter(t, server, age)

			assertStoredPhotoCount(t, server, expectedCount)
		})
	}
}

func TestPurgeKeepsLogoAndProductPhotoOfUnpublishedStore(t *testing.T) {
	server, owner := startWithOwner(t)
	input := newUnpublishedStoreInput(ownerUsername)
	input.LogoPhotoID = new(owner.UploadPhoto(t).ID)
	owner.SaveStore(t, input)
	createProductWithPhoto(t, owner)

	purgePhotosAfter(t, server, 365*24*time.Hour)

	assertStoredPhotoCount(t, server, 2)
}

func TestPurgeDeletesPhotoOfDeletedProduct(t *testing.T) {
	server, owner := startWithPublishedStore(t)
	product, _ := createProductWithPhoto(t, owner)
	owner.Send(t, http.MethodDelete, "/products/"+product.ID.String(), nil)

	purgePhotosAfter(t, server, photo.PurgeGracePeriod)

	assertStoredPhotoCount(t, server, 0)
}

func TestPurgeDeletesPhotosOfDeletedStore(t *testing.T) {
	server, owner := startWithPublishedStore(t)
	createProductWithPhoto(t, owner)
	owner.Send(t, http.MethodDelete, "/store", nil)

	purgePhotosAfter(t, server, photo.PurgeGracePeriod)

	assertStoredPhotoCount(t, server, 0)
}

func TestPurgeKeepsPhotoThatAnotherProductStillUses(t *testing.T) {
	server, owner := startWithPublishedStore(t)
	product, _ := createProductWithPhoto(t, owner)
	owner.CreateProduct(t, newProductInput(product.Photos...))
	owner.UpdateProduct(t, product.ID, api.ProductChanges{Photos: &api.PhotoIds{}})

	purgePhotosAfter(t, server, photo.UploadRetention)

	assertStoredPhotoCount(t, server, 1)
}
