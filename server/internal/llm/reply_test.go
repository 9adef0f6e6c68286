package llm_test

import (
	"encoding/json"
	"fmt"
	"os"
	"strings"
	"testing"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/internal/domain"
	"beres/server/internal/llm"
	"beres/server/internal/llm/llmtest"
	"beres/server/internal/parser"
)

func parseReply(t *testing.T, text string) (parser.Result, error) {
	return parseInput(t, llmtest.Start(t, llmtest.NewReply(openRouter, text)), openRouter)
}

func TestIncompleteReplyIsRetriedOnceAndThenFails(t *testing.T) {
	// The text is valid, so only the finish reason can fail these replies.
	replaceReason := func(provider domain.AiProvider, reason string) string {
		quoted := `"` + reason + `"`
		return strings.NewReplacer(`"STOP"`, quoted, `"end_turn"`, quoted, `"stop"`, quoted).Replace(llmtest.NewReply(provider, milkReply).Body)
	}
	for provider, bodies := range map[domain.AiProvider]map[string]string{
		gemini: {
			"truncated":      replaceReason(gemini, "MAX_TOKENS"),
			"safety":         replaceReason(gemini, "SAFETY"),
			"prohibited":     replaceReason(gemini, "PROHIBITED_CONTENT"),
			"personal data":  replaceReason(gemini, "SPII"),
			"recitation":     replaceReason(gemini, "RECITATION"),
			"blocked prompt": `{"promptFeedback":{"blockReason":"SAFETY"}}`,
			"no candidates":  `{}`,
			"no parts":       `{"candidates":[{"content":{"role":"model"},"finishReason":"STOP"}]}`,
		},
		claude: {
			"truncated":     replaceReason(claude, "max_tokens"),
			"refused":       replaceReason(claude, "refusal"),
			"no content":    `{"type":"message","content":[],"stop_reason":"end_turn"}`,
			"only thinking": `{"type":"message","content":[{"type":"thinking","thinking":"{}"}],"stop_reason":"end_turn"}`,
		},
		openRouter: {
			"truncated":  replaceReason(openRouter, "length"),
			"refused":    `{"choices":[{"finish_reason":"content_filter","message":{"content":null,"refusal":"No."}}]}`,
			"empty":      llmtest.NewReply(openRouter, "").Body,
			"no choices": `{"choices":[]}`,
		},
	} {
		for name, body := range bodies {
			t.Run(string(provider)+" "+name, func(t *testing.T) {
				server := llmtest.Start(t, llmtest.Response{Status: 200, Body: body})

				_, err := parseInput(t, server, provider)

				assert.ErrorIs(t, err, llm.ErrInvalidReply)
				assert.Len(t, server.ListRequests(), 2)
			})
		}
	}
}

func TestReplyOutsideTheSchemaIsInvalid(t *testing.T) {
	for name, text := range map[string]string{
		"null":                   `null`,
		"no items":               `{"answer":"hello"}`,
		"unknown type":           `{"items":[{"type":"email","title":"x"}]}`,
		"unknown repeat":         `{"items":[{"type":"task","title":"x","repeat":"hourly"}]}`,
		"unknown warning":        `{"items":[{"type":"task","title":"x","warnings":["late"]}]}`,
		"impossible date":        `{"items":[{"type":"task","title":"x","dueDate":"2027-02-31"}]}`,
		"long title":             `{"items":[{"type":"task","title":"` + strings.Repeat("x", 201) + `"}]}`,
		"negative amount":        `{"items":[{"type":"expense","title":"x","amountMinor":-1}]}`,
		"excessive amount":       `{"items":[{"type":"expense","title":"x","amountMinor":100000000000001}]}`,
		"due day 32":             `{"items":[{"type":"bill","title":"x","amountMinor":1,"dueDay":32}]}`,
		"receivable of nobody":   `{"items":[{"type":"receivable","amountMinor":1}]}`,
		"deletion":               `{"items":[],"updates":[{"action":"delete","subject":"x"}]}`,
		"update of nothing":      `{"items":[],"updates":[{"action":"complete","subject":""}]}`,
		"reschedule to no date":  `{"items":[],"updates":[{"action":"reschedule","subject":"x"}]}`,
		"unknown kind of report": `{"items":[],"report":{"kind":"weather"}}`,
	} {
		t.Run(name, func(t *testing.T) {
			_, err := parseReply(t, text)
			assert.ErrorIs(t, err, llm.ErrInvalidReply)
		})
	}
}

func TestReplyWithNullsAndOtherEnumCaseIsDecoded(t *testing.T) {
	actual, err := parseReply(t, `{
		"items":[{"type":"SavingsGoal","title":"umroh","notes":"","dueAt":null,"dueDate":"2027-12-01","endAt":null,"repeat":null,
			"repeatDay":0,"amountMinor":500,"transactionDate":null,"dueDay":0,"personName":"","facts":"","warnings":[]}],
		"updates":[{"action":"RESCHEDULE","subject":"dokter","amountMinor":0,"date":null,"time":"15:30:00"}],
		"report":{"kind":"unpaidbills","from":null,"to":null,"subject":""},"smallTalk":null}`)

	require.NoError(t, err)
	assert.Equal(t, parser.Result{
		Items:   []parser.Item{{Type: parser.TypeSavingsGoal, Title: "umroh", DueDate: civil.Date{Year: 2027, Month: 12, Day: 1}, AmountMinor: 500, Warnings: []parser.Warning{}}},
		Updates: []parser.Update{{Action: parser.ActionReschedule, Subject: "dokter", Time: &civil.Time{Hour: 15, Minute: 30}}},
		Report:  &parser.Report{Kind: parser.ReportUnpaidBills},
	}, actual)
}

func TestEveryEnumValueOfTheSchemaIsAccepted(t *testing.T) {
	type node struct {
		Enum       []string
		Items      *node
		AnyOf      []node
		Properties map[string]node
	}
	var schema node
	require.NoError(t, json.Unmarshal(lo.Must(os.ReadFile("reply.schema.json")), &schema))
	item := schema.Properties["items"].Items.Properties

	for format, values := range map[string][]string{
		`{"items":[{"type":%q,"amountMinor":1,"personName":"Budi","facts":"x"}]}`:  item["type"].Enum,
		`{"items":[{"type":"task","repeat":%q}]}`:                                  item["repeat"].AnyOf[0].Enum,
		`{"items":[{"type":"task","warnings":[%q]}]}`:                              item["warnings"].Items.Enum,
		`{"items":[],"updates":[{"action":%q,"subject":"x","date":"2027-01-15"}]}`: schema.Properties["updates"].Items.Properties["action"].Enum,
		`{"items":[],"report":{"kind":%q}}`:                                        schema.Properties["report"].AnyOf[0].Properties["kind"].Enum,
		`{"items":[],"smallTalk":%q}`:                                              schema.Properties["smallTalk"].AnyOf[0].Enum,
	} {
		require.NotEmpty(t, values)
		for _, value := range values {
			_, err := parseReply(t, fmt.Sprintf(format, value))
			assert.NoError(t, err, value)
		}
	}
}
