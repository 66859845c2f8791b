version: '2'
run:
  build-tags: [alertmanager, faults, nomsgpack]
linters:
  default: standard
  enable: [bodyclose, depguard, errorlint, nilnesserr, rowserrcheck, sqlclosecheck, unconvert, usetesting]
  settings:
    staticcheck:
      # QF1008 would drop the area's name from selectors on httpapi.Handler. The ST checks are off by default.
      checks: [all, -QF1008, -ST1000, -ST1003, -ST1016, -ST1020, -ST1021, -ST1022]
    depguard:
      rules:
        stand-ins:
          files: ['**/server/cmd/**', '**/server/internal/**', '!$test']
          deny:
            - { pkg: nocturn/server/dev, desc: Only the dev entry and tests hand in stand-ins. }
            - { pkg: nocturn/server/test, desc: Production code imports no test code. }
        asynq:
          files: ['!**/internal/queue/**']
          deny:
            - { pkg: github.com/hibiken/asynq, desc: Use package queue. }
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt]
issues:
  max-issues-per-linter: 0
  max-same-issues: 0
