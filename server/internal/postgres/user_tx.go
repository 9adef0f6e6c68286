package postgres

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

const selectUsersSQL = `SELECT id, wrapped_key, master_key_version, revision, last_mutation_id, last_mutation_at
	FROM users WHERE id = ANY($1) AND deleted_at IS NULL`

// TxMode is how a UserTx begins.
type TxMode struct {
	beginSQL string
	usersSQL string
}

var (
	// ReadSnapshot sees one snapshot and takes no lock.
	ReadSnapshot = TxMode{beginSQL: "BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY", usersSQL: selectUsersSQL}
	// LockUser waits for the row lock of one user.
	LockUser = TxMode{beginSQL: "BEGIN ISOLATION LEVEL READ COMMITTED", usersSQL: selectUsersSQL + " FOR NO KEY UPDATE"}
	// TryLockUsers omits the users whose row another transaction has locked, so it cannot wait or deadlock.
	TryLockUsers = TxMode{beginSQL: LockUser.beginSQL, usersSQL: LockUser.usersSQL + " SKIP LOCKED"}
)

// UserTx is a transaction on the rows of one or more users. Its Queue methods, BEGIN and COMMIT
// included, are sent together, because a round trip costs more than most of these statements.
type UserTx struct {
	// Queries runs at once, so it may be used only after the first Send.
	Queries *Queries
	// Users is filled by the first Send. It omits deleted users.
	Users map[uuid.UUID]User

	connection *pgxpool.Conn
	batch      *pgx.Batch
}

// BeginUserTx queues the start of a transaction. The caller must call Close.
func BeginUserTx(ctx context.Context, pool *pgxpool.Pool, userIDs []uuid.UUID, mode TxMode) (*UserTx, error) {
	connection, err := pool.Acquire(ctx)
	if err != nil {
		return nil, err
	}
	tx := &UserTx{Queries: New(connection), Users: map[uuid.UUID]User{}, connection: connection, batch: &pgx.Batch{}}
	tx.batch.Queue(mode.beginSQL)
	var user User
	columns := []any{&user.ID, &user.WrappedKey, &user.MasterKeyVersion, &user.Revision, &user.LastMutationID, &user.LastMutationAt}
	tx.queueQuery(mode.usersSQL, []any{userIDs}, columns, func() { tx.Users[user.ID] = user })
	return tx, nil
}

// queueQuery scans each row of the result into columns and then calls onRow.
func (tx *UserTx) queueQuery(sql string, arguments, columns []any, onRow func()) {
	tx.batch.Queue(sql, arguments...).Query(func(rows pgx.Rows) error {
		_, err := pgx.ForEachRow(rows, columns, func() error {
			onRow()
			return nil
		})
		return err
	})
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
