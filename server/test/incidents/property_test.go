package incidents_test

import (
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"nocturn/server/internal/account"
	"nocturn/server/internal/acknowledgment"
	"nocturn/server/internal/change"
	"nocturn/server/internal/httpapi"
	"nocturn/server/internal/incident"
	"nocturn/server/test/testserver"
)

const keyCount = 12

// scenario is a new company with two sources, whose incidents a property changes at random.
type scenario struct {
	httpapi.IncidentHandler
	principal account.Principal
	sourceIDs []uuid.UUID
	startedAt time.Time
}

// checkProperty is not parallel: the properties share generators, which rapid initializes without a lock.
func checkProperty(t *testing.T, property func(*rapid.T, *testserver.Server, scenario)) {
	server := testserver.Start(t)
	rapid.Check(t, func(run *rapid.T) {
		company := server.CreateCompany(t)
		s := scenario{
			IncidentHandler: server.App.Services().IncidentHandler,
			principal:       company.CreateOperator(t).Principal,
			sourceIDs:       []uuid.UUID{company.CreateIncidentSource(t).ID, company.CreateIncidentSource(t).ID},
			startedAt:       server.Clock.Now(),
		}
		for range 4 {
			s.changeIncidents(run)
		}
		property(run, server, s)
	})
}

func (s scenario) changeIncidents(t *rapid.T) {
	keysGenerator := rapid.SliceOfNDistinct(rapid.Map(rapid.IntRange(0, keyCount-1), strconv.Itoa), 0, 4, rapid.ID)
	batch := change.Batch{
		Problems:        drawProblems(t, s.startedAt, keyCount),
		AcknowledgedIDs: keysGenerator.Draw(t, "acknowledged keys"),
		RemovedIDs:      drawSometimes(t, "removed keys", keysGenerator),
	}
	for _, key := range keysGenerator.Draw(t, "resolved keys") {
		batch.Resolutions = append(batch.Resolutions, change.Resolution{ExternalID: key})
	}
	require.NoError(t, s.Ingest.Apply(t.Context(), rapid.SampledFrom(s.sourceIDs).Draw(t, "source"), batch))

	ids := s.listIDs(t, incident.Filter{Severities: []int{severityGenerator.Draw(t, "acted severity")}})
	_, err := s.Acknowledgments.Perform(t.Context(), s.principal, ids, acknowledgment.Request{
		Action:   rapid.SampledFrom([]incident.Action{"ack", "unack", "close", "severity_change"}).Draw(t, "action"),
		Severity: new(severityGenerator.Draw(t, "new severity")),
	})
	require.NoError(t, err)
	if rapid.Bool().Draw(t, "merges counters") {
		require.NoError(t, s.Incidents.MergeCounters(t.Context()))
	}
}

func (s scenario) listIDs(t *rapid.T, filter incident.Filter) []uuid.UUID {
	page, err := s.Incidents.List(t.Context(), s.principal, filter, incident.PageRequest{Limit: 200})
	require.NoError(t, err)
	require.Nil(t, page.NextCursor)
	return getIDs(page.Items)
}

func (s scenario) requireCountsEqualLists(t *rapid.T, counts incident.Counts, filter incident.Filter) {
	require.Len(t, s.listIDs(t, filter), counts.Total)
	for severity, count := range counts.BySeverity {
		if severityFilter := filter; len(filter.Severities) == 0 {
			severityFilter.Severities = []int{severity}
			require.Len(t, s.listIDs(t, severityFilter), count)
		}
	}
	if filter.Acknowledged == nil {
		filter.Acknowledged = new(false)
		require.Len(t, s.listIDs(t, filter), counts.Unacknowledged)
	}
}

func TestEveryCounterEqualsTheLengthOfItsList(t *testing.T) {
	checkProperty(t, func(t *rapid.T, _ *testserver.Server, s scenario) {
		if rapid.Bool().Draw(t, "views one source") {
			s.principal.Permissions = []account.Permission{testserver.Grant(account.PermissionView, s.sourceIDs[0])}
		}
		filters := []incident.Filter{{}, {Status: incident.StatusResolved}, drawFilter(t, s.startedAt, s.sourceIDs), drawFilter(t, s.startedAt, s.sourceIDs)}

		dashboard, err := s.Incidents.GetDashboard(t.Context(), s.principal)
		require.NoError(t, err)
		filterCounts, err := s.Incidents.CountEach(t.Context(), s.principal, filters)
		require.NoError(t, err)

		s.requireCountsEqualLists(t, dashboard.Counts, incident.Filter{Status: incident.StatusProblem})
		for _, group := range dashboard.HostGroups {
			s.requireCountsEqualLists(t, group.Counts, incident.Filter{Status: incident.StatusProblem, HostGroups: []string{group.Name}})
		}
		for index, filter := range filters {
			s.requireCountsEqualLists(t, filterCounts[index], filter)
		}
	})
}

func TestPagesNeitherSkipNorRepeatARowWhileIncidentsArrive(t *testing.T) {
	checkProperty(t, func(t *rapid.T, _ *testserver.Server, s scenario) {
		filter := drawSometimes(t, "filter", rapid.Custom(func(t *rapid.T) incident.Filter { return drawFilter(t, s.startedAt, s.sourceIDs) }))
		expectedIDs := s.listIDs(t, filter)
		request := incident.PageRequest{Limit: rapid.IntRange(3, 9).Draw(t, "limit")}

		var pagedIDs []uuid.UUID
		for {
			page, err := s.Incidents.List(t.Context(), s.principal, filter, request)
			require.NoError(t, err)
			pagedIDs = append(pagedIDs, getIDs(page.Items)...)
			if page.NextCursor == nil {
				break
			}
			request.Cursor = *page.NextCursor
			arrivals := drawProblems(t, s.startedAt, 3)[:1]
			arrivals[0].ExternalID = uuid.NewString()
			require.NoError(t, s.Ingest.Apply(t.Context(), s.sourceIDs[0], change.Batch{Problems: arrivals}))
		}

		isArrival := func(id uuid.UUID) bool { return !slices.Contains(expectedIDs, id) }
		require.Equal(t, expectedIDs, append([]uuid.UUID{}, slices.DeleteFunc(pagedIDs, isArrival)...))
	})
}

func TestMatcherAgreesWithTheSQLFilter(t *testing.T) {
	checkProperty(t, func(t *rapid.T, server *testserver.Server, s scenario) {
		var incidents []incident.Incident
		require.NoError(t, server.DB.Scopes(incident.WhereViewableBy(s.principal)).Find(&incidents).Error)

		for range 20 {
			filter := drawFilter(t, s.startedAt, s.sourceIDs)
			matcher := incident.NewMatcher(filter)
			matches := slices.DeleteFunc(slices.Clone(incidents), func(item incident.Incident) bool {
				return !matcher.Matches(&item, server.Clock.Now())
			})
			require.ElementsMatch(t, s.listIDs(t, filter), getIDs(matches), "filter %+v", filter)
		}
	})
}
