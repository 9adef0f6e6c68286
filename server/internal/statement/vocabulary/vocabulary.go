// Package vocabulary holds the Indonesian and English words that statements use. The reader knows
// no bank's layout: support for new wording is added to the files in lexicon/.
package vocabulary

import (
	"embed"

	"github.com/samber/lo"

	"beres/server/internal/phrase"
)

// Label names a fact in the text around a table.
type Label string

// The labels of lexicon/labels.yaml.
const (
	LabelOpeningBalance Label = "openingBalance"
	LabelClosingBalance Label = "closingBalance"
	LabelCarriedBalance Label = "carriedBalance"
	LabelTotalIn        Label = "totalIn"
	LabelTotalOut       Label = "totalOut"
	LabelTotal          Label = "total"
	LabelPeriod         Label = "period"
	LabelStatementDate  Label = "statementDate"
	LabelPrintDate      Label = "printDate"
	LabelAccountNumber  Label = "accountNumber"
	LabelHolder         Label = "holder"
	LabelCurrency       Label = "currency"
	LabelCreditCard     Label = "creditCard"
	LabelHeading        Label = "heading"
)

// Section is the meaning of a heading.
type Section string

// The labels of lexicon/sections.yaml.
const (
	SectionPending  Section = "pending"
	SectionSchedule Section = "schedule"
	SectionPosted   Section = "posted"
	SectionMoneyIn  Section = "moneyIn"
	SectionMoneyOut Section = "moneyOut"
)

// Value is the meaning of a word in an amount, direction or status cell.
type Value string

// The labels of lexicon/values.yaml.
const (
	ValueDebitMark       Value = "debitMark"
	ValueCreditMark      Value = "creditMark"
	ValueRupiah          Value = "rupiah"
	ValueForeignCurrency Value = "foreignCurrency"
	ValuePoints          Value = "points"
	ValuePending         Value = "pending"
	ValueRefunded        Value = "refunded"
	ValueQualifier       Value = "qualifier"
	ValueFailed          Value = "failed"
)

// Flow is the movement of money that a description suggests.
type Flow string

// The labels of lexicon/flows.yaml.
const (
	FlowMoneyIn  Flow = "moneyIn"
	FlowMoneyOut Flow = "moneyOut"
	FlowPayment  Flow = "payment"
	FlowInterest Flow = "interest"
	FlowTopUp    Flow = "topUp"
)

//go:embed lexicon/*.yaml
var lexiconFiles embed.FS

// The indexes of the lexicon files.
var (
	Labels   = loadIndex[Label]("labels")
	Sections = loadIndex[Section]("sections")
	Values   = loadIndex[Value]("values")
	Flows    = loadIndex[Flow]("flows")
	Calendar = loadIndex[string]("calendar")
	Issuers  = loadIndex[string]("issuers")
	Columns  = loadIndex[Role]("columns")
)

func loadIndex[Label ~string](name string) *phrase.Index[Label] {
	return phrase.MustParseIndex[Label](lo.Must(lexiconFiles.ReadFile("lexicon/" + name + ".yaml")))
}

// FindCurrency returns ValueRupiah or else ValueForeignCurrency if text names one, or "".
func FindCurrency(text string) Value {
	return findValue(text, ValueRupiah, ValueForeignCurrency)
}

// FindStatus returns ValueFailed, ValuePending or ValueRefunded if text names one, or "".
func FindStatus(text string) Value {
	return findValue(text, ValueFailed, ValuePending, ValueRefunded)
}

func findValue(text string, candidates ...Value) Value {
	tokens := phrase.Tokenize(text)
	return lo.FindOrElse(candidates, "", func(value Value) bool { return Values.HasLabel(tokens, value) })
}
