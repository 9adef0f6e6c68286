package connector

import (
	"reflect"

	"cloud.google.com/go/civil"
	"github.com/google/jsonschema-go/jsonschema"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/proposal"
)

// Each of these types selects its constraints in typeSchemas. The SDK validates inputs against them.
type (
	titleText  string
	shortText  string
	longText   string
	timeOfDay  string
	rupiah     int64
	dayOfMonth int
	actionName string
)

func (r rupiah) toMinorUnits() int64 {
	return int64(r) * domain.MinorUnitsPerRupiah
}

var typeSchemas = map[reflect.Type]*jsonschema.Schema{
	reflect.TypeFor[titleText]():  newTextSchema(200),
	reflect.TypeFor[shortText]():  newTextSchema(500),
	reflect.TypeFor[longText]():   newTextSchema(2000),
	reflect.TypeFor[timeOfDay]():  {Type: "string", Pattern: `^([01]\d|2[0-3]):[0-5]\d$`},
	reflect.TypeFor[civil.Date](): {Type: "string", Format: "date", Pattern: `^\d{4}-\d\d-\d\d$`},
	reflect.TypeFor[uuid.UUID]():  {Type: "string", Format: "uuid"},
	reflect.TypeFor[rupiah]():     {Type: "integer", Minimum: new(1.0), Maximum: new(1e12)},
	reflect.TypeFor[dayOfMonth](): {Type: "integer", Minimum: new(1.0), Maximum: new(31.0)},
	reflect.TypeFor[actionName](): {
		Type:        "string",
		Enum:        lo.Map(actions, func(entry action, _ int) any { return string(entry.name) }),
		Description: describeActions(),
	},
	reflect.TypeFor[domain.Repeat](): {Type: "string", Enum: []any{"none", "daily", "weekdays", "weekly", "monthly", "yearly"}},
}

func newTextSchema(maxLength int) *jsonschema.Schema {
	return &jsonschema.Schema{Type: "string", Pattern: `^\s*\S[\s\S]*$`, MaxLength: &maxLength}
}

func buildInputSchema[Input any]() *jsonschema.Schema {
	options := &jsonschema.ForOptions{TypeSchemas: lo.Assign(typeSchemas)}
	options.TypeSchemas[reflect.TypeFor[[]changeInput]()] = &jsonschema.Schema{
		Type: "array", Items: lo.Must(jsonschema.For[changeInput](options)), MinItems: new(1), MaxItems: new(proposal.MaxChangeCount),
	}
	return lo.Must(jsonschema.For[Input](options))
}
