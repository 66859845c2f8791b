package source

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
)

const defaultPollIntervalSeconds = 60

// ServerSettings are the fields that an admin sets. A nil field keeps its saved or default value.
type ServerSettings struct {
	Name                *string
	Mode                *Mode
	URL                 *string
	APIToken            *string
	CACertificate       *string
	PollIntervalSeconds *int
}

// CreateServer adds a monitoring server. In direct mode it tests the connection first and requests a poll.
func (s *Service) CreateServer(ctx context.Context, principal account.Principal, settings ServerSettings) (Source, error) {
	now, serverID := s.now(), uuid.New()
	source, err := s.applySettings(ctx, settings, Source{
		ID: serverID, CompanyID: principal.CompanyID, Kind: KindMonitor, CreatedAt: now,
		Server: &Server{ID: serverID, PollIntervalSeconds: defaultPollIntervalSeconds, IssueCode: issueFirstPollPending},
	})
	if err != nil {
		return Source{}, err
	}
	if source.Server.Mode == ModeDirect {
		source.Server.NextPollAt, source.Server.IssueSince = &now, &now
	}
	err = s.CommitChange(ctx, principal, source, "server.added", "Added the server %s", func(tx *gorm.DB) error {
		if err := tx.Omit("Server").Create(&source).Error; err != nil {
			return err
		}
		return tx.Create(source.Server).Error
	})
	return source, err
}

// UpdateServer edits a monitoring server and requests a poll. A new URL or mode erases the server's tokens.
func (s *Service) UpdateServer(ctx context.Context, principal account.Principal, serverID uuid.UUID, settings ServerSettings) (Source, error) {
	saved, err := s.GetServer(ctx, principal.CompanyID, serverID)
	if err != nil {
		return Source{}, err
	}
	edited, err := s.applySettings(ctx, settings, saved)
	if err != nil {
		return Source{}, err
	}
	err = s.CommitChange(ctx, principal, edited, "server.edited", "Edited the server %s", func(tx *gorm.DB) error {
		return s.saveSettings(tx, saved, edited)
	})
	if err != nil {
		return Source{}, err
	}
	return s.loadServer(ctx, serverID)
}

// DeleteServer removes a monitoring server with everything that refers to it.
func (s *Service) DeleteServer(ctx context.Context, principal account.Principal, serverID uuid.UUID) error {
	source, err := s.GetServer(ctx, principal.CompanyID, serverID)
	if err != nil {
		return err
	}
	return s.CommitChange(ctx, principal, source, "server.removed", "Removed the server %s", func(tx *gorm.DB) error {
		return tx.Exec("DELETE FROM sources WHERE id = ?", serverID).Error
	})
}

// CommitChange runs write with its audit entry, then signals the apps and the poller.
// summaryFormat takes the source's name.
func (s *Service) CommitChange(ctx context.Context, actor account.Principal, source Source, action, summaryFormat string, write func(tx *gorm.DB) error) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := write(tx); err != nil {
			return err
		}
		return account.RecordAudit(tx, actor, s.now(), action, fmt.Sprintf(summaryFormat, source.Name))
	})
	if err != nil {
		return fmt.Errorf("commit %s for source %s: %w", action, source.ID, err)
	}
	s.PublishUpdate(ctx, source.CompanyID, source.ID)
	s.signalPoll()
	return nil
}

// applySettings returns a copy of source with settings applied. It tests a direct connection that changes.
func (s *Service) applySettings(ctx context.Context, settings ServerSettings, source Source) (Source, error) {
	saved, server := source.Server, *source.Server
	source.Server = &server
	server.Mode = *cmp.Or(settings.Mode, &saved.Mode)
	server.PollIntervalSeconds = *cmp.Or(settings.PollIntervalSeconds, &saved.PollIntervalSeconds)
	var err error
	if source.Name, err = s.ParseName(ctx, source, *cmp.Or(settings.Name, &source.Name)); err != nil {
		return Source{}, err
	}
	if server.Mode == ModeConnector {
		server.URL, server.EncryptedAPIToken, server.CACertificate = "", nil, ""
		return source, nil
	}

	connection := Connection{
		URL:           *cmp.Or(settings.URL, &saved.URL),
		APIToken:      strings.TrimSpace(*cmp.Or(settings.APIToken, new(""))),
		CACertificate: *cmp.Or(settings.CACertificate, &saved.CACertificate),
	}
	if saved.URL != "" && connection == (Connection{URL: saved.URL, CACertificate: saved.CACertificate}) {
		return source, nil
	}
	connection, test, err := s.verifyConnection(ctx, saved, connection)
	if err != nil {
		return Source{}, err
	}
	server.URL, server.CACertificate, server.ZabbixVersion = connection.URL, connection.CACertificate, test.Version
	server.EncryptedAPIToken = s.cipher.Encrypt(connection.APIToken)
	return source, nil
}

// ParseName refuses the name of another source, since lists and pickers show nothing else to tell them apart.
func (s *Service) ParseName(ctx context.Context, source Source, text string) (string, error) {
	name, err := account.ParseName("name", text)
	if err != nil || name == source.Name {
		return name, err
	}
	var duplicateCount int64
	err = s.db.WithContext(ctx).Model(&Source{}).
		Where("company_id = ? AND id <> ? AND lower(name) = lower(?)", source.CompanyID, source.ID, name).Count(&duplicateCount).Error
	if err != nil {
		return "", fmt.Errorf("count sources named %q: %w", name, err)
	}
	if duplicateCount > 0 {
		return "", apierror.NewInvalid("name", "Another integration already has this name.")
	}
	return name, nil
}

func (s *Service) saveSettings(tx *gorm.DB, saved, edited Source) error {
	if err := tx.Exec("UPDATE sources SET name = ? WHERE id = ?", edited.Name, edited.ID).Error; err != nil {
		return err
	}
	server := edited.Server
	// Ending the lease discards a running poll, which has the old settings.
	columns := map[string]any{
		"mode": server.Mode, "url": server.URL, "encrypted_api_token": server.EncryptedAPIToken, "ca_certificate": server.CACertificate,
		"poll_interval_seconds": server.PollIntervalSeconds, "zabbix_version": server.ZabbixVersion,
		"next_poll_at": s.now(), "poll_lease_id": nil, "poll_lease_expires_at": nil,
	}
	if server.URL != saved.Server.URL {
		columns["event_cursor"], columns["previous_event_cursor"], columns["last_inventory_at"] = nil, nil, nil
		if err := deletePersonalTokens(tx, server.ID); err != nil {
			return err
		}
	}
	if server.Mode == ModeDirect {
		if err := deleteConnector(tx, server.ID); err != nil {
			return err
		}
	}
	return tx.Model(&Server{ID: server.ID}).Updates(columns).Error
}
