package report

import (
	"cmp"
	"context"
	"slices"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/postgres"
	"beres/server/internal/records"
	"beres/server/internal/translation"
)

func (b builder) buildSavings(ctx context.Context) ([]section, error) {
	goals, deposits, err := listWithChildren[domain.SavingsGoal, domain.SavingsDeposit](ctx, b.tx)
	if err != nil {
		return nil, err
	}
	if len(goals) == 0 {
		return b.buildMessage("report.savings.empty", nil), nil
	}
	goals, notice := filterBySubject(b, goals, func(goal domain.SavingsGoal) string { return goal.Name })
	slices.SortFunc(goals, func(first, second domain.SavingsGoal) int {
		return cmp.Or(domain.CompareOptionalDates(first.Deadline, second.Deadline), cmp.Compare(first.Name, second.Name))
	})
	var totalMinor int64
	var lines []string
	for _, goal := range goals {
		progress := domain.GetSavingsProgress(goal, deposits, b.today)
		totalMinor = domain.SumAmounts(totalMinor, progress.SavedMinor)
		lines = append(lines, b.formatSavingsGoal(goal, progress))
	}
	return append(notice, b.buildList("report.savings.heading", translation.Data{"Total": domain.FormatRupiah(totalMinor)}, lines)...), nil
}

func (b builder) formatSavingsGoal(goal domain.SavingsGoal, progress domain.SavingsProgress) string {
	saved := b.Translate("report.savings.progress", translation.Data{
		"Saved": domain.FormatRupiah(progress.SavedMinor), "Target": domain.FormatRupiah(goal.TargetMinor), "Percent": progress.Percent,
	})
	if progress.MonthlyNeededMinor == 0 || goal.Deadline.Before(b.today) {
		return formatLine(goal.Name, saved)
	}
	return formatLine(goal.Name, saved, b.Translate("report.savings.monthly", translation.Data{
		"Amount": domain.FormatRupiah(progress.MonthlyNeededMinor), "Date": b.FormatDate(*goal.Deadline, b.today),
	}))
}

func (b builder) buildGoals(ctx context.Context) ([]section, error) {
	goals, err := records.List[domain.Goal](ctx, b.tx, whereActive)
	if err != nil {
		return nil, err
	}
	if len(goals) == 0 {
		return b.buildMessage("report.goals.empty", nil), nil
	}
	goals, notice := filterBySubject(b, goals, func(goal domain.Goal) string { return goal.Title })
	slices.SortFunc(goals, func(first, second domain.Goal) int {
		return cmp.Or(domain.CompareOptionalDates(first.Deadline, second.Deadline), cmp.Compare(first.Title, second.Title))
	})
	lines, err := lo.MapErr(goals, func(goal domain.Goal, _ int) (string, error) {
		tasks, err := records.List[domain.Item](ctx, b.tx, postgres.WhereEqual("goal_id", goal.ID))
		return b.formatGoal(goal, domain.GetGoalProgress(goal.ID, tasks)), err
	})
	return append(notice, b.buildList("report.goals.heading", nil, lines)...), err
}

func (b builder) formatGoal(goal domain.Goal, progress domain.GoalProgress) string {
	tasks := b.Translate("report.goals.noTasks", nil)
	if progress.TotalCount > 0 {
		tasks = b.Translate("report.goals.progress", translation.Data{"Done": progress.DoneCount, "Count": progress.TotalCount, "Percent": progress.Percent})
	}
	return formatLine(goal.Title, tasks, b.formatDeadline(goal.Deadline))
}

func (b builder) formatDeadline(deadline *civil.Date) string {
	if deadline == nil {
		return ""
	}
	return b.Translate("report.deadline", translation.Data{"Day": b.FormatDay(*deadline, b.today)})
}
