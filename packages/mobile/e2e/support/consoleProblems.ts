// Collects what the app reports to the browser console.

import type { Page } from '@playwright/test';

const IGNORED_MESSAGES = [
  // The browser logs every refused request and socket.
  /^Failed to load resource/,
  /^WebSocket connection to/,
  // Software rendering.
  /GL Driver Message|software WebGL/,
  // The bottom sheet on react-native-web.
  /could not find scrollable ref/,
];

export function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  page.on('console', message => {
    const isProblem = ['error', 'warning'].includes(message.type());
    const text = message.text();
    if (isProblem && !IGNORED_MESSAGES.some(pattern => pattern.test(text))) {
      problems.push(text);
    }
  });
  return problems;
}
