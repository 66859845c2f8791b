package zabbixsim

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
)

const (
	codeInvalidRequest   = -32600
	codeMethodNotFound   = -32601
	codeInvalidParams    = -32602
	codeApplicationError = -32500
)

type rpcRequest struct {
	ID     json.RawMessage `json:"id"`
	Method string          `json:"method"`
	Params params          `json:"params"`
	Auth   *string         `json:"auth"`
	// bearerToken comes from the Authorization header.
	bearerToken string
}

type rpcError struct {
	Code    int    `json:"code"`
	Message string `json:"message"`
	Data    string `json:"data"`
}

func newInvalidParamsError(format string, arguments ...any) *rpcError {
	return &rpcError{Code: codeInvalidParams, Message: "Invalid params.", Data: fmt.Sprintf(format, arguments...)}
}

func newApplicationError(data string) *rpcError {
	return &rpcError{Code: codeApplicationError, Message: "Application error.", Data: data}
}

// call is an authenticated request.
type call struct {
	params
	user *user
}

var methods = map[string]func(*Simulator, call) (any, *rpcError){
	"event.acknowledge": (*Simulator).acknowledgeEvents,
	"event.get":         (*Simulator).getEvents,
	"hanode.get":        (*Simulator).getNodes,
	"history.get":       (*Simulator).getHistory,
	"host.get":          (*Simulator).getHosts,
	"item.get":          (*Simulator).getItems,
	"problem.get":       (*Simulator).getProblems,
	"token.get":         (*Simulator).getTokens,
	"trend.get":         (*Simulator).getTrends,
	"trigger.get":       (*Simulator).getTriggers,
	"user.get":          (*Simulator).getUsers,
}

func (s *Simulator) serveAPI(writer http.ResponseWriter, httpRequest *http.Request) {
	if !strings.HasPrefix(httpRequest.Header.Get("Content-Type"), "application/json") {
		writer.WriteHeader(http.StatusPreconditionFailed)
		return
	}
	request := rpcRequest{bearerToken: strings.TrimPrefix(httpRequest.Header.Get("Authorization"), "Bearer ")}
	if err := json.NewDecoder(httpRequest.Body).Decode(&request); err != nil || request.Params == nil {
		writeResponse(writer, request.ID, nil, &rpcError{Code: codeInvalidRequest, Message: "Invalid request.", Data: "Invalid JSON-RPC request."})
		return
	}

	s.mutex.Lock()
	s.callCounts[request.Method]++
	interceptor := s.interceptor
	s.mutex.Unlock()
	if interceptor == nil {
		s.respond(writer, request)
		return
	}
	hasResponded := false
	interceptor(request.Method, func() {
		s.respond(writer, request)
		hasResponded = true
	})
	if !hasResponded {
		panic(http.ErrAbortHandler)
	}
}

func (s *Simulator) respond(writer http.ResponseWriter, request rpcRequest) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	switch s.fault {
	case FaultUnreachable:
		panic(http.ErrAbortHandler)
	case FaultOutOfMemory:
		writer.WriteHeader(http.StatusInternalServerError)
	case FaultDatabaseDown:
		writeResponse(writer, request.ID, nil, &rpcError{Code: 1, Message: "Error connecting to database."})
	default:
		result, failure := s.dispatch(request)
		writeResponse(writer, request.ID, result, failure)
	}
}

func (s *Simulator) dispatch(request rpcRequest) (any, *rpcError) {
	token, failure := s.readToken(request)
	if failure != nil {
		return nil, failure
	}
	if request.Method == "apiinfo.version" {
		if token != "" {
			return nil, newInvalidParamsError(`The "apiinfo.version" method must be called without the "auth" parameter.`)
		}
		return s.version, nil
	}
	method, isKnown := methods[request.Method]
	if !isKnown {
		return nil, &rpcError{Code: codeMethodNotFound, Message: "Method not found.", Data: fmt.Sprintf("Incorrect method %q.", request.Method)}
	}
	caller, failure := s.authenticate(token)
	if failure != nil {
		return nil, failure
	}
	return method(s, call{params: request.Params, user: caller})
}

// readToken takes the token from where the simulated version accepts it.
func (s *Simulator) readToken(request rpcRequest) (string, *rpcError) {
	switch {
	case request.Auth != nil && s.version.IsAtLeast(7, 2):
		return "", &rpcError{Code: codeInvalidRequest, Message: "Invalid request.", Data: `Invalid parameter "/": unexpected parameter "auth".`}
	case request.Auth != nil:
		return *request.Auth, nil
	case s.version.IsAtLeast(6, 4):
		return request.bearerToken, nil
	default:
		return "", nil
	}
}

func writeResponse(writer http.ResponseWriter, id json.RawMessage, result any, failure *rpcError) {
	response := map[string]any{"jsonrpc": "2.0", "id": id}
	if failure != nil {
		response["error"] = failure
	} else {
		response["result"] = result
	}
	writer.Header().Set("Content-Type", "application/json")
	// The only failure is a client that has gone.
	_ = json.NewEncoder(writer).Encode(response)
}
