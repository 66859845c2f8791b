package zabbix

import (
	"bytes"
	"cmp"
	"context"
	"crypto/tls"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"syscall"
	"time"

	"nocturn/server/internal/egress"
)

const (
	callTimeout      = 60 * time.Second
	maxResponseBytes = 64 << 20
)

// HTTPCaller posts requests to one API endpoint.
type HTTPCaller struct {
	httpClient http.Client
	endpoint   string
	token      string
}

// NewHTTPCaller returns a caller that authenticates with token. It follows no redirect, which could
// pass the token to another host.
func NewHTTPCaller(httpClient *http.Client, endpoint, token string) *HTTPCaller {
	caller := &HTTPCaller{httpClient: *httpClient, endpoint: endpoint, token: token}
	caller.httpClient.Timeout = callTimeout
	caller.httpClient.CheckRedirect = func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }
	return caller
}

// FindEndpoint returns a caller for the first of endpoints that is the Zabbix API. When none is,
// it returns the error of the first.
func FindEndpoint(ctx context.Context, httpClient *http.Client, endpoints []string, token string) (*HTTPCaller, error) {
	var firstErr error
	for _, endpoint := range endpoints {
		caller := NewHTTPCaller(httpClient, endpoint, token)
		_, err := Connect(ctx, caller)
		if err == nil {
			return caller, nil
		}
		if !HasKind(err, KindNotAPI) {
			return nil, err
		}
		firstErr = cmp.Or(firstErr, err)
	}
	return nil, firstErr
}

// GetEndpoint returns the URL to which the caller posts.
func (c *HTTPCaller) GetEndpoint() string {
	return c.endpoint
}

// Call implements Caller.
func (c *HTTPCaller) Call(ctx context.Context, request Request) (json.RawMessage, error) {
	httpRequest, err := c.buildRequest(ctx, request)
	if err != nil {
		return nil, fmt.Errorf("build the request for %s: %w", request.Method, err)
	}
	response, err := c.httpClient.Do(httpRequest)
	if err != nil {
		return nil, classifyTransportError(err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return nil, classifyStatus(response)
	}
	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes+1))
	if err != nil {
		return nil, classifyTransportError(err)
	}
	if len(body) > maxResponseBytes {
		return nil, &Error{Kind: KindServerFault, Detail: "Zabbix's answer is larger than 64 MB."}
	}
	return decodeResponse(body, request.Version)
}

func (c *HTTPCaller) buildRequest(ctx context.Context, request Request) (*http.Request, error) {
	message := map[string]any{"jsonrpc": "2.0", "id": 1, "method": request.Method, "params": request.Params}
	header := http.Header{"Content-Type": {"application/json"}}
	if request.IsRepeatable() {
		// With this key, which is not sent, net/http retries when the web server has just closed an idle connection.
		header["Idempotency-Key"] = nil
	}
	token := cmp.Or(request.PersonalToken, c.token)
	switch {
	case request.Method == methodGetVersion || token == "":
		// Zabbix refuses credentials in a call that needs none.
	case request.Version.usesAuthorizationHeader():
		header.Set("Authorization", "Bearer "+token)
	default:
		message["auth"] = token
	}
	body, err := json.Marshal(message)
	if err != nil {
		return nil, err
	}
	httpRequest, err := http.NewRequestWithContext(ctx, http.MethodPost, c.endpoint, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	httpRequest.Header = header
	return httpRequest, nil
}

func decodeResponse(body []byte, version Version) (json.RawMessage, error) {
	var message struct {
		Result json.RawMessage `json:"result"`
		Error  *rpcError       `json:"error"`
	}
	err := json.Unmarshal(body, &message)
	switch {
	case err == nil && message.Error != nil:
		return nil, message.Error.classify(version)
	case err != nil || message.Result == nil || string(message.Result) == "null":
		return nil, errNotAPI
	default:
		return message.Result, nil
	}
}

func classifyStatus(response *http.Response) *Error {
	status := response.StatusCode
	if location, err := response.Location(); err == nil {
		location.RawQuery = ""
		return &Error{Kind: KindNotAPI, Detail: fmt.Sprintf("This address redirects to %s. Enter the final address of Zabbix.", location.Redacted())}
	}
	switch {
	case status == http.StatusInternalServerError:
		return &Error{Kind: KindServerFault, Detail: "Zabbix's web interface failed with HTTP 500. Check its log and PHP's memory limit."}
	case status > http.StatusInternalServerError || status == http.StatusTooManyRequests:
		return &Error{Kind: KindUnreachable, Detail: fmt.Sprintf("The web server in front of Zabbix answered HTTP %d. Check that Zabbix is running.", status)}
	case status == http.StatusUnauthorized || status == http.StatusForbidden:
		return &Error{Kind: KindNotAPI, Detail: fmt.Sprintf("A web server in front of Zabbix refused the request with HTTP %d. Allow Nocturn to reach api_jsonrpc.php.", status)}
	default:
		return errNotAPI
	}
}

// classifyTransportError wraps both the *Error for users and err for the log.
func classifyTransportError(err error) error {
	classified := &Error{Kind: KindUnreachable, Detail: "The connection to Zabbix failed. Check the address and the network."}
	_, isCertificateError := errors.AsType[*tls.CertificateVerificationError](err)
	_, isDNSError := errors.AsType[*net.DNSError](err)
	networkError, isNetworkError := errors.AsType[net.Error](err)
	switch {
	case isCertificateError:
		classified.Kind = KindCertificate
		classified.Detail = "Zabbix's certificate is not trusted, has expired or names another host. If a private authority issued it, add its CA certificate."
	case errors.Is(err, egress.ErrAddressNotAllowed):
		classified.Detail = "This address is in a private network. Use a connector, or add the network to the Nocturn server's ALLOWED_NETWORKS setting."
	case errors.Is(err, http.ErrSchemeMismatch):
		classified.Detail = "This address does not use HTTPS. Start it with http:// if Zabbix has no certificate."
	case isDNSError:
		classified.Detail = "The host name in the address was not found. Check its spelling, or use a connector for an internal name."
	case errors.Is(err, syscall.ECONNREFUSED):
		classified.Detail = "The connection was refused. Check the address and port, and that Zabbix's web interface is running."
	case isNetworkError && networkError.Timeout():
		classified.Detail = "Zabbix did not answer in time. Check its load and any firewall in between."
	}
	return fmt.Errorf("%w: %w", classified, err)
}
