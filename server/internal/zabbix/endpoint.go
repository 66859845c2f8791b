package zabbix

import (
	"errors"
	"net/url"
	"path"
	"strings"
)

const endpointFileName = "api_jsonrpc.php"

// Errors of ListEndpoints.
var (
	ErrInvalidURL       = errors.New("expected an http or https URL with a host")
	ErrURLHasCredential = errors.New("the URL contains a user name or password")
)

// ListEndpoints returns the API URLs that address can stand for, the most likely first. address is the
// API URL itself, the base of the web interface or one of its pages; without a scheme it is HTTPS.
func ListEndpoints(address string) ([]string, error) {
	address = strings.TrimSpace(address)
	if !strings.Contains(address, "://") {
		address = "https://" + address
	}
	parsed, err := url.Parse(address)
	if err != nil || parsed.Hostname() == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return nil, ErrInvalidURL
	}
	if parsed.User != nil {
		return nil, ErrURLHasCredential
	}

	base := url.URL{Scheme: parsed.Scheme, Host: strings.ToLower(parsed.Host), Path: path.Clean("/" + parsed.Path)}
	if strings.HasSuffix(base.Path, ".php") {
		return []string{base.JoinPath("..", endpointFileName).String()}, nil
	}
	endpoints := []string{base.JoinPath(endpointFileName).String()}
	if base.Path == "/" {
		// Zabbix's Apache packages serve the web interface under /zabbix.
		endpoints = append(endpoints, base.JoinPath("zabbix", endpointFileName).String())
	}
	return endpoints, nil
}
