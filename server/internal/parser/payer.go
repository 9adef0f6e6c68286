package parser

import (
	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// isIncome recognizes money that was received, a balance and a price: "dapet bonus 2jt", "gaji 8jt masuk", "saldo BCA 5jt".
func isIncome(words token.List) bool {
	words = words[words.Skip(0, lexicon.DonePrefix, lexicon.MoneyPrefix):]
	if words.Is(0, lexicon.IncomeNoun) {
		words = removeAmount(words)
		return words.Skip(0, lexicon.IncomeNoun, lexicon.IncomeSuffix, lexicon.DonePrefix, lexicon.Self) == len(words) || words.Is(0, lexicon.Income) || words.Is(1, lexicon.IncomeSuffix)
	}
	return words.Is(0, lexicon.Income)
}

// isPaidByOther recognizes "Nina paid for my lunch", "mama kasih uang" and "ditraktir bos".
func isPaidByOther(words token.List) bool {
	if words.Contains(lexicon.PaidForUser) {
		return true
	}
	words = words[words.Match(0, lexicon.Determiner, lexicon.Auxiliary):]
	verbStart := words.Skip(measureName(words), lexicon.Auxiliary, lexicon.Self)
	length := words.Match(verbStart, lexicon.TreatVerb, lexicon.GiveVerb)
	if length == 0 || startsWithVerb(words) {
		return false
	}
	object := words[words.Skip(verbStart+length, lexicon.Purpose):]
	return startsWithPerson(words) || words[0].IsUnlisted() && (object.Is(0, lexicon.Self) || object.At(0).Normal == "my" || words.Is(verbStart, lexicon.GiveVerb))
}
