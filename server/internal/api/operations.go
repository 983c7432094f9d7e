package api

import (
	"fmt"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"

	"frischweg.de/server"
	"frischweg.de/server/internal/apitypes"
)

const roleGuest apitypes.Role = "guest"

var roleRanks = map[apitypes.Role]int{
	roleGuest:             0,
	apitypes.RoleCustomer: 1,
	apitypes.RoleStaff:    2,
	apitypes.RoleOperator: 3,
}

type requestLimits struct {
	timeout      time.Duration
	maxBodyBytes int64
	tooLargeCode apitypes.ErrorCode
}

var (
	// The timeout is below the app's 15 s, so that the app receives a response.
	defaultLimits = requestLimits{timeout: 14 * time.Second, maxBodyBytes: 256 << 10, tooLargeCode: apitypes.ErrorCodeBodyTooLarge}
	// The body holds a photo of at most 15 MB and its multipart headers.
	uploadLimits = requestLimits{timeout: UploadTimeout, maxBodyBytes: 16 << 20, tooLargeCode: apitypes.ErrorCodeImageTooLarge}
)

// UploadTimeout is the longest time that any request may take.
const UploadTimeout = 2 * time.Minute

// operation is what the middleware needs to know about one operation of openapi.yaml.
type operation struct {
	minimumRole  apitypes.Role
	acceptsToken bool
	limits       requestLimits
	parameters   openapi3.Parameters
	// requestBody is nil for an upload, which its handler validates as a stream.
	requestBody *openapi3.RequestBody
}

type routeKey struct {
	method  string
	ginPath string
}

func loadOperations() (map[routeKey]*operation, error) {
	document, err := server.LoadOpenAPI()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	pathConverter := strings.NewReplacer("{", ":", "}", "")
	operations := map[routeKey]*operation{}
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			key := routeKey{method: method, ginPath: pathConverter.Replace(path)}
			if operations[key], err = parseOperation(pathItem, definition); err != nil {
				return nil, err
			}
		}
	}
	return operations, nil
}

func parseOperation(pathItem *openapi3.PathItem, definition *openapi3.Operation) (*operation, error) {
	roleName, _ := definition.Extensions["x-minimum-role"].(string)
	if _, isKnown := roleRanks[apitypes.Role(roleName)]; !isKnown {
		return nil, fmt.Errorf("operation %s has invalid x-minimum-role %q", definition.OperationID, roleName)
	}
	parsed := &operation{
		minimumRole:  apitypes.Role(roleName),
		acceptsToken: definition.Security == nil || len(*definition.Security) > 0,
		limits:       defaultLimits,
	}
	parsed.parameters = append(parsed.parameters, pathItem.Parameters...)
	parsed.parameters = append(parsed.parameters, definition.Parameters...)
	if definition.RequestBody == nil {
		return parsed, nil
	}
	if _, isUpload := definition.RequestBody.Value.Content["multipart/form-data"]; isUpload {
		parsed.limits = uploadLimits
	} else {
		parsed.requestBody = definition.RequestBody.Value
	}
	return parsed, nil
}
