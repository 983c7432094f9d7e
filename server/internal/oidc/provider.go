// Package oidc is the OpenID Connect client for Apple, Google and any other issuer.
package oidc

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"sync/atomic"
	"time"

	gooidc "github.com/coreos/go-oidc/v3/oidc"
	"golang.org/x/oauth2"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/config"
)

var httpClient = &http.Client{Timeout: 5 * time.Second}

// Provider is one configured sign-in provider. It is safe for concurrent use.
type Provider struct {
	ID        apitypes.SignInProviderID
	Name      string
	IssuerURL string

	redirectURL  string
	clientID     string
	clientSecret string
	// appleKey is set only for Apple, and replaces clientSecret.
	appleKey  *appleKey
	discovery atomic.Pointer[gooidc.Provider]
}

// Secrets bind an authorization request to its code exchange.
type Secrets struct {
	Nonce        string
	CodeVerifier string
}

// NewProviders returns the providers that cfg enables. It contacts none of them.
func NewProviders(cfg config.SignIn, redirectURL string) ([]*Provider, error) {
	var providers []*Provider
	if cfg.AppleClientID != "" {
		key, err := parseAppleKey(cfg)
		if err != nil {
			return nil, err
		}
		providers = append(providers, &Provider{
			ID: apitypes.SignInProviderIDApple, Name: "Apple", IssuerURL: cfg.AppleIssuerURL,
			redirectURL: redirectURL, clientID: cfg.AppleClientID, appleKey: key,
		})
	}
	if cfg.GoogleClientID != "" {
		providers = append(providers, &Provider{
			ID: apitypes.SignInProviderIDGoogle, Name: "Google", IssuerURL: cfg.GoogleIssuerURL,
			redirectURL: redirectURL, clientID: cfg.GoogleClientID, clientSecret: cfg.GoogleClientSecret,
		})
	}
	if cfg.OIDCClientID != "" {
		providers = append(providers, &Provider{
			ID: apitypes.SignInProviderIDOidc, Name: cfg.OIDCName, IssuerURL: cfg.OIDCIssuerURL,
			redirectURL: redirectURL, clientID: cfg.OIDCClientID, clientSecret: cfg.OIDCClientSecret,
		})
	}
	return providers, nil
}

// BuildAuthorizationURL returns the address of the provider's sign-in page.
func (p *Provider) BuildAuthorizationURL(ctx context.Context, state string, secrets Secrets) (string, error) {
	discovery, err := p.discoverIssuer(ctx)
	if err != nil {
		return "", err
	}
	authorizationURL := p.buildOAuthConfig(discovery).AuthCodeURL(state, p.buildAuthorizationOptions(secrets)...)
	// Apple requires percent-encoded spaces between scopes.
	return strings.ReplaceAll(authorizationURL, "+", "%20"), nil
}

// ExchangeCode redeems an authorization code and returns the identity in its verified ID token.
// appleUser is the callback's user parameter, or empty.
func (p *Provider) ExchangeCode(ctx context.Context, code, appleUser string, secrets Secrets) (Identity, error) {
	discovery, err := p.discoverIssuer(ctx)
	if err != nil {
		return Identity{}, err
	}
	token, err := p.requestToken(ctx, discovery, code, secrets)
	if err != nil {
		return Identity{}, fmt.Errorf("exchange code with %s: %w", p.ID, err)
	}
	rawIDToken, _ := token.Extra("id_token").(string)
	idToken, err := discovery.Verifier(&gooidc.Config{ClientID: p.clientID}).Verify(ctx, rawIDToken)
	if err != nil {
		return Identity{}, fmt.Errorf("verify ID token of %s: %w", p.ID, err)
	}
	if idToken.Nonce != secrets.Nonce {
		return Identity{}, errors.New("nonce of the ID token does not match the sign-in attempt")
	}

	identity, err := readIdentity(idToken)
	if p.isApple() {
		identity.Name = readAppleName(appleUser)
		identity.RefreshToken = token.RefreshToken
	}
	return identity, err
}

func (p *Provider) buildAuthorizationOptions(secrets Secrets) []oauth2.AuthCodeOption {
	options := []oauth2.AuthCodeOption{gooidc.Nonce(secrets.Nonce)}
	if p.isApple() {
		// Apple has no PKCE, and requires form_post when name or email are requested.
		return append(options, oauth2.SetAuthURLParam("response_mode", "form_post"))
	}
	if p.ID == apitypes.SignInProviderIDGoogle {
		// Without prompt, Google reuses the browser's account, so a sign-out allows no change of account.
		options = append(options, oauth2.SetAuthURLParam("prompt", "select_account"))
	}
	return append(options, oauth2.S256ChallengeOption(secrets.CodeVerifier))
}

func (p *Provider) requestToken(ctx context.Context, discovery *gooidc.Provider, code string, secrets Secrets) (*oauth2.Token, error) {
	ctx = gooidc.ClientContext(ctx, httpClient)
	oauthConfig := p.buildOAuthConfig(discovery)
	if !p.isApple() {
		return oauthConfig.Exchange(ctx, code, oauth2.VerifierOption(secrets.CodeVerifier))
	}
	clientSecret, err := p.signAppleClientSecret()
	if err != nil {
		return nil, err
	}
	oauthConfig.ClientSecret = clientSecret
	oauthConfig.Endpoint.AuthStyle = oauth2.AuthStyleInParams
	return oauthConfig.Exchange(ctx, code)
}

func (p *Provider) buildOAuthConfig(discovery *gooidc.Provider) *oauth2.Config {
	nameScope := "profile"
	if p.isApple() {
		nameScope = "name"
	}
	return &oauth2.Config{
		ClientID:     p.clientID,
		ClientSecret: p.clientSecret,
		Endpoint:     discovery.Endpoint(),
		RedirectURL:  p.redirectURL,
		Scopes:       []string{gooidc.ScopeOpenID, "email", nameScope},
	}
}

// discoverIssuer caches only a success, so that sign-in recovers after an outage of the provider.
func (p *Provider) discoverIssuer(ctx context.Context) (*gooidc.Provider, error) {
	if discovery := p.discovery.Load(); discovery != nil {
		return discovery, nil
	}
	discovery, err := gooidc.NewProvider(gooidc.ClientContext(ctx, httpClient), p.IssuerURL)
	if err != nil {
		return nil, fmt.Errorf("discover issuer %s: %w", p.IssuerURL, err)
	}
	p.discovery.Store(discovery)
	return discovery, nil
}

func (p *Provider) isApple() bool {
	return p.appleKey != nil
}
