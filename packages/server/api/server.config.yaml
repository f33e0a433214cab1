package: httpapi
output: internal/httpapi/server.gen.go
generate:
  fiber-v3-server: true
  strict-server: true
  embedded-spec: true
additional-imports:
  - alias: .
    package: covey.app/server/internal/api
compatibility:
  always-prefix-enum-values: true
output-options:
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
