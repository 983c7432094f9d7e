package fakeissuer

import (
	"crypto/rand"
	"embed"
	"encoding/json"
	"errors"
	"html/template"
	"net/http"
	"net/url"
	"strings"
)

// Values of the login field besides the subjects of the test logins.
const (
	// ChoiceNewCustomer signs in a new subject that has a name and an email address.
	ChoiceNewCustomer = "new"
	// ChoiceAnonymous signs in a new subject that has neither.
	ChoiceAnonymous = "anonymous"
	ChoiceFail      = "fail"
	ChoiceCancel    = "cancel"
)

//go:embed *.gohtml
var templateFiles embed.FS

var templates = template.Must(template.ParseFS(templateFiles, "*.gohtml"))

var testLogins = []Login{Customer, Staff, AlwaysOpenStaff, Operator}

// grant is what an authorization code stands for.
type grant struct {
	login Login
	// query is the authorization request.
	query url.Values
}

func (s *Server) serveSignInPage(writer http.ResponseWriter, request *http.Request) {
	query := request.URL.Query()
	if err := validateAuthorizationRequest(query); err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	renderPage(writer, "sign_in.gohtml", map[string]any{"Logins": testLogins, "IsApple": isAppleClient(query)})
}

func (s *Server) completeAuthorization(writer http.ResponseWriter, request *http.Request) {
	query := request.URL.Query()
	if err := validateAuthorizationRequest(query); err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	result := s.buildAuthorizationResult(query, request.PostForm.Get("login"))
	result.Set("state", query.Get("state"))
	if isAppleClient(query) {
		renderPage(writer, "form_post.gohtml", map[string]any{"Action": query.Get("redirect_uri"), "Fields": result})
	} else {
		http.Redirect(writer, request, query.Get("redirect_uri")+"?"+result.Encode(), http.StatusFound)
	}
}

func (s *Server) buildAuthorizationResult(query url.Values, choice string) url.Values {
	login, isFound := findLogin(choice)
	switch {
	case choice == ChoiceCancel && isAppleClient(query):
		return url.Values{"error": {"user_cancelled_authorize"}}
	case choice == ChoiceCancel:
		return url.Values{"error": {"access_denied"}}
	case !isFound:
		return url.Values{"error": {"server_error"}}
	}

	code := rand.Text()
	s.grantsByCode[code] = grant{login: login, query: query}
	result := url.Values{"code": {code}}
	if isAppleClient(query) && s.appleRefreshTokens[login.Subject] == "" {
		result.Set("user", encodeAppleUser(login))
	}
	return result
}

func findLogin(choice string) (Login, bool) {
	newSubject := strings.ToLower(rand.Text())
	switch choice {
	case ChoiceNewCustomer:
		return Login{Subject: newSubject, DisplayName: "Alex Neumann", Email: "neu-" + newSubject[:6] + "@example.test"}, true
	case ChoiceAnonymous:
		return Login{Subject: newSubject}, true
	}
	for _, login := range testLogins {
		if login.Subject == choice {
			return login, true
		}
	}
	return Login{}, false
}

func encodeAppleUser(login Login) string {
	firstName, lastName, _ := strings.Cut(login.DisplayName, " ")
	// Marshal cannot fail on maps of strings.
	userJSON, _ := json.Marshal(map[string]any{
		"name":  map[string]string{"firstName": firstName, "lastName": lastName},
		"email": login.Email,
	})
	return string(userJSON)
}

func validateAuthorizationRequest(query url.Values) error {
	if query.Get("response_type") != "code" || !query.Has("redirect_uri") || !query.Has("nonce") {
		return errors.New("response_type=code, redirect_uri and nonce are required")
	}
	switch query.Get("client_id") {
	case ClientID:
		if query.Get("code_challenge_method") != "S256" {
			return errors.New("code_challenge_method must be S256")
		}
	case AppleClientID:
		if query.Get("response_mode") != "form_post" || query.Get("scope") != "openid email name" {
			return errors.New(`response_mode must be form_post and scope must be "openid email name"`)
		}
	default:
		return errors.New("client_id is unknown")
	}
	return nil
}

func isAppleClient(values url.Values) bool {
	return values.Get("client_id") == AppleClientID
}

func renderPage(writer http.ResponseWriter, name string, data any) {
	writer.Header().Set("Content-Type", "text/html; charset=utf-8")
	if err := templates.ExecuteTemplate(writer, name, data); err != nil {
		http.Error(writer, err.Error(), http.StatusInternalServerError)
	}
}
