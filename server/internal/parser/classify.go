package parser

import (
	"github.com/samber/lo"

	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// buildItems returns at least one item for c, each with a title that fits the limit.
func (m *message) buildItems(c *clause) []Item {
	items := m.classifyClause(c)
	for index := range items {
		item := &items[index]
		if item.Title == "" && item.Type != TypeReceivable {
			item.Title = lo.Ternary(c.hasAmount(), c.tokens.String(), formatBareRequest(c.tokens))
		}
		if c.hasImpossibleDate && item.Type != TypeMemory {
			item.Warnings = []Warning{WarningImpossibleDate}
		}
		item.Notes = joinText(c.remark, item.Notes)
		limitTitle(item)
	}
	return items
}

// classifyClause tries the item types from the most to the least specific.
func (m *message) classifyClause(c *clause) []Item {
	if m.getPreviousType() == TypeMemory && isFactAboutName(c.words) {
		c.listType = TypeMemory // One "ingat" covers the facts about several people.
	}
	if item, ok := readMemory(c); ok {
		return []Item{item}
	}
	if isCorrection(c) {
		// No update changes an amount. The date identifies the record, so it stays in the title.
		return []Item{{Type: TypeTask, Title: trimPhrases(c.tokens, lexicon.LeadingFiller, lexicon.TrailingFiller).String()}}
	}
	if isRoutine(c) {
		return m.buildScheduledItems(c, TypeRoutine)
	}
	if item, ok := m.readSavings(c); ok {
		return []Item{item}
	}
	if item, ok := m.readGoal(c); ok {
		return []Item{item}
	}
	if item, ok := m.readMoney(c); ok {
		return splitByBorrower(item, c)
	}
	if items := m.readGroceries(c); len(items) > 0 {
		return items
	}
	if !m.sharedDate.IsPast && !c.hasImpossibleDate {
		c.schedule.InheritDate(&m.sharedDate)
	}
	if isAppointment(c) {
		return m.buildScheduledItems(c, TypeAppointment)
	}
	return m.buildScheduledItems(c, TypeTask)
}

// buildScheduledItems returns one task, appointment or routine for each schedule of c.
func (m *message) buildScheduledItems(c *clause, itemType ItemType) []Item {
	const defaultRoutineHour = 9
	words := c.words
	switch {
	case isScheduledByVerb(c) && itemType == TypeTask:
		words = trimPhrases(words[1:], lexicon.Determiner)
	case itemType == TypeAppointment, itemType == TypeTask && !c.schedule.IsEmpty() && c.words.Is(0, lexicon.EntryCommand):
		words = trimScheduleVerb(c)
	case itemType == TypeRoutine && c.listType == TypeGrocery:
		// Each run parses the title again, so it needs its "to my shopping list".
		words = trimSymbols(removeTemporalTokens(c.tokens))
	}
	title := words.String()
	items := make([]Item, 0, 1+len(c.otherSchedules))
	for index := range 1 + len(c.otherSchedules) {
		schedule := c.schedule
		if index > 0 {
			schedule = c.otherSchedules[index-1]
		}
		if itemType == TypeRoutine {
			schedule.SetDefaultHour(defaultRoutineHour)
		}
		item := Item{Type: itemType, Title: title}
		if end := m.applySchedule(&item, c, &schedule).End; itemType == TypeAppointment {
			item.EndAt = end
		} else if !end.IsZero() {
			// Only an appointment has a field for the end of a time range.
			item.Notes = item.DueAt.Format("15:04") + "–" + end.Format("15:04")
		}
		items = append(items, item)
	}
	return items
}

func isRoutine(c *clause) bool {
	if c.schedule.Repeat() == "" || c.schedule.IsUnsupportedRepeat {
		return false
	}
	return addsToShoppingList(c) || c.words.Is(0, lexicon.ReportVerb) && !c.isRequest && namesStoredData(c.words) ||
		(c.words.Is(0, lexicon.LookupVerb) || c.words.Contains(lexicon.ReportVerb, lexicon.SummaryNoun)) && isOnlyTopic(c.words) ||
		c.isRequest && len(c.words) > 1 && !startsWithVerb(c.words) && isOnlyTopic(c.words) // "ingetin tagihan yang belum dibayar"
}

// addsToShoppingList reports whether c tells the assistant to add groceries, as opposed to telling the user to buy them.
func addsToShoppingList(c *clause) bool {
	return c.listType == TypeGrocery && c.hasDestination || c.words.Is(0, lexicon.AddVerb) && c.words.Is(0, lexicon.BuyVerb)
}

// namesStoredData separates "rekap pengeluaran" from the user's own work: "rekap penjualan toko".
func namesStoredData(words token.List) bool {
	return words.Contains(lexicon.Topic, lexicon.WeakTopic, lexicon.Self, lexicon.NounEvent, lexicon.BillNoun, lexicon.Heading) ||
		len(findReportSubject(words)) == 0
}
