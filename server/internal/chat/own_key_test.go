package chat_test

import (
	"bytes"
	"encoding/hex"
	"log"
	"log/slog"
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/internal/domain"
	"beres/server/internal/llm/llmtest"
	"beres/server/internal/servertest"
)

const (
	providerKey  = "AIza-secret-value-9876"
	waitTimeout  = 20 * time.Second
	pollInterval = 10 * time.Millisecond
)

func newModelReply(text string) llmtest.Response {
	return llmtest.NewReply(domain.AiProviderGemini, text)
}

func newTaskReply(title string) llmtest.Response {
	return newModelReply(`{"items":[{"type":"task","title":"` + title + `"}]}`)
}

// startOwnKeyPhone returns a user with a saved key, whose provider then sends responses.
func startOwnKeyPhone(t *testing.T, responses ...llmtest.Response) (*servertest.Device, *llmtest.Server) {
	provider := llmtest.Start(t, newModelReply(`{"items":[]}`))
	phone := servertest.Start(t, provider.GetEnvironment()).SignIn("sari@example.com")
	phone.SendJSON(http.MethodPost, "/ai/key/test", domain.AiKeyRequest{Provider: domain.AiProviderGemini, Key: providerKey}).RequireSuccess()
	provider.Reset(responses...)
	return phone, provider
}

// startDelayedCall sends a message whose first provider call answers "stale" only once release is closed.
func startDelayedCall(t *testing.T) (phone *servertest.Device, message domain.Message, release chan struct{}) {
	delayed := newTaskReply("stale")
	delayed.Release = make(chan struct{})
	phone, provider := startOwnKeyPhone(t, delayed, newTaskReply("current"))
	message = servertest.NewMessage("beli susu")
	phone.Create(message)
	require.Eventually(t, func() bool { return len(provider.ListRequests()) == 1 }, waitTimeout, pollInterval)
	return phone, message, delayed.Release
}

func waitUntilAnswered(t *testing.T, phone *servertest.Device, messageID uuid.UUID) (message domain.Message) {
	t.Helper()
	require.Eventually(t, func() bool {
		message, _ = lo.Find(servertest.List[domain.Message](phone), func(m domain.Message) bool { return m.ID == messageID })
		return message.Status != domain.MessageStatusParsing
	}, waitTimeout, pollInterval)
	return message
}

func sendAndWait(t *testing.T, phone *servertest.Device, text string) domain.Message {
	t.Helper()
	sent := sendText(phone, text).message
	require.Equal(t, domain.MessageStatusParsing, sent.Status)
	return waitUntilAnswered(t, phone, sent.ID)
}

func getCardTitle(phone *servertest.Device) string {
	return decodeRecord[domain.Item](servertest.GetOnly[domain.ParsedItem](phone).Change.Record).Title
}

func TestOwnModelsReplyBecomesACardAndSavesNothing(t *testing.T) {
	phone, provider := startOwnKeyPhone(t, newTaskReply("from the model"))

	message := sendAndWait(t, phone, "beli susu")

	assert.Equal(t, domain.MessageStatusParsed, message.Status)
	assert.Nil(t, message.FallbackReason)
	assert.Equal(t, "From the model", getCardTitle(phone))
	assert.Empty(t, servertest.List[domain.Item](phone))
	assert.Len(t, provider.ListRequests(), 1)
}

func TestItemWithNoTitleGetsOne(t *testing.T) {
	phone, _ := startOwnKeyPhone(t, newTaskReply(""))

	sendAndWait(t, phone, "ingetin besok")

	assert.Equal(t, "Reminder", getCardTitle(phone))
}

func TestOwnModelsUpdateWithNoMatchGetsAReply(t *testing.T) {
	phone, _ := startOwnKeyPhone(t, newModelReply(`{"items":[],"updates":[{"action":"complete","subject":"laporan"}]}`))

	sendAndWait(t, phone, "laporan kelar")

	texts := lo.Map(servertest.List[domain.Message](phone), func(message domain.Message, _ int) string { return message.Text })
	assert.Contains(t, texts, "I found nothing open that matches “laporan”.")
}

func TestProviderReceivesOnlyTheMessageAndTheMemoryThatItMentions(t *testing.T) {
	phone, provider := startOwnKeyPhone(t, newTaskReply("kado"))
	phone.Create(newPerson("Rina", "Istri\nSuka anggrek"), newPerson("Joko", "Suka catur"), newPerson("Dika", "Suka durian"), servertest.NewTask("servis motor"))

	sendAndWait(t, phone, "cari kado buat istri dan Joko")

	body := provider.ListRequests()[0].Body
	for text, isExpected := range map[string]bool{"cari kado": true, "anggrek": true, "catur": true, "durian": false, "servis motor": false, "sari@": false} {
		assert.Equal(t, isExpected, strings.Contains(body, text), text)
	}
}

func TestInvalidJSONIsRetriedOnceAndThenTheMessageFails(t *testing.T) {
	phone, provider := startOwnKeyPhone(t, newModelReply("not JSON"))

	message := sendAndWait(t, phone, "beli susu")

	assert.Equal(t, domain.MessageStatusFailed, message.Status)
	assert.Len(t, provider.ListRequests(), 2)
}

func TestFailedMessageCanBeRetriedUnchanged(t *testing.T) {
	phone, _ := startOwnKeyPhone(t, newModelReply("not JSON"), newModelReply("not JSON"), newTaskReply("third call"))
	message := sendAndWait(t, phone, "beli susu")

	message.Status = domain.MessageStatusQueued
	phone.Update(message, "status")

	assert.Equal(t, domain.MessageStatusParsed, waitUntilAnswered(t, phone, message.ID).Status)
	assert.Equal(t, "Third call", getCardTitle(phone))
}

func TestProviderFailureFallsBackToTheBuiltInParser(t *testing.T) {
	for status, expected := range map[int]domain.FallbackReason{
		401: domain.FallbackReasonKeyRejected,
		402: domain.FallbackReasonNoCredit,
		429: domain.FallbackReasonRateLimited,
		503: domain.FallbackReasonProviderUnavailable,
	} {
		t.Run(string(expected), func(t *testing.T) {
			phone, _ := startOwnKeyPhone(t, llmtest.Response{Status: status})

			message := sendAndWait(t, phone, "beli susu")

			assert.Equal(t, &expected, message.FallbackReason)
			assert.Equal(t, "Susu", getCardTitle(phone))
			assert.Equal(t, domain.AiModeOwnKey, servertest.GetOnly[domain.Profile](phone).AiMode)
		})
	}
}

func TestSavedKeyIsNotUsedInAnotherMode(t *testing.T) {
	phone, provider := startOwnKeyPhone(t, newTaskReply("from the model"))
	profile := servertest.GetOnly[domain.Profile](phone)
	profile.AiMode = domain.AiModeBuiltin
	phone.Update(profile, "aiMode")

	assert.Len(t, sendText(phone, "beli susu").cards, 1)
	assert.Empty(t, provider.ListRequests())
}

func TestJobFinishesAMessageWhoseReplicaStoppedAnswering(t *testing.T) {
	phone, message, _ := startDelayedCall(t)
	replica := phone.Server.StartReplica()

	replica.RunJobs()
	require.Empty(t, servertest.List[domain.ParsedItem](phone), "the lease has not ended")
	replica.Clock.Advance(2 * time.Minute)
	replica.RunJobs()

	assert.Equal(t, domain.MessageStatusParsed, waitUntilAnswered(t, phone, message.ID).Status)
	assert.Equal(t, "Current", getCardTitle(phone))
}

func TestBuiltInParserAnswersAfterThreeInterruptedAttempts(t *testing.T) {
	phone, _, _ := startDelayedCall(t)
	_, err := phone.Server.Pool.Exec(t.Context(), "UPDATE parse_requests SET attempt_count = 3")
	require.NoError(t, err)

	phone.Server.Clock.Advance(2 * time.Minute)
	phone.Server.RunJobs()

	assert.Equal(t, "Susu", getCardTitle(phone))
}

func TestReplyToTheTextBeforeAnEditIsDiscarded(t *testing.T) {
	phone, message, release := startDelayedCall(t)

	message.Text = "beli roti"
	phone.Update(message, "text", "status")
	close(release)

	waitUntilAnswered(t, phone, message.ID)
	assert.Equal(t, "Current", getCardTitle(phone))
}

func TestKeyAndTextAreAbsentFromTheLogsAndADump(t *testing.T) {
	var logs bytes.Buffer
	log.SetOutput(&logs)
	defer log.SetOutput(os.Stderr)
	defer slog.SetLogLoggerLevel(slog.SetLogLoggerLevel(slog.LevelDebug))
	const text = "beli rambutan"
	phone, _ := startOwnKeyPhone(t, llmtest.Response{Status: 401, Body: `{"error":{"code":401,"message":"` + providerKey + " " + text + `"}}`})

	sendAndWait(t, phone, text)
	phone.SendJSON(http.MethodPost, "/ai/key/test", domain.AiKeyRequest{Provider: domain.AiProviderGemini, Key: providerKey})
	log.SetOutput(os.Stderr)

	require.Contains(t, logs.String(), "provider call failed")
	output := logs.String() + phone.Server.DumpDatabase()
	for _, secret := range []string{providerKey, text} {
		assert.NotContains(t, output, secret)
		assert.NotContains(t, output, hex.EncodeToString([]byte(secret)))
	}
}
