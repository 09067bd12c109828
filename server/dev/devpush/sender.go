// Package devpush is a stand-in for a push vendor. It keeps messages in memory.
package devpush

import (
	"context"
	"errors"
	"sync"
)

// Mode selects how Send behaves.
type Mode int

// The modes. ModeTimeOut blocks until the context of the send ends.
const (
	ModeRecord Mode = iota
	ModeFail
	ModeTimeOut
)

// Message is a recorded push.
type Message struct {
	Token string `json:"token"`
	Title string `json:"title"`
	Body  string `json:"body"`
}

// Sender implements reminder.PushSender. Its zero value records every message.
type Sender struct {
	mutex    sync.Mutex
	mode     Mode
	messages []Message
}

// SetMode applies to later sends.
func (s *Sender) SetMode(mode Mode) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.mode = mode
}

// Send records the message only in ModeRecord.
func (s *Sender) Send(ctx context.Context, token, title, body string) error {
	s.mutex.Lock()
	mode := s.mode
	if mode == ModeRecord {
		s.messages = append(s.messages, Message{Token: token, Title: title, Body: body})
	}
	s.mutex.Unlock()

	switch mode {
	case ModeFail:
		return errors.New("push rejected in ModeFail")
	case ModeTimeOut:
		<-ctx.Done()
		return ctx.Err()
	default:
		return nil
	}
}

// ListMessages returns the recorded messages, oldest first.
func (s *Sender) ListMessages() []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return append([]Message{}, s.messages...)
}
