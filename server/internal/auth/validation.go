package auth

import (
	"regexp"
	"strings"
	"time"
	_ "time/tzdata" // A minimal container has no time zone database.

	"tappet/server/internal/api"
	"tappet/server/internal/apperror"
	"tappet/server/internal/mail"
	"tappet/server/internal/model"
)

var (
	codePattern = regexp.MustCompile(`^\d{6}$`)
	// timeZonePattern excludes the other file paths that LoadLocation finds on some hosts.
	timeZonePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[\w+-]+)*$`)
)

func normalizeEmail(rawEmail string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(rawEmail))
	if !mail.IsValidAddress(email) {
		return "", apperror.NewInvalidField("email", "email must be one address of at most 254 characters")
	}
	return email, nil
}

func validateCode(code string) error {
	if !codePattern.MatchString(code) {
		return apperror.NewInvalidField("code", "code must be 6 digits")
	}
	return nil
}

// validateDefaults accepts any time zone: a device can report one that is not an IANA name, and
// its rider must still be able to sign in.
func validateDefaults(defaults *api.AccountDefaults) error {
	switch {
	case defaults == nil:
		return nil
	case !defaults.UnitDefault.Valid():
		return apperror.NewInvalidField("defaults.unitDefault", "defaults.unitDefault must be mi or km")
	case !model.CurrencyPattern.MatchString(defaults.CurrencyDefault):
		return apperror.NewInvalidField("defaults.currencyDefault", "defaults.currencyDefault must be an ISO 4217 code")
	}
	return nil
}

func isValidTimeZone(name string) bool {
	_, err := time.LoadLocation(name)
	return err == nil && name != "Local" && timeZonePattern.MatchString(name)
}
