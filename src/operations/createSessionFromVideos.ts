import { addSession } from '../sessions/writes';
import { formatTimestamp } from '../utils/formatTimestamp';
import { arrangeVideos } from '../videos/arrangeVideos';
import { createVideoRefs } from '../videos/createVideoRefs';
import type { InspectedVideo } from '../videos/inspectVideo';
import { computeAlignedStartMs, type VideoRef } from '../videos/model';
import { writeVideo } from '../videos/store';
import {
  importPickedVideos,
  type ImportProgress,
  type ImportResult,
  type ImportServices,
} from './importPickedVideos';
import { openReelDraft } from './reelDrafts';
import { createPhoneSession } from './sessionOperations';

/** Videos without a start time follow the last one that has one, or end now. */
function arrangeWithoutSession(videos: VideoRef[], nowMs: number): VideoRef[] {
  const startTimesMs = videos.flatMap(({ createdAt }) =>
    createdAt === null ? [] : Date.parse(createdAt),
  );
  const defaultStartMs =
    startTimesMs.length > 0
      ? Math.max(...startTimesMs) + 1
      : videos.reduce((timeMs, video) => timeMs - video.durationMs, nowMs);
  return arrangeVideos(videos, formatTimestamp(defaultStartMs));
}

async function addSessionWithVideos(
  services: ImportServices,
  pickedVideos: InspectedVideo[],
): Promise<ImportResult> {
  const { database, clock, idGenerator } = services;
  const nowMs = clock.getTimeMs();
  const sessionId = idGenerator.createId();
  const { newVideos } = createVideoRefs(pickedVideos, {
    sessionId,
    earlierVideos: [],
    context: {
      sessionRange: null,
      utcOffsetMinutes: clock.getUtcOffsetMinutes(nowMs),
    },
    idGenerator,
  });
  const videos = arrangeWithoutSession(newVideos, nowMs);
  const getStartMs = (video: VideoRef) =>
    computeAlignedStartMs(video, formatTimestamp(nowMs));
  const session = createPhoneSession(
    services,
    Math.min(...videos.map(getStartMs)),
    Math.max(...videos.map(video => getStartMs(video) + video.durationMs)),
  );
  await database.write(async transaction => {
    await addSession(transaction, { ...session, id: sessionId });
    for (const video of videos) {
      await writeVideo(transaction, video);
    }
  });
  return { reel: await openReelDraft(services, sessionId), rejectedVideos: [] };
}

/** Lets the user pick videos, and stores a session that spans them with a draft reel. */
export function createSessionFromVideos(
  services: ImportServices,
  onProgress: (progress: ImportProgress) => void,
): Promise<ImportResult> {
  return importPickedVideos(services, onProgress, videos =>
    addSessionWithVideos(services, videos),
  );
}
