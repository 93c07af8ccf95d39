package realtime

import (
	"slices"
	"sync"
	"time"

	"github.com/gorilla/websocket"
	"golang.org/x/time/rate"
)

const (
	maxMessageBytes   = 4096
	messagesPerSecond = 5
	messageBurst      = 50
	sendQueueLength   = 64
	writeTimeout      = 5 * time.Second
	// Proxies commonly close a connection that is idle for 60 seconds.
	pingInterval = 30 * time.Second
	pongTimeout  = 75 * time.Second
)

type connection struct {
	clientID   string
	sendQueue  chan []byte
	closeFrame chan []byte

	mutex          sync.Mutex
	shipmentTopics []string
}

func newConnection(clientID string) *connection {
	return &connection{
		clientID:   clientID,
		sendQueue:  make(chan []byte, sendQueueLength),
		closeFrame: make(chan []byte, 1),
	}
}

func (c *connection) serve(socket *websocket.Conn) {
	var reader sync.WaitGroup
	reader.Go(func() { c.readMessages(socket) })
	c.writeMessages(socket)
	socket.Close()
	reader.Wait()
}

func (c *connection) isSubscribed(topic string) bool {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return topic == rateTopic || slices.Contains(c.shipmentTopics, topic)
}

// enqueue never blocks: a client whose sendQueue is full is disconnected.
func (c *connection) enqueue(payload []byte) {
	select {
	case c.sendQueue <- payload:
	default:
		c.close(websocket.CloseTryAgainLater, "the send queue is full")
	}
}

// close signals the writer to end the connection. The first call's code and reason are sent.
func (c *connection) close(code int, reason string) {
	select {
	case c.closeFrame <- websocket.FormatCloseMessage(code, reason):
	default:
	}
}

func (c *connection) readMessages(socket *websocket.Conn) {
	defer c.close(websocket.CloseNormalClosure, "")

	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	socket.SetPongHandler(extendDeadline)
	socket.SetReadLimit(maxMessageBytes)
	limiter := rate.NewLimiter(messagesPerSecond, messageBurst)

	for extendDeadline("") == nil {
		_, message, err := socket.ReadMessage()
		if err != nil {
			return
		}
		if !limiter.Allow() {
			c.close(websocket.ClosePolicyViolation, "message rate limit exceeded")
			return
		}
		topics, err := parseSubscription(message)
		if err != nil {
			c.close(websocket.ClosePolicyViolation, err.Error())
			return
		}
		c.mutex.Lock()
		c.shipmentTopics = topics
		c.mutex.Unlock()
	}
}

func (c *connection) writeMessages(socket *websocket.Conn) {
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()

	for {
		var messageType int
		var payload []byte
		select {
		case payload = <-c.sendQueue:
			messageType = websocket.TextMessage
		case payload = <-c.closeFrame:
			messageType = websocket.CloseMessage
		case <-pingTicker.C:
			messageType = websocket.PingMessage
		}
		if err := writeMessage(socket, messageType, payload); err != nil || messageType == websocket.CloseMessage {
			return
		}
	}
}

func writeMessage(socket *websocket.Conn, messageType int, payload []byte) error {
	if err := socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return socket.WriteMessage(messageType, payload)
}
