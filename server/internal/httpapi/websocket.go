package httpapi

import (
	"github.com/labstack/echo/v4"

	"arribo/server/internal/realtime"
)

func newWebSocketHandler(hub *realtime.Hub) echo.HandlerFunc {
	return func(c echo.Context) error {
		return hub.Serve(c.Response(), c.Request(), getClientID(c.Request().Context()))
	}
}
