package main

import (
	"cmp"
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"nocturn/server/dev/fixturesource"
	"nocturn/server/internal/account"
	"nocturn/server/internal/change"
	"nocturn/server/internal/incident"
	"nocturn/server/internal/view"
)

func (e *environment) seedIncidents(ctx context.Context) error {
	var createErrors []error
	createView := func(owner account.Principal, input view.Input) {
		input.Filter.Status = incident.StatusProblem
		_, err := e.app.Services().Views.Create(ctx, owner, input)
		createErrors = append(createErrors, err)
	}
	createView(e.admin, view.Input{
		Name: "Production, High and up", Scope: account.ScopeCompany,
		Filter: incident.Filter{Severities: incident.ListSeveritiesFrom(4), Tags: "env=prod"},
	})
	createView(e.lead, view.Input{
		Name: "Databases", Scope: account.ScopeTeam, TeamID: &e.platformTeamID,
		Filter: incident.Filter{HostGroups: []string{"Databases"}},
	})
	createView(e.lead, view.Input{
		Name: "Payments", Scope: account.ScopeTeam, TeamID: &e.platformTeamID,
		Filter: incident.Filter{Tags: "service=payments"},
	})
	for _, owner := range []account.Principal{e.admin, e.lead, e.operator} {
		createView(owner, view.Input{
			Name: "Edge, unacknowledged", Scope: account.ScopePrivate,
			Filter: incident.Filter{HostGroups: []string{"Network edge"}, Acknowledged: new(false)},
		})
	}
	return errors.Join(createErrors...)
}

func (e *environment) addIncidentControls(routes gin.IRoutes) {
	routes.POST("/incidents", e.openIncidents)
	routes.POST("/incidents/:id/resolve", e.resolveIncident)
}

// incidentFixture describes an incident to open. Every field is optional.
type incidentFixture struct {
	ExternalID   string
	Name         string
	Description  string
	Severity     int
	HostName     string
	HostGroups   []string
	Tags         map[string]string
	AgeSeconds   int
	IsSuppressed bool
}

// openIncidents opens a batch in the named webhook source of the demo company, which it creates if needed.
func (e *environment) openIncidents(c *gin.Context) {
	var request struct {
		SourceName string
		Incidents  []incidentFixture
	}
	if c.BindJSON(&request) != nil {
		return
	}
	ctx := c.Request.Context()
	source, err := e.findOrCreateFixtureSource(ctx, cmp.Or(request.SourceName, "Prometheus"))
	if err != nil {
		c.String(http.StatusInternalServerError, err.Error())
		return
	}
	problems := make([]change.Problem, len(request.Incidents))
	for index, fixture := range request.Incidents {
		problems[index] = fixture.toProblem(e.clock.Now())
	}
	incidents, err := source.Open(ctx, problems)
	if err != nil {
		c.String(http.StatusInternalServerError, err.Error())
		return
	}
	ids := make([]uuid.UUID, len(incidents))
	for index, opened := range incidents {
		ids[index] = opened.ID
	}
	c.JSON(http.StatusOK, gin.H{"sourceId": source.ID, "ids": ids})
}

func (e *environment) resolveIncident(c *gin.Context) {
	ctx := c.Request.Context()
	var opened incident.Incident
	err := e.app.DB().WithContext(ctx).Where("id = ?", c.Param("id")).Take(&opened).Error
	if err == nil {
		err = fixturesource.Source{ID: opened.SourceID, App: e.app}.Resolve(ctx, opened.ExternalEventID)
	}
	if err != nil {
		c.String(http.StatusInternalServerError, err.Error())
		return
	}
	c.Status(http.StatusNoContent)
}

func (e *environment) findOrCreateFixtureSource(ctx context.Context, name string) (fixturesource.Source, error) {
	var sourceIDs []uuid.UUID
	err := e.app.DB().WithContext(ctx).Table("sources").
		Where("company_id = ? AND kind = 'webhook' AND name = ?", e.companyID, name).Pluck("id", &sourceIDs).Error
	if err != nil {
		return fixturesource.Source{}, err
	}
	if len(sourceIDs) > 0 {
		return fixturesource.Source{ID: sourceIDs[0], App: e.app}, nil
	}
	return fixturesource.Create(ctx, e.app, e.companyID, name)
}

func (f incidentFixture) toProblem(now time.Time) change.Problem {
	problem := change.Problem{
		ExternalID:   f.ExternalID,
		Name:         f.Name,
		Description:  f.Description,
		Severity:     f.Severity,
		StartedAt:    now.Add(-time.Duration(f.AgeSeconds) * time.Second),
		IsSuppressed: f.IsSuppressed,
	}
	if f.HostName != "" {
		problem.Hosts = []change.Host{{Name: f.HostName}}
	}
	for _, name := range f.HostGroups {
		problem.HostGroups = append(problem.HostGroups, change.HostGroup{Name: name})
	}
	for key, value := range f.Tags {
		problem.Tags = append(problem.Tags, change.Tag{Key: key, Value: value})
	}
	return problem
}
