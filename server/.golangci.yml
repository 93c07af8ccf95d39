version: '2'

run:
  build-tags: [faults]

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - modernize
    - nilerr
    - revive
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
  settings:
    depguard:
      rules:
        production:
          files: ['**/server/cmd/**', '**/server/internal/**', '!$test']
          deny:
            - { pkg: arribo/server/dev, desc: the production binary links no stand-in }
            - { pkg: arribo/server/test, desc: the production binary links no test helper }
        echo:
          files: ['**/server/internal/**', '!**/internal/httpapi/**', '!**/internal/storepage/**']
          deny:
            - { pkg: github.com/labstack/echo, desc: Echo types stay in httpapi and storepage }
  exclusions:
    presets: [std-error-handling]

formatters:
  enable: [gofmt]

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
