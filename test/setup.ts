import fc from 'fast-check';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';

fc.configureGlobal({ seed: 20270110 });

// @gorhom/bottom-sheet passes dependency arrays, for which Reanimated logs a warning.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// The test renderer has no native view handles, which @gorhom/bottom-sheet reports for every sheet.
const printWarning = console.warn;
console.warn = (...values: unknown[]) => {
  if (values[0] !== "Couldn't find the scrollable node handle id!") {
    printWarning(...values);
  }
};
