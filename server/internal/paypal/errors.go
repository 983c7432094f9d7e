package paypal

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
)

// ErrNotFound means that PayPal does not know an id. PayPal deletes an order that was never
// captured after a few hours.
var ErrNotFound = errors.New("resource not found at PayPal")

// statusError is a response whose status is neither 200 nor 201.
type statusError struct {
	statusCode int
	issue      string
	debugID    string
}

func newStatusError(statusCode int, body []byte) *statusError {
	var response struct {
		Name    string `json:"name"`
		DebugID string `json:"debug_id"`
		Details []struct {
			Issue string `json:"issue"`
		} `json:"details"`
	}
	if err := json.Unmarshal(body, &response); err != nil {
		return &statusError{statusCode: statusCode}
	}
	issue := response.Name
	if len(response.Details) > 0 {
		issue = response.Details[0].Issue
	}
	return &statusError{statusCode: statusCode, issue: issue, debugID: response.DebugID}
}

func (e *statusError) Error() string {
	return fmt.Sprintf("status %d, issue %q, debug_id %q", e.statusCode, e.issue, e.debugID)
}

// Is matches ErrNotFound only for PayPal's own 404 body, not for a proxy's error page.
func (e *statusError) Is(target error) bool {
	return target == ErrNotFound && e.statusCode == http.StatusNotFound && e.issue != ""
}

func hasStatus(err error, statusCode int) bool {
	statusErr, ok := errors.AsType[*statusError](err)
	return ok && statusErr.statusCode == statusCode
}

func getIssue(err error) string {
	if statusErr, ok := errors.AsType[*statusError](err); ok {
		return statusErr.issue
	}
	return ""
}

// classifyError logs the error of a capture or refund call and returns its Outcome.
func classifyError(ctx context.Context, err error) Outcome {
	outcome := OutcomeUndecided
	if statusErr, ok := errors.AsType[*statusError](err); ok && statusErr.isDefinite() {
		outcome = OutcomeRefused
	}
	slog.WarnContext(ctx, "PayPal call failed", "outcome", outcome, "error", err)
	return outcome
}

// isDefinite reports whether the response proves that no request with this idempotency key moved
// money. A 401 is sent before the key is looked up, so it proves nothing about an earlier request.
func (e *statusError) isDefinite() bool {
	switch e.statusCode {
	case http.StatusUnauthorized, http.StatusRequestTimeout, http.StatusConflict, http.StatusTooManyRequests:
		return false
	default:
		return e.statusCode >= http.StatusBadRequest && e.statusCode < http.StatusInternalServerError
	}
}
