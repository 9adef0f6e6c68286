package oauth

import (
	"encoding/binary"
	"strings"
)

// The alphabet of RFC 8628 has no vowels and no characters that look alike.
const (
	userCodeAlphabet = "BCDFGHJKLMNPQRSTVWXZ"
	userCodeLength   = 8
)

var userCodeSeparators = strings.NewReplacer("-", "", " ", "")

// deriveUserCode returns a code such as "WDJB-MJHT". Deriving it lets a reloaded page show the
// same code while the database holds only its hash.
func (s *Service) deriveUserCode(browserSecret string) string {
	const base = uint64(len(userCodeAlphabet))
	number := binary.BigEndian.Uint64(s.keyring.HashLookup("oauth user code", browserSecret))
	code := make([]byte, userCodeLength)
	for index := range code {
		code[index] = userCodeAlphabet[number%base]
		number /= base
	}
	return string(code[:userCodeLength/2]) + "-" + string(code[userCodeLength/2:])
}

func (s *Service) hashUserCode(code string) []byte {
	return s.hashSecret(userCodeSeparators.Replace(strings.ToUpper(code)))
}
