package main

import (
	"net/http"
	"path"
	"strings"
	"testing"

	"github.com/spf13/cobra"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/dev/scratch"
	"nocturn/server/internal/account"
	"nocturn/server/test/testserver"
)

// startServer also points the commands at the server's database and Redis namespace.
func startServer(t *testing.T) *testserver.Server {
	t.Helper()
	server := testserver.Start(t)
	environment, err := scratch.GetEnvironment(server.Config.RedisNamespace, nil)
	require.NoError(t, err)
	for name, value := range environment {
		t.Setenv(name, value)
	}
	return server
}

func runCommand(t *testing.T, arguments ...string) (lastLine string, err error) {
	t.Helper()
	var output strings.Builder
	root := &cobra.Command{SilenceUsage: true, SilenceErrors: true}
	root.AddCommand(newAccountCommands()...)
	root.SetOut(&output)
	root.SetArgs(arguments)
	err = root.ExecuteContext(t.Context())
	lines := strings.Split(strings.TrimSpace(output.String()), "\n")
	return lines[len(lines)-1], err
}

func requireCommand(t *testing.T, arguments ...string) (lastLine string) {
	t.Helper()
	lastLine, err := runCommand(t, arguments...)
	require.NoError(t, err)
	return lastLine
}

func postSignIn(t *testing.T, server *testserver.Server, email, password string) *testserver.Response {
	t.Helper()
	return server.Post(t, "/auth/login", api.PasswordSignInRequest{Email: email, Password: password})
}

func acceptInvitation(t *testing.T, server *testserver.Server, link string) api.InvitationPreview {
	t.Helper()
	acceptance := api.InvitationAcceptance{Token: path.Base(link), DisplayName: "Maya", Password: new(testserver.Password)}
	return testserver.Decode[api.InvitationPreview](t, server.Post(t, "/invitations/accept", acceptance))
}

func TestCompanyCreatePrintsTheFirstAdminsLinkLast(t *testing.T) {
	server := startServer(t)

	link := requireCommand(t, "company", "create", "--name", "Halden Freight", "--admin-email", " Maya@Halden.example")

	require.Equal(t, api.RoleAdmin, acceptInvitation(t, server, link).Role)
	postSignIn(t, server, "maya@halden.example", testserver.Password).RequireSuccess(t)
}

func TestCompanyCreateWithATakenAddressCreatesNothing(t *testing.T) {
	admin := startServer(t).CreateAdmin(t)

	_, err := runCommand(t, "company", "create", "--name", "Halden Freight", "--admin-email", admin.Email)

	require.ErrorContains(t, err, "already belongs to a member")
	require.Contains(t, requireCommand(t, "company", "list"), admin.Company.Name)
}

func TestInviteAdminReplacesAnUnusedLink(t *testing.T) {
	server := startServer(t)
	requireCommand(t, "company", "create", "--name", "Halden Freight", "--admin-email", "maya@halden.example")

	link := requireCommand(t, "company", "invite-admin", "--name", "halden freight", "--admin-email", "maya@halden.example")

	require.Equal(t, "Halden Freight", acceptInvitation(t, server, link).CompanyName)
}

func TestSuspendSignsMembersOutUntilResume(t *testing.T) {
	server := startServer(t)
	operator := server.CreateOperator(t)
	socket := operator.OpenSocket(t)

	requireCommand(t, "company", "suspend", "--name", operator.Company.Name)
	socket.WaitUntilClosed(t)
	postSignIn(t, server, operator.Email, testserver.Password).RequireProblem(t, http.StatusForbidden)

	requireCommand(t, "company", "resume", "--name", operator.CompanyID.String())
	postSignIn(t, server, operator.Email, testserver.Password).RequireSuccess(t)
}

func TestSuspendNamesAnUnknownCompany(t *testing.T) {
	startServer(t)

	_, err := runCommand(t, "company", "suspend", "--name", "Unknown")

	require.ErrorContains(t, err, `"Unknown" matches 0 companies`)
}

func TestAllowPasswordsRestoresACorporateOnlyCompany(t *testing.T) {
	server := startServer(t)
	admin := server.CreateAdmin(t)
	require.NoError(t, server.DB.Model(&admin.Company.Company).Update("allowed_sign_in", account.SignInCorporate).Error)

	requireCommand(t, "company", "allow-passwords", "--name", admin.Company.Name)

	postSignIn(t, server, admin.Email, testserver.Password).RequireSuccess(t)
}

func TestResetTOTPLetsTheLastAdminSignIn(t *testing.T) {
	server := startServer(t)
	admin := server.CreateAdmin(t)
	require.NoError(t, account.UpdateUser(server.DB, admin.ID, map[string]any{"totp_enabled": true}))

	requireCommand(t, "user", "reset-totp", "--email", admin.Email)

	require.NotNil(t, testserver.Decode[api.SignInResult](t, postSignIn(t, server, admin.Email, testserver.Password)).AccessToken)
}

func TestResetPasswordPrintsAWorkingLink(t *testing.T) {
	server := startServer(t)
	operator := server.CreateOperator(t)

	link := requireCommand(t, "user", "reset-password", "--email", operator.Email)

	reset := api.PasswordResetConfirmation{Token: path.Base(link), Password: "a different passphrase"}
	server.Post(t, "/auth/password-reset/confirm", reset).RequireSuccess(t)
	postSignIn(t, server, operator.Email, reset.Password).RequireSuccess(t)
}
