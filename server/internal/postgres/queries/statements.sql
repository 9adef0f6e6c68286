-- name: InsertStatementUpload :exec
INSERT INTO statement_uploads (user_id, statement_id, content, expires_at) VALUES ($1, $2, $3, $4);

-- name: GetStatementUploadSize :one
SELECT octet_length(content)::bigint FROM statement_uploads WHERE user_id = $1 AND statement_id = $2;

-- name: GetStatementUpload :one
SELECT content FROM statement_uploads WHERE user_id = $1 AND statement_id = $2;

-- name: DeleteStatementUpload :exec
DELETE FROM statement_uploads WHERE user_id = $1 AND statement_id = $2;

-- name: ListExpiredStatementUploads :many
SELECT user_id, statement_id FROM statement_uploads WHERE expires_at <= $1;

-- name: ListImportedRowIDs :many
SELECT imported.id FROM transactions imported
JOIN statements ON (statements.user_id, statements.id) = (imported.user_id, imported.statement_id)
WHERE imported.user_id = @user_id AND statements.bank_account_id = @bank_account_id AND imported.deleted_at IS NULL
UNION ALL
SELECT merges.row_id FROM statement_merges merges
JOIN transactions typed ON (typed.user_id, typed.id) = (merges.user_id, merges.transaction_id)
WHERE merges.user_id = @user_id AND typed.deleted_at IS NULL;

-- name: ListTypedTransactionIDs :many
SELECT id FROM transactions
WHERE user_id = $1 AND statement_id IS NULL AND deleted_at IS NULL
    AND date BETWEEN (@start_date::text)::date AND (@end_date::text)::date
ORDER BY date, id;

-- name: InsertStatementMerges :exec
INSERT INTO statement_merges (user_id, statement_id, row_id, transaction_id)
SELECT @user_id, @statement_id, unnest(@row_ids::uuid[]), unnest(@transaction_ids::uuid[]);

-- name: DeleteStatementMerges :many
DELETE FROM statement_merges WHERE user_id = $1 AND statement_id = $2 RETURNING row_id, transaction_id;

-- name: InsertStatementDuplicates :exec
INSERT INTO statement_duplicates (user_id, statement_id, row_ids) VALUES ($1, $2, $3);

-- name: ListStatementDuplicates :many
SELECT unnest(row_ids)::uuid FROM statement_duplicates WHERE user_id = $1 AND statement_id = $2;

-- name: DeleteStatementDuplicates :exec
DELETE FROM statement_duplicates WHERE user_id = $1 AND statement_id = $2;

-- name: GetStatementPreferences :one
SELECT content FROM statement_preferences WHERE user_id = $1;

-- name: UpsertStatementPreferences :exec
INSERT INTO statement_preferences (user_id, content) VALUES ($1, $2)
ON CONFLICT (user_id) DO UPDATE SET content = excluded.content;
