package oidc

import (
	"context"
	"crypto/ecdsa"
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"frischweg.de/server/internal/config"
)

const appleClientSecretLifetime = 5 * time.Minute

type appleKey struct {
	teamID     string
	keyID      string
	privateKey *ecdsa.PrivateKey
}

// RevokeRefreshToken ends the link between a person's Apple account and the app.
func (p *Provider) RevokeRefreshToken(ctx context.Context, refreshToken string) error {
	discovery, err := p.discoverIssuer(ctx)
	if err != nil {
		return err
	}
	var metadata struct {
		RevocationEndpoint string `json:"revocation_endpoint"`
	}
	if err := discovery.Claims(&metadata); err != nil {
		return fmt.Errorf("decode discovery document of %s: %w", p.IssuerURL, err)
	}
	clientSecret, err := p.signAppleClientSecret()
	if err != nil {
		return err
	}
	return postForm(ctx, metadata.RevocationEndpoint, url.Values{
		"client_id":       {p.clientID},
		"client_secret":   {clientSecret},
		"token":           {refreshToken},
		"token_type_hint": {"refresh_token"},
	})
}

func postForm(ctx context.Context, endpointURL string, form url.Values) error {
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpointURL, strings.NewReader(form.Encode()))
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := httpClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("POST %s: status %d", endpointURL, response.StatusCode)
	}
	return nil
}

func parseAppleKey(cfg config.SignIn) (*appleKey, error) {
	// An env file cannot hold line breaks, so the value may spell them as \n.
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(strings.ReplaceAll(cfg.ApplePrivateKey, `\n`, "\n")))
	if err != nil {
		return nil, fmt.Errorf("parse APPLE_PRIVATE_KEY: %w", err)
	}
	return &appleKey{teamID: cfg.AppleTeamID, keyID: cfg.AppleKeyID, privateKey: privateKey}, nil
}

func (p *Provider) signAppleClientSecret() (string, error) {
	now := time.Now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": p.appleKey.teamID,
		"sub": p.clientID,
		"aud": p.IssuerURL,
		"iat": now.Unix(),
		"exp": now.Add(appleClientSecretLifetime).Unix(),
	})
	token.Header["kid"] = p.appleKey.keyID
	clientSecret, err := token.SignedString(p.appleKey.privateKey)
	if err != nil {
		return "", fmt.Errorf("sign Apple client secret: %w", err)
	}
	return clientSecret, nil
}

// readAppleName returns "" unless userJSON holds a name, which Apple sends only on the first sign-in.
func readAppleName(userJSON string) string {
	var user struct {
		Name struct {
			FirstName string `json:"firstName"`
			LastName  string `json:"lastName"`
		} `json:"name"`
	}
	if json.Unmarshal([]byte(userJSON), &user) != nil {
		return ""
	}
	return normalizeName(user.Name.FirstName + " " + user.Name.LastName)
}
