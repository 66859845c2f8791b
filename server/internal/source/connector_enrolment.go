package source

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/connector"
	"nocturn/server/internal/encryption"
)

const (
	enrolmentLifetime   = 24 * time.Hour
	minCredentialLength = 32
)

var (
	errNotConnectorMode = apierror.New(http.StatusConflict, "not_connector_mode", "This server is reached directly. Switch it to connector mode first.")
	errCredentialInUse  = apierror.New(http.StatusConflict, "credential_in_use", "This connector is already enrolled for another server.")
)

// Enrolment is a single-use token with the connector configuration that contains it.
type Enrolment struct {
	Token         string
	ExpiresAt     time.Time
	Configuration string
}

// CreateEnrolment replaces the server's unused enrolment token. An enrolled connector keeps working.
func (s *Service) CreateEnrolment(ctx context.Context, principal account.Principal, serverID uuid.UUID) (Enrolment, error) {
	source, err := s.GetServer(ctx, principal.CompanyID, serverID)
	if err != nil {
		return Enrolment{}, err
	}
	if source.Server.Mode != ModeConnector {
		return Enrolment{}, errNotConnectorMode
	}
	enrolment := Enrolment{Token: encryption.GenerateToken(), ExpiresAt: s.now().Add(enrolmentLifetime)}
	enrolment.Configuration = fmt.Sprintf("NOCTURN_URL=%s\nNOCTURN_ENROLMENT_TOKEN=%s\nZABBIX_URL=\nZABBIX_API_TOKEN=\n", s.publicURL, enrolment.Token)
	err = s.CommitChange(ctx, principal, source, "connector.token_created", "Created a connector enrolment token for %s", func(tx *gorm.DB) error {
		return tx.Exec(`
			INSERT INTO connector_enrolments (server_id, token_hash, expires_at) VALUES (?, ?, ?)
			ON CONFLICT (server_id) DO UPDATE SET token_hash = excluded.token_hash, expires_at = excluded.expires_at`,
			serverID, encryption.HashToken(enrolment.Token), enrolment.ExpiresAt).Error
	})
	return enrolment, err
}

// RevokeConnector invalidates the credential of the server's connector, and any unused enrolment token.
func (s *Service) RevokeConnector(ctx context.Context, principal account.Principal, serverID uuid.UUID) error {
	source, err := s.GetServer(ctx, principal.CompanyID, serverID)
	if err != nil {
		return err
	}
	return s.CommitChange(ctx, principal, source, "connector.revoked", "Revoked the connector of %s", func(tx *gorm.DB) error {
		return deleteConnector(tx, serverID)
	})
}

// EnrolConnector consumes enrolmentToken and makes credential the only one of its server.
func (s *Service) EnrolConnector(ctx context.Context, enrolmentToken, credential string, identity connector.Identity) error {
	if len(credential) < minCredentialLength {
		return fmt.Errorf("connector credential shorter than %d characters: %w", minCredentialLength, apierror.ErrUnauthorized)
	}
	enrolled := Connector{
		ID: uuid.New(), CredentialHash: encryption.HashToken(credential),
		Name: identity.Name, Version: identity.Version, LastHeartbeatAt: s.now(),
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var serverIDs []uuid.UUID
		err := tx.Raw("DELETE FROM connector_enrolments WHERE token_hash = ? AND expires_at > ? RETURNING server_id",
			encryption.HashToken(enrolmentToken), s.now()).Scan(&serverIDs).Error
		if err != nil {
			return err
		}
		if len(serverIDs) == 0 {
			return apierror.ErrUnauthorized
		}
		enrolled.ServerID = serverIDs[0]
		return s.replaceConnector(tx, enrolled)
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return errCredentialInUse
	}
	if err != nil {
		return fmt.Errorf("enrol a connector: %w", err)
	}
	return s.resumePolling(ctx, enrolled.ServerID)
}

// replaceConnector also resets the cursors and erases the personal tokens, because the new connector can reach another Zabbix.
func (s *Service) replaceConnector(tx *gorm.DB, enrolled Connector) error {
	err := tx.Exec(`
		UPDATE monitoring_servers
		SET event_cursor = NULL, previous_event_cursor = NULL, last_inventory_at = NULL, poll_lease_id = NULL, poll_lease_expires_at = NULL,
			next_poll_at = ?, issue_code = ?, issue_detail = '', issue_since = ?
		WHERE id = ?`, s.now(), issueFirstPollPending, s.now(), enrolled.ServerID).Error
	if err != nil {
		return err
	}
	if err := deleteConnector(tx, enrolled.ServerID); err != nil {
		return err
	}
	if err := deletePersonalTokens(tx, enrolled.ServerID); err != nil {
		return err
	}
	return tx.Create(&enrolled).Error
}

// AuthenticateConnector returns ErrUnauthorized unless credential belongs to an enrolled connector.
func (s *Service) AuthenticateConnector(ctx context.Context, credential string) (Connector, error) {
	var connectors []Connector
	if err := s.db.WithContext(ctx).Where("credential_hash = ?", encryption.HashToken(credential)).Find(&connectors).Error; err != nil {
		return Connector{}, fmt.Errorf("load a connector by credential: %w", err)
	}
	if len(connectors) == 0 {
		return Connector{}, fmt.Errorf("unknown connector credential: %w", apierror.ErrUnauthorized)
	}
	return connectors[0], nil
}

// RecordHeartbeat stores the heartbeat of sender. The first one after a silence also requests a poll.
func (s *Service) RecordHeartbeat(ctx context.Context, sender Connector, identity connector.Identity) error {
	err := s.db.WithContext(ctx).Model(&Connector{ID: sender.ID}).
		Updates(map[string]any{"name": identity.Name, "version": identity.Version, "last_heartbeat_at": s.now()}).Error
	if err != nil {
		return fmt.Errorf("record the heartbeat of connector %s: %w", sender.ID, err)
	}
	if sender.IsSilent(s.now()) {
		return s.resumePolling(ctx, sender.ServerID)
	}
	return nil
}

func (s *Service) resumePolling(ctx context.Context, serverID uuid.UUID) error {
	source, err := s.loadServer(ctx, serverID)
	if err != nil {
		return err
	}
	s.PublishUpdate(ctx, source.CompanyID, serverID)
	return s.RequestPoll(ctx, serverID)
}

func deleteConnector(tx *gorm.DB, serverID uuid.UUID) error {
	if err := tx.Exec("DELETE FROM connector_enrolments WHERE server_id = ?", serverID).Error; err != nil {
		return err
	}
	return tx.Exec("DELETE FROM connectors WHERE server_id = ?", serverID).Error
}
