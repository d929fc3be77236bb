import FilterBlurLayer from '../../src/components/FilterBlurLayer';
import { createReelRenderer } from '../../src/reels/createReelRenderer';
import { listUnfinishedReels } from '../../src/reels/store';
import type { Services } from '../../src/services/Services';
import { readSession } from '../../src/sessions/store';
import { createDatabase, type Database } from '../../src/storage/Database';
import { systemClock } from '../../src/utils/Clock';
import { uuidGenerator } from '../../src/utils/IdGenerator';
import type { WatchLink } from '../../src/watch/WatchLink';
import { createSampleMatchFile } from '../sampleMatch/createSampleMatchFile';
import { BrowserFiles } from './BrowserFiles';
import { createDevFileStore } from './createDevFileStore';
import { createDevKeyValueStore } from './createDevKeyValueStore';
import { createDevVideoEncoder } from './createDevVideoEncoder';
import { createDevVideoLibrary } from './createDevVideoLibrary';
import type { PreviewState } from './PreviewState';

/** Returns the start of the session of the latest draft, or else the current time. */
function readChosenSessionStart(database: Database): Promise<string> {
  return database.read(async reader => {
    const [draft] = await listUnfinishedReels(reader);
    const session = draft && (await readSession(reader, draft.sessionId));
    return session?.startedAt ?? new Date().toISOString();
  });
}

export async function createDevServices(
  previewState: PreviewState,
  watchLink: WatchLink,
): Promise<Services> {
  const files = await BrowserFiles.openStore('tapreel-files');
  const database = createDatabase(createDevKeyValueStore(previewState));
  const fileStore = createDevFileStore(files, previewState);
  const videoEncoder = createDevVideoEncoder(files, previewState);
  const videoLibrary = createDevVideoLibrary({
    files,
    previewState,
    createSampleFile: async () =>
      createSampleMatchFile(await readChosenSessionStart(database)),
  });
  return {
    database,
    watchLink,
    reelRenderer: createReelRenderer({ videoEncoder, videoLibrary, fileStore }),
    videoLibrary,
    fileStore,
    shareSheet: {
      async shareFile({ uri, fileName, mimeType }) {
        const blob = await (await fetch(uri)).blob();
        previewState.addOutputFile(
          'Shared',
          new File([blob], fileName, { type: mimeType }),
        );
      },
    },
    // A computer has no haptics, and its display settings are left alone.
    haptics: { playHaptic: () => undefined },
    keepAwake: { acquireWakeLock: () => () => undefined },
    systemSettings: {
      // Stands in for the user granting access there.
      openSettings: () =>
        Promise.resolve(previewState.updateValues({ isLibraryDenied: false })),
    },
    clock: systemClock,
    idGenerator: uuidGenerator,
    BlurLayer: FilterBlurLayer,
  };
}
