version: '2'

run:
  build-tags: [nodynamic]

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - errorlint
    - gocritic
    - intrange
    - modernize
    - nilerr
    - noctx
    - nolintlint
    - revive
    - sqlclosecheck
    - testifylint
    - thelper
    - unconvert
    - unparam
  settings:
    thelper:
      tb: { name: false }
  exclusions:
    # Errors of Close and of printing need no check.
    presets: [std-error-handling]

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [sipdex/server]
