import { uses24HourClock } from 'react-native-localize';
import { systemClock, type Clock } from '../utils/Clock';

export const nativeClock: Clock = {
  ...systemClock,
  // The system's 24-hour switch overrides the locale, and can change while the app runs.
  get is24HourFormat() {
    return uses24HourClock();
  },
};
