// Package config reads and validates the server's settings.
package config

import (
	"cmp"
	"errors"
	"fmt"
	"log/slog"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Config holds every setting. docs/deployment.md describes each one.
type Config struct {
	ListenHost     string     `env:"LISTEN_HOST"`
	Port           uint16     `env:"PORT" envDefault:"8080"`
	MetricsPort    uint16     `env:"METRICS_PORT" envDefault:"9090"`
	PublicURL      string     `env:"PUBLIC_URL,notEmpty"`
	AllowedOrigins []string   `env:"ALLOWED_ORIGINS"`
	TrustedProxies []string   `env:"TRUSTED_PROXIES"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	RedisURL       string     `env:"REDIS_URL,notEmpty"`

	SessionSecret    string `env:"SESSION_SECRET,notEmpty"`
	EncryptionSecret string `env:"ENCRYPTION_SECRET,notEmpty"`

	LegalNoticeURL string `env:"LEGAL_NOTICE_URL,notEmpty"`
	TermsURL       string `env:"TERMS_URL,notEmpty"`
	PrivacyURL     string `env:"PRIVACY_URL,notEmpty"`
	SupportEmail   string `env:"SUPPORT_EMAIL,notEmpty"`

	Database  Database
	RateLimit RateLimit
	SignIn    SignIn
	PayPal    PayPal
	Mail      Mail
	Storage   Storage
}

// Database holds the PostgreSQL settings.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"16"`
}

// RateLimit is the token bucket of one session, or of one IP address for requests without a session.
type RateLimit struct {
	RequestsPerSecond int `env:"RATE_LIMIT_PER_SECOND" envDefault:"50"`
	Burst             int `env:"RATE_LIMIT_BURST" envDefault:"300"`
}

// SignIn holds the sign-in providers. A provider is enabled by its client id.
type SignIn struct {
	ReturnURLs []string `env:"SIGN_IN_RETURN_URLS" envDefault:"de.frischweg.app://sign-in"`

	AppleIssuerURL  string `env:"APPLE_ISSUER_URL" envDefault:"https://appleid.apple.com"`
	AppleClientID   string `env:"APPLE_CLIENT_ID"`
	AppleTeamID     string `env:"APPLE_TEAM_ID"`
	AppleKeyID      string `env:"APPLE_KEY_ID"`
	ApplePrivateKey string `env:"APPLE_PRIVATE_KEY"`

	GoogleIssuerURL    string `env:"GOOGLE_ISSUER_URL" envDefault:"https://accounts.google.com"`
	GoogleClientID     string `env:"GOOGLE_CLIENT_ID"`
	GoogleClientSecret string `env:"GOOGLE_CLIENT_SECRET"`

	OIDCName         string `env:"OIDC_NAME"`
	OIDCIssuerURL    string `env:"OIDC_ISSUER_URL"`
	OIDCClientID     string `env:"OIDC_CLIENT_ID"`
	OIDCClientSecret string `env:"OIDC_CLIENT_SECRET"`
}

// PayPal holds the address and credentials of the PayPal REST application.
type PayPal struct {
	BaseURL      string `env:"PAYPAL_BASE_URL,notEmpty"`
	ClientID     string `env:"PAYPAL_CLIENT_ID,notEmpty"`
	ClientSecret string `env:"PAYPAL_CLIENT_SECRET,notEmpty"`
	WebhookID    string `env:"PAYPAL_WEBHOOK_ID,notEmpty"`
}

// Mail holds the SMTP settings.
type Mail struct {
	SMTPURL string `env:"SMTP_URL,notEmpty"`
	From    string `env:"MAIL_FROM,notEmpty"`
}

// Storage holds the settings of the S3-compatible bucket for photos.
type Storage struct {
	Endpoint        string `env:"S3_ENDPOINT"`
	Region          string `env:"S3_REGION,notEmpty"`
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
	PublicURL       string `env:"S3_PUBLIC_URL,notEmpty"`
}

// Load reads all settings from environment. Its error names every missing or invalid one.
func Load(environment map[string]string) (Config, error) {
	var config Config
	problems := parseEnvironment(&config, environment)
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	for _, list := range [][]string{config.AllowedOrigins, config.TrustedProxies, config.SignIn.ReturnURLs} {
		for index, entry := range list {
			list[index] = strings.TrimSpace(entry)
		}
	}
	config.validate(&problems)
	return config, problems.joinErrors()
}

// LoadDatabase reads only the PostgreSQL settings, for commands that need no other service.
func LoadDatabase(environment map[string]string) (Database, error) {
	var database Database
	problems := parseEnvironment(&database, environment)
	database.validate(&problems)
	return database, problems.joinErrors()
}

func parseEnvironment(target any, environment map[string]string) problemList {
	err := env.ParseWithOptions(target, env.Options{Environment: environment})
	aggregate, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return problemList{err}
	}
	problems := problemList(aggregate.Errors)
	for index, problem := range problems {
		// A ParseError names the struct field, but the reader needs the variable.
		if parseError, ok := errors.AsType[env.ParseError](problem); ok {
			problems[index] = fmt.Errorf("%s is invalid: %w", findVariableName(reflect.TypeFor[Config](), parseError.Name), parseError.Err)
		}
	}
	return problems
}

func findVariableName(structType reflect.Type, fieldName string) string {
	variableName := ""
	for field := range structType.Fields() {
		if field.Name == fieldName {
			variableName, _, _ = strings.Cut(field.Tag.Get("env"), ",")
		} else if field.Type.Kind() == reflect.Struct {
			variableName = cmp.Or(variableName, findVariableName(field.Type, fieldName))
		}
	}
	return variableName
}
