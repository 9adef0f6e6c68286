package demo_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/dev/demo"
	"beres/server/internal/domain"
	"beres/server/internal/servertest"
)

func TestAccountHasOneMorningSummaryAtAnyTimeOfDay(t *testing.T) {
	server := servertest.Start(t)
	server.Clock.Set(servertest.GetJanuaryInstant(11, "03:00"))
	require.NoError(t, demo.SeedAccount(t.Context(), server.Application, demo.Email))

	for _, timeOfDay := range []string{"03:00", "10:00"} {
		server.Clock.Set(servertest.GetJanuaryInstant(11, timeOfDay))
		require.NoError(t, demo.WriteMorningSummary(t.Context(), server.Application, demo.Email))

		actual := lo.Filter(servertest.List[domain.Summary](server.SignIn(demo.Email)), func(summary domain.Summary, _ int) bool {
			return summary.Source == domain.SummarySourceApp && summary.Date == servertest.GetJanuaryDate(11)
		})
		require.Len(t, actual, 1, timeOfDay)
		assert.Contains(t, actual[0].Body, "Overdue\n• Perpanjang STNK motor")
	}
}
