package zabbix_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/internal/zabbix"
)

func TestListEndpointsAcceptsAnyAddressOfTheWebInterface(t *testing.T) {
	expectedEndpoints := map[string][]string{
		"https://z.example/api_jsonrpc.php":                         {"https://z.example/api_jsonrpc.php"},
		"https://z.example/zabbix/zabbix.php?action=problem.view#a": {"https://z.example/zabbix/api_jsonrpc.php"},
		"http://z.example:8080/monitoring//":                        {"http://z.example:8080/monitoring/api_jsonrpc.php"},
		" HTTPS://Z.Example/index.php\n":                            {"https://z.example/api_jsonrpc.php"},
		"z.example":                                                 {"https://z.example/api_jsonrpc.php", "https://z.example/zabbix/api_jsonrpc.php"},
	}
	for address, expected := range expectedEndpoints {
		endpoints, err := zabbix.ListEndpoints(address)

		require.NoError(t, err, address)
		require.Equal(t, expected, endpoints, address)
	}
}

func TestListEndpointsRejectsAnythingButAnHTTPHost(t *testing.T) {
	for _, address := range []string{"", "https://", "ftp://z.example", "my zabbix", "https://z.example:port"} {
		_, err := zabbix.ListEndpoints(address)

		require.ErrorIs(t, err, zabbix.ErrInvalidURL, address)
	}
}

func TestListEndpointsRejectsAPassword(t *testing.T) {
	_, err := zabbix.ListEndpoints("https://admin:secret@z.example")

	require.ErrorIs(t, err, zabbix.ErrURLHasCredential)
}
