package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
)

// Client calls the API and validates every response against the contract. It follows no redirect.
type Client struct {
	URL    string
	header http.Header
}

// Response is a response that has been read completely.
type Response struct {
	StatusCode int
	Header     http.Header
	Body       []byte
}

var httpClient = &http.Client{
	Timeout:       waitTimeout,
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	Transport:     &http.Transport{MaxIdleConnsPerHost: 32},
}

// NewClient returns a client of the server at baseURL, without credentials.
func NewClient(baseURL string) *Client {
	return &Client{URL: baseURL, header: http.Header{"Content-Type": {"application/json"}}}
}

// WithHeader returns a copy of the client that also sends the header.
func (c *Client) WithHeader(name, value string) *Client {
	header := c.header.Clone()
	header.Set(name, value)
	return &Client{URL: c.URL, header: header}
}

// WithToken returns a copy of the client that sends a bearer token.
func (c *Client) WithToken(token string) *Client {
	return c.WithHeader("Authorization", "Bearer "+token)
}

// WithReplica returns a copy of the client that calls another replica.
func (c *Client) WithReplica(replica *Server) *Client {
	return &Client{URL: replica.URL, header: c.header}
}

// Get sends a GET request.
func (c *Client) Get(t testing.TB, path string) *Response {
	t.Helper()
	return c.Send(t, http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(t testing.TB, path string, body any) *Response {
	t.Helper()
	return c.Send(t, http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(t testing.TB, path string, body any) *Response {
	t.Helper()
	return c.Send(t, http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (c *Client) Patch(t testing.TB, path string, body any) *Response {
	t.Helper()
	return c.Send(t, http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(t testing.TB, path string) *Response {
	t.Helper()
	return c.Send(t, http.MethodDelete, path, nil)
}

// Send sends body as it is when it is an io.Reader, and as JSON otherwise.
func (c *Client) Send(t testing.TB, method, path string, body any) *Response {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.URL+path, encodeBody(t, body))
	require.NoError(t, err)
	request.Header = c.header.Clone()

	httpResponse, err := httpClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)

	response := &Response{StatusCode: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody}
	require.NoError(t, validateResponse(request, response), "%s %s answered outside the contract", method, path)
	return response
}

func encodeBody(t testing.TB, body any) io.Reader {
	t.Helper()
	switch body := body.(type) {
	case nil:
		return nil
	case io.Reader:
		return body
	default:
		encoded, err := json.Marshal(body)
		require.NoError(t, err)
		return bytes.NewReader(encoded)
	}
}
