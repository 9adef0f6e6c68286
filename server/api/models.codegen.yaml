package: domain
output: ../internal/domain/models.gen.go
generate:
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  # Declared by hand in the domain package, so that records pass through as raw JSON.
  exclude-schemas: [RecordSet, RecordChange]
  type-mapping:
    string:
      formats:
        date: { type: civil.Date, import: cloud.google.com/go/civil }
