package records

import (
	"context"
	"fmt"
	"maps"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/segmentio/encoding/json"

	"beres/server/internal/domain"
)

// DeletedAtField is merged like any other field. Every edit writes it, so a later edit restores
// a deleted record.
const DeletedAtField = "deletedAt"

// fieldGroups lists the fields that are only consistent together, and so merge as one.
var fieldGroups = map[domain.Entity][][]string{
	domain.EntityItem: {
		{"dueAt", "dueDate", "endAt", "recurrence", "reminder"},
		{"status", "completedAt"},
	},
	domain.EntityMessage: {{"text", "status", "typedAt", "timeZone"}},
}

// ExpandFieldGroups adds to fields those that merge together with them.
func ExpandFieldGroups(entity domain.Entity, fields []string) []string {
	for _, group := range fieldGroups[entity] {
		if lo.Some(group, fields) {
			fields = lo.Union(fields, group)
		}
	}
	return fields
}

// Stamp says when a field was changed and by which session. The server's SessionID is zero.
type Stamp struct {
	ChangedAt time.Time `json:"changedAt"`
	SessionID uuid.UUID `json:"sessionId,omitzero"`
}

// fieldStamps omits the fields that were never edited, so any edit wins over the create.
type fieldStamps map[string]Stamp

// supersedes trusts the order of one device's queue over its corrected times, which vary with
// the latency of each request.
func (s Stamp) supersedes(other Stamp) bool {
	return s.SessionID == other.SessionID || !s.ChangedAt.Before(other.ChangedAt)
}

// Edit is a device's change to one record.
type Edit struct {
	MutationID uuid.UUID
	Key        domain.RecordKey
	Operation  domain.Operation
	// Values is the device's whole record, of which only ChangedFields are merged.
	Values        domain.Fields
	ChangedFields []string
	Stamp         Stamp
}

// Merge applies edit so that the latest write to each field wins. A replayed edit, like one that
// fails, changes nothing.
func (tx *Tx) Merge(ctx context.Context, edit Edit) error {
	entry, err := tx.loadEntry(ctx, edit.Key)
	if err != nil || tx.appliedMutationIDs[edit.MutationID] {
		return err
	}
	stamps := selectWinningFields(entry.stamps, edit)
	values, err := mergeValues(entry, edit.Values, stamps)
	if err != nil {
		return err
	}
	if values != nil {
		if err := tx.stageValues(ctx, entry, values); err != nil {
			return err
		}
		maps.Copy(entry.stamps, stamps)
	}
	tx.mutationIDs = append(tx.mutationIDs, edit.MutationID)
	tx.appliedMutationIDs[edit.MutationID] = true
	return nil
}

// selectWinningFields returns the new stamp of each field in which edit is the latest write.
func selectWinningFields(current fieldStamps, edit Edit) fieldStamps {
	winners := fieldStamps{}
	if edit.Operation == domain.OperationCreate {
		return winners
	}
	for _, field := range ExpandFieldGroups(edit.Key.Entity, lo.Union(edit.ChangedFields, []string{DeletedAtField})) {
		if edit.Stamp.supersedes(current[field]) {
			winners[field] = Stamp{
				ChangedAt: lo.Latest(edit.Stamp.ChangedAt, current[field].ChangedAt),
				SessionID: edit.Stamp.SessionID,
			}
		}
	}
	return winners
}

// mergeValues returns the record's new fields, or nil if it stays as it is.
func mergeValues(entry *entry, edited domain.Fields, winners fieldStamps) (domain.Fields, error) {
	switch {
	case !entry.exists, entry.content == nil && lo.HasKey(winners, DeletedAtField):
		return edited, nil
	case entry.content == nil, len(winners) == 0:
		return nil, nil
	}
	values, err := domain.ParseFields(entry.content)
	if err != nil {
		return nil, err
	}
	for field := range winners {
		values[field] = edited[field]
	}
	return values, nil
}

func (tx *Tx) stageValues(ctx context.Context, entry *entry, values domain.Fields) error {
	content, err := json.Marshal(values)
	if err != nil {
		return fmt.Errorf("encode merged %s: %w", entry.key.Entity, err)
	}
	record, err := Decode(entry.key.Entity, content)
	if err != nil {
		return err
	}
	return tx.stageRecord(ctx, entry, record)
}
