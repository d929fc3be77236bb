import type { Mark, Session } from '../sessions/model';
import type { Settings } from '../settings/model';
import type { Tag } from '../tags/model';
import type { VideoRef } from '../videos/model';

/** The records from which every export format is written. */
export interface ExportSource {
  session: Session;
  /** In chronological order. */
  marks: Mark[];
  tags: Tag[];
  settings: Settings;
  /** The session's aligned videos, in chronological order. */
  videos: VideoRef[];
  /** The video whose first frame is time 0 in chapters, SRT and Sportscode XML. Null for the session start. */
  originVideo: VideoRef | null;
}

export type UnavailableReason =
  'noAlignedVideo' | 'noCoveredMarks' | 'tooFewChapters' | 'chaptersTooLong';

export function joinMarksWithTags({
  marks,
  tags,
}: ExportSource): { mark: Mark; tag: Tag | undefined }[] {
  const tagsById = new Map<string | null, Tag>(tags.map(tag => [tag.id, tag]));
  return marks.map(mark => ({ mark, tag: tagsById.get(mark.tagId) }));
}
