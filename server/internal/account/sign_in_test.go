package account_test

import (
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/fakeissuer"
	"frischweg.de/server/internal/apitypes"
)

var failedSignInQuery = url.Values{"state": {apitest.SignInState}, "error": {"failed"}}

func buildNewSession(server *apitest.Server) apitypes.NewSession {
	query := server.RunBrowserSignIn("google", fakeissuer.Customer.Subject)
	return apitypes.NewSession{Code: query.Get("code"), CodeVerifier: apitest.SignInCodeVerifier}
}

func TestSignInCreatesCustomerWithNameAndEmail(t *testing.T) {
	for _, provider := range []string{"google", "apple"} {
		t.Run(provider, func(t *testing.T) {
			profile := apitest.NewServer(t).SignInWithProvider(provider, fakeissuer.Customer.Subject).Profile

			assert.Equal(t, apitypes.RoleCustomer, profile.Role)
			assert.Equal(t, fakeissuer.Customer.DisplayName, profile.DisplayName)
			assert.Equal(t, &fakeissuer.Customer.Email, profile.Email)
		})
	}
}

func TestSecondSignInKeepsEditedProfile(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.Guest.WithToken(server.SignInWithProvider("google", fakeissuer.Customer.Subject).Token)
	edited := apitest.Decode[apitypes.Profile](customer.Patch("/profile", apitest.Object{"displayName": "Leni", "email": "leni@example.test"}))

	assert.Equal(t, edited, server.SignInWithProvider("google", fakeissuer.Customer.Subject).Profile)
}

func TestSecondAppleSignInKeepsNameThatAppleSentOnce(t *testing.T) {
	server := apitest.NewServer(t)
	server.SignInWithProvider("apple", fakeissuer.Customer.Subject)

	profile := server.SignInWithProvider("apple", fakeissuer.Customer.Subject).Profile

	assert.Equal(t, fakeissuer.Customer.DisplayName, profile.DisplayName)
}

func TestSubjectsWithSameEmailGetSeparateProfiles(t *testing.T) {
	server := apitest.NewServer(t)
	server.Fakes.Issuer.SetFaults(fakeissuer.Faults{ClaimOverrides: apitest.Object{"email": "shared@example.test"}})

	first := server.SignInWithProvider("google", fakeissuer.ChoiceNewCustomer)
	second := server.SignInWithProvider("google", fakeissuer.ChoiceNewCustomer)

	assert.NotEqual(t, first.Profile.ID, second.Profile.ID)
}

func TestSignInIgnoresUnverifiedEmail(t *testing.T) {
	server := apitest.NewServer(t)
	server.Fakes.Issuer.SetFaults(fakeissuer.Faults{ClaimOverrides: apitest.Object{"email_verified": "false"}})

	assert.Nil(t, server.SignInWithProvider("apple", fakeissuer.Customer.Subject).Profile.Email)
}

func TestSignInNormalizesNameOfProvider(t *testing.T) {
	server := apitest.NewServer(t)
	server.Fakes.Issuer.SetFaults(fakeissuer.Faults{ClaimOverrides: apitest.Object{"name": " Jo\x00\n" + strings.Repeat("ä", 100)}})

	profile := server.SignInWithProvider("google", fakeissuer.Customer.Subject).Profile

	assert.Equal(t, "Jo "+strings.Repeat("ä", 77), profile.DisplayName)
}

func TestSignInFailsWithInvalidIDTokenClaim(t *testing.T) {
	server := apitest.NewServer(t)
	invalidClaims := apitest.Object{
		"nonce": "other", "aud": "other", "iss": "https://other.example", "sub": "", "exp": time.Now().Add(-time.Hour).Unix(),
	}
	for name, value := range invalidClaims {
		server.Fakes.Issuer.SetFaults(fakeissuer.Faults{ClaimOverrides: apitest.Object{name: value}})

		assert.Equal(t, failedSignInQuery, server.RunBrowserSignIn("google", fakeissuer.Customer.Subject), name)
	}
}

func TestProviderErrorReachesAppAsFailed(t *testing.T) {
	assert.Equal(t, failedSignInQuery, apitest.NewServer(t).RunBrowserSignIn("google", fakeissuer.ChoiceFail))
}

func TestDeclinedSignInReachesAppAsCancelled(t *testing.T) {
	server := apitest.NewServer(t)
	for _, provider := range []string{"google", "apple"} {
		assert.Equal(t, "cancelled", server.RunBrowserSignIn(provider, fakeissuer.ChoiceCancel).Get("error"), provider)
	}
}

func TestSignInRecoversAfterProviderOutage(t *testing.T) {
	server := apitest.NewServer(t)
	server.Fakes.Issuer.SetFaults(fakeissuer.Faults{IsUnavailable: true})
	returnURL := server.Guest.Get("/auth/start?" + apitest.BuildSignInQuery("google").Encode()).RequireRedirect()
	require.Equal(t, failedSignInQuery, returnURL.Query())

	server.Fakes.Issuer.SetFaults(fakeissuer.Faults{})

	assert.NotEmpty(t, server.SignInWithProvider("google", fakeissuer.Customer.Subject).Token)
}

func TestGoogleSignInRequestsAccountSelection(t *testing.T) {
	authorizationURL := apitest.NewServer(t).Guest.Get("/auth/start?" + apitest.BuildSignInQuery("google").Encode()).RequireRedirect()

	assert.Equal(t, "select_account", authorizationURL.Query().Get("prompt"))
}

func TestStartSignInRequiresExactReturnURL(t *testing.T) {
	query := apitest.BuildSignInQuery("google")
	query.Set("returnUrl", apitest.SignInReturnURL+"/other")

	apitest.NewServer(t).Guest.Get("/auth/start?" + query.Encode()).RequireInvalidField("returnUrl")
}

func TestStartSignInRejectsUnconfiguredProvider(t *testing.T) {
	apitest.NewServer(t).Guest.Get("/auth/start?" + apitest.BuildSignInQuery("oidc").Encode()).RequireInvalidField("provider")
}

func TestReplayedCallbackShowsExpiredPage(t *testing.T) {
	server := apitest.NewServer(t)
	callbackPath := "/auth/callback?" + server.AuthorizeAtIssuer("google", fakeissuer.Customer.Subject).Encode()
	server.Guest.Get(callbackPath).RequireRedirect()

	response := server.Guest.Get(callbackPath)

	response.RequireStatus(http.StatusGone)
	assert.Contains(t, string(response.Body), "Dieser Link gilt nicht mehr")
}

func TestCallbackOfExpiredAttemptReachesAppAsFailed(t *testing.T) {
	server := apitest.NewServer(t)
	callback := server.AuthorizeAtIssuer("google", fakeissuer.Customer.Subject)
	server.ExpireRows("sign_in_attempts")
	server.RunJobs()

	returnURL := server.Guest.Get("/auth/callback?" + callback.Encode()).RequireRedirect()

	assert.Equal(t, failedSignInQuery, returnURL.Query())
}

func TestCreateSessionRejectsReplayedCode(t *testing.T) {
	server := apitest.NewServer(t)
	request := buildNewSession(server)
	server.Guest.Post("/auth/session", request).RequireStatus(http.StatusCreated)

	server.Guest.Post("/auth/session", request).RequireError(apitypes.ErrorCodeSignInFailed)
}

func TestCreateSessionRejectsWrongVerifier(t *testing.T) {
	server := apitest.NewServer(t)
	request := buildNewSession(server)
	request.CodeVerifier += "x"

	server.Guest.Post("/auth/session", request).RequireError(apitypes.ErrorCodeSignInFailed)
}

func TestCreateSessionRejectsExpiredCode(t *testing.T) {
	server := apitest.NewServer(t)
	request := buildNewSession(server)
	server.ExpireRows("sign_in_attempts")

	server.Guest.Post("/auth/session", request).RequireError(apitypes.ErrorCodeSignInFailed)
}

func TestCreateSessionStoresLanguage(t *testing.T) {
	server := apitest.NewServer(t)
	request := buildNewSession(server)
	request.Language = new(apitypes.LanguageEn)

	session := apitest.Decode[apitypes.Session](server.Guest.Post("/auth/session", request))

	assert.Equal(t, apitypes.LanguageEn, getProfile(server.Guest.WithToken(session.Token)).Language)
}

func TestSameSubjectAtAnotherIssuerGetsSeparateProfile(t *testing.T) {
	issuerServer := httptest.NewUnstartedServer(nil)
	issuer, err := fakeissuer.NewServer("http://" + issuerServer.Listener.Addr().String())
	require.NoError(t, err)
	issuerServer.Config.Handler = issuer
	issuerServer.Start()
	defer issuerServer.Close()
	server := apitest.NewServer(t,
		apitest.WithSetting("OIDC_NAME", "Stadtkonto"),
		apitest.WithSetting("OIDC_ISSUER_URL", issuer.URL),
		apitest.WithSetting("OIDC_CLIENT_ID", fakeissuer.ClientID),
		apitest.WithSetting("OIDC_CLIENT_SECRET", fakeissuer.ClientSecret),
	)

	first := server.SignInWithProvider("google", fakeissuer.Customer.Subject)
	second := server.SignInWithProvider("oidc", fakeissuer.Customer.Subject)

	assert.NotEqual(t, first.Profile.ID, second.Profile.ID)
}
