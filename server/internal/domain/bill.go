package domain

import (
	"slices"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
)

const (
	// BillDueWindowDays is the number of days before its due date from which a bill counts as due.
	BillDueWindowDays = 3
	// maxBillMonths bounds the work for a bill whose StartMonth is far in the past.
	maxBillMonths = 120
)

// BillStatus is the state of one month of a bill.
type BillStatus string

// The bill statuses. BillStatusDue is today or within BillDueWindowDays.
const (
	BillStatusPaid     BillStatus = "paid"
	BillStatusOverdue  BillStatus = "overdue"
	BillStatusDue      BillStatus = "due"
	BillStatusUpcoming BillStatus = "upcoming"
)

// BillPeriod is one month of a bill.
type BillPeriod struct {
	Bill    Bill
	Month   CalendarMonth
	DueDate civil.Date
	Status  BillStatus
}

// GetBillStartMonth returns the first month whose due date is not past, so that a new bill is never overdue.
func GetBillStartMonth(dueDay int, today civil.Date) CalendarMonth {
	if shiftMonth(today, 0, dueDay).Before(today) {
		return GetMonth(shiftMonth(today, 1, dueDay))
	}
	return GetMonth(today)
}

// NewBillPayment derives the payment's ID, so that paying one month twice creates one record.
func NewBillPayment(billID ID, month CalendarMonth, now time.Time) BillPayment {
	return BillPayment{ID: uuid.NewSHA1(billID, []byte(month)), BillID: billID, Month: month, CreatedAt: now}
}

func (r Bill) getStartDate() civil.Date {
	start, _ := time.Parse(monthLayout, r.StartMonth) // The API schema validates the format.
	return civil.DateOf(start)
}

// listPeriods returns the periods from StartMonth to the month of lastDate, oldest first.
func (r Bill) listPeriods(payments []BillPayment, lastDate, today civil.Date) []BillPeriod {
	isMonthPaid := map[CalendarMonth]bool{}
	for _, payment := range payments {
		if payment.BillID == r.ID && payment.DeletedAt == nil {
			isMonthPaid[payment.Month] = true
		}
	}
	var periods []BillPeriod
	monthCount := min(countMonthsBetween(r.getStartDate(), lastDate)+1, maxBillMonths)
	for index := range monthCount {
		dueDate := shiftMonth(lastDate, index+1-monthCount, r.DueDay)
		period := BillPeriod{Bill: r, Month: GetMonth(dueDate), DueDate: dueDate, Status: BillStatusUpcoming}
		switch {
		case isMonthPaid[period.Month]:
			period.Status = BillStatusPaid
		case dueDate.Before(today):
			period.Status = BillStatusOverdue
		case dueDate.DaysSince(today) <= BillDueWindowDays:
			period.Status = BillStatusDue
		}
		periods = append(periods, period)
	}
	return periods
}

// ListUnpaidBillPeriods returns the unpaid periods due on or before lastDate, sorted by due date.
func ListUnpaidBillPeriods(bills []Bill, payments []BillPayment, lastDate, today civil.Date) []BillPeriod {
	var unpaid []BillPeriod
	for _, bill := range bills {
		if bill.DeletedAt != nil {
			continue
		}
		for _, period := range bill.listPeriods(payments, lastDate, today) {
			if period.Status != BillStatusPaid && !period.DueDate.After(lastDate) {
				unpaid = append(unpaid, period)
			}
		}
	}
	slices.SortStableFunc(unpaid, func(a, b BillPeriod) int { return a.DueDate.Compare(b.DueDate) })
	return unpaid
}

// GetCurrentBillPeriod returns the period that a payment applies to: the oldest unpaid one, else
// the latest. Next month counts once it is within BillDueWindowDays.
func GetCurrentBillPeriod(bill Bill, payments []BillPayment, today civil.Date) BillPeriod {
	lastDate := today
	if nextDueDate := shiftMonth(today, 1, bill.DueDay); nextDueDate.DaysSince(today) <= BillDueWindowDays {
		lastDate = nextDueDate
	}
	periods := bill.listPeriods(payments, getLaterDate(lastDate, bill.getStartDate()), today)
	for _, period := range periods {
		if period.Status != BillStatusPaid {
			return period
		}
	}
	return periods[len(periods)-1]
}
