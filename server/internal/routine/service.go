// Package routine runs the user's recurring instructions. A run only reads or proposes.
package routine

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"beres/server/internal/chat/card"
	"beres/server/internal/domain"
	"beres/server/internal/parser"
	"beres/server/internal/records"
	"beres/server/internal/routine/instruction"
)

// Service schedules and runs routines.
type Service struct {
	store *records.Store
}

// NewService returns a Service and registers its hooks.
func NewService(store *records.Store) *Service {
	records.BeforeSave(store, checkNewInstruction)
	records.AfterSave(store, updateSchedule)
	records.AfterSave(store, moveSchedulesToTimeZone)
	return &Service{store: store}
}

// CheckInstruction returns the schedules that text states, or ErrorCodeUnsupportedInstruction if a
// run cannot carry it out.
func (s *Service) CheckInstruction(ctx context.Context, userID uuid.UUID, text string) (domain.RoutineCheckResponse, error) {
	var response domain.RoutineCheckResponse
	if _, err := instruction.Parse(text, s.store.Now()); err != nil {
		return response, err
	}
	err := s.store.Read(ctx, userID, func(tx *records.Tx) error {
		_, location, err := tx.GetProfileAndLocation(ctx)
		if err != nil {
			return err
		}
		response.Schedules = lo.FilterMap(parser.Parse(text, tx.Now.In(location)).Items, func(item parser.Item, _ int) (domain.Series, bool) {
			if item.Repeat == "" {
				return domain.Series{}, false
			}
			return card.BuildRoutineSchedule(item, tx.Now, location), true
		})
		return nil
	})
	return response, err
}

// checkNewInstruction skips a stored instruction, so that a routine can still be disabled or
// deleted after a change to the parser.
func checkNewInstruction(ctx context.Context, tx *records.Tx, routine *domain.Routine) error {
	stored, err := records.Get[domain.Routine](ctx, tx, routine.ID)
	if domain.HasErrorCode(err, domain.ErrorCodeNotFound) || err == nil && stored.Instruction != routine.Instruction {
		// Validation comes first, because it bounds the length of the text.
		if err = records.Validate(*routine); err == nil {
			_, err = instruction.Parse(routine.Instruction, tx.Now)
		}
	}
	return err
}

// RunNow runs a routine, also a disabled one, and leaves its schedule unchanged.
func (s *Service) RunNow(ctx context.Context, userID, routineID uuid.UUID) error {
	return s.store.Write(ctx, userID, func(tx *records.Tx) error {
		routine, err := records.Get[domain.Routine](ctx, tx, routineID)
		if err != nil {
			return err
		}
		return runRoutine(ctx, tx, routine)
	})
}
