package parser

import (
	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// readReferredProducts returns the clause "bananas" for "are bananas on my list? If not, add them". The line becomes its remark.
// It returns nil when no request refers back to products, or when the line holds other work.
func (m *message) readReferredProducts(line token.List) *clause {
	if !line.Contains(lexicon.AddReference) || !line.Contains(lexicon.Container) || line.FindKind(token.Amount) >= 0 || line.FindKind(token.Temporal) >= 0 {
		return nil
	}
	start, end := line.Find(lexicon.Product)
	if start < 0 || line.RemovePhrases(lexicon.BuyVerb, lexicon.AddVerb, lexicon.FetchVerb, lexicon.Product, lexicon.QuestionOpener, lexicon.Heading).Contains(lexicon.Verb) {
		return nil
	}
	for line.At(start-1).IsUnlisted() || line.Is(start-1, lexicon.Unit) || line.At(start-1).Kind == token.Number ||
		line.At(start-1).Normal == "of" && line.Is(start-2, lexicon.Unit) {
		start--
	}
	for next := end; ; end = next {
		_, length := matchSeparator(line, end)
		if next = line.Skip(skipQuantity(line, end+length), lexicon.Product, lexicon.Brand, lexicon.CompoundSuffix); next == skipQuantity(line, end+length) {
			break
		}
	}
	c := m.newClause(line[start:end])
	c.listType, c.hasDestination, c.isRequest, c.remark = TypeGrocery, true, true, line.String()
	return c
}
