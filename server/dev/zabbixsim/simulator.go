// Package zabbixsim simulates the JSON-RPC API of Zabbix 6.0, 7.0 and 7.4 for development and tests.
// Its control methods panic on an unknown id or name, which is a mistake of the calling code.
package zabbixsim

import (
	"cmp"
	"fmt"
	"net/http"
	"strconv"
	"sync"
	"time"

	"nocturn/server/internal/zabbix"
)

// The simulated versions.
const (
	Version60 zabbix.Version = "6.0.14"
	Version70 zabbix.Version = "7.0.12"
	Version74 zabbix.Version = "7.4.2"
)

// Token is the API token of the super admin "Admin", who exists in every simulator.
const Token = "5a3f0c7e9b1d4e6f8a2c4b6d8e0f1a3c5e7b9d1f2a4c6e8b0d2f4a6c8e0b1d3f"

// Fault is a simulated failure of the whole installation.
type Fault string

// The values of Fault.
const (
	FaultNone Fault = ""
	// FaultUnreachable closes each connection without an answer.
	FaultUnreachable Fault = "unreachable"
	// FaultDatabaseDown answers each call with Zabbix's database error.
	FaultDatabaseDown Fault = "database_down"
	// FaultOutOfMemory answers HTTP 500 with an empty body.
	FaultOutOfMemory Fault = "out_of_memory"
	// FaultTokenRejected refuses every token.
	FaultTokenRejected Fault = "token_rejected"
	// FaultNoPermissions makes every list empty, as for a user without host group permissions.
	FaultNoPermissions Fault = "no_permissions"
	// FaultServerStopped keeps the API working while hanode.get reports a stopped zabbix_server.
	FaultServerStopped Fault = "server_stopped"
)

// Options configure a simulator. The zero value is Zabbix 7.0 on the system clock.
type Options struct {
	Version zabbix.Version
	Now     func() time.Time
}

// Interceptor wraps each API call. It runs without the simulator's lock, so it may block or call control
// methods. respond handles the call; an interceptor that does not invoke it drops the connection.
type Interceptor func(method string, respond func())

// Simulator is an http.Handler that serves /api_jsonrpc.php. It is safe for concurrent use.
type Simulator struct {
	version zabbix.Version
	now     func() time.Time
	mux     *http.ServeMux

	mutex       sync.Mutex
	fault       Fault
	interceptor Interceptor
	callCounts  map[string]int
	lastID      int
	users       map[string]*user
	groupIDs    map[string]string
	hosts       []*host
	items       []*item
	triggers    []*trigger
	lastEventID int64
	// events is ordered by id.
	events []*event
}

// New returns a simulator without hosts.
func New(options Options) *Simulator {
	simulator := &Simulator{
		version:    cmp.Or(options.Version, Version70),
		now:        options.Now,
		mux:        http.NewServeMux(),
		callCounts: map[string]int{},
		lastID:     10_000,
		users:      map[string]*user{Token: {id: "1", isSuperAdmin: true, User: User{Username: "Admin", FirstName: "Zabbix", Surname: "Administrator"}}},
		groupIDs:   map[string]string{},
	}
	if simulator.now == nil {
		simulator.now = time.Now
	}
	simulator.mux.HandleFunc("POST /api_jsonrpc.php", simulator.serveAPI)
	simulator.mux.HandleFunc("/", serveWebInterface)
	return simulator
}

// ServeHTTP implements http.Handler.
func (s *Simulator) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	s.mux.ServeHTTP(writer, request)
}

// SetFault applies fault to all later calls, until it is set to FaultNone.
func (s *Simulator) SetFault(fault Fault) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.fault = fault
}

// SetInterceptor replaces the interceptor; nil removes it.
func (s *Simulator) SetInterceptor(interceptor Interceptor) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.interceptor = interceptor
}

// CountCalls returns the number of requests for method so far.
func (s *Simulator) CountCalls(method string) int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.callCounts[method]
}

func (s *Simulator) generateID() string {
	s.lastID++
	return strconv.Itoa(s.lastID)
}

func serveWebInterface(writer http.ResponseWriter, _ *http.Request) {
	writer.Header().Set("Content-Type", "text/html")
	_, _ = fmt.Fprint(writer, "<!DOCTYPE html><title>Zabbix</title>")
}
