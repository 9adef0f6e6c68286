package card

import (
	"fmt"
	"time"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/parser"
	"beres/server/internal/textmatch"
)

// matcher adds the cards that apply update to one kind of record, and reports whether any record matched.
type matcher func(update parser.Update) (bool, error)

// addUpdate tries several kinds of record, because the words alone do not say whether "udah bayar
// kos" is about a bill or a task.
func (b *builder) addUpdate(update parser.Update) error {
	for _, match := range b.listMatchers(update) {
		if isMatched, err := match(update); isMatched || err != nil {
			return err
		}
	}
	if update.Fallback == nil {
		b.addNotice("chat.noMatch", update.Subject)
		return nil
	}
	b.addNotice("chat.noMatchNewItem", update.Subject)
	return b.addItem(*update.Fallback)
}

func (b *builder) listMatchers(update parser.Update) []matcher {
	switch {
	case update.Action == parser.ActionPayBill:
		return []matcher{b.payBill, b.completePaymentTask, b.repayReceivable}
	case update.Action == parser.ActionRepay && update.AmountMinor > 0:
		return []matcher{b.repayReceivable}
	case update.Action == parser.ActionRepay:
		return []matcher{b.repayReceivable, b.payBill, b.completePaymentTask}
	case update.Action == parser.ActionComplete:
		return []matcher{b.completeItem, b.achieveGoal, b.payBill}
	case update.Action == parser.ActionReschedule && update.ShiftMinutes != 0:
		return []matcher{b.shiftItem}
	case update.Action == parser.ActionReschedule:
		return []matcher{b.moveItem, b.moveGoalDeadline}
	default:
		return []matcher{b.cancelItem}
	}
}

func (b *builder) findItems(subject string) ([]domain.Item, error) {
	items, err := b.listOpenItems()
	matches := textmatch.FindBest(subject, items, func(item domain.Item) string { return item.Title })
	domain.SortByDue(matches, b.location)
	return matches, err
}

// addUpdateCard adds a card that applies edit to one of matches, and reports whether there are any.
func addUpdateCard[R domain.Record](b *builder, matches []R, edit func(record R) R) bool {
	addCard(b, matches, func(record R) option { return option{previous: record, record: edit(record)} })
	return len(matches) > 0
}

func (b *builder) markDone(item domain.Item) domain.Item {
	completed, _ := domain.CompleteItem(item, b.now, b.location)
	return completed
}

func (b *builder) completeItem(update parser.Update) (bool, error) {
	items, err := b.findItems(update.Subject)
	return addUpdateCard(b, items, b.markDone), err
}

func (b *builder) moveItem(update parser.Update) (bool, error) {
	var timeOfDay domain.TimeOfDay
	if update.Time != nil {
		timeOfDay = formatTimeOfDay(*update.Time)
	}
	items, err := b.findItems(update.Subject)
	return addUpdateCard(b, items, func(item domain.Item) domain.Item {
		return domain.MoveOccurrence(item, update.Date, timeOfDay, b.now, b.location)
	}), err
}

// shiftItem moves an item from its own due time. An item with only a date moves by whole days.
func (b *builder) shiftItem(update parser.Update) (bool, error) {
	const minutesPerDay = 24 * 60
	items, err := b.findItems(update.Subject)
	items = lo.Filter(items, func(item domain.Item, _ int) bool {
		return item.DueAt != nil || item.DueDate != nil && update.ShiftMinutes%minutesPerDay == 0
	})
	return addUpdateCard(b, items, func(item domain.Item) domain.Item {
		occurrence := item.GetCurrentOccurrence(b.now, b.location)
		if occurrence.DueAt == nil {
			return domain.MoveOccurrence(item, occurrence.DueDate.AddDays(update.ShiftMinutes/minutesPerDay), "", b.now, b.location)
		}
		// Local time is shifted in UTC, so that a day keeps its hour across a daylight saving change.
		local := civil.DateTimeOf(occurrence.DueAt.In(b.location)).In(time.UTC).Add(time.Duration(update.ShiftMinutes) * time.Minute)
		return domain.MoveOccurrence(item, civil.DateOf(local), formatTimeOfDay(civil.TimeOf(local)), b.now, b.location)
	}), err
}

func formatTimeOfDay(value civil.Time) domain.TimeOfDay {
	return fmt.Sprintf("%02d:%02d", value.Hour, value.Minute)
}

// findItemsToCancel matches "cancel my 3pm" by due time, and any other update by title.
func (b *builder) findItemsToCancel(update parser.Update) ([]domain.Item, error) {
	if update.Time == nil || update.Date.IsZero() {
		return b.findItems(update.Subject)
	}
	dueAt := civil.DateTime{Date: update.Date, Time: *update.Time}.In(b.location)
	items, err := b.listOpenItems()
	return lo.Filter(items, func(item domain.Item, _ int) bool {
		return lo.FromPtr(item.GetCurrentOccurrence(b.now, b.location).DueAt).Equal(dueAt)
	}), err
}

// cancelItem skips one occurrence of a repeating item, and does not end its series.
func (b *builder) cancelItem(update parser.Update) (bool, error) {
	items, err := b.findItemsToCancel(update)
	return addUpdateCard(b, items, func(item domain.Item) domain.Item {
		if next := domain.NewNextOccurrence(item.GetCurrentOccurrence(b.now, b.location), b.now, b.location); next != nil {
			next.ID, next.CreatedAt = item.ID, item.CreatedAt
			b.addNotice("chat.skipOccurrence", item.Title)
			return *next
		}
		item.Status = domain.ItemStatusCancelled
		return item
	}), err
}

func (b *builder) findGoals(subject string) ([]domain.Goal, error) {
	goals, err := b.listActiveGoals()
	return textmatch.FindBest(subject, goals, func(goal domain.Goal) string { return goal.Title }), err
}

func (b *builder) achieveGoal(update parser.Update) (bool, error) {
	goals, err := b.findGoals(update.Subject)
	return addUpdateCard(b, goals, func(goal domain.Goal) domain.Goal {
		goal.Status = domain.GoalStatusAchieved
		return goal
	}), err
}

func (b *builder) moveGoalDeadline(update parser.Update) (bool, error) {
	if update.Date.IsZero() {
		return false, nil
	}
	goals, err := b.findGoals(update.Subject)
	return addUpdateCard(b, goals, func(goal domain.Goal) domain.Goal {
		goal.Deadline = &update.Date
		return goal
	}), err
}
