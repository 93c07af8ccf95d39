package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/api"
	"arribo/server/test/testserver"
)

func newIdempotentCreateRequest(seller testserver.Seller, input api.ProductInput) testserver.Request {
	request := seller.NewRequest(http.MethodPost, "/products", input)
	request.Header = http.Header{"Idempotency-Key": {"repeated-key"}}
	return request
}

func TestCreateProductStoresEveryField(t *testing.T) {
	_, owner := startWithPublishedStore(t)
	photoIDs := api.PhotoIds{owner.UploadPhoto(t).ID, owner.UploadPhoto(t).ID}
	quoteID := uuid.New()

	created := owner.CreateProduct(t, api.ProductInput{
		Name: " Polo H&M #2 + envío ", Description: new("<script>\r\nTalla M\x00\n"), PricePen: "49.9",
		Stock: new(3), Photos: &photoIDs, Visible: new(false), SourceQuoteID: &quoteID,
	})

	expected := api.Product{
		ID: created.ID, StoreID: owner.GetStore(t).ID,
		Name: "Polo H&M #2 + envío", Description: "<script>\nTalla M", PricePen: "49.90",
		Stock: 3, Photos: photoIDs, Visible: false, SourceQuoteID: &quoteID,
	}
	assert.Equal(t, expected, created)
	assert.Equal(t, []api.Product{expected}, owner.ListProducts(t))
}

func TestCreateProductDefaultsToVisibleWhenPriced(t *testing.T) {
	_, owner := startWithPublishedStore(t)

	for price, expectedVisible := range map[string]bool{"0.01": true, "0.00": false} {
		t.Run(price, func(t *testing.T) {
			assert.Equal(t, expectedVisible, owner.CreateProduct(t, api.ProductInput{Name: "Cable", PricePen: price}).Visible)
		})
	}
}

func TestCreateProductAcceptsLargestValues(t *testing.T) {
	_, owner := startWithPublishedStore(t)

	response := owner.Send(t, http.MethodPost, "/products", api.ProductInput{
		Name: strings.Repeat("ñ", 80), Description: new(strings.Repeat("🎧", 1000)), PricePen: "99999999.99", Stock: new(1_000_000),
	})

	assert.Equal(t, http.StatusCreated, response.Status)
}

func TestCreateProductRejectsInvalidField(t *testing.T) {
	_, owner := startWithPublishedStore(t)
	photoID := owner.UploadPhoto(t).ID.String()

	for _, testCase := range []struct {
		name, field  string
		value        any
		expectedCode api.FieldErrorCode
	}{
		{"blank name", "name", " \n", api.FieldErrorCodeRequired},
		{"long name", "name", strings.Repeat("a", 81), api.FieldErrorCodeTooLong},
		{"long description", "description", strings.Repeat("a", 1001), api.FieldErrorCodeTooLong},
		{"visible without price", "pricePen", "0", api.FieldErrorCodePriceRequired},
		{"negative price", "pricePen", "-5", api.FieldErrorCodeInvalid},
		{"three decimals", "pricePen", "1.250", api.FieldErrorCodeInvalid},
		{"negative stock", "stock", -1, api.FieldErrorCodeOutOfRange},
		{"six photos", "photos", uuid.UUIDs{uuid.New(), uuid.New(), uuid.New(), uuid.New(), uuid.New(), uuid.New()}, api.FieldErrorCodeTooLong},
		{"repeated photo", "photos", []string{photoID, photoID}, api.FieldErrorCodeInvalid},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			body := map[string]any{"name": "Cable", "pricePen": "10", "visible": true}
			body[testCase.field] = testCase.value

			requireInvalidField(t, owner.Send(t, http.MethodPost, "/products", body), testCase.field, testCase.expectedCode)
		})
	}
}

func TestCreateProductIgnoresUnvalidatedPropertyInAnotherLetterCase(t *testing.T) {
	_, owner := startWithPublishedStore(t)

	response := owner.Send(t, http.MethodPost, "/products", map[string]any{"name": "Cable", "pricePen": "10", "pricepen": "1e9"})

	assert.Equal(t, "10.00", testserver.DecodeJSON[api.Product](t, response).PricePen)
}

func TestRepeatedIdempotencyKeyReturnsFirstProduct(t *testing.T) {
	server, owner := startWithPublishedStore(t)
	request := newIdempotentCreateRequest(owner, newProductInput(owner.UploadPhoto(t).ID))
	first := server.Send(t, request)

	repeated := server.Send(t, request)

	assert.Equal(t, http.StatusCreated, repeated.Status)
	assert.JSONEq(t, string(first.Body), string(repeated.Body))
}

func TestConcurrentRetriesCreateOneProduct(t *testing.T) {
	server, owner := startWithPublishedStore(t)

	statusCounts := server.SendConcurrently(t, 20, func(int) testserver.Request { return newIdempotentCreateRequest(owner, newProductInput()) })

	assert.Equal(t, map[int]int{http.StatusCreated: 20}, statusCounts)
	assert.Len(t, owner.ListProducts(t), 1)
}

func TestIdempotencyKeyIsScopedToStore(t *testing.T) {
	server, owner := startWithPublishedStore(t)
	other := signInOtherOwner(t, server)
	server.Send(t, newIdempotentCreateRequest(owner, newProductInput()))

	response := server.Send(t, newIdempotentCreateRequest(other, newProductInput()))

	assert.Equal(t, other.GetStore(t).ID, testserver.DecodeJSON[api.Product](t, response).StoreID)
}

func TestProductLimitHoldsUnderConcurrentCreates(t *testing.T) {
	server, owner := startWithPublishedStore(t)
	require.NoError(t, server.DB.Exec(`INSERT INTO products (id, store_id, name, price_pen)
		SELECT gen_random_uuid(), stores.id, 'Cable', 10 FROM stores, generate_series(1, 497)`).Error)

	statusCounts := server.SendConcurrently(t, 20, func(int) testserver.Request {
		return owner.NewRequest(http.MethodPost, "/products", newProductInput())
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 3, http.StatusConflict: 17}, statusCounts)
}

func TestListProductsReturnsNewestFirst(t *testing.T) {
	_, owner := startWithPublishedStore(t)
	first := owner.CreateProduct(t, newProductInput())
	second := owner.CreateProduct(t, newProductInput())
	third := owner.CreateProduct(t, newProductInput())

	assert.Equal(t, []api.Product{third, second, first}, owner.ListProducts(t))
}
