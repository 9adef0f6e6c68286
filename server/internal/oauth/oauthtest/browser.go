package oauthtest

import (
	"io"
	"net/http"
	"net/http/cookiejar"
	"net/url"
	"regexp"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

var userCodePattern = regexp.MustCompile(`[A-Z]{4}-[A-Z]{4}`)

// Browser keeps cookies, and stops at a redirect that leaves the test server.
type Browser struct {
	// Language is sent as Accept-Language.
	Language string

	httpClient *http.Client
	tb         testing.TB
}

// Page is the last response of a navigation.
type Page struct {
	URL    string
	Status int
	Header http.Header
	HTML   string

	browser *Browser
}

// NewBrowser returns a browser with no cookies.
func NewBrowser(tb testing.TB) *Browser {
	return &Browser{tb: tb, httpClient: &http.Client{
		Jar: lo.Must(cookiejar.New(nil)),
		CheckRedirect: func(request *http.Request, earlier []*http.Request) error {
			return lo.Ternary(request.URL.Host == earlier[0].URL.Host, nil, http.ErrUseLastResponse)
		},
	}}
}

// SetCookie stores cookie for pageURL.
func (b *Browser) SetCookie(pageURL string, cookie *http.Cookie) {
	b.httpClient.Jar.SetCookies(lo.Must(url.Parse(pageURL)), []*http.Cookie{cookie})
}

// OpenURL navigates to pageURL.
func (b *Browser) OpenURL(pageURL string) Page {
	b.tb.Helper()
	request, err := http.NewRequestWithContext(b.tb.Context(), http.MethodGet, pageURL, nil)
	require.NoError(b.tb, err)
	request.Header.Set("Accept-Language", b.Language)
	response, err := b.httpClient.Do(request)
	require.NoError(b.tb, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(b.tb, err)
	return Page{URL: response.Request.URL.String(), Status: response.StatusCode, Header: response.Header, HTML: string(body), browser: b}
}

// Reload does what the page's script does once the request is decided.
func (p Page) Reload() Page {
	p.browser.tb.Helper()
	return p.browser.OpenURL(p.URL)
}

// GetUserCode returns the code that the page shows, or "".
func (p Page) GetUserCode() string {
	return userCodePattern.FindString(p.HTML)
}

// GetCallbackQuery returns the query of the redirect to the client, which is empty if there is none.
func (p Page) GetCallbackQuery() url.Values {
	return lo.Must(url.Parse(p.Header.Get("Location"))).Query()
}
