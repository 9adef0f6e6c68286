package card

import (
	"cmp"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"beres/server/internal/category"
	"beres/server/internal/domain"
	"beres/server/internal/parser"
	"beres/server/internal/textmatch"
)

// addExpense also offers to mark paid the bill that the expense names.
func (b *builder) addExpense(item parser.Item) error {
	transaction := domain.Transaction{
		ID:          uuid.New(),
		Date:        cmp.Or(item.TransactionDate, b.today),
		Description: b.getFullTitle(item),
		AmountMinor: -item.AmountMinor,
		CreatedAt:   b.now,
	}
	rules, err := b.listCategoryRules()
	if err != nil {
		return err
	}
	transaction.Category = new(category.NewClassifier(rules, category.Account{}).Classify(transaction.Description, transaction.AmountMinor))
	b.addCreateCard(transaction)

	periods, err := b.findBillPeriods(item.Title)
	b.addPaymentCard(lo.Filter(periods, func(period domain.BillPeriod, _ int) bool {
		// "kabel listrik 50rb" mentions the bill "Listrik" but does not pay it.
		return period.Bill.AmountMinor == item.AmountMinor || hasAllWords(period.Bill.Name, item.Title)
	}))
	return err
}

// hasAllWords reports whether text has every significant word of query.
func hasAllWords(text, query string) bool {
	return len(textmatch.FindAll(query, []string{text}, strings.TrimSpace)) > 0
}

// buildBill makes a bill that was typed without a day due on today's day of the month.
func (b *builder) buildBill(item parser.Item) domain.Bill {
	dueDay := cmp.Or(item.DueDay, b.today.Day)
	return domain.Bill{
		ID:          uuid.New(),
		Name:        b.getFullTitle(item),
		AmountMinor: item.AmountMinor,
		Currency:    domain.CurrencyIDR,
		DueDay:      dueDay,
		StartMonth:  domain.GetBillStartMonth(dueDay, b.today),
		CreatedAt:   b.now,
	}
}

func (b *builder) addReceivable(item parser.Item) error {
	entries, err := b.listMemoryEntries()
	if err != nil {
		return err
	}
	receivable := domain.Receivable{
		ID:          uuid.New(),
		PersonName:  capitalizeTitle(item.PersonName),
		Purpose:     capitalizeTitle(strings.TrimSpace(item.Title + " " + item.Notes)),
		AmountMinor: item.AmountMinor,
		DueDate:     b.getDeadline(item),
		CreatedAt:   b.now,
	}
	people := findPeople(item.PersonName, entries)
	if len(people) == 0 {
		b.addCreateCard(receivable)
	}
	addCard(b, people, func(person domain.MemoryEntry) option {
		receivable.PersonID, receivable.PersonName = &person.ID, person.Name
		return option{record: receivable}
	})
	return nil
}

func (b *builder) buildSavingsGoal(item parser.Item) domain.SavingsGoal {
	if !b.hasPurpose(item) {
		item.Title = ""
	}
	item.Type = parser.TypeSavingsGoal
	return domain.SavingsGoal{
		ID:          uuid.New(),
		Name:        b.getFullTitle(item),
		TargetMinor: item.AmountMinor,
		Currency:    domain.CurrencyIDR,
		Deadline:    b.getDeadline(item),
		CreatedAt:   b.now,
	}
}

// hasPurpose is false for savings whose title is the whole clause, such as "nabung 500rb".
func (b *builder) hasPurpose(item parser.Item) bool {
	return item.Title != "" && !slices.ContainsFunc(parser.Parse(item.Title, b.now).Items, func(titleItem parser.Item) bool {
		return titleItem.AmountMinor == item.AmountMinor
	})
}

// addDeposit lets the user choose among all savings goals if none matches by name. If the user has
// none, it adds a card that starts one.
func (b *builder) addDeposit(item parser.Item) error {
	stored, err := b.listSavingsGoals()
	if err != nil {
		return err
	}
	drafted := lo.FilterMap(b.drafts, func(d draft, _ int) (domain.SavingsGoal, bool) {
		goal, ok := d.options[0].record.(domain.SavingsGoal)
		return goal, ok
	})
	goals := slices.Concat(drafted, stored)
	matches := textmatch.FindBest(item.Title, goals, func(goal domain.SavingsGoal) string { return goal.Name })
	switch {
	case len(matches) > 0:
	case len(goals) == 0, len(stored) == 0 && b.hasPurpose(item):
		matches = []domain.SavingsGoal{b.buildSavingsGoal(item)}
		b.addCreateCard(matches[0])
		b.addNotice("chat.firstSavingsGoal", matches[0].Name)
	case b.hasPurpose(item):
		matches = goals
		b.addNotice("chat.noSavingsGoalMatch", item.Title)
	default:
		matches = lo.Ternary(len(drafted) > 0, drafted, goals)
	}
	deposit := domain.SavingsDeposit{ID: uuid.New(), Date: cmp.Or(item.TransactionDate, b.today), AmountMinor: item.AmountMinor, CreatedAt: b.now}
	addCard(b, matches, func(goal domain.SavingsGoal) option {
		deposit.SavingsGoalID = goal.ID
		return option{record: deposit}
	})
	return nil
}
