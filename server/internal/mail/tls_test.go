package mail_test

import (
	"crypto/tls"
	"crypto/x509"
	"errors"
	"io"
	"log"
	"net"
	"net/http/httptest"
	netmail "net/mail"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tappet/server/internal/mail"
)

const (
	smtpUsername = "tappet"
	smtpPassword = "correct-password"
)

// authenticatingSession accepts a message only after AUTH, which go-smtp offers only over TLS.
type authenticatingSession struct{ isAuthenticated bool }

func (s *authenticatingSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != smtpUsername || password != smtpPassword {
			return errors.New("invalid credentials")
		}
		s.isAuthenticated = true
		return nil
	}), nil
}

func (s *authenticatingSession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (*authenticatingSession) AuthMechanisms() []string             { return []string{sasl.Plain} }
func (*authenticatingSession) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (*authenticatingSession) Data(io.Reader) error                 { return nil }
func (*authenticatingSession) Reset()                               {}
func (*authenticatingSession) Logout() error                        { return nil }

// startTLSServer returns a sender that trusts the server's certificate and knows its password.
func startTLSServer(t *testing.T, mode mail.TLSMode) mail.SMTPSender {
	// httptest has a self-signed certificate for 127.0.0.1.
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	rootCAs := x509.NewCertPool()
	rootCAs.AddCert(certificateSource.Certificate())

	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &authenticatingSession{}, nil
	}))
	server.TLSConfig = &tls.Config{Certificates: certificateSource.TLS.Certificates}
	server.ErrorLog = log.New(io.Discard, "", 0)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	if mode == mail.TLSModeImplicit {
		listener = tls.NewListener(listener, server.TLSConfig)
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })

	return mail.SMTPSender{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, TLSMode: mode, RootCAs: rootCAs,
		Username: smtpUsername, Password: smtpPassword,
		From: netmail.Address{Address: "hello@tappet.test"}, Timeout: mail.DefaultTimeout,
	}
}

func runInEncryptedModes(t *testing.T, test func(t *testing.T, sender mail.SMTPSender)) {
	for _, mode := range []mail.TLSMode{mail.TLSModeStartTLS, mail.TLSModeImplicit} {
		t.Run(string(mode), func(t *testing.T) { test(t, startTLSServer(t, mode)) })
	}
}

func TestEncryptedModesAuthenticateAndDeliver(t *testing.T) {
	runInEncryptedModes(t, func(t *testing.T, sender mail.SMTPSender) {
		assert.NoError(t, sender.Send(t.Context(), mail.Message{To: recipient, Text: "Hello"}))
	})
}

func TestUntrustedCertificateIsRefused(t *testing.T) {
	runInEncryptedModes(t, func(t *testing.T, sender mail.SMTPSender) {
		sender.RootCAs = nil

		assert.ErrorContains(t, sender.Send(t.Context(), mail.Message{To: recipient, Text: "Hello"}), "certificate")
	})
}

func TestWrongPasswordIsReportedWithoutThePassword(t *testing.T) {
	runInEncryptedModes(t, func(t *testing.T, sender mail.SMTPSender) {
		sender.Password = "wrong-password"

		err := sender.Send(t.Context(), mail.Message{To: recipient, Text: "Hello"})

		require.ErrorContains(t, err, "AUTH")
		assert.NotContains(t, err.Error(), sender.Password)
	})
}
