import { timeoutManager } from '@tanstack/react-query';
import fc from 'fast-check';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';

fc.configureGlobal({ seed: 20270110 });

// The timer that evicts an unused thumbnail outlives its test, and must not keep Jest running.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => {
    const timeout = setTimeout(callback, delayMs);
    return delayMs > 0 ? timeout.unref() : timeout;
  },
  clearTimeout: timeout => clearTimeout(timeout),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: interval => clearInterval(interval),
});

// @gorhom/bottom-sheet passes dependency arrays, for which Reanimated logs a warning.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// The test renderer has no native view handles, which @gorhom/bottom-sheet reports for every sheet.
const printWarning = console.warn;
console.warn = (...values: unknown[]) => {
  if (values[0] !== "Couldn't find the scrollable node handle id!") {
    printWarning(...values);
  }
};

// Queries and lists can still render between a test's end and the unmount, where no act() can wrap them.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: true });
});
afterEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
