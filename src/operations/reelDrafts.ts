import type { ReelSource } from '../reels/clipWindows';
import { createDraftReel, getReelDirectory, type Reel } from '../reels/model';
import {
  deleteReel,
  listReels,
  readReel,
  updateReel,
  writeReel,
} from '../reels/store';
import type { Services } from '../services/Services';
import { listMarks, readSession } from '../sessions/store';
import { readSettings } from '../settings/store';
import type { Reader, Transaction } from '../storage/Transaction';
import { listTags } from '../tags/store';
import { formatTimestamp } from '../utils/formatTimestamp';
import type { VideoRef } from '../videos/model';
import { deleteVideo, listVideos } from '../videos/store';

/**
 * Returns the session's unfinished reel, so that its edits are not abandoned. Without one, it
 * stores a new draft at step 2, which starts with the videos that the session already has.
 */
export function openReelDraft(
  services: Pick<Services, 'database' | 'clock' | 'idGenerator'>,
  sessionId: string,
): Promise<Reel> {
  return services.database.write(async transaction => {
    if ((await readSession(transaction, sessionId)) === null) {
      throw new Error(`No session has sessionId ${sessionId}`);
    }
    const reels = await listReels(transaction, sessionId);
    const unfinishedReel = reels.find(reel => reel.state !== 'done');
    if (unfinishedReel) {
      return unfinishedReel;
    }
    const { preSec, postSec } = await readSettings(transaction);
    const videos = await listVideos(transaction, sessionId);
    const reel = createDraftReel({
      id: services.idGenerator.createId(),
      sessionId,
      videoRefIds: videos.map(video => video.id),
      createdAt: formatTimestamp(services.clock.getTimeMs()),
      preSec,
      postSec,
    });
    await writeReel(transaction, reel);
    return reel;
  });
}

/** Sets `fields` and `updatedAt` on the stored reel. Resolves to null when the reel no longer exists. */
export function updateReelFields(
  { database, clock }: Pick<Services, 'database' | 'clock'>,
  reelId: string,
  fields: Partial<Reel>,
): Promise<Reel | null> {
  const updatedAt = formatTimestamp(clock.getTimeMs());
  return database.write(transaction =>
    updateReel(transaction, reelId, reel => ({
      ...reel,
      updatedAt,
      ...fields,
    })),
  );
}

/**
 * Deletes `reels`, their files, and the session's videos that no remaining reel uses.
 * Resolves to the `assetUri` of those videos, which the caller releases after the commit.
 */
export async function deleteReels(
  { fileStore }: Pick<Services, 'fileStore'>,
  transaction: Transaction,
  sessionId: string,
  reels: Reel[],
): Promise<string[]> {
  for (const { id } of reels) {
    // Files are deleted before the commit, so an interruption leaves none without a record.
    await fileStore.deletePath(getReelDirectory(id));
    await deleteReel(transaction, id);
  }
  const remainingReels = await listReels(transaction, sessionId);
  const usedIds = new Set(remainingReels.flatMap(reel => reel.videoRefIds));
  const videos = await listVideos(transaction, sessionId);
  const unusedVideos = videos.filter(({ id }) => !usedIds.has(id));
  for (const { id } of unusedVideos) {
    await deleteVideo(transaction, id);
  }
  return unusedVideos.map(video => video.assetUri);
}

/** Runs `deleteReels` for one draft or finished reel. Copies in the photo library stay. */
export function discardReel(
  services: Pick<Services, 'database' | 'fileStore'>,
  reelId: string,
): Promise<string[]> {
  return services.database.write(async transaction => {
    const reel = await readReel(transaction, reelId);
    return reel
      ? deleteReels(services, transaction, reel.sessionId, [reel])
      : [];
  });
}

export function selectReelVideos(
  videoRefIds: string[],
  sessionVideos: VideoRef[],
): VideoRef[] {
  return videoRefIds.flatMap(
    videoRefId => sessionVideos.find(({ id }) => id === videoRefId) ?? [],
  );
}

/** Resolves to null when the reel or its session no longer exists. */
export async function readReelSource(
  reader: Reader,
  reelId: string,
): Promise<ReelSource | null> {
  const reel = await readReel(reader, reelId);
  const session = reel && (await readSession(reader, reel.sessionId));
  if (!reel || !session) {
    return null;
  }
  const sessionVideos = await listVideos(reader, session.id);
  return {
    reel,
    session,
    marks: await listMarks(reader, session.id),
    tags: await listTags(reader),
    videos: selectReelVideos(reel.videoRefIds, sessionVideos),
  };
}

export async function requireReelSource(
  reader: Reader,
  reelId: string,
): Promise<ReelSource> {
  const source = await readReelSource(reader, reelId);
  if (source === null) {
    throw new Error(`No reel has reelId ${reelId}`);
  }
  return source;
}
