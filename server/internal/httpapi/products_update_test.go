package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/api"
	"arribo/server/test/testserver"
)

func createProductFromQuote(t *testing.T, owner testserver.Seller) api.Product {
	t.Helper()
	input := newProductInput(owner.UploadPhoto(t).ID)
	input.Description = new("Con estuche")
	input.SourceQuoteID = new(uuid.New())
	return owner.CreateProduct(t, input)
}

func TestUpdateProductKeepsAbsentFields(t *testing.T) {
	_, owner := startWithPublishedStore(t)
	expected := createProductFromQuote(t, owner)

	updated := owner.UpdateProduct(t, expected.ID, api.ProductChanges{Stock: new(9)})

	expected.Stock = 9
	assert.Equal(t, expected, updated)
	assert.Equal(t, []api.Product{expected}, owner.ListProducts(t))
}

func TestUpdateProductPersistsZeroValues(t *testing.T) {
	_, owner := startWithPublishedStore(t)
	product := createProductFromQuote(t, owner)

	owner.UpdateProduct(t, product.ID, api.ProductChanges{
		Description: new(""), PricePen: new("0"), Stock: new(0), Visible: new(false),
		Photos: &api.PhotoIds{}, SourceQuoteID: nullable.NewNullNullable[uuid.UUID](),
	})

	expected := api.Product{ID: product.ID, StoreID: product.StoreID, Name: product.Name, PricePen: "0.00", Photos: api.PhotoIds{}}
	assert.Equal(t, []api.Product{expected}, owner.ListProducts(t))
}

func TestUpdateProductChangesCover(t *testing.T) {
	_, owner := startWithPublishedStore(t)
	firstID, secondID := owner.UploadPhoto(t).ID, owner.UploadPhoto(t).ID
	product := owner.CreateProduct(t, newProductInput(firstID, secondID))

	owner.UpdateProduct(t, product.ID, api.ProductChanges{Photos: &api.PhotoIds{secondID, firstID}})

	assert.Equal(t, api.PhotoIds{secondID, firstID}, owner.ListProducts(t)[0].Photos)
}

func TestUpdateProductRejectsZeroPriceOfVisibleProduct(t *testing.T) {
	_, owner := startWithPublishedStore(t)
	product := owner.CreateProduct(t, newProductInput())

	response := owner.Send(t, http.MethodPatch, "/products/"+product.ID.String(), api.ProductChanges{PricePen: new("0")})

	requireInvalidField(t, response, "pricePen", api.FieldErrorCodePriceRequired)
}

func TestUpdateProductRejectsShowingUnpricedProduct(t *testing.T) {
	_, owner := startWithPublishedStore(t)
	product := owner.CreateProduct(t, api.ProductInput{Name: "Cable", PricePen: "0"})

	response := owner.Send(t, http.MethodPatch, "/products/"+product.ID.String(), api.ProductChanges{Visible: new(true)})

	requireInvalidField(t, response, "pricePen", api.FieldErrorCodePriceRequired)
}

func TestConcurrentUpdatesOfDifferentFieldsAllPersist(t *testing.T) {
	server, owner := startWithPublishedStore(t)
	expected := owner.CreateProduct(t, newProductInput())
	changes := []api.ProductChanges{{Name: new("Parlante")}, {Stock: new(1)}, {Visible: new(false)}, {PricePen: new("5.00")}}

	server.SendConcurrently(t, len(changes), func(index int) testserver.Request {
		return owner.NewRequest(http.MethodPatch, "/products/"+expected.ID.String(), changes[index])
	})

	expected.Name, expected.Stock, expected.Visible, expected.PricePen = "Parlante", 1, false, "5.00"
	assert.Equal(t, []api.Product{expected}, owner.ListProducts(t))
}

func TestDeleteProductRemovesOnlyThatProduct(t *testing.T) {
	_, owner := startWithPublishedStore(t)
	remaining := owner.CreateProduct(t, newProductInput())
	deleted := createProductFromQuote(t, owner)

	require.Equal(t, http.StatusNoContent, owner.Send(t, http.MethodDelete, "/products/"+deleted.ID.String(), nil).Status)

	assert.Equal(t, []api.Product{remaining}, owner.ListProducts(t))
}
