package statement

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/postgres"
	"beres/server/internal/records"
	"beres/server/internal/statement/reader"
	"beres/server/internal/translation"
)

const (
	preferencesRowKind = "statementPreferences"
	// namedDigitCount is how many digits of the account number a suggested name ends in.
	namedDigitCount = 4
)

// preferences is what a user's confirmed imports have settled.
type preferences struct {
	MappingsByLayout map[string]domain.ColumnMapping `json:"mappingsByLayout"`
	// AccountNames is keyed by getAccountKey.
	AccountNames map[string]string `json:"accountNames"`
	// OwnIdentifiers are the holder names and account numbers on the user's statements.
	OwnIdentifiers []string `json:"ownIdentifiers"`
}

func loadPreferences(ctx context.Context, tx *records.Tx) (preferences, error) {
	loaded := preferences{MappingsByLayout: map[string]domain.ColumnMapping{}, AccountNames: map[string]string{}}
	ciphertext, err := tx.Queries.GetStatementPreferences(ctx, tx.UserID)
	if errors.Is(err, pgx.ErrNoRows) {
		return loaded, nil
	}
	if err != nil {
		return loaded, fmt.Errorf("load statement preferences: %w", err)
	}
	content, err := tx.Key.Decrypt(preferencesRowKind, tx.UserID, ciphertext)
	if err == nil {
		err = json.Unmarshal(content, &loaded)
	}
	return loaded, err
}

func savePreferences(ctx context.Context, tx *records.Tx, plan *importPlan, mapping *domain.ColumnMapping) error {
	updated := plan.preferences
	updated.AccountNames[getAccountKey(plan.result)] = plan.bankAccount.Name
	updated.OwnIdentifiers = lo.Compact(lo.Union(updated.OwnIdentifiers, []string{plan.result.Account.Holder, plan.result.Account.Number}))
	if mapping != nil {
		updated.MappingsByLayout[plan.result.Layout] = *mapping
	}
	content, err := json.Marshal(updated)
	if err != nil {
		return fmt.Errorf("encode statement preferences: %w", err)
	}
	return tx.Queries.UpsertStatementPreferences(ctx, postgres.UpsertStatementPreferencesParams{
		UserID: tx.UserID, Content: tx.Key.Encrypt(preferencesRowKind, tx.UserID, content),
	})
}

// getAccountKey prefers the number, which an account's CSV and PDF statements share.
func getAccountKey(result reader.Result) string {
	if result.Account.Number != "" {
		return result.Account.Number
	}
	return fmt.Sprintln(result.Account.Issuer, result.Account.IsCreditCard, result.Layout)
}

// suggestAccountName returns a name such as "BCA 7416" or "BCA Credit Card 0913".
func suggestAccountName(account reader.Account, locale domain.Locale) string {
	var kind string
	if account.IsCreditCard {
		kind = translation.New(locale).Translate("statement.creditCard", nil)
	} else if account.Issuer == "" {
		kind = translation.New(locale).Translate("statement.defaultAccountName", nil)
	}
	return strings.Join(lo.Compact([]string{account.Issuer, kind, lo.Substring(account.Number, -namedDigitCount, namedDigitCount)}), " ")
}
