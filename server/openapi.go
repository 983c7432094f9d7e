// Package server embeds the OpenAPI document, which lies at the root of the module.
package server

import (
	_ "embed"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:embed openapi.yaml
var openAPIYAML []byte

// LoadOpenAPI parses openapi.yaml once. Callers share the result and must not modify it.
var LoadOpenAPI = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(openAPIYAML)
})
