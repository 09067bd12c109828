package auth

import (
	_ "embed"
	"fmt"

	"tappet/server/internal/mail"
)

//go:embed code_email.html
var codeEmailSource string

var codeEmailTemplate = mail.MustParseTemplate(codeEmailSource)

const codeEmailText = `Enter this code in Tappet to open your garage:

%s

It works once and expires in %d minutes. Keep it to yourself: we’ll never ask you for it.

Didn’t ask for a code? You can ignore this email. Nobody can sign in with just your address.
`

func buildCodeEmail(email, code string) (mail.Message, error) {
	lifetimeMinutes := int(codeLifetime.Minutes())
	html, err := codeEmailTemplate.Render(map[string]any{"Code": code, "LifetimeMinutes": lifetimeMinutes})
	return mail.Message{
		To:      email,
		Subject: code + " is your Tappet sign-in code",
		Text:    fmt.Sprintf(codeEmailText, code, lifetimeMinutes),
		HTML:    html,
		Headers: map[string]string{"Auto-Submitted": "auto-generated"},
	}, err
}
