package fakepaypal

import (
	"encoding/json"
	"io"
	"log/slog"
	"net/http"
)

const idempotencyKeyHeader = "PayPal-Request-Id"

// object is a JSON object.
type object = map[string]any

// operation handles one request while it holds Server.mutex.
type operation func(request *http.Request, body []byte) result

// result is the part of an operation that happens after Server.mutex is released.
type result struct {
	status         int
	body           object
	events         []event
	isResponseLost bool
}

var errorNameByStatus = map[int]string{
	http.StatusBadRequest:          "INVALID_REQUEST",
	http.StatusUnauthorized:        "AUTHENTICATION_FAILURE",
	http.StatusNotFound:            "RESOURCE_NOT_FOUND",
	http.StatusUnprocessableEntity: "UNPROCESSABLE_ENTITY",
	http.StatusServiceUnavailable:  "SERVICE_UNAVAILABLE",
}

var (
	resultNotFound    = newErrorResult(http.StatusNotFound, "INVALID_RESOURCE_ID")
	resultUnavailable = newErrorResult(http.StatusServiceUnavailable, "SERVICE_UNAVAILABLE")
	resultMalformed   = newErrorResult(http.StatusBadRequest, "MALFORMED_REQUEST_JSON")
	resultKeyMissing  = newErrorResult(http.StatusBadRequest, "PAYPAL_REQUEST_ID_REQUIRED")
)

func newErrorResult(status int, issue string) result {
	return result{status: status, body: object{
		"name":     errorNameByStatus[status],
		"message":  "The requested action could not be performed.",
		"debug_id": "fakepaypal",
		"details":  []object{{"issue": issue}},
	}}
}

func newUnprocessableResult(issue string) result {
	return newErrorResult(http.StatusUnprocessableEntity, issue)
}

func (s *Server) serveAPIOperation(handle operation) http.HandlerFunc {
	return s.serveOperation(func(request *http.Request, body []byte) result {
		if request.Header.Get("Authorization") != "Bearer "+s.accessToken {
			return newErrorResult(http.StatusUnauthorized, "INVALID_TOKEN")
		}
		return handle(request, body)
	})
}

func (s *Server) serveOperation(handle operation) http.HandlerFunc {
	handleLocked := func(request *http.Request, body []byte) result {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		return handle(request, body)
	}
	return func(writer http.ResponseWriter, request *http.Request) {
		body, err := io.ReadAll(request.Body)
		if err != nil {
			http.Error(writer, err.Error(), http.StatusBadRequest)
			return
		}
		outcome := handleLocked(request, body)
		s.sendEvents(outcome.events)
		if outcome.isResponseLost {
			// net/http closes the connection without a response.
			panic(http.ErrAbortHandler)
		}
		writeJSON(writer, outcome.status, outcome.body)
	}
}

// serveControl adapts a control method to a route that takes its argument as JSON.
func serveControl[Argument any](control func(Argument) error) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		var argument Argument
		decoder := json.NewDecoder(request.Body)
		decoder.DisallowUnknownFields()
		err := decoder.Decode(&argument)
		if err == nil {
			err = control(argument)
		}
		if err != nil {
			http.Error(writer, err.Error(), http.StatusBadRequest)
			return
		}
		writer.WriteHeader(http.StatusNoContent)
	}
}

func writeJSON(writer http.ResponseWriter, status int, body any) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(status)
	if err := json.NewEncoder(writer).Encode(body); err != nil {
		slog.Warn("fake PayPal could not write a response", "error", err)
	}
}
