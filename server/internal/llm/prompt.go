package llm

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"time"

	"github.com/samber/lo"

	"beres/server/internal/domain"
)

var (
	//go:embed prompt.md
	systemPrompt string

	// The schema keeps to what all three providers accept: every property required, nullable values
	// through anyOf, and no bounds or patterns.
	//go:embed reply.schema.json
	replySchemaJSON []byte
	replySchema     = mustDecodeSchema()
)

func mustDecodeSchema() (schema map[string]any) {
	lo.Must0(json.Unmarshal(replySchemaJSON, &schema))
	return schema
}

// Input is all that a provider learns about the user.
type Input struct {
	Text string
	// TypedAt is in the location in which Text was typed.
	TypedAt time.Time
	// Memory holds the entries that Text mentions.
	Memory []domain.MemoryEntry
}

// encodeInput returns the user turn as JSON, so that the user's text stays data and never joins the prompt.
func encodeInput(input Input) (string, error) {
	content, err := json.Marshal(map[string]any{
		"now":      input.TypedAt.Format(time.RFC3339),
		"weekday":  input.TypedAt.Weekday().String(),
		"timeZone": input.TypedAt.Location().String(),
		"message":  input.Text,
		"memory": lo.Map(input.Memory, func(entry domain.MemoryEntry, _ int) map[string]any {
			return map[string]any{"kind": entry.Kind, "name": entry.Name, "facts": entry.Facts}
		}),
	})
	if err != nil {
		return "", fmt.Errorf("encode model input: %w", err)
	}
	return string(content), nil
}
