package accounts_test

import (
	"encoding/hex"
	"maps"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/dev/identityprovider"
	"nocturn/server/dev/zabbixsim"
	"nocturn/server/test/testserver"
)

// useAccountSecrets goes through each account flow, and returns its secrets by name.
func useAccountSecrets(t *testing.T, server *testserver.Server, company corporateCompany) map[string]string {
	t.Helper()
	user := enrollTOTP(t, server.CreateOperator(t))
	totpToken := user.startSignIn(t)
	proof := company.startSignIn(t, company.admin.Email)
	company.exchange(t, proof).RequireSuccess(t)
	_, invitationToken := invite(t, company.admin, buildLinkInvitation(company.admin))
	server.Get(t, "/links/invitation/"+invitationToken).RequireSuccess(t)
	resetToken := requestResetToken(t, server, user.Email)
	server.Get(t, "/links/password-reset/"+resetToken).RequireSuccess(t)
	_, claim := claimPairing(t, user.User)
	postSignIn(t, server, user.Email, newPassword).RequireProblem(t, http.StatusUnauthorized)
	postSignIn(t, server, user.Email, strings.Repeat(newPassword, 20)).RequireProblem(t, http.StatusBadRequest)

	return map[string]string{
		"password": testserver.Password, "rejected password": newPassword, "access token": user.AccessToken,
		"refresh token": user.RefreshToken, "rotated refresh token": refresh(t, server, user.RefreshToken).RefreshToken,
		"confirmation secret": user.ConfirmationSecret, "TOTP key": user.secret, "TOTP token": totpToken,
		"recovery code": user.recoveryCodes[0], "normalized recovery code": strings.ReplaceAll(user.recoveryCodes[0], "-", ""),
		"OIDC client secret": identityprovider.ClientSecret, "OIDC code": proof.Code, "flow token": proof.FlowToken,
		"invitation token": invitationToken, "reset token": resetToken, "pairing secret": claim.Secret, "claim token": claim.ClaimToken,
	}
}

// useIntegrationSecrets sets up each kind of integration, and returns its secrets by name.
func useIntegrationSecrets(t *testing.T, server *testserver.Server, admin *testserver.User) map[string]string {
	t.Helper()
	serverPath := "/servers/" + admin.AddZabbixServer(t, server.NewSimulator()).String()
	admin.Put(t, serverPath+"/personal-token", map[string]string{"apiToken": zabbixsim.Token}).RequireSuccess(t)
	webhook := admin.Post(t, "/webhook-sources", map[string]string{"name": "Alertmanager", "format": "alertmanager"})

	return map[string]string{
		"Zabbix token":     zabbixsim.Token,
		"poll hook secret": testserver.Decode[api.PollHook](t, admin.Post(t, serverPath+"/poll-hook", nil)).Secret,
		"webhook secret":   testserver.Decode[api.WebhookSecret](t, webhook).Secret,
	}
}

// useConnectorSecrets enrols a connector and polls through it, and returns its secrets by name.
func useConnectorSecrets(t *testing.T, server *testserver.Server, admin *testserver.User) map[string]string {
	t.Helper()
	serverID := admin.CreateServer(t, api.ServerModeConnector, "", "")
	config := admin.ConfigureConnector(t, serverID, testserver.ServeSimulator(t, server.NewSimulator()), zabbixsim.Token)
	server.StartConnector(t, config)
	testserver.WaitUntil(t, "the first poll ends", func() bool { return admin.GetServer(t, serverID).LastPollAt != nil })
	credential, err := os.ReadFile(filepath.Join(config.StateDirectory, "credential"))
	require.NoError(t, err)
	unusedConfig := admin.ConfigureConnector(t, admin.CreateServer(t, api.ServerModeConnector, "", ""), "", "")

	return map[string]string{
		"connector credential": string(credential), "used enrolment token": config.EnrolmentToken, "enrolment token": unusedConfig.EnrolmentToken,
	}
}

func TestNoSecretIsInTheLogOrTheDatabase(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	company := createCorporateCompany(t, server)
	secrets := useAccountSecrets(t, server, company)
	maps.Copy(secrets, useIntegrationSecrets(t, server, company.admin))
	maps.Copy(secrets, useConnectorSecrets(t, server, company.admin))

	recorded := server.Log.String() + strings.Join(server.DumpRows(t), "\n")

	require.Contains(t, recorded, company.admin.Email)
	for name, secret := range secrets {
		isRecorded := strings.Contains(recorded, secret) || strings.Contains(recorded, hex.EncodeToString([]byte(secret)))
		assert.False(t, isRecorded, "the %s is recorded in clear text", name)
	}
}

func TestUnsentMailHoldsNoReadableLink(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.Mail.SetUnavailable(true)
	postResetRequest(t, server, server.CreateOperator(t).Email).RequireSuccess(t)

	dump := strings.Join(server.DumpRows(t), "\n")

	require.Contains(t, dump, "outgoing_mails {")
	require.NotContains(t, dump, "/links/")
	require.NotContains(t, dump, hex.EncodeToString([]byte("/links/")))
}
