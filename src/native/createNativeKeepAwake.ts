import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type { KeepAwake } from '../services/KeepAwake';

/** The library has a single switch, which marking and export share. */
export function createNativeKeepAwake(): KeepAwake {
  const locks = new Set<symbol>();
  return {
    acquireWakeLock() {
      const lock = Symbol();
      locks.add(lock);
      activateKeepAwake();
      return () => {
        locks.delete(lock);
        if (locks.size === 0) {
          deactivateKeepAwake();
        }
      };
    },
  };
}
