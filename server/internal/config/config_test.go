package config_test

import (
	"maps"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tappet/server/internal/config"
	"tappet/server/internal/mail"
)

var requiredSettings = map[string]string{
	"DATABASE_URL": "postgres://localhost/tappet",
	"PUBLIC_URL":   "https://tappet.example.com/",
	"JWT_SECRET":   "6f1c0b7a9d3e4852c6f1a0b7d9e34825",
	"SMTP_HOST":    "smtp.example.com",
	"MAIL_FROM":    "Tappet <hello@example.com>",
}

func loadWith(name, value string) (config.Config, error) {
	environment := maps.Clone(requiredSettings)
	environment[name] = value
	return config.Load(environment)
}

func TestRequiredSettingsAloneGiveSafeDefaults(t *testing.T) {
	executablePath, err := os.Executable()
	require.NoError(t, err)

	actual, err := config.Load(requiredSettings)

	require.NoError(t, err)
	assert.Equal(t, ":8080", actual.HTTPAddress)
	assert.Equal(t, "https://tappet.example.com", actual.PublicURL)
	assert.Equal(t, filepath.Join(filepath.Dir(executablePath), "web"), actual.WebDirectory)
	assert.Equal(t, mail.TLSModeStartTLS, actual.SMTP.TLSMode)
	assert.Equal(t, 587, actual.SMTP.Port)
	assert.Empty(t, actual.TrustedProxies)
}

func TestEveryMissingSettingIsNamed(t *testing.T) {
	_, err := config.Load(map[string]string{"UNRELATED": "1"})

	for name := range requiredSettings {
		assert.ErrorContains(t, err, name)
	}
}

func TestInvalidSettingIsNamed(t *testing.T) {
	for _, setting := range [][2]string{
		{"JWT_SECRET", "short-secret"},
		{"JWT_SECRET", strings.Repeat("ab", 32)},
		{"PUBLIC_URL", "tappet.example.com"},
		{"PUBLIC_URL", "https://example.com/tappet"},
		{"SMTP_TLS", "yes"},
		{"SMTP_PORT", "smtp"},
		{"SMTP_PORT", "70000"},
		{"SMTP_USERNAME", "user-without-password"},
		{"MAIL_FROM", "Tappet"},
		{"TRUSTED_PROXIES", "proxy.internal"},
	} {
		_, err := loadWith(setting[0], setting[1])
		assert.ErrorContains(t, err, setting[0], setting[1])
	}
}

func TestListsIgnoreSpacesAndEmptyItems(t *testing.T) {
	actual, err := loadWith("GOOGLE_CLIENT_IDS", " web-client, ios-client,,")

	require.NoError(t, err)
	assert.Equal(t, []string{"web-client", "ios-client"}, actual.GoogleClientIDs)
}

func TestImplicitTLSHasItsOwnDefaultPort(t *testing.T) {
	actual, err := loadWith("SMTP_TLS", "tls")

	require.NoError(t, err)
	assert.Equal(t, 465, actual.SMTP.Port)
}
