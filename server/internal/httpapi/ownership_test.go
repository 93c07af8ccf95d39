package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"arribo/server/api"
	"arribo/server/internal/photo"
	"arribo/server/test/testserver"
)

func signInOtherOwner(t *testing.T, server *testserver.Server) testserver.Seller {
	t.Helper()
	other := server.SignIn(t, otherEmail)
	other.SaveStore(t, testserver.NewStoreInput("other-store"))
	return other
}

func TestAnotherOwnersProductOrPhotoIsNotFound(t *testing.T) {
	server, owner := startWithPublishedStore(t)
	photoID := owner.UploadPhoto(t).ID
	product := owner.CreateProduct(t, newProductInput())
	other := signInOtherOwner(t, server)
	otherProduct := other.CreateProduct(t, newProductInput())
	storeWithLogo := testserver.NewStoreInput("other-store")
	storeWithLogo.LogoPhotoID = &photoID

	for name, request := range map[string]testserver.Request{
		"update product":           other.NewRequest(http.MethodPatch, "/products/"+product.ID.String(), api.ProductChanges{Stock: new(0)}),
		"delete product":           other.NewRequest(http.MethodDelete, "/products/"+product.ID.String(), nil),
		"read photo":               other.NewRequest(http.MethodGet, photo.BuildPath(photoID, photo.SizeLarge), nil),
		"use photo as logo":        other.NewRequest(http.MethodPut, "/store", storeWithLogo),
		"use photo in new product": other.NewRequest(http.MethodPost, "/products", newProductInput(photoID)),
		"add photo to product": other.NewRequest(http.MethodPatch, "/products/"+otherProduct.ID.String(),
			api.ProductChanges{Photos: &api.PhotoIds{photoID}}),
	} {
		t.Run(name, func(t *testing.T) {
			testserver.RequireError(t, server.Send(t, request), http.StatusNotFound, api.ErrorCodeNotFound)

			assert.Equal(t, []api.Product{product}, owner.ListProducts(t))
			assert.Equal(t, []api.Product{otherProduct}, other.ListProducts(t))
		})
	}
}

func TestAccountWithoutStoreCannotChangeProduct(t *testing.T) {
	server, owner := startWithPublishedStore(t)
	product := owner.CreateProduct(t, newProductInput())

	response := server.SignIn(t, otherEmail).Send(t, http.MethodDelete, "/products/"+product.ID.String(), nil)

	testserver.RequireError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestAccountWithoutStoreGetsStoreNotFound(t *testing.T) {
	server, _ := startWithPublishedStore(t)
	other := server.SignIn(t, otherEmail)

	for _, request := range []testserver.Request{
		other.NewRequest(http.MethodGet, "/store", nil),
		other.NewRequest(http.MethodDelete, "/store", nil),
		other.NewRequest(http.MethodGet, "/products", nil),
		other.NewRequest(http.MethodPost, "/products", newProductInput()),
	} {
		t.Run(request.Method+" "+request.Path, func(t *testing.T) {
			testserver.RequireError(t, server.Send(t, request), http.StatusNotFound, api.ErrorCodeStoreNotFound)
		})
	}
}

func TestDeleteAccountKeepsOtherOwnersData(t *testing.T) {
	server, owner := startWithPublishedStore(t)
	product := owner.CreateProduct(t, newProductInput(owner.UploadPhoto(t).ID))

	signInOtherOwner(t, server).Send(t, http.MethodDelete, "/account", nil)

	assert.Equal(t, []api.Product{product}, owner.ListProducts(t))
}
