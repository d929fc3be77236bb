import { z } from 'zod';
import { windowSecSchema } from '../settings/model';

export const TRANSITION_IDS = [
  'cut',
  'crossfade',
  'fadeToBlack',
  'fadeToWhite',
  'slideLeft',
  'slideRight',
  'slideUp',
  'slideDown',
  'zoomIn',
  'zoomOut',
  'wipe',
  'blur',
] as const;
export type TransitionId = (typeof TRANSITION_IDS)[number];

export const OUTPUT_SHAPES = ['original', '9:16', '1:1', '16:9'] as const;
export type OutputShape = (typeof OUTPUT_SHAPES)[number];

export const TARGET_DURATIONS_SEC = [15, 30, 60, 90] as const;
export type TargetDurationSec = (typeof TARGET_DURATIONS_SEC)[number];

/** Trims and clip windows are never shorter, unless the video is. */
export const MIN_CLIP_DURATION_MS = 1000;

/** Position of a crop within its range of movement on each axis: 0 is left or top, 1 is right or bottom. */
const cropPositionSchema = z.object({
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
});
export type CropPosition = z.infer<typeof cropPositionSchema>;

/** What the user changed for one mark. An absent field has its default. */
const markEditSchema = z.object({
  included: z.boolean().optional(),
  /** Trimmed edges relative to the mark, so that they follow a change of alignment. */
  inOffsetMs: z.int().optional(),
  outOffsetMs: z.int().optional(),
  /** Set by a trim made under the current `targetDurationSec`, which then leaves the clip as it is. */
  isDurationLocked: z.boolean().optional(),
  transitionId: z.enum(TRANSITION_IDS).optional(),
  cropPosition: cropPositionSchema.optional(),
});
export type MarkEdit = z.infer<typeof markEditSchema>;

/** One file of an export. It is rendered once its `path` is in the reel's `outputUris`. */
const reelOutputSchema = z.object({
  /** FileStore path. */
  path: z.string().min(1),
  /** The file's tag in a by-category export. Null for untagged clips and for a single reel. */
  tagId: z.string().nullable(),
  clipCount: z.int().positive(),
  durationMs: z.int().nonnegative(),
  /** The source frame that represents the file. */
  poster: z.object({ assetUri: z.string(), positionMs: z.int() }),
  /** Identifies what the file shows, so that a retry can tell whether it is still current. */
  contentHash: z.string(),
  /** Whether the photo library has a copy. */
  isSaved: z.boolean(),
});
export type ReelOutput = z.infer<typeof reelOutputSchema>;

const exportFailureSchema = z.discriminatedUnion('code', [
  z.object({
    code: z.enum([
      'storageFull',
      'encodingFailed',
      'savingFailed',
      'interrupted',
    ]),
  }),
  z.object({
    code: z.literal('insufficientStorage'),
    requiredBytes: z.number(),
    freeBytes: z.number(),
  }),
  z.object({
    code: z.literal('sourceMissing'),
    fileNames: z.array(z.string()),
  }),
]);
export type ExportFailure = z.infer<typeof exportFailureSchema>;

export const reelSchema = z.object({
  id: z.string().min(1),
  sessionId: z.string().min(1),
  step: z.literal([1, 2, 3, 4, 5]),
  exportMode: z.enum(['single', 'byCategory']),
  state: z.enum(['draft', 'exporting', 'done', 'failed']),
  /** FileStore paths of the completely rendered files. Absolute URIs change between launches. */
  outputUris: z.array(z.string()),
  /** The files of the latest export, rendered or not. */
  outputs: z.array(reelOutputSchema),
  /** The cause, while `state` is `failed`. */
  failure: exportFailureSchema.nullable(),
  videoRefIds: z.array(z.string()),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  preSec: windowSecSchema,
  postSec: windowSecSchema,
  /** Applies to every join that has no transition of its own. */
  defaultTransitionId: z.enum(TRANSITION_IDS),
  /** Keyed by mark id. Clips are derived from the marks and these edits, and never stored. */
  markEdits: z.record(z.string(), markEditSchema),
  outputShape: z.enum(OUTPUT_SHAPES).default('original'),
  scaleMode: z.enum(['fill', 'fit']).default('fit'),
  targetDurationSec: z.literal(TARGET_DURATIONS_SEC).nullable().default(null),
  /** Mark ids in playing order. Empty for chronological order. */
  clipOrder: z.array(z.string()).default([]),
  isMuted: z.boolean().default(false),
});
export type Reel = z.infer<typeof reelSchema>;
export type ReelStep = Reel['step'];
export type ExportMode = Reel['exportMode'];
export type ScaleMode = Reel['scaleMode'];

/** The fields of a reel that apply to a whole output file. */
export type OutputSettings = Pick<
  Reel,
  'outputShape' | 'scaleMode' | 'isMuted'
>;

/** One mark of a clip, with its own window. All times are positions in the clip's video. */
export interface ClipMark {
  markId: string;
  tagId: string | null;
  positionMs: number;
  inMs: number;
  outMs: number;
}

export interface Clip {
  /** Equal to `markId`. */
  id: string;
  reelId: string;
  /** The earliest of the clip's marks. */
  markId: string;
  /** The tag of `markId`. */
  tagId: string | null;
  /** Every mark that was merged into the clip, earliest first. */
  marks: [ClipMark, ...ClipMark[]];
  videoRefId: string;
  inMs: number;
  outMs: number;
  included: boolean;
  /** The transition from this clip to the next included one. */
  transitionId: TransitionId;
  cropPosition: CropPosition;
}

/** The FileStore directory with one subdirectory per reel. */
export const REEL_DIRECTORY = 'reels';

/** Returns the FileStore directory that holds all of a reel's files. */
export function getReelDirectory(reelId: string): string {
  return `${REEL_DIRECTORY}/${reelId}`;
}

/** Returns an unedited draft at step 2. */
export function createDraftReel(
  fields: Pick<
    Reel,
    'id' | 'sessionId' | 'videoRefIds' | 'createdAt' | 'preSec' | 'postSec'
  >,
): Reel {
  return reelSchema.parse({
    ...fields,
    step: 2,
    exportMode: 'single',
    state: 'draft',
    outputUris: [],
    outputs: [],
    failure: null,
    updatedAt: fields.createdAt,
    defaultTransitionId: 'crossfade',
    markEdits: {},
  } satisfies z.input<typeof reelSchema>);
}
