// Package api is the HTTP layer: the Gin router, its middleware and one handler file per resource.
package api

//go:generate go tool oapi-codegen -config codegen.yaml ../../openapi.yaml
