-- name: ListRecordVersions :many
SELECT entity, record_id, revision FROM record_versions
WHERE user_id = @user_id AND revision > @after_revision
ORDER BY revision
LIMIT @page_size;

-- name: HasAppliedMutation :one
SELECT EXISTS (SELECT FROM applied_mutations WHERE user_id = @user_id AND id = @id AND applied_at = @applied_at);

-- name: DeleteOldAppliedMutations :exec
-- A user's last mutation stays, because the cursors of idle devices name it.
DELETE FROM applied_mutations USING users
WHERE users.id = applied_mutations.user_id
  AND applied_mutations.id <> users.last_mutation_id
  AND applied_mutations.applied_at < @applied_before;

-- name: NotifyChannel :exec
SELECT pg_notify(@channel::text, payload) FROM unnest(@payloads::text[]) AS payload;
