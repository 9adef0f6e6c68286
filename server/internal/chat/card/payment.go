package card

import (
	"cmp"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/parser"
	"beres/server/internal/textmatch"
)

// findBillPeriods returns the month that a payment applies to for each bill that subject names.
func (b *builder) findBillPeriods(subject string) ([]domain.BillPeriod, error) {
	bills, err := b.listBills()
	bills = textmatch.FindBest(subject, bills, func(bill domain.Bill) string { return bill.Name })
	if err != nil || len(bills) == 0 {
		return nil, err
	}
	payments, err := b.listBillPayments()
	periods := lo.Map(bills, func(bill domain.Bill, _ int) domain.BillPeriod {
		return domain.GetCurrentBillPeriod(bill, payments, b.today)
	})
	slices.SortStableFunc(periods, func(first, second domain.BillPeriod) int { return first.DueDate.Compare(second.DueDate) })
	return periods, err
}

// addPaymentCard adds a card that pays one of the unpaid periods, and reports whether there are any.
func (b *builder) addPaymentCard(periods []domain.BillPeriod) bool {
	unpaid := lo.Reject(periods, func(period domain.BillPeriod, _ int) bool { return period.Status == domain.BillStatusPaid })
	addCard(b, unpaid, func(period domain.BillPeriod) option {
		return option{record: domain.NewBillPayment(period.Bill.ID, period.Month, b.now)}
	})
	return len(unpaid) > 0
}

func (b *builder) payBill(update parser.Update) (bool, error) {
	periods, err := b.findBillPeriods(update.Subject)
	if err != nil || len(periods) == 0 {
		return false, err
	}
	if !b.addPaymentCard(periods) {
		b.addNotice("chat.alreadyPaid", periods[0].Bill.Name)
	}
	return true, nil
}

// completePaymentTask ranks the task "bayar kos" above "cari kos". The matcher treats "pay" as a synonym.
func (b *builder) completePaymentTask(update parser.Update) (bool, error) {
	update.Subject = "bayar " + update.Subject
	return b.completeItem(update)
}

func (b *builder) findOpenReceivables(subject string) ([]domain.ReceivableBalance, error) {
	receivables, err := b.listReceivables()
	if err != nil || len(receivables) == 0 {
		return nil, err
	}
	repayments, err := b.listRepayments()
	if err != nil {
		return nil, err
	}
	entries, err := b.listMemoryEntries()
	return domain.ListOpenReceivables(textmatch.FindReceivables(subject, receivables, entries), repayments), err
}

// repayReceivable adds a card for each loan if one person repays all of them. Otherwise the user
// chooses the loan.
func (b *builder) repayReceivable(update parser.Update) (bool, error) {
	balances, err := b.findOpenReceivables(update.Subject)
	if err != nil || len(balances) == 0 {
		return false, err
	}
	if isFullRepayment(balances, update.AmountMinor) {
		for _, balance := range balances {
			b.addCreateCard(b.buildRepayment(uuid.New(), balance, balance.BalanceMinor))
		}
		return true, nil
	}
	// The choices share an id, so two devices that choose differently still save one repayment.
	id := uuid.New()
	addCard(b, balances, func(balance domain.ReceivableBalance) option {
		return option{record: b.buildRepayment(id, balance, cmp.Or(update.AmountMinor, balance.BalanceMinor))}
	})
	return true, nil
}

func isFullRepayment(balances []domain.ReceivableBalance, amountMinor int64) bool {
	var totalMinor int64
	for _, balance := range balances {
		if !strings.EqualFold(balance.Receivable.PersonName, balances[0].Receivable.PersonName) {
			return false
		}
		totalMinor = domain.SumAmounts(totalMinor, balance.BalanceMinor)
	}
	return amountMinor == 0 || amountMinor == totalMinor
}

func (b *builder) buildRepayment(id uuid.UUID, balance domain.ReceivableBalance, amountMinor int64) domain.Repayment {
	return domain.Repayment{ID: id, ReceivableID: balance.Receivable.ID, Date: b.today, AmountMinor: amountMinor, CreatedAt: b.now}
}
