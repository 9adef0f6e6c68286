package records

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/segmentio/encoding/json"

	"beres/server/internal/domain"
	"beres/server/internal/postgres"
)

// Get returns the record with id. A missing or deleted record is ErrorCodeNotFound.
func Get[R domain.Record](ctx context.Context, tx *Tx, id uuid.UUID) (R, error) {
	content, err := tx.GetJSON(ctx, domain.RecordKey{Entity: getEntity[R](), ID: id})
	if err != nil {
		var zero R
		return zero, err
	}
	return decodeRecord[R](content)
}

// List returns the records that are not deleted and match every filter, in no particular order.
func List[R domain.Record](ctx context.Context, tx *Tx, filters ...postgres.Filter) ([]R, error) {
	contents, err := tx.ListJSON(ctx, getEntity[R](), filters...)
	if err != nil {
		return nil, err
	}
	return lo.MapErr(contents, func(content json.RawMessage, _ int) (R, error) { return decodeRecord[R](content) })
}

// GetProfile returns the user's settings.
func (tx *Tx) GetProfile(ctx context.Context) (domain.Profile, error) {
	return Get[domain.Profile](ctx, tx, tx.UserID)
}

// GetProfileAndLocation returns the user's settings and the location of their time zone.
func (tx *Tx) GetProfileAndLocation(ctx context.Context) (domain.Profile, *time.Location, error) {
	profile, err := tx.GetProfile(ctx)
	if err != nil {
		return profile, nil, err
	}
	location, err := domain.LoadLocation(profile.TimeZone)
	return profile, location, err
}

// GetJSON is Get for a caller that knows the entity only at run time.
func (tx *Tx) GetJSON(ctx context.Context, key domain.RecordKey) (json.RawMessage, error) {
	entry, err := tx.loadEntry(ctx, key)
	if err != nil {
		return nil, err
	}
	if entry.content == nil {
		return nil, domain.Errorf(domain.ErrorCodeNotFound, "%s %s does not exist", key.Entity, key.ID)
	}
	var record struct {
		DeletedAt *time.Time `json:"deletedAt"`
	}
	if err := json.Unmarshal(entry.content, &record); err != nil {
		return nil, fmt.Errorf("decode %s %s: %w", key.Entity, key.ID, err)
	}
	if record.DeletedAt != nil {
		return nil, domain.Errorf(domain.ErrorCodeNotFound, "%s %s is deleted", key.Entity, key.ID)
	}
	return entry.content, nil
}

// ListJSON is List for a caller that knows the entity only at run time.
func (tx *Tx) ListJSON(ctx context.Context, entity domain.Entity, filters ...postgres.Filter) ([]json.RawMessage, error) {
	if err := tx.Flush(ctx); err != nil {
		return nil, err
	}
	rows, err := tx.Queries.ListRecords(ctx, definitions[entity].table, tx.UserID, filters)
	if err != nil {
		return nil, fmt.Errorf("list %s records: %w", entity, err)
	}
	return lo.MapErr(rows, func(row postgres.RecordRow, _ int) (json.RawMessage, error) {
		return tx.Key.Decrypt(string(entity), row.ID, row.Content)
	})
}

// LoadJSON returns the content of each of keys, deleted records included, with one query for each
// entity. The content of a missing or erased record is nil.
func (tx *Tx) LoadJSON(ctx context.Context, keys []domain.RecordKey) ([]json.RawMessage, error) {
	if err := tx.loadEntries(ctx, keys); err != nil {
		return nil, err
	}
	return lo.Map(keys, func(key domain.RecordKey, _ int) json.RawMessage { return tx.entries[key].content }), nil
}
