package realtime

import (
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestFullSendQueueClosesTheConnectionWithoutBlocking(t *testing.T) {
	c := newConnection("client")

	for range 2 * sendQueueLength {
		c.enqueue([]byte("{}"))
	}

	require.Len(t, c.closeFrame, 1)
	assert.Equal(t, websocket.FormatCloseMessage(websocket.CloseTryAgainLater, "the send queue is full"), <-c.closeFrame)
}
