package membership

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/database"
	"nocturn/server/internal/encryption"
	"nocturn/server/internal/mail"
)

const (
	invitationLifetimeDays = 7
	// The limit keeps one company from sending bulk mail through the installation.
	maxInvitationsPerHour = 500
)

var (
	errAlreadyMember     = apierror.New(http.StatusConflict, "already_member", "This address already belongs to a member.")
	errMailNotConfigured = apierror.New(http.StatusConflict, "mail_not_configured",
		"This server can't send e-mail. Copy a link instead, or ask the server's operator to set SMTP_URL.")
)

// Invitation offers one address a membership with the given access.
type Invitation struct {
	ID          uuid.UUID
	CompanyID   uuid.UUID
	Email       string
	Role        account.Role
	Permissions []account.Permission `gorm:"serializer:json"`
	TeamIDs     database.Array[uuid.UUID]
	InviterID   uuid.NullUUID
	TokenHash   []byte
	CreatedAt   time.Time
	ExpiresAt   time.Time
}

// InvitationRequest is an admin's input. Nil Permissions are the role's preset.
type InvitationRequest struct {
	Email       string
	Role        account.Role
	Permissions *[]account.Permission
	TeamIDs     []uuid.UUID
	IsMailed    bool
}

// CreateInvitation replaces an earlier invitation of the address. link is nil for a mailed one.
func (s *Service) CreateInvitation(ctx context.Context, principal account.Principal, request InvitationRequest) (invitation Invitation, link *string, err error) {
	if err := s.Limiter.Allow(ctx, "invitations:"+principal.CompanyID.String(), maxInvitationsPerHour, time.Hour); err != nil {
		return Invitation{}, nil, err
	}
	defer s.Mail.Signal()
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		company, err := account.LoadCompany(tx, principal.CompanyID)
		if err != nil {
			return err
		}
		if invitation, err = s.buildInvitation(tx, company, request); err != nil {
			return err
		}
		storedLink, err := s.storeInvitation(tx, principal, &invitation)
		if err != nil || !request.IsMailed {
			link = &storedLink
			return err
		}
		return s.Mail.Enqueue(tx, buildInvitationMail(principal, company, invitation.Email, storedLink))
	})
	return invitation, link, err
}

func (s *Service) buildInvitation(tx *gorm.DB, company account.Company, request InvitationRequest) (Invitation, error) {
	email, err := account.ParseEmail(request.Email)
	switch {
	case err != nil:
		return Invitation{}, err
	case request.IsMailed && !s.Mail.IsConfigured():
		return Invitation{}, errMailNotConfigured
	case !request.IsMailed && account.GetEmailDomain(email) != company.EmailDomain:
		// Whoever holds the link gets the address, so only its mailbox may receive a foreign one.
		return Invitation{}, apierror.NewInvalid("email",
			"Links can be copied for @"+company.EmailDomain+" addresses only. Send this invitation by e-mail.")
	}
	// A member of another company is refused at acceptance, which reveals nothing to the admin.
	if err := rejectActiveMember(tx.Where("company_id = ? AND email = ?", company.ID, email)); err != nil {
		return Invitation{}, err
	}
	permissions, err := resolvePermissions(tx, company.ID, request.Role, request.Permissions)
	return Invitation{Email: email, Role: request.Role, Permissions: permissions, TeamIDs: request.TeamIDs}, err
}

// storeInvitation completes invitation for the actor's company and returns its link.
func (s *Service) storeInvitation(tx *gorm.DB, actor account.Principal, invitation *Invitation) (string, error) {
	token := encryption.GenerateToken()
	invitation.ID, invitation.CompanyID, invitation.TokenHash = uuid.New(), actor.CompanyID, encryption.HashToken(token)
	invitation.InviterID = actor.GetActorID()
	invitation.ExpiresAt = s.Now().AddDate(0, 0, invitationLifetimeDays)
	err := tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "company_id"}, {Name: "email"}},
		DoUpdates: clause.AssignmentColumns([]string{"id", "role", "permissions", "team_ids", "inviter_id", "token_hash", "created_at", "expires_at"}),
	}).Create(invitation).Error
	if err != nil {
		return "", fmt.Errorf("store invitation to company %s: %w", actor.CompanyID, err)
	}
	summary := fmt.Sprintf("Invited %s as %s", invitation.Email, invitation.Role)
	return s.PublicURL + "/links/invitation/" + token, account.RecordAudit(tx, actor, s.Now(), "invitation.created", summary)
}

// rejectActiveMember returns errAlreadyMember when an active user satisfies the conditions of query.
func rejectActiveMember(query *gorm.DB) error {
	err := query.Where("removed_at IS NULL").Take(&account.User{}).Error
	if err == nil {
		return errAlreadyMember
	}
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	return fmt.Errorf("find member by e-mail address: %w", err)
}

func buildInvitationMail(inviter account.Principal, company account.Company, email, link string) mail.Message {
	return mail.Message{
		To:      email,
		Subject: "Join " + company.Name + " on Nocturn",
		Body: fmt.Sprintf("%s has invited you to %s on Nocturn, the app for your on-call team.\n\n"+
			"Install the app, then open this link on your phone. It works once, for %d days.\n\n%s\n",
			inviter.DisplayName, company.Name, invitationLifetimeDays, link),
	}
}

// ListInvitations returns the company's invitations, expired ones included, newest first.
func (s *Service) ListInvitations(ctx context.Context, principal account.Principal) ([]Invitation, error) {
	var invitations []Invitation
	err := s.DB.WithContext(ctx).Where("company_id = ?", principal.CompanyID).Order("created_at DESC, email").Find(&invitations).Error
	if err != nil {
		return nil, fmt.Errorf("list invitations of company %s: %w", principal.CompanyID, err)
	}
	return invitations, nil
}

// RevokeInvitation makes the invitation's link stop working.
func (s *Service) RevokeInvitation(ctx context.Context, principal account.Principal, invitationID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var invitation Invitation
		if err := tx.Where("id = ? AND company_id = ?", invitationID, principal.CompanyID).Take(&invitation).Error; err != nil {
			return fmt.Errorf("load invitation %s: %w", invitationID, err)
		}
		return errors.Join(tx.Delete(&invitation).Error,
			account.RecordAudit(tx, principal, s.Now(), "invitation.revoked", "Revoked the invitation of "+invitation.Email))
	})
}
