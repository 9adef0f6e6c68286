package report

import (
	"context"

	"github.com/samber/lo"

	"beres/server/internal/category"
	"beres/server/internal/domain"
	"beres/server/internal/postgres"
	"beres/server/internal/records"
	"beres/server/internal/textmatch"
	"beres/server/internal/translation"
)

func (b builder) buildSpending(ctx context.Context) ([]section, error) {
	from, to := b.getPeriod(domain.GetMonthRange(b.today))
	transactions, err := records.List[domain.Transaction](ctx, b.tx, postgres.WhereAtLeast("date", from), postgres.WhereAtMost("date", to))
	if err != nil {
		return nil, err
	}
	period := b.FormatPeriod(from, to, b.today)
	if b.query.Subject != "" {
		return b.describeSubjectSpending(transactions, period), nil
	}
	spending := domain.SummarizeSpending(transactions)
	data := translation.Data{"Period": period, "Total": domain.FormatRupiah(spending.TotalMinor)}
	if spending.TotalMinor == 0 {
		return b.buildMessage("report.spending.empty", data), nil
	}
	return b.buildList("report.spending.heading", data, lo.Map(spending.Categories, func(row domain.CategorySpending, _ int) string {
		return formatLine(b.formatCategory(row.Category), domain.FormatRupiah(row.SpentMinor))
	})), nil
}

// describeSubjectSpending reads the subject as a category, else as words of a merchant or description.
func (b builder) describeSubjectSpending(transactions []domain.Transaction, period string) []section {
	subject := shortenTitle(b.query.Subject)
	subjectCategory, isCategory := category.FindByName(b.query.Subject)
	if !isCategory {
		return b.describeSpendingTotal(subject, b.sumSubjectMentions(transactions), period)
	}
	transactions = lo.Filter(transactions, func(transaction domain.Transaction, _ int) bool {
		return lo.FromPtr(transaction.Category) == subjectCategory
	})
	totalMinor := domain.SummarizeSpending(transactions).TotalMinor
	sections := b.describeSpendingTotal(b.formatCategory(subjectCategory), totalMinor, period)
	// A subject such as "bensin" selects a category but means only a part of it.
	if mentionedMinor := b.sumSubjectMentions(transactions); mentionedMinor > 0 && mentionedMinor < totalMinor {
		data := translation.Data{"Subject": subject, "Total": domain.FormatRupiah(mentionedMinor)}
		sections = append(sections, b.buildMessage("report.spending.part", data)...)
	}
	return sections
}

func (b builder) sumSubjectMentions(transactions []domain.Transaction) int64 {
	return domain.SummarizeSpending(textmatch.FindAll(b.query.Subject, transactions, func(transaction domain.Transaction) string {
		return transaction.Description + " " + lo.FromPtr(transaction.Merchant)
	})).TotalMinor
}

func (b builder) describeSpendingTotal(subject string, totalMinor int64, period string) []section {
	messageID := lo.Ternary(totalMinor == 0, "report.spending.subjectEmpty", "report.spending.subjectTotal")
	return b.buildMessage(messageID, translation.Data{"Subject": subject, "Period": period, "Total": domain.FormatRupiah(totalMinor)})
}

// formatCategory adds a suffix to the message id because go-i18n reserves the key "other".
func (b builder) formatCategory(name domain.Category) string {
	return b.Translate("report.category."+string(name)+"Name", nil)
}
