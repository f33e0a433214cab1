package testenv

import (
	"io"
	"net"
	"net/url"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// StopDatabase does to the clients of one test database what a shutdown of PostgreSQL does: it
// terminates their connections and refuses new ones until restart is called.
func StopDatabase(t testing.TB, databaseURL string) (restart func()) {
	t.Helper()
	name := strings.TrimPrefix(parseURL(t, databaseURL).Path, "/")
	require.NoError(t, executeAsAdmin(
		"ALTER DATABASE "+name+" ALLOW_CONNECTIONS false",
		"SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = '"+name+"'",
	))
	return func() { require.NoError(t, executeAsAdmin("ALTER DATABASE "+name+" ALLOW_CONNECTIONS true")) }
}

// RedisProxy relays connections to the Redis server for tests, so that one test can have an outage.
type RedisProxy struct {
	URL string

	mutex       sync.Mutex
	isStopped   bool
	connections []net.Conn
}

// StartRedisProxy returns a proxy that ends with the test.
func StartRedisProxy(t testing.TB) *RedisProxy {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	redisURL := parseURL(t, GetRedisURL())
	redisAddress := redisURL.Host
	redisURL.Host = listener.Addr().String()
	proxy := &RedisProxy{URL: redisURL.String()}
	t.Cleanup(func() { _ = listener.Close() })
	go func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			go proxy.relayConnection(client, redisAddress)
		}
	}()
	return proxy
}

// Stop closes every connection, and each new one until Restart.
func (p *RedisProxy) Stop() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isStopped = true
	for _, connection := range p.connections {
		_ = connection.Close()
	}
}

// Restart ends the outage.
func (p *RedisProxy) Restart() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isStopped = false
}

func (p *RedisProxy) relayConnection(client net.Conn, redisAddress string) {
	defer client.Close()
	p.mutex.Lock()
	isStopped := p.isStopped
	p.connections = append(p.connections, client)
	p.mutex.Unlock()
	if isStopped {
		return
	}
	server, err := net.Dial("tcp", redisAddress)
	if err != nil {
		return
	}
	defer server.Close()
	go func() { _, _ = io.Copy(client, server) }()
	_, _ = io.Copy(server, client)
}

func parseURL(t testing.TB, text string) *url.URL {
	parsed, err := url.Parse(text)
	require.NoError(t, err)
	return parsed
}
