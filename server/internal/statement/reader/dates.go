package reader

import (
	"regexp"
	"slices"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/statement/cell"
	"beres/server/internal/statement/table"
	"beres/server/internal/statement/vocabulary"
)

const (
	// Fewer distinct dates can be in sequence by chance.
	minSequenceLength = 5
	// A period describes the rows if it contains at least this share of their dates.
	minPeriodShare = 0.3
	daysPerYear    = 366
)

var (
	dateOrders         = []domain.DateOrder{domain.DateOrderDayFirst, domain.DateOrderMonthFirst}
	dateFormatPatterns = map[domain.DateOrder]*regexp.Regexp{
		domain.DateOrderDayFirst:   regexp.MustCompile(`(?i)\b(dd.?mm|hh.?bb|tgl.bln)`),
		domain.DateOrderMonthFirst: regexp.MustCompile(`(?i)\b(mm.?dd|bb.?hh|bln.tgl)`),
	}
	indonesianDatePattern = regexp.MustCompile(`(?i)tanggal|tgl|waktu`)
)

// dateResolver returns the calendar date of a row, which is invalid if the row has none.
type dateResolver func(cell.Date) civil.Date

// newDateResolver decides the date order and the missing years once for the whole file.
func newDateResolver(entries []*entry, header *table.Header, periods periodsByOrder, options domain.StatementOptions) (dateResolver, error) {
	correctYearFirstDates(entries)
	dates := lo.Uniq(lo.FilterMap(entries, func(entry *entry, _ int) (cell.Date, bool) { return entry.date, entry.skipReason == "" }))
	order := lo.FromPtr(options.DateOrder)
	if order == "" {
		if order = detectDateOrder(dates, getPostingDates(entries), header.GetName(vocabulary.RoleDate), periods); order == "" {
			return nil, domain.Errorf(domain.ErrorCodeAmbiguousDateOrder, "the dates are plausible both day first and month first")
		}
	}
	yearless := lo.Filter(dates, func(date cell.Date, _ int) bool { return date.Year == 0 })
	var covered period
	if len(yearless) > 0 {
		var ok bool
		if options.Year != nil {
			covered = getYearEndingIn(*options.Year, yearless, order)
		} else if covered, ok = findPeriod(yearless, order, periods); !ok {
			return nil, domain.Errorf(domain.ErrorCodeAmbiguousYear, "the dates have no year and no period in the file implies one")
		}
	}
	return func(date cell.Date) civil.Date { return covered.resolveDate(date, order) }, nil
}

// correctYearFirstDates recognizes YY-MM-DD, which parses as one day of the month in many years.
func correctYearFirstDates(entries []*entry) {
	entries = lo.Filter(entries, func(entry *entry, _ int) bool { return entry.date.HasShortYear })
	days := lo.Map(entries, func(entry *entry, _ int) int8 { return entry.date.Day })
	years := lo.Map(entries, func(entry *entry, _ int) int16 { return entry.date.Year })
	if lo.Max(days)-lo.Min(days) > 1 || lo.Max(years)-lo.Min(years) <= 1 {
		return
	}
	for _, entry := range entries {
		date := entry.date
		entry.date = cell.Date{Year: date.Year/100*100 + int16(date.Day), Month: date.Month, Day: int8(date.Year % 100)}
	}
}

// detectDateOrder applies tests from the most to the least reliable, until only one order passes.
// It returns "" if none decides.
func detectDateOrder(dates, postingDates []cell.Date, columnName string, periods periodsByOrder) domain.DateOrder {
	if !lo.SomeBy(dates, func(date cell.Date) bool { return date.IsNumeric && date.Day != date.Month }) {
		return domain.DateOrderDayFirst
	}
	for _, passes := range []func(domain.DateOrder, int) bool{
		func(order domain.DateOrder, _ int) bool {
			return lo.EveryBy(slices.Concat(dates, postingDates), func(date cell.Date) bool { return date.IsValidIn(order) })
		},
		func(order domain.DateOrder, _ int) bool { return dateFormatPatterns[order].MatchString(columnName) },
		func(order domain.DateOrder, _ int) bool {
			return lo.SomeBy(lo.Subset(periods[order], 0, 1), func(candidate period) bool { return countContained(candidate, dates, order) == len(dates) })
		},
		func(order domain.DateOrder, _ int) bool { return isSequence(resolveDates(dates, order)) },
		// Indonesian headers with one month of days, against the same day of several months.
		func(order domain.DateOrder, _ int) bool {
			return order == domain.DateOrderDayFirst && indonesianDatePattern.MatchString(columnName) &&
				lo.EveryBy(dates, func(date cell.Date) bool { return date.Month == dates[0].Month })
		},
	} {
		if orders := lo.Filter(dateOrders, passes); len(orders) == 1 {
			return orders[0]
		}
	}
	return ""
}

func getPostingDates(entries []*entry) []cell.Date {
	return lo.FilterMap(entries, func(entry *entry, _ int) (cell.Date, bool) {
		return cell.ParseDate(entry.record.GetText(vocabulary.RolePostingDate))
	})
}

func resolveDates(dates []cell.Date, order domain.DateOrder) []civil.Date {
	return lo.Map(dates, func(date cell.Date, _ int) civil.Date { return date.Resolve(order, cell.LeapYear) })
}

func isSequence(dates []civil.Date) bool {
	compareDescending := func(a, b civil.Date) int { return b.Compare(a) }
	return len(dates) >= minSequenceLength && lo.EveryBy(dates, civil.Date.IsValid) &&
		(slices.IsSortedFunc(dates, civil.Date.Compare) || slices.IsSortedFunc(dates, compareDescending))
}

func countContained(candidate period, dates []cell.Date, order domain.DateOrder) int {
	return lo.CountBy(dates, func(date cell.Date) bool { return candidate.contains(candidate.resolveDate(date, order)) })
}

// findPeriod fails for a period of over a year, in which a day and month can occur twice.
func findPeriod(dates []cell.Date, order domain.DateOrder, periods periodsByOrder) (period, bool) {
	found, ok := lo.Find(periods[order], func(candidate period) bool {
		return float64(countContained(candidate, dates, order)) >= minPeriodShare*float64(len(dates))
	})
	return found, ok && found.end.DaysSince(found.start) < daysPerYear+postingDelayDays
}

// getYearEndingIn returns the twelve months up to the latest of dates, taken to be in year.
// The latest date is the one before the longest gap in the annual cycle.
func getYearEndingIn(year int, dates []cell.Date, order domain.DateOrder) period {
	days := resolveDates(dates, order)
	slices.SortFunc(days, civil.Date.Compare)
	latest := days[len(days)-1]
	longestGap := days[0].DaysSince(latest) + daysPerYear
	for index, next := range days[1:] {
		if gap := next.DaysSince(days[index]); gap > longestGap {
			latest, longestGap = days[index], gap
		}
	}
	latest.Year = year
	return period{start: latest.AddYears(-1).AddDays(1), end: latest}
}
