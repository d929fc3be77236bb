import { z } from 'zod';
import { windowSecSchema } from '../settings/model';

export const MAX_TAG_NAME_LENGTH = 24;
export const MAX_WATCH_TAG_COUNT = 6;

export const tagSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1).max(MAX_TAG_NAME_LENGTH),
  colorHex: z.string().regex(/^#[0-9A-F]{6}$/i),
  order: z.int(),
  onWatch: z.boolean(),
  /** Overrides of the clip window for this tag's marks. Null uses the reel's value. */
  preSec: windowSecSchema.nullable().default(null),
  postSec: windowSecSchema.nullable().default(null),
});
export type Tag = z.infer<typeof tagSchema>;
