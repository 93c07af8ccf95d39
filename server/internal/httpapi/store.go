package httpapi

import (
	"context"

	"arribo/server/api"
	"arribo/server/internal/photo"
	"arribo/server/internal/storefront"
)

type storeHandler struct {
	stores        *storefront.Service
	publicBaseURL string
	supportEmail  string
}

func (h storeHandler) GetUsernameAvailability(ctx context.Context, request api.GetUsernameAvailabilityRequestObject) (api.GetUsernameAvailabilityResponseObject, error) {
	availability, err := h.stores.CheckUsername(ctx, getSession(ctx).AccountID, request.Name)
	if err != nil {
		return nil, err
	}
	response := api.GetUsernameAvailability200JSONResponse{
		Username:    availability.Username,
		Available:   availability.Reason == "",
		Suggestions: availability.Suggestions,
	}
	if !response.Available {
		response.Reason = new(api.FieldErrorCode(availability.Reason))
	}
	return response, nil
}

func (h storeHandler) GetStore(ctx context.Context, _ api.GetStoreRequestObject) (api.GetStoreResponseObject, error) {
	store, err := h.stores.GetStore(ctx, getSession(ctx).AccountID)
	if err != nil {
		return nil, err
	}
	return api.GetStore200JSONResponse{StoreJSONResponse: h.convertStore(store)}, nil
}

func (h storeHandler) SaveStore(ctx context.Context, request api.SaveStoreRequestObject) (api.SaveStoreResponseObject, error) {
	body := request.Body
	store, err := h.stores.SaveStore(ctx, getSession(ctx).AccountID, storefront.StoreInput{
		Username:          body.Username,
		Name:              body.Name,
		ContactNumber:     body.ContactNumber,
		Description:       getValueOrZero(body.Description),
		PaymentMethods:    convertStrings[storefront.PaymentMethod](getValueOrZero(body.PaymentMethods)),
		ComplaintsBookURL: getValueOrZero(body.ComplaintsBookURL),
		LogoPhotoID:       body.LogoPhotoID,
		Published:         body.Published,
	})
	if err != nil {
		return nil, err
	}
	return api.SaveStore200JSONResponse{StoreJSONResponse: h.convertStore(store)}, nil
}

func (h storeHandler) DeleteStore(ctx context.Context, _ api.DeleteStoreRequestObject) (api.DeleteStoreResponseObject, error) {
	return api.DeleteStore204Response{}, h.stores.DeleteStore(ctx, getSession(ctx).AccountID)
}

func (h storeHandler) convertStore(store storefront.Store) api.StoreJSONResponse {
	response := api.StoreJSONResponse{
		ID:             store.ID,
		OwnerID:        store.OwnerID,
		Username:       store.Username,
		Name:           store.Name,
		Initials:       storefront.ExtractInitials(store.Name),
		ContactNumber:  store.ContactNumber,
		Description:    store.Description,
		PaymentMethods: convertStrings[api.PaymentMethod](store.PaymentMethods),
		LogoPhotoID:    store.LogoPhotoID,
		Published:      store.Published,
		UsernameLocked: store.UsernameLocked,
		Suspended:      store.Suspended,
		URL:            h.publicBaseURL + storefront.BuildPath(store.Username),
	}
	if store.ComplaintsBookURL != "" {
		response.ComplaintsBookURL = &store.ComplaintsBookURL
	}
	if store.Suspended && h.supportEmail != "" {
		response.SupportEmail = &h.supportEmail
	}
	if store.LogoPhotoID != nil {
		response.LogoURI = new(h.publicBaseURL + photo.BuildPath(*store.LogoPhotoID, photo.SizeThumbnail))
	}
	return response
}

func convertStrings[Target, Source ~string](values []Source) []Target {
	converted := make([]Target, len(values))
	for index, value := range values {
		converted[index] = Target(value)
	}
	return converted
}
