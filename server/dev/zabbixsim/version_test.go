package zabbixsim_test

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/dev/zabbixsim"
	"nocturn/server/internal/zabbix"
)

// isAccepted sends a call as it is. The token goes in the auth field, or else in the Authorization header.
func isAccepted(t *testing.T, version zabbix.Version, method, params string, usesAuthField bool) bool {
	t.Helper()
	message := `{"jsonrpc":"2.0","id":1,"method":"` + method + `","params":` + params
	header := http.Header{"Content-Type": {"application/json"}}
	if usesAuthField {
		message += `,"auth":"` + zabbixsim.Token + `"`
	} else {
		header.Set("Authorization", "Bearer "+zabbixsim.Token)
	}
	request, recorder := httptest.NewRequest(http.MethodPost, "/api_jsonrpc.php", strings.NewReader(message+"}")), httptest.NewRecorder()
	request.Header = header
	zabbixsim.New(zabbixsim.Options{Version: version}).ServeHTTP(recorder, request)

	var response map[string]any
	require.NoError(t, json.Unmarshal(recorder.Body.Bytes(), &response))
	return response["error"] == nil
}

var versions = [3]zabbix.Version{zabbixsim.Version60, zabbixsim.Version70, zabbixsim.Version74}

func TestEachVersionAcceptsItsOwnAuthentication(t *testing.T) {
	expectedByAuthField := map[bool][3]bool{true: {true, true, false}, false: {false, true, true}}
	for usesAuthField, expected := range expectedByAuthField {
		for index, version := range versions {
			require.Equal(t, expected[index], isAccepted(t, version, "host.get", `{}`, usesAuthField), "%s, auth field: %t", version, usesAuthField)
		}
	}
}

func TestEachVersionRejectsItsOwnInvalidCalls(t *testing.T) {
	cases := []struct {
		method, params string
		expected       [3]bool
	}{
		{"apiinfo.version", `{}`, [3]bool{false, false, false}},
		{"event.get", `{"select_acknowledges":"extend"}`, [3]bool{true, true, false}},
		{"event.get", `{"selectAcknowledges":"extend"}`, [3]bool{true, true, true}},
		{"problem.get", `{"selectHosts":"extend"}`, [3]bool{true, false, false}},
		{"problem.get", `{"output":["hostid"]}`, [3]bool{true, false, false}},
		{"host.get", `{"selectGroups":"extend"}`, [3]bool{true, true, true}},
	}
	for _, testCase := range cases {
		for index, version := range versions {
			actual := isAccepted(t, version, testCase.method, testCase.params, version != zabbixsim.Version74)

			require.Equal(t, testCase.expected[index], actual, "%s %s %s", version, testCase.method, testCase.params)
		}
	}
}
