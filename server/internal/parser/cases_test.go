package parser_test

import (
	"encoding/json"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"
	"time"
	"unicode"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/internal/parser"
)

// minWordOverlap is the Dice coefficient from which two titles count as equal.
const minWordOverlap = 0.8

// labelledCase is one line of testdata/*.jsonl. The messages are model-written and model-labelled.
type labelledCase struct {
	ID       string
	Now      time.Time
	TimeZone string
	Text     string
	Items    []parser.Item
}

func readCases(tb testing.TB) []labelledCase {
	tb.Helper()
	paths, err := filepath.Glob("testdata/*.jsonl")
	require.NoError(tb, err)
	require.NotEmpty(tb, paths)
	var cases []labelledCase
	for _, path := range paths {
		content, err := os.ReadFile(path)
		require.NoError(tb, err)
		for line := range strings.Lines(string(content)) {
			var testCase labelledCase
			require.NoError(tb, json.Unmarshal([]byte(line), &testCase))
			testCase.Now = testCase.Now.In(lo.Must(time.LoadLocation(testCase.TimeZone)))
			cases = append(cases, testCase)
		}
	}
	return cases
}

func hasSimilarWords(expected, actual string) bool {
	splitWords := func(text string) []string {
		return lo.Uniq(strings.FieldsFunc(strings.ToLower(text), func(r rune) bool { return !unicode.IsLetter(r) && !unicode.IsNumber(r) }))
	}
	expectedWords, actualWords := splitWords(expected), splitWords(actual)
	return float64(2*len(lo.Intersect(expectedWords, actualWords))) >= minWordOverlap*float64(len(expectedWords)+len(actualWords))
}

// selectExactFields returns the labelled fields that are compared for equality.
func selectExactFields(item parser.Item) parser.Item {
	item.DueAt, item.EndAt = item.DueAt.UTC(), item.EndAt.UTC()
	item.Title, item.Notes, item.Facts, item.RepeatDay, item.Warnings = "", "", "", 0, nil
	return item
}

func matchItem(expected, actual parser.Item) bool {
	isTitleLabelled := expected.Type != parser.TypeReceivable
	return assert.ObjectsAreEqual(selectExactFields(expected), selectExactFields(actual)) &&
		(!isTitleLabelled || hasSimilarWords(expected.Title, actual.Title)) && hasSimilarWords(expected.Facts, actual.Facts)
}

// knownMismatches are the cases that the parser deliberately reads differently. docs/parser.md says how.
var knownMismatches = []string{"batch1-033", "batch1-092", "batch2-036", "batch2-078", "batch4-085", "batch5-075"}

func TestLabelledCases(t *testing.T) {
	for _, testCase := range readCases(t) {
		t.Run(testCase.ID, func(t *testing.T) {
			actual := parser.Parse(testCase.Text, testCase.Now).Items

			assert.Equal(t, !slices.Contains(knownMismatches, testCase.ID), slices.EqualFunc(testCase.Items, actual, matchItem),
				"text %q\nexpected %+v\nactual   %+v", testCase.Text, testCase.Items, actual)
		})
	}
}
