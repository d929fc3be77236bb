import type { Clip } from '../../../reels/model';
import type { Mark } from '../../../sessions/model';

/** Otherwise a FlashList scrolls after its first visible clip when that clip is moved. */
export const KEEP_SCROLL_OFFSET = { disabled: true };

export type ListItem =
  | { type: 'clip'; key: string; clip: Clip; hasJoin: boolean }
  | { type: 'uncoveredHeader'; key: string }
  | { type: 'uncoveredMark'; key: string; mark: Mark };

/** The index of a clip's item equals its index in `clips`. */
export function buildListItems(
  clips: Clip[],
  uncoveredMarks: Mark[],
): ListItem[] {
  const lastIncludedClip = clips.filter(clip => clip.included).pop();
  const items = clips.map((clip): ListItem => ({
    type: 'clip',
    key: clip.id,
    clip,
    hasJoin: clip.included && clip !== lastIncludedClip,
  }));
  if (uncoveredMarks.length > 0) {
    items.push({ type: 'uncoveredHeader', key: 'uncoveredHeader' });
  }
  uncoveredMarks.forEach(mark =>
    items.push({ type: 'uncoveredMark', key: mark.id, mark }),
  );
  return items;
}
