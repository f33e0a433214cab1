// Runs before every Jest test file.
import { timeoutManager } from '@tanstack/react-query';

// The query cache's expiry timers must not keep the Jest process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => unrefTimer(setTimeout(callback, delayMs)),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) =>
    unrefTimer(setInterval(callback, delayMs)),
  clearInterval: timer => clearInterval(timer),
});

function unrefTimer(timer: unknown) {
  return (timer as NodeJS.Timeout).unref();
}
