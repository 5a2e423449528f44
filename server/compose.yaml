# One machine behind a TLS proxy. docs/deployment.md explains the settings in .env.
name: viscope

x-service: &service
  restart: unless-stopped
  # Unlike Docker's default, this driver rotates its files.
  logging:
    driver: local

x-viscope: &viscope
  build:
    context: ..
    dockerfile: server/Dockerfile
  env_file: .env
  environment:
    DATABASE_URL: postgresql://viscope:${POSTGRES_PASSWORD:?}@postgres/viscope
    MEDIA_DIRECTORY: /var/lib/viscope/media
    REDIS_URL: redis://redis
    WORKER_COUNT: ${WORKER_COUNT:-2}
    # The server publishes no port, so only the containers of this file can reach it.
    TRUSTED_PROXIES: '*'

services:
  proxy:
    <<: *service
    image: caddy:2
    ports: ['80:80', '443:443']
    environment:
      DOMAIN: ${DOMAIN:?}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

  server:
    <<: [*service, *viscope]
    stop_grace_period: 30s
    volumes:
      - media:/var/lib/viscope/media
    depends_on:
      migrate:
        condition: service_completed_successfully
      redis:
        condition: service_started

  migrate:
    <<: *viscope
    command: migrate
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    <<: *service
    image: postgres:15
    environment:
      POSTGRES_USER: viscope
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U viscope
      interval: 5s
    volumes:
      - database:/var/lib/postgresql/data

  redis:
    <<: *service
    image: redis:7
    command: ['redis-server', '--save', '']

volumes:
  certificates:
  database:
  media:
