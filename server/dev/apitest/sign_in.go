package apitest

import (
	"html"
	"net/http"
	"net/url"
	"regexp"

	"golang.org/x/oauth2"

	"frischweg.de/server/internal/apitypes"
)

// The app's side of every sign-in in tests.
const (
	SignInState        = "app-state"
	SignInCodeVerifier = "app-code-verifier-with-at-least-43-characters"
	SignInReturnURL    = "de.frischweg.app://sign-in"
)

var hiddenInputPattern = regexp.MustCompile(`<input type="hidden" name="([^"]*)" value="([^"]*)">`)

// BuildSignInQuery returns a valid query for GET /auth/start.
func BuildSignInQuery(provider string) url.Values {
	return url.Values{
		"provider":      {provider},
		"state":         {SignInState},
		"codeChallenge": {oauth2.S256ChallengeFromVerifier(SignInCodeVerifier)},
		"returnUrl":     {SignInReturnURL},
	}
}

// AuthorizeAtIssuer starts a sign-in, chooses login on the fake issuer's page, and returns the
// parameters that the issuer sends to the callback.
func (s *Server) AuthorizeAtIssuer(provider, login string) url.Values {
	s.t.Helper()
	pageURL := s.Guest.Get("/auth/start?" + BuildSignInQuery(provider).Encode()).RequireRedirect()
	response := s.Guest.WithBaseURL(pageURL.String()).PostForm("", url.Values{"login": {login}})
	if response.Status != http.StatusOK {
		return response.RequireRedirect().Query()
	}
	form := url.Values{}
	for _, match := range hiddenInputPattern.FindAllStringSubmatch(string(response.Body), -1) {
		form.Set(match[1], html.UnescapeString(match[2]))
	}
	return form
}

// RunBrowserSignIn does the browser's part of a sign-in and returns the query that reaches the app.
func (s *Server) RunBrowserSignIn(provider, login string) url.Values {
	s.t.Helper()
	callback := s.AuthorizeAtIssuer(provider, login)
	if provider == string(apitypes.SignInProviderIDApple) {
		return s.Guest.WithHeader("Origin", "https://issuer.example").PostForm("/auth/callback", callback).RequireRedirect().Query()
	}
	return s.Guest.Get("/auth/callback?" + callback.Encode()).RequireRedirect().Query()
}

// SignInWithProvider runs a whole sign-in and returns the session.
func (s *Server) SignInWithProvider(provider, login string) apitypes.Session {
	s.t.Helper()
	request := apitypes.NewSession{Code: s.RunBrowserSignIn(provider, login).Get("code"), CodeVerifier: SignInCodeVerifier}
	return Decode[apitypes.Session](s.Guest.Post("/auth/session", request))
}
