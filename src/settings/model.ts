import { z } from 'zod';

export const MAX_WINDOW_SEC = 30;

/** Seconds of video before or after a mark. */
export const windowSecSchema = z.int().min(0).max(MAX_WINDOW_SEC);

export const settingsSchema = z.object({
  preSec: windowSecSchema,
  postSec: windowSecSchema,
  haptics: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  preSec: 5,
  postSec: 3,
  haptics: true,
};
