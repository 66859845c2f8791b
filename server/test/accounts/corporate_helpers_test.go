package accounts_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/dev/identityprovider"
	"nocturn/server/test/testserver"
)

// corporateCompany allows both sign-in methods, with its own provider.
type corporateCompany struct {
	server   *testserver.Server
	provider *identityprovider.Provider
	admin    *testserver.User
}

func startProvider(t *testing.T) *identityprovider.Provider {
	t.Helper()
	provider, err := identityprovider.Start("127.0.0.1", "127.0.0.1")
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, provider.Close()) })
	return provider
}

func buildSettings(issuer string) api.SignInSettingsRequest {
	return api.SignInSettingsRequest{
		AllowedSignIn: api.AllowedSignInBoth, Issuer: &issuer,
		ClientID: new(identityprovider.ClientID), ClientSecret: new(identityprovider.ClientSecret),
	}
}

func createCorporateCompany(t *testing.T, server *testserver.Server) corporateCompany {
	t.Helper()
	company := corporateCompany{server: server, provider: startProvider(t), admin: server.CreateAdmin(t)}
	company.putSettings(t, buildSettings(company.provider.Issuer)).RequireSuccess(t)
	return company
}

// putSettings confirms with the biometric secret, which also works while passwords are off.
func (c corporateCompany) putSettings(t *testing.T, settings api.SignInSettingsRequest) *testserver.Response {
	t.Helper()
	stepUp := testserver.Decode[api.StepUpResult](t, postStepUp(t, c.admin, api.StepUpRequest{ConfirmationSecret: &c.admin.ConfirmationSecret}))
	return c.admin.WithHeader("X-Step-Up-Token", stepUp.StepUpToken).Put(t, "/company/sign-in", settings)
}

func (c corporateCompany) turnPasswordsOff(t *testing.T) {
	t.Helper()
	c.signIn(t, c.admin.Email).RequireSuccess(t)
	c.putSettings(t, api.SignInSettingsRequest{AllowedSignIn: api.AllowedSignInCorporate}).RequireSuccess(t)
}

// authorize takes a started flow through the provider and the server's callback, as a browser would.
func (c corporateCompany) authorize(t *testing.T, started *testserver.Response) api.CorporateProof {
	t.Helper()
	flow := testserver.Decode[api.CorporateFlow](t, started)
	callbackURL, err := c.provider.Authorize(flow.AuthorizationURL)
	require.NoError(t, err)
	appURL, err := url.Parse(c.server.Get(t, callbackURL.RequestURI()).Header.Get("Location"))
	require.NoError(t, err)
	require.Equal(t, "nocturn", appURL.Scheme)
	return api.CorporateProof{FlowToken: flow.FlowToken, Code: appURL.Query().Get("code"), State: appURL.Query().Get("state")}
}

func (c corporateCompany) startSignIn(t *testing.T, email string) api.CorporateProof {
	t.Helper()
	return c.authorize(t, c.server.Post(t, "/auth/corporate", api.CorporateSignInStart{Email: email}))
}

func (c corporateCompany) exchange(t *testing.T, proof api.CorporateProof) *testserver.Response {
	t.Helper()
	return c.server.Post(t, "/auth/corporate/exchange", api.CorporateSignInRequest{Corporate: proof, DeviceName: "Pixel 9", Platform: "android"})
}

func (c corporateCompany) signIn(t *testing.T, email string) *testserver.Response {
	t.Helper()
	return c.exchange(t, c.startSignIn(t, email))
}
