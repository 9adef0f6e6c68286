package parser

import (
	"slices"

	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// topicPriority orders the topics for a question that names several: "tagihan" outranks "telat".
var topicPriority = []ReportKind{
	ReportReceivables, ReportUnpaidBills, ReportOverdue, ReportSavings, ReportSpending, ReportGoals, ReportGroceries, ReportMemory, ReportAgenda,
}

// readReport reads a question or a request for a report. It returns nil for any other clause.
func (m *message) readReport(c *clause) *Report {
	if !isQuestion(c) && !isReportRequest(c) {
		return nil
	}
	period := m.mergeExpressions(c.tokens)
	subject := findReportSubject(c.words)
	report := &Report{Kind: findTopic(c.words, lexicon.Topic), Subject: trimPossessive(subject.String())}
	if report.Kind == ReportUnknown {
		report.Kind = inferTopic(c, subject, period.HasDate())
	}
	if report.Kind == ReportUnknown {
		return &Report{Kind: ReportUnknown}
	}
	report.From, report.To = period.ResolveRange(m.now, report.Kind == ReportSpending)
	return report
}

func isQuestion(c *clause) bool {
	switch {
	case c.isRequest:
		return c.words.Is(0, lexicon.QuestionOpener) && !c.schedule.HasClock() && len(findReportSubject(c.words)) == 0 // "remind me what I have"
	case c.isPolite && !c.words.Is(0, lexicon.ReportVerb, lexicon.LookupVerb) && !c.words.Contains(lexicon.QuestionWord),
		c.listType == TypeMemory && !c.endsWithSymbol("?"):
		return false
	case c.words.Is(0, lexicon.QuestionOpener) && !c.isSelfSubject, c.endsWithSymbol("?"):
		return true
	}
	if length := c.words.Match(0, lexicon.NotifyVerb, lexicon.LookupVerb); length > 1 && c.words.Is(length, lexicon.QuestionOpener) && !c.schedule.HasTime() {
		return true // "tell me when the event starts"
	}
	// In "tanya Budi kapan rapat" the question is the object of a task.
	isNoun := c.words.Is(0, lexicon.Topic) || c.words.Is(1, lexicon.WhichPhrase) // "daftar apa saja"
	if startsWithVerb(c.words) && !isNoun || c.words.Contains(lexicon.AskVerb) {
		return false
	}
	return c.words.Contains(lexicon.QuestionWord) || c.words.MatchSuffix(lexicon.QuestionTag) > 0
}

// isReportRequest recognizes "list unpaid bills" and "jadwal besok".
func isReportRequest(c *clause) bool {
	if c.isRequest || c.listType != "" || c.schedule.Repeat() != "" || c.schedule.IsUnsupportedRepeat || c.schedule.HasClock() || c.hasAmount() {
		return false
	}
	if c.words.Is(0, lexicon.ReportVerb) {
		if topic := findTopic(c.words, lexicon.Topic); topic != ReportUnknown {
			return !c.opensWithSchedule || topic == ReportAgenda
		}
		subject := findReportSubject(c.words)
		isOwn := c.words.Contains(lexicon.Self, lexicon.Determiner, lexicon.StopWord) || !c.words.Is(0, lexicon.Verb)
		namesOwnEvents := isOwn && subject.Match(0, lexicon.NounEvent) == len(subject)
		return !c.isPlanned && (namesOwnEvents || len(subject) == 0 && c.words.Contains(lexicon.WeakTopic))
	}
	if c.words.Is(0, lexicon.SummaryNoun) && !c.isPlanned {
		topic := findTopic(c.words, lexicon.Topic)
		return topic != ReportUnknown && topic != ReportAgenda || len(findReportSubject(c.words)) == 0
	}
	isNewItem := startsWithAction(c.words) || c.words.Is(0, lexicon.GoalMarker) && !c.schedule.IsEmpty()
	return (c.words.Is(0, lexicon.LookupVerb) || !isNewItem) && !c.isPlanned && isOnlyTopic(c.words)
}

// isOnlyTopic reports whether words names a report and nothing else.
func isOnlyTopic(words token.List) bool {
	return words.Contains(lexicon.Topic) && len(findReportSubject(words)) == 0
}

func findTopic(words token.List, class lexicon.Class) ReportKind {
	var topics []ReportKind
	for index := 0; index < len(words); {
		topic, length := words.Lookup(index, class)
		topics = append(topics, ReportKind(topic.Label))
		index += max(1, length)
	}
	for _, kind := range topicPriority {
		if slices.Contains(topics, kind) {
			return kind
		}
	}
	return ReportUnknown
}

// inferTopic decides for a question that has no topic word.
func inferTopic(c *clause, subject token.List, hasDate bool) ReportKind {
	weakTopic := findTopic(c.words, lexicon.WeakTopic)
	switch {
	case weakTopic == ReportSpending && !c.words.Contains(lexicon.WhenWord):
		return ReportSpending
	case c.words.Contains(lexicon.PayVerb, lexicon.PaidSuffix, lexicon.UnpaidWord) && c.words.Contains(lexicon.BillNoun):
		return ReportUnpaidBills
	case c.words.Contains(lexicon.RepayVerb, lexicon.PaidSuffix):
		return ReportReceivables
	case !hasDate && c.words.Contains(lexicon.Attribute, lexicon.PersonalTrait):
		return ReportMemory
	case len(subject) == 0 && !c.schedule.IsEmpty(), len(subject) == 0 && hasDate,
		c.words.Contains(lexicon.NounEvent, lexicon.TimedEvent), len(subject) > 0 && c.words.Contains(lexicon.WhenWord):
		return ReportAgenda
	case !hasDate && len(subject) > 0 && c.words.Contains(lexicon.Relative, lexicon.DurableGood):
		return ReportMemory
	}
	return weakTopic
}

// findReportSubject returns the words that narrow a report: "food" in "how much did I spend on food".
func findReportSubject(words token.List) token.List {
	subject := words.RemovePhrases(lexicon.Topic, lexicon.WeakTopic, lexicon.StopWord, lexicon.QuestionOpener, lexicon.QuestionWord, lexicon.QuestionTag,
		lexicon.ReportVerb, lexicon.LookupVerb, lexicon.Self, lexicon.Determiner, lexicon.Preposition, lexicon.Auxiliary,
		lexicon.Copula, lexicon.TrailingFiller, lexicon.Intent, lexicon.PayVerb, lexicon.PaidSuffix)
	return slices.DeleteFunc(subject, func(t token.Token) bool { return !t.IsAlphanumeric() })
}
