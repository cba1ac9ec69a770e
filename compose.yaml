# Start with: docker compose --env-file stowshot.env up --build --detach
services:
  stowshot:
    build: .
    init: true
    restart: unless-stopped
    stop_grace_period: 60s
    env_file: stowshot.env
    environment:
      DATABASE_URL: postgres://stowshot:${POSTGRES_PASSWORD:?}@database/stowshot
    # For a TLS proxy on the same machine.
    ports: ['127.0.0.1:3000:3000']
    volumes: ['media:/var/lib/stowshot']
    depends_on:
      database: { condition: service_healthy }

  database:
    image: postgres:15
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: stowshot
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username stowshot
      interval: 5s

volumes:
  media:
  database:
