package auth

import (
	"encoding/base64"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"nocturn/server/internal/encryption"
)

const tokenIssuer = "nocturn"

// tokenKind is the audience of a JWT. Each kind has its own signing key, so none passes as another.
type tokenKind struct {
	audience string
	// lifetime is zero for a token whose expiry is stored with its session.
	lifetime time.Duration
}

var (
	accessTokenKind        = tokenKind{audience: "access", lifetime: 15 * time.Minute}
	refreshTokenKind       = tokenKind{audience: "refresh"}
	stepUpTokenKind        = tokenKind{audience: "step-up", lifetime: 5 * time.Minute}
	corporateSignInKind    = tokenKind{audience: "corporate-sign-in", lifetime: 10 * time.Minute}
	corporateStepUpKind    = tokenKind{audience: "corporate-step-up", lifetime: 10 * time.Minute}
	tokenSigningAlgorithms = []string{jwt.SigningMethodHS256.Name}
)

func (s *Service) getSigningKey(kind tokenKind) []byte {
	return s.Cipher.DeriveKey("token " + kind.audience)
}

// signToken returns a JWT about subjectID, a session or a company. tokenID may be empty.
func (s *Service) signToken(kind tokenKind, subjectID uuid.UUID, tokenID string) (string, error) {
	claims := jwt.RegisteredClaims{
		Issuer:   tokenIssuer,
		Audience: jwt.ClaimStrings{kind.audience},
		Subject:  subjectID.String(),
		ID:       tokenID,
	}
	if kind.lifetime > 0 {
		claims.ExpiresAt = jwt.NewNumericDate(s.Now().Add(kind.lifetime))
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.getSigningKey(kind))
	if err != nil {
		return "", fmt.Errorf("sign %s token: %w", kind.audience, err)
	}
	return token, nil
}

// verifyToken returns the subject of a valid token of the given kind.
func (s *Service) verifyToken(kind tokenKind, token string) (subjectID uuid.UUID, isValid bool) {
	options := []jwt.ParserOption{
		jwt.WithValidMethods(tokenSigningAlgorithms), jwt.WithIssuer(tokenIssuer), jwt.WithAudience(kind.audience),
		jwt.WithTimeFunc(s.Now), jwt.WithStrictDecoding(),
	}
	if kind.lifetime > 0 {
		options = append(options, jwt.WithExpirationRequired())
	}
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.getSigningKey(kind), nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, options...); err != nil {
		return uuid.Nil, false
	}
	subjectID, err := uuid.Parse(claims.Subject)
	return subjectID, err == nil
}

// deriveRefreshToken returns the same token for the same predecessor, so a client that lost a
// response can ask again. The signature proves that an outdated token was issued by this server.
func (s *Service) deriveRefreshToken(sessionID uuid.UUID, predecessor string) (string, error) {
	return s.signToken(refreshTokenKind, sessionID, base64.RawURLEncoding.EncodeToString(encryption.HashToken(predecessor)))
}
