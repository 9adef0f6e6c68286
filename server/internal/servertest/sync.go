package servertest

import (
	"encoding/json"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"beres/server/internal/domain"
	"beres/server/internal/records"
)

const eventTimeout = 10 * time.Second

// NewMutation returns an update of fields made now or, with no fields, a create.
func (d *Device) NewMutation(record domain.Record, fields ...string) domain.Mutation {
	return domain.Mutation{
		ID:        uuid.New(),
		Entity:    record.Key().Entity,
		Operation: lo.Ternary(len(fields) == 0, domain.OperationCreate, domain.OperationUpdate),
		Record:    lo.Must(json.Marshal(record)),
		Fields:    fields,
		ChangedAt: d.Server.Clock.Now(),
	}
}

// Push sends mutations and returns the response, rejections included.
func (d *Device) Push(mutations ...domain.Mutation) domain.PushResponse {
	d.Server.tb.Helper()
	request := domain.PushRequest{SentAt: d.Server.Clock.Now(), Mutations: mutations}
	return DecodeBody[domain.PushResponse](d.SendJSON(http.MethodPost, "/sync", request))
}

// Create syncs new records and fails the test on a rejection.
func (d *Device) Create(records ...domain.Record) {
	d.Server.tb.Helper()
	mutations := lo.Map(records, func(record domain.Record, _ int) domain.Mutation { return d.NewMutation(record) })
	require.Empty(d.Server.tb, d.Push(mutations...).Rejections)
}

// Seed saves seeds on the server in one transaction, with no limit on their count or entity.
func Seed[R domain.Record](device *Device, seeds ...R) {
	tb := device.Server.tb
	tb.Helper()
	require.NoError(tb, device.Server.Store.Write(tb.Context(), device.UserID, func(tx *records.Tx) error {
		return records.Save(tb.Context(), tx, seeds...)
	}))
}

// Update syncs fields of record and fails the test on a rejection.
func (d *Device) Update(record domain.Record, fields ...string) {
	d.Server.tb.Helper()
	require.Empty(d.Server.tb, d.Push(d.NewMutation(record, fields...)).Rejections)
}

// Pull returns one page of changes.
func (d *Device) Pull(since string) domain.PullResponse {
	d.Server.tb.Helper()
	return DecodeBody[domain.PullResponse](d.SendJSON(http.MethodGet, "/sync?since="+since, nil))
}

// List returns every R that a full sync delivers and that is not deleted, in revision order.
func List[R domain.Record](device *Device) []R {
	tb := device.Server.tb
	tb.Helper()
	var records []R
	for page := (domain.PullResponse{HasMore: true}); page.HasMore; {
		page = device.Pull(page.Cursor)
		for _, content := range page.Records[lo.Empty[R]().Key().Entity] {
			var record R
			require.NoError(tb, json.Unmarshal(content, &record))
			if string(lo.Must(domain.ParseFields(content))["deletedAt"]) == "null" {
				records = append(records, record)
			}
		}
	}
	return records
}

// GetOnly returns the user's one R, and fails the test if there is not exactly one.
func GetOnly[R domain.Record](device *Device) R {
	device.Server.tb.Helper()
	records := List[R](device)
	require.Len(device.Server.tb, records, 1)
	return records[0]
}

// OpenSocket subscribes to events. Reads from the socket fail after 10 seconds.
func (d *Device) OpenSocket() *websocket.Conn {
	tb := d.Server.tb
	tb.Helper()
	dialer := websocket.Dialer{Subprotocols: []string{"beres", d.Token}}
	socket, response, err := dialer.DialContext(tb.Context(), strings.Replace(d.Server.URL, "http", "ws", 1)+"/events", nil)
	require.NoError(tb, err)
	defer response.Body.Close()
	tb.Cleanup(func() { socket.Close() })
	require.NoError(tb, socket.SetReadDeadline(time.Now().Add(eventTimeout)))
	return socket
}

// WaitForEvent reads from socket until eventType arrives.
func WaitForEvent(socket *websocket.Conn, eventType domain.EventType) error {
	for {
		var event domain.ServerEvent
		if err := socket.ReadJSON(&event); err != nil || event.Type == eventType {
			return err
		}
	}
}
