package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/fakeissuer"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

// signToken returns a token for the server's only session.
func signToken(t *testing.T, server *apitest.Server, method jwt.SigningMethod, key any, lifetime time.Duration) string {
	t.Helper()
	var session model.Session
	require.NoError(t, server.DB.Take(&session).Error)
	claims := jwt.RegisteredClaims{ID: session.ID.String(), ExpiresAt: jwt.NewNumericDate(time.Now().Add(lifetime))}
	token, err := jwt.NewWithClaims(method, claims).SignedString(key)
	require.NoError(t, err)
	return token
}

func signInOnTwoDevices(server *apitest.Server) (first, second *apitest.Client) {
	first = server.Guest.WithToken(server.SignInWithProvider("google", fakeissuer.Customer.Subject).Token)
	second = server.Guest.WithToken(server.SignInWithProvider("google", fakeissuer.Customer.Subject).Token)
	return first, second
}

func TestInvalidTokenIsRejected(t *testing.T) {
	server := apitest.NewServer(t)
	server.NewCustomer()
	secret := []byte(server.App.Config.SessionSecret)
	validToken := signToken(t, server, jwt.SigningMethodHS256, secret, time.Hour)
	server.Guest.WithToken(validToken).Get("/profile").RequireSuccess()
	expiredToken := signToken(t, server, jwt.SigningMethodHS256, secret, -time.Second)
	signatureIndex := strings.LastIndex(validToken, ".")

	for name, token := range map[string]string{
		"expired":        expiredToken,
		"altered expiry": validToken[:signatureIndex] + expiredToken[signatureIndex:],
		"other secret":   signToken(t, server, jwt.SigningMethodHS256, []byte("other"), time.Hour),
		"unsigned":       signToken(t, server, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, time.Hour),
		"malformed":      "token",
	} {
		t.Run(name, func(t *testing.T) {
			server.Guest.WithTest(t).WithToken(token).Get("/profile").RequireError(apitypes.ErrorCodeUnauthorized)
		})
	}
}

func TestTokenOfExpiredSessionIsRejected(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.NewCustomer()

	server.ExpireRows("sessions")

	customer.Get("/profile").RequireError(apitypes.ErrorCodeUnauthorized)
}

func TestSignOutRevokesOnlyItsSession(t *testing.T) {
	first, second := signInOnTwoDevices(apitest.NewServer(t))

	first.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	first.Get("/profile").RequireError(apitypes.ErrorCodeUnauthorized)
	second.Get("/profile").RequireSuccess()
}

func TestSignOutClosesOnlySocketOfItsSession(t *testing.T) {
	first, second := signInOnTwoDevices(apitest.NewServer(t))
	firstSocket, secondSocket := first.OpenSocket(), second.OpenSocket()

	first.Delete("/auth/session").RequireSuccess()
	second.Patch("/profile", apitest.Object{"pushEnabled": false}).RequireSuccess()

	assert.Equal(t, apitest.CloseCodeUnauthorized, firstSocket.WaitForClose())
	secondSocket.WaitForEvent(apitypes.ServerEventTypeProfileChanged)
}

func TestRenewSessionExtendsExpiry(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.NewCustomer()
	require.NoError(t, server.DB.Exec("UPDATE sessions SET expires_at = now() + interval '1 hour'").Error)

	renewed := apitest.Decode[apitypes.Session](customer.Put("/auth/session", nil))

	var session model.Session
	require.NoError(t, server.DB.Take(&session).Error)
	assert.Equal(t, renewed.ExpiresAt, session.ExpiresAt)
	assert.True(t, session.ExpiresAt.After(time.Now().AddDate(0, 0, 89)))
}

func TestSignOutRevokesTokenFromBeforeRenewal(t *testing.T) {
	customer := apitest.NewServer(t).NewCustomer()
	renewed := apitest.Decode[apitypes.Session](customer.Put("/auth/session", nil))

	customer.WithToken(renewed.Token).Delete("/auth/session").RequireSuccess()

	customer.Get("/profile").RequireError(apitypes.ErrorCodeUnauthorized)
}
