package testdb

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// Proxy forwards loopback TCP connections to the package's database, so a test can cause an outage.
type Proxy struct {
	// URL is the address of the database through the proxy.
	URL string

	mutex sync.Mutex
	// uptime ends with the next outage.
	uptime    context.Context
	endUptime context.CancelFunc
}

// StartProxy runs a Proxy until the test ends.
func StartProxy(t testing.TB) *Proxy {
	t.Helper()
	config, err := pgconn.ParseConfig(GetURL(t))
	require.NoError(t, err)
	address, err := url.Parse(GetURL(t))
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	address.Host = listener.Addr().String()

	proxy := &Proxy{URL: address.String()}
	proxy.EndOutage()
	t.Cleanup(proxy.StartOutage)
	t.Cleanup(func() { _ = listener.Close() })
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go forwardConnection(proxy.getUptime(), client, config)
		}
	}()
	return proxy
}

// StartOutage closes every connection, and each new one until EndOutage.
func (p *Proxy) StartOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.endUptime()
}

// EndOutage forwards new connections again.
func (p *Proxy) EndOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.uptime, p.endUptime = context.WithCancel(context.Background())
}

func (p *Proxy) getUptime() context.Context {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.uptime
}

// forwardConnection copies in both directions until ctx ends or one side closes.
func forwardConnection(ctx context.Context, client net.Conn, target *pgconn.Config) {
	defer func() { _ = client.Close() }()
	network, address := pgconn.NetworkAddress(target.Host, target.Port)
	server, err := new(net.Dialer).DialContext(ctx, network, address)
	if err != nil {
		return
	}
	defer func() { _ = server.Close() }()
	ctx, cancel := context.WithCancel(ctx)
	go func() { _, _ = io.Copy(server, client); cancel() }()
	go func() { _, _ = io.Copy(client, server); cancel() }()
	<-ctx.Done()
}
