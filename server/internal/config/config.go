// Package config reads and validates the server's settings.
package config

import (
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"

	"tappet/server/internal/mail"
)

const (
	minSecretLength            = 32
	minDistinctSecretByteCount = 8
)

// Config holds the settings that every entry point needs.
type Config struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
	HTTPAddress string `env:"HTTP_ADDRESS" envDefault:":8080"`
	// PublicURL is the origin of the web app, without a trailing slash.
	PublicURL       string   `env:"PUBLIC_URL,notEmpty"`
	JWTSecret       string   `env:"JWT_SECRET,notEmpty"`
	GoogleClientIDs []string `env:"GOOGLE_CLIENT_IDS"`
	WebDirectory    string   `env:"WEB_DIRECTORY"`
	TrustedProxies  []string `env:"TRUSTED_PROXIES"`
	SMTP            SMTP
}

// SMTP holds the settings of the outgoing mail server.
type SMTP struct {
	Host     string       `env:"SMTP_HOST,notEmpty"`
	Port     int          `env:"SMTP_PORT"`
	Username string       `env:"SMTP_USERNAME"`
	Password string       `env:"SMTP_PASSWORD"`
	TLSMode  mail.TLSMode `env:"SMTP_TLS" envDefault:"starttls"`
	From     string       `env:"MAIL_FROM,notEmpty"`
}

var defaultPortByTLSMode = map[mail.TLSMode]int{
	mail.TLSModeStartTLS: 587,
	mail.TLSModeImplicit: 465,
	mail.TLSModeNone:     25,
}

// Load reads the settings from environment. The error names each missing or invalid one.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if errors.Is(err, env.ParseError{}) {
		// The port is the only setting that is not text, and env names the field, not the variable.
		return Config{}, errors.New("SMTP_PORT must be a number")
	}
	if err != nil {
		return Config{}, err
	}

	config.PublicURL = strings.TrimSuffix(config.PublicURL, "/")
	config.GoogleClientIDs = trimList(config.GoogleClientIDs)
	config.TrustedProxies = trimList(config.TrustedProxies)
	if config.SMTP.Port == 0 {
		config.SMTP.Port = defaultPortByTLSMode[config.SMTP.TLSMode]
	}
	if config.WebDirectory == "" {
		executablePath, err := os.Executable()
		if err != nil {
			return Config{}, fmt.Errorf("find the default WEB_DIRECTORY: %w", err)
		}
		config.WebDirectory = filepath.Join(filepath.Dir(executablePath), "web")
	}
	return config, errors.Join(
		validatePublicURL(config.PublicURL),
		validateSecret(config.JWTSecret),
		validateProxies(config.TrustedProxies),
		config.SMTP.validate(),
	)
}

// NewSender returns the sender for these settings.
func (s SMTP) NewSender() (mail.SMTPSender, error) {
	from, err := netmail.ParseAddress(s.From)
	if err != nil {
		return mail.SMTPSender{}, errors.New("MAIL_FROM must be an address such as Tappet <tappet@example.com>")
	}
	return mail.SMTPSender{
		Host:     s.Host,
		Port:     s.Port,
		Username: s.Username,
		Password: s.Password,
		TLSMode:  s.TLSMode,
		From:     *from,
		Timeout:  mail.DefaultTimeout,
	}, nil
}

func (s SMTP) validate() error {
	if _, isKnown := defaultPortByTLSMode[s.TLSMode]; !isKnown {
		return fmt.Errorf("SMTP_TLS must be starttls, tls or none, got %q", s.TLSMode)
	}
	if s.Port < 1 || s.Port > 65535 {
		return fmt.Errorf("SMTP_PORT must be between 1 and 65535, got %d", s.Port)
	}
	if (s.Username == "") != (s.Password == "") {
		return errors.New("SMTP_USERNAME and SMTP_PASSWORD must be set together")
	}
	_, err := s.NewSender()
	return err
}

func validatePublicURL(publicURL string) error {
	parsed, err := url.Parse(publicURL)
	if err != nil || parsed.Host == "" || (publicURL != "https://"+parsed.Host && publicURL != "http://"+parsed.Host) {
		return fmt.Errorf("PUBLIC_URL must be an origin such as https://tappet.example.com, got %q", publicURL)
	}
	return nil
}

func validateSecret(secret string) error {
	distinctBytes := slices.Compact(slices.Sorted(slices.Values([]byte(secret))))
	if len(secret) < minSecretLength || len(distinctBytes) < minDistinctSecretByteCount {
		return fmt.Errorf(
			"JWT_SECRET must be at least %d random characters; generate one with `openssl rand -hex 32`",
			minSecretLength,
		)
	}
	return nil
}

func validateProxies(proxies []string) error {
	for _, proxy := range proxies {
		if _, _, err := net.ParseCIDR(proxy); err != nil && net.ParseIP(proxy) == nil {
			return fmt.Errorf("TRUSTED_PROXIES must list IP addresses or CIDR ranges, got %q", proxy)
		}
	}
	return nil
}

// trimList removes the spaces and empty items of a comma-separated setting.
func trimList(items []string) []string {
	return strings.Fields(strings.Join(items, " "))
}
