package parser_test

import (
	"encoding/json"
	"math/rand/v2"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"beres/server/internal/parser"
)

// generateMessages splices the words of two labelled messages, which reaches rules that byte mutation rarely does.
func generateMessages(t *testing.T) [][]string {
	t.Helper()
	cases, random := readCases(t), rand.New(rand.NewPCG(1, 2))
	pickWords := func() []string {
		words := strings.Split(cases[random.IntN(len(cases))].Text, " ")
		start := random.IntN(len(words))
		return words[start : start+1+random.IntN(len(words)-start)]
	}
	return lo.Times(3000, func(int) []string { return slices.Concat(pickWords(), pickWords()) })
}

func TestSplicedMessagesFitTheSchema(t *testing.T) {
	for _, words := range generateMessages(t) {
		for _, item := range parser.Parse(strings.Join(words, " "), monday).Items {
			assertFitsSchema(t, item)
		}
		if t.Failed() {
			t.Fatalf("words %q", words)
		}
	}
}

func TestConcurrentCallsShareNoState(t *testing.T) {
	cases := readCases(t)
	parseAll := func() []parser.Result {
		return lo.Map(cases, func(testCase labelledCase, _ int) parser.Result { return parser.Parse(testCase.Text, testCase.Now) })
	}
	expected := lo.Must(json.Marshal(parseAll()))

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { assert.Equal(t, expected, lo.Must(json.Marshal(parseAll()))) })
	}
	group.Wait()
}

func TestUnknownWordIsNeverLost(t *testing.T) {
	const unknownWord = "zorblat"
	for index, words := range generateMessages(t) {
		text := strings.Join(slices.Insert(words, index%(len(words)+1), unknownWord), " ")

		actual := parser.Parse(text, monday)

		if actual.Report == nil && len(actual.Items) > 0 {
			assert.Contains(t, string(lo.Must(json.Marshal(actual))), unknownWord, text)
		}
	}
}
