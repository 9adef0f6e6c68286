package records

import (
	"encoding/json"
	"errors"
	"fmt"
	"strings"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"
	fastjson "github.com/segmentio/encoding/json"

	"beres/server/api"
	"beres/server/internal/domain"
)

// Go accepts years and offsets that PostgreSQL and JavaScript do not.
const (
	minYear          = 1900
	maxOffsetSeconds = 14 * 60 * 60
)

// loadSchemas reads each entity's rules from the contract, which also generates the app's forms' rules.
var loadSchemas = sync.OnceValues(func() (map[domain.Entity]*openapi3.Schema, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.OpenAPI)
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI contract: %w", err)
	}
	return lo.SliceToMap(Entities, func(entity domain.Entity) (domain.Entity, *openapi3.Schema) {
		return entity, document.Components.Schemas[lo.PascalCase(string(entity))].Value
	}), nil
})

var formatValidators = openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
	"date":      newTimeValidator(time.DateOnly),
	"date-time": newTimeValidator(time.RFC3339),
	"uuid":      openapi3.NewRegexpFormatValidator(openapi3.FormatOfStringForUUIDOfRFC9562),
})

func newTimeValidator(layout string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(text string) error {
		parsed, err := time.Parse(layout, text)
		if _, offset := parsed.Zone(); err != nil || parsed.Year() < minYear || max(offset, -offset) > maxOffsetSeconds {
			return fmt.Errorf("expected layout %s and a year from %d", layout, minYear)
		}
		return nil
	})
}

// Validate checks record as Save does, apart from its references.
func Validate(record domain.Record) error {
	_, _, err := encodeValidRecord(record)
	return err
}

// encodeValidRecord returns record as JSON and as generic values, or ErrorCodeInvalidRecord.
// Stored content is compared byte by byte, so encoding/json stays its only encoder.
func encodeValidRecord(record domain.Record) (json.RawMessage, map[string]any, error) {
	entity := record.Key().Entity
	schemas, err := loadSchemas()
	if err != nil {
		return nil, nil, err
	}
	content, err := json.Marshal(record)
	if err != nil {
		return nil, nil, newInvalidRecordError(entity, err)
	}
	var values map[string]any
	if err := fastjson.Unmarshal(content, &values); err != nil {
		return nil, nil, newInvalidRecordError(entity, err)
	}
	if err := schemas[entity].VisitJSON(values, formatValidators); err != nil {
		return nil, nil, newInvalidRecordError(entity, err)
	}
	if checker, ok := record.(interface{ CheckInvariants() error }); ok {
		if err := checker.CheckInvariants(); err != nil {
			return nil, nil, newInvalidRecordError(entity, err)
		}
	}
	return content, values, nil
}

// newInvalidRecordError omits a SchemaError's own text, which quotes the user's values.
func newInvalidRecordError(entity domain.Entity, err error) error {
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		path := strings.Join(schemaError.JSONPointer(), ".")
		return domain.Errorf(domain.ErrorCodeInvalidRecord, "%s.%s: %s", entity, path, schemaError.Reason)
	}
	return domain.Errorf(domain.ErrorCodeInvalidRecord, "%s: %v", entity, err)
}
