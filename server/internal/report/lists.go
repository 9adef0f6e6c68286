package report

import (
	"context"
	"slices"
	"strings"

	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/postgres"
	"beres/server/internal/records"
	"beres/server/internal/textmatch"
	"beres/server/internal/translation"
)

func (b builder) buildGroceries(ctx context.Context) ([]section, error) {
	items, err := records.List[domain.Item](ctx, b.tx, whereOpen, postgres.WhereEqual("type", domain.ItemTypeGrocery))
	if err != nil {
		return nil, err
	}
	if len(items) == 0 {
		return b.buildMessage("report.groceries.empty", nil), nil
	}
	domain.SortByDue(items, b.location)
	return b.buildList("report.groceries.heading", nil, b.formatItems(items, true)), nil
}

func (b builder) buildMemory(ctx context.Context) ([]section, error) {
	entries, err := records.List[domain.MemoryEntry](ctx, b.tx)
	if err != nil {
		return nil, err
	}
	emptyMessageID := "report.memory.empty"
	if b.query.Subject != "" {
		entries = textmatch.FindMemoryEntries(b.query.Subject, entries)
		emptyMessageID = "report.memory.subjectEmpty"
	}
	if len(entries) == 0 {
		return b.buildMessage(emptyMessageID, translation.Data{"Subject": shortenTitle(b.query.Subject)}), nil
	}
	lines := lo.Map(entries, func(entry domain.MemoryEntry, _ int) string {
		return formatLine(entry.Name, strings.Split(entry.Facts, "\n")...)
	})
	slices.Sort(lines)
	return b.buildList("report.memory.heading", nil, lines), nil
}
