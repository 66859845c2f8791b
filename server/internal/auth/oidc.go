package auth

import (
	"context"
	"encoding/base64"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/google/uuid"
	"golang.org/x/oauth2"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/encryption"
)

// providerTimeout covers all calls of one request, and is below the app's timeout of 15 s.
const providerTimeout = 12 * time.Second

var (
	errCorporateSignInFailed = apierror.New(http.StatusForbidden, "corporate_sign_in_failed",
		"The corporate sign-in didn't complete. Try again, and tell your admin if it keeps failing.")
	errProviderUnavailable = apierror.New(http.StatusBadGateway, "provider_unavailable",
		"Your company's sign-in provider can't be reached. Try again in a moment.")
)

// CorporateFlow starts an OIDC sign-in. FlowToken never passes through the browser, so only the
// app that started the flow can finish it.
type CorporateFlow struct {
	AuthorizationURL string
	FlowToken        string
}

// CorporateProof is a FlowToken with the parameters that the provider returned.
type CorporateProof struct {
	FlowToken string
	Code      string
	State     string
}

// corporateIdentity holds the claims of a verified ID token.
type corporateIdentity struct {
	Subject string `json:"sub"`
	Email   string `json:"email"`
	// EmailVerified is absent at Entra ID, and a string at some providers.
	EmailVerified any `json:"email_verified"`
	// AuthTime is in Unix seconds, or zero when the provider omits it.
	AuthTime float64 `json:"auth_time"`
}

// getTrustedEmail returns "" when the provider says that the address is unverified.
func (i corporateIdentity) getTrustedEmail() string {
	if i.EmailVerified == false || i.EmailVerified == "false" {
		return ""
	}
	return account.NormalizeEmail(i.Email)
}

// GetCorporateRedirectURI returns the address that an admin registers at the provider.
func (s *Service) GetCorporateRedirectURI() string {
	return s.PublicURL + "/auth/corporate/callback"
}

// deriveFlowValue returns the state, nonce or PKCE verifier of a flow, so that none is stored.
func (s *Service) deriveFlowValue(name, flowToken string) string {
	return base64.RawURLEncoding.EncodeToString(s.Cipher.DeriveKey("oidc " + name + " " + flowToken))
}

func (s *Service) newProviderContext(ctx context.Context) (context.Context, context.CancelFunc) {
	return context.WithTimeout(oidc.ClientContext(ctx, s.ProviderClient), providerTimeout)
}

func (s *Service) discoverProvider(ctx context.Context, company account.Company) (*oidc.Provider, *oauth2.Config, error) {
	clientSecret, err := s.Cipher.Decrypt(company.OIDCClientSecret)
	if err != nil {
		return nil, nil, err
	}
	provider, err := oidc.NewProvider(ctx, company.OIDCIssuer)
	if err != nil {
		return nil, nil, fmt.Errorf("%w: discover issuer %s: %w", errProviderUnavailable, company.OIDCIssuer, err)
	}
	return provider, &oauth2.Config{
		ClientID:     company.OIDCClientID,
		ClientSecret: clientSecret,
		Endpoint:     provider.Endpoint(),
		RedirectURL:  s.GetCorporateRedirectURI(),
		Scopes:       []string{oidc.ScopeOpenID, "email"},
	}, nil
}

func (s *Service) startFlow(ctx context.Context, company account.Company, kind tokenKind, subjectID uuid.UUID, options ...oauth2.AuthCodeOption) (CorporateFlow, error) {
	ctx, cancel := s.newProviderContext(ctx)
	defer cancel()
	_, client, err := s.discoverProvider(ctx, company)
	if err != nil {
		return CorporateFlow{}, err
	}
	flowToken, err := s.signToken(kind, subjectID, encryption.GenerateToken())
	if err != nil {
		return CorporateFlow{}, err
	}
	options = append(options,
		oidc.Nonce(s.deriveFlowValue("nonce", flowToken)),
		oauth2.S256ChallengeOption(s.deriveFlowValue("verifier", flowToken)))
	return CorporateFlow{AuthorizationURL: client.AuthCodeURL(s.deriveFlowValue("state", flowToken), options...), FlowToken: flowToken}, nil
}

// redeemCode exchanges proof.Code for an identity. The caller has verified proof.FlowToken.
func (s *Service) redeemCode(ctx context.Context, company account.Company, proof CorporateProof) (corporateIdentity, error) {
	if proof.State != s.deriveFlowValue("state", proof.FlowToken) {
		return corporateIdentity{}, fmt.Errorf("state belongs to another flow: %w", errCorporateSignInFailed)
	}
	ctx, cancel := s.newProviderContext(ctx)
	defer cancel()
	provider, client, err := s.discoverProvider(ctx, company)
	if err != nil {
		return corporateIdentity{}, err
	}
	token, err := client.Exchange(ctx, proof.Code, oauth2.VerifierOption(s.deriveFlowValue("verifier", proof.FlowToken)))
	// A provider's error description can quote the code or the client secret, so it is dropped.
	if refusal, isRefusal := errors.AsType[*oauth2.RetrieveError](err); isRefusal {
		return corporateIdentity{}, fmt.Errorf("token endpoint answered %q: %w", refusal.ErrorCode, errCorporateSignInFailed)
	}
	if err != nil {
		return corporateIdentity{}, fmt.Errorf("%w: exchange code: %w", errProviderUnavailable, err)
	}
	verifier := provider.Verifier(&oidc.Config{ClientID: company.OIDCClientID, Now: s.Now})
	identity, err := verifyIDToken(ctx, verifier, token, s.deriveFlowValue("nonce", proof.FlowToken))
	if err != nil {
		return corporateIdentity{}, fmt.Errorf("%w: verify ID token: %w", errCorporateSignInFailed, err)
	}
	return identity, nil
}

func verifyIDToken(ctx context.Context, verifier *oidc.IDTokenVerifier, token *oauth2.Token, nonce string) (corporateIdentity, error) {
	rawIDToken, _ := token.Extra("id_token").(string)
	idToken, err := verifier.Verify(ctx, rawIDToken)
	if err != nil {
		return corporateIdentity{}, err
	}
	if idToken.Nonce != nonce || idToken.Subject == "" {
		return corporateIdentity{}, errors.New("nonce differs or sub is empty")
	}
	var identity corporateIdentity
	err = idToken.Claims(&identity)
	return identity, err
}
