package llm

import (
	"encoding/json"
	"strings"

	"github.com/go-playground/validator/v10"

	"beres/server/internal/parser"
)

// validate holds the bounds that the providers' schemas cannot express.
var validate = newValidator()

func newValidator() *validator.Validate {
	const amountRule, dayRule, nameRule = "min=0,max=100000000000000", "min=0,max=31", "max=200"
	v := validator.New()
	v.RegisterStructValidationMapRules(map[string]string{"Items": "required,dive", "Updates": "dive"}, parser.Result{})
	v.RegisterStructValidationMapRules(map[string]string{
		"Title": nameRule, "PersonName": nameRule, "Notes": "max=2000", "Facts": "max=1000",
		"AmountMinor": amountRule, "DueDay": dayRule, "RepeatDay": dayRule,
	}, parser.Item{})
	v.RegisterStructValidationMapRules(map[string]string{"Subject": "required," + nameRule, "AmountMinor": amountRule}, parser.Update{})
	v.RegisterStructValidationMapRules(map[string]string{"Subject": nameRule}, parser.Report{})
	return v
}

// decodeReply returns a bare ErrInvalidReply, because the cause would quote the user's text.
func decodeReply(reply string) (parser.Result, error) {
	var result parser.Result
	if json.Unmarshal([]byte(reply), &result) != nil || !normalizeResult(&result) || validate.Struct(result) != nil {
		return parser.Result{}, ErrInvalidReply
	}
	return result, nil
}

// normalizeEnum replaces value with the option that it equals ignoring case, which Claude can vary.
// It reports whether there is such an option.
func normalizeEnum[T ~string](value *T, options ...T) bool {
	for _, option := range options {
		if strings.EqualFold(string(*value), string(option)) {
			*value = option
			return true
		}
	}
	return false
}

// normalizeResult reports whether result has known enum values and the fields that they require.
func normalizeResult(result *parser.Result) bool {
	isValid := normalizeEnum(&result.SmallTalk, "", parser.SmallTalkGreeting, parser.SmallTalkThanks)
	for index := range result.Items {
		isValid = isValid && normalizeItem(&result.Items[index])
	}
	for index := range result.Updates {
		isValid = isValid && normalizeUpdate(&result.Updates[index])
	}
	return isValid && (result.Report == nil || normalizeEnum(&result.Report.Kind,
		parser.ReportAgenda, parser.ReportOverdue, parser.ReportUnpaidBills, parser.ReportReceivables, parser.ReportSpending,
		parser.ReportSavings, parser.ReportGoals, parser.ReportGroceries, parser.ReportMemory, parser.ReportUnknown))
}

func normalizeItem(item *parser.Item) bool {
	item.Title, item.PersonName = strings.TrimSpace(item.Title), strings.TrimSpace(item.PersonName)
	isValid := normalizeEnum(&item.Type,
		parser.TypeTask, parser.TypeGrocery, parser.TypeAppointment, parser.TypeExpense, parser.TypeBill, parser.TypeReceivable,
		parser.TypeSavingsGoal, parser.TypeSavingsDeposit, parser.TypeGoal, parser.TypeMemory, parser.TypeRoutine)
	isValid = isValid && normalizeEnum(&item.Repeat,
		"", parser.RepeatDaily, parser.RepeatWeekdays, parser.RepeatWeekly, parser.RepeatMonthly, parser.RepeatYearly)
	for index := range item.Warnings {
		isValid = isValid && normalizeEnum(&item.Warnings[index], parser.WarningUnsupportedRepeat, parser.WarningImpossibleDate)
	}
	return isValid && hasRequiredFields(*item)
}

func hasRequiredFields(item parser.Item) bool {
	switch item.Type {
	case parser.TypeExpense, parser.TypeBill, parser.TypeSavingsGoal, parser.TypeSavingsDeposit:
		return item.AmountMinor > 0
	case parser.TypeReceivable:
		return item.AmountMinor > 0 && item.PersonName != ""
	case parser.TypeMemory:
		return item.Facts != ""
	default:
		return true
	}
}

func normalizeUpdate(update *parser.Update) bool {
	// The schema has no fallback, so one in a reply would bypass validation.
	update.Fallback = nil
	isValid := normalizeEnum(&update.Action,
		parser.ActionPayBill, parser.ActionRepay, parser.ActionComplete, parser.ActionReschedule, parser.ActionCancel)
	return isValid && (update.Action != parser.ActionReschedule || !update.Date.IsZero() || update.Time != nil)
}
