package domain

import (
	"bytes"
	"encoding/json"
	"fmt"
	"slices"

	fastjson "github.com/segmentio/encoding/json"
)

// RecordChange is a create or an update that waits for the user: a chat card or a proposal's action.
type RecordChange struct {
	Entity    Entity          `json:"entity"`
	Operation Operation       `json:"operation"`
	Record    json.RawMessage `json:"record"`
	Previous  json.RawMessage `json:"previous,omitempty"`
	Fields    []string        `json:"fields"`
}

// NewCreateChange returns the change that creates record.
func NewCreateChange(record Record) (RecordChange, error) {
	entity := record.Key().Entity
	content, err := json.Marshal(record)
	if err != nil {
		return RecordChange{}, fmt.Errorf("encode %s: %w", entity, err)
	}
	return RecordChange{Entity: entity, Operation: OperationCreate, Record: content, Fields: []string{}}, nil
}

// NewUpdateChange returns the change that turns previous into record.
func NewUpdateChange[R Record](previous, record R) (RecordChange, error) {
	change, err := NewCreateChange(record)
	if err != nil {
		return RecordChange{}, err
	}
	change.Operation = OperationUpdate
	if change.Previous, err = json.Marshal(previous); err != nil {
		return RecordChange{}, fmt.Errorf("encode previous %s: %w", change.Entity, err)
	}
	change.Fields, err = ListChangedFields(change.Previous, change.Record)
	return change, err
}

// Fields holds the JSON value of each top-level field of a record.
type Fields map[string]json.RawMessage

// ParseFields splits a JSON record into its fields.
func ParseFields(content json.RawMessage) (Fields, error) {
	var fields Fields
	if err := fastjson.Unmarshal(content, &fields); err != nil {
		return nil, fmt.Errorf("decode record fields: %w", err)
	}
	return fields, nil
}

// ListChangedFields returns the sorted names of the fields that differ between two encoded records.
func ListChangedFields(before, after json.RawMessage) ([]string, error) {
	beforeFields, err := ParseFields(before)
	if err != nil {
		return nil, err
	}
	afterFields, err := ParseFields(after)
	if err != nil {
		return nil, err
	}
	names := []string{}
	for name, value := range afterFields {
		if !bytes.Equal(value, beforeFields[name]) {
			names = append(names, name)
		}
	}
	slices.Sort(names)
	return names, nil
}
