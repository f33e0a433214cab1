// Runs before every Jest test file.
import { timeoutManager } from '@tanstack/react-query';
import { ScrollView } from 'react-native';

// The query cache's expiry timers must not keep the Jest process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => unrefTimer(setTimeout(callback, delayMs)),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) =>
    unrefTimer(setInterval(callback, delayMs)),
  clearInterval: timer => clearInterval(timer),
});

// The preset's ScrollView has no native tag, so `findNodeHandle` returns null
// for it and every bottom sheet warns.
Object.assign(ScrollView.prototype, { _nativeTag: 1 });

function unrefTimer(timer: unknown) {
  return (timer as NodeJS.Timeout).unref();
}
