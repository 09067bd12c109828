package inbox

import (
	"errors"
	"fmt"
	"io"
	"mime"
	"mime/multipart"
	"mime/quotedprintable"
	netmail "net/mail"
	"regexp"
	"strings"
)

// Message is a received email, decoded, with LF line ends. To, From and ReplyTo are bare addresses.
type Message struct {
	To      string `json:"to"`
	From    string `json:"from"`
	ReplyTo string `json:"replyTo"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	HTML    string `json:"html"`
	// Headers has canonical keys, such as List-Unsubscribe.
	Headers map[string]string `json:"headers"`
}

var signInSubjectPattern = regexp.MustCompile(`^(\d{6}) is your Tappet`)

// FindSignInCode returns the code of a sign-in email, and false for any other message.
func (m Message) FindSignInCode() (string, bool) {
	match := signInSubjectPattern.FindStringSubmatch(m.Subject)
	if match == nil {
		return "", false
	}
	return match[1], true
}

// parseMessage reads what mail.SMTPSender writes: quoted-printable text, alone or beside HTML.
func parseMessage(reader io.Reader) (Message, error) {
	parsed, err := netmail.ReadMessage(reader)
	if err != nil {
		return Message{}, fmt.Errorf("read message: %w", err)
	}
	message := Message{
		To:      getAddress(parsed.Header, "To"),
		From:    getAddress(parsed.Header, "From"),
		ReplyTo: getAddress(parsed.Header, "Reply-To"),
		Headers: map[string]string{},
	}
	for name := range parsed.Header {
		if message.Headers[name], err = new(mime.WordDecoder).DecodeHeader(parsed.Header.Get(name)); err != nil {
			return Message{}, fmt.Errorf("decode header %s: %w", name, err)
		}
	}
	message.Subject = message.Headers["Subject"]

	_, parameters, err := mime.ParseMediaType(parsed.Header.Get("Content-Type"))
	if err != nil {
		return Message{}, fmt.Errorf("parse Content-Type: %w", err)
	}
	if boundary, isMultipart := parameters["boundary"]; isMultipart {
		err = readParts(multipart.NewReader(parsed.Body, boundary), &message)
	} else {
		message.Text, err = readText(quotedprintable.NewReader(parsed.Body))
	}
	return message, err
}

func readParts(reader *multipart.Reader, message *Message) error {
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("read MIME part: %w", err)
		}
		content, err := readText(part)
		if err != nil {
			return err
		}
		if strings.HasPrefix(part.Header.Get("Content-Type"), "text/html") {
			message.HTML = content
		} else {
			message.Text = content
		}
	}
}

func readText(reader io.Reader) (string, error) {
	content, err := io.ReadAll(reader)
	return strings.ReplaceAll(string(content), "\r\n", "\n"), err
}

func getAddress(header netmail.Header, name string) string {
	address, err := netmail.ParseAddress(header.Get(name))
	if err != nil {
		return ""
	}
	return address.Address
}
