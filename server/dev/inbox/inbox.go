// Package inbox is a loopback SMTP server that keeps its messages in memory.
package inbox

import (
	"fmt"
	"io"
	"log"
	"net"
	netmail "net/mail"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"

	"tappet/server/internal/mail"
)

// Behavior is the inbox's response to one recipient.
type Behavior int

// The behaviors. Accept is the default.
const (
	Accept Behavior = iota
	// Refuse answers RCPT TO with a permanent failure.
	Refuse
	// Hang never answers RCPT TO.
	Hang
)

// Inbox receives mail over SMTP. It is safe for concurrent use.
type Inbox struct {
	server   *smtp.Server
	listener net.Listener
	closed   chan struct{}

	mutex               sync.Mutex
	messages            []Message
	behaviorByRecipient map[string]Behavior
	onMessage           func(Message)
}

// Start listens on a free loopback port.
func Start() (*Inbox, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	inbox := &Inbox{
		listener:            listener,
		closed:              make(chan struct{}),
		behaviorByRecipient: map[string]Behavior{},
		onMessage:           func(Message) {},
	}
	inbox.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return session{inbox: inbox}, nil
	}))
	inbox.server.EnableSMTPUTF8 = true
	inbox.server.ErrorLog = log.New(io.Discard, "", 0)
	// Serve returns when Close closes the listener.
	go func() { _ = inbox.server.Serve(listener) }()
	return inbox, nil
}

// Close stops the SMTP server.
func (i *Inbox) Close() {
	close(i.closed)
	_ = i.server.Close()
	_ = i.listener.Close()
}

// NewSender returns the production SMTP sender, addressed to this inbox.
func (i *Inbox) NewSender() mail.SMTPSender {
	return mail.SMTPSender{
		Host:    "127.0.0.1",
		Port:    i.listener.Addr().(*net.TCPAddr).Port,
		TLSMode: mail.TLSModeNone,
		From:    netmail.Address{Name: "Tappet", Address: "hello@tappet.test"},
		Timeout: mail.DefaultTimeout,
	}
}

// ListMessages returns the messages to recipient, or all of them if it is empty, oldest first.
func (i *Inbox) ListMessages(recipient string) []Message {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	messages := []Message{}
	for _, message := range i.messages {
		if recipient == "" || strings.EqualFold(message.To, recipient) {
			messages = append(messages, message)
		}
	}
	return messages
}

// SetBehavior sets the response to later messages for recipient.
func (i *Inbox) SetBehavior(recipient string, behavior Behavior) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.behaviorByRecipient[strings.ToLower(recipient)] = behavior
}

// SetMessageHandler sets a function that is called with each received message.
func (i *Inbox) SetMessageHandler(onMessage func(Message)) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.onMessage = onMessage
}

func (i *Inbox) getBehavior(recipient string) Behavior {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return i.behaviorByRecipient[strings.ToLower(recipient)]
}

func (i *Inbox) addMessage(message Message) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.messages = append(i.messages, message)
	i.onMessage(message)
}

// session implements smtp.Session.
type session struct {
	inbox *Inbox
}

func (s session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	switch s.inbox.getBehavior(recipient) {
	case Refuse:
		return &smtp.SMTPError{Code: 550, Message: "mailbox " + recipient + " unavailable"}
	case Hang:
		<-s.inbox.closed
		return smtp.ErrServerClosed
	default:
		return nil
	}
}

func (s session) Data(reader io.Reader) error {
	message, err := parseMessage(reader)
	if err != nil {
		return err
	}
	s.inbox.addMessage(message)
	return nil
}

func (session) Mail(string, *smtp.MailOptions) error { return nil }
func (session) Reset()                               {}
func (session) Logout() error                        { return nil }
