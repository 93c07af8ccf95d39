package httpapi

import (
	"net/http"

	"github.com/labstack/echo/v4"

	"arribo/server/internal/realtime"
)

func newWebSocketHandler(hub *realtime.Hub) echo.HandlerFunc {
	return func(c echo.Context) error {
		if err := hub.Serve(c.Response(), c.Request(), getClientID(c.Request().Context())); err != nil {
			return err
		}
		// The handshake bypasses Echo's response, whose status the request log reads.
		c.Response().Status = http.StatusSwitchingProtocols
		return nil
	}
}
