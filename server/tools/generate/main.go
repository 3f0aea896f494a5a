// Command generate writes the Go form of an OpenAPI file into the working directory.
// It runs oapi-codegen after deriving validator tags from the schema constraints.
package main

import (
	"fmt"
	"log"
	"os"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/oapi-codegen/oapi-codegen/v2/pkg/codegen"
)

func main() {
	if len(os.Args) != 2 {
		log.Fatal("usage: generate <openapi.yaml>")
	}
	if err := generateFiles(os.Args[1]); err != nil {
		log.Fatal(err)
	}
}

func generateFiles(documentPath string) error {
	document, err := openapi3.NewLoader().LoadFromFile(documentPath)
	if err != nil {
		return fmt.Errorf("load %s: %w", documentPath, err)
	}
	accessSource, err := generateAccessRules(document)
	if err != nil {
		return err
	}
	if err := annotateRequests(document); err != nil {
		return err
	}
	serverSource, err := codegen.Generate(document, codegen.Configuration{
		PackageName:       "gen",
		Generate:          codegen.GenerateOptions{GinServer: true, Strict: true, Models: true},
		Compatibility:     codegen.CompatibilityOptions{AlwaysPrefixEnumValues: true},
		OutputOptions:     codegen.OutputOptions{SkipPrune: true, NameNormalizer: "ToCamelCaseWithInitialisms"},
		AdditionalImports: []codegen.AdditionalImport{{Package: "brackish/server/internal/validation"}},
		// The default names this program's version, which differs with every commit.
		NoVCSVersionOverride: new("v2"),
	})
	if err != nil {
		return err
	}
	if err := os.WriteFile("server.gen.go", []byte(serverSource), 0o644); err != nil {
		return err
	}
	return os.WriteFile("access.gen.go", accessSource, 0o644)
}
