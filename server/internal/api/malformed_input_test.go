package api_test

import (
	"bytes"
	"encoding/json"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/operationtable"
)

type object = apitest.Object

// toleratedInputs are well-formed and succeed: a filter matches nothing, a quote or slot list allows
// for deleted entries of a stored cart, pickup ignores addressId, and the client makes some ids.
var toleratedInputs = map[string][]string{
	"listBranches":    {"query townId unknown id"},
	"listInvitations": {"query branchId unknown id"},
	"listMembers":     {"query branchId unknown id"},
	"listSlots":       {"query itemIds unknown id", "query componentIds unknown id"},
	"quoteOrder":      {"body addressId unknown id", "body lines 0 itemId unknown id", "body lines 0 componentIds 0 unknown id"},
	"createOrder":     {"body addressId unknown id", "body id unknown id"},
	"redeemReward":    {"body id unknown id"},
	"handOverOrder":   {"body attemptId unknown id"},
	"markVoucherUsed": {"body attemptId unknown id"},
	"refundOrderLine": {"body id unknown id"},
}

func TestEveryOperationRejectsMalformedInputWithoutChanges(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, operation := range operationtable.ListOperations(t) {
		t.Run(operation.OperationID, func(t *testing.T) {
			f := operationtable.NewFixture(t, server)
			client := f.Operator
			if operation.IsOwnerOnly() {
				client = f.Customer
			}
			inputs := buildMalformedInputs(t, operation, operation.BuildInput(f))
			maps.DeleteFunc(inputs, func(name string, _ operationtable.Input) bool {
				return slices.Contains(toleratedInputs[operation.OperationID], name)
			})
			tablesBefore := f.DumpTables()

			for name, input := range inputs {
				response := operation.Send(client, input)
				isClientError := response.ErrorCode() != "" && response.Status < http.StatusInternalServerError
				assert.True(t, isClientError, "%s got %d %.200s", name, response.Status, response.Body)
			}

			assert.True(t, maps.Equal(tablesBefore, f.DumpTables()), "a rejected request changed the database")
		})
	}
}

// buildMalformedInputs returns variants of valid by name. Each has one defect.
func buildMalformedInputs(t *testing.T, operation operationtable.Operation, valid operationtable.Input) map[string]operationtable.Input {
	t.Helper()
	inputs := map[string]operationtable.Input{}
	addVariant := func(name string, change func(*operationtable.Input)) {
		variant := valid
		change(&variant)
		inputs[name] = variant
	}

	addVariant("undeclared query parameter with NUL", func(variant *operationtable.Input) { variant.Query = replaceValue(valid.Query, "other", "\x00") })
	if strings.Contains(operation.Path, "{id}") {
		for name, text := range buildMalformedStrings(openapi3.NewUUIDSchema()) {
			addVariant("path id "+name, func(variant *operationtable.Input) { variant.ID = text })
		}
	}
	for _, parameter := range operation.Parameters {
		schema := parameter.Value.Schema.Value
		if schema.Items != nil {
			schema = schema.Items.Value
		}
		for name, text := range buildMalformedStrings(schema) {
			addVariant("query "+parameter.Value.Name+" "+name, func(variant *operationtable.Input) {
				variant.Query = replaceValue(valid.Query, parameter.Value.Name, text)
			})
		}
	}
	if operation.RequestBody != nil {
		addVariant("wrong Content-Type", func(variant *operationtable.Input) { variant.Body, variant.ContentType = []byte("{}"), "text/plain" })
		for name, body := range buildMalformedBodies(t, operation.RequestBody.Value, valid.Body) {
			addVariant("body "+name, func(variant *operationtable.Input) { variant.Body = body })
		}
	}
	return inputs
}

func buildMalformedBodies(t *testing.T, definition *openapi3.RequestBody, validBody any) object {
	t.Helper()
	bodies := object{
		"empty":         []byte{},
		"null":          []byte("null"),
		"truncated":     []byte(`{"name":`),
		"deeply nested": bytes.Repeat([]byte("["), 100_000),
		"oversized":     object{"name": strings.Repeat("x", 256<<10)},
	}
	if form, isForm := validBody.(url.Values); isForm {
		for field := range form {
			for name, text := range buildMalformedStrings(openapi3.NewStringSchema()) {
				bodies[field+" "+name] = replaceValue(form, field, text)
			}
		}
	}
	if mediaType, isJSON := definition.Content["application/json"]; isJSON {
		encoded, err := json.Marshal(validBody)
		require.NoError(t, err)
		var decoded any
		require.NoError(t, json.Unmarshal(encoded, &decoded))
		maps.Copy(bodies, buildMalformedValues(mediaType.Schema.Value, decoded))
	}
	return bodies
}

// buildMalformedValues also covers the optional properties that validValue lacks.
func buildMalformedValues(schema *openapi3.Schema, validValue any) object {
	if len(schema.AllOf) > 0 {
		schema = schema.AllOf[0].Value
	}
	values := object{"huge number": json.Number("1e400"), "integer overflow": json.Number("9223372036854775808"), "negative": -1_000_000}
	if schema.Type.Is("string") {
		for name, text := range buildMalformedStrings(schema) {
			values[name] = text
		}
		return values
	}

	values["wrong type"] = "text"
	if schema.Items != nil {
		var validElement any
		if elements, _ := validValue.([]any); len(elements) > 0 {
			validElement = elements[0]
		}
		for name, element := range buildMalformedValues(schema.Items.Value, validElement) {
			values["0 "+name] = []any{element}
		}
	}
	validObject, _ := validValue.(object)
	for propertyName, property := range schema.Properties {
		for name, value := range buildMalformedValues(property.Value, validObject[propertyName]) {
			values[propertyName+" "+name] = replaceProperty(validObject, propertyName, value)
		}
		// encoding/json ignores the case of a key, so an accepted variant would skip the property's limits.
		values[propertyName+" in upper case"] = replaceProperty(validObject, strings.ToUpper(propertyName), validObject[propertyName])
	}
	return values
}

func buildMalformedStrings(schema *openapi3.Schema) map[string]string {
	texts := map[string]string{"NUL": "a\x00b", "too long": strings.Repeat("9", 5000)}
	if schema.Format == "uuid" {
		texts["unknown id"] = uuid.NewString()
	}
	return texts
}

func replaceProperty(properties object, name string, value any) object {
	replaced := object{}
	maps.Copy(replaced, properties)
	replaced[name] = value
	return replaced
}

func replaceValue(values url.Values, name, value string) url.Values {
	replaced := url.Values{}
	maps.Copy(replaced, values)
	replaced.Set(name, value)
	return replaced
}
