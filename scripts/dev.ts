// Starts the dev server, Metro and the browser preview.

import concurrently from 'concurrently';
import { spawnSync } from 'node:child_process';
import path from 'node:path';

const mobileDirectory = path.resolve(__dirname, '../packages/mobile');
const serverDirectory = path.resolve(__dirname, '../packages/server');

const {
  PORT = '8080',
  PREVIEW_PORT = '5173',
  METRO_PORT = '8081',
} = process.env;

const HEALTH_POLL_INTERVAL_MS = 500;

async function waitUntilServerIsReady(): Promise<void> {
  const isReady = () =>
    fetch(`http://127.0.0.1:${PORT}/health`).then(
      response => response.ok,
      () => false
    );
  while (!(await isReady())) {
    await new Promise(resolve => setTimeout(resolve, HEALTH_POLL_INTERVAL_MS));
  }
}

if (spawnSync('go', ['version']).error) {
  console.error('Go is not installed or not in PATH.');
  process.exit(1);
}

// The dev server itself names a missing PostgreSQL or Redis and exits.
const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'go run ./dev',
      cwd: serverDirectory,
      env: { PORT, CGO_ENABLED: '0' },
    },
    {
      name: 'preview',
      command: 'npm run --silent preview -- --logLevel warn',
      cwd: mobileDirectory,
      env: { PORT, PREVIEW_PORT },
    },
    {
      name: 'metro',
      command: `react-native start --port ${METRO_PORT} --no-interactive`,
      cwd: mobileDirectory,
    },
  ],
  { prefixColors: ['blue', 'green', 'magenta'], killOthersOn: ['failure'] }
);

result.then(
  () => process.exit(0),
  () => process.exit(1)
);

void waitUntilServerIsReady().then(() =>
  console.log(`\nOpen the preview: http://127.0.0.1:${PREVIEW_PORT}\n`)
);
