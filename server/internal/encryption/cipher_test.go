package encryption_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/internal/encryption"
)

func newCipher(t *testing.T, firstKeyByte byte) *encryption.Cipher {
	t.Helper()
	cipher, err := encryption.NewCipher([32]byte{firstKeyByte})
	require.NoError(t, err)
	return cipher
}

func TestSameKeyDecrypts(t *testing.T) {
	plaintext, err := newCipher(t, 1).Decrypt(newCipher(t, 1).Encrypt("api token"))

	require.NoError(t, err)
	require.Equal(t, "api token", plaintext)
}

func TestAnotherKeyNamesTheSetting(t *testing.T) {
	_, err := newCipher(t, 2).Decrypt(newCipher(t, 1).Encrypt("api token"))

	require.ErrorContains(t, err, "SECRET_KEY")
}

func TestEqualPlaintextsHaveDifferentCiphertexts(t *testing.T) {
	cipher := newCipher(t, 1)

	require.NotEqual(t, cipher.Encrypt("api token"), cipher.Encrypt("api token"))
}
