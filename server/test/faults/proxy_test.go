//go:build faults

package faults

import (
	"io"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

type proxyMode string

const (
	forwarding proxyMode = "forwarding"
	// disconnected closes every connection, as a crashed service does.
	disconnected proxyMode = "disconnected"
	// unresponsive accepts connections and holds their bytes, as a network partition does.
	unresponsive proxyMode = "unresponsive"
)

// proxy is a loopback TCP proxy in front of one service.
type proxy struct {
	address       string
	targetAddress string

	modeChanged *sync.Cond
	mode        proxyMode
	connections []net.Conn
}

func startProxy(t *testing.T, targetAddress string) *proxy {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	p := &proxy{address: listener.Addr().String(), targetAddress: targetAddress, modeChanged: sync.NewCond(&sync.Mutex{}), mode: forwarding}
	t.Cleanup(func() {
		listener.Close()
		p.setMode(disconnected)
	})

	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go p.forwardConnection(client)
		}
	}()
	return p
}

func (p *proxy) setMode(mode proxyMode) {
	p.modeChanged.L.Lock()
	defer p.modeChanged.L.Unlock()
	p.mode = mode
	if mode == disconnected {
		for _, connection := range p.connections {
			connection.Close()
		}
		p.connections = nil
	}
	p.modeChanged.Broadcast()
}

func (p *proxy) forwardConnection(client net.Conn) {
	defer client.Close()
	if !p.trackConnection(client) {
		return
	}
	target, err := net.Dial("tcp", p.targetAddress)
	if err != nil {
		return
	}
	go p.copyAndClose(target, client)
	p.copyAndClose(client, target)
}

// trackConnection returns false while the proxy is disconnected.
func (p *proxy) trackConnection(client net.Conn) bool {
	p.modeChanged.L.Lock()
	defer p.modeChanged.L.Unlock()
	if p.mode == disconnected {
		return false
	}
	p.connections = append(p.connections, client)
	return true
}

func (p *proxy) copyAndClose(destination, source net.Conn) {
	defer destination.Close()
	_, _ = io.Copy(pausableWriter{proxy: p, destination: destination}, source)
}

func (p *proxy) waitUntilResponsive() {
	p.modeChanged.L.Lock()
	defer p.modeChanged.L.Unlock()
	for p.mode == unresponsive {
		p.modeChanged.Wait()
	}
}

type pausableWriter struct {
	proxy       *proxy
	destination io.Writer
}

func (w pausableWriter) Write(data []byte) (int, error) {
	w.proxy.waitUntilResponsive()
	return w.destination.Write(data)
}
