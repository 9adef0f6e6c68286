package encryption

import (
	"crypto/cipher"
	"fmt"
	"slices"

	"github.com/google/uuid"
)

// A data key is an AES-256 key followed by an HMAC key of the same size.
const (
	cipherKeySize = 32
	dataKeySize   = 2 * cipherKeySize
)

// DataKey encrypts and hashes the data of one user.
type DataKey struct {
	userID  uuid.UUID
	aead    cipher.AEAD
	hashKey []byte
}

func newDataKey(userID uuid.UUID, material []byte) (*DataKey, error) {
	aead, err := newAEAD(material[:cipherKeySize])
	if err != nil {
		return nil, err
	}
	return &DataKey{userID: userID, aead: aead, hashKey: material[cipherKeySize:]}, nil
}

// Encrypt binds plaintext to the user, to rowKind and to rowID, so that it decrypts in no other row.
func (k *DataKey) Encrypt(rowKind string, rowID uuid.UUID, plaintext []byte) []byte {
	return k.aead.Seal(nil, nil, plaintext, k.buildAdditionalData(rowKind, rowID))
}

// Decrypt reverses Encrypt.
func (k *DataKey) Decrypt(rowKind string, rowID uuid.UUID, ciphertext []byte) ([]byte, error) {
	plaintext, err := k.aead.Open(nil, nil, ciphertext, k.buildAdditionalData(rowKind, rowID))
	if err != nil {
		return nil, fmt.Errorf("decrypt %s %s: %w", rowKind, rowID, err)
	}
	return plaintext, nil
}

// Hash returns an HMAC of parts that is specific to the user.
func (k *DataKey) Hash(parts ...string) []byte {
	return hashParts(k.hashKey, parts)
}

func (k *DataKey) buildAdditionalData(rowKind string, rowID uuid.UUID) []byte {
	return slices.Concat(k.userID[:], rowID[:], []byte(rowKind))
}
