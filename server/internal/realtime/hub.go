package realtime

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"sync"

	"github.com/gorilla/websocket"
	"github.com/redis/go-redis/v9"
)

// Errors for which Hub.Serve refuses a connection.
var (
	ErrNotWebSocket          = errors.New("the request is not a WebSocket handshake")
	ErrUnavailable           = errors.New("the replica accepts no more WebSocket connections")
	ErrClientConnectionLimit = errors.New("the client has too many WebSocket connections")
)

// Limits bounds the connections of one replica.
type Limits struct {
	MaxConnections          int
	MaxConnectionsPerClient int
}

// Hub holds one replica's WebSocket connections and delivers published updates to them.
type Hub struct {
	redis    *redis.Client
	limits   Limits
	upgrader websocket.Upgrader

	mutex            sync.Mutex
	connections      map[*connection]struct{}
	connectionCounts map[string]int
	isClosed         bool
	openConnections  sync.WaitGroup
}

// NewHub returns a Hub, which delivers updates while Run is running.
func NewHub(redisClient *redis.Client, limits Limits) *Hub {
	return &Hub{
		redis:  redisClient,
		limits: limits,
		upgrader: websocket.Upgrader{
			HandshakeTimeout: writeTimeout,
			// The socket takes no cookie or credential and carries only what public routes return, so an
			// origin check protects nothing. React Native's Origin differs by platform and behind proxies.
			CheckOrigin: func(*http.Request) bool { return true },
			// Serve returns the error instead, so that the response has the API's error shape.
			Error: func(http.ResponseWriter, *http.Request, int, error) {},
		},
		connections:      map[*connection]struct{}{},
		connectionCounts: map[string]int{},
	}
}

// Run delivers updates until ctx ends, and then closes every connection.
// The Redis client reconnects and resubscribes by itself after an outage.
func (h *Hub) Run(ctx context.Context) {
	defer h.closeConnections()

	channelPrefix := formatChannelPrefix(h.redis)
	subscription := h.redis.PSubscribe(ctx, channelPrefix+"*")
	context.AfterFunc(ctx, func() { subscription.Close() })
	for message := range subscription.Channel() {
		h.broadcast(strings.TrimPrefix(message.Channel, channelPrefix), []byte(message.Payload))
	}
}

// Serve upgrades request and returns when the connection ends. After an error no response is written.
func (h *Hub) Serve(writer http.ResponseWriter, request *http.Request, clientID string) error {
	// Registering first means that a client misses no update published after its handshake.
	c := newConnection(clientID)
	if err := h.register(c); err != nil {
		return err
	}
	defer h.unregister(c)

	socket, err := h.upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return errors.Join(ErrNotWebSocket, err)
	}
	c.serve(socket)
	return nil
}

func (h *Hub) register(c *connection) error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isClosed || len(h.connections) >= h.limits.MaxConnections {
		return ErrUnavailable
	}
	if h.connectionCounts[c.clientID] >= h.limits.MaxConnectionsPerClient {
		return ErrClientConnectionLimit
	}
	h.connections[c] = struct{}{}
	h.connectionCounts[c.clientID]++
	h.openConnections.Add(1)
	return nil
}

func (h *Hub) unregister(c *connection) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.connections, c)
	h.connectionCounts[c.clientID]--
	if h.connectionCounts[c.clientID] == 0 {
		delete(h.connectionCounts, c.clientID)
	}
	h.openConnections.Done()
}

func (h *Hub) broadcast(topic string, payload []byte) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for c := range h.connections {
		if c.isSubscribed(topic) {
			c.enqueue(payload)
		}
	}
}

func (h *Hub) closeConnections() {
	h.mutex.Lock()
	h.isClosed = true
	for c := range h.connections {
		c.close(websocket.CloseGoingAway, "the replica is shutting down")
	}
	h.mutex.Unlock()
	h.openConnections.Wait()
}
