package platform_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/test/testserver"
)

func TestHealthIdentifiesTheService(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	health := testserver.Decode[api.Health](t, server.Get(t, "/healthz"))

	require.Equal(t, "nocturn", health.Service)
}

func TestUnknownRouteAnswersProblemDetails(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	problem := server.Get(t, "/unknown").RequireProblem(t, http.StatusNotFound)

	require.Equal(t, "not_found", problem.Code)
}

func TestBodyOverTheLimitIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	response := server.Post(t, "/auth/login", map[string]string{"email": strings.Repeat("a", 1<<20)})

	response.RequireProblem(t, http.StatusRequestEntityTooLarge)
}

func TestMalformedJSONIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	response := server.Post(t, "/auth/login", strings.NewReader(`{"email":`))

	response.RequireProblem(t, http.StatusBadRequest)
}

func TestValidationErrorNamesTheField(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	response := server.Post(t, "/auth/login", map[string]any{"email": 7, "password": "secret", "deviceName": "Phone", "platform": "ios"})

	require.Equal(t, "email", response.RequireProblem(t, http.StatusBadRequest).Field)
}

func TestValidationErrorOmitsTheRejectedValue(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	password := strings.Repeat("hunter2", 1000)

	response := server.Post(t, "/auth/login", map[string]any{"email": "a@example.com", "password": password, "deviceName": "Phone", "platform": "ios"})

	require.NotContains(t, string(response.Body)+server.Log.String(), "hunter2")
}
