//go:build faults

package faults_test

import (
	"encoding/json"
	"errors"
	"io"
	"log"
	"net"
	"net/http"
	"net/http/httptest"
	"strconv"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nocturn/server/dev/zabbixsim"
	"nocturn/server/internal/push"
	"nocturn/server/test/testserver"
)

// zabbixSite is a simulator behind a transport that can fail.
type zabbixSite struct {
	*zabbixsim.Simulator
	url string
	// hang blocks every response while it is locked.
	hang        sync.RWMutex
	isTruncated atomic.Bool
}

func startZabbix(t *testing.T) *zabbixSite {
	site := &zabbixSite{Simulator: zabbixsim.New(zabbixsim.Options{})}
	site.AddHost(zabbixsim.Host{Name: "db-01"})
	server := httptest.NewServer(http.HandlerFunc(site.serveCall))
	t.Cleanup(server.Close)
	site.url = server.URL
	return site
}

// serveCall fails after Zabbix has applied the call, so the caller cannot know whether a write took effect.
func (z *zabbixSite) serveCall(writer http.ResponseWriter, request *http.Request) {
	response := httptest.NewRecorder()
	z.ServeHTTP(response, request)
	z.hang.RLock()
	defer z.hang.RUnlock()

	body := response.Body.Bytes()
	writer.Header().Set("Content-Length", strconv.Itoa(len(body)))
	writer.WriteHeader(response.Code)
	if z.isTruncated.Load() {
		body = body[:len(body)/2]
	}
	_, _ = writer.Write(body)
}

// pushRelay records the distinct notification ids that it accepts for each incident.
type pushRelay struct {
	url       string
	isFailing atomic.Bool
	mutex     sync.Mutex
	received  map[uuid.UUID]map[uuid.UUID]bool
}

func startPushRelay(t *testing.T) *pushRelay {
	relay := &pushRelay{received: map[uuid.UUID]map[uuid.UUID]bool{}}
	server := httptest.NewServer(http.HandlerFunc(relay.servePush))
	t.Cleanup(server.Close)
	relay.url = server.URL
	return relay
}

func (r *pushRelay) servePush(writer http.ResponseWriter, request *http.Request) {
	var body struct {
		Notifications []struct{ Data struct{ Body push.Payload } }
	}
	if r.isFailing.Load() || json.NewDecoder(request.Body).Decode(&body) != nil {
		writer.WriteHeader(http.StatusBadGateway)
		return
	}
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, notification := range body.Notifications {
		if payload := notification.Data.Body; payload.IncidentID != nil {
			if r.received[*payload.IncidentID] == nil {
				r.received[*payload.IncidentID] = map[uuid.UUID]bool{}
			}
			r.received[*payload.IncidentID][payload.NotificationID] = true
		}
	}
	_ = json.NewEncoder(writer).Encode(map[string]int{"counts": len(body.Notifications)})
}

func (r *pushRelay) countNotifications(incidentID uuid.UUID) int {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return len(r.received[incidentID])
}

// mailServer keeps the text of the messages to one recipient.
type mailServer struct {
	url       string
	recipient string
	isFailing atomic.Bool
	inbox     testserver.LogBuffer
}

func startMailServer(t *testing.T, recipient string) *mailServer {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	mail := &mailServer{url: "smtp+insecure://" + listener.Addr().String(), recipient: recipient}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &mailSession{server: mail}, nil }))
	server.ErrorLog = log.New(io.Discard, "", 0)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return mail
}

type mailSession struct {
	server    *mailServer
	recipient string
}

func (s *mailSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *mailSession) Reset()                               {}
func (s *mailSession) Logout() error                        { return nil }

func (s *mailSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *mailSession) Data(message io.Reader) error {
	if s.server.isFailing.Load() {
		return errors.New("the mail server is set to fail")
	}
	content, err := io.ReadAll(message)
	if err == nil && s.recipient == s.server.recipient {
		_, err = s.server.inbox.Write(content)
	}
	return err
}
