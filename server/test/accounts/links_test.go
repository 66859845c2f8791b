package accounts_test

import (
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nocturn/server/internal/change"
	"nocturn/server/test/testserver"
)

func TestInvitationPageLeadsIntoTheAppWithTheServerAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	page := server.Get(t, "/links/invitation/some-token")

	require.Contains(t, string(page.Body), `href="nocturn://invitation/some-token?server=`+url.QueryEscape(server.URL)+`"`)
}

func TestIncidentPageIsTheSameForAnUnknownIncident(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	incidentID := server.CreateIncidentSource(t).OpenIncident(t, change.Problem{Name: "Disk full"}).ID.String()
	unknownID := uuid.NewString()

	page, unknownPage := server.Get(t, "/links/incidents/"+incidentID), server.Get(t, "/links/incidents/"+unknownID)

	page.RequireSuccess(t)
	require.Equal(t, string(page.Body), strings.ReplaceAll(string(unknownPage.Body), unknownID, incidentID))
}

func TestChartPageKeepsItsRangeAsText(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	appPath := "servers/" + uuid.NewString() + "/items/42"

	page := server.Get(t, "/links/"+appPath+"?from=2027-01-10T03:00:00Z&to="+url.QueryEscape(`"><b>`))

	require.Contains(t, string(page.Body), `href="nocturn://`+appPath+`?from=2027-01-10T03%3A00%3A00Z&amp;to=%22%3E%3Cb%3E"`)
}
