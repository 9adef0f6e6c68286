package parser_test

import (
	"encoding/json"
	"slices"
	"strings"
	"testing"
	"time"
	"unicode/utf16"
	"unicode/utf8"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/internal/parser"
)

// schemas lists the JSON fields of each item type besides type, title, notes and warnings.
var schemas = map[parser.ItemType]struct{ required, optional []string }{
	parser.TypeTask:           {optional: []string{"dueAt", "dueDate", "repeat", "repeatDay"}},
	parser.TypeGrocery:        {optional: []string{"dueAt", "dueDate", "repeat", "repeatDay"}},
	parser.TypeAppointment:    {optional: []string{"dueAt", "dueDate", "endAt", "repeat", "repeatDay"}},
	parser.TypeExpense:        {required: []string{"amountMinor", "transactionDate"}},
	parser.TypeBill:           {required: []string{"amountMinor"}, optional: []string{"dueDay"}},
	parser.TypeReceivable:     {required: []string{"amountMinor", "personName"}, optional: []string{"dueDate"}},
	parser.TypeSavingsGoal:    {required: []string{"amountMinor"}, optional: []string{"dueDate"}},
	parser.TypeSavingsDeposit: {required: []string{"amountMinor"}},
	parser.TypeGoal:           {optional: []string{"dueDate"}},
	parser.TypeMemory:         {required: []string{"facts"}},
	parser.TypeRoutine:        {required: []string{"dueAt", "repeat"}, optional: []string{"repeatDay"}},
}

func assertFitsSchema(t *testing.T, item parser.Item) {
	t.Helper()
	encoded, err := json.Marshal(item)
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(encoded, &parser.Item{}), "every date is valid")
	var fields map[string]json.RawMessage
	require.NoError(t, json.Unmarshal(encoded, &fields))

	schema, isKnownType := schemas[item.Type]
	require.True(t, isKnownType, "type %q", item.Type)
	assert.Subset(t, lo.Keys(fields), schema.required)
	assert.Subset(t, slices.Concat(schema.required, schema.optional, []string{"type", "title", "notes", "warnings"}), lo.Keys(fields))
	assert.True(t, item.Title != "" || item.Type == parser.TypeReceivable, "title is empty")
	assert.LessOrEqual(t, len(utf16.Encode([]rune(item.Title))), 200)
	assert.True(t, utf8.ValidString(item.Title) && !strings.ContainsRune(item.Title, 0), "title %q", item.Title)
	assert.True(t, item.DueAt.IsZero() || item.DueDate.IsZero(), "both dueAt and dueDate are set")
	assert.True(t, item.Repeat == "" || !item.DueAt.IsZero() || !item.DueDate.IsZero(), "repeat has no first occurrence")
	assert.True(t, item.EndAt.IsZero() || !item.DueAt.IsZero() && item.EndAt.After(item.DueAt), "endAt is not after dueAt")
	assert.GreaterOrEqual(t, item.AmountMinor, int64(0))
	assert.True(t, item.DueDay >= 0 && item.DueDay <= 31, "dueDay %d", item.DueDay)
}

func FuzzParse(f *testing.F) {
	for index, testCase := range readCases(f) {
		f.Add(testCase.Text, uint16(index*37))
	}
	f.Add("\x00\xff beli \u202e 9999999999999999999jt jam 24.59-24.00 tgl 99/99", uint16(0))
	f.Fuzz(func(t *testing.T, text string, hourOffset uint16) {
		actual := parser.Parse(text, monday.Add(time.Duration(hourOffset)*time.Hour))

		require.NotNil(t, actual.Items)
		for _, item := range actual.Items {
			assertFitsSchema(t, item)
		}
		for _, update := range actual.Updates {
			assert.NotEmpty(t, update.Subject)
			if isCancellationByTime := update.Action == parser.ActionCancel && update.Time != nil; !isCancellationByTime {
				assertFitsSchema(t, *update.Fallback)
			}
		}
	})
}
