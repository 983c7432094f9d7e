package api

import (
	"errors"
	"fmt"
	"net/http"
	"net/mail"
	"net/url"
	"strconv"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
)

// Outside this range, a conversion between time zones can yield a year that JSON or PostgreSQL rejects.
const (
	minYear = 1900
	maxYear = 2999
)

const invalidTextMessage = "must be valid UTF-8 without NUL characters"

var validationOptions = &openapi3filter.Options{
	SkipSettingDefaults: true,
	KeepValidatedValue:  true,
	SchemaValidationOptions: []openapi3.SchemaValidationOption{
		openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
			"uuid":         openapi3.NewCallbackValidator(uuid.Validate),
			"date":         newTimeValidator(time.DateOnly),
			"date-time":    newTimeValidator(time.RFC3339),
			"mail-address": openapi3.NewCallbackValidator(validateMailAddress),
		}),
	},
}

func newTimeValidator(layout string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(value string) error {
		if parsed, err := time.Parse(layout, value); err != nil || parsed.Year() < minYear || parsed.Year() > maxYear {
			return fmt.Errorf("expected layout %s and a year from %d to %d", layout, minYear, maxYear)
		}
		return nil
	})
}

func validateMailAddress(value string) error {
	if parsed, err := mail.ParseAddress(value); err != nil || parsed.Address != value {
		return errors.New("expected one RFC 5322 address without a display name")
	}
	return nil
}

func validateRequest(c *gin.Context, operation *operation) error {
	if err := normalizeQuery(c.Request.URL); err != nil {
		return err
	}
	input := &openapi3filter.RequestValidationInput{Request: c.Request, PathParams: map[string]string{}, Options: validationOptions}
	for _, parameter := range c.Params {
		input.PathParams[parameter.Key] = parameter.Value
	}
	for _, parameter := range operation.parameters {
		if err := openapi3filter.ValidateParameter(c.Request.Context(), input, parameter.Value); err != nil {
			return convertParameterError(parameter.Value.Name, err)
		}
	}
	if operation.requestBody == nil {
		return nil
	}
	if err := openapi3filter.ValidateRequestBody(c.Request.Context(), input, operation.requestBody); err != nil {
		return convertBodyError(err)
	}
	if body, ok := c.Request.Body.(interface{ ValidatedValue() any }); ok {
		if path, isFound := findInvalidText(body.ValidatedValue()); isFound {
			return apperror.NewInvalidField(strings.Join(path, "."), invalidTextMessage)
		}
	}
	return nil
}

// normalizeQuery rejects invalid text and removes empty parameters, which count as absent.
func normalizeQuery(requestURL *url.URL) error {
	if requestURL.RawQuery == "" {
		return nil
	}
	query, err := url.ParseQuery(requestURL.RawQuery)
	if err != nil {
		return apperror.New(apitypes.ErrorCodeValidationFailed, "query string is not URL-encoded")
	}
	for name, values := range query {
		joinedValues := strings.Join(values, ",")
		if !isValidText(joinedValues) {
			return apperror.NewInvalidField(name, invalidTextMessage)
		}
		if joinedValues == "" {
			query.Del(name)
		}
	}
	requestURL.RawQuery = query.Encode()
	return nil
}

// isValidText reports whether PostgreSQL can store text.
func isValidText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}

// findInvalidText returns the path of a string in a decoded body that fails isValidText.
func findInvalidText(value any) (path []string, isFound bool) {
	switch typedValue := value.(type) {
	case string:
		return nil, !isValidText(typedValue)
	case []any:
		for index, element := range typedValue {
			if path, isFound := findInvalidText(element); isFound {
				return append([]string{strconv.Itoa(index)}, path...), true
			}
		}
	case map[string]any:
		for name, property := range typedValue {
			if path, isFound := findInvalidText(property); isFound {
				return append([]string{name}, path...), true
			}
		}
	}
	return nil, false
}

func convertParameterError(name string, err error) error {
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return apperror.NewInvalidField(name, "%s", schemaError.Reason)
	}
	return apperror.NewInvalidField(name, "parameter is missing or malformed")
}

func convertBodyError(err error) error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return err
	}
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return apperror.New(apitypes.ErrorCodeValidationFailed, "request body is missing, malformed or has the wrong Content-Type")
	}
	field := strings.Join(schemaError.JSONPointer(), ".")
	if field == "" {
		return apperror.New(apitypes.ErrorCodeValidationFailed, "request body: %s", schemaError.Reason)
	}
	// A nullable property wraps its schema in allOf.
	if wrappedError, ok := errors.AsType[*openapi3.SchemaError](schemaError.Origin); ok {
		schemaError = wrappedError
	}
	appError := apperror.NewInvalidField(field, "%s", schemaError.Reason)
	// A value of the wrong type is malformed, and not past the limit that x-error-code names.
	isWrongType := schemaError.SchemaField == "type" || schemaError.SchemaField == "nullable"
	if code, ok := schemaError.Schema.Extensions["x-error-code"].(string); ok && !isWrongType {
		appError.Code = apitypes.ErrorCode(code)
	}
	return appError
}
