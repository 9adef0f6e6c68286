package postgres

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

const selectUserSQL = `SELECT wrapped_key, master_key_version, revision, last_mutation_id, last_mutation_at
	FROM users WHERE id = $1 AND deleted_at IS NULL`

// TxMode is how a UserTx begins.
type TxMode struct {
	beginSQL string
	userSQL  string
}

// ReadSnapshot sees one snapshot and takes no lock. LockUser holds the user's row lock.
var (
	ReadSnapshot = TxMode{beginSQL: "BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY", userSQL: selectUserSQL}
	LockUser     = TxMode{beginSQL: "BEGIN ISOLATION LEVEL READ COMMITTED", userSQL: selectUserSQL + " FOR NO KEY UPDATE"}
)

// UserTx is a transaction on one user's rows. Its Queue methods, BEGIN and COMMIT included, are
// sent together, because a round trip costs more than most of these statements.
type UserTx struct {
	// Queries runs at once, so it may be used only after the first Send.
	Queries *Queries
	// User is filled by the first Send, which fails with pgx.ErrNoRows for a deleted user.
	User User

	connection *pgxpool.Conn
	batch      *pgx.Batch
}

// BeginUserTx queues the start of a transaction. The caller must call Close.
func BeginUserTx(ctx context.Context, pool *pgxpool.Pool, userID uuid.UUID, mode TxMode) (*UserTx, error) {
	connection, err := pool.Acquire(ctx)
	if err != nil {
		return nil, err
	}
	tx := &UserTx{Queries: New(connection), User: User{ID: userID}, connection: connection, batch: &pgx.Batch{}}
	tx.batch.Queue(mode.beginSQL)
	tx.batch.Queue(mode.userSQL, userID).QueryRow(func(row pgx.Row) error {
		user := &tx.User
		return row.Scan(&user.WrappedKey, &user.MasterKeyVersion, &user.Revision, &user.LastMutationID, &user.LastMutationAt)
	})
	return tx, nil
}

// Send executes the queued statements in one round trip.
func (tx *UserTx) Send(ctx context.Context) error {
	batch := tx.batch
	if batch.Len() == 0 {
		return nil
	}
	tx.batch = &pgx.Batch{}
	return tx.connection.SendBatch(ctx, batch).Close()
}

// Commit executes the queued statements and commits, in one round trip.
func (tx *UserTx) Commit(ctx context.Context) error {
	tx.batch.Queue("COMMIT").Exec(func(tag pgconn.CommandTag) error {
		if tag.String() == "ROLLBACK" {
			return pgx.ErrTxCommitRollback
		}
		return nil
	})
	return tx.Send(ctx)
}

// Close rolls back unless the transaction has committed, and releases the connection.
func (tx *UserTx) Close(ctx context.Context) {
	const idleStatus = 'I'
	if tx.connection.Conn().PgConn().TxStatus() != idleStatus {
		// If this fails, the pool closes the connection, which also rolls back.
		_, _ = tx.connection.Exec(ctx, "ROLLBACK")
	}
	tx.connection.Release()
}
