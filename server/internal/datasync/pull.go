package datasync

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/postgres"
	"beres/server/internal/records"
)

const pageSize = 2000

// Pull returns one page of the records of userID that changed after the cursor since, which is
// empty for a full sync.
func (s *Service) Pull(ctx context.Context, userID uuid.UUID, since string) (domain.PullResponse, error) {
	if err := s.beforePull(ctx, userID); err != nil {
		// A scheduled job retries that work; the device's sync must not depend on it.
		slog.ErrorContext(ctx, "write due records before pull", "userId", userID, "error", err)
	}
	var response domain.PullResponse
	err := s.store.Read(ctx, userID, func(tx *records.Tx) error {
		revision, err := parseCursor(ctx, tx, since)
		if err != nil {
			return err
		}
		response, err = readPage(ctx, tx, revision)
		return err
	})
	return response, err
}

func readPage(ctx context.Context, tx *records.Tx, afterRevision int64) (domain.PullResponse, error) {
	versions, err := tx.Queries.ListRecordVersions(ctx, postgres.ListRecordVersionsParams{
		UserID: tx.UserID, AfterRevision: afterRevision, PageSize: pageSize,
	})
	if err != nil {
		return domain.PullResponse{}, fmt.Errorf("list versions after revision %d: %w", afterRevision, err)
	}
	keys := lo.Map(versions, func(version postgres.ListRecordVersionsRow, _ int) domain.RecordKey {
		return domain.RecordKey{Entity: domain.Entity(version.Entity), ID: version.RecordID}
	})
	contents, err := tx.LoadJSON(ctx, keys)
	if err != nil {
		return domain.PullResponse{}, err
	}
	page := domain.PullResponse{
		Records: domain.RecordSet{},
		Erased:  []domain.RecordKey{},
		Cursor:  formatCursor(tx, max(afterRevision, lo.LastOrEmpty(versions).Revision)),
		HasMore: len(versions) == pageSize,
	}
	for index, key := range keys {
		if contents[index] == nil {
			page.Erased = append(page.Erased, key)
		} else {
			page.Records[key.Entity] = append(page.Records[key.Entity], contents[index])
		}
	}
	return page, nil
}
