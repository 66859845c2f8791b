package source

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"nocturn/server/internal/zabbix"
)

// GetClient returns a client with the company's token, in either mode. The caller checks access to serverID.
func (s *Service) GetClient(ctx context.Context, serverID uuid.UUID) (*zabbix.Client, error) {
	source, err := s.loadServer(ctx, serverID)
	if err != nil {
		return nil, err
	}
	caller, err := s.newCaller(source.Server)
	if err != nil {
		return nil, err
	}
	if source.Server.ZabbixVersion == "" {
		return zabbix.Connect(ctx, caller)
	}
	return zabbix.NewClient(caller, source.Server.ZabbixVersion), nil
}

func (s *Service) newCaller(server *Server) (zabbix.Caller, error) {
	if server.Mode == ModeConnector {
		return s.newConnectorCaller(server)
	}
	token, err := s.cipher.Decrypt(server.EncryptedAPIToken)
	if err != nil {
		unreadable := &zabbix.Error{Kind: zabbix.KindUnauthorised, Detail: "Nocturn can’t read the saved API token. Enter it again."}
		return nil, fmt.Errorf("%w: server %s: %w", unreadable, server.ID, err)
	}
	httpClient, err := s.getHTTPClient(server.CACertificate)
	if err != nil {
		return nil, fmt.Errorf("build the HTTP client of server %s: %w", server.ID, err)
	}
	return zabbix.NewHTTPCaller(httpClient, server.URL, token), nil
}

func (s *Service) getHTTPClient(caCertificate string) (*http.Client, error) {
	if httpClient, isCached := s.httpClients.Get(caCertificate); isCached {
		return httpClient, nil
	}
	httpClient, err := s.egress.NewHTTPClient(caCertificate)
	if err != nil {
		return nil, err
	}
	s.httpClients.Add(caCertificate, httpClient)
	return httpClient, nil
}
