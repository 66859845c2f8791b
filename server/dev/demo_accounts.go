package main

import (
	"context"
	"errors"
	"net"
	"net/url"
	"strings"

	"github.com/google/uuid"

	"nocturn/server/dev/identityprovider"
	"nocturn/server/internal/account"
	"nocturn/server/internal/auth"
)

const (
	demoPassword    = "nocturn-demo"
	demoEmailDomain = "halden.example"
)

// demoAccounts holds the demo company and its members, for the seeds of the other areas.
// The members are set only in the run that seeds the database.
type demoAccounts struct {
	identityProvider *identityprovider.Provider
	companyID        uuid.UUID
	// admin is Maya, lead is Priya and operator is Tomás.
	admin, lead, operator account.Principal
	jonas, aiko, samir    account.Principal
	// Everyone but Jonas and Samir is in the platform team; Maya, Jonas and Samir are in the network team.
	platformTeamID, networkTeamID uuid.UUID
}

// demoMember is a member to create. Nil Permissions are the role's preset.
type demoMember struct {
	DisplayName string
	Email       string
	Role        account.Role
	Permissions []account.Permission
}

// startIdentityProvider starts the stand-in OIDC provider. Its port changes with each start,
// so the issuer in an existing database is updated.
func (e *environment) startIdentityProvider(ctx context.Context) error {
	listenHost, _, addressError := net.SplitHostPort(e.listenAddress)
	publicURL, urlError := url.Parse(e.config.PublicURL)
	if err := errors.Join(addressError, urlError); err != nil {
		return err
	}
	provider, err := identityprovider.Start(listenHost, publicURL.Hostname())
	if err != nil {
		return err
	}
	context.AfterFunc(ctx, func() { _ = provider.Close() })
	e.identityProvider = provider
	return e.app.DB().WithContext(ctx).Exec(`
		WITH moved AS (UPDATE companies SET oidc_issuer = ? WHERE oidc_client_id = ? RETURNING id)
		UPDATE users SET oidc_issuer = ? WHERE oidc_subject <> '' AND company_id IN (SELECT id FROM moved)`,
		provider.Issuer, identityprovider.ClientID, provider.Issuer).Error
}

func (e *environment) seedAccounts(ctx context.Context) error {
	company := account.Company{ID: uuid.New(), Name: "Halden Freight", EmailDomain: demoEmailDomain, AllowedSignIn: account.SignInLocal}
	if err := e.app.DB().WithContext(ctx).Create(&company).Error; err != nil {
		return err
	}
	e.companyID = company.ID
	members := map[*account.Principal]demoMember{
		&e.admin:    {DisplayName: "Maya Okafor", Email: "maya.okafor", Role: account.RoleAdmin},
		&e.lead:     {DisplayName: "Priya Nair", Email: "priya.nair", Role: account.RoleLead},
		&e.operator: {DisplayName: "Tomás Reyes", Email: "tomas.reyes", Role: account.RoleOperator},
		&e.jonas:    {DisplayName: "Jonas Lindqvist", Email: "jonas.lindqvist", Role: account.RoleLead},
		&e.aiko:     {DisplayName: "Aiko Kimura", Email: "aiko.kimura", Role: account.RoleOperator},
		&e.samir:    {DisplayName: "Samir Haddad", Email: "samir.haddad", Role: account.RoleOperator},
	}
	for principal, member := range members {
		var err error
		if *principal, err = e.createDemoMember(ctx, member); err != nil {
			return err
		}
	}
	_, settingsError := e.app.Services().Auth.UpdateSignInSettings(ctx, e.admin, auth.SignInSettingsChange{
		AllowedSignIn: account.SignInBoth, Issuer: &e.identityProvider.Issuer,
		ClientID: new(identityprovider.ClientID), ClientSecret: new(identityprovider.ClientSecret),
	})
	return errors.Join(settingsError,
		e.createDemoTeam(ctx, &e.platformTeamID, "Platform on-call", &e.admin, &e.lead, &e.operator, &e.aiko),
		e.createDemoTeam(ctx, &e.networkTeamID, "Network", &e.admin, &e.jonas, &e.samir))
}

// createDemoMember adds the demo domain to an Email that has none.
func (e *environment) createDemoMember(ctx context.Context, member demoMember) (account.Principal, error) {
	passwordHash, err := e.app.Services().Auth.HashNewPassword(account.Company{AllowedSignIn: account.SignInLocal}, demoPassword)
	if err != nil {
		return account.Principal{}, err
	}
	if !strings.Contains(member.Email, "@") {
		member.Email += "@" + demoEmailDomain
	}
	if member.Permissions == nil {
		member.Permissions = member.Role.GetPresetPermissions()
	}
	user := account.User{
		ID: uuid.New(), CompanyID: e.companyID, Email: member.Email, DisplayName: member.DisplayName,
		Role: member.Role, PasswordHash: passwordHash,
	}
	if err := account.CreateUser(e.app.DB().WithContext(ctx), user, member.Permissions); err != nil {
		return account.Principal{}, err
	}
	return account.LoadPrincipal(ctx, e.app.DB(), user.ID)
}

func (e *environment) createDemoTeam(ctx context.Context, teamID *uuid.UUID, name string, members ...*account.Principal) error {
	var memberIDs []uuid.UUID
	for _, member := range members {
		memberIDs = append(memberIDs, member.UserID)
	}
	team, err := e.app.Services().Membership.CreateTeam(ctx, e.admin, name, &memberIDs)
	*teamID = team.ID
	for _, member := range members {
		member.TeamIDs = append(member.TeamIDs, team.ID)
	}
	return err
}
