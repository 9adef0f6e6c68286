package records

import (
	"fmt"

	// Decoding dominates a read of many records, and this is about twice as fast as encoding/json.
	"github.com/segmentio/encoding/json"

	"beres/server/internal/domain"
)

// Decode reads content as a record of entity. Content that does not fit is ErrorCodeInvalidRecord.
func Decode(entity domain.Entity, content json.RawMessage) (domain.Record, error) {
	definition, ok := definitions[entity]
	if !ok {
		return nil, domain.Errorf(domain.ErrorCodeInvalidRecord, "entity %q is unknown", entity)
	}
	record, err := definition.decode(content)
	if err != nil {
		return nil, domain.Errorf(domain.ErrorCodeInvalidRecord, "%v", err)
	}
	return record, nil
}

func decodeRecord[R domain.Record](content json.RawMessage) (R, error) {
	var record R
	if err := json.Unmarshal(content, &record); err != nil {
		return record, fmt.Errorf("decode %s: %w", getEntity[R](), err)
	}
	return record, nil
}

func getEntity[R domain.Record]() domain.Entity {
	var record R
	return record.Key().Entity
}
