package auth

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/netip"
	"net/url"
	"strings"

	"github.com/coreos/go-oidc/v3/oidc"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/egress"
	"nocturn/server/internal/event"
)

var (
	errCorporateUntested = apierror.New(http.StatusConflict, "lockout_prevented",
		"Allow both methods and sign in with your corporate account once. Then you can turn passwords off.")
	errAdminHasNoPassword = apierror.New(http.StatusConflict, "lockout_prevented",
		"You could lose access. Allow both methods and set a password for yourself first.")
	errSettingsChanged = apierror.New(http.StatusConflict, "settings_changed", "Another admin has just changed these settings. Check them, then try again.")
)

// SignInSettingsChange is an admin's edit. A nil field keeps its value.
type SignInSettingsChange struct {
	AllowedSignIn account.SignInMethod
	Issuer        *string
	ClientID      *string
	ClientSecret  *string
}

// UpdateSignInSettings applies change only if the principal is known to be able to sign in afterwards.
func (s *Service) UpdateSignInSettings(ctx context.Context, principal account.Principal, change SignInSettingsChange) (account.Company, error) {
	admin, err := account.LoadUser(s.DB.WithContext(ctx), principal.UserID)
	if err != nil {
		return account.Company{}, err
	}
	previous := admin.Company
	if admin.Company, err = s.applySettingsChange(ctx, previous, change); err != nil {
		return account.Company{}, err
	}
	if err := preventLockout(admin); err != nil {
		return account.Company{}, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return errors.Join(storeSettings(tx, previous, admin.Company), account.RecordAudit(tx, principal, s.Now(),
			"sign_in_settings.changed", describeSettings(admin.Company)))
	})
	if err != nil {
		return account.Company{}, err
	}
	s.Events.Publish(ctx, event.Event{Type: event.TypeAccessChanged, CompanyID: principal.CompanyID})
	return admin.Company, nil
}

func (s *Service) applySettingsChange(ctx context.Context, company account.Company, change SignInSettingsChange) (account.Company, error) {
	company.AllowedSignIn = change.AllowedSignIn
	if !change.AllowedSignIn.AllowsCorporate() {
		return company, nil
	}
	if change.Issuer != nil && strings.TrimSpace(*change.Issuer) != company.OIDCIssuer {
		issuer, err := s.resolveIssuer(ctx, *change.Issuer)
		if err != nil {
			return account.Company{}, err
		}
		// The stored secret must never be sent to another provider.
		if issuer != company.OIDCIssuer {
			company.OIDCIssuer, company.OIDCClientSecret = issuer, nil
		}
	}
	if change.ClientID != nil && strings.TrimSpace(*change.ClientID) != company.OIDCClientID {
		company.OIDCClientID, company.OIDCVerified = strings.TrimSpace(*change.ClientID), false
	}
	if change.ClientSecret != nil && strings.TrimSpace(*change.ClientSecret) != "" {
		company.OIDCClientSecret, company.OIDCVerified = s.Cipher.Encrypt(strings.TrimSpace(*change.ClientSecret)), false
	}
	return company, requireProviderSettings(company)
}

func requireProviderSettings(company account.Company) error {
	switch {
	case company.OIDCIssuer == "":
		return apierror.NewInvalid("issuer", "Enter the provider's issuer address.")
	case company.OIDCClientID == "":
		return apierror.NewInvalid("clientId", "Enter the client ID.")
	case len(company.OIDCClientSecret) == 0:
		return apierror.NewInvalid("clientSecret", "Enter the client secret.")
	}
	return nil
}

// resolveIssuer returns the provider's exact issuer. It accepts the address of the discovery
// document, and a missing or extra trailing slash.
func (s *Service) resolveIssuer(ctx context.Context, text string) (string, error) {
	issuer := strings.TrimSuffix(strings.TrimSpace(text), "/.well-known/openid-configuration")
	if !isSecureURL(issuer) {
		return "", apierror.NewInvalid("issuer", "Enter an address that starts with https://.")
	}
	ctx, cancel := s.newProviderContext(ctx)
	defer cancel()
	_, err := oidc.NewProvider(ctx, issuer)
	mismatch, isMismatch := errors.AsType[*oidc.IssuerMismatchError](err)
	switch {
	case err == nil:
		return issuer, nil
	case isMismatch && strings.TrimSuffix(mismatch.Discovered, "/") == strings.TrimSuffix(issuer, "/"):
		return mismatch.Discovered, nil
	case isMismatch:
		return "", apierror.NewInvalid("issuer", "The provider names a different issuer. Copy the exact one; for Entra ID, your tenant's.")
	case errors.Is(err, egress.ErrAddressNotAllowed):
		return "", apierror.NewInvalid("issuer", "This address is in a private network. Ask the server's operator to list it in ALLOWED_NETWORKS.")
	default:
		return "", fmt.Errorf("%w: %w", apierror.NewInvalid("issuer", "No OpenID Connect provider answered at this address."), err)
	}
}

// isSecureURL accepts HTTP only on loopback, where no network carries the client secret.
func isSecureURL(text string) bool {
	address, err := url.Parse(text)
	if err != nil || address.Host == "" {
		return false
	}
	ip, _ := netip.ParseAddr(address.Hostname())
	return address.Scheme == "https" || (address.Scheme == "http" && ip.IsLoopback())
}

// preventLockout requires one proven way in for admin under the settings in admin.Company.
func preventLockout(admin account.User) error {
	method := admin.Company.AllowedSignIn
	canUseProvider := method.AllowsCorporate() && admin.Company.OIDCVerified && admin.IsCorporateLinked()
	switch {
	case admin.CanUsePassword() || canUseProvider:
		return nil
	case method.AllowsPassword():
		return errAdminHasNoPassword
	default:
		return errCorporateUntested
	}
}

// storeSettings refuses to overwrite provider settings that changed after previous was read.
func storeSettings(tx *gorm.DB, previous, updated account.Company) error {
	current, err := account.LockCompany(tx, updated.ID)
	if err != nil {
		return err
	}
	if current.OIDCClientID != previous.OIDCClientID || !bytes.Equal(current.OIDCClientSecret, previous.OIDCClientSecret) {
		return errSettingsChanged
	}
	return tx.Select("AllowedSignIn", "OIDCIssuer", "OIDCClientID", "OIDCClientSecret", "OIDCVerified").Updates(&updated).Error
}

func describeSettings(company account.Company) string {
	switch company.AllowedSignIn {
	case account.SignInLocal:
		return "Set sign-in to passwords only"
	case account.SignInCorporate:
		return "Set sign-in to corporate accounts only, at " + company.OIDCIssuer
	default:
		return "Set sign-in to passwords and corporate accounts, at " + company.OIDCIssuer
	}
}
