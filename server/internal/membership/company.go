package membership

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/auth"
)

// CreateCompany returns a new company and the invitation link of its first admin.
func (s *Service) CreateCompany(ctx context.Context, name, adminEmail string) (company account.Company, link string, err error) {
	if name, err = account.ParseName("name", name); err != nil {
		return account.Company{}, "", err
	}
	if adminEmail, err = account.ParseEmail(adminEmail); err != nil {
		return account.Company{}, "", err
	}
	company = account.Company{ID: uuid.New(), Name: name, EmailDomain: account.GetEmailDomain(adminEmail), AllowedSignIn: account.SignInLocal}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&company).Error; err != nil {
			return fmt.Errorf("create company: %w", err)
		}
		link, err = s.InviteAdmin(tx, company.ID, adminEmail)
		return err
	})
	return company, link, err
}

// InviteAdmin returns an admin's invitation link, on the authority of the server's operator.
func (s *Service) InviteAdmin(tx *gorm.DB, companyID uuid.UUID, email string) (string, error) {
	email, err := account.ParseEmail(email)
	if err != nil {
		return "", err
	}
	if err := rejectActiveMember(tx.Where("email = ?", email)); err != nil {
		return "", err
	}
	invitation := Invitation{Email: email, Role: account.RoleAdmin, Permissions: account.RoleAdmin.GetPresetPermissions()}
	return s.storeInvitation(tx, account.Principal{CompanyID: companyID}, &invitation)
}

// ListCompanies returns every company of the installation, by name.
func (s *Service) ListCompanies(ctx context.Context) ([]account.Company, error) {
	var companies []account.Company
	if err := s.DB.WithContext(ctx).Order("lower(name), created_at").Find(&companies).Error; err != nil {
		return nil, fmt.Errorf("list companies: %w", err)
	}
	return companies, nil
}

// FindCompany returns the one company whose id or name is reference, ignoring case.
func (s *Service) FindCompany(ctx context.Context, reference string) (account.Company, error) {
	var companies []account.Company
	err := s.DB.WithContext(ctx).Where("lower(trim(?)) IN (id::text, lower(name))", reference).Find(&companies).Error
	if err != nil {
		return account.Company{}, fmt.Errorf("find company %q: %w", reference, err)
	}
	if len(companies) != 1 {
		return account.Company{}, fmt.Errorf("%q matches %d companies; pass an id from `nocturn company list`", reference, len(companies))
	}
	return companies[0], nil
}

// SuspendCompany signs every member out and refuses their sign-ins. It deletes nothing.
func (s *Service) SuspendCompany(ctx context.Context, companyID uuid.UUID) error {
	var revokedIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := s.setSuspension(tx, companyID, new(s.Now()), "company.suspended", "Suspended the company"); err != nil {
			return err
		}
		revokedIDs, err = s.Auth.RevokeCompanySessions(tx, companyID)
		return err
	})
	if err != nil {
		return err
	}
	s.Auth.PublishRevocation(ctx, companyID, revokedIDs, auth.ReasonNoAuthorizedCompany)
	return nil
}

// ResumeCompany lets the members of a suspended company sign in again.
func (s *Service) ResumeCompany(ctx context.Context, companyID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return s.setSuspension(tx, companyID, nil, "company.resumed", "Resumed the company")
	})
}

// AllowPasswords restores access to a corporate-only company whose provider no longer works.
func (s *Service) AllowPasswords(ctx context.Context, companyID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return errors.Join(
			tx.Exec("UPDATE companies SET allowed_sign_in = 'both' WHERE id = ? AND allowed_sign_in = 'corporate'", companyID).Error,
			account.RecordAudit(tx, account.Principal{CompanyID: companyID}, s.Now(), "sign_in_settings.changed", "Allowed passwords"),
		)
	})
}

func (s *Service) setSuspension(tx *gorm.DB, companyID uuid.UUID, suspendedAt *time.Time, auditAction, summary string) error {
	return errors.Join(
		tx.Exec("UPDATE companies SET suspended_at = ? WHERE id = ?", suspendedAt, companyID).Error,
		account.RecordAudit(tx, account.Principal{CompanyID: companyID}, s.Now(), auditAction, summary),
	)
}
