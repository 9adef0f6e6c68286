package account

import (
	"context"
	"fmt"

	"beres/server/internal/encryption"
	"beres/server/internal/postgres"
)

// RotateMasterKey wraps every data key with the keyring's current master key and returns how many
// it changed. It is safe to interrupt, to repeat and to run beside serving replicas.
func RotateMasterKey(ctx context.Context, queries *postgres.Queries, keyring *encryption.Keyring) (int, error) {
	rotatedCount := 0
	page := postgres.ListUsersWithOtherMasterKeyParams{MasterKeyVersion: keyring.CurrentVersion()}
	for {
		users, err := queries.ListUsersWithOtherMasterKey(ctx, page)
		if err != nil || len(users) == 0 {
			return rotatedCount, err
		}
		for _, user := range users {
			key, err := keyring.RewrapDataKey(user.ID, encryption.WrappedKey{Ciphertext: user.WrappedKey, MasterKeyVersion: user.MasterKeyVersion})
			if err != nil {
				return rotatedCount, err
			}
			err = queries.UpdateWrappedKey(ctx, postgres.UpdateWrappedKeyParams{ID: user.ID, WrappedKey: key.Ciphertext, MasterKeyVersion: key.MasterKeyVersion})
			if err != nil {
				return rotatedCount, fmt.Errorf("store the key of user %s: %w", user.ID, err)
			}
			rotatedCount++
			page.AfterID = user.ID
		}
	}
}
