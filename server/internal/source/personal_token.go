package source

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"nocturn/server/internal/account"
	"nocturn/server/internal/zabbix"
)

// PersonalToken is a user's own Zabbix API token, with which Zabbix records their actions under their name.
type PersonalToken struct {
	UserID            uuid.UUID `gorm:"primaryKey"`
	ServerID          uuid.UUID `gorm:"primaryKey"`
	EncryptedAPIToken []byte
	Username          string
	IsRejected        bool
	CheckedAt         time.Time
}

// ServerAccount is a user's account on one monitoring server. Token is nil while none is linked.
type ServerAccount struct {
	Server Source
	Token  *PersonalToken
}

// ListServerAccounts returns one element for each monitoring server that principal may view.
func (s *Service) ListServerAccounts(ctx context.Context, principal account.Principal) ([]ServerAccount, error) {
	servers, err := listSources(s.selectSources(ctx).Scopes(whereViewableBy(principal)).Where("sources.kind = ?", KindMonitor))
	if err != nil {
		return nil, err
	}
	var tokens []*PersonalToken
	if err := s.db.WithContext(ctx).Where("user_id = ?", principal.UserID).Find(&tokens).Error; err != nil {
		return nil, fmt.Errorf("list personal tokens of user %s: %w", principal.UserID, err)
	}
	tokensByServerID := map[uuid.UUID]*PersonalToken{}
	for _, token := range tokens {
		tokensByServerID[token.ServerID] = token
	}
	accounts := make([]ServerAccount, len(servers))
	for index, server := range servers {
		accounts[index] = ServerAccount{Server: server, Token: tokensByServerID[server.ID]}
	}
	return accounts, nil
}

// LinkPersonalToken saves apiToken for principal after Zabbix has accepted it.
func (s *Service) LinkPersonalToken(ctx context.Context, principal account.Principal, serverID uuid.UUID, apiToken string) (ServerAccount, error) {
	server, err := s.GetViewableServer(ctx, principal, serverID)
	if err != nil {
		return ServerAccount{}, err
	}
	if apiToken, err = parseAPIToken(apiToken); err != nil {
		return ServerAccount{}, err
	}
	token := &PersonalToken{UserID: principal.UserID, ServerID: serverID, EncryptedAPIToken: s.cipher.Encrypt(apiToken), CheckedAt: s.now()}
	if token.Username, err = s.identifyToken(ctx, serverID, apiToken); err != nil {
		return ServerAccount{}, describeFailure(err)
	}
	err = s.CommitChange(ctx, principal, server, "personal_token.linked", "Linked a personal token for %s", func(tx *gorm.DB) error {
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(token).Error
	})
	return ServerAccount{Server: server, Token: token}, err
}

// TestPersonalToken asks Zabbix about the saved token, and records whether it is still accepted.
func (s *Service) TestPersonalToken(ctx context.Context, principal account.Principal, serverID uuid.UUID) (ServerAccount, error) {
	server, err := s.GetViewableServer(ctx, principal, serverID)
	if err != nil {
		return ServerAccount{}, err
	}
	token, apiToken, err := s.loadPersonalToken(ctx, serverID, principal.UserID)
	if err != nil {
		return ServerAccount{}, err
	}
	_, err = s.identifyToken(ctx, serverID, apiToken)
	token.IsRejected, token.CheckedAt = zabbix.HasKind(err, zabbix.KindUnauthorised), s.now()
	if err != nil && !token.IsRejected {
		return ServerAccount{}, describeFailure(err)
	}
	return ServerAccount{Server: server, Token: &token}, s.saveTokenCheck(ctx, token)
}

// UnlinkPersonalToken erases the token of principal, if there is one.
func (s *Service) UnlinkPersonalToken(ctx context.Context, principal account.Principal, serverID uuid.UUID) error {
	server, err := s.GetViewableServer(ctx, principal, serverID)
	if err != nil {
		return err
	}
	return s.CommitChange(ctx, principal, server, "personal_token.unlinked", "Unlinked a personal token for %s", func(tx *gorm.DB) error {
		return tx.Delete(&PersonalToken{UserID: principal.UserID, ServerID: serverID}).Error
	})
}

// GetClientForUser returns a client with the user's personal token, or with the company's token when the
// user has none that Zabbix accepts. The caller checks access to serverID.
func (s *Service) GetClientForUser(ctx context.Context, serverID, userID uuid.UUID) (client *zabbix.Client, isPersonal bool, err error) {
	if client, err = s.GetClient(ctx, serverID); err != nil {
		return nil, false, err
	}
	token, apiToken, err := s.loadPersonalToken(ctx, serverID, userID)
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound), token.IsRejected:
		return client, false, nil
	case err != nil:
		return nil, false, err
	default:
		return client.WithToken(apiToken), true, nil
	}
}

// RejectPersonalToken records that Zabbix no longer accepts the user's token.
func (s *Service) RejectPersonalToken(ctx context.Context, serverID, userID uuid.UUID) error {
	return s.saveTokenCheck(ctx, PersonalToken{UserID: userID, ServerID: serverID, IsRejected: true, CheckedAt: s.now()})
}

func (s *Service) saveTokenCheck(ctx context.Context, token PersonalToken) error {
	if err := s.db.WithContext(ctx).Select("is_rejected", "checked_at").Updates(&token).Error; err != nil {
		return fmt.Errorf("update the personal token of user %s for server %s: %w", token.UserID, token.ServerID, err)
	}
	return nil
}

func (s *Service) loadPersonalToken(ctx context.Context, serverID, userID uuid.UUID) (token PersonalToken, apiToken string, err error) {
	if err := s.db.WithContext(ctx).Where("user_id = ? AND server_id = ?", userID, serverID).Take(&token).Error; err != nil {
		return token, "", fmt.Errorf("load the personal token of user %s for server %s: %w", userID, serverID, err)
	}
	apiToken, err = s.cipher.Decrypt(token.EncryptedAPIToken)
	return token, apiToken, err
}

// identifyToken verifies apiToken and returns its user's name.
func (s *Service) identifyToken(ctx context.Context, serverID uuid.UUID, apiToken string) (string, error) {
	ctx, cancel := context.WithTimeout(ctx, connectionTestTimeout)
	defer cancel()
	client, err := s.GetClient(ctx, serverID)
	if err != nil {
		return "", err
	}
	client = client.WithToken(apiToken)
	if _, err := client.CountHosts(ctx); err != nil {
		return "", err
	}
	return client.GetPersonalUsername(ctx)
}

func deletePersonalTokens(tx *gorm.DB, serverID uuid.UUID) error {
	return tx.Where("server_id = ?", serverID).Delete(&PersonalToken{}).Error
}
