import { useMemo } from 'react';
import { useTagAppearance } from '../../hooks/useTagAppearance';
import type { ReelSource } from '../../reels/clipWindows';
import { computeVideoOffsetMs, listCoveredMarks } from '../../videos/coverage';
import type { VideoRef } from '../../videos/model';

export interface PositionedMark {
  id: string;
  tagId: string | null;
  /** From the start of the video, not of the session. */
  offsetMs: number;
  colorHex: string;
}

/** The marks that `video` covers, as the scrubbers draw them. */
export function usePositionedMarks(
  { session, marks, tags }: ReelSource,
  video: VideoRef,
): PositionedMark[] {
  const getTagAppearance = useTagAppearance();
  return useMemo(() => {
    const videoOffsetMs = computeVideoOffsetMs(video, session);
    const tagById = new Map(tags.map(tag => [tag.id, tag]));
    return listCoveredMarks(video, session, marks).map(
      ({ id, tagId, offsetMs }) => ({
        id,
        tagId,
        offsetMs: offsetMs - videoOffsetMs,
        colorHex: getTagAppearance(tagById.get(tagId ?? '')).colorHex,
      }),
    );
  }, [getTagAppearance, marks, session, tags, video]);
}
