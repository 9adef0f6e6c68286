version: '2'
linters:
  default: standard
  enable: [bodyclose, errorlint, gocritic, misspell, modernize, revive, unconvert, unparam, usetesting]
  settings:
    misspell:
      mode: restricted
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [beres/server]
