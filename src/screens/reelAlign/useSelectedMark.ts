import { useLayoutEffect, useState } from 'react';
import type { PlaybackController } from '../../components/scrubPlayer/PlaybackController';
import {
  computeClipWindows,
  type ClipWindow,
  type ReelSource,
} from '../../reels/clipWindows';
import type { Mark } from '../../sessions/model';
import { computeVideoOffsetMs } from '../../videos/coverage';
import type { VideoRef } from '../../videos/model';

export interface SelectedMark {
  mark: Mark;
  markIndex: number;
  /** Undefined when the mark is outside the video. */
  clipWindow: ClipWindow | undefined;
}

/** Returns the video's first mark. A check skips the marks made on a video, which look right under any alignment. */
function findDefaultMark(
  { session, marks }: ReelSource,
  video: VideoRef,
): Mark | undefined {
  const clockMarks = marks.filter(mark => mark.videoRefId === undefined);
  const candidates =
    video.alignmentState === 'unconfirmed' && clockMarks.length > 0
      ? clockMarks
      : marks;
  const videoOffsetMs = computeVideoOffsetMs(video, session);
  return (
    candidates.find(({ offsetMs }) => offsetMs >= videoOffsetMs) ??
    candidates[0]
  );
}

/** The mark that is being checked. The player follows its position. */
export function useSelectedMark(
  source: ReelSource,
  video: VideoRef,
  controller: PlaybackController,
): [SelectedMark | null, selectMark: (markId: string | null) => void] {
  const { marks } = source;
  const [choice, setChoice] = useState<{
    videoId: string;
    markId: string | null;
  }>();
  const chosenMarkId = choice?.videoId === video.id ? choice.markId : null;
  const mark =
    marks.find(({ id }) => id === chosenMarkId) ??
    findDefaultMark(source, video);
  // Choosing the default now spares the first nudge a render of the whole step.
  if (choice?.videoId !== video.id) {
    setChoice({ videoId: video.id, markId: mark?.id ?? null });
  }
  const [clipWindow] = computeClipWindows({
    ...source,
    marks: mark ? [mark] : [],
    videos: [video],
  }).windows;

  const positionMs = clipWindow?.positionMs;
  useLayoutEffect(() => {
    if (positionMs !== undefined) {
      controller.showFrame(positionMs);
    }
  }, [controller, positionMs]);

  function selectMark(markId: string | null): void {
    // Each nudge selects the same mark again, and a new object would cost an extra render.
    setChoice(current =>
      current?.videoId === video.id && current.markId === markId
        ? current
        : { videoId: video.id, markId },
    );
  }

  return [
    mark ? { mark, markIndex: marks.indexOf(mark), clipWindow } : null,
    selectMark,
  ];
}
