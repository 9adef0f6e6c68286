-- name: UpsertRoutineSchedule :exec
INSERT INTO routine_schedules (user_id, routine_id, next_run_date, next_run_at)
VALUES (@user_id, @routine_id, @next_run_date, @next_run_at)
ON CONFLICT (user_id, routine_id) DO UPDATE
SET next_run_date = excluded.next_run_date, next_run_at = excluded.next_run_at, leased_until = NULL;

-- name: DeleteRoutineSchedule :exec
DELETE FROM routine_schedules WHERE user_id = @user_id AND routine_id = @routine_id;

-- name: ListRoutineSchedules :many
SELECT * FROM routine_schedules WHERE user_id = @user_id;

-- name: IsRoutineDue :one
SELECT EXISTS (
    SELECT FROM routine_schedules WHERE user_id = @user_id AND routine_id = @routine_id AND next_run_at <= @now
);

-- name: ClaimDueRoutines :many
UPDATE routine_schedules SET leased_until = @leased_until::timestamptz
WHERE (user_id, routine_id) IN (
    SELECT due.user_id, due.routine_id FROM routine_schedules AS due
    WHERE due.next_run_at <= @now AND (due.leased_until IS NULL OR due.leased_until <= @now)
    ORDER BY due.next_run_at
    LIMIT 100
    FOR UPDATE SKIP LOCKED
)
RETURNING *;
