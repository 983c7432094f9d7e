package fakeissuer

import (
	"crypto/rand"
	"maps"
	"net/http"
	"net/url"
	"strconv"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"
)

const tokenLifetime = time.Hour

func (s *Server) exchangeCode(writer http.ResponseWriter, request *http.Request) {
	clientID := s.authenticateClient(request)
	if clientID == "" {
		writeOAuthError(writer, "invalid_client")
		return
	}
	code := request.PostForm.Get("code")
	codeGrant, isIssued := s.grantsByCode[code]
	delete(s.grantsByCode, code)
	if !isIssued || !codeGrant.matchesTokenRequest(clientID, request.PostForm) {
		writeOAuthError(writer, "invalid_grant")
		return
	}

	idToken, err := jwt.NewWithClaims(jwt.SigningMethodES256, s.buildClaims(codeGrant)).SignedString(s.signingKey)
	if err != nil {
		http.Error(writer, err.Error(), http.StatusInternalServerError)
		return
	}
	body := map[string]any{"access_token": rand.Text(), "token_type": "Bearer", "expires_in": tokenLifetime.Seconds(), "id_token": idToken}
	if clientID == AppleClientID {
		refreshToken := rand.Text()
		s.appleRefreshTokens[codeGrant.login.Subject] = refreshToken
		body["refresh_token"] = refreshToken
	}
	writeJSON(writer, http.StatusOK, body)
}

func (s *Server) revokeToken(writer http.ResponseWriter, request *http.Request) {
	if s.authenticateClient(request) != AppleClientID {
		writeOAuthError(writer, "invalid_client")
		return
	}
	maps.DeleteFunc(s.appleRefreshTokens, func(_, token string) bool { return token == request.PostForm.Get("token") })
}

// authenticateClient returns the client id, or "" if the credentials are wrong.
func (s *Server) authenticateClient(request *http.Request) string {
	form := request.PostForm
	if isAppleClient(form) && s.isValidAppleSecret(form.Get("client_secret")) {
		return AppleClientID
	}
	clientID, clientSecret, hasHeader := request.BasicAuth()
	if !hasHeader {
		clientID, clientSecret = form.Get("client_id"), form.Get("client_secret")
	}
	if clientID == ClientID && clientSecret == ClientSecret {
		return ClientID
	}
	return ""
}

func (s *Server) isValidAppleSecret(clientSecret string) bool {
	token, err := jwt.Parse(clientSecret, func(*jwt.Token) (any, error) { return s.appleKey.Public(), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodES256.Name}),
		jwt.WithIssuer(AppleTeamID),
		jwt.WithSubject(AppleClientID),
		jwt.WithAudience(s.URL),
		jwt.WithExpirationRequired(),
	)
	return err == nil && token.Header["kid"] == AppleKeyID
}

func (g grant) matchesTokenRequest(clientID string, form url.Values) bool {
	if clientID != g.query.Get("client_id") || form.Get("redirect_uri") != g.query.Get("redirect_uri") {
		return false
	}
	return clientID == AppleClientID || oauth2.S256ChallengeFromVerifier(form.Get("code_verifier")) == g.query.Get("code_challenge")
}

func (s *Server) buildClaims(codeGrant grant) jwt.MapClaims {
	now := time.Now()
	hasEmail := codeGrant.login.Email != ""
	claims := jwt.MapClaims{
		"iss":   s.URL,
		"sub":   codeGrant.login.Subject,
		"aud":   codeGrant.query.Get("client_id"),
		"nonce": codeGrant.query.Get("nonce"),
		"iat":   now.Unix(),
		"exp":   now.Add(tokenLifetime).Unix(),
		"email": codeGrant.login.Email,
	}
	if isAppleClient(codeGrant.query) {
		claims["email_verified"] = strconv.FormatBool(hasEmail)
	} else {
		claims["email_verified"] = hasEmail
		claims["name"] = codeGrant.login.DisplayName
	}
	maps.Copy(claims, s.faults.ClaimOverrides)
	return claims
}

func writeOAuthError(writer http.ResponseWriter, code string) {
	writeJSON(writer, http.StatusBadRequest, map[string]string{"error": code})
}
