package datasync

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"beres/server/internal/auth"
	"beres/server/internal/domain"
	"beres/server/internal/records"
)

// Push applies the request's mutations in order, unless session has ended. An invalid mutation is rejected alone.
func (s *Service) Push(ctx context.Context, session auth.Session, request domain.PushRequest) (domain.PushResponse, error) {
	now := s.store.Now()
	var edits []records.Edit
	malformed := rejectionList{}
	for _, mutation := range request.Mutations {
		// Only the edit's age is taken from the device, whose clock may be wrong.
		age := max(request.SentAt.Sub(mutation.ChangedAt), 0)
		edit, err := buildEdit(mutation, records.Stamp{ChangedAt: now.Add(-age), SessionID: session.ID}, now)
		if err == nil {
			edits = append(edits, edit)
		} else if err := malformed.add(mutation.ID, err); err != nil {
			return domain.PushResponse{}, err
		}
	}
	keys := lo.Map(edits, func(edit records.Edit, _ int) domain.RecordKey { return edit.Key })
	var response domain.PushResponse
	err := s.sessions.WriteInSession(ctx, session, edits, func(tx *records.Tx) error {
		rejections := slices.Clone(malformed)
		for _, edit := range edits {
			if err := rejections.add(edit.MutationID, applyEdit(ctx, tx, edit)); err != nil {
				return err
			}
		}
		// The after-save hooks add records, such as a message's cards, up to the commit.
		tx.AfterCommit(func() { response = domain.PushResponse{Records: tx.CollectRecords(keys), Rejections: rejections} })
		return nil
	})
	return response, err
}

type rejectionList []domain.Rejection

// add appends an APIError as the rejection of mutationID, and returns any other error.
func (l *rejectionList) add(mutationID uuid.UUID, err error) error {
	rejection, ok := errors.AsType[*domain.APIError](err)
	if !ok {
		return err
	}
	*l = append(*l, domain.Rejection{MutationID: mutationID, Error: *rejection})
	return nil
}

func buildEdit(mutation domain.Mutation, stamp records.Stamp, now time.Time) (records.Edit, error) {
	record, err := records.Decode(mutation.Entity, mutation.Record)
	if err != nil {
		return records.Edit{}, err
	}
	if mutation.ID == uuid.Nil || record.Key().ID == uuid.Nil || !mutation.Operation.Valid() {
		return records.Edit{}, domain.Errorf(domain.ErrorCodeInvalidRecord, "mutation needs id, operation and record.id")
	}
	if err := checkPermission(mutation); err != nil {
		return records.Edit{}, err
	}
	// Encoding the typed record again drops unknown keys and other spellings of known ones.
	content, err := json.Marshal(record)
	if err != nil {
		return records.Edit{}, domain.Errorf(domain.ErrorCodeInvalidRecord, "encode %s: %v", mutation.Entity, err)
	}
	values, err := domain.ParseFields(content)
	if err != nil {
		return records.Edit{}, err
	}
	for _, field := range permissions[mutation.Entity].serverFields {
		delete(values, field)
	}
	// The server's clock starts the 30 days in which a deletion can be undone.
	isDeletion := string(values[records.DeletedAtField]) != "null" && !permissions[mutation.Entity].isServerCreated
	if values[records.DeletedAtField], err = json.Marshal(lo.Ternary(isDeletion, &now, nil)); err != nil {
		return records.Edit{}, fmt.Errorf("encode deletedAt: %w", err)
	}
	return records.Edit{
		MutationID:    mutation.ID,
		Key:           record.Key(),
		Operation:     mutation.Operation,
		Values:        values,
		ChangedFields: mutation.Fields,
		Stamp:         stamp,
	}, nil
}

func applyEdit(ctx context.Context, tx *records.Tx, edit records.Edit) error {
	var err error
	switch {
	case edit.Key.Entity == domain.EntityMessage:
		err = checkMessagePermission(ctx, tx, edit)
	case permissions[edit.Key.Entity].isServerCreated:
		// Merge would create a missing record.
		_, err = tx.GetJSON(ctx, edit.Key)
	}
	if err != nil {
		return err
	}
	return tx.Merge(ctx, edit)
}
