package summary_test

import (
	"context"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/internal/domain"
	"beres/server/internal/jobs"
	"beres/server/internal/postgres"
	"beres/server/internal/servertest"
)

// getJanuaryInstant returns an instant of January 2027 in the zone of new test accounts.
func getJanuaryInstant(day int, timeOfDay string) time.Time {
	return domain.ToInstant(civil.Date{Year: 2027, Month: time.January, Day: day}, timeOfDay, servertest.StartTime.Location())
}

func newItem(itemType domain.ItemType, title string, schedule domain.Schedule) domain.Item {
	return domain.NewItem(uuid.New(), itemType, title, schedule, servertest.StartTime, servertest.StartTime.Location())
}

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

func TestAcceptance3SummaryListsTheTaskDueToday(t *testing.T) {
	server, phone := startWithUser(t)
	phone.Create(newItem(domain.ItemTypeTask, "Kirim laporan", domain.Schedule{DueAt: getJanuaryInstant(12, "15:00")}))

	runJobAt(t, getJanuaryInstant(12, "06:59"), server)
	assert.Empty(t, servertest.List[domain.Summary](phone))

	runJobAt(t, getJanuaryInstant(12, "07:00"), server)
	assert.Equal(t, []int{12}, listStoredDays(t, server))
	assert.Equal(t, "Tasks\n• Kirim laporan · 15:00", servertest.GetOnly[domain.Summary](phone).Body)
}

func TestAcceptance4EmptySummaryReadsNothingDueToday(t *testing.T) {
	server, phone := startWithUser(t)
	runJobAt(t, getJanuaryInstant(12, "07:00"), server)
	assert.Equal(t, "Nothing due today", servertest.GetOnly[domain.Summary](phone).Body)
}

func TestSyncWritesADueSummaryBeforeTheJob(t *testing.T) {
	server, phone := startWithUser(t)
	server.Clock.Set(getJanuaryInstant(12, "07:00"))
	expected := servertest.GetOnly[domain.Summary](phone)

	runJobAt(t, getJanuaryInstant(12, "07:01"), server)
	assert.Equal(t, expected, servertest.GetOnly[domain.Summary](phone))
}

func TestN3TwoServersWriteEachSummaryOnce(t *testing.T) {
	const userCount = 120
	server := servertest.Start(t)
	seedUsers(t, server, userCount, 0)
	revisionsBefore := sumRevisions(t, server)

	runJobAt(t, getJanuaryInstant(12, "07:00"), server, server.StartReplica())
	assert.Len(t, listStoredDays(t, server), userCount)
	assert.Equal(t, revisionsBefore+userCount, sumRevisions(t, server))
}

func TestN3MovingTheTimeLaterDoesNotRewriteTheSummary(t *testing.T) {
	server, phone := startWithUser(t)
	runJobAt(t, getJanuaryInstant(12, "07:00"), server)
	expected := servertest.GetOnly[domain.Summary](phone)

	updateSettings(phone, "08:00", servertest.TimeZone)
	runJobAt(t, getJanuaryInstant(12, "08:00"), server)
	runJobAt(t, getJanuaryInstant(13, "07:30"), server)
	assert.Equal(t, expected, servertest.GetOnly[domain.Summary](phone))
}

func TestMovingTheTimeIntoThePastDoesNotSkipToday(t *testing.T) {
	server, phone := startWithUser(t)
	server.Clock.Set(getJanuaryInstant(12, "06:30"))
	updateSettings(phone, "06:00", servertest.TimeZone)
	runJobAt(t, getJanuaryInstant(12, "06:31"), server)
	assert.Equal(t, []int{12}, listStoredDays(t, server))
}

func TestChoosingAPastTimeAfterSignUpWaitsForTomorrow(t *testing.T) {
	server, phone := startWithUser(t)
	updateSettings(phone, "06:00", servertest.TimeZone)
	runJobAt(t, getJanuaryInstant(11, "10:05"), server)
	runJobAt(t, getJanuaryInstant(12, "06:00"), server)
	assert.Equal(t, []int{12}, listStoredDays(t, server))
}

func TestN4SummaryIsWrittenOnceAfterDowntime(t *testing.T) {
	server, _ := startWithUser(t)
	runJobAt(t, getJanuaryInstant(12, "07:20"), server)
	runJobAt(t, getJanuaryInstant(12, "07:25"), server)
	assert.Equal(t, []int{12}, listStoredDays(t, server))
}

func TestMissedDaysAreNotBackfilled(t *testing.T) {
	server, _ := startWithUser(t)
	runJobAt(t, getJanuaryInstant(15, "05:00"), server)
	assert.Empty(t, listStoredDays(t, server))
	runJobAt(t, getJanuaryInstant(15, "07:00"), server)
	assert.Equal(t, []int{15}, listStoredDays(t, server))
}

func TestR4SummaryKeepsItsLocalTimeInAnotherZone(t *testing.T) {
	server, phone := startWithUser(t)
	phone.Create(
		newItem(domain.ItemTypeTask, "Vitamin", domain.Schedule{DueAt: getJanuaryInstant(12, "08:00"), Repeat: domain.RepeatDaily}),
		newItem(domain.ItemTypeAppointment, "Call", domain.Schedule{DueAt: getJanuaryInstant(12, "14:00")}),
		newItem(domain.ItemTypeTask, "Pack", domain.Schedule{DueDate: civil.Date{Year: 2027, Month: time.January, Day: 12}}),
	)
	updateSettings(phone, "07:00", "Asia/Makassar")

	runJobAt(t, getJanuaryInstant(12, "06:00"), server)
	assert.Equal(t, []int{12}, listStoredDays(t, server))
	runJobAt(t, getJanuaryInstant(12, "07:00"), server)
	assert.Equal(t, "Appointments\n• Call · 15:00\n\nTasks\n• Vitamin · 08:00\n• Pack", servertest.GetOnly[domain.Summary](phone).Body)
}

func TestR6WeeklyMeetingIsInTheSummaryEveryMonday(t *testing.T) {
	server, phone := startWithUser(t)
	phone.Create(newItem(domain.ItemTypeAppointment, "Rapat", domain.Schedule{DueAt: getJanuaryInstant(11, "09:00"), Repeat: domain.RepeatWeekly}))
	for _, day := range []int{18, 19, 25} {
		runJobAt(t, getJanuaryInstant(day, "07:00"), server)
	}
	actual := lo.Map(servertest.List[domain.Summary](phone), func(summary domain.Summary, _ int) string { return summary.Body })
	assert.Equal(t, []string{"Appointments\n• Rapat · 09:00", "Nothing due today", "Appointments\n• Rapat · 09:00"}, actual)
}

func TestFailedSummaryIsRetriedAndDoesNotBlockOthers(t *testing.T) {
	server, phone := startWithUser(t)
	server.SignIn("budi@example.com")
	const negateKeyVersionSQL = "UPDATE users SET master_key_version = -master_key_version WHERE id = $1"
	lo.Must(server.Pool.Exec(t.Context(), negateKeyVersionSQL, phone.UserID))

	server.Clock.Set(getJanuaryInstant(12, "07:00"))
	require.ErrorContains(t, runSummaryJob(t.Context(), server), phone.UserID.String())
	assert.Len(t, listStoredDays(t, server), 1)

	lo.Must(server.Pool.Exec(t.Context(), negateKeyVersionSQL, phone.UserID))
	runJobAt(t, getJanuaryInstant(12, "07:03"), server)
	assert.Len(t, listStoredDays(t, server), 2)
}

func TestDeletedAccountGetsNoSummary(t *testing.T) {
	server, phone := startWithUser(t)
	phone.SendJSON(http.MethodDelete, "/account", nil).RequireSuccess()
	runJobAt(t, getJanuaryInstant(12, "07:00"), server)
	assert.Empty(t, listStoredDays(t, server))
}

// planRecorder keeps the plan of the last query that it ran.
type planRecorder struct {
	postgres.DBTX
	plan string
}

func (r *planRecorder) Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error) {
	rows := lo.Must(r.DBTX.Query(ctx, "EXPLAIN "+sql, arguments...))
	r.plan = strings.Join(lo.Must(pgx.CollectRows(rows, pgx.RowTo[string])), "\n")
	return r.DBTX.Query(ctx, sql, arguments...)
}

func TestIdleMinuteIsAnIndexLookup(t *testing.T) {
	server := servertest.Start(t)
	lo.Must(server.Pool.Exec(t.Context(), `WITH created AS (
			INSERT INTO users (id, email_hash, wrapped_key, master_key_version, created_at)
			SELECT gen_random_uuid(), int4send(index), '', 1, now() FROM generate_series(1, 5000) AS index RETURNING id
		) INSERT INTO summary_schedules SELECT id, $1, $1 FROM created`, getJanuaryInstant(12, "07:00")))
	lo.Must(server.Pool.Exec(t.Context(), "ANALYZE summary_schedules"))

	recorder := &planRecorder{DBTX: server.Pool}
	parameters := postgres.ClaimDueSummariesParams{Now: servertest.StartTime, RetryAt: servertest.StartTime, BatchSize: 100}
	assert.Empty(t, lo.Must(postgres.New(recorder).ClaimDueSummaries(t.Context(), parameters)))
	assert.Contains(t, recorder.plan, "Index Scan using summary_schedules_claimable")
	assert.NotContains(t, recorder.plan, "Seq Scan")
}
