// Package mail sends email over SMTP and renders Tappet's HTML layout.
package mail

import (
	"context"
	netmail "net/mail"
)

// MaxAddressLength is the longest address that SMTP can carry (RFC 5321).
const MaxAddressLength = 254

// Message is one email to one recipient.
type Message struct {
	To string
	// ReplyTo is optional.
	ReplyTo string
	Subject string
	Text    string
	// HTML is an optional alternative to Text.
	HTML string
	// Headers holds extra headers, such as List-Unsubscribe.
	Headers map[string]string
}

// Sender delivers a Message. Its errors hold no recipient address, so they can be logged.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// IsValidAddress reports whether text is exactly one address, without a display name or a comment.
func IsValidAddress(text string) bool {
	address, err := netmail.ParseAddress(text)
	return err == nil && address.Address == text && len(text) <= MaxAddressLength
}
