package token_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

func TestTokenize(t *testing.T) {
	for text, expected := range map[string][]string{
		"Rp45.000,- 1,5jt":          {"Rp", "45.000", ",", "-", "1,5", "jt"},
		"cek cv.pdf.  susu.besok":   {"cek", "cv.pdf", ".", "susu", ".", "besok"},
		"jam9 cetak A3 v2.10":       {"jam", "9", "cetak", "A3", "v2.10"},
		"ke Jl. Merdeka. Besok":     {"ke", "Jl.", "Merdeka", ".", "Besok"},
		"don't email a.b@x.co.id":   {"don't", "email", "a.b@x.co.id"},
		"buka https://x.id/a?b=1/2": {"buka", "https://x.id/a?b=1/2"},
		"✈️ 1️⃣ satu\r\ndua":        {"✈️", "1️⃣", "satu", "\n", "dua"},
		"nul\x00byte\xffend":        {"nul", "byte", "end"},
	} {
		t.Run(text, func(t *testing.T) {
			assert.Equal(t, expected, lo.Map(token.Tokenize(text), func(next token.Token, _ int) string { return next.Text }))
		})
	}
}

func TestStringRestoresTheTypedText(t *testing.T) {
	assert.Equal(t, "Top-up e-money (50%), yaa!", token.Tokenize("  Top-up   e-money (50%), yaa! ").String())
}

func TestMatchReturnsTheLongestPhrase(t *testing.T) {
	assert.Equal(t, 3, token.Tokenize("sabun cuci piring besar").Match(0, lexicon.Product))
}

func TestReadInteger(t *testing.T) {
	for text, expected := range map[string]int{"25": 25, "dua belas": 12, "seratus dua puluh lima": 125, "two hundred and forty-one": 241} {
		t.Run(text, func(t *testing.T) {
			tokens := token.Tokenize(text)

			actual, end := tokens.ReadInteger(0)

			assert.Equal(t, []int{expected, len(tokens)}, []int{actual, end})
		})
	}
}
