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
	c := m.newClause(line[findEntryStart(line, start):findListEnd(line, end)])
	c.listType, c.hasDestination, c.isRequest, c.remark = TypeGrocery, true, true, line.String()
	return c
}

// findEntryStart returns the index of the quantity and description before the product at index: "2 loaves of rye bread".
func findEntryStart(line token.List, index int) int {
	for line.At(index-1).IsUnlisted() || line.At(index-1).Kind == token.Number || line.Is(index-1, lexicon.Unit) ||
		line.At(index-1).Normal == "of" && line.Is(index-2, lexicon.Unit) {
		index--
	}
	return index
}

// findListEnd returns the index after the further products that follow index: "and 6 eggs".
func findListEnd(line token.List, index int) int {
	for {
		_, separatorLength := matchSeparator(line, index)
		productStart := skipQuantity(line, index+separatorLength)
		productEnd := line.Skip(productStart, lexicon.Product, lexicon.Brand, lexicon.CompoundSuffix)
		if productEnd == productStart {
			return index
		}
		index = productEnd
	}
}
