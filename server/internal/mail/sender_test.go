package mail_test

import (
	"bytes"
	"crypto/tls"
	"crypto/x509"
	"io"
	"net"
	"net/http/httptest"
	netmail "net/mail"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/internal/domain"
	"beres/server/internal/mail"
)

const unknownRecipient = "nobody@example.com"

// inbox is an SMTP session that accepts mail from one authenticated user.
type inbox struct {
	isAuthenticated bool
	messages        chan []byte
}

func (*inbox) AuthMechanisms() []string { return []string{sasl.Plain} }
func (*inbox) Reset()                   {}
func (*inbox) Logout() error            { return nil }

func (i *inbox) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		i.isAuthenticated = username == "beres" && password == "secret"
		return nil
	}), nil
}

func (i *inbox) Mail(string, *smtp.MailOptions) error {
	if !i.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (*inbox) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == unknownRecipient {
		return &smtp.SMTPError{Code: 550, Message: recipient + " does not exist"}
	}
	return nil
}

func (i *inbox) Data(reader io.Reader) error {
	message, err := io.ReadAll(reader)
	i.messages <- message
	return err
}

func startSMTPServer(t *testing.T, offersTLS bool) (*mail.Sender, chan []byte) {
	t.Helper()
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	rootCAs := x509.NewCertPool()
	rootCAs.AddCert(certificateSource.Certificate())

	messages := make(chan []byte, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &inbox{messages: messages}, nil }))
	server.AllowInsecureAuth = true
	if offersTLS {
		server.TLSConfig = &tls.Config{Certificates: certificateSource.TLS.Certificates}
	}
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { server.Close() })

	return mail.NewSender(mail.Config{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, RootCAs: rootCAs,
		Username: "beres", Password: "secret", From: "masuk@example.com",
	}), messages
}

func TestCodeIsDeliveredInUsersLanguage(t *testing.T) {
	sender, messages := startSMTPServer(t, true)

	require.NoError(t, sender.SendSignInCode(t.Context(), "sari@example.com", "123456", domain.LocaleID))

	message, err := netmail.ReadMessage(bytes.NewReader(<-messages))
	require.NoError(t, err)
	assert.Equal(t, "<sari@example.com>", message.Header.Get("To"))
	assert.Equal(t, "123456 adalah kode Beres kamu", message.Header.Get("Subject"))
}

func TestCodeIsNotSentWithoutTLS(t *testing.T) {
	sender, messages := startSMTPServer(t, false)

	err := sender.SendSignInCode(t.Context(), "sari@example.com", "123456", domain.LocaleEn)

	require.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, messages)
}

func TestRefusalErrorOmitsRecipient(t *testing.T) {
	sender, _ := startSMTPServer(t, true)

	err := sender.SendSignInCode(t.Context(), unknownRecipient, "123456", domain.LocaleEn)

	assert.EqualError(t, err, "SMTP server refused the message with status 550")
}
