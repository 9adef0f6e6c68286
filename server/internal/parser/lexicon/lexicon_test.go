package lexicon

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestNormalize(t *testing.T) {
	for expected, forms := range map[string][]string{
		"besok":     {"Besok", "bsk", "besoook"},
		"siram":     {"menyiram", "nyiramin", "disiram", "siramkan"},
		"bersihkan": {"bersihin", "membersihkan", "ngebersihin"},
		"meeting":   {"meetnig", "meetings", "meetingnya"},
		"battery":   {"batteries"},
		"telur":     {"tellur"},
		"minum":     {"mnum"},
		"lipat":     {"lipet", "ngelipet"},
		"express":   {"express"},
		"hr":        {"HR"},
		"zorblat":   {"Zorblat"},
	} {
		for _, form := range forms {
			t.Run(form, func(t *testing.T) {
				assert.Equal(t, expected, Normalize(form).Normal)
			})
		}
	}
}

func TestParseFileExpandsAlternatives(t *testing.T) {
	actual, err := parseFile("# comment\n[month]\n5 = (bulan|) mei")

	require.NoError(t, err)
	may := entry{Month, Value{Label: "5", Number: 5}}
	assert.Equal(t, []phrase{{[]string{"bulan", "mei"}, may}, {[]string{"mei"}, may}}, actual)
}

func TestParseFileRejectsInvalidContent(t *testing.T) {
	for content, expectedError := range map[string]string{
		"[months]\nmei":           `unknown class "months"`,
		"[month]\n(bulan mei":     `invalid pattern "(bulan mei" in class "month"`,
		"[product]\ntelur,, susu": `invalid pattern "" in class "product"`,
	} {
		t.Run(content, func(t *testing.T) {
			_, err := parseFile(content)

			assert.EqualError(t, err, expectedError)
		})
	}
}

func TestClassesFitTheBitSet(t *testing.T) {
	assert.LessOrEqual(t, len(classesByName), maxClassCount)
}
