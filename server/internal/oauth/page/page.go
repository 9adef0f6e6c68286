// Package page renders the browser pages of an authorization request.
package page

import (
	"embed"
	"html/template"
	"io/fs"

	"github.com/samber/lo"
	"golang.org/x/text/language"

	"beres/server/internal/domain"
	"beres/server/internal/translation"
)

// ContentSecurityPolicy has no form-action, which Chrome would apply to the client's redirects.
const ContentSecurityPolicy = "default-src 'self'; base-uri 'none'; frame-ancestors 'none'"

//go:embed page.gohtml assets
var files embed.FS

var (
	// Template renders a Page.
	Template = template.Must(template.ParseFS(files, "page.gohtml"))
	// Assets holds the files that Template loads from /oauth/assets/.
	Assets = lo.Must(fs.Sub(files, "assets"))

	locales       = []domain.Locale{domain.LocaleEn, domain.LocaleID}
	localeMatcher = language.NewMatcher([]language.Tag{language.English, language.Indonesian})
)

// Failure is the reason why a page shows no code.
type Failure string

// Each Failure has a title and a body in the oauth messages.
const (
	FailureInvalid     Failure = "invalid"
	FailureEnded       Failure = "ended"
	FailureUnavailable Failure = "unavailable"
)

// Page shows either the code of a pending request or a Failure.
type Page struct {
	Locale     domain.Locale
	ClientName string
	UserCode   string
	Failure    Failure
	// Detail describes FailureInvalid to the client's developer.
	Detail string
}

// SelectLocale returns the best locale for preferences, each a language tag or an Accept-Language value.
func SelectLocale(preferences ...string) domain.Locale {
	_, index := language.MatchStrings(localeMatcher, preferences...)
	return locales[index]
}

// Translate returns one of the oauth messages as plain text.
func (p Page) Translate(messageID string) string {
	return translation.New(p.Locale).Translate("oauth."+messageID, translation.Data{"ClientName": p.ClientName})
}

// TranslateTitle returns the page's heading.
func (p Page) TranslateTitle() string {
	if p.Failure != "" {
		return p.Translate(string(p.Failure) + ".title")
	}
	return p.Translate("title")
}
