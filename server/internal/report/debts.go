package report

import (
	"context"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/postgres"
	"beres/server/internal/records"
	"beres/server/internal/textmatch"
	"beres/server/internal/translation"
)

// buildUnpaidBills lists what is unpaid up to the end of the period, earlier months included.
func (b builder) buildUnpaidBills(ctx context.Context) ([]section, error) {
	bills, payments, err := listWithChildren[domain.Bill, domain.BillPayment](ctx, b.tx)
	if err != nil {
		return nil, err
	}
	if len(bills) == 0 {
		return b.buildMessage("report.bills.empty", nil), nil
	}
	bills, notice := filterBySubject(b, bills, func(bill domain.Bill) string { return bill.Name })
	_, monthEnd := domain.GetMonthRange(b.today)
	_, lastDate := b.getPeriod(b.today, b.today.AddDays(max(monthEnd.DaysSince(b.today), domain.BillDueWindowDays)))
	periods := domain.ListUnpaidBillPeriods(bills, payments, lastDate, b.today)
	if len(periods) == 0 {
		isFiltered := b.query.Subject != "" && notice == nil
		messageID := lo.Ternary(isFiltered, "report.bills.subjectPaid", "report.bills.allPaid")
		data := translation.Data{"Subject": shortenTitle(b.query.Subject), "Date": b.FormatDate(lastDate, b.today)}
		return append(notice, b.buildMessage(messageID, data)...), nil
	}
	total := formatTotal(periods, func(period domain.BillPeriod) int64 { return period.Bill.AmountMinor })
	return append(notice, b.buildList("report.bills.heading", translation.Data{"Total": total}, b.formatBills(periods))...), nil
}

func (b builder) buildReceivables(ctx context.Context) ([]section, error) {
	receivables, repayments, err := listWithChildren[domain.Receivable, domain.Repayment](ctx, b.tx, whereUnsettled)
	if err != nil {
		return nil, err
	}
	emptyMessageID := "report.receivables.empty"
	if b.query.Subject != "" {
		entries, err := records.List[domain.MemoryEntry](ctx, b.tx, postgres.WhereEqual("kind", domain.MemoryKindPerson))
		if err != nil {
			return nil, err
		}
		receivables = textmatch.FindReceivables(b.query.Subject, receivables, entries)
		emptyMessageID = "report.receivables.subjectEmpty"
	}
	balances := domain.ListOpenReceivables(receivables, repayments)
	if len(balances) == 0 {
		return b.buildMessage(emptyMessageID, translation.Data{"Subject": shortenTitle(b.query.Subject)}), nil
	}
	total := formatTotal(balances, func(balance domain.ReceivableBalance) int64 { return balance.BalanceMinor })
	return b.buildList("report.receivables.heading", translation.Data{"Total": total}, b.formatReceivables(balances)), nil
}

func formatTotal[T any](rows []T, getAmount func(T) int64) string {
	return domain.FormatRupiah(domain.SumAmounts(lo.Map(rows, func(row T, _ int) int64 { return getAmount(row) })...))
}

func (b builder) formatBills(periods []domain.BillPeriod) []string {
	return lo.Map(periods, func(period domain.BillPeriod, _ int) string {
		return formatLine(period.Bill.Name, domain.FormatRupiah(period.Bill.AmountMinor), b.formatDueDate(&period.DueDate))
	})
}

func (b builder) formatReceivables(balances []domain.ReceivableBalance) []string {
	return lo.Map(balances, func(balance domain.ReceivableBalance, _ int) string {
		receivable := balance.Receivable
		return formatLine(receivable.PersonName, domain.FormatRupiah(balance.BalanceMinor), shortenTitle(receivable.Purpose), b.formatDueDate(receivable.DueDate))
	})
}

func (b builder) formatDueDate(dueDate *civil.Date) string {
	if dueDate == nil {
		return ""
	}
	messageID := lo.Ternary(dueDate.Before(b.today), "report.overdueSince", "report.due")
	return b.Translate(messageID, translation.Data{"Day": b.FormatDay(*dueDate, b.today)})
}
