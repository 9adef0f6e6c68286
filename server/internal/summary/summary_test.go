package summary_test

import (
	"context"
	"net/http"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/internal/domain"
	"beres/server/internal/postgres"
	"beres/server/internal/servertest"
)

func TestAcceptance3SummaryListsTheTaskDueToday(t *testing.T) {
	server, phone := startWithUser(t)
	phone.Create(servertest.NewItem(domain.ItemTypeTask, "Kirim laporan", domain.Schedule{DueAt: servertest.GetJanuaryInstant(12, "15:00")}))

	runJobAt(t, servertest.GetJanuaryInstant(12, "06:59"), server)
	assert.Empty(t, servertest.List[domain.Summary](phone))

	runJobAt(t, servertest.GetJanuaryInstant(12, "07:00"), server)
	assert.Equal(t, []int{12}, listStoredDays(t, server))
	assert.Equal(t, "Tasks\n• Kirim laporan · 15:00", servertest.GetOnly[domain.Summary](phone).Body)
}

func TestAcceptance4EmptySummaryReadsNothingDueToday(t *testing.T) {
	server, phone := startWithUser(t)
	runJobAt(t, servertest.GetJanuaryInstant(12, "07:00"), server)
	assert.Equal(t, "Nothing due today", servertest.GetOnly[domain.Summary](phone).Body)
}

func TestSyncWritesADueSummaryBeforeTheJob(t *testing.T) {
	server, phone := startWithUser(t)
	server.Clock.Set(servertest.GetJanuaryInstant(12, "07:00"))
	expected := servertest.GetOnly[domain.Summary](phone)

	runJobAt(t, servertest.GetJanuaryInstant(12, "07:01"), server)
	assert.Equal(t, expected, servertest.GetOnly[domain.Summary](phone))
}

func TestN3TwoServersWriteEachSummaryOnce(t *testing.T) {
	const userCount = 120
	server := servertest.Start(t)
	seedUsers(t, server, userCount, 0)
	revisionsBefore := sumRevisions(t, server)

	runJobAt(t, servertest.GetJanuaryInstant(12, "07:00"), server, server.StartReplica())
	assert.Len(t, listStoredDays(t, server), userCount)
	assert.Equal(t, revisionsBefore+userCount, sumRevisions(t, server))
}

func TestN3MovingTheTimeLaterDoesNotRewriteTheSummary(t *testing.T) {
	server, phone := startWithUser(t)
	runJobAt(t, servertest.GetJanuaryInstant(12, "07:00"), server)
	expected := servertest.GetOnly[domain.Summary](phone)

	updateSettings(phone, "08:00", servertest.TimeZone)
	runJobAt(t, servertest.GetJanuaryInstant(12, "08:00"), server)
	runJobAt(t, servertest.GetJanuaryInstant(13, "07:30"), server)
	assert.Equal(t, expected, servertest.GetOnly[domain.Summary](phone))
}

func TestMovingTheTimeIntoThePastDoesNotSkipToday(t *testing.T) {
	server, phone := startWithUser(t)
	server.Clock.Set(servertest.GetJanuaryInstant(12, "06:30"))
	updateSettings(phone, "06:00", servertest.TimeZone)
	runJobAt(t, servertest.GetJanuaryInstant(12, "06:31"), server)
	assert.Equal(t, []int{12}, listStoredDays(t, server))
}

func TestChoosingAPastTimeAfterSignUpWaitsForTomorrow(t *testing.T) {
	server, phone := startWithUser(t)
	updateSettings(phone, "06:00", servertest.TimeZone)
	runJobAt(t, servertest.GetJanuaryInstant(11, "10:05"), server)
	runJobAt(t, servertest.GetJanuaryInstant(12, "06:00"), server)
	assert.Equal(t, []int{12}, listStoredDays(t, server))
}

func TestN4SummaryIsWrittenOnceAfterDowntime(t *testing.T) {
	server, _ := startWithUser(t)
	runJobAt(t, servertest.GetJanuaryInstant(12, "07:20"), server)
	runJobAt(t, servertest.GetJanuaryInstant(12, "07:25"), server)
	assert.Equal(t, []int{12}, listStoredDays(t, server))
}

func TestMissedDaysAreNotBackfilled(t *testing.T) {
	server, _ := startWithUser(t)
	runJobAt(t, servertest.GetJanuaryInstant(15, "05:00"), server)
	assert.Empty(t, listStoredDays(t, server))
	runJobAt(t, servertest.GetJanuaryInstant(15, "07:00"), server)
	assert.Equal(t, []int{15}, listStoredDays(t, server))
}

func TestR4SummaryKeepsItsLocalTimeInAnotherZone(t *testing.T) {
	server, phone := startWithUser(t)
	phone.Create(
		servertest.NewItem(domain.ItemTypeTask, "Vitamin", domain.Schedule{DueAt: servertest.GetJanuaryInstant(12, "08:00"), Repeat: domain.RepeatDaily}),
		servertest.NewItem(domain.ItemTypeAppointment, "Call", domain.Schedule{DueAt: servertest.GetJanuaryInstant(12, "14:00")}),
		servertest.NewItem(domain.ItemTypeTask, "Pack", domain.Schedule{DueDate: servertest.GetJanuaryDate(12)}),
	)
	updateSettings(phone, "07:00", "Asia/Makassar")

	runJobAt(t, servertest.GetJanuaryInstant(12, "06:00"), server)
	assert.Equal(t, []int{12}, listStoredDays(t, server))
	runJobAt(t, servertest.GetJanuaryInstant(12, "07:00"), server)
	assert.Equal(t, "Appointments\n• Call · 15:00\n\nTasks\n• Vitamin · 08:00\n• Pack", servertest.GetOnly[domain.Summary](phone).Body)
}

func TestR6WeeklyMeetingIsInTheSummaryEveryMonday(t *testing.T) {
	server, phone := startWithUser(t)
	phone.Create(servertest.NewItem(domain.ItemTypeAppointment, "Rapat", domain.Schedule{DueAt: servertest.GetJanuaryInstant(11, "09:00"), Repeat: domain.RepeatWeekly}))
	for _, day := range []int{18, 19, 25} {
		runJobAt(t, servertest.GetJanuaryInstant(day, "07:00"), server)
	}
	actual := lo.Map(servertest.List[domain.Summary](phone), func(summary domain.Summary, _ int) string { return summary.Body })
	assert.Equal(t, []string{"Appointments\n• Rapat · 09:00", "Nothing due today", "Appointments\n• Rapat · 09:00"}, actual)
}

func TestFailedSummaryIsRetriedAndDoesNotBlockOthers(t *testing.T) {
	server, phone := startWithUser(t)
	server.SignIn("budi@example.com")
	const negateKeyVersionSQL = "UPDATE users SET master_key_version = -master_key_version WHERE id = $1"
	lo.Must(server.Pool.Exec(t.Context(), negateKeyVersionSQL, phone.UserID))

	server.Clock.Set(servertest.GetJanuaryInstant(12, "07:00"))
	require.ErrorContains(t, runSummaryJob(t.Context(), server), phone.UserID.String())
	assert.Len(t, listStoredDays(t, server), 1)

	lo.Must(server.Pool.Exec(t.Context(), negateKeyVersionSQL, phone.UserID))
	runJobAt(t, servertest.GetJanuaryInstant(12, "07:03"), server)
	assert.Len(t, listStoredDays(t, server), 2)
}

func TestDeletedAccountGetsNoSummary(t *testing.T) {
	server, phone := startWithUser(t)
	phone.SendJSON(http.MethodDelete, "/account", nil).RequireSuccess()
	runJobAt(t, servertest.GetJanuaryInstant(12, "07:00"), server)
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
		) INSERT INTO summary_schedules SELECT id, $1, $1 FROM created`, servertest.GetJanuaryInstant(12, "07:00")))
	lo.Must(server.Pool.Exec(t.Context(), "ANALYZE summary_schedules"))

	recorder := &planRecorder{DBTX: server.Pool}
	parameters := postgres.ClaimDueSummariesParams{Now: servertest.StartTime, RetryAt: servertest.StartTime, BatchSize: 100}
	assert.Empty(t, lo.Must(postgres.New(recorder).ClaimDueSummaries(t.Context(), parameters)))
	assert.Contains(t, recorder.plan, "Index Scan using summary_schedules_claimable")
	assert.NotContains(t, recorder.plan, "Seq Scan")
}
