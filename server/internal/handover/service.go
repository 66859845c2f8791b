// Package handover summarizes a period for the next shift, and exports an incident's timeline for a review.
package handover

import (
	"time"

	"gorm.io/gorm"

	"nocturn/server/internal/chat"
)

// Service reads incidents, notifications and war rooms on behalf of a principal.
type Service struct {
	db   *gorm.DB
	chat *chat.Service
	now  func() time.Time
}

// NewService returns a Service that reads war rooms through chatService, which checks their membership.
func NewService(db *gorm.DB, chatService *chat.Service, now func() time.Time) *Service {
	return &Service{db: db, chat: chatService, now: now}
}
