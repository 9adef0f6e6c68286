package card

import (
	"cmp"
	"regexp"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/parser"
	"beres/server/internal/routine/instruction"
)

var lowerCaseFirstWord = regexp.MustCompile(`^\p{Ll}[\p{Ll}'’-]*[,:]?(\s|$)`)

const defaultRoutineTime = "09:00"

// addItem adds the cards that create item. The first of them carries its warnings.
func (b *builder) addItem(item parser.Item) (err error) {
	firstIndex := len(b.drafts)
	switch item.Type {
	case parser.TypeExpense:
		err = b.addExpense(item)
	case parser.TypeBill:
		b.addCreateCard(b.buildBill(item))
	case parser.TypeReceivable:
		err = b.addReceivable(item)
	case parser.TypeSavingsGoal:
		b.addCreateCard(b.buildSavingsGoal(item))
	case parser.TypeSavingsDeposit:
		err = b.addDeposit(item)
	case parser.TypeGoal:
		b.addCreateCard(b.buildGoal(item))
	case parser.TypeMemory:
		err = b.addMemory(item)
	case parser.TypeRoutine:
		b.addRoutine(item)
	default:
		b.addCreateCard(b.buildListItem(item))
	}
	if firstIndex < len(b.drafts) {
		b.drafts[firstIndex].warnings = item.Warnings
	}
	return err
}

// capitalizeTitle changes only a first word of lower-case letters, so "iPhone" and a URL stay as typed.
func capitalizeTitle(title string) string {
	if !lowerCaseFirstWord.MatchString(title) {
		return title
	}
	initial, size := utf8.DecodeRuneInString(title)
	return string(unicode.ToTitle(initial)) + title[size:]
}

// getTitle returns the title of item, or the name of its type if it has none.
func (b *builder) getTitle(item parser.Item) string {
	if item.Title != "" {
		return capitalizeTitle(item.Title)
	}
	return b.Translate("chat.untitled."+string(item.Type), nil)
}

// getFullTitle is getTitle for a record that has no notes to hold the rest of a long title.
func (b *builder) getFullTitle(item parser.Item) string {
	return strings.TrimSpace(b.getTitle(item) + " " + item.Notes)
}

func getSchedule(item parser.Item) domain.Schedule {
	return domain.Schedule{
		DueAt: item.DueAt, DueDate: item.DueDate, EndAt: item.EndAt, Repeat: domain.Repeat(item.Repeat), RepeatDay: item.RepeatDay,
	}
}

func (b *builder) buildListItem(item parser.Item) domain.Item {
	record := domain.NewItem(uuid.New(), domain.ItemType(item.Type), b.getTitle(item), getSchedule(item), b.now, b.location)
	record.Notes, record.MessageID = lo.EmptyableToPtr(item.Notes), b.messageID
	return record
}

func (b *builder) buildGoal(item parser.Item) domain.Goal {
	return domain.Goal{
		ID:        uuid.New(),
		Title:     b.getTitle(item),
		Notes:     lo.EmptyableToPtr(item.Notes),
		Deadline:  b.getDeadline(item),
		Status:    domain.GoalStatusActive,
		CreatedAt: b.now,
	}
}

// getDeadline returns the date of item, for a record that stores no time.
func (b *builder) getDeadline(item parser.Item) *domain.CalendarDate {
	if !item.DueAt.IsZero() {
		return new(domain.ToLocalDate(item.DueAt, b.location))
	}
	return lo.EmptyableToPtr(item.DueDate)
}

// addRoutine adds a repeating task in place of a routine that the assistant cannot carry out.
func (b *builder) addRoutine(item parser.Item) {
	text := b.getFullTitle(item)
	if _, err := instruction.Parse(text, b.now.In(b.location)); err != nil || item.Repeat == "" {
		item.Type = parser.TypeTask
		b.addCreateCard(b.buildListItem(item))
		b.addNotice("chat.routineAsTask", text)
		return
	}
	schedule := BuildRoutineSchedule(item, b.now, b.location)
	b.addCreateCard(domain.Routine{ID: uuid.New(), Instruction: text, Schedule: schedule, Enabled: true, CreatedAt: b.now})
}

// BuildRoutineSchedule returns the series of a repeating item, with a default time if it has none.
func BuildRoutineSchedule(item parser.Item, now time.Time, location *time.Location) domain.Series {
	schedule := domain.NewSeries(getSchedule(item), now, location)
	schedule.StartTime = cmp.Or(schedule.StartTime, new(defaultRoutineTime))
	return schedule
}
