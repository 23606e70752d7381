const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8181);
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

const WEB_SERVERS = [
  {
    command: `expo export -p web --output-dir build/preview --max-workers 2 dev && sirv dev/build/preview --quiet --port ${PREVIEW_PORT}`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    url: PREVIEW_URL,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
];

module.exports = { PREVIEW_URL, WEB_SERVERS };
