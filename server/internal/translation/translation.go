// Package translation renders the text that the server writes for users, in English and Indonesian.
//
// Each package keeps its messages in messages/<package>.<locale>.json, under its own top-level key.
package translation

import (
	"embed"
	"io/fs"
	"log/slog"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"github.com/samber/lo"
	"golang.org/x/text/language"

	"beres/server/internal/domain"
)

//go:embed messages/*.json
var messageFiles embed.FS

var bundle = mustLoadBundle()

func mustLoadBundle() *i18n.Bundle {
	loaded := i18n.NewBundle(language.English)
	for _, path := range lo.Must(fs.Glob(messageFiles, "messages/*.json")) {
		lo.Must(loaded.LoadMessageFileFS(messageFiles, path))
	}
	return loaded
}

// Data holds the values of a message's template. The value of "Count" selects the plural form.
type Data map[string]any

// Translator renders messages in one language.
type Translator struct {
	localizer *i18n.Localizer
}

// New returns the translator of locale, or the English one for an unknown locale.
func New(locale domain.Locale) Translator {
	return Translator{localizer: i18n.NewLocalizer(bundle, string(locale))}
}

// Translate renders the message with the dotted messageID. data may be nil.
func (t Translator) Translate(messageID string, data Data) string {
	text, err := t.localizer.Localize(&i18n.LocalizeConfig{MessageID: messageID, TemplateData: data, PluralCount: data["Count"]})
	if err != nil {
		slog.Error("translate message", "messageId", messageID, "error", err)
		return messageID
	}
	return text
}
