package datasync

import (
	"context"
	"errors"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"beres/server/internal/domain"
	"beres/server/internal/postgres"
	"beres/server/internal/records"
)

// formatCursor joins a revision and the id of the user's last mutation. A restored database
// assigns the same revisions again, but never the same mutation id.
func formatCursor(revision int64, lastMutationID uuid.UUID) string {
	return fmt.Sprintf("%d.%s", revision, lastMutationID)
}

// parseCursor returns the revision in cursor, or ErrorCodeCursorExpired if the cursor is not part
// of this database's history.
func parseCursor(ctx context.Context, tx *records.Tx, cursor string) (int64, error) {
	if cursor == "" {
		return 0, nil
	}
	revisionText, mutationText, _ := strings.Cut(cursor, ".")
	revision, revisionErr := strconv.ParseInt(revisionText, 10, 64)
	mutationID, mutationErr := uuid.Parse(mutationText)
	if errors.Join(revisionErr, mutationErr) != nil {
		return 0, domain.Errorf(domain.ErrorCodeCursorExpired, "since is not a cursor; sync again without it")
	}
	if mutationID == tx.LastMutationID {
		return revision, nil
	}
	knownIDs, err := tx.Queries.ListAppliedMutationIDs(ctx, postgres.ListAppliedMutationIDsParams{
		UserID: tx.UserID, Ids: []uuid.UUID{mutationID},
	})
	if err != nil {
		return 0, fmt.Errorf("find mutation %s of the cursor: %w", mutationID, err)
	}
	if len(knownIDs) == 0 {
		return 0, domain.Errorf(domain.ErrorCodeCursorExpired, "since names unknown mutation %s; sync again without it", mutationID)
	}
	return revision, nil
}
