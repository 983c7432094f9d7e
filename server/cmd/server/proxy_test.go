package main_test

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// proxy forwards loopback connections, so that a test can cut them without touching the service.
type proxy struct {
	// url replaces the service's URL in the server's settings.
	url string

	mutex       sync.Mutex
	isDown      bool
	connections []net.Conn
}

func startDatabaseProxy(t *testing.T, databaseURL string) *proxy {
	t.Helper()
	target, err := pgconn.ParseConfig(databaseURL)
	require.NoError(t, err)
	network, address := pgconn.NetworkAddress(target.Host, target.Port)
	return startProxy(t, network, address, url.URL{Scheme: "postgres", User: url.UserPassword(target.User, target.Password), Path: target.Database})
}

func startProxy(t *testing.T, targetNetwork, targetAddress string, serviceURL url.URL) *proxy {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	serviceURL.Host = listener.Addr().String()
	started := &proxy{url: serviceURL.String()}
	t.Cleanup(func() {
		listener.Close()
		started.disconnect()
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go started.forwardConnection(client, targetNetwork, targetAddress)
		}
	}()
	return started
}

// disconnect closes the open connections, and every new one until reconnect is called.
func (p *proxy) disconnect() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, connection := range p.connections {
		connection.Close()
	}
	p.isDown, p.connections = true, nil
}

func (p *proxy) reconnect() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = false
}

func (p *proxy) acceptConnection(client net.Conn) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.connections = append(p.connections, client)
	return !p.isDown
}

func (p *proxy) forwardConnection(client net.Conn, targetNetwork, targetAddress string) {
	defer client.Close()
	if !p.acceptConnection(client) {
		return
	}
	target, err := net.Dial(targetNetwork, targetAddress)
	if err != nil {
		return
	}
	// Either copy ends, with or without an error, when one side closes.
	go func() {
		defer target.Close()
		_, _ = io.Copy(target, client)
	}()
	_, _ = io.Copy(client, target)
}
