package zabbix

import (
	"errors"
	"fmt"
	"strings"
)

// ErrorKind classifies a failed call.
type ErrorKind string

// The values of ErrorKind. Only KindRefused is permanent for the call that caused it.
const (
	// KindUnauthorised means that the token is unknown, disabled, expired or without API access.
	KindUnauthorised ErrorKind = "unauthorised"
	// KindRefused means that Zabbix rejected this call's parameters or objects, and wrote nothing.
	KindRefused ErrorKind = "refused"
	// KindUnreachable means that no usable answer arrived. A write may have been applied.
	KindUnreachable ErrorKind = "unreachable"
	// KindCertificate means that the TLS certificate failed verification.
	KindCertificate ErrorKind = "certificate"
	// KindNotAPI means that the URL answers, but not as the Zabbix API.
	KindNotAPI ErrorKind = "not_api"
	// KindServerFault means that the Zabbix frontend or its database failed.
	KindServerFault ErrorKind = "server_fault"
	// KindUnsupportedVersion means that Zabbix is older than 6.0.
	KindUnsupportedVersion ErrorKind = "unsupported_version"
)

// Error is a failed call. Detail is shown to users and contains no token.
type Error struct {
	Kind   ErrorKind `json:"kind"`
	Detail string    `json:"detail"`
}

func (e *Error) Error() string {
	return fmt.Sprintf("zabbix %s: %s", e.Kind, e.Detail)
}

// HasKind reports whether err wraps an *Error of the given kind.
func HasKind(err error, kind ErrorKind) bool {
	zabbixError, isZabbixError := errors.AsType[*Error](err)
	return isZabbixError && zabbixError.Kind == kind
}

var errNotAPI = &Error{
	Kind:   KindNotAPI,
	Detail: "This address does not answer as the Zabbix API. Enter the address of Zabbix's web interface, such as https://zabbix.example.com/zabbix.",
}

// rpcError is the error member of a JSON-RPC response. Its code does not identify the cause; its text does.
type rpcError struct {
	Message string `json:"message"`
	Data    string `json:"data"`
}

func (e rpcError) classify(version Version) *Error {
	switch {
	case strings.HasPrefix(e.Data, "Not authori"), strings.HasPrefix(e.Data, "Session terminated"):
		detail := "Zabbix rejected the API token. Check that it is complete and enabled, and that its user is enabled."
		if version.usesAuthorizationHeader() {
			detail += " If it is, a web server or proxy in front of Zabbix drops the Authorization header."
		}
		return &Error{Kind: KindUnauthorised, Detail: detail}
	case strings.HasPrefix(e.Data, "API token expired"):
		return &Error{Kind: KindUnauthorised, Detail: "The API token has expired. Create a new one in Zabbix."}
	case strings.HasPrefix(e.Data, "No permissions to call"):
		return &Error{Kind: KindUnauthorised, Detail: "The role of the token's user lacks API access. Zabbix says: " + e.Data}
	case e.Data == "":
		return &Error{Kind: KindServerFault, Detail: "Zabbix reports an internal error: " + e.Message}
	case strings.Contains(e.Data, "SQL statement execution has failed"), strings.HasPrefix(e.Data, "Database error"), e.Data == "DBEXECUTE_ERROR":
		return &Error{Kind: KindServerFault, Detail: "Zabbix reports a database error."}
	default:
		return &Error{Kind: KindRefused, Detail: e.Data}
	}
}
