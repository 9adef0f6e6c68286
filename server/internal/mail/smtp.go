// Package mail sends sign-in codes by SMTP.
package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"net"
	"net/smtp"
	"net/textproto"
	"strconv"
	"time"
)

// sendTimeout is below the app's 15-second request timeout.
const sendTimeout = 10 * time.Second

// Config names an SMTP server. TLS is always required.
type Config struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty" validate:"email"`
	// RootCAs replaces the system's certificate authorities when it is not nil.
	RootCAs *x509.CertPool `env:"-"`
}

// implicitTLSPort speaks TLS from the first byte (RFC 8314); every other port uses STARTTLS.
const implicitTLSPort = 465

// deliverMessage uses net/smtp because the email package's own Send sets no deadline and goes on
// in plain text when the server offers no TLS.
func deliverMessage(ctx context.Context, config Config, recipient string, message []byte) error {
	deadline := time.Now().Add(sendTimeout)
	dialer := net.Dialer{Deadline: deadline}
	connection, err := dialer.DialContext(ctx, "tcp", net.JoinHostPort(config.Host, strconv.Itoa(config.Port)))
	if err != nil {
		return fmt.Errorf("connect to SMTP_HOST: %w", err)
	}
	defer connection.Close()
	if err := connection.SetDeadline(deadline); err != nil {
		return fmt.Errorf("set SMTP deadline: %w", err)
	}
	client, err := openSession(connection, config)
	if err != nil {
		return fmt.Errorf("open SMTP session: %w", err)
	}
	err = submitMessage(client, config.From, recipient, message)
	if reply, ok := errors.AsType[*textproto.Error](err); ok {
		// The reply's text may quote the recipient, which must stay out of the log.
		return fmt.Errorf("SMTP server refused the message with status %d", reply.Code)
	}
	return err
}

func openSession(connection net.Conn, config Config) (*smtp.Client, error) {
	tlsConfig := &tls.Config{ServerName: config.Host, RootCAs: config.RootCAs, MinVersion: tls.VersionTLS12}
	if config.Port == implicitTLSPort {
		connection = tls.Client(connection, tlsConfig)
	}
	client, err := smtp.NewClient(connection, config.Host)
	if err != nil {
		return nil, err
	}
	if config.Port != implicitTLSPort {
		if err := client.StartTLS(tlsConfig); err != nil {
			return nil, fmt.Errorf("STARTTLS: %w", err)
		}
	}
	if config.Username == "" {
		return client, nil
	}
	return client, client.Auth(smtp.PlainAuth("", config.Username, config.Password, config.Host))
}

func submitMessage(client *smtp.Client, sender, recipient string, message []byte) error {
	if err := client.Mail(sender); err != nil {
		return err
	}
	if err := client.Rcpt(recipient); err != nil {
		return err
	}
	body, err := client.Data()
	if err != nil {
		return err
	}
	if _, err := body.Write(message); err != nil {
		return err
	}
	if err := body.Close(); err != nil {
		return err
	}
	_ = client.Quit() // The server has accepted the message.
	return nil
}
