import type { Mark } from '../sessions/model';
import {
  computeClipWindows,
  type ClipWindow,
  type ReelSource,
} from './clipWindows';
import { fitClips } from './fitClips';
import type { Clip, Reel } from './model';
import { CENTER_POSITION } from './outputFormat';

export interface DerivedClips {
  /** Included and excluded clips, in playing order. */
  clips: Clip[];
  /** Marks that fall outside every video. */
  uncoveredMarks: Mark[];
  /** How many clips to exclude before the rest fit `targetDurationSec`. 0 when they fit. */
  excessClipCount: number;
}

/** Windows that overlap or touch, and the range that they span. */
export interface WindowGroup {
  videoRefId: string;
  windows: [ClipWindow, ...ClipWindow[]];
  inMs: number;
  outMs: number;
}

function isIncluded({ edit }: ClipWindow): boolean {
  return edit.included ?? true;
}

/** Merges within one video, and never an included window with an excluded one. Returns chronological order. */
export function mergeWindows(windows: ClipWindow[]): WindowGroup[] {
  const groups: WindowGroup[] = [];
  const latestIncludedGroups = new Map<string, WindowGroup>();
  const latestExcludedGroups = new Map<string, WindowGroup>();

  // Trims and per-tag windows can make a later mark's window start first.
  const windowsByStart = [...windows].sort(
    (a, b) => a.sessionInMs - b.sessionInMs,
  );
  windowsByStart.forEach(clipWindow => {
    const { videoRefId, inMs, outMs } = clipWindow;
    const latestGroups = isIncluded(clipWindow)
      ? latestIncludedGroups
      : latestExcludedGroups;
    const group = latestGroups.get(videoRefId);
    if (group !== undefined && inMs <= group.outMs) {
      group.windows.push(clipWindow);
      group.outMs = Math.max(group.outMs, outMs);
    } else {
      const newGroup: WindowGroup = {
        videoRefId,
        windows: [clipWindow],
        inMs,
        outMs,
      };
      groups.push(newGroup);
      latestGroups.set(videoRefId, newGroup);
    }
  });

  groups.forEach(group => {
    if (group.windows.length > 1) {
      group.windows.sort((a, b) => a.markIndex - b.markIndex);
    }
  });
  return groups.sort((a, b) => a.windows[0].markIndex - b.windows[0].markIndex);
}

function createClip({ windows, inMs, outMs }: WindowGroup, reel: Reel): Clip {
  const earliest = windows[0];
  return {
    id: earliest.markId,
    reelId: reel.id,
    markId: earliest.markId,
    tagId: earliest.tagId,
    marks: windows,
    videoRefId: earliest.videoRefId,
    inMs,
    outMs,
    included: isIncluded(earliest),
    transitionId: earliest.edit.transitionId ?? reel.defaultTransitionId,
    cropPosition: earliest.edit.cropPosition ?? CENTER_POSITION,
  };
}

/** A clip that `clipOrder` does not list follows the clip that precedes it in time. */
function orderClips(chronologicalClips: Clip[], clipOrder: string[]): Clip[] {
  if (clipOrder.length === 0) {
    return chronologicalClips;
  }
  const ranksByMarkId = new Map(clipOrder.map((id, rank) => [id, rank]));
  let rank = -1;
  return chronologicalClips
    .map((clip, index) => {
      rank = ranksByMarkId.get(clip.markId) ?? rank;
      return { clip, rank, index };
    })
    .sort((a, b) => a.rank - b.rank || a.index - b.index)
    .map(({ clip }) => clip);
}

function assembleClips(
  windows: ClipWindow[],
  reel: Reel,
): Omit<DerivedClips, 'uncoveredMarks'> {
  const clips = mergeWindows(windows).map(group => createClip(group, reel));
  return fitClips(orderClips(clips, reel.clipOrder), reel);
}

/** Returns the clips of the single reel, which step 4 shows. */
export function deriveClips(source: ReelSource): DerivedClips {
  const { windows, uncoveredMarks } = computeClipWindows(source);
  return { ...assembleClips(windows, source.reel), uncoveredMarks };
}

/**
 * Returns the included clips of each tag that has any, in tag order and with the untagged last.
 * Windows merge only within a tag, so the same footage may appear under two tags.
 */
export function deriveClipsByTag(source: ReelSource): Clip[][] {
  const windows = computeClipWindows(source).windows.filter(isIncluded);
  const tagIds = [...source.tags]
    .sort((a, b) => a.order - b.order)
    .map(tag => tag.id);
  return [...tagIds, null]
    .map(tagId => windows.filter(clipWindow => clipWindow.tagId === tagId))
    .filter(tagWindows => tagWindows.length > 0)
    .map(tagWindows => assembleClips(tagWindows, source.reel).clips);
}
