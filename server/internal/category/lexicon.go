package category

import (
	"embed"

	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/phrase"
)

// wordRole is a label of lexicon/roles.yaml.
type wordRole string

const (
	roleWallet   wordRole = "wallet"
	roleTopUp    wordRole = "topUp"
	roleRefund   wordRole = "refund"
	rolePayment  wordRole = "payment"
	rolePurchase wordRole = "purchase"
)

//go:embed lexicon/*.yaml
var lexiconFiles embed.FS

var (
	merchants = loadIndex[domain.Category]("merchants")
	terms     = loadIndex[domain.Category]("terms")
	hints     = loadIndex[domain.Category]("hints")
	names     = loadIndex[domain.Category]("names")
	roles     = loadIndex[wordRole]("roles")
)

func loadIndex[Label ~string](name string) *phrase.Index[Label] {
	return phrase.MustParseIndex[Label](lo.Must(lexiconFiles.ReadFile("lexicon/" + name + ".yaml")))
}
