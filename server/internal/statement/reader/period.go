package reader

import (
	"regexp"
	"slices"
	"strconv"
	"strings"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/statement/cell"
	"beres/server/internal/statement/table"
	"beres/server/internal/statement/vocabulary"
)

const (
	// How far back the rows of a statement can go from its closing date, and from its print date.
	billingCycleDays = 62
	printDelayDays   = 364
	// A card purchase can precede the period in which it is posted by this long.
	postingDelayDays = 7
	maxOverrunDays   = 45
	// maxPeriodLineCount is how many lines are searched for a period that has no label.
	maxPeriodLineCount = 100
	maxPeriodCount     = 20
)

var (
	dayRangePattern  = regexp.MustCompile(`\b\d\d? ?[-–] ?\d\d? \pL+ 20\d\d`)
	monthYearPattern = regexp.MustCompile(`(?i)\b([a-z]{3,9})[-/ ]+(20\d\d)\b`)
)

// period is a span of days, with both ends included, in which a statement's rows are expected.
type period struct {
	start, end civil.Date
}

func (p period) contains(date civil.Date) bool {
	return date.IsValid() && !date.Before(p.start) && !date.After(p.end)
}

// resolveDate completes a date without a year. A row can be months older than the period, as an
// instalment is, but only a little newer.
func (p period) resolveDate(date cell.Date, order domain.DateOrder) civil.Date {
	if date.Year != 0 {
		return date.Resolve(order, 0)
	}
	latest := p.end.AddDays(min(maxOverrunDays, max(printDelayDays-p.end.DaysSince(p.start), 0)))
	if resolved := date.Resolve(order, latest.Year); !resolved.After(latest) {
		return resolved
	}
	return date.Resolve(order, latest.Year-1)
}

type periodsByOrder map[domain.DateOrder][]period

// findPeriods puts the preamble first, since the notes under a table can advertise other periods.
func findPeriods(preamble, all notes) periodsByOrder {
	return lo.SliceToMap(dateOrders, func(order domain.DateOrder) (domain.DateOrder, []period) {
		return order, lo.Uniq(slices.Concat(all.getHeadingPeriods(), preamble.getPeriods(order), all.getPeriods(order)))
	})
}

// getHeadingPeriods returns the span of the month headings, if there are several.
func (n notes) getHeadingPeriods() []period {
	months := lo.Uniq(lo.FilterMap(n.lines, func(line table.Line, index int) (period, bool) {
		month, ok := parseMonthRange(line.GetText(), index)
		return month, ok && len(strings.Fields(line.GetText())) == 2
	}))
	if len(months) < 2 {
		return nil
	}
	slices.SortFunc(months, func(a, b period) int { return a.end.Compare(b.end) })
	return []period{{start: months[0].start, end: months[len(months)-1].end}}
}

// getPeriods returns the periods that the notes state or imply under order, the most reliable first.
func (n notes) getPeriods(order domain.DateOrder) []period {
	lines := lo.Map(n.lines[:min(len(n.lines), maxPeriodLineCount)], func(line table.Line, _ int) string { return line.GetText() })
	labelled := lo.FlatMap(n.fields[vocabulary.LabelPeriod], func(occurrence field, _ int) []string {
		return lo.Ternary(occurrence.isAtStart, append(occurrence.getValues(), strings.Join(occurrence.right, " - ")), nil)
	})
	findRange := func(text string, _ int) (period, bool) { return parseDateRange(text, order) }
	periods := lo.Uniq(slices.Concat(
		lo.FilterMap(labelled, findRange),
		lo.FilterMap(labelled, parseMonthRange),
		n.getPeriodsEndingAt(vocabulary.LabelStatementDate, order, billingCycleDays),
		lo.FilterMap(lines, findRange),
		lo.FilterMap(lo.Filter(lines, func(text string, _ int) bool {
			return len(cell.FindDates(text)) == 0 || dayRangePattern.MatchString(text)
		}), parseMonthRange),
		n.getPeriodsEndingAt(vocabulary.LabelStatementDate, order, printDelayDays),
		n.getPeriodsEndingAt(vocabulary.LabelPrintDate, order, printDelayDays),
	))
	return periods[:min(len(periods), maxPeriodCount)]
}

func (n notes) getPeriodsEndingAt(label vocabulary.Label, order domain.DateOrder, dayCount int) []period {
	return lo.FilterMap(n.fields[label], func(occurrence field, _ int) (period, bool) {
		date, ok := lo.Find(cell.FindDates(strings.Join(occurrence.getValues(), " | ")), func(date cell.Date) bool { return date.Year != 0 })
		end := date.Resolve(getValidOrder(date, order), 0)
		return period{start: end.AddDays(-dayCount), end: end}, ok && end.IsValid()
	})
}

// getValidOrder returns the other order if date is invalid under preferred: a statement's notes can
// differ from its rows.
func getValidOrder(date cell.Date, preferred domain.DateOrder) domain.DateOrder {
	return lo.FindOrElse(append([]domain.DateOrder{preferred}, dateOrders...), preferred, date.IsValidIn)
}

// parseDateRange reads "01/12/2025 - 14/01/2026" and "18 Des - 14 Jan 2026".
func parseDateRange(text string, order domain.DateOrder) (period, bool) {
	dates := cell.FindDates(text)
	if len(dates) < 2 || dates[1].Year == 0 {
		return period{}, false
	}
	order = getValidOrder(dates[0], getValidOrder(dates[1], order))
	end := dates[1].Resolve(order, 0)
	start := dates[0].Resolve(order, end.Year)
	if start.After(end) {
		start = dates[0].Resolve(order, end.Year-1)
	}
	return period{start: start.AddDays(-postingDelayDays), end: end}, start.IsValid() && end.IsValid() && !start.After(end)
}

// parseMonthRange reads "Agustus 2026", "1 - 31 Agustus 2026" and "Des 2025 - Jan 2026".
func parseMonthRange(text string, _ int) (period, bool) {
	months := lo.FilterMap(monthYearPattern.FindAllStringSubmatch(text, -1), func(match []string, _ int) (civil.Date, bool) {
		date := civil.Date{Year: lo.Must(strconv.Atoi(match[2])), Month: cell.ParseMonth(match[1]), Day: 1}
		return date, date.IsValid()
	})
	if len(months) == 0 {
		return period{}, false
	}
	return period{start: months[0].AddDays(-postingDelayDays), end: months[len(months)-1].AddMonths(1).AddDays(-1)}, true
}
