import type { Mark } from '../sessions/model';
import { clamp } from '../utils/clamp';
import { clampRange } from './clipWindows';
import {
  MIN_CLIP_DURATION_MS,
  type Clip,
  type CropPosition,
  type MarkEdit,
  type OutputShape,
  type Reel,
  type ReelStep,
  type TargetDurationSec,
  type TransitionId,
} from './model';

// Each function returns a changed copy of the reel. A field with no rule of its own
// (preSec, postSec, scaleMode, isMuted, exportMode) is set with `setReelFields`.

type PlainField = 'preSec' | 'postSec' | 'scaleMode' | 'isMuted' | 'exportMode';

export function setReelFields(
  reel: Reel,
  fields: Partial<Pick<Reel, PlainField>>,
): Reel {
  return { ...reel, ...fields };
}

export function isReelEditable({ state }: Pick<Reel, 'state'>): boolean {
  return state === 'draft' || state === 'failed';
}

/** Records the step at which the wizard resumes. A failed or finished reel becomes a draft again. */
export function setReelStep(reel: Reel, step: ReelStep): Reel {
  return { ...reel, step, state: 'draft', failure: null };
}

function editMarks<Target extends { markId: string }>(
  reel: Reel,
  targets: Target[],
  getChange: (target: Target) => MarkEdit,
): Reel {
  const markEdits = { ...reel.markEdits };
  for (const target of targets) {
    const edit = { ...markEdits[target.markId], ...getChange(target) };
    // Without its cleared fields, an edit equals its stored JSON.
    markEdits[target.markId] = Object.fromEntries(
      Object.entries(edit).filter(([, value]) => value !== undefined),
    );
  }
  return { ...reel, markEdits };
}

function clearMarkEditField(reel: Reel, field: keyof MarkEdit): Reel {
  const editedMarks = Object.keys(reel.markEdits).map(markId => ({ markId }));
  return editMarks(reel, editedMarks, () => ({ [field]: undefined }));
}

export function setClipIncluded(
  reel: Reel,
  clip: Clip,
  included: boolean,
): Reel {
  return editMarks(reel, clip.marks, () => ({ included }));
}

/** A `tagId` of null selects the untagged marks. */
export function setTagIncluded(
  reel: Reel,
  marks: Mark[],
  tagId: string | null,
  included: boolean,
): Reel {
  const taggedMarks = marks
    .filter(mark => mark.tagId === tagId)
    .map(mark => ({ markId: mark.id }));
  return editMarks(reel, taggedMarks, () => ({ included }));
}

/**
 * Shortens or extends `clip` to `range`, which is in positions of its video.
 * Only the edges that move are stored, so the others still follow `preSec` and `postSec`.
 */
export function trimClip(
  reel: Reel,
  clip: Clip,
  range: { inMs: number; outMs: number },
): Reel {
  const { inMs, outMs } = clampRange(
    Math.round(range.inMs),
    Math.round(range.outMs),
    Infinity,
  );
  return editMarks(reel, clip.marks, mark => {
    // A window at the clip's edge follows that edge. One inside only stays within the range.
    const markInMs =
      mark.inMs <= clip.inMs
        ? inMs
        : clamp(mark.inMs, inMs, outMs - MIN_CLIP_DURATION_MS);
    const markOutMs =
      mark.outMs >= clip.outMs
        ? outMs
        : clamp(mark.outMs, inMs + MIN_CLIP_DURATION_MS, outMs);
    return {
      ...(markInMs !== mark.inMs && { inOffsetMs: markInMs - mark.positionMs }),
      ...(markOutMs !== mark.outMs && {
        outOffsetMs: markOutMs - mark.positionMs,
      }),
      ...(reel.targetDurationSec !== null && { isDurationLocked: true }),
    };
  });
}

/** Returns `clip` to the windows that `preSec` and `postSec` give. */
export function resetClipTrim(reel: Reel, clip: Clip): Reel {
  return editMarks(reel, clip.marks, () => ({
    inOffsetMs: undefined,
    outOffsetMs: undefined,
    isDurationLocked: undefined,
  }));
}

/** Sets the transition of the join that follows `clip`. */
export function setClipTransition(
  reel: Reel,
  clip: Clip,
  transitionId: TransitionId,
): Reel {
  return editMarks(reel, clip.marks, () => ({ transitionId }));
}

export function setAllTransitions(
  reel: Reel,
  transitionId: TransitionId,
): Reel {
  return {
    ...clearMarkEditField(reel, 'transitionId'),
    defaultTransitionId: transitionId,
  };
}

/** The original shape starts with whole frames, and the other shapes start filled. */
export function setOutputShape(reel: Reel, outputShape: OutputShape): Reel {
  if (outputShape === 'original') {
    return { ...reel, outputShape, scaleMode: 'fit' };
  }
  const scaleMode = reel.outputShape === 'original' ? 'fill' : reel.scaleMode;
  return { ...reel, outputShape, scaleMode };
}

export function setClipCropPosition(
  reel: Reel,
  clip: Clip,
  { x, y }: CropPosition,
): Reel {
  const cropPosition = { x: clamp(x, 0, 1), y: clamp(y, 0, 1) };
  return editMarks(reel, clip.marks, () => ({ cropPosition }));
}

/** Fitting stores no trim, so a `targetDurationSec` of null undoes it. */
export function setTargetDuration(
  reel: Reel,
  targetDurationSec: TargetDurationSec | null,
): Reel {
  return { ...clearMarkEditField(reel, 'isDurationLocked'), targetDurationSec };
}

/** `clips` is the current playing order, excluded clips included. */
export function moveClip(
  reel: Reel,
  clips: Clip[],
  fromIndex: number,
  toIndex: number,
): Reel {
  const reorderedClips = [...clips];
  const movedClips = reorderedClips.splice(fromIndex, 1);
  reorderedClips.splice(clamp(toIndex, 0, clips.length - 1), 0, ...movedClips);
  return {
    ...reel,
    clipOrder: reorderedClips.flatMap(clip =>
      clip.marks.map(mark => mark.markId),
    ),
  };
}

export function resetClipOrder(reel: Reel): Reel {
  return { ...reel, clipOrder: [] };
}
