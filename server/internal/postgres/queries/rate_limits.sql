-- name: CountRequest :one
INSERT INTO rate_limits AS counter (key_hash, request_count, expires_at)
VALUES (@key_hash, 1, @expires_at)
ON CONFLICT (key_hash) DO UPDATE
SET request_count = CASE WHEN counter.expires_at > @now::timestamptz THEN counter.request_count + 1 ELSE 1 END,
    expires_at = CASE WHEN counter.expires_at > @now::timestamptz THEN counter.expires_at ELSE excluded.expires_at END
RETURNING request_count;

-- name: DeleteExpiredRateLimits :exec
DELETE FROM rate_limits WHERE expires_at <= @now;
