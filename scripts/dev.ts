// Starts the dev server and, once it is ready, the browser preview and Metro.

import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

const mobileDirectory = path.resolve(__dirname, '../packages/mobile');
const serverDirectory = path.resolve(__dirname, '../packages/server');

const {
  PORT = '8080',
  PREVIEW_PORT = '5173',
  METRO_PORT = '8081',
} = process.env;
const serverUrl = `http://127.0.0.1:${PORT}`;
const previewUrl = `http://127.0.0.1:${PREVIEW_PORT}`;

const POLL_INTERVAL_MS = 300;

interface DevInfo {
  logins: { email: string; password: string }[];
}

/** Runs a command. When it ends, this script ends, and stops the others. */
function startCommand(command: ConcurrentlyCommandInput): void {
  const { commands, result } = concurrently([command], { raw: true });
  process.on('exit', () => commands.forEach(running => running.kill()));
  result.then(
    () => process.exit(0),
    () => process.exit(1)
  );
}

async function waitForJson<T>(url: string): Promise<T> {
  for (;;) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return (await response.json()) as T;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}

async function startDevelopment(): Promise<void> {
  if (spawnSync('go', ['version']).error) {
    console.error('Go is not installed, or not in PATH.');
    process.exit(1);
  }

  // The dev server itself names a missing PostgreSQL or Redis and exits.
  console.log('Starting the dev server; the first build takes a few minutes.');
  startCommand({
    command: 'go run ./dev',
    cwd: serverDirectory,
    env: { PORT, CGO_ENABLED: '0' },
  });
  await waitForJson(`${serverUrl}/dev/info`);

  startCommand({
    command: 'npm run --silent preview',
    cwd: mobileDirectory,
    env: { PORT, PREVIEW_PORT },
  });
  const { logins } = await waitForJson<DevInfo>(`${previewUrl}/api/dev/info`);
  console.log(`
  Preview   ${previewUrl}
  Server    ${serverUrl}
  Metro     http://localhost:${METRO_PORT}
  Logins    ${logins.map(({ email }) => email).join(', ')}
  Password  ${logins[0]?.password}
`);

  startCommand({
    command: `npm run --silent start -- --port ${METRO_PORT} --no-interactive`,
    cwd: mobileDirectory,
  });
}

void startDevelopment();
