package apitest

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"

	"frischweg.de/server"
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

func init() {
	openapi3filter.RegisterBodyDecoder("text/html", openapi3filter.PlainBodyDecoder)
}

var loadOpenAPIRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := server.LoadOpenAPI()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(document)
})

func validateResponse(request *http.Request, response *Response) error {
	router, err := loadOpenAPIRouter()
	if err != nil {
		return err
	}
	route, _, _ := router.FindRoute(request)
	if route == nil {
		return nil // The dev routes and the fakes are not part of the API.
	}
	body := io.NopCloser(bytes.NewReader(response.Body))
	if response.Header.Get("Content-Encoding") == "gzip" && len(response.Body) > 0 {
		if body, err = gzip.NewReader(body); err != nil {
			return err
		}
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   body,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	})
}
