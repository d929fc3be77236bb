import type { VideoRef } from '../videos/model';
import type { Clip, ExportMode } from './model';
import { TRANSITIONS, type Transition } from './transitions';

export function getClipDurationMs(clip: Clip): number {
  return clip.outMs - clip.inMs;
}

export function getClipVideo(
  clip: Pick<Clip, 'videoRefId'>,
  videos: VideoRef[],
): VideoRef {
  const video = videos.find(({ id }) => id === clip.videoRefId);
  if (video === undefined) {
    throw new Error(`videos lacks videoRefId ${clip.videoRefId}`);
  }
  return video;
}

/** Returns the videos that `clips` show, in the order of their first use. */
export function listClipVideos(clips: Clip[], videos: VideoRef[]): VideoRef[] {
  const clipsByVideoId = new Map<string, Clip>();
  clips.forEach(clip => clipsByVideoId.set(clip.videoRefId, clip));
  return [...clipsByVideoId.values()].map(clip => getClipVideo(clip, videos));
}

/** Returns the included clips of one output file. `tagId` only matters in `byCategory` mode. */
export function selectOutputClips(
  clips: Clip[],
  mode: ExportMode,
  tagId: string | null,
): Clip[] {
  return clips.filter(
    clip => clip.included && (mode === 'single' || clip.tagId === tagId),
  );
}

/** Returns how long `clip` and `nextClip` overlap: the transition's duration, at most half the shorter clip. */
export function computeOverlapMs(
  transition: Transition,
  clip: Clip,
  nextClip: Clip | undefined,
): number {
  if (nextClip === undefined) {
    return 0;
  }
  const shorterMs = Math.min(
    getClipDurationMs(clip),
    getClipDurationMs(nextClip),
  );
  return Math.min(transition.durationMs, Math.floor(shorterMs / 2));
}

/** Returns the playing time of the included clips, less their overlaps. */
export function computeReelDurationMs(clips: Clip[]): number {
  return clips
    .filter(clip => clip.included)
    .reduce(
      (totalMs, clip, index, includedClips) =>
        totalMs +
        getClipDurationMs(clip) -
        computeOverlapMs(
          TRANSITIONS[clip.transitionId],
          clip,
          includedClips[index + 1],
        ),
      0,
    );
}
