package apitest

import (
	"bytes"
	"compress/gzip"
	"io"
	"net/http"
	"sync"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"

	"frischweg.de/server"
)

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
