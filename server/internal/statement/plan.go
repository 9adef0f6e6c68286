package statement

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"beres/server/internal/category"
	"beres/server/internal/domain"
	"beres/server/internal/phrase"
	"beres/server/internal/postgres"
	"beres/server/internal/records"
	"beres/server/internal/statement/reader"
)

// importPlan is what confirming a statement would do to the user's records as they are now.
type importPlan struct {
	result      reader.Result
	preferences preferences
	bankAccount domain.BankAccount
	classifier  category.Classifier
	rows        []plannedRow
}

type plannedRow struct {
	*reader.Row
	// id derives from the duplicate hash, so one bank transaction has the same id in every import.
	id          uuid.UUID
	isDuplicate bool
}

func planImport(ctx context.Context, tx *records.Tx, result reader.Result, options domain.StatementOptions) (plan *importPlan, err error) {
	plan = &importPlan{result: result}
	if plan.preferences, err = loadPreferences(ctx, tx); err != nil {
		return nil, err
	}
	name := cmp.Or(lo.FromPtr(options.BankAccountName), plan.preferences.AccountNames[getAccountKey(result)])
	if plan.bankAccount, err = resolveBankAccount(ctx, tx, name, result.Account); err != nil {
		return nil, err
	}
	rules, err := records.List[domain.CategoryRule](ctx, tx)
	if err != nil {
		return nil, err
	}
	// A bank can print the statement's own number in any row, so only other accounts' numbers count.
	identifiers := lo.Without(lo.Union(plan.preferences.OwnIdentifiers, []string{result.Account.Holder}), "", result.Account.Number)
	plan.classifier = category.NewClassifier(rules, category.Account{IsCreditCard: result.Account.IsCreditCard, OwnIdentifiers: identifiers})
	plan.rows = identifyRows(tx, plan.bankAccount.ID, result.Rows)
	return plan, plan.markDuplicates(ctx, tx)
}

// resolveBankAccount returns the account called name, or an unsaved one. An empty name is suggested.
func resolveBankAccount(ctx context.Context, tx *records.Tx, name string, detected reader.Account) (domain.BankAccount, error) {
	profile, err := tx.GetProfile(ctx)
	if err != nil {
		return domain.BankAccount{}, err
	}
	name = cmp.Or(strings.Join(strings.Fields(name), " "), suggestAccountName(detected, profile.Locale))
	accounts, err := records.List[domain.BankAccount](ctx, tx)
	unsaved := domain.BankAccount{ID: deriveID(tx, "bankAccount", strings.ToLower(name)), Name: name, CreatedAt: tx.Now}
	return lo.FindOrElse(accounts, unsaved, func(account domain.BankAccount) bool { return strings.EqualFold(account.Name, name) }), err
}

// identifyRows hashes the occurrence index too, so that two identical purchases on one day both stay.
func identifyRows(tx *records.Tx, bankAccountID uuid.UUID, rows []reader.Row) []plannedRow {
	accountText := bankAccountID.String()
	occurrenceCounts := make(map[uuid.UUID]int, len(rows))
	return lo.Map(rows, func(row reader.Row, index int) plannedRow {
		description := strings.Join(phrase.Tokenize(row.Description), "")
		hash := deriveID(tx, "statementRow", accountText, row.Date.String(), strconv.FormatInt(row.AmountMinor, 10), description)
		occurrenceCounts[hash]++
		return plannedRow{Row: &rows[index], id: uuid.NewSHA1(hash, []byte(strconv.Itoa(occurrenceCounts[hash])))}
	})
}

// deriveID is keyed by the user's data key, so an id reveals nothing about parts.
func deriveID(tx *records.Tx, parts ...string) uuid.UUID {
	return uuid.NewSHA1(uuid.Nil, tx.Key.Hash(parts...))
}

func (p *importPlan) markDuplicates(ctx context.Context, tx *records.Tx) error {
	importedIDs, err := tx.Queries.ListImportedRowIDs(ctx, postgres.ListImportedRowIDsParams{UserID: tx.UserID, BankAccountID: &p.bankAccount.ID})
	if err != nil {
		return fmt.Errorf("list imported rows of bank account %s: %w", p.bankAccount.ID, err)
	}
	imported := lo.Keyify(importedIDs)
	for index, row := range p.rows {
		p.rows[index].isDuplicate = lo.HasKey(imported, row.id)
	}
	return nil
}

// getDateRange returns nil if there are no rows.
func (p *importPlan) getDateRange() (start, end *civil.Date) {
	if len(p.rows) == 0 {
		return nil, nil
	}
	compareDates := func(a, b plannedRow) int { return a.Date.Compare(b.Date) }
	return new(slices.MinFunc(p.rows, compareDates).Date), new(slices.MaxFunc(p.rows, compareDates).Date)
}
