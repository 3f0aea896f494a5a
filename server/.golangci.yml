version: '2'
linters:
  default: standard
  enable: [bodyclose, depguard, errorlint, rowserrcheck, sqlclosecheck, unconvert]
  exclusions:
    presets: [std-error-handling]
  settings:
    depguard:
      rules:
        gin:
          files: ['$all', '!**/internal/api/**']
          deny:
            - { pkg: github.com/gin-gonic, desc: only api imports Gin }
            - { pkg: github.com/gin-contrib, desc: only api imports Gin }
        gorm:
          files: ['$all', '!**/internal/store/**']
          deny:
            - { pkg: gorm.io, desc: only store imports GORM }
        testutil:
          files: ['!$test', '!**/internal/testutil/**']
          deny:
            - { pkg: brackish/server/internal/testutil, desc: only tests import testutil }
        domain:
          files: ['**/internal/domain/*.go', '**/internal/config/*.go']
          list-mode: lax
          allow: [brackish/server/internal/domain, brackish/server/internal/config]
          deny:
            - { pkg: brackish/server, desc: domain and config import no other layer }
        services:
          files:
            - '**/internal/auth/*.go'
            - '**/internal/mail/*.go'
            - '**/internal/realtime/*.go'
            - '**/internal/store/*.go'
            - '**/internal/validation/*.go'
            - '!$test'
          list-mode: lax
          allow:
            - brackish/server/internal/config
            - brackish/server/internal/domain
            - brackish/server/migrations
          deny:
            - { pkg: brackish/server, desc: services import only domain and config }
        jobs:
          files: ['**/internal/jobs/*.go', '!$test']
          deny:
            - { pkg: brackish/server/internal/api, desc: jobs does not import api }
formatters:
  enable: [gofmt]
