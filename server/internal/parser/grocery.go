package parser

import (
	"slices"
	"strings"

	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// readGroceries returns one item for each entry of a shopping clause, or nil when no entry is a grocery.
func (m *message) readGroceries(c *clause) []Item {
	isList := c.listType == TypeGrocery || m.continuesProductList(c)
	verbStart, verbEnd := findBuyingVerb(c.words)
	occasionStart := len(c.words) - c.words[verbEnd:].MatchSuffix(lexicon.Occasion)
	products := trimPhrases(c.words[verbEnd:occasionStart], lexicon.OutOfStock)
	if !isList && (c.hasAmount() || !products.Contains(lexicon.Product, lexicon.Brand, lexicon.GroceryUnit, lexicon.GroceryCue)) ||
		verbEnd == 0 && !c.hasDestination && startsWithAction(products) && products.Match(0, lexicon.DurableGood) < len(products) {
		return nil
	}
	entries := splitEntries(joinRestockQuantity(products))
	if !isList && !isShoppingList(c, entries) {
		return nil
	}
	template := Item{Type: TypeGrocery, Notes: joinText(c.words[:verbStart].String(), c.words[occasionStart:].String())}
	m.applySchedule(&template, c, &c.schedule)
	items := make([]Item, len(entries))
	for index, entry := range entries {
		items[index] = template
		items[index].Title = entry.String()
		if start, _ := entry.Find(lexicon.Proviso); start > 0 { // "bread when I go out"
			items[index].Title, items[index].Notes = entry[:start].String(), joinText(entry[start:].String(), template.Notes)
		}
		if !isList && classifyPurchase(entry) == purchaseDurable {
			items[index].Type = TypeTask
			items[index].Title = strings.TrimSpace(c.words[verbStart:verbEnd].String() + " " + entry.String())
		}
	}
	return items
}

// joinRestockQuantity turns "beras habis, beli 10 kg" into "beras 10 kg". It returns any other words as they are.
func joinRestockQuantity(words token.List) token.List {
	start, end := words.Find(lexicon.OutOfStock)
	if start < 1 || !words.At(end).IsSymbol(",") {
		return words
	}
	quantityStart := end + 1 + words.Match(end+1, lexicon.BuyVerb)
	if skipQuantity(words, quantityStart) < len(words) {
		return words
	}
	return words.RemoveRange(start, quantityStart)
}

// continuesProductList reports whether c is a single unlisted word that follows a grocery.
func (m *message) continuesProductList(c *clause) bool {
	return m.getPreviousType() == TypeGrocery && c.schedule.IsEmpty() && !c.isPlanned && skipQuantity(c.words, 1) == len(c.words) &&
		c.words[0].IsUnlisted() && !startsWithVerb(c.words)
}

// findBuyingVerb returns the bounds of the verb, which may follow a few words: "pulang kerja beli". Both are zero without one.
func findBuyingVerb(words token.List) (start, end int) {
	const maxLeadingWordCount = 4
	start, end = words.Find(lexicon.BuyVerb)
	if start > 0 && start <= maxLeadingWordCount && words.Is(0, lexicon.Errand) {
		return start, end
	}
	return 0, words.Match(0, lexicon.BuyVerb, lexicon.FetchVerb)
}

// isShoppingList decides for a clause that no heading or destination marks as a shopping list.
func isShoppingList(c *clause, entries []token.List) bool {
	words := c.words
	if length := words.Match(0, lexicon.FetchVerb); length > 0 && words.Match(0, lexicon.SocialActivity, lexicon.Verb) > length {
		return false // "grab coffee with Jo", "get gas"
	}
	if !slices.ContainsFunc(entries, func(entry token.List) bool { return classifyPurchase(entry) == purchaseGrocery }) {
		return false
	}
	if verbStart, _ := findBuyingVerb(words); verbStart > 0 {
		// A trip to a named place for one thing is a task: "ke Pasar Minggu beli martabak".
		return len(entries) > 1 || !words[verbStart-1].IsTitleCase()
	}
	if length := words.Match(0, lexicon.FetchVerb); length > 0 && (words.At(length).Normal == "the" || words.At(length).Normal == "my") {
		return false // "pick up the cake" collects something already ordered.
	}
	isNeeded := words.Is(0, lexicon.FetchVerb) || words.MatchSuffix(lexicon.OutOfStock) > 0
	// "vitamin tiap pagi" is about taking the product.
	isTimed := c.schedule.HasTime() || c.schedule.Repeat() != ""
	return words.Is(0, lexicon.BuyVerb) || (isNeeded || !isTimed) && isProductName(entries[0], isNeeded)
}
