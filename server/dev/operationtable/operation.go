// Package operationtable builds a valid call of every operation of openapi.yaml, for the tests and
// the benchmark that cover the whole API.
package operationtable

import (
	"fmt"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	frischweg "frischweg.de/server"
	"frischweg.de/server/dev/apitest"
)

type object = apitest.Object

// Operation is an operation of openapi.yaml.
type Operation struct {
	*openapi3.Operation
	Row

	Method string
	Path   string
}

// Row declares who may call an operation, and how to build a valid call.
type Row struct {
	Access     AccessRule
	BuildInput func(*Fixture) Input
}

// ListOperations returns the operations by ID. It fails the test if one has no row.
func ListOperations(t testing.TB) []Operation {
	t.Helper()
	document, err := frischweg.LoadOpenAPI()
	require.NoError(t, err)
	var operations []Operation
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			require.Contains(t, rows, operation.OperationID)
			operations = append(operations, Operation{Operation: operation, Row: rows[operation.OperationID], Method: method, Path: path})
		}
	}
	slices.SortFunc(operations, func(a, b Operation) int { return strings.Compare(a.OperationID, b.OperationID) })
	return operations
}

// Input holds the arguments of one call. ContentType is set only for a body that is not JSON.
type Input struct {
	ID          any
	Query       url.Values
	Body        any
	ContentType string
}

// Send calls the operation as client.
func (o Operation) Send(client *apitest.Client, input Input) *apitest.Response {
	if input.ContentType != "" {
		client = client.WithHeader("Content-Type", input.ContentType)
	}
	path := strings.Replace(o.Path, "{id}", url.PathEscape(fmt.Sprint(input.ID)), 1) + "?" + input.Query.Encode()
	if form, isForm := input.Body.(url.Values); isForm {
		return client.PostForm(path, form)
	}
	return client.Send(o.Method, path, input.Body)
}
