import fc from 'fast-check';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';

fc.configureGlobal({ seed: 20270110 });

// @gorhom/bottom-sheet passes dependency arrays, for which Reanimated logs a warning.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
