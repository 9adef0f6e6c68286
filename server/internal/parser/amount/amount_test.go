package amount_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"beres/server/internal/parser/amount"
	"beres/server/internal/parser/token"
)

func TestAmountPhraseBecomesOneToken(t *testing.T) {
	for expectedRupiah, texts := range map[int64][]string{
		45_000:    {"45rb", "45RB", "45 ribu", "45k", "45.000", "45,000", "45000", "Rp45.000,-", "Rp. 45.000,00", "IDR 45,000", "forty five thousand"},
		1_500_000: {"1,5jt", "1.5 juta", "1jt 500rb", "satu juta lima ratus", "satu setengah juta", "sejuta setengah", "satu juta lima ratus ribu rupiah"},
		500_000:   {"setengah juta", "half a million"},
		5_000:     {"goceng"},
	} {
		for _, text := range texts {
			t.Run(text, func(t *testing.T) {
				expected := token.List{{Kind: token.Amount, Text: text, Value: expectedRupiah * 100}}

				assert.Equal(t, expected, amount.Recognize(token.Tokenize(text)))
			})
		}
	}
}

func TestOtherNumberIsNotAnAmount(t *testing.T) {
	for _, text := range []string{"lari 5k", "10.000 langkah", "1000 gram", "kamar 1500", "081234567000", "tahun 2028", "dua ribu dua puluh delapan", "0rb", "99999999999 miliar"} {
		t.Run(text, func(t *testing.T) {
			assert.Equal(t, -1, amount.Recognize(token.Tokenize(text)).FindKind(token.Amount))
		})
	}
}
