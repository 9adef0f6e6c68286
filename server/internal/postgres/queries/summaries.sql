-- name: UpsertSummarySchedule :exec
INSERT INTO summary_schedules (user_id, due_at, claimable_at) VALUES (@user_id, @due_at, @due_at)
ON CONFLICT (user_id) DO UPDATE SET due_at = excluded.due_at, claimable_at = excluded.claimable_at;

-- name: IsSummaryDue :one
SELECT EXISTS (SELECT 1 FROM summary_schedules WHERE user_id = @user_id AND due_at <= @due_by);

-- name: ClaimDueSummaries :many
UPDATE summary_schedules SET claimable_at = @retry_at
WHERE user_id = ANY (ARRAY(
    SELECT due.user_id FROM summary_schedules AS due
    WHERE due.claimable_at <= @now
    ORDER BY due.claimable_at
    LIMIT @batch_size
    FOR UPDATE SKIP LOCKED
))
RETURNING user_id;
