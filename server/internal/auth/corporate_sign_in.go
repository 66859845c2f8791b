package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"golang.org/x/oauth2"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
)

var (
	errCorporateSignInUnavailable = apierror.New(http.StatusBadRequest, "corporate_sign_in_unavailable",
		"Corporate sign-in isn't set up for this address. Sign in with your password, or ask your admin.")
	errInvitationPending = apierror.New(http.StatusForbidden, "invitation_pending",
		"Open the link in your invitation first, then sign in.")
)

// StartCorporateSignIn begins a sign-in at the provider of the company that email belongs to.
func (s *Service) StartCorporateSignIn(ctx context.Context, email, clientIP string) (CorporateFlow, error) {
	if err := s.countAttempt(ctx, clientLimit, clientIP); err != nil {
		return CorporateFlow{}, err
	}
	email, err := account.ParseEmail(email)
	if err != nil {
		return CorporateFlow{}, err
	}
	// Falling back to the domain gives members and non-members of a company the same answer.
	var company account.Company
	result := s.DB.WithContext(ctx).Raw(`
		SELECT companies.* FROM companies
		LEFT JOIN users ON users.company_id = companies.id AND users.email = ? AND users.removed_at IS NULL
		WHERE users.id IS NOT NULL OR companies.email_domain = ?
		ORDER BY users.id IS NULL, companies.created_at LIMIT 1`, email, account.GetEmailDomain(email)).Scan(&company)
	if result.Error != nil {
		return CorporateFlow{}, fmt.Errorf("find company by e-mail address: %w", result.Error)
	}
	if result.RowsAffected == 0 || !company.AllowedSignIn.AllowsCorporate() {
		return CorporateFlow{}, errCorporateSignInUnavailable
	}
	return s.startFlow(ctx, company, corporateSignInKind, company.ID, oauth2.SetAuthURLParam("login_hint", email))
}

// FinishCorporateSignIn signs in the member whom the provider has identified.
func (s *Service) FinishCorporateSignIn(ctx context.Context, proof CorporateProof, device Device, clientIP string) (SignInResult, error) {
	if err := s.countAttempt(ctx, clientLimit, clientIP); err != nil {
		return SignInResult{}, err
	}
	companyID, isValid := s.verifyToken(corporateSignInKind, proof.FlowToken)
	if !isValid {
		return SignInResult{}, fmt.Errorf("flow token is invalid or expired: %w", errCorporateSignInFailed)
	}
	company, err := account.LoadCompany(s.DB.WithContext(ctx), companyID)
	if err != nil {
		return SignInResult{}, err
	}
	user, _, err := s.identifyCorporateUser(ctx, company, proof)
	if err != nil {
		return SignInResult{}, err
	}
	if err := s.linkIdentity(ctx, user); err != nil {
		return SignInResult{}, err
	}
	return s.continueSignIn(ctx, user, device)
}

// StartCorporateStepUp begins a sign-in for which the provider must ask for credentials again.
func (s *Service) StartCorporateStepUp(ctx context.Context, principal account.Principal) (CorporateFlow, error) {
	company, err := account.LoadCompany(s.DB.WithContext(ctx), principal.CompanyID)
	if err != nil {
		return CorporateFlow{}, err
	}
	if !company.AllowedSignIn.AllowsCorporate() {
		return CorporateFlow{}, errCorporateSignInUnavailable
	}
	return s.startFlow(ctx, company, corporateStepUpKind, principal.SessionID, oauth2.SetAuthURLParam("login_hint", principal.Email),
		oauth2.SetAuthURLParam("prompt", "login"), oauth2.SetAuthURLParam("max_age", "0"))
}

func (s *Service) verifyCorporateStepUp(ctx context.Context, principal account.Principal, company account.Company, proof CorporateProof) error {
	if sessionID, isValid := s.verifyToken(corporateStepUpKind, proof.FlowToken); !isValid || sessionID != principal.SessionID {
		return fmt.Errorf("flow token is invalid or expired: %w", errCorporateSignInFailed)
	}
	user, identity, err := s.identifyCorporateUser(ctx, company, proof)
	isOtherPerson := errors.Is(err, ErrNoAuthorizedCompany) || errors.Is(err, errInvitationPending) || (err == nil && user.ID != principal.UserID)
	if isOtherPerson {
		return errWrongIdentity
	}
	if err != nil {
		return err
	}
	if identity.AuthTime != 0 && s.Now().Sub(time.Unix(int64(identity.AuthTime), 0)) > corporateStepUpKind.lifetime {
		return fmt.Errorf("provider reused an earlier sign-in: %w", errCorporateSignInFailed)
	}
	return s.linkIdentity(ctx, user)
}

// identifyCorporateUser returns the member whom proof identifies, with the provider's issuer and
// subject filled in. An address counts only for a member who has no identity at this issuer yet.
func (s *Service) identifyCorporateUser(ctx context.Context, company account.Company, proof CorporateProof) (account.User, corporateIdentity, error) {
	if !company.AllowedSignIn.AllowsCorporate() {
		return account.User{}, corporateIdentity{}, errCorporateSignInUnavailable
	}
	identity, err := s.redeemCode(ctx, company, proof)
	if err != nil {
		return account.User{}, corporateIdentity{}, err
	}
	var user account.User
	result := s.DB.WithContext(ctx).Raw(`
		SELECT * FROM users WHERE company_id = ? AND removed_at IS NULL
			AND CASE WHEN oidc_issuer = ? THEN oidc_subject = ? ELSE email = ? END
		ORDER BY oidc_issuer = ? DESC LIMIT 1`,
		company.ID, company.OIDCIssuer, identity.Subject, identity.getTrustedEmail(), company.OIDCIssuer).Scan(&user)
	if result.Error != nil {
		return account.User{}, corporateIdentity{}, fmt.Errorf("find user by corporate identity: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return account.User{}, corporateIdentity{}, s.explainUnknownIdentity(ctx, company, identity)
	}
	user.Company, user.OIDCIssuer, user.OIDCSubject = company, company.OIDCIssuer, identity.Subject
	return user, identity, nil
}

// explainUnknownIdentity never accepts an invitation: only its link proves control of the address.
func (s *Service) explainUnknownIdentity(ctx context.Context, company account.Company, identity corporateIdentity) error {
	var invitationCount int64
	err := s.DB.WithContext(ctx).Table("invitations").
		Where("company_id = ? AND email = ? AND expires_at > ?", company.ID, identity.getTrustedEmail(), s.Now()).Count(&invitationCount).Error
	if err != nil {
		return fmt.Errorf("count invitations of company %s: %w", company.ID, err)
	}
	if invitationCount > 0 {
		return errInvitationPending
	}
	return ErrNoAuthorizedCompany
}

// linkIdentity stores the user's issuer and subject, and that the settings in user.Company work.
func (s *Service) linkIdentity(ctx context.Context, user account.User) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Exec("UPDATE companies SET oidc_verified = true WHERE id = ? AND NOT oidc_verified AND oidc_client_secret = ?",
			user.CompanyID, user.Company.OIDCClientSecret).Error
		if err != nil {
			return fmt.Errorf("mark OIDC settings of company %s as verified: %w", user.CompanyID, err)
		}
		link := tx.Exec("UPDATE users SET oidc_issuer = ?, oidc_subject = ? WHERE id = ? AND oidc_issuer <> ?",
			user.OIDCIssuer, user.OIDCSubject, user.ID, user.OIDCIssuer)
		if link.Error != nil || link.RowsAffected == 0 {
			return link.Error
		}
		return account.RecordAudit(tx, user.AsActor(), s.Now(), "corporate_identity.linked", "Linked their corporate account")
	})
}
