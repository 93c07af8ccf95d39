package: api
output: api.gen.go
generate:
  models: true
  echo-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  nullable-type: true
  # No operation refers to the schemas of the WebSocket messages.
  skip-prune: true
