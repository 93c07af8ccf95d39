package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/api"
	"arribo/server/internal/storefront"
	"arribo/server/test/testserver"
)

func TestSaveStoreStoresNormalizedSettings(t *testing.T) {
	server, owner := startWithOwner(t)
	logoID := owner.UploadPhoto(t).ID

	saved := owner.SaveStore(t, api.StoreInput{
		Username:          " @Lima-Tech",
		Name:              " Polo H&M #2  + envío ",
		ContactNumber:     "987 654 321",
		Description:       new("Envíos a\ntodo el Perú\x00"),
		PaymentMethods:    &[]api.PaymentMethod{api.PaymentMethodCash, api.PaymentMethodYape},
		ComplaintsBookURL: new(" https://example.com/libro "),
		LogoPhotoID:       &logoID,
	})

	expected := api.Store{
		ID:                saved.ID,
		OwnerID:           saved.OwnerID,
		Username:          "lima-tech",
		Name:              "Polo H&M #2 + envío",
		Initials:          "PH",
		ContactNumber:     "+51987654321",
		Description:       "Envíos a todo el Perú",
		PaymentMethods:    []api.PaymentMethod{api.PaymentMethodYape, api.PaymentMethodCash},
		ComplaintsBookURL: new("https://example.com/libro"),
		LogoPhotoID:       &logoID,
		LogoURI:           new(server.URL + "/photos/" + logoID.String() + "/thumbnail"),
		URL:               server.URL + "/@lima-tech",
	}
	assert.Equal(t, expected, saved)
	assert.Equal(t, expected, owner.GetStore(t))
}

func TestSaveStoreListsEveryInvalidField(t *testing.T) {
	_, owner := startWithOwner(t)

	response := owner.Send(t, http.MethodPut, "/store", api.StoreInput{
		Username: "sunat", Name: " \u200b", ContactNumber: "12", ComplaintsBookURL: new("http://example.com"),
	})

	body := testserver.RequireError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	assert.Equal(t, &[]api.FieldError{
		{Field: "username", Code: api.FieldErrorCodeReserved},
		{Field: "name", Code: api.FieldErrorCodeRequired},
		{Field: "contactNumber", Code: api.FieldErrorCodeInvalid},
		{Field: "complaintsBookUrl", Code: api.FieldErrorCodeInvalid},
	}, body.Fields)
}

func TestSaveStoreClearsAbsentOptionalSettings(t *testing.T) {
	_, owner := startWithPublishedStore(t)
	expected := owner.GetStore(t)
	input := testserver.NewStoreInput(ownerUsername)
	input.Description = new("Tecnología")
	input.PaymentMethods = &[]api.PaymentMethod{api.PaymentMethodPlin}
	input.ComplaintsBookURL = new("https://example.com")
	input.LogoPhotoID = new(owner.UploadPhoto(t).ID)
	owner.SaveStore(t, input)

	owner.SaveStore(t, testserver.NewStoreInput(ownerUsername))

	assert.Equal(t, expected, owner.GetStore(t))
}

func TestSaveStorePersistsPublishedFalse(t *testing.T) {
	_, owner := startWithPublishedStore(t)

	owner.SaveStore(t, newUnpublishedStoreInput(ownerUsername))

	assert.False(t, owner.GetStore(t).Published)
}

func TestSaveStoreKeepsPublishedWhenAbsent(t *testing.T) {
	_, owner := startWithPublishedStore(t)
	input := testserver.NewStoreInput(ownerUsername)
	input.Published = nil

	assert.True(t, owner.SaveStore(t, input).Published)
}

func TestConcurrentFirstSavesCreateOneStore(t *testing.T) {
	server, owner := startWithOwner(t)

	statusCounts := server.SendConcurrently(t, 10, func(int) testserver.Request {
		return owner.NewRequest(http.MethodPut, "/store", testserver.NewStoreInput(ownerUsername))
	})

	assert.Equal(t, map[int]int{http.StatusOK: 10}, statusCounts)
	assert.Equal(t, 1, countTableRows(t, server, "stores"))
}

func TestDeleteStoreDeletesItsProducts(t *testing.T) {
	server, owner := startWithPublishedStore(t)
	owner.CreateProduct(t, newProductInput(owner.UploadPhoto(t).ID))

	require.Equal(t, http.StatusNoContent, owner.Send(t, http.MethodDelete, "/store", nil).Status)

	assert.Zero(t, countTableRows(t, server, "stores"))
	assert.Zero(t, countTableRows(t, server, "products"))
}

func TestStoreHasTheSupportEmailOnlyWhileSuspended(t *testing.T) {
	const supportEmail = "soporte@arribo.example"
	for name, testCase := range map[string]struct {
		variableValue string
		isSuspended   bool
		expected      *string
	}{
		"suspended":                        {supportEmail, true, new(supportEmail)},
		"not suspended":                    {supportEmail, false, nil},
		"suspended, without SUPPORT_EMAIL": {"", true, nil},
	} {
		t.Run(name, func(t *testing.T) {
			server := testserver.Start(t, testserver.WithVariable("SUPPORT_EMAIL", testCase.variableValue))
			owner := server.SignIn(t, ownerEmail)
			owner.SaveStore(t, testserver.NewStoreInput(ownerUsername))

			require.NoError(t, storefront.NewService(server.DB, server.Clock).SetSuspended(t.Context(), ownerUsername, testCase.isSuspended))

			assert.Equal(t, testCase.expected, owner.GetStore(t).SupportEmail)
		})
	}
}
