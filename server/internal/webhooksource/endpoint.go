package webhooksource

import (
	"context"
	"crypto/hmac"
	"database/sql"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/apierror"
	"nocturn/server/internal/database"
	"nocturn/server/internal/encryption"
	"nocturn/server/internal/ingest"
	"nocturn/server/internal/webhook"
)

var (
	errWrongSecret   = apierror.New(http.StatusUnauthorized, "wrong_secret", "The secret is missing, wrong or expired.")
	errStaleEndpoint = errors.New("the cached webhook source is stale")
)

// endpoint is what a request needs to know of its source.
type endpoint struct {
	ingest.Source
	Format          webhook.Format
	DefaultSeverity int
	SecretHashes    database.Array[[]byte]
	isCached        bool
}

const selectEndpointSQL = `
	SELECT id, company_id, kind, name, format, default_severity,
		ARRAY(SELECT secret_hash FROM webhook_secrets WHERE source_id = id AND (expires_at IS NULL OR expires_at > ?))
	FROM webhook_sources JOIN sources USING (id)
	WHERE id = ?`

// isCurrentSQL is true while a secret works and its source has the given settings.
const isCurrentSQL = `EXISTS (
	SELECT FROM webhook_secrets JOIN webhook_sources ON id = source_id JOIN sources USING (id)
	WHERE source_id = ? AND secret_hash = ? AND (expires_at IS NULL OR expires_at > ?)
		AND name = ? AND format = ? AND default_severity = ?)`

// loadEndpoint answers an unknown source like a wrong secret, so that ids cannot be probed.
func (r *Receiver) loadEndpoint(ctx context.Context, sourceID uuid.UUID) (endpoint, error) {
	var target endpoint
	err := r.db.WithContext(ctx).Raw(selectEndpointSQL, r.now(), sourceID).Row().
		Scan(&target.ID, &target.CompanyID, &target.Kind, &target.Name, &target.Format, &target.DefaultSeverity, &target.SecretHashes)
	if errors.Is(err, sql.ErrNoRows) {
		return endpoint{}, errWrongSecret
	}
	if err != nil {
		return endpoint{}, fmt.Errorf("load webhook source %s: %w", sourceID, err)
	}
	return target, nil
}

// requireCurrent returns errStaleEndpoint when e is cached, and its source no longer accepts secret or has other settings.
func (e endpoint) requireCurrent(tx *gorm.DB, secret string, now time.Time) error {
	if !e.isCached {
		return nil
	}
	isCurrent, err := database.CheckCondition(tx, isCurrentSQL, e.ID, encryption.HashToken(secret), now, e.Name, e.Format, e.DefaultSeverity)
	if err == nil && !isCurrent {
		return errStaleEndpoint
	}
	return err
}

// authenticate returns the accepted secret. It reads the body only for the format that carries its secret there.
func (e endpoint) authenticate(incoming incomingRequest) (secret string, err error) {
	if e.acceptsSecret(incoming.headerSecret) {
		return incoming.headerSecret, nil
	}
	if e.Format != webhook.FormatEventsV2 {
		return "", errWrongSecret
	}
	body, err := incoming.readBody()
	if err != nil {
		return "", fmt.Errorf("read the request body: %w", err)
	}
	routingKey, fieldError := webhook.ReadRoutingKey(body)
	if fieldError != nil {
		return "", e.describeMalformedBody(fieldError)
	}
	if !e.acceptsSecret(routingKey) {
		return "", errWrongSecret
	}
	return routingKey, nil
}

func (e endpoint) acceptsSecret(secret string) bool {
	hash := encryption.HashToken(secret)
	return slices.ContainsFunc(e.SecretHashes, func(storedHash []byte) bool { return hmac.Equal(storedHash, hash) })
}

func (e endpoint) describeMalformedBody(cause *webhook.FieldError) error {
	return apierror.NewInvalid(cause.Field, fmt.Sprintf("Not a valid %s payload: %s.", e.Format, cause))
}
