package appointment

import (
	"fmt"
	"strings"
	"unicode/utf8"

	"tappet/server/internal/api"
	"tappet/server/internal/apperror"
	"tappet/server/internal/mail"
)

const (
	maxSubjectLength = 200
	maxBodyLength    = 20_000

	footer = "\n\n--\nSent with Tappet, a motorcycle maintenance app. Reply to this email to reach the rider.\n"
)

// buildMessage sends plain text only, so nothing that the rider typed can become markup.
func buildMessage(email api.AppointmentEmail, shopAddress, riderAddress string) mail.Message {
	return mail.Message{To: shopAddress, ReplyTo: riderAddress, Subject: email.Subject, Text: email.Body + footer}
}

func validateEmail(email api.AppointmentEmail) error {
	if err := validateText("subject", email.Subject, maxSubjectLength); err != nil {
		return err
	}
	return validateText("body", email.Body, maxBodyLength)
}

func validateText(field, text string, maxLength int) error {
	if strings.TrimSpace(text) == "" {
		return apperror.NewInvalidField(field, field+" must not be blank")
	}
	if utf8.RuneCountInString(text) > maxLength {
		message := fmt.Sprintf("%s must have at most %d characters", field, maxLength)
		return &apperror.Error{Code: api.ErrorCodeInvalidField, Field: field, Limit: maxLength, Message: message}
	}
	return nil
}
