package auth

import (
	"context"
	"time"
)

// attemptLimit bounds one kind of attempt per subject, such as an address or a session.
type attemptLimit struct {
	name   string
	count  int
	period time.Duration
}

var (
	// An office can share one IP address, so this limit only bounds the work that it causes.
	clientLimit = attemptLimit{name: "sign-in per client", count: 120, period: time.Minute}
	// Guesses from one client stop long before they can lock the account's owner out.
	accountAndClientLimit = attemptLimit{name: "password per account and client", count: 10, period: 15 * time.Minute}
	accountLimit          = attemptLimit{name: "password per account", count: 100, period: time.Hour}
	totpLimit             = attemptLimit{name: "two-step code per user", count: 10, period: time.Hour}
	stepUpLimit           = attemptLimit{name: "step-up per session", count: 10, period: 15 * time.Minute}
	passwordResetLimit    = attemptLimit{name: "password reset per address", count: 5, period: time.Hour}
)

func (s *Service) countAttempt(ctx context.Context, limit attemptLimit, subject string) error {
	return s.Limiter.Allow(ctx, limit.name+":"+subject, limit.count, limit.period)
}

// resetAttempts follows a success, so that only consecutive failures reach a limit.
func (s *Service) resetAttempts(ctx context.Context, limit attemptLimit, subject string) {
	s.Limiter.Reset(ctx, limit.name+":"+subject)
}

func (s *Service) countPasswordAttempt(ctx context.Context, email, clientIP string) error {
	if err := s.countAttempt(ctx, clientLimit, clientIP); err != nil {
		return err
	}
	if err := s.countAttempt(ctx, accountAndClientLimit, email+" "+clientIP); err != nil {
		return err
	}
	return s.countAttempt(ctx, accountLimit, email)
}

func (s *Service) resetPasswordAttempts(ctx context.Context, email, clientIP string) {
	s.resetAttempts(ctx, accountAndClientLimit, email+" "+clientIP)
	s.resetAttempts(ctx, accountLimit, email)
}
