package httpapi

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"arribo/server/api"
	"arribo/server/internal/storefront"
)

type productHandler struct {
	stores *storefront.Service
}

func (h productHandler) ListProducts(ctx context.Context, _ api.ListProductsRequestObject) (api.ListProductsResponseObject, error) {
	products, err := h.stores.ListProducts(ctx, getSession(ctx).AccountID)
	if err != nil {
		return nil, err
	}
	response := api.ListProducts200JSONResponse{Products: make([]api.Product, len(products))}
	for index, product := range products {
		response.Products[index] = api.Product(convertProduct(product))
	}
	return response, nil
}

func (h productHandler) CreateProduct(ctx context.Context, request api.CreateProductRequestObject) (api.CreateProductResponseObject, error) {
	body := request.Body
	product, err := h.stores.CreateProduct(ctx, getSession(ctx).AccountID, storefront.ProductChanges{
		Name:          &body.Name,
		Description:   body.Description,
		PricePen:      parsePrice(&body.PricePen),
		Stock:         body.Stock,
		PhotoIDs:      body.Photos,
		Visible:       body.Visible,
		SourceQuoteID: &uuid.NullUUID{UUID: getValueOrZero(body.SourceQuoteID), Valid: body.SourceQuoteID != nil},
	}, request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return api.CreateProduct201JSONResponse{ProductJSONResponse: convertProduct(product)}, nil
}

func (h productHandler) UpdateProduct(ctx context.Context, request api.UpdateProductRequestObject) (api.UpdateProductResponseObject, error) {
	body := request.Body
	changes := storefront.ProductChanges{
		Name:        body.Name,
		Description: body.Description,
		PricePen:    parsePrice(body.PricePen),
		Stock:       body.Stock,
		PhotoIDs:    body.Photos,
		Visible:     body.Visible,
	}
	if body.SourceQuoteID.IsNull() {
		changes.SourceQuoteID = &uuid.NullUUID{}
	} else if body.SourceQuoteID.IsSpecified() {
		changes.SourceQuoteID = &uuid.NullUUID{UUID: body.SourceQuoteID.MustGet(), Valid: true}
	}
	product, err := h.stores.UpdateProduct(ctx, getSession(ctx).AccountID, request.ID, changes)
	if err != nil {
		return nil, err
	}
	return api.UpdateProduct200JSONResponse{ProductJSONResponse: convertProduct(product)}, nil
}

func (h productHandler) DeleteProduct(ctx context.Context, request api.DeleteProductRequestObject) (api.DeleteProductResponseObject, error) {
	return api.DeleteProduct204Response{}, h.stores.DeleteProduct(ctx, getSession(ctx).AccountID, request.ID)
}

// parsePrice cannot fail, because the request validator has matched price against its pattern.
func parsePrice(price *api.Price) *decimal.Decimal {
	if price == nil {
		return nil
	}
	return new(decimal.RequireFromString(*price))
}

func convertProduct(product storefront.Product) api.ProductJSONResponse {
	response := api.ProductJSONResponse{
		ID:          product.ID,
		StoreID:     product.StoreID,
		Name:        product.Name,
		Description: product.Description,
		PricePen:    product.PricePen.StringFixed(2),
		Stock:       product.Stock,
		Photos:      product.PhotoIDs(),
		Visible:     product.Visible,
	}
	if product.SourceQuoteID.Valid {
		response.SourceQuoteID = &product.SourceQuoteID.UUID
	}
	return response
}
