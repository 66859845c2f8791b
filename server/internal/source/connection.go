package source

import (
	"context"
	"errors"
	"regexp"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"nocturn/server/internal/apierror"
	"nocturn/server/internal/egress"
	"nocturn/server/internal/zabbix"
)

// connectionTestTimeout is below the app's timeout of 15 s, so that the admin sees the cause.
const connectionTestTimeout = 12 * time.Second

var visibleASCIIPattern = regexp.MustCompile(`^[!-~]+$`)

// Connection holds direct-mode settings as an admin entered them.
type Connection struct {
	URL           string
	APIToken      string
	CACertificate string
}

// ConnectionTest is the result of a successful test.
type ConnectionTest struct {
	Version   zabbix.Version
	HostCount int
	// Warning is empty unless the link would collect nothing.
	Warning string
}

// TestConnection tests unsaved settings. With a serverID, an empty APIToken stands for that server's token.
func (s *Service) TestConnection(ctx context.Context, companyID uuid.UUID, serverID *uuid.UUID, connection Connection) (ConnectionTest, error) {
	saved := &Server{}
	if serverID != nil {
		source, err := s.GetServer(ctx, companyID, *serverID)
		if err != nil {
			return ConnectionTest{}, err
		}
		saved = source.Server
	}
	_, test, err := s.verifyConnection(ctx, saved, connection)
	return test, err
}

// TestServer tests the saved connection in either mode, and requests a poll so that the link status follows.
func (s *Service) TestServer(ctx context.Context, companyID, serverID uuid.UUID) (ConnectionTest, error) {
	source, err := s.GetServer(ctx, companyID, serverID)
	if err != nil {
		return ConnectionTest{}, err
	}
	if err := s.RequestPoll(ctx, serverID); err != nil {
		return ConnectionTest{}, err
	}
	caller, err := s.newCaller(source.Server)
	if err != nil {
		return ConnectionTest{}, describeFailure(err)
	}
	ctx, cancel := context.WithTimeout(ctx, connectionTestTimeout)
	defer cancel()
	return testCaller(ctx, caller)
}

// verifyConnection returns connection in its stored form, after Zabbix has accepted it.
func (s *Service) verifyConnection(ctx context.Context, saved *Server, connection Connection) (Connection, ConnectionTest, error) {
	endpoints, err := parseURL(connection.URL)
	if err != nil {
		return Connection{}, ConnectionTest{}, err
	}
	// The saved token is sent only to the saved URL.
	if strings.TrimSpace(connection.APIToken) == "" && slices.Contains(endpoints, saved.URL) {
		endpoints = []string{saved.URL}
		// An unreadable token stays empty, and is asked for below.
		connection.APIToken, _ = s.cipher.Decrypt(saved.EncryptedAPIToken)
	}
	if connection.APIToken, err = parseAPIToken(connection.APIToken); err != nil {
		return Connection{}, ConnectionTest{}, err
	}
	connection.CACertificate = strings.TrimSpace(connection.CACertificate)
	httpClient, err := s.getHTTPClient(connection.CACertificate)
	if err != nil {
		return Connection{}, ConnectionTest{}, describeFailure(err)
	}

	ctx, cancel := context.WithTimeout(ctx, connectionTestTimeout)
	defer cancel()
	caller, err := zabbix.FindEndpoint(ctx, httpClient, endpoints, connection.APIToken)
	if err != nil {
		return Connection{}, ConnectionTest{}, describeFailure(err)
	}
	connection.URL = caller.GetEndpoint()
	test, err := testCaller(ctx, caller)
	return connection, test, err
}

func testCaller(ctx context.Context, caller zabbix.Caller) (ConnectionTest, error) {
	client, err := zabbix.Connect(ctx, caller)
	if err != nil {
		return ConnectionTest{}, describeFailure(err)
	}
	test := ConnectionTest{Version: client.GetVersion()}
	if test.HostCount, err = client.CountHosts(ctx); err != nil {
		return ConnectionTest{}, describeFailure(err)
	}
	if test.HostCount == 0 {
		test.Warning = issueTexts[issueNoHosts].Detail
	}
	return test, nil
}

func parseURL(address string) ([]string, error) {
	endpoints, err := zabbix.ListEndpoints(address)
	if errors.Is(err, zabbix.ErrURLHasCredential) {
		return nil, apierror.NewInvalid("url", "Remove the user name and password from the address. Nocturn signs in with the API token.")
	}
	if err != nil {
		return nil, apierror.NewInvalid("url", "Enter the address of Zabbix, such as https://zabbix.example.com.")
	}
	return endpoints, nil
}

// parseAPIToken removes the white space that copying adds.
func parseAPIToken(text string) (string, error) {
	token := strings.Join(strings.Fields(text), "")
	if !visibleASCIIPattern.MatchString(token) {
		return "", apierror.NewInvalid("apiToken", "Enter the API token. Create one in Zabbix under User settings → API tokens.")
	}
	return token, nil
}

// describeFailure turns a failed call into a 400 error about the field that can fix it. Other errors pass through.
func describeFailure(err error) error {
	failure, isZabbixError := errors.AsType[*zabbix.Error](err)
	switch {
	case errors.Is(err, egress.ErrInvalidCertificate):
		return apierror.NewInvalid("caCertificate", "Paste the certificate in PEM format, starting with -----BEGIN CERTIFICATE-----.")
	case !isZabbixError:
		return err
	case failure.Kind == zabbix.KindUnauthorised:
		return apierror.NewInvalid("apiToken", failure.Detail)
	case failure.Kind == zabbix.KindCertificate:
		return apierror.NewInvalid("caCertificate", failure.Detail)
	default:
		return apierror.NewInvalid("url", failure.Detail)
	}
}
