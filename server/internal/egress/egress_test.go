package egress_test

import (
	"encoding/pem"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/internal/egress"
)

var loopbackPolicy = egress.Policy{AllowedNetworks: []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}}

func sendRequest(t *testing.T, policy egress.Policy, caCertificatePEM, url string) error {
	t.Helper()
	client, err := policy.NewHTTPClient(caCertificatePEM)
	require.NoError(t, err)
	response, err := client.Get(url)
	if err != nil {
		return err
	}
	return response.Body.Close()
}

func TestInternalAddressesAreRefused(t *testing.T) {
	for _, address := range []string{
		"127.0.0.1", "::1", "0.0.0.0", "10.1.2.3", "172.16.0.1", "192.168.1.1", "169.254.1.1", "100.64.0.1",
		"fd00::1", "fe80::1%eth0", "::ffff:10.0.0.1", "64:ff9b::a00:1", "224.0.0.1",
	} {
		require.False(t, egress.Policy{}.IsAllowed(netip.MustParseAddr(address)), address)
	}
}

func TestPublicAddressesAreAllowed(t *testing.T) {
	for _, address := range []string{"203.0.113.7", "2001:db8::7"} {
		require.True(t, egress.Policy{}.IsAllowed(netip.MustParseAddr(address)), address)
	}
}

func TestListedNetworkIsAllowed(t *testing.T) {
	require.True(t, loopbackPolicy.IsAllowed(netip.MustParseAddr("::ffff:127.0.0.9")))
}

func TestClientChecksTheDialledAddress(t *testing.T) {
	server := httptest.NewServer(http.NotFoundHandler())
	defer server.Close()

	require.ErrorIs(t, sendRequest(t, egress.Policy{}, "", server.URL), egress.ErrAddressNotAllowed)
}

func TestClientTrustsAPrivateAuthority(t *testing.T) {
	server := httptest.NewTLSServer(http.NotFoundHandler())
	defer server.Close()
	certificate := pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: server.Certificate().Raw})

	require.NoError(t, sendRequest(t, loopbackPolicy, string(certificate), server.URL))
}
