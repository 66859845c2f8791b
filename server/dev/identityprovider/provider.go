// Package identityprovider is an OIDC provider that signs in, without asking, the address in login_hint.
package identityprovider

import (
	"errors"
	"fmt"
	"maps"
	"net"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strconv"
	"strings"
	"sync"
	"time"

	"github.com/oauth2-proxy/mockoidc"
)

// The client credentials that the provider accepts.
const (
	ClientID     = "nocturn-development"
	ClientSecret = "development-client-secret"
)

// The lifetime is long because tests move the server's clock forward.
const idTokenLifetime = 365 * 24 * time.Hour

// Provider wraps mockoidc, which is not safe for concurrent sign-ins.
type Provider struct {
	// Issuer is on loopback, where the Nocturn server reaches it.
	Issuer string

	mock                  *mockoidc.MockOIDC
	authorizationEndpoint string
	mutex                 sync.Mutex
	nextUser              mockoidc.User
}

// Start listens on a free port of listenHost. Browsers are sent to browserHost, so a phone can sign in.
func Start(listenHost, browserHost string) (*Provider, error) {
	mock, err := mockoidc.NewServer(nil)
	if err != nil {
		return nil, fmt.Errorf("create the OIDC provider: %w", err)
	}
	listener, err := net.Listen("tcp", net.JoinHostPort(listenHost, "0"))
	if err != nil {
		return nil, fmt.Errorf("listen for the OIDC provider: %w", err)
	}
	port := strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)
	provider := &Provider{mock: mock, authorizationEndpoint: "http://" + net.JoinHostPort(browserHost, port) + mockoidc.AuthorizationEndpoint}
	mock.ClientID, mock.ClientSecret, mock.AccessTTL = ClientID, ClientSecret, idTokenLifetime
	if err := errors.Join(mock.AddMiddleware(provider.intercept), mock.Start(listener, nil)); err != nil {
		return nil, fmt.Errorf("start the OIDC provider: %w", err)
	}
	// mockoidc derives its issuer from this field.
	mock.Server.Addr = net.JoinHostPort("127.0.0.1", port)
	provider.Issuer = mock.Issuer()
	return provider, nil
}

// Close stops the provider.
func (p *Provider) Close() error {
	return p.mock.Server.Close()
}

// SetNextUser makes the next sign-in ignore login_hint.
func (p *Provider) SetNextUser(user mockoidc.User) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.nextUser = user
}

// Authorize does what a browser does with authorizationURL, and returns the address that the
// provider redirects to. It opens no connection.
func (p *Provider) Authorize(authorizationURL string) (*url.URL, error) {
	if !strings.HasPrefix(authorizationURL, p.authorizationEndpoint+"?") {
		return nil, fmt.Errorf("authorizationURL must start with %s", p.authorizationEndpoint)
	}
	response := httptest.NewRecorder()
	p.mock.Server.Handler.ServeHTTP(response, httptest.NewRequest(http.MethodGet, authorizationURL, nil))
	if response.Code != http.StatusFound {
		return nil, fmt.Errorf("the provider answered %d: %s", response.Code, response.Body)
	}
	return url.Parse(response.Header().Get("Location"))
}

func (p *Provider) intercept(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		p.mutex.Lock()
		defer p.mutex.Unlock()
		if request.URL.Path == mockoidc.AuthorizationEndpoint {
			p.mock.QueueUser(p.takeNextUser(request.URL.Query().Get("login_hint")))
		}
		response := httptest.NewRecorder()
		next.ServeHTTP(response, request)
		maps.Copy(writer.Header(), response.Header())
		writer.WriteHeader(response.Code)
		_, _ = fmt.Fprint(writer, strings.ReplaceAll(response.Body.String(), p.mock.AuthorizationEndpoint(), p.authorizationEndpoint))
	})
}

func (p *Provider) takeNextUser(email string) mockoidc.User {
	user := p.nextUser
	p.nextUser = nil
	if user == nil {
		return &mockoidc.MockUser{Subject: "subject-" + email, Email: email, EmailVerified: true}
	}
	return user
}
