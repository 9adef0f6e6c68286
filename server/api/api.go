// Package api embeds the OpenAPI contract, from which the server's and the app's types are generated.
package api

import _ "embed"

//go:generate go run github.com/oapi-codegen/oapi-codegen/v2/cmd/oapi-codegen@v2.9.0 -config models.codegen.yaml openapi.yaml
//go:generate go run github.com/oapi-codegen/oapi-codegen/v2/cmd/oapi-codegen@v2.9.0 -config server.codegen.yaml openapi.yaml

// OpenAPI is the contract in YAML.
//
//go:embed openapi.yaml
var OpenAPI []byte
