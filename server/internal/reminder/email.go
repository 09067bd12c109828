package reminder

import (
	_ "embed"
	"fmt"
	"strings"
	"text/template"

	"tappet/server/internal/mail"
)

var (
	//go:embed email.html
	emailHTMLSource string
	//go:embed email.txt
	emailTextSource string

	emailHTMLTemplate = mail.MustParseTemplate(emailHTMLSource)
	emailTextTemplate = template.Must(template.New("email").Parse(emailTextSource))
)

func buildEmail(rider *rider, content digest, publicURL string) (mail.Message, error) {
	data := struct {
		digest
		SettingsURL    string
		UnsubscribeURL string
	}{
		digest:         content,
		SettingsURL:    publicURL + settingsPath,
		UnsubscribeURL: publicURL + "/unsubscribe/" + rider.unsubscribeToken.String(),
	}
	html, err := emailHTMLTemplate.Render(data)
	if err != nil {
		return mail.Message{}, err
	}
	var text strings.Builder
	if err := emailTextTemplate.Execute(&text, data); err != nil {
		return mail.Message{}, fmt.Errorf("render email text: %w", err)
	}
	return mail.Message{
		To:      rider.email,
		Subject: content.Subject,
		Text:    text.String(),
		HTML:    html,
		Headers: map[string]string{
			"List-Unsubscribe":      "<" + data.UnsubscribeURL + ">",
			"List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
			"Auto-Submitted":        "auto-generated",
		},
	}, nil
}
