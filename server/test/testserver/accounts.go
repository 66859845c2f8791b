package testserver

import (
	"fmt"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/auth"
)

// Password is the password of every test user.
const Password = "correct horse battery"

// hashPassword runs once, because bcrypt is slow under the race detector even at its minimum cost.
var hashPassword = sync.OnceValues(func() ([]byte, error) {
	return bcrypt.GenerateFromPassword([]byte(Password), bcrypt.MinCost)
})

type accountState struct {
	defaultCompany     *Company
	defaultCompanyOnce sync.Once
	// sequence numbers the names and addresses of companies and users.
	sequence atomic.Int64
}

// Company is a company that allows password sign-in.
type Company struct {
	account.Company
	Server *Server
}

// User is a member signed in on one device. Its embedded Client sends the access token.
type User struct {
	*Client
	auth.Tokens
	ID          uuid.UUID
	CompanyID   uuid.UUID
	Email       string
	DisplayName string
	Company     *Company
	// Principal is the user's access at sign-in.
	Principal account.Principal
}

// CreateCompany creates a company other than the default one.
func (s *Server) CreateCompany(t testing.TB) *Company {
	t.Helper()
	number := s.sequence.Add(1)
	company := account.Company{
		ID: uuid.New(), Name: fmt.Sprintf("Company %d", number),
		EmailDomain: fmt.Sprintf("company%d.example", number), AllowedSignIn: account.SignInLocal,
	}
	require.NoError(t, s.DB.Create(&company).Error)
	return &Company{Company: company, Server: s}
}

// GetDefaultCompany returns the company of the users that the Server's own helpers create.
func (s *Server) GetDefaultCompany(t testing.TB) *Company {
	t.Helper()
	s.defaultCompanyOnce.Do(func() { s.defaultCompany = s.CreateCompany(t) })
	return &Company{Company: s.defaultCompany.Company, Server: s}
}

// CreateAdmin creates a signed-in admin of the default company.
func (s *Server) CreateAdmin(t testing.TB) *User { return s.GetDefaultCompany(t).CreateAdmin(t) }

// CreateLead creates a signed-in lead of the default company.
func (s *Server) CreateLead(t testing.TB) *User { return s.GetDefaultCompany(t).CreateLead(t) }

// CreateOperator creates a signed-in operator of the default company.
func (s *Server) CreateOperator(t testing.TB) *User { return s.GetDefaultCompany(t).CreateOperator(t) }

// CreateMember creates a signed-in member of the default company with exactly these permissions.
func (s *Server) CreateMember(t testing.TB, permissions ...account.Permission) *User {
	return s.GetDefaultCompany(t).CreateMember(t, permissions...)
}

// CreateAdmin creates a signed-in admin.
func (c *Company) CreateAdmin(t testing.TB) *User {
	return c.createUser(t, account.RoleAdmin, account.RoleAdmin.GetPresetPermissions())
}

// CreateLead creates a signed-in lead.
func (c *Company) CreateLead(t testing.TB) *User {
	return c.createUser(t, account.RoleLead, account.RoleLead.GetPresetPermissions())
}

// CreateOperator creates a signed-in operator.
func (c *Company) CreateOperator(t testing.TB) *User {
	return c.createUser(t, account.RoleOperator, account.RoleOperator.GetPresetPermissions())
}

// CreateMember creates a signed-in member with exactly these permissions.
func (c *Company) CreateMember(t testing.TB, permissions ...account.Permission) *User {
	return c.createUser(t, account.RoleOperator, permissions)
}

// CreateTeam creates a team of members and returns its id.
func (c *Company) CreateTeam(t testing.TB, name string, members ...*User) uuid.UUID {
	t.Helper()
	var memberIDs []uuid.UUID
	for _, member := range members {
		memberIDs = append(memberIDs, member.ID)
	}
	team, err := c.Server.App.Services().Membership.CreateTeam(t.Context(), account.Principal{CompanyID: c.ID}, name, &memberIDs)
	require.NoError(t, err)
	return team.ID
}

// Grant returns a permission for sourceIDs, or for all sources when none is given.
func Grant(key account.PermissionKey, sourceIDs ...uuid.UUID) account.Permission {
	return account.Permission{Key: key, AllSources: len(sourceIDs) == 0, SourceIDs: sourceIDs}
}

// SetPermissions replaces the user's permissions, without an event for open sockets.
func (u *User) SetPermissions(t testing.TB, permissions ...account.Permission) {
	t.Helper()
	require.NoError(t, account.ReplacePermissions(u.Company.Server.DB, u.ID, permissions))
}

// SignInAgain returns the same member in a new session: on another device, or with a new
// access token after the clock has advanced by more than 15 minutes.
func (u User) SignInAgain(t testing.TB) *User {
	t.Helper()
	server := u.Company.Server
	service := server.App.Services().Auth
	var err error
	u.Tokens, err = service.CreateSession(server.DB, u.ID, auth.Device{Name: "Test phone", Platform: "ios"})
	require.NoError(t, err)
	u.Principal, err = service.LoadSessionPrincipal(t.Context(), u.SessionID)
	require.NoError(t, err)
	u.Client = server.WithToken(u.AccessToken)
	return &u
}

// StepUp confirms the user's password, and returns a client that may perform security actions.
func (u *User) StepUp(t testing.TB) *Client {
	t.Helper()
	result := Decode[api.StepUpResult](t, u.Post(t, "/auth/step-up", api.StepUpRequest{Password: new(Password)}))
	return u.WithHeader("X-Step-Up-Token", result.StepUpToken)
}

// AdvanceClock moves the clock forward and renews the access tokens of users, which keep their sessions.
func (s *Server) AdvanceClock(t testing.TB, duration time.Duration, users ...*User) {
	t.Helper()
	s.Clock.Advance(duration)
	for _, user := range users {
		tokens := Decode[api.TokenPair](t, s.Post(t, "/auth/refresh", api.RefreshRequest{RefreshToken: user.RefreshToken}))
		user.AccessToken, user.RefreshToken = tokens.AccessToken, tokens.RefreshToken
		user.Client = user.WithToken(tokens.AccessToken)
	}
}

func (c *Company) createUser(t testing.TB, role account.Role, permissions []account.Permission) *User {
	t.Helper()
	passwordHash, err := hashPassword()
	require.NoError(t, err)
	number := c.Server.sequence.Add(1)
	user := account.User{
		ID: uuid.New(), CompanyID: c.ID, Role: role, PasswordHash: string(passwordHash),
		Email: fmt.Sprintf("member%d@%s", number, c.EmailDomain), DisplayName: fmt.Sprintf("Member %02d", number),
	}
	require.NoError(t, account.CreateUser(c.Server.DB, user, permissions))
	return User{ID: user.ID, CompanyID: c.ID, Email: user.Email, DisplayName: user.DisplayName, Company: c}.SignInAgain(t)
}
