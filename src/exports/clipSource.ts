import {
  computeSpanWindows,
  getVideoSpan,
  type ClipWindow,
  type VideoSpan,
} from '../reels/clipWindows';
import { MIN_CLIP_DURATION_MS } from '../reels/model';
import type { ExportSource } from './ExportSource';

/** Returns the windows that an unedited reel would have, with the default seconds from Settings. */
export function computeExportWindows(
  { marks, tags, settings }: ExportSource,
  spans: VideoSpan[],
): ClipWindow[] {
  const reel = { ...settings, markEdits: {} };
  return computeSpanWindows({ reel, marks, tags }, spans).windows;
}

export function listVideoSpans({ videos, session }: ExportSource): VideoSpan[] {
  return videos.map(video => getVideoSpan(video, session));
}

/** Without an origin video, the span is the session and any marks that arrived after its end. */
export function getOriginSpan({
  originVideo,
  session,
  marks,
}: ExportSource): VideoSpan {
  if (originVideo !== null) {
    return getVideoSpan(originVideo, session);
  }
  const sessionDurationMs =
    Date.parse(session.endedAt ?? session.startedAt) -
    Date.parse(session.startedAt);
  return {
    id: session.id,
    offsetMs: 0,
    durationMs: Math.max(
      sessionDurationMs,
      marks.at(-1)?.offsetMs ?? 0,
      MIN_CLIP_DURATION_MS,
    ),
  };
}
