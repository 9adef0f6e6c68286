package summary_test

import (
	"context"
	"fmt"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"beres/server/internal/domain"
	"beres/server/internal/jobs"
	"beres/server/internal/records"
	"beres/server/internal/servertest"
)

func startWithUser(t *testing.T) (*servertest.Server, *servertest.Device) {
	server := servertest.Start(t)
	return server, server.SignIn("sari@example.com")
}

func runSummaryJob(ctx context.Context, server *servertest.Server) error {
	job, _ := lo.Find(server.Jobs, func(job jobs.Job) bool { return job.Name == "write morning summaries" })
	return job.Run(ctx)
}

func runJobAt(tb testing.TB, instant time.Time, servers ...*servertest.Server) {
	servers[0].Clock.Set(instant)
	var running sync.WaitGroup
	for _, server := range servers {
		running.Go(func() { assert.NoError(tb, runSummaryJob(tb.Context(), server)) })
	}
	running.Wait()
}

// listStoredDays reads the table directly, because a sync would itself write a due summary.
func listStoredDays(tb testing.TB, server *servertest.Server) []int {
	rows := lo.Must(server.Pool.Query(tb.Context(), "SELECT extract(day FROM date)::int FROM summaries ORDER BY date"))
	return lo.Must(pgx.CollectRows(rows, pgx.RowTo[int]))
}

func sumRevisions(tb testing.TB, server *servertest.Server) (total int) {
	require.NoError(tb, server.Pool.QueryRow(tb.Context(), "SELECT sum(revision) FROM users").Scan(&total))
	return total
}

func updateSettings(phone *servertest.Device, summaryTime, timeZone string) {
	profile := servertest.GetOnly[domain.Profile](phone)
	profile.SummaryTime, profile.TimeZone = summaryTime, timeZone
	phone.Update(profile, "summaryTime", "timeZone")
}

// newOpenItem returns a task or an appointment that is overdue, due on 12 January or upcoming.
func newOpenItem(index int) domain.Item {
	itemType := lo.Ternary(index%4 == 0, domain.ItemTypeAppointment, domain.ItemTypeTask)
	repeat := lo.Ternary(index%5 == 0, domain.RepeatDaily, domain.RepeatNone)
	return servertest.NewItem(itemType, fmt.Sprintf("Kirim laporan %d", index), domain.Schedule{DueAt: servertest.GetJanuaryInstant(10+index%6, "09:00"), Repeat: repeat})
}

func seedUsers(tb testing.TB, server *servertest.Server, userCount, itemCount int) {
	group, ctx := errgroup.WithContext(tb.Context())
	group.SetLimit(4)
	for index := range userCount {
		group.Go(func() error {
			userID, err := server.Handlers.Auth.EnsureAccount(ctx, fmt.Sprintf("user%d@example.com", index), domain.LocaleID, servertest.TimeZone)
			if err != nil {
				return err
			}
			return server.Store.Write(ctx, userID, func(tx *records.Tx) error {
				return records.Save(ctx, tx, lo.Times(itemCount, newOpenItem)...)
			})
		})
	}
	require.NoError(tb, group.Wait())
}
