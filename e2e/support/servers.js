const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8181);
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
const API_PORT = String(PREVIEW_PORT + 1);

/** The API server's standard output, where it prints each email. */
const API_LOG_PATH = `build/api-${API_PORT}.log`;

const WEB_SERVERS = [
  {
    command: `mkdir -p build && node e2e/support/startApiServer.mjs > ${API_LOG_PATH}`,
    env: {
      HOST: '127.0.0.1',
      PORT: API_PORT,
      CORS_ORIGINS: PREVIEW_URL,
      SMTP_URL: undefined,
      LANGUAGE_MODEL_URL: undefined,
    },
    url: `http://127.0.0.1:${API_PORT}/health`,
  },
  {
    command: `expo export -p web --output-dir build/preview --max-workers 2 dev && sirv dev/build/preview --quiet --port ${PREVIEW_PORT}`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_DEV_API_PORT: API_PORT },
    url: PREVIEW_URL,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
];

module.exports = { API_LOG_PATH, PREVIEW_URL, WEB_SERVERS };
