// Package fixturesource opens and resolves incidents for tests, through ingestion but without a sender.
package fixturesource

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"nocturn/server/internal/app"
	"nocturn/server/internal/change"
	"nocturn/server/internal/database"
	"nocturn/server/internal/incident"
)

// Source is a source whose batches the caller writes.
type Source struct {
	ID  uuid.UUID
	App *app.App
}

const insertSourceSQL = `
	WITH source AS (
		INSERT INTO sources (id, company_id, kind, name, created_at) VALUES (?, ?, 'webhook', ?, ?) RETURNING id)
	INSERT INTO webhook_sources (id) SELECT id FROM source`

// Create adds a webhook source to companyID. Actions on its incidents need no write to Zabbix.
func Create(ctx context.Context, server *app.App, companyID uuid.UUID, name string) (Source, error) {
	source := Source{ID: uuid.New(), App: server}
	if err := server.DB().WithContext(ctx).Exec(insertSourceSQL, source.ID, companyID, name, server.DB().NowFunc()).Error; err != nil {
		return Source{}, fmt.Errorf("create source %q: %w", name, err)
	}
	return source, nil
}

// Apply ingests batch.
func (s Source) Apply(ctx context.Context, batch change.Batch) error {
	return s.App.Services().Ingest.Apply(ctx, s.ID, batch)
}

// Open ingests problems as one batch and returns their incidents in the same order.
// A problem without an external id, name or host gets one.
func (s Source) Open(ctx context.Context, problems []change.Problem) ([]incident.Incident, error) {
	batch := change.Batch{Problems: make([]change.Problem, len(problems))}
	externalIDs := make(database.Array[string], len(problems))
	for index, problem := range problems {
		problem.ExternalID = cmp.Or(problem.ExternalID, uuid.NewString())
		problem.Name = cmp.Or(problem.Name, "Disk space is low")
		if len(problem.Hosts) == 0 {
			problem.Hosts = []change.Host{{Name: "db-01"}}
		}
		batch.Problems[index], externalIDs[index] = problem, problem.ExternalID
	}
	if err := s.Apply(ctx, batch); err != nil {
		return nil, err
	}
	var incidents []incident.Incident
	err := incident.SelectIncidents(s.App.DB().WithContext(ctx)).
		Joins("JOIN unnest(?::text[]) WITH ORDINALITY AS opened (external_id, position) ON external_id = external_event_id", externalIDs).
		Where("source_id = ? AND status = 'problem'", s.ID).Order("position").Find(&incidents).Error
	return incidents, err
}

// Resolve resolves the incident with externalID now.
func (s Source) Resolve(ctx context.Context, externalID string) error {
	return s.Apply(ctx, change.Batch{Resolutions: []change.Resolution{{ExternalID: externalID}}})
}
