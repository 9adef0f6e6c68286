-- name: UpsertUser :one
INSERT INTO users (id, email_hash, wrapped_key, master_key_version, created_at)
VALUES (@id, @email_hash, @wrapped_key, @master_key_version, @now)
ON CONFLICT (email_hash) DO UPDATE SET email_hash = excluded.email_hash
RETURNING id;

-- name: DestroyUserKey :exec
UPDATE users SET email_hash = NULL, wrapped_key = NULL, deleted_at = @now::timestamptz WHERE id = @id;

-- name: PurgeDeletedUser :execrows
DELETE FROM users
WHERE id = (SELECT id FROM users WHERE deleted_at IS NOT NULL LIMIT 1 FOR UPDATE SKIP LOCKED);

-- name: ListUsersWithOtherMasterKey :many
SELECT * FROM users
WHERE master_key_version <> @master_key_version AND deleted_at IS NULL AND id > @after_id
ORDER BY id
LIMIT 500;

-- name: UpdateWrappedKey :exec
UPDATE users SET wrapped_key = @wrapped_key, master_key_version = @master_key_version
WHERE id = @id AND deleted_at IS NULL;
