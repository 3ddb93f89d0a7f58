version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - gosec
    - modernize
    - nolintlint
    - revive
    - sloglint
    - unconvert
    - unparam
  settings:
    depguard:
      rules:
        asynq:
          files: ['$all', '!**/internal/email/queue.go']
          deny:
            - pkg: github.com/hibiken/asynq
              desc: Use email.Queue.
    gosec:
      # errcheck covers unhandled errors.
      excludes: [G104]
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    rules:
      # Tests start processes, and ignore the errors of their own clean-up.
      - path: _test\.go
        linters: [errcheck, gosec]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [fleetline/server]
