-- name: ListUsersWithExpiredProposals :many
SELECT DISTINCT proposals.user_id FROM proposals
JOIN users ON users.id = proposals.user_id AND users.deleted_at IS NULL
WHERE proposals.status = 'pending' AND proposals.expires_at <= @now;
