package parser

import (
	"slices"
	"sync"

	"beres/server/internal/parser/temporal"
	"beres/server/internal/parser/token"
)

// buffers is the working memory of one Parse call. Allocating it for each call would take a third of the time.
// A Result holds only strings, so it never refers to a buffer.
type buffers struct {
	tokens token.List
	// expressions is indexed by the Value of a Temporal token.
	expressions []temporal.Expression
	clauses     []clause
	words       token.List
	lines       []token.List
	// segments holds those of the current line.
	segments []segment
}

var messagePool = sync.Pool{New: func() any { return new(message) }}

// release returns m to messagePool with empty buffers.
func (m *message) release() {
	*m = message{buffers: buffers{m.tokens[:0], m.expressions[:0], m.clauses[:0], m.words[:0], m.lines[:0], m.segments[:0]}}
	messagePool.Put(m)
}

// allocateClause returns a zero clause. A reallocation leaves earlier clauses valid in the previous array.
func (b *buffers) allocateClause() *clause {
	b.clauses = append(b.clauses, clause{})
	return &b.clauses[len(b.clauses)-1]
}

// allocateWords returns an empty list with capacity for count tokens.
func (b *buffers) allocateWords(count int) token.List {
	start := len(b.words)
	b.words = slices.Grow(b.words, count)[:start+count]
	return b.words[start : start : start+count]
}
