package webhooksource

import (
	"context"
	"crypto/hmac"
	"database/sql"
	"errors"
	"fmt"
	"io"
	"net/http"
	"slices"

	"github.com/google/uuid"

	"nocturn/server/internal/apierror"
	"nocturn/server/internal/database"
	"nocturn/server/internal/encryption"
	"nocturn/server/internal/ingest"
	"nocturn/server/internal/webhook"
)

var errWrongSecret = apierror.New(http.StatusUnauthorized, "wrong_secret", "The secret is missing, wrong or expired.")

// endpoint is what a request needs to know of its source.
type endpoint struct {
	ingest.Source
	Format          webhook.Format
	DefaultSeverity int
	SecretHashes    database.Array[[]byte]
}

const selectEndpointSQL = `
	SELECT id, company_id, kind, name, format, default_severity,
		ARRAY(SELECT secret_hash FROM webhook_secrets WHERE source_id = id AND (expires_at IS NULL OR expires_at > ?))
	FROM webhook_sources JOIN sources USING (id)
	WHERE id = ?`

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

// readAuthenticatedBody reads the body before authentication only for the format that carries its secret there.
func (e endpoint) readAuthenticatedBody(headerSecret string, body io.Reader) ([]byte, error) {
	isAuthenticated := e.acceptsSecret(headerSecret)
	if !isAuthenticated && e.Format != webhook.FormatEventsV2 {
		return nil, errWrongSecret
	}
	content, err := io.ReadAll(body)
	if err != nil {
		return nil, fmt.Errorf("read the request body: %w", err)
	}
	if isAuthenticated {
		return content, nil
	}
	routingKey, fieldError := webhook.ReadRoutingKey(content)
	if fieldError != nil {
		return nil, e.describeMalformedBody(fieldError)
	}
	if !e.acceptsSecret(routingKey) {
		return nil, errWrongSecret
	}
	return content, nil
}

func (e endpoint) acceptsSecret(secret string) bool {
	hash := encryption.HashToken(secret)
	return slices.ContainsFunc(e.SecretHashes, func(storedHash []byte) bool { return hmac.Equal(storedHash, hash) })
}

func (e endpoint) describeMalformedBody(cause *webhook.FieldError) error {
	return apierror.NewInvalid(cause.Field, fmt.Sprintf("Not a valid %s payload: %s.", e.Format, cause))
}
