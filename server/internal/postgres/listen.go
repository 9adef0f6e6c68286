package postgres

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// Listen passes each notification on channel to onPayload until ctx is done or the connection
// fails. It uses a connection of its own, outside pool.
func Listen(ctx context.Context, pool *pgxpool.Pool, channel string, onListening func(), onPayload func(string)) error {
	connection, err := pgx.ConnectConfig(ctx, pool.Config().ConnConfig)
	if err != nil {
		return err
	}
	defer connection.Close(context.WithoutCancel(ctx))
	if _, err := connection.Exec(ctx, "LISTEN "+pgx.Identifier{channel}.Sanitize()); err != nil {
		return err
	}
	onListening()
	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		onPayload(notification.Payload)
	}
}
