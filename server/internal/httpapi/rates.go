package httpapi

import (
	"context"

	"arribo/server/api"
	"arribo/server/internal/apimodel"
	"arribo/server/internal/exchangerate"
)

type rateHandler struct {
	rates *exchangerate.Service
}

func (h rateHandler) GetLatestRate(ctx context.Context, _ api.GetLatestRateRequestObject) (api.GetLatestRateResponseObject, error) {
	rate, err := h.rates.GetLatest(ctx)
	if err != nil {
		return nil, err
	}
	return api.GetLatestRate200JSONResponse(apimodel.FromRate(rate)), nil
}

func (h rateHandler) GetRateHistory(ctx context.Context, request api.GetRateHistoryRequestObject) (api.GetRateHistoryResponseObject, error) {
	// The request validator sets an absent days parameter to its default.
	rates, err := h.rates.ListHistory(ctx, *request.Params.Days)
	if err != nil {
		return nil, err
	}
	response := api.GetRateHistory200JSONResponse{Rates: make([]api.Rate, len(rates))}
	for index, rate := range rates {
		response.Rates[index] = apimodel.FromRate(rate)
	}
	return response, nil
}
