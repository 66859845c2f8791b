package accounts_test

import (
	"path"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/internal/mail"
	"nocturn/server/test/testserver"
)

const newPassword = "a different passphrase"

var linkPattern = regexp.MustCompile(`http://\S+`)

func postSignIn(t *testing.T, server *testserver.Server, email, password string) *testserver.Response {
	t.Helper()
	return server.Post(t, "/auth/login", api.PasswordSignInRequest{Email: email, Password: password, DeviceName: "Pixel 9", Platform: "android"})
}

// signIn returns a client of a new session.
func signIn(t *testing.T, server *testserver.Server, email string) *testserver.Client {
	t.Helper()
	return toSignedInClient(t, server, postSignIn(t, server, email, testserver.Password))
}

func toSignedInClient(t *testing.T, server *testserver.Server, response *testserver.Response) *testserver.Client {
	t.Helper()
	result := testserver.Decode[api.SignInResult](t, response)
	require.NotNil(t, result.AccessToken)
	return server.WithToken(*result.AccessToken)
}

func postRefresh(t *testing.T, server *testserver.Server, refreshToken string) *testserver.Response {
	t.Helper()
	return server.Post(t, "/auth/refresh", api.RefreshRequest{RefreshToken: refreshToken})
}

func getMe(t *testing.T, client *testserver.Client) api.Me {
	t.Helper()
	return testserver.Decode[api.Me](t, client.Get(t, "/me"))
}

func requireCode(t *testing.T, response *testserver.Response, expectedStatus int, expectedCode string) {
	t.Helper()
	require.Equal(t, expectedCode, response.RequireProblem(t, expectedStatus).Code)
}

// waitForMail returns the first message to address whose subject contains subjectText.
func waitForMail(t *testing.T, server *testserver.Server, address, subjectText string) (message mail.Message) {
	t.Helper()
	testserver.WaitUntil(t, "mail about "+subjectText+" is sent", func() bool {
		messages := server.Mail.ListMessages(address)
		index := slices.IndexFunc(messages, func(message mail.Message) bool { return strings.Contains(message.Subject, subjectText) })
		if index >= 0 {
			message = messages[index]
		}
		return index >= 0
	})
	return message
}

// extractToken returns the last path segment of the link in text.
func extractToken(text string) string {
	return path.Base(linkPattern.FindString(text))
}
