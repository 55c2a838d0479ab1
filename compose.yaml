# Reads its settings from .env. More speech: docker compose up --scale worker=2
name: earmark

x-earmark: &earmark
  build: .
  env_file: .env
  init: true
  restart: unless-stopped
  stop_grace_period: 30s
  depends_on:
    database: { condition: service_healthy }
    storage: { condition: service_healthy }

x-settings: &settings
  HOST: 0.0.0.0
  PORT: 4700
  DATA_DIR: /data
  MODELS_DIR: /models
  DATABASE_URL: postgres://earmark@database/earmark
  PGPASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
  S3_ENDPOINT: http://storage:8333
  S3_BUCKET: earmark
  S3_ACCESS_KEY_ID: earmark
  S3_SECRET_ACCESS_KEY: ${STORAGE_PASSWORD:?Set it in .env}

services:
  api:
    <<: *earmark
    environment:
      <<: *settings
      ROLE: api
    # Put a proxy that serves PUBLIC_URL over HTTPS in front.
    ports: ['127.0.0.1:4700:4700']

  worker:
    <<: *earmark
    environment:
      <<: *settings
      ROLE: worker
    volumes: ['models:/models']

  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: earmark
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username earmark
      interval: 5s
      retries: 24

  # SeaweedFS makes the bucket on the first write.
  storage:
    image: chrislusf/seaweedfs:4.18
    restart: unless-stopped
    command: server -s3 -ip.bind=0.0.0.0 -master.telemetry=false -master.peers=none
    environment:
      AWS_ACCESS_KEY_ID: earmark
      AWS_SECRET_ACCESS_KEY: ${STORAGE_PASSWORD}
    volumes: ['audio:/data']
    healthcheck:
      test: wget --quiet --output-document /dev/null http://127.0.0.1:8333/healthz
      interval: 5s
      retries: 24

volumes:
  audio:
  database:
  models:
