// Package zabbix is a client for the JSON-RPC API of Zabbix 6.0 to 7.4.
package zabbix

import (
	"context"
	"encoding/json"
	"fmt"
	"strings"
)

const methodGetVersion = "apiinfo.version"

// Params are the parameters of one call, under their Zabbix 7.4 names.
type Params map[string]any

// Request is one API call, with parameters that are valid for Version.
type Request struct {
	Method  string          `json:"method"`
	Params  json.RawMessage `json:"params"`
	Version Version         `json:"version"`
	// PersonalToken replaces the company's token when it is not empty.
	PersonalToken string `json:"personalToken,omitempty"`
}

// IsRepeatable reports whether the call only reads, so that sending it twice is harmless.
func (r Request) IsRepeatable() bool {
	return r.Method == methodGetVersion || strings.HasSuffix(r.Method, ".get")
}

// Caller delivers a request to Zabbix, directly or through a connector, and returns the JSON-RPC result.
type Caller interface {
	Call(ctx context.Context, request Request) (json.RawMessage, error)
}

// Client calls one Zabbix server. A failure of Zabbix or of the path to it wraps an *Error.
type Client struct {
	caller        Caller
	version       Version
	personalToken string
}

// NewClient returns a client for a server whose version is already known.
func NewClient(caller Caller, version Version) *Client {
	return &Client{caller: caller, version: version}
}

// Connect requests the server's version and returns a client for it.
func Connect(ctx context.Context, caller Caller) (*Client, error) {
	var version Version
	if err := NewClient(caller, version).Call(ctx, methodGetVersion, Params{}, &version); err != nil {
		return nil, err
	}
	if !version.IsAtLeast(6, 0) {
		return nil, &Error{
			Kind:   KindUnsupportedVersion,
			Detail: fmt.Sprintf("This is Zabbix %s. Nocturn needs Zabbix 6.0 or later.", version),
		}
	}
	return NewClient(caller, version), nil
}

// GetVersion returns the version for which the client shapes its requests.
func (c *Client) GetVersion() Version {
	return c.version
}

// WithToken returns a client that calls the same server as the owner of personalToken.
func (c *Client) WithToken(personalToken string) *Client {
	return &Client{caller: c.caller, version: c.version, personalToken: personalToken}
}

// Call invokes method and decodes its result into result. It renames the parameters that older versions
// know under another name. Zabbix encodes numbers as strings, so numeric fields need the ",string" tag option.
func (c *Client) Call(ctx context.Context, method string, params Params, result any) error {
	encodedParams, err := json.Marshal(c.version.adaptParams(method, params))
	if err != nil {
		return fmt.Errorf("encode parameters of %s: %w", method, err)
	}
	request := Request{Method: method, Params: encodedParams, Version: c.version, PersonalToken: c.personalToken}
	encodedResult, err := c.caller.Call(ctx, request)
	if err != nil {
		return fmt.Errorf("call %s: %w", method, err)
	}
	if err := json.Unmarshal(encodedResult, result); err != nil {
		return fmt.Errorf("decode result of %s: %w: %w", method, errNotAPI, err)
	}
	return nil
}
