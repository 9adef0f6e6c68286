package datasync

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"beres/server/internal/domain"
	"beres/server/internal/postgres"
	"beres/server/internal/records"
)

const cursorFormat = "%d.%d.%s"

// formatCursor adds the time and id of the user's last mutation to revision. A restored database
// assigns the same revisions again and may replay that mutation, but not at the same time.
func formatCursor(tx *records.Tx, revision int64) string {
	return fmt.Sprintf(cursorFormat, revision, tx.LastMutationAt.UnixMicro(), tx.LastMutationID)
}

// parseCursor returns the revision in cursor, or ErrorCodeCursorExpired if the cursor is not part
// of this database's history.
func parseCursor(ctx context.Context, tx *records.Tx, cursor string) (int64, error) {
	if cursor == "" {
		return 0, nil
	}
	var revision, appliedAtMicros int64
	var mutationText string
	_, scanErr := fmt.Sscanf(cursor, cursorFormat, &revision, &appliedAtMicros, &mutationText)
	mutationID, mutationErr := uuid.Parse(mutationText)
	if errors.Join(scanErr, mutationErr) != nil {
		return 0, domain.Errorf(domain.ErrorCodeCursorExpired, "since is not a cursor; sync again without it")
	}
	isKnown, err := tx.Queries.HasAppliedMutation(ctx, postgres.HasAppliedMutationParams{
		UserID: tx.UserID, ID: mutationID, AppliedAt: time.UnixMicro(appliedAtMicros),
	})
	if err != nil {
		return 0, fmt.Errorf("find mutation %s of the cursor: %w", mutationID, err)
	}
	if !isKnown {
		return 0, domain.Errorf(domain.ErrorCodeCursorExpired, "since names unknown mutation %s; sync again without it", mutationID)
	}
	return revision, nil
}
