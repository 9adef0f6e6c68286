package domain

import (
	"errors"
	"fmt"
)

// CheckInvariants enforces the rules that the schema cannot express.
func (r Item) CheckInvariants() error {
	switch {
	case r.DueAt != nil && r.DueDate != nil:
		return errors.New("dueAt and dueDate are mutually exclusive")
	case r.EndAt != nil && (r.DueAt == nil || r.EndAt.Before(*r.DueAt)):
		return errors.New("endAt needs a dueAt that is not after it")
	case r.Recurrence == nil:
		return nil
	case r.DueAt == nil && r.DueDate == nil:
		return errors.New("recurrence needs dueAt or dueDate")
	}
	_, err := LoadLocation(r.Recurrence.TimeZone)
	return err
}

// CheckInvariants enforces the rules that the schema cannot express.
func (r Profile) CheckInvariants() error {
	_, err := LoadLocation(r.TimeZone)
	return err
}

// CheckInvariants enforces the rules that the schema cannot express.
func (r Message) CheckInvariants() error {
	_, err := LoadLocation(r.TimeZone)
	return err
}

// CheckInvariants enforces the rules that the schema cannot express.
func (r Routine) CheckInvariants() error {
	if r.Schedule.Repeat == RepeatNone || r.Schedule.StartTime == nil {
		return fmt.Errorf("schedule needs a startTime and a repeat other than %q", RepeatNone)
	}
	return nil
}
