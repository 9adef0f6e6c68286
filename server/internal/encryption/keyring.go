// Package encryption encrypts users' data with per-user keys that a master key wraps.
package encryption

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"encoding/binary"
	"fmt"

	"github.com/google/uuid"
)

// Secret is a 256-bit key.
type Secret [32]byte

// UnmarshalText reads a Secret from base64.
func (s *Secret) UnmarshalText(text []byte) error {
	decoded, err := base64.StdEncoding.DecodeString(string(text))
	if err != nil || len(decoded) != len(s) {
		return fmt.Errorf("secret must be %d bytes in base64", len(s))
	}
	copy(s[:], decoded)
	return nil
}

// WrappedKey is a user's data key, encrypted with one version of the master key.
type WrappedKey struct {
	Ciphertext       []byte
	MasterKeyVersion int
}

// Keyring holds the server's keys.
type Keyring struct {
	masterKeys     map[int]cipher.AEAD
	currentVersion int
	lookupKey      Secret
}

// NewKeyring wraps new data keys with masterKeys[currentVersion] and unwraps with any of masterKeys.
func NewKeyring(masterKeys map[int]Secret, currentVersion int, lookupKey Secret) (*Keyring, error) {
	if _, ok := masterKeys[currentVersion]; !ok {
		return nil, fmt.Errorf("MASTER_KEYS has no key for MASTER_KEY_VERSION %d", currentVersion)
	}
	keyring := &Keyring{masterKeys: map[int]cipher.AEAD{}, currentVersion: currentVersion, lookupKey: lookupKey}
	for version, secret := range masterKeys {
		aead, err := newAEAD(secret[:])
		if err != nil {
			return nil, err
		}
		keyring.masterKeys[version] = aead
	}
	return keyring, nil
}

// CurrentVersion returns the version of the master key that wraps new data keys.
func (k *Keyring) CurrentVersion() int {
	return k.currentVersion
}

// GenerateDataKey returns a new data key that only unwraps for userID.
func (k *Keyring) GenerateDataKey(userID uuid.UUID) WrappedKey {
	material := make([]byte, dataKeySize)
	rand.Read(material)
	return k.wrap(userID, material)
}

// UnwrapDataKey decrypts the data key of userID.
func (k *Keyring) UnwrapDataKey(userID uuid.UUID, key WrappedKey) (*DataKey, error) {
	material, err := k.unwrap(userID, key)
	if err != nil {
		return nil, err
	}
	return newDataKey(userID, material)
}

// RewrapDataKey wraps the same data key with the current master key.
func (k *Keyring) RewrapDataKey(userID uuid.UUID, key WrappedKey) (WrappedKey, error) {
	material, err := k.unwrap(userID, key)
	if err != nil {
		return WrappedKey{}, err
	}
	return k.wrap(userID, material), nil
}

// HashLookup returns an HMAC of parts that is unchanged by a master key rotation.
func (k *Keyring) HashLookup(parts ...string) []byte {
	return hashParts(k.lookupKey[:], parts)
}

func (k *Keyring) wrap(userID uuid.UUID, material []byte) WrappedKey {
	return WrappedKey{
		Ciphertext:       k.masterKeys[k.currentVersion].Seal(nil, nil, material, userID[:]),
		MasterKeyVersion: k.currentVersion,
	}
}

func (k *Keyring) unwrap(userID uuid.UUID, key WrappedKey) ([]byte, error) {
	masterKey, ok := k.masterKeys[key.MasterKeyVersion]
	if !ok {
		return nil, fmt.Errorf("MASTER_KEYS lacks version %d, which wraps the key of user %s", key.MasterKeyVersion, userID)
	}
	material, err := masterKey.Open(nil, nil, key.Ciphertext, userID[:])
	if err != nil {
		return nil, fmt.Errorf("unwrap the key of user %s: %w", userID, err)
	}
	return material, nil
}

// newAEAD returns AES-GCM that prepends a random nonce to each ciphertext.
func newAEAD(key []byte) (cipher.AEAD, error) {
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, fmt.Errorf("create cipher: %w", err)
	}
	return cipher.NewGCMWithRandomNonce(block)
}

// hashParts prefixes each part with its length, so that ("ab", "c") and ("a", "bc") differ.
func hashParts(key []byte, parts []string) []byte {
	mac := hmac.New(sha256.New, key)
	for _, part := range parts {
		mac.Write(binary.AppendUvarint(nil, uint64(len(part))))
		mac.Write([]byte(part))
	}
	return mac.Sum(nil)
}
