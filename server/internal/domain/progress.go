package domain

import (
	"cloud.google.com/go/civil"
	"github.com/samber/lo"
)

// GoalProgress counts the tasks of a goal.
type GoalProgress struct {
	DoneCount  int
	TotalCount int
	Percent    int
}

// SavingsProgress is the state of a savings goal.
type SavingsProgress struct {
	SavedMinor     int64
	RemainingMinor int64
	Percent        int
	// MonthlyNeededMinor is zero when there is no deadline or the target is reached.
	MonthlyNeededMinor int64
}

// getPercent returns 0 to 100. It rounds down, so that 100 means complete.
func getPercent(part, total int64) int {
	if total <= 0 {
		return 0
	}
	return int(max(0, min(part, total)) * 100 / total)
}

// GetGoalProgress ignores cancelled tasks. A series counts once, and is done when it has no open occurrence.
func GetGoalProgress(goalID ID, items []Item) GoalProgress {
	isSeriesOpen := map[ID]bool{}
	for _, item := range items {
		if item.GoalID == nil || *item.GoalID != goalID || item.Status == ItemStatusCancelled || item.DeletedAt != nil {
			continue
		}
		seriesID := item.ID
		if item.Recurrence != nil {
			seriesID = item.Recurrence.SeriesID
		}
		isSeriesOpen[seriesID] = isSeriesOpen[seriesID] || item.IsOpen()
	}
	doneCount, totalCount := lo.Count(lo.Values(isSeriesOpen), false), len(isSeriesOpen)
	return GoalProgress{DoneCount: doneCount, TotalCount: totalCount, Percent: getPercent(int64(doneCount), int64(totalCount))}
}

// GetSavingsProgress sums the deposits that belong to goal.
func GetSavingsProgress(goal SavingsGoal, deposits []SavingsDeposit, today civil.Date) SavingsProgress {
	var progress SavingsProgress
	for _, deposit := range deposits {
		if deposit.SavingsGoalID == goal.ID && deposit.DeletedAt == nil {
			progress.SavedMinor = SumAmounts(progress.SavedMinor, deposit.AmountMinor)
		}
	}
	progress.RemainingMinor = max(0, SumAmounts(goal.TargetMinor, -progress.SavedMinor))
	progress.Percent = getPercent(progress.SavedMinor, goal.TargetMinor)
	if goal.Deadline != nil {
		progress.MonthlyNeededMinor = getInstallment(progress.RemainingMinor, countMonthsLeft(today, *goal.Deadline))
	}
	return progress
}

// countMonthsLeft counts a partial month as a month. A past deadline leaves one.
func countMonthsLeft(today, deadline civil.Date) int {
	monthCount := countMonthsBetween(today, deadline)
	if deadline.Day > today.Day {
		monthCount++
	}
	return max(1, monthCount)
}

// getInstallment returns the whole-rupiah installment of which count cover amountMinor.
func getInstallment(amountMinor int64, count int) int64 {
	divisor := int64(count) * MinorUnitsPerRupiah
	return SumAmounts(amountMinor, divisor-1) / divisor * MinorUnitsPerRupiah
}
