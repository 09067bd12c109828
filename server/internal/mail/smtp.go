package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
	gomail "github.com/wneessen/go-mail"
)

// TLSMode selects how the SMTP connection is encrypted.
type TLSMode string

// The values of SMTP_TLS.
const (
	TLSModeStartTLS TLSMode = "starttls"
	TLSModeImplicit TLSMode = "tls"
	TLSModeNone     TLSMode = "none"
)

// DefaultTimeout is short enough for a request to report a failed send before the app's timeout.
const DefaultTimeout = 10 * time.Second

// SMTPSender is a Sender that opens one connection per message. It is safe for concurrent use.
type SMTPSender struct {
	Host string
	Port int
	// Username is empty when the server needs no authentication.
	Username string
	Password string
	TLSMode  TLSMode
	// RootCAs is nil to trust the certificate authorities of the system.
	RootCAs *x509.CertPool
	From    netmail.Address
	// Timeout bounds the whole exchange, from the dial to QUIT.
	Timeout time.Duration
}

// Send delivers message, or fails when Timeout passes or ctx ends.
func (s SMTPSender) Send(ctx context.Context, message Message) error {
	mimeMessage, err := s.buildMIMEMessage(message)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, s.Timeout)
	defer cancel()
	client, err := s.newClient(ctx)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}

	err = client.DialAndSendWithContext(ctx, mimeMessage)
	// A failure after the server accepted the message must not cause a second delivery.
	if mimeMessage.IsDelivered() {
		return nil
	}
	if ctx.Err() != nil {
		return fmt.Errorf("SMTP exchange: %w", ctx.Err())
	}
	// The text of a SendError quotes the recipient.
	if sendError, isSendError := errors.AsType[*gomail.SendError](err); isSendError {
		return fmt.Errorf("SMTP failure while %s: reply code %d", sendError.Reason, sendError.ErrorCode())
	}
	return fmt.Errorf("SMTP exchange: %w", err)
}

// newClient returns a client whose connection closes when ctx ends. By itself, go-mail applies
// the context only to the dial.
func (s SMTPSender) newClient(ctx context.Context) (*gomail.Client, error) {
	tlsConfig := &tls.Config{ServerName: s.Host, RootCAs: s.RootCAs}
	dial := func(dialCtx context.Context, network, address string) (net.Conn, error) {
		connection, err := new(net.Dialer).DialContext(dialCtx, network, address)
		if err != nil {
			return nil, err
		}
		context.AfterFunc(ctx, func() { _ = connection.Close() })
		if s.TLSMode == TLSModeImplicit {
			return tls.Client(connection, tlsConfig), nil
		}
		return connection, nil
	}

	options := []gomail.Option{
		gomail.WithPort(s.Port),
		gomail.WithTLSConfig(tlsConfig),
		gomail.WithDialContextFunc(dial),
	}
	if s.TLSMode == TLSModeImplicit || s.TLSMode == TLSModeNone {
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if s.Username != "" {
		options = append(options,
			gomail.WithOpportunisticSMTPAuth(gomail.SMTPAuthPlain, gomail.SMTPAuthLogin),
			gomail.WithUsername(s.Username),
			gomail.WithPassword(s.Password),
		)
	}
	return gomail.NewClient(s.Host, options...)
}

func (s SMTPSender) buildMIMEMessage(message Message) (*gomail.Msg, error) {
	mimeMessage := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	mimeMessage.FromMailAddress(&s.From)
	if !IsValidAddress(message.To) {
		return nil, errors.New("message.To is not one email address")
	}
	mimeMessage.ToMailAddress(&netmail.Address{Address: message.To})
	if message.ReplyTo != "" {
		if !IsValidAddress(message.ReplyTo) {
			return nil, errors.New("message.ReplyTo is not one email address")
		}
		mimeMessage.ReplyToMailAddress(&netmail.Address{Address: message.ReplyTo})
	}

	// The default Message-ID would disclose the host name of the server.
	senderDomain := s.From.Address[strings.LastIndex(s.From.Address, "@")+1:]
	mimeMessage.SetMessageIDWithValue(uuid.NewString() + "@" + senderDomain)
	mimeMessage.Subject(collapseWhitespace(message.Subject))
	for name, value := range message.Headers {
		mimeMessage.SetGenHeader(gomail.Header(name), collapseWhitespace(value))
	}
	mimeMessage.SetBodyString(gomail.TypeTextPlain, lineEndNormalizer.Replace(message.Text))
	if message.HTML != "" {
		mimeMessage.AddAlternativeString(gomail.TypeTextHTML, lineEndNormalizer.Replace(message.HTML))
	}
	return mimeMessage, nil
}

// SMTP forbids a bare CR or LF.
var lineEndNormalizer = strings.NewReplacer("\r\n", "\r\n", "\r", "\r\n", "\n", "\r\n")

// collapseWhitespace keeps a header value on one line, so that it cannot start another header.
func collapseWhitespace(value string) string {
	return strings.Join(strings.Fields(value), " ")
}
