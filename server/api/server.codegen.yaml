package: httpapi
output: ../internal/httpapi/server.gen.go
generate:
  gin-server: true
additional-imports:
  - { alias: '.', package: beres/server/internal/domain }
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
