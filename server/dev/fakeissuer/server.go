// Package fakeissuer is an OpenID Connect issuer whose sign-in page lists the test logins.
//
// It has two clients. ClientID follows the standard, with PKCE and a fixed secret. AppleClientID
// behaves like Apple: form_post, an ES256 client secret, the name only once, and token revocation.
//
// The page posts a form to its own URL. Its login field is the Subject of a test login, or one of
// the Choice constants.
package fakeissuer

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"fmt"
	"net/http"
	"sync"

	"github.com/go-jose/go-jose/v4"
)

// PathPrefix is the path under which a Server must be mounted.
const PathPrefix = "/dev/issuer"

// The credentials that a Server accepts.
const (
	ClientID      = "fake-client"
	ClientSecret  = "fake-secret"
	AppleClientID = "de.frischweg.fake"
	AppleTeamID   = "FAKETEAMID"
	AppleKeyID    = "FAKEKEYID"
)

// Faults makes a Server misbehave until they are replaced.
type Faults struct {
	// IsUnavailable answers every request with 503.
	IsUnavailable bool
	// ClaimOverrides replaces claims of the ID tokens.
	ClaimOverrides map[string]any
}

// Server is the issuer's http.Handler.
type Server struct {
	// URL is the issuer identifier.
	URL string
	// ApplePrivateKeyPEM signs the client secrets of AppleClientID.
	ApplePrivateKeyPEM string

	mux        *http.ServeMux
	signingKey *ecdsa.PrivateKey
	appleKey   *ecdsa.PrivateKey

	mutex        sync.Mutex
	faults       Faults
	grantsByCode map[string]grant
	// appleRefreshTokens maps each subject that is linked to AppleClientID to its refresh token.
	appleRefreshTokens map[string]string
}

// NewServer returns a Server with new keys, for mounting at origin.
func NewServer(origin string) (*Server, error) {
	signingKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	if err != nil {
		return nil, fmt.Errorf("generate signing key: %w", err)
	}
	appleKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	if err != nil {
		return nil, fmt.Errorf("generate Apple client key: %w", err)
	}
	appleKeyDER, err := x509.MarshalPKCS8PrivateKey(appleKey)
	if err != nil {
		return nil, fmt.Errorf("encode Apple client key: %w", err)
	}
	server := &Server{
		URL:                origin + PathPrefix,
		ApplePrivateKeyPEM: string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: appleKeyDER})),
		mux:                http.NewServeMux(),
		signingKey:         signingKey,
		appleKey:           appleKey,
		grantsByCode:       map[string]grant{},
		appleRefreshTokens: map[string]string{},
	}
	server.mux.HandleFunc("GET /.well-known/openid-configuration", server.serveDiscoveryDocument)
	server.mux.HandleFunc("GET /keys", server.serveKeys)
	server.mux.HandleFunc("GET /authorize", server.serveSignInPage)
	server.mux.HandleFunc("POST /authorize", server.completeAuthorization)
	server.mux.HandleFunc("POST /token", server.exchangeCode)
	server.mux.HandleFunc("POST /revoke", server.revokeToken)
	return server, nil
}

// ServeHTTP handles one request at a time, so the handlers need no further locking.
func (s *Server) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	if err := request.ParseForm(); err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.faults.IsUnavailable {
		http.Error(writer, "issuer is unavailable", http.StatusServiceUnavailable)
		return
	}
	http.StripPrefix(PathPrefix, s.mux).ServeHTTP(writer, request)
}

// SetFaults replaces the faults.
func (s *Server) SetFaults(faults Faults) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.faults = faults
}

// HasAppleRefreshToken reports whether subject has a refresh token that was not revoked.
func (s *Server) HasAppleRefreshToken(subject string) bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.appleRefreshTokens[subject] != ""
}

func (s *Server) serveDiscoveryDocument(writer http.ResponseWriter, _ *http.Request) {
	writeJSON(writer, http.StatusOK, map[string]any{
		"issuer":                                s.URL,
		"authorization_endpoint":                s.URL + "/authorize",
		"token_endpoint":                        s.URL + "/token",
		"revocation_endpoint":                   s.URL + "/revoke",
		"jwks_uri":                              s.URL + "/keys",
		"response_types_supported":              []string{"code"},
		"subject_types_supported":               []string{"public"},
		"id_token_signing_alg_values_supported": []jose.SignatureAlgorithm{jose.ES256},
	})
}

func (s *Server) serveKeys(writer http.ResponseWriter, _ *http.Request) {
	key := jose.JSONWebKey{Key: s.signingKey.Public(), Algorithm: string(jose.ES256), Use: "sig"}
	writeJSON(writer, http.StatusOK, jose.JSONWebKeySet{Keys: []jose.JSONWebKey{key}})
}

func writeJSON(writer http.ResponseWriter, status int, body any) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(status)
	_ = json.NewEncoder(writer).Encode(body) // Fails only if the client has disconnected.
}
