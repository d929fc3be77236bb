import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../../src/storage/KeyValueStore';
import type { PreviewState } from './PreviewState';

/** AsyncStorage's web build, with the faults that the controls inject. */
export function createDevKeyValueStore(
  previewState: PreviewState,
): KeyValueStore {
  const storage = createAsyncStorage('tapreel');
  return {
    async getMany(keys) {
      if (previewState.values.shouldSuspendReads) {
        await previewState.waitUntil(values => !values.shouldSuspendReads);
      }
      if (previewState.values.shouldFailReads) {
        throw new Error('Injected fault: getMany failed');
      }
      return storage.getMany(keys);
    },
    async setMany(entries) {
      if (previewState.values.shouldFailNextWrite) {
        previewState.updateValues({ shouldFailNextWrite: false });
        throw new Error('Injected fault: setMany failed');
      }
      await storage.setMany(entries);
    },
    removeMany: keys => storage.removeMany(keys),
    getAllKeys: () => storage.getAllKeys(),
  };
}
