// Package encryption protects stored secrets and generates tokens.
package encryption

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
)

// Cipher encrypts secrets that the server must read back, and derives keys from SECRET_KEY.
type Cipher struct {
	secretKey [32]byte
	aead      cipher.AEAD
}

// NewCipher returns an AES-256-GCM cipher whose key is derived from secretKey.
func NewCipher(secretKey [32]byte) (*Cipher, error) {
	c := &Cipher{secretKey: secretKey}
	block, err := aes.NewCipher(c.DeriveKey("stored secrets"))
	if err != nil {
		return nil, fmt.Errorf("create the AES cipher: %w", err)
	}
	if c.aead, err = cipher.NewGCMWithRandomNonce(block); err != nil {
		return nil, fmt.Errorf("create the GCM cipher: %w", err)
	}
	return c, nil
}

// Encrypt returns the ciphertext of plaintext, with its nonce.
func (c *Cipher) Encrypt(plaintext string) []byte {
	return c.aead.Seal(nil, nil, []byte(plaintext), nil)
}

// Decrypt reverses Encrypt.
func (c *Cipher) Decrypt(ciphertext []byte) (string, error) {
	plaintext, err := c.aead.Open(nil, nil, ciphertext, nil)
	if err != nil {
		return "", fmt.Errorf("decrypt a stored secret (SECRET_KEY may have changed): %w", err)
	}
	return string(plaintext), nil
}

// DeriveKey returns a 32-byte key that is independent of the key of any other purpose.
func (c *Cipher) DeriveKey(purpose string) []byte {
	mac := hmac.New(sha256.New, c.secretKey[:])
	mac.Write([]byte(purpose))
	return mac.Sum(nil)
}
