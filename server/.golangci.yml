version: '2'

run:
  build-tags: [redis]

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - durationcheck
    - errname
    - errorlint
    - exhaustive
    - gocritic
    - gocyclo
    - intrange
    - modernize
    - nilerr
    - nolintlint
    - revive
    - rowserrcheck
    - sqlclosecheck
    - testifylint
    - unconvert
    - usestdlibvars
    - usetesting
    - wastedassign
  settings:
    depguard:
      rules:
        production:
          files: ['**/server/cmd/**', '**/server/internal/**', '!$test']
          deny:
            - pkg: frischweg.de/server/dev
              desc: fakes and test logins must not reach the production binary
        features:
          files: ['**/server/internal/**', '!**/server/internal/api/**']
          deny:
            - pkg: github.com/gin-gonic/gin
              desc: Gin belongs to the api package
    exhaustive:
      explicit-exhaustive: true
    gocyclo:
      min-complexity: 20
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    presets: [comments, std-error-handling]

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [frischweg.de/server]
