// Package gen holds the types, routes and access rules generated from openapi.yaml.
package gen

//go:generate go run brackish/server/tools/generate ../../../openapi.yaml
