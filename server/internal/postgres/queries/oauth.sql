-- name: InsertOAuthClient :exec
INSERT INTO oauth_clients (id, name, redirect_uris, expires_at)
VALUES (@id, @name, @redirect_uris, @expires_at::timestamptz)
ON CONFLICT (id) DO NOTHING;

-- name: RenewOAuthClient :execrows
UPDATE oauth_clients SET expires_at = CASE WHEN expires_at IS NOT NULL THEN @expires_at::timestamptz END WHERE id = @id;

-- name: GetOAuthClient :one
SELECT name, redirect_uris FROM oauth_clients WHERE id = @id;

-- name: ClearOAuthClientExpiry :exec
UPDATE oauth_clients SET expires_at = NULL WHERE id = @id AND expires_at IS NOT NULL;

-- name: DeleteExpiredOAuthClients :exec
DELETE FROM oauth_clients WHERE expires_at <= @now::timestamptz;

-- name: InsertOAuthRequest :exec
INSERT INTO oauth_requests (id, browser_secret_hash, user_code_hash, client_id, client_name, redirect_uri, state, code_challenge, scopes, expires_at)
VALUES (@id, @browser_secret_hash, @user_code_hash, @client_id, @client_name, @redirect_uri, @state, @code_challenge, @scopes, @expires_at);

-- name: GetBrowserOAuthRequest :one
SELECT * FROM oauth_requests
WHERE id = @id AND browser_secret_hash = @browser_secret_hash AND expires_at > @now;

-- name: ClaimOAuthRequest :one
UPDATE oauth_requests SET user_id = @user_id::uuid
WHERE user_code_hash = @user_code_hash AND is_approved IS NULL AND expires_at > @now
  AND (user_id IS NULL OR user_id = @user_id::uuid)
RETURNING *;

-- name: GetUserOAuthRequest :one
SELECT * FROM oauth_requests WHERE id = @id AND user_id = @user_id::uuid AND expires_at > @now;

-- name: DecideOAuthRequest :exec
UPDATE oauth_requests SET is_approved = @is_approved::boolean, expires_at = @expires_at WHERE id = @id;

-- name: MarkOAuthRequestRedirected :execrows
UPDATE oauth_requests SET is_redirected = true WHERE id = @id AND NOT is_redirected;

-- name: DeleteUserOAuthRequests :exec
DELETE FROM oauth_requests WHERE user_id = @user_id::uuid;

-- name: DeleteExpiredOAuthRequests :exec
DELETE FROM oauth_requests WHERE expires_at <= @now;

-- name: InsertOAuthGrant :exec
INSERT INTO oauth_grants (id, user_id, client_id, redirect_uri, code_challenge, scopes, resource, expires_at)
VALUES (@id, @user_id, @client_id, @redirect_uri, @code_challenge, @scopes, @resource, @expires_at);

-- name: RenewOAuthGrant :exec
UPDATE oauth_grants SET expires_at = @expires_at WHERE id = @id;

-- name: ListExpiredOAuthGrants :many
SELECT id, user_id FROM oauth_grants WHERE expires_at <= @now;

-- name: DeleteOAuthGrant :exec
DELETE FROM oauth_grants WHERE id = @id AND user_id = @user_id;

-- name: DeleteUserOAuthGrants :exec
DELETE FROM oauth_grants WHERE user_id = @user_id;

-- name: InsertOAuthToken :execrows
INSERT INTO oauth_tokens (token_hash, grant_id, kind, expires_at)
SELECT @token_hash, oauth_grants.id, @kind, @expires_at FROM oauth_grants WHERE oauth_grants.id = @grant_id;

-- name: GetOAuthToken :one
SELECT sqlc.embed(oauth_grants), oauth_tokens.used_at
FROM oauth_tokens JOIN oauth_grants ON oauth_grants.id = oauth_tokens.grant_id
WHERE token_hash = @token_hash AND kind = @kind AND resource = @resource
  AND oauth_tokens.expires_at > @now AND oauth_grants.expires_at > @now;

-- name: MarkOAuthTokensUsed :exec
UPDATE oauth_tokens SET used_at = @now::timestamptz WHERE grant_id = @grant_id AND kind = @kind AND used_at IS NULL;

-- name: DeleteExpiredOAuthTokens :exec
DELETE FROM oauth_tokens WHERE expires_at <= @now;
