-- name: UpsertParseRequest :one
INSERT INTO parse_requests (user_id, message_id, id, attempt_count, leased_until)
VALUES (@user_id, @message_id, gen_random_uuid(), 1, @leased_until)
ON CONFLICT (user_id, message_id) DO UPDATE
SET id = excluded.id, attempt_count = 1, leased_until = excluded.leased_until
RETURNING *;

-- name: ClaimParseRequests :many
UPDATE parse_requests SET leased_until = @leased_until, attempt_count = attempt_count + 1
WHERE (user_id, message_id) IN (
    SELECT expired.user_id, expired.message_id FROM parse_requests AS expired
    WHERE expired.leased_until <= @now
    ORDER BY expired.leased_until
    LIMIT @max_count::integer
    FOR UPDATE SKIP LOCKED
)
RETURNING *;

-- name: DeleteParseRequest :execrows
DELETE FROM parse_requests WHERE user_id = @user_id AND id = @id;
