// Package membership administers companies and their invitations, members and teams.
// Routes enforce admin_members; every function here scopes its rows to the principal's company.
package membership

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/auth"
	"nocturn/server/internal/event"
	"nocturn/server/internal/mailoutbox"
	"nocturn/server/internal/ratelimit"
)

// Service implements company administration.
type Service struct {
	DB        *gorm.DB
	Auth      *auth.Service
	Events    *event.Bus
	Limiter   *ratelimit.Limiter
	Mail      *mailoutbox.Outbox
	Now       func() time.Time
	PublicURL string
}

// publishAccessChange makes the sockets and the open apps of userIDs reload their access.
func (s *Service) publishAccessChange(ctx context.Context, companyID uuid.UUID, userIDs []uuid.UUID) {
	// An event with nil UserIDs would reach the whole company.
	if len(userIDs) > 0 {
		s.Events.Publish(ctx, event.Event{Type: event.TypeAccessChanged, CompanyID: companyID, UserIDs: userIDs})
	}
}
