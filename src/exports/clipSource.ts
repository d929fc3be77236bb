import type { ReelSource } from '../reels/clipWindows';
import { createDraftReel, MIN_CLIP_DURATION_MS } from '../reels/model';
import type { VideoRef } from '../videos/model';
import type { ExportSource } from './ExportSource';

// Exports take their windows from the reel code, which reads a reel and its videos.
// The records that this module creates for it are never stored.

/** Returns the input of an unedited reel of `videos`, with the default window from Settings. */
export function createClipSource(
  { session, marks, tags, settings }: ExportSource,
  videos: VideoRef[],
): ReelSource {
  const reel = createDraftReel({
    id: session.id,
    sessionId: session.id,
    videoRefIds: videos.map(video => video.id),
    createdAt: session.startedAt,
    preSec: settings.preSec,
    postSec: settings.postSec,
  });
  return { reel, session, marks, tags, videos };
}

/** Returns a video that spans the session, and any marks that arrived after its end. */
function createSessionSpanVideo({ session, marks }: ExportSource): VideoRef {
  const sessionDurationMs =
    Date.parse(session.endedAt ?? session.startedAt) -
    Date.parse(session.startedAt);
  return {
    id: session.id,
    sessionId: session.id,
    createdAt: session.startedAt,
    alignOffsetMs: 0,
    durationMs: Math.max(
      sessionDurationMs,
      marks[marks.length - 1]?.offsetMs ?? 0,
      MIN_CLIP_DURATION_MS,
    ),
    // Clip windows do not depend on the remaining fields.
    assetUri: '',
    fileName: '',
    width: 0,
    height: 0,
    frameRate: 0,
    hasAudio: false,
    fingerprint: '',
    startTimeSource: null,
    startTimeCandidates: [],
    alignmentState: 'confirmed',
    isEdited: false,
    cameraId: null,
    chapter: null,
  };
}

export function resolveOriginVideo(source: ExportSource): VideoRef {
  return source.originVideo ?? createSessionSpanVideo(source);
}
