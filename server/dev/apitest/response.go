package apitest

import (
	"encoding/json"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"frischweg.de/server/internal/apitypes"
)

// Object is a JSON object in a request body.
type Object = map[string]any

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	// Duration is the time from sending the request to reading the last byte.
	Duration time.Duration

	t testing.TB
}

// Decode requires a 2xx status and returns the JSON body.
func Decode[Body any](response *Response) Body {
	response.t.Helper()
	response.RequireSuccess()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// IsSuccess reports whether the status is 2xx.
func (r *Response) IsSuccess() bool {
	return r.Status >= http.StatusOK && r.Status < http.StatusMultipleChoices
}

// ErrorCode returns the code of an error response, or "" for any other response.
func (r *Response) ErrorCode() apitypes.ErrorCode {
	return r.decodeError().Code
}

// RequireSuccess stops the test unless the status is 2xx.
func (r *Response) RequireSuccess() {
	r.t.Helper()
	require.True(r.t, r.IsSuccess(), "expected status 2xx, got %d: %s", r.Status, r.Body)
}

// RequireStatus stops the test unless the status is expected.
func (r *Response) RequireStatus(expected int) {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "body: %s", r.Body)
}

// RequireRedirect requires status 302 and returns the target.
func (r *Response) RequireRedirect() *url.URL {
	r.t.Helper()
	r.RequireStatus(http.StatusFound)
	location, err := url.Parse(r.Header.Get("Location"))
	require.NoError(r.t, err)
	return location
}

// RequireError stops the test unless the response is an error with the expected code.
func (r *Response) RequireError(expected apitypes.ErrorCode) apitypes.ErrorBody {
	r.t.Helper()
	body := r.decodeError()
	require.Equal(r.t, expected, body.Code, "status %d, body: %s", r.Status, r.Body)
	return body
}

// RequireInvalidField stops the test unless the response is validation_failed for expectedField.
func (r *Response) RequireInvalidField(expectedField string) {
	r.t.Helper()
	body := r.RequireError(apitypes.ErrorCodeValidationFailed)
	require.Equal(r.t, &apitypes.ErrorDetails{Field: &expectedField}, body.Details, "body: %s", r.Body)
}

func (r *Response) decodeError() apitypes.ErrorBody {
	var body apitypes.ErrorBody
	if r.Status < http.StatusBadRequest || json.Unmarshal(r.Body, &body) != nil {
		return apitypes.ErrorBody{}
	}
	return body
}
