import FilterBlurLayer from '../src/components/FilterBlurLayer';
import type { HapticPattern } from '../src/services/Haptics';
import type { Services } from '../src/services/Services';
import type { SharedFile } from '../src/services/ShareSheet';
import { createDatabase } from '../src/storage/Database';
import { FakeClock } from './fakes/FakeClock';
import { FakeFileStore } from './fakes/FakeFileStore';
import { FakeKeepAwake } from './fakes/FakeKeepAwake';
import { FakeKeyValueStore } from './fakes/FakeKeyValueStore';
import { FakeReelRenderer } from './fakes/FakeReelRenderer';
import { FakeVideoLibrary } from './fakes/FakeVideoLibrary';
import { FakeWatchLink } from './fakes/FakeWatchLink';
import { SequentialIdGenerator } from './fakes/SequentialIdGenerator';

export interface TestServices extends Services {
  keyValueStore: FakeKeyValueStore;
  watchLink: FakeWatchLink;
  reelRenderer: FakeReelRenderer;
  videoLibrary: FakeVideoLibrary;
  fileStore: FakeFileStore;
  shareSheet: { shareFile: jest.Mock<Promise<void>, [SharedFile]> };
  haptics: { playHaptic: jest.Mock<void, [HapticPattern]> };
  keepAwake: FakeKeepAwake;
  systemSettings: { openSettings: jest.Mock<Promise<void>, []> };
  clock: FakeClock;
}

/** The real database over fakes. Pass an earlier `keyValueStore` to simulate a restart. */
export function createTestServices(
  overrides: Partial<TestServices> = {},
): TestServices {
  const {
    keyValueStore = new FakeKeyValueStore(),
    fileStore = new FakeFileStore(),
  } = overrides;
  return {
    keyValueStore,
    database: createDatabase(keyValueStore),
    watchLink: new FakeWatchLink(),
    reelRenderer: new FakeReelRenderer(fileStore),
    videoLibrary: new FakeVideoLibrary(),
    fileStore,
    shareSheet: {
      shareFile: jest.fn<Promise<void>, [SharedFile]>().mockResolvedValue(),
    },
    haptics: { playHaptic: jest.fn<void, [HapticPattern]>() },
    keepAwake: new FakeKeepAwake(),
    systemSettings: {
      openSettings: jest.fn<Promise<void>, []>().mockResolvedValue(),
    },
    clock: new FakeClock(),
    idGenerator: new SequentialIdGenerator(),
    BlurLayer: FilterBlurLayer,
    ...overrides,
  };
}

/** Returns the services of the next launch: the stored entries remain, and nothing in memory. */
export function reopenDatabase(services: TestServices): TestServices {
  const keyValueStore = new FakeKeyValueStore(
    services.keyValueStore.getEntries(),
  );
  return {
    ...services,
    keyValueStore,
    database: createDatabase(keyValueStore),
  };
}
