package parser

import (
	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// purchaseKind says what the lexicon knows about one entry of a shopping list.
type purchaseKind int

const (
	purchaseUnknown purchaseKind = iota
	purchaseGrocery
	purchaseDurable
)

// splitEntries splits at separators and, in a list typed without commas, between adjacent products.
func splitEntries(words token.List) []token.List {
	var entries []token.List
	hasCommas := words.FindSymbol(",") >= 0
	for index := 0; index < len(words); {
		end, next, _ := findSeparator(words, index)
		for continuesEntry(words[index:end], words[next:]) {
			end, next, _ = findSeparator(words, next)
		}
		rest := trimPhrases(words[index:end], lexicon.EntryFiller, lexicon.TrailingFiller)
		for len(rest) > 0 {
			length := len(rest)
			if !hasCommas {
				length = measureFirstProduct(rest)
			}
			entries, rest = append(entries, rest[:length]), rest[length:]
		}
		index = next
	}
	return entries
}

// continuesEntry reports whether rest describes entry, as in "susu, yang full cream", or adds a name to "kopi buat Budi".
func continuesEntry(entry, rest token.List) bool {
	return len(entry) > 0 && rest.Is(0, lexicon.Continuation) && !rest.Is(0, lexicon.Product) || rest.At(0).IsTitleCase() && !rest.Is(0, lexicon.Product, lexicon.Brand) &&
		entry.At(len(entry)-1).IsTitleCase() && entry.Contains(lexicon.Purpose)
}

// measureFirstProduct returns the token count of the first product with its quantity: 3 for "telur 1 kg susu".
func measureFirstProduct(words token.List) int {
	isQuantityFirst := skipQuantity(words, 0) > 0
	for index := 0; index < len(words) && !words.Is(index, lexicon.Preposition); {
		length := words.Match(index, lexicon.Product, lexicon.Brand)
		if length == 0 {
			index++
			continue
		}
		isCompound := length == 1 && words.Is(index, lexicon.CompoundPrefix)
		index = words.Skip(index+length, lexicon.Brand, lexicon.CompoundSuffix)
		next := skipQuantity(words, index)
		if words.Is(next, lexicon.Product) && words[next].Separator == ' ' && (!isCompound || next > index || words.Is(next, lexicon.Staple)) {
			if isQuantityFirst {
				return index
			}
			return next
		}
	}
	return len(words)
}

// skipQuantity returns the index after "2 kg", "sebungkus" or "a bottle of", or index when there is none.
func skipQuantity(words token.List, index int) int {
	if words.Is(index, lexicon.Times) && words.At(index+1).Kind == token.Number {
		return index + 2 // "x12"
	}
	_, end := words.ReadDecimal(index)
	if words.At(index).Kind == token.Number || words.At(index).Normal == "a" {
		end = max(end, index+1)
	}
	end += words.Match(end, lexicon.QuantityWord)
	if end == index {
		return index
	}
	end += words.Match(end, lexicon.Unit, lexicon.Times)
	if words.At(end).Normal == "of" {
		end++
	}
	return end
}

// classifyPurchase looks for a product only before the first preposition: "kado buat tukang sayur" is not a vegetable.
func classifyPurchase(entry token.List) purchaseKind {
	kind, hasProduct := purchaseUnknown, false
	for index := 0; index < len(entry) && !entry.Is(index, lexicon.Preposition); {
		productLength := entry.Match(index, lexicon.Product, lexicon.Brand)
		if quantityEnd := skipQuantity(entry, index); quantityEnd > index {
			if entry[index:quantityEnd].Contains(lexicon.GroceryUnit) {
				kind = purchaseGrocery
			}
			index = quantityEnd
			continue
		}
		if entry.Match(index, lexicon.DurableGood) > productLength && (!hasProduct || entry.Is(index, lexicon.DurableSuffix)) {
			return purchaseDurable
		}
		if productLength > 0 {
			kind, hasProduct = purchaseGrocery, true
		}
		index += max(1, productLength)
	}
	if entry.Contains(lexicon.GroceryCue) && !entry.Is(0, lexicon.Preposition) {
		return purchaseGrocery
	}
	return kind
}

// isProductName reports whether entry is a product and its quantity. Other words need allowsDetail.
func isProductName(entry token.List, allowsDetail bool) bool {
	start := skipQuantity(entry, entry.Match(0, lexicon.Determiner))
	end := entry.Skip(start, lexicon.Product, lexicon.Brand, lexicon.CompoundSuffix)
	if allowsDetail {
		return end > start || entry.Is(start+1, lexicon.Product)
	}
	return end > start && skipQuantity(entry, end) == len(entry)
}
