-- name: ListAgendaRecords :many
-- One round trip, because the morning job runs this for every user. It selects appointments at any
-- date, since a series has dates before an occurrence that was moved ahead.
SELECT 'item'::text AS entity, id, content FROM items
WHERE items.user_id = @user_id AND deleted_at IS NULL AND status = 'open'
  AND (type = 'appointment' OR coalesce(due_at, due_date) < @due_before::timestamptz)
UNION ALL
SELECT 'goal', id, content FROM goals
WHERE user_id = @user_id AND deleted_at IS NULL AND status = 'active' AND deadline IS NOT NULL
UNION ALL
SELECT 'bill', id, content FROM bills WHERE user_id = @user_id AND deleted_at IS NULL
UNION ALL
SELECT 'billPayment', id, content FROM bill_payments WHERE user_id = @user_id AND deleted_at IS NULL
UNION ALL
SELECT 'receivable', id, content FROM receivables
WHERE user_id = @user_id AND deleted_at IS NULL AND NOT settled AND due_date < @due_before::timestamptz
UNION ALL
SELECT 'repayment', id, content FROM repayments WHERE user_id = @user_id AND deleted_at IS NULL;
