package connector

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"sync/atomic"

	"nocturn/server/internal/collector"
	"nocturn/server/internal/zabbix"
)

var (
	// allowedMethods are all that the server can call with the company's token.
	allowedMethods = []string{
		"apiinfo.version", "event.acknowledge", "event.get", "history.get", "host.get", "item.get", "trend.get", "trigger.get",
	}
	// personalMethods identify the owner of a personal token, and are allowed only with one.
	personalMethods = []string{"token.get", "user.get"}
)

// executor runs calls against the local Zabbix.
type executor struct {
	httpClient *http.Client
	endpoints  []string
	token      string
	// caller is nil until Zabbix has answered once, so the connector can start while Zabbix is down.
	caller atomic.Pointer[zabbix.HTTPCaller]
}

func (e *executor) execute(ctx context.Context, payload string) (json.RawMessage, error) {
	var call Call
	if err := json.Unmarshal([]byte(payload), &call); err != nil {
		return nil, fmt.Errorf("decode the call: %w", err)
	}
	if !isAllowed(call) {
		return nil, &zabbix.Error{Kind: zabbix.KindRefused, Detail: "The connector does not allow this call. It may need an update."}
	}
	caller, err := e.getCaller(ctx)
	if err != nil {
		return nil, err
	}
	if call.Request != nil {
		return caller.Call(ctx, *call.Request)
	}
	pollResult, err := collector.Poll(ctx, caller, *call.Poll)
	if err != nil {
		return nil, err
	}
	return json.Marshal(pollResult)
}

func isAllowed(call Call) bool {
	if call.Request == nil {
		return call.Poll != nil
	}
	return slices.Contains(allowedMethods, call.Request.Method) ||
		call.Request.PersonalToken != "" && slices.Contains(personalMethods, call.Request.Method)
}

func (e *executor) getCaller(ctx context.Context) (*zabbix.HTTPCaller, error) {
	if caller := e.caller.Load(); caller != nil {
		return caller, nil
	}
	caller, err := zabbix.FindEndpoint(ctx, e.httpClient, e.endpoints, e.token)
	if err != nil {
		return nil, err
	}
	e.caller.Store(caller)
	return caller, nil
}
