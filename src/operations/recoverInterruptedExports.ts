import { listUnfinishedReels, readReel } from '../reels/store';
import type { Services } from '../services/Services';
import { updateReelFields } from './reelDrafts';

/** Call at launch. A reel that is still `exporting` was killed: it fails, and its partial files are deleted. */
export async function recoverInterruptedExports(
  services: Pick<Services, 'database' | 'clock' | 'fileStore'>,
): Promise<void> {
  const { database, fileStore } = services;
  const unfinishedReels = await database.read(listUnfinishedReels);
  for (const { id, state } of unfinishedReels) {
    const reel =
      state === 'exporting' &&
      (await database.read(reader => readReel(reader, id)));
    if (!reel) {
      continue;
    }
    for (const { path } of reel.outputs) {
      if (!reel.outputUris.includes(path)) {
        await fileStore.deletePath(path);
      }
    }
    await updateReelFields(services, id, {
      state: 'failed',
      failure: { code: 'interrupted' },
    });
  }
}
