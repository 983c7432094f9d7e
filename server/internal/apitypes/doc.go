// Package apitypes holds the request and response types that are generated from openapi.yaml.
package apitypes

//go:generate go tool oapi-codegen -config codegen.yaml ../../openapi.yaml
