package main

import (
	"cmp"
	"crypto/sha256"
	"fmt"
	"os"
	"path/filepath"
	"time"

	"frischweg.de/server/dev/devserver"
)

func getAppPort() string {
	return cmp.Or(os.Getenv("APP_PORT"), "8090")
}

// readSettings returns the settings that the environment may override. Credentials are not among
// them, so that the dev server never reaches a real service.
func readSettings(databaseURL string) map[string]string {
	const returnPath = "/sign-in-return.html"
	nameOrigin := "http://localhost:" + getAppPort()
	addressOrigin := "http://127.0.0.1:" + getAppPort()
	defaults := map[string]string{
		"ALLOWED_ORIGINS":          nameOrigin + "," + addressOrigin,
		"SIGN_IN_RETURN_URLS":      "de.frischweg.app://sign-in," + nameOrigin + returnPath + "," + addressOrigin + returnPath,
		"LOG_LEVEL":                "warn",
		"REDIS_URL":                "",
		"DATABASE_MAX_CONNECTIONS": "8",
	}
	settings := map[string]string{"DATABASE_URL": databaseURL}
	for name, defaultValue := range defaults {
		if value := cmp.Or(os.Getenv(name), defaultValue); value != "" {
			settings[name] = value
		}
	}
	return settings
}

// createDataDirectory returns the directory for the fakes' photos and payments of one database.
func createDataDirectory(databaseURL string) (string, error) {
	cacheDirectory, err := os.UserCacheDir()
	if err != nil {
		return "", err
	}
	urlHash := sha256.Sum256([]byte(databaseURL))
	dataDirectory := filepath.Join(cacheDirectory, "frischweg", fmt.Sprintf("%x", urlHash[:8]))
	return dataDirectory, os.MkdirAll(dataDirectory, 0o700)
}

// applyClockSetting fixes clock at DEV_CLOCK, if that is set, so that the demo data is dated
// relative to it.
func applyClockSetting(clock *devserver.Clock) error {
	value := os.Getenv("DEV_CLOCK")
	if value == "" {
		return nil
	}
	now, err := time.Parse(time.RFC3339, value)
	if err != nil {
		return fmt.Errorf("parse DEV_CLOCK: %w", err)
	}
	clock.Set(now)
	return nil
}
