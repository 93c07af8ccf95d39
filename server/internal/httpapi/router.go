// Package httpapi serves the operations of the OpenAPI file on Echo.
package httpapi

import (
	"log/slog"
	"net"
	"net/http"

	"github.com/labstack/echo/v4"

	"arribo/server/api"
	"arribo/server/internal/auth"
	"arribo/server/internal/exchangerate"
	"arribo/server/internal/photo"
	"arribo/server/internal/realtime"
	"arribo/server/internal/storefront"
	"arribo/server/internal/storepage"
	"arribo/server/internal/tracking"
)

// Dependencies holds what the routes call.
type Dependencies struct {
	Logger         *slog.Logger
	TrustedProxies []*net.IPNet
	PublicBaseURL  string
	SupportEmail   string
	Database       Pinger
	Hub            *realtime.Hub
	Rates          *exchangerate.Service
	Shipments      *tracking.Service
	Auth           *auth.Service
	Stores         *storefront.Service
	Photos         *photo.Service
	StorePages     *storepage.Handler
}

// handlers implements api.StrictServerInterface with one embedded handler per resource.
type handlers struct {
	healthHandler
	rateHandler
	shipmentHandler
	authHandler
	storeHandler
	productHandler
	photoHandler
}

// NewRouter returns the handler for every route of the server.
func NewRouter(dependencies Dependencies) (http.Handler, error) {
	operationMiddlewares, err := newOperationMiddlewares(dependencies)
	if err != nil {
		return nil, err
	}

	router := echo.New()
	router.IPExtractor = newIPExtractor(dependencies.TrustedProxies)
	router.HTTPErrorHandler = writeError
	router.Use(identifyRequest, newRequestLogger(dependencies.Logger), newPanicRecovery(), limitRequest, setDefaultHeaders)

	server := api.NewStrictHandler(handlers{
		healthHandler:   healthHandler{database: dependencies.Database},
		rateHandler:     rateHandler{rates: dependencies.Rates},
		shipmentHandler: shipmentHandler{shipments: dependencies.Shipments},
		authHandler:     authHandler{auth: dependencies.Auth},
		storeHandler:    storeHandler{stores: dependencies.Stores, publicBaseURL: dependencies.PublicBaseURL, supportEmail: dependencies.SupportEmail},
		productHandler:  productHandler{stores: dependencies.Stores},
		photoHandler:    photoHandler{photos: dependencies.Photos, publicBaseURL: dependencies.PublicBaseURL},
	}, nil)
	api.RegisterHandlersWithOptions(router, server, api.RegisterHandlersOptions{OperationMiddlewares: operationMiddlewares})
	router.GET("/ws", newWebSocketHandler(dependencies.Hub))
	dependencies.StorePages.Register(router)
	return routeHeadAsGet(router), nil
}

// routeHeadAsGet serves the HEAD requests of link-preview crawlers and uptime monitors, which Echo
// would refuse. net/http omits the body because the original request keeps its method.
func routeHeadAsGet(router http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if request.Method == http.MethodHead {
			request = request.Clone(request.Context())
			request.Method = http.MethodGet
		}
		router.ServeHTTP(writer, request)
	})
}
