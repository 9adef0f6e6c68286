package mail

import (
	"context"
	"fmt"
	"net/mail"

	"github.com/jordan-wright/email"

	"beres/server/internal/domain"
	"beres/server/internal/translation"
)

// Sender implements auth.CodeSender with an SMTP server.
type Sender struct {
	config Config
}

// NewSender returns a Sender.
func NewSender(config Config) *Sender {
	return &Sender{config: config}
}

// SendSignInCode emails code to recipient in the language of locale.
func (s *Sender) SendSignInCode(ctx context.Context, recipient, code string, locale domain.Locale) error {
	translator := translation.New(locale)
	data := translation.Data{"Code": code}
	message := email.Email{
		From:    (&mail.Address{Name: "Beres", Address: s.config.From}).String(),
		To:      []string{recipient},
		Subject: translator.Translate("mail.signInSubject", data),
		Text:    []byte(translator.Translate("mail.signInBody", data)),
	}
	encoded, err := message.Bytes()
	if err != nil {
		return fmt.Errorf("encode sign-in message: %w", err)
	}
	return deliverMessage(ctx, s.config, recipient, encoded)
}
