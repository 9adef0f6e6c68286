package encryption_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/internal/encryption"
)

func newKeyring(t *testing.T) *encryption.Keyring {
	t.Helper()
	keyring, err := encryption.NewKeyring(map[int]encryption.Secret{1: {1}}, 1, encryption.Secret{2})
	require.NoError(t, err)
	return keyring
}

func TestCiphertextOpensOnlyInItsOwnRow(t *testing.T) {
	keyring, userID, rowID := newKeyring(t), uuid.New(), uuid.New()
	key, err := keyring.UnwrapDataKey(userID, keyring.GenerateDataKey(userID))
	require.NoError(t, err)
	ciphertext := key.Encrypt("item", rowID, []byte("beli susu"))

	plaintext, err := key.Decrypt("item", rowID, ciphertext)
	_, otherRowErr := key.Decrypt("item", uuid.New(), ciphertext)
	_, otherKindErr := key.Decrypt("goal", rowID, ciphertext)

	require.NoError(t, err)
	assert.Equal(t, "beli susu", string(plaintext))
	require.Error(t, otherRowErr)
	require.Error(t, otherKindErr)
}

func TestDataKeyUnwrapsOnlyForItsUser(t *testing.T) {
	keyring := newKeyring(t)

	_, err := keyring.UnwrapDataKey(uuid.New(), keyring.GenerateDataKey(uuid.New()))

	assert.Error(t, err)
}

func TestHashSeparatesParts(t *testing.T) {
	keyring := newKeyring(t)

	assert.NotEqual(t, keyring.HashLookup("ab", "c"), keyring.HashLookup("a", "bc"))
}
