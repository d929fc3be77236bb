import type { ReelSource } from '../../reels/clipWindows';
import { setTagIncluded } from '../../reels/edits';
import type { Clip, Reel } from '../../reels/model';
import type { Tag } from '../../tags/model';

interface TagInclusion {
  tagId: string | null;
  markCount: number;
  includedCount: number;
}

function listTagIds(tags: Tag[]): (string | null)[] {
  return [...tags.map(tag => tag.id), null];
}

/** Counts the marks of each tag that has a clip, in the order of `tags` and with the untagged last. */
export function countMarksByTag(clips: Clip[], tags: Tag[]): TagInclusion[] {
  const counts = new Map(
    listTagIds(tags).map(tagId => [
      tagId,
      { tagId, markCount: 0, includedCount: 0 },
    ]),
  );
  for (const clip of clips) {
    for (const mark of clip.marks) {
      const count = counts.get(mark.tagId);
      if (count) {
        count.markCount += 1;
        count.includedCount += clip.included ? 1 : 0;
      }
    }
  }
  return [...counts.values()].filter(count => count.markCount > 0);
}

export function includeAllMarks(
  reel: Reel,
  { marks, tags }: Pick<ReelSource, 'marks' | 'tags'>,
): Reel {
  return listTagIds(tags).reduce(
    (edited, tagId) => setTagIncluded(edited, marks, tagId, true),
    reel,
  );
}
