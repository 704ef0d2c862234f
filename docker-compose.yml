# One machine behind Caddy. docs/operating.md has the steps for the first start and for upgrades.
name: dogear

x-server: &server
  build: .
  image: dogear-server
  init: true
  env_file: .env
  environment:
    HOST: 0.0.0.0
    PORT: 3000
    TRUSTED_PROXY_COUNT: 1
    DATABASE_URL: postgresql://dogear@postgres/dogear
    PGPASSWORD: ${POSTGRES_PASSWORD:?}
    S3_ENDPOINT: http://storage:8333
    S3_BUCKET: dogear
    S3_REGION: us-east-1
    MODELS_DIR: /models
    MODEL_SERVER_URL: ${MODEL_NAME:+http://ollama:11434/v1}
    # Empty unless Sign in with Apple is offered, which needs all four.
    APPLE_CLIENT_IDS: ${APPLE_CLIENT_IDS:-}
    APPLE_TEAM_ID: ${APPLE_TEAM_ID:-}
    APPLE_KEY_ID: ${APPLE_KEY_ID:-}
    APPLE_PRIVATE_KEY: ${APPLE_PRIVATE_KEY:-}
  volumes:
    - recognition-models:/models
  depends_on:
    postgres:
      condition: service_healthy

services:
  caddy:
    image: caddy:2
    restart: unless-stopped
    ports:
      - "80:80"
      - "443:443"
    environment:
      DOMAIN: ${DOMAIN:?}
    volumes:
      - ./caddy:/etc/caddy:ro
      - certificates:/data

  api:
    <<: *server
    restart: unless-stopped
    # The server waits up to 30 seconds for the requests in progress.
    stop_grace_period: 35s

  # Runs one command, as in `docker compose run --rm tools npm run migrate`.
  tools:
    <<: *server
    profiles: [tools]
    healthcheck:
      disable: true

  postgres:
    image: postgres:15
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: dogear
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=dogear]
      interval: 5s
      retries: 12

  storage:
    image: chrislusf/seaweedfs:4.18
    restart: unless-stopped
    command: server -dir=/data -s3 -master.volumeSizeLimitMB=1024 -volume.max=0
    environment:
      AWS_ACCESS_KEY_ID: ${S3_ACCESS_KEY:?}
      AWS_SECRET_ACCESS_KEY: ${S3_SECRET_KEY:?}
    volumes:
      - files:/data

  ollama:
    image: ollama/ollama
    restart: unless-stopped
    environment:
      OLLAMA_NO_CLOUD: 1
      # Reloading an idle model would take most of an explanation's 20 seconds.
      OLLAMA_KEEP_ALIVE: -1
    volumes:
      - language-models:/root/.ollama

volumes:
  certificates:
  database:
  files:
  language-models:
  recognition-models:
