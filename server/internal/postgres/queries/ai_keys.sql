-- name: UpsertAiKey :exec
INSERT INTO ai_keys (user_id, ciphertext) VALUES (@user_id, @ciphertext)
ON CONFLICT (user_id) DO UPDATE SET ciphertext = excluded.ciphertext;

-- name: GetAiKey :one
SELECT ciphertext FROM ai_keys WHERE user_id = @user_id;

-- name: DeleteAiKey :exec
DELETE FROM ai_keys WHERE user_id = @user_id;
