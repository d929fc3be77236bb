import type { Services } from '../services/Services';
import { readStoredMarks, replaceMarks } from '../sessions/markPages';
import type { NewMark, Session } from '../sessions/model';
import { requireLiveRecord } from '../sessions/SessionRecord';
import type { Transaction } from '../storage/Transaction';
import { formatTimestamp } from '../utils/formatTimestamp';
import {
  applyCorrection,
  listCameraVideos,
  type Correction,
} from '../videos/corrections';
import { computeVideoOffsetMs, getAlignmentStatus } from '../videos/coverage';
import type { VideoRef } from '../videos/model';
import { writeVideo } from '../videos/store';
import { requireReelSource } from './reelDrafts';
import { storeMarks } from './sessionSpan';

export interface CorrectionRequest {
  videoId: string;
  correction: Correction;
  /** Whether the reel's other videos of the same camera get the correction too. */
  isForCamera: boolean;
  /** Whether the marks that were made on the corrected videos stay on their frames. */
  shouldKeepVideoMarks: boolean;
}

/** Returns those of `videos` that the request applies to, corrected. */
export function correctVideos(
  videos: VideoRef[],
  sessionStartedAt: string,
  { videoId, correction, isForCamera }: CorrectionRequest,
): VideoRef[] {
  const video = videos.find(({ id }) => id === videoId);
  if (video === undefined) {
    return [];
  }
  const targets = isForCamera ? listCameraVideos(video, videos) : [video];
  return applyCorrection(correction, video, targets, sessionStartedAt);
}

/** Returns 0 for a move to or from another time, because the session would have to grow to that time. */
function computeMarkShiftMs(
  video: VideoRef,
  correctedVideo: VideoRef,
  session: Session,
): number {
  const isOutsideSession = [video, correctedVideo].some(
    version => getAlignmentStatus(version, session) === 'anotherTime',
  );
  return isOutsideSession
    ? 0
    : computeVideoOffsetMs(correctedVideo, session) -
        computeVideoOffsetMs(video, session);
}

/** Retimes each mark by the shift of the video that it was made on. */
async function shiftVideoMarks(
  transaction: Transaction,
  sessionId: string,
  shiftMsByVideoId: Map<string | undefined, number>,
  nowMs: number,
): Promise<void> {
  const record = await requireLiveRecord(transaction, sessionId);
  const marks = await readStoredMarks(transaction, record);
  const getShiftMs = (mark: NewMark) =>
    shiftMsByVideoId.get(mark.videoRefId) ?? 0;
  const shiftedMarks = marks
    .filter(mark => getShiftMs(mark) !== 0)
    .map(mark => ({
      ...mark,
      timestamp: formatTimestamp(Date.parse(mark.timestamp) + getShiftMs(mark)),
    }));
  if (shiftedMarks.length > 0) {
    const otherMarks = marks.filter(mark => getShiftMs(mark) === 0);
    const newRecord = await replaceMarks(transaction, record, otherMarks);
    await storeMarks(transaction, newRecord, shiftedMarks, nowMs);
  }
}

export function storeCorrection(
  { database, clock }: Pick<Services, 'database' | 'clock'>,
  reelId: string,
  request: CorrectionRequest,
): Promise<void> {
  return database.write(async transaction => {
    const { videos, session } = await requireReelSource(transaction, reelId);
    const shiftMsByVideoId = new Map<string, number>();
    for (const corrected of correctVideos(videos, session.startedAt, request)) {
      const video = videos.find(({ id }) => id === corrected.id) ?? corrected;
      shiftMsByVideoId.set(
        video.id,
        computeMarkShiftMs(video, corrected, session),
      );
      await writeVideo(transaction, corrected);
    }
    if (request.shouldKeepVideoMarks) {
      await shiftVideoMarks(
        transaction,
        session.id,
        shiftMsByVideoId,
        clock.getTimeMs(),
      );
    }
  });
}
