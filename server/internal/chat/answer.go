package chat

import (
	"context"
	"log/slog"
	"runtime/debug"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"beres/server/internal/chat/card"
	"beres/server/internal/domain"
	"beres/server/internal/parser"
	"beres/server/internal/postgres"
	"beres/server/internal/records"
	"beres/server/internal/report"
	"beres/server/internal/translation"
)

// maxNoticeCount keeps the notices within the length of one message.
const maxNoticeCount = 8

// parseFunc has the signature of parser.Parse.
type parseFunc func(text string, typedAt time.Time) parser.Result

// NewAssistantMessage returns a message from the assistant that answers no user message.
func NewAssistantMessage(text string, now time.Time, timeZone domain.TimeZone) domain.Message {
	return domain.Message{
		ID: uuid.New(), Role: domain.MessageRoleAssistant, Status: domain.MessageStatusParsed,
		Text: text, TypedAt: now, TimeZone: timeZone, CreatedAt: now,
	}
}

// answerMessage saves message as parsed, with its cards and replies. If any of them is invalid, it
// saves only the message, as failed.
func answerMessage(ctx context.Context, tx *records.Tx, message domain.Message, parse parseFunc) error {
	answer, err := buildAnswer(ctx, tx, message, parse)
	if domain.HasErrorCode(err, domain.ErrorCodeInvalidRecord) {
		return failMessage(ctx, tx, message)
	}
	if err != nil {
		return err
	}
	message.Status = domain.MessageStatusParsed
	return records.Save(ctx, tx, append(answer, message)...)
}

func failMessage(ctx context.Context, tx *records.Tx, message domain.Message) error {
	message.Status = domain.MessageStatusFailed
	return records.Save(ctx, tx, message)
}

// buildAnswer returns the validated cards and replies of message.
func buildAnswer(ctx context.Context, tx *records.Tx, message domain.Message, parse parseFunc) (answer []domain.Record, err error) {
	// A device resends a mutation until it succeeds, so a text that causes a panic would block its queue.
	defer func() {
		if recover() != nil {
			slog.ErrorContext(ctx, "panic while parsing a message", "messageId", message.ID, "stack", string(debug.Stack()))
			err = domain.Errorf(domain.ErrorCodeInvalidRecord, "message %s could not be parsed", message.ID)
		}
	}()
	profile, err := tx.GetProfile(ctx)
	if err != nil {
		return nil, err
	}
	typedAt, err := getTypedAt(message)
	if err != nil {
		return nil, err
	}
	result := parse(message.Text, typedAt)
	preview, err := card.Build(ctx, tx, card.Source{MessageID: &message.ID, TypedAt: typedAt, Locale: profile.Locale}, result)
	if err != nil {
		return nil, err
	}
	for position, c := range preview.Cards {
		answer = append(answer, domain.ParsedItem{
			ID: uuid.New(), MessageID: message.ID, Position: position, Status: domain.ParsedItemStatusPending,
			Change: c.Change, Choices: c.Choices, Warnings: c.Warnings, CreatedAt: message.CreatedAt,
		})
	}
	texts, err := buildReplyTexts(ctx, tx, profile, result, preview)
	if err != nil {
		return nil, err
	}
	replies, err := lo.MapErr(texts, func(text string, index int) (domain.Record, error) {
		// The offset sorts a reply directly after its message, whatever the device's clock says.
		reply := NewAssistantMessage(text, message.CreatedAt.Add(time.Duration(index+1)*time.Millisecond), message.TimeZone)
		reply.ReplyToID = &message.ID
		return reply, records.Validate(reply)
	})
	return append(answer, replies...), err
}

// buildReplyTexts returns at least one text if preview has no card.
func buildReplyTexts(ctx context.Context, tx *records.Tx, profile domain.Profile, result parser.Result, preview card.Preview) ([]string, error) {
	var texts []string
	if len(preview.Notices) > 0 {
		texts = append(texts, strings.Join(lo.Slice(preview.Notices, 0, maxNoticeCount), "\n"))
	}
	if result.Report != nil {
		text, err := report.BuildAnswer(ctx, tx, profile, *result.Report)
		return append(texts, text), err
	}
	if len(texts) == 0 && len(preview.Cards) == 0 {
		texts = append(texts, buildSmallTalkReply(translation.New(profile.Locale), result.SmallTalk))
	}
	return texts, nil
}

func buildSmallTalkReply(t translation.Translator, smallTalk parser.SmallTalk) string {
	if smallTalk == parser.SmallTalkThanks {
		return t.Translate("chat.thanks", nil)
	}
	introductionID := lo.Ternary(smallTalk == parser.SmallTalkGreeting, "chat.greeting", "chat.nothingFound")
	return t.Translate(introductionID, nil) + "\n" + t.Translate("chat.examples", nil)
}

// deleteAnswer deletes the pending cards and the replies of an earlier text of message.
func deleteAnswer(ctx context.Context, tx *records.Tx, message domain.Message) error {
	cards, err := records.List[domain.ParsedItem](ctx, tx,
		postgres.WhereEqual("message_id", message.ID), postgres.WhereEqual("status", domain.ParsedItemStatusPending))
	if err != nil {
		return err
	}
	replies, err := records.List[domain.Message](ctx, tx, postgres.WhereEqual("reply_to_id", message.ID))
	if err != nil {
		return err
	}
	var deleted []domain.Record
	for _, pendingCard := range cards {
		pendingCard.DeletedAt = &tx.Now
		deleted = append(deleted, pendingCard)
	}
	for _, reply := range replies {
		reply.DeletedAt = &tx.Now
		deleted = append(deleted, reply)
	}
	return records.Save(ctx, tx, deleted...)
}
