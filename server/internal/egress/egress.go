// Package egress restricts connections to addresses that a company admin enters.
package egress

import (
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"net"
	"net/http"
	"net/netip"
	"slices"
	"syscall"
	"time"
)

const (
	dialTimeout            = 10 * time.Second
	idleConnectionTimeout  = 90 * time.Second
	maxIdleConnectionCount = 16
)

var (
	// ErrAddressNotAllowed means that a host resolved to an internal address outside ALLOWED_NETWORKS.
	ErrAddressNotAllowed = errors.New("the address is in a private network: list it in ALLOWED_NETWORKS, or use the connector")
	// ErrInvalidCertificate means that a CA certificate is not in PEM format.
	ErrInvalidCertificate = errors.New("the CA certificate contains no PEM certificate")
)

// reservedNetworks are internal ranges that netip reports as global unicast.
var reservedNetworks = []netip.Prefix{
	netip.MustParsePrefix("0.0.0.0/8"),
	netip.MustParsePrefix("100.64.0.0/10"),
	netip.MustParsePrefix("192.0.0.0/24"),
	netip.MustParsePrefix("198.18.0.0/15"),
	netip.MustParsePrefix("240.0.0.0/4"),
	netip.MustParsePrefix("64:ff9b::/96"),
	netip.MustParsePrefix("64:ff9b:1::/48"),
	netip.MustParsePrefix("2002::/16"),
}

// Policy allows public addresses and those in AllowedNetworks.
type Policy struct {
	AllowedNetworks []netip.Prefix
}

// IsAllowed reports whether address may be dialled.
func (p Policy) IsAllowed(address netip.Addr) bool {
	address = address.Unmap().WithZone("")
	containsAddress := func(network netip.Prefix) bool { return network.Contains(address) }
	if slices.ContainsFunc(p.AllowedNetworks, containsAddress) {
		return true
	}
	return address.IsGlobalUnicast() && !address.IsPrivate() && !slices.ContainsFunc(reservedNetworks, containsAddress)
}

// NewHTTPClient returns a client that checks each address after DNS resolution, which covers redirects.
// It trusts the system's roots, and caCertificatePEM unless that is empty. Requests need a context deadline.
func (p Policy) NewHTTPClient(caCertificatePEM string) (*http.Client, error) {
	tlsConfig, err := NewTLSConfig(caCertificatePEM)
	if err != nil {
		return nil, err
	}
	dialer := &net.Dialer{Timeout: dialTimeout, Control: p.checkConnection}
	return &http.Client{Transport: &http.Transport{
		DialContext:         dialer.DialContext,
		TLSClientConfig:     tlsConfig,
		TLSHandshakeTimeout: dialTimeout,
		IdleConnTimeout:     idleConnectionTimeout,
		MaxIdleConnsPerHost: maxIdleConnectionCount,
	}}, nil
}

// NewTLSConfig returns a configuration that trusts the system's roots, and caCertificatePEM unless that is empty.
func NewTLSConfig(caCertificatePEM string) (*tls.Config, error) {
	if caCertificatePEM == "" {
		return &tls.Config{}, nil
	}
	roots, err := x509.SystemCertPool()
	if err != nil {
		return nil, fmt.Errorf("load the system's root certificates: %w", err)
	}
	if !roots.AppendCertsFromPEM([]byte(caCertificatePEM)) {
		return nil, ErrInvalidCertificate
	}
	return &tls.Config{RootCAs: roots}, nil
}

func (p Policy) checkConnection(_, address string, _ syscall.RawConn) error {
	addressPort, err := netip.ParseAddrPort(address)
	if err != nil {
		return fmt.Errorf("parse address %q: %w", address, err)
	}
	if !p.IsAllowed(addressPort.Addr()) {
		return ErrAddressNotAllowed
	}
	return nil
}
