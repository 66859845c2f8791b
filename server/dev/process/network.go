package process

import (
	"fmt"
	"math/rand/v2"
	"net"
	"net/http"
	"net/netip"
)

// The range lies below the ephemeral ports, so no connection or listener on port 0 takes a port
// while its process starts or restarts. zabbix_server also accepts no port above 32,767.
const (
	firstPort       = 22_000
	lastPort        = 32_767
	maxAttemptCount = 100
)

// FindFreeAddress returns a loopback address that is unused now, for a process that cannot report its own.
func FindFreeAddress() (netip.AddrPort, error) {
	var err error
	for range maxAttemptCount {
		address := netip.AddrPortFrom(netip.MustParseAddr("127.0.0.1"), firstPort+rand.N[uint16](lastPort-firstPort+1))
		var listener net.Listener
		if listener, err = net.Listen("tcp", address.String()); err == nil {
			return address, listener.Close()
		}
	}
	return netip.AddrPort{}, fmt.Errorf("find a free port from %d to %d: %w", firstPort, lastPort, err)
}

// IsListening reports whether address accepts a connection.
func IsListening(network, address string) bool {
	connection, err := net.Dial(network, address)
	return err == nil && connection.Close() == nil
}

// IsServing reports whether a GET of url answers 200.
func IsServing(url string) bool {
	response, err := http.Get(url)
	return err == nil && response.Body.Close() == nil && response.StatusCode == http.StatusOK
}
