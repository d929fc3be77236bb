import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import { createReelRenderer } from '../reels/createReelRenderer';
import type { Services } from '../services/Services';
import { createDatabase } from '../storage/Database';
import { uuidGenerator } from '../utils/IdGenerator';
import { createNativeKeepAwake } from './createNativeKeepAwake';
import { nativeClock } from './nativeClock';
import { nativeFileStore } from './nativeFileStore';
import { nativeHaptics } from './nativeHaptics';
import { nativeShareSheet } from './nativeShareSheet';
import { nativeVideoEncoder } from './nativeVideoEncoder';
import { nativeVideoLibrary } from './nativeVideoLibrary';
import { nativeWatchLink } from './nativeWatchLink';
import { selectBlurLayer } from './selectBlurLayer';

export function createNativeServices(): Services {
  return {
    database: createDatabase(createAsyncStorage('tapreel')),
    watchLink: nativeWatchLink,
    reelRenderer: createReelRenderer({
      videoEncoder: nativeVideoEncoder,
      videoLibrary: nativeVideoLibrary,
      fileStore: nativeFileStore,
    }),
    videoLibrary: nativeVideoLibrary,
    fileStore: nativeFileStore,
    shareSheet: nativeShareSheet,
    haptics: nativeHaptics,
    keepAwake: createNativeKeepAwake(),
    systemSettings: { openSettings: () => Linking.openSettings() },
    clock: nativeClock,
    idGenerator: uuidGenerator,
    BlurLayer: selectBlurLayer(Platform),
  };
}
