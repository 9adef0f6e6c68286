-- name: UpsertSignInCode :exec
INSERT INTO sign_in_codes (email_hash, code_hash, expires_at)
VALUES (@email_hash, @code_hash, @expires_at)
ON CONFLICT (email_hash) DO UPDATE
SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0;

-- name: CountSignInAttempt :execrows
UPDATE sign_in_codes SET attempt_count = attempt_count + 1
WHERE email_hash = @email_hash AND expires_at > @now AND attempt_count < @max_attempt_count;

-- name: ConsumeSignInCode :execrows
DELETE FROM sign_in_codes WHERE email_hash = @email_hash AND code_hash = @code_hash;

-- name: DeleteExpiredSignInCodes :exec
DELETE FROM sign_in_codes WHERE expires_at <= @now;

-- name: InsertSession :exec
INSERT INTO sessions (id, user_id, expires_at) VALUES (@id, @user_id, @expires_at);

-- name: GetSessionExpiry :one
SELECT expires_at FROM sessions WHERE id = @id AND user_id = @user_id AND expires_at > @now;

-- name: RenewSession :exec
UPDATE sessions SET expires_at = @expires_at WHERE id = @id;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = @id;

-- name: DeleteUserSessions :exec
DELETE FROM sessions WHERE user_id = @user_id;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at <= @now;

-- name: InsertDeletionMarker :exec
INSERT INTO deletion_markers (user_id_hash, expires_at) VALUES (@user_id_hash, @expires_at);

-- name: HasDeletionMarker :one
SELECT EXISTS (SELECT FROM deletion_markers WHERE user_id_hash = @user_id_hash);

-- name: DeleteExpiredDeletionMarkers :exec
DELETE FROM deletion_markers WHERE expires_at <= @now;
