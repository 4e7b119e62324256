# This file has never been run. Put POSTGRES_PASSWORD and any server settings in .env.
services:
  kesedar:
    build: .
    init: true
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://kesedar@database/kesedar
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    ports: ['127.0.0.1:4100:4100']
    depends_on:
      database: { condition: service_healthy }

  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: kesedar
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U kesedar
      interval: 5s

volumes:
  database:
