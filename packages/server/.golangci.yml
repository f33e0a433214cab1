version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - misspell
    - nilerr
    - unconvert
    - usestdlibvars
  settings:
    depguard:
      rules:
        fiber-only-in-transports:
          files:
            - '**/internal/**'
            - '!**/internal/httpapi/**'
            - '!**/internal/realtime/**'
            - '!**/internal/app/**'
          deny:
            - pkg: github.com/gofiber
              desc: feature packages do not depend on the transport
        no-dev-or-test-code-in-production:
          files:
            - '**/internal/**'
            - '**/cmd/**'
            - '!$test'
          deny:
            - pkg: covey.app/server/dev
              desc: production code does not import dev/
            - pkg: covey.app/server/test
              desc: production code does not import test/
  exclusions:
    presets:
      - std-error-handling
formatters:
  enable:
    - gofmt
