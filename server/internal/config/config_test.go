package config_test

import (
	"os"
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/internal/config"
)

func buildMinimalEnvironment() map[string]string {
	return map[string]string{
		"PUBLIC_URL":           "https://api.example.test",
		"DATABASE_URL":         "postgres:///frischweg",
		"REDIS_URL":            "redis://redis.example.test",
		"SESSION_SECRET":       strings.Repeat("s", 32),
		"ENCRYPTION_SECRET":    strings.Repeat("e", 32),
		"LEGAL_NOTICE_URL":     "https://example.test/impressum",
		"TERMS_URL":            "https://example.test/agb",
		"PRIVACY_URL":          "https://example.test/datenschutz",
		"SUPPORT_EMAIL":        "hilfe@example.test",
		"GOOGLE_CLIENT_ID":     "id",
		"GOOGLE_CLIENT_SECRET": "secret",
		"PAYPAL_BASE_URL":      "https://paypal.example.test",
		"PAYPAL_CLIENT_ID":     "id",
		"PAYPAL_CLIENT_SECRET": "secret",
		"PAYPAL_WEBHOOK_ID":    "id",
		"SMTP_URL":             "smtps://mail.example.test:465",
		"MAIL_FROM":            "Frischweg <mail@example.test>",
		"S3_REGION":            "eu-central-1",
		"S3_BUCKET":            "images",
		"S3_ACCESS_KEY_ID":     "id",
		"S3_SECRET_ACCESS_KEY": "secret",
		"S3_PUBLIC_URL":        "https://images.example.test",
	}
}

func loadWithSetting(name, value string) (config.Config, error) {
	environment := buildMinimalEnvironment()
	environment[name] = value
	return config.Load(environment)
}

func TestLoadNamesEachMissingSetting(t *testing.T) {
	for name := range buildMinimalEnvironment() {
		_, err := loadWithSetting(name, "")

		assert.ErrorContains(t, err, name)
	}
}

func TestLoadReportsAllProblemsAtOnce(t *testing.T) {
	_, err := config.Load(map[string]string{"SESSION_SECRET": "short"})

	for _, name := range []string{"PUBLIC_URL", "S3_PUBLIC_URL", "SESSION_SECRET", "GOOGLE_CLIENT_ID"} {
		assert.ErrorContains(t, err, name)
	}
}

func TestLoadNamesInvalidSetting(t *testing.T) {
	for name, value := range map[string]string{
		"PUBLIC_URL":               "api.example.test",
		"REDIS_URL":                "localhost:6379",
		"ALLOWED_ORIGINS":          "https://example.test/",
		"SIGN_IN_RETURN_URLS":      "de.frischweg.app://sign-in?from=app",
		"SUPPORT_EMAIL":            "hilfe",
		"RATE_LIMIT_BURST":         "0",
		"DATABASE_MAX_CONNECTIONS": "0",
		"APPLE_CLIENT_ID":          "id-without-key",
		"PORT":                     "70000",
		"LOG_LEVEL":                "verbose",
	} {
		_, err := loadWithSetting(name, value)

		assert.ErrorContains(t, err, name)
	}
}

func TestLoadRejectsSupportEmailWithDisplayName(t *testing.T) {
	_, err := loadWithSetting("SUPPORT_EMAIL", "Frischweg <hilfe@example.test>")

	assert.ErrorContains(t, err, "SUPPORT_EMAIL")
}

func TestLoadTrimsListEntries(t *testing.T) {
	cfg, err := loadWithSetting("ALLOWED_ORIGINS", "https://a.example.test, https://b.example.test")

	require.NoError(t, err)
	assert.Equal(t, []string{"https://a.example.test", "https://b.example.test"}, cfg.AllowedOrigins)
}

func TestLoadRemovesTrailingSlashOfPublicURL(t *testing.T) {
	cfg, err := loadWithSetting("PUBLIC_URL", "https://api.example.test/")

	require.NoError(t, err)
	assert.Equal(t, "https://api.example.test", cfg.PublicURL)
}

func TestDeploymentPageDescribesEverySetting(t *testing.T) {
	page, err := os.ReadFile("../../../docs/deployment.md")
	require.NoError(t, err)
	settings, err := env.GetFieldParams(&config.Config{})
	require.NoError(t, err)

	var undocumentedNames []string
	for _, setting := range settings {
		if !strings.Contains(string(page), "`"+setting.Key+"`") {
			undocumentedNames = append(undocumentedNames, setting.Key)
		}
	}
	assert.Empty(t, undocumentedNames)
}
