# IEP Tracker with Postgres, HTTPS and daily backups. Copy compose.env.example to .env beside it, and fill that in.
name: iep-tracker

x-service: &service
  restart: unless-stopped
  security_opt: ['no-new-privileges:true']
  # Unlike the default, this driver rotates its files.
  logging: { driver: local }

x-iep-tracker: &iep-tracker
  <<: *service
  build: { context: .., dockerfile: deploy/Dockerfile }
  init: true
  read_only: true
  tmpfs: [/tmp]
  cap_drop: [ALL]
  volumes: ['data:/data']

x-database-url: &database-url postgres://iep:${DATABASE_PASSWORD:?set it in .env}@db/iep

services:
  app:
    <<: *iep-tracker
    env_file: .env
    environment:
      DATABASE_URL: *database-url
      SMTP_URL: ${SMTP_URL:?set it in .env}
      SECRET_KEY: ${SECRET_KEY:?set it in .env}
      # The superuser's password is not the server's to know.
      POSTGRES_PASSWORD: ''
    networks: [front, back]
    depends_on:
      db: { condition: service_healthy }
    stop_grace_period: 35s

  # One backup as it starts and one a day, into /data/backups, each kept for 30 days. A failure restarts it.
  backups:
    <<: *iep-tracker
    entrypoint: [sh, -ec, 'while true; do iep-tracker backup; sleep 86400; done']
    environment:
      DATABASE_URL: *database-url
    healthcheck:
      test: [CMD-SHELL, 'find /data/backups -name "*.iepbackup" -mmin -1500 | grep -q .']
      interval: 1m
    networks: [back]
    depends_on:
      app: { condition: service_healthy }

  db:
    <<: *service
    image: postgres:17-bookworm
    environment:
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
      DATABASE_PASSWORD: ${DATABASE_PASSWORD:?set it in .env}
    volumes:
      - postgres:/var/lib/postgresql/data
      - ./create-database.sql:/docker-entrypoint-initdb.d/create-database.sql:ro
    shm_size: 256mb
    healthcheck:
      # Over TCP, which the image keeps closed until it has made the database.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=iep]
      interval: 5s
      start_period: 1m
    networks: [back]

  proxy:
    <<: *service
    image: caddy:2
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?set it in .env}
      UPSTREAM: app:8080
    ports: ['80:80', '443:443']
    volumes:
      - certificates:/data
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
    networks: [front]

networks:
  front:
  back: { internal: true }

volumes:
  data:
  postgres:
  certificates:
