version: '2'
run:
  build-tags: [alertmanager, faults]
linters:
  default: standard
  enable: [bodyclose, depguard, errorlint, nilnesserr, rowserrcheck, sqlclosecheck, unconvert, usetesting]
  settings:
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
