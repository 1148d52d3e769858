package: openapi
output: openapi.gen.go
generate:
  models: true
  gin-server: true
  embedded-spec: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [IDs]
  prefer-skip-optional-pointer-on-container-types: true
  # These routes serve pages, images and probes, and are registered directly on the router.
  exclude-tags: [web, probe]
compatibility:
  always-prefix-enum-values: true
