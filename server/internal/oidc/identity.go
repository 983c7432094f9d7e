package oidc

import (
	"errors"
	"fmt"
	"strings"
	"unicode"

	gooidc "github.com/coreos/go-oidc/v3/oidc"
)

// maxNameLength is the limit of the Name schema in openapi.yaml.
const maxNameLength = 80

// Identity is what a provider states about a person. Only Subject is always set.
type Identity struct {
	Subject string
	Name    string
	// Email is set only if the provider has verified it.
	Email string
	// RefreshToken is set only if account deletion must revoke it.
	RefreshToken string
}

func readIdentity(idToken *gooidc.IDToken) (Identity, error) {
	var claims struct {
		Name  string `json:"name"`
		Email string `json:"email"`
		// Apple sends either a boolean or a string.
		EmailVerified any `json:"email_verified"`
	}
	if err := idToken.Claims(&claims); err != nil {
		return Identity{}, fmt.Errorf("decode ID token claims: %w", err)
	}
	if idToken.Subject == "" {
		return Identity{}, errors.New("ID token has no sub claim")
	}
	identity := Identity{Subject: idToken.Subject, Name: normalizeName(claims.Name)}
	if claims.EmailVerified == true || claims.EmailVerified == "true" {
		identity.Email = claims.Email
	}
	return identity, nil
}

// normalizeName collapses whitespace and control characters, and truncates to maxNameLength.
func normalizeName(name string) string {
	words := strings.FieldsFunc(name, func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character)
	})
	characters := []rune(strings.Join(words, " "))
	return string(characters[:min(len(characters), maxNameLength)])
}
