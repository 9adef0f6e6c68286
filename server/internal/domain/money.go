package domain

import (
	"fmt"
	"math"

	"github.com/govalues/money"
	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

const (
	// MinorUnitsPerRupiah converts whole rupiah to the unit of every stored amount.
	MinorUnitsPerRupiah = 100
	rupiahScale         = 2
)

func newRupiah(amountMinor int64) money.Amount {
	return money.MustNewAmount(string(CurrencyIDR), amountMinor, rupiahScale)
}

// SumAmounts adds amounts in minor units. A sum beyond the int64 range saturates instead of wrapping.
func SumAmounts(amountsMinor ...int64) int64 {
	var totalMinor int64
	for _, amountMinor := range amountsMinor {
		sum, err := newRupiah(totalMinor).Add(newRupiah(amountMinor))
		sumMinor, ok := sum.MinorUnits()
		if err != nil || !ok {
			return int64(newRupiah(amountMinor).Sign()) * math.MaxInt64
		}
		totalMinor = sumMinor
	}
	return totalMinor
}

// FormatRupiah returns "Rp25.000" or "-Rp1.111,11", in either language.
func FormatRupiah(amountMinor int64) string {
	rupiah, sen, _ := newRupiah(amountMinor).Abs().Int64(rupiahScale)
	text := message.NewPrinter(language.Indonesian).Sprintf("Rp%d", rupiah)
	if sen != 0 {
		text += fmt.Sprintf(",%02d", sen)
	}
	if amountMinor < 0 {
		return "-" + text
	}
	return text
}
