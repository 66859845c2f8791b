package encryption

import (
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
)

// GenerateToken returns 256 random bits as URL-safe text.
func GenerateToken() string {
	randomBytes := make([]byte, 32)
	rand.Read(randomBytes)
	return base64.RawURLEncoding.EncodeToString(randomBytes)
}

// HashToken returns the stored form of a random token. It is too fast for a password.
func HashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
