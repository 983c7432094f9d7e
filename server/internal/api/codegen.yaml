package: api
output: server.gen.go
generate:
  gin-server: true
  strict-server: true
additional-imports:
  - package: frischweg.de/server/internal/apitypes
    alias: .
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  nullable-type: true
  # These need the raw connection or the raw body, so the router registers them itself.
  exclude-operation-ids: [openEventStream, receivePayPalWebhook]
