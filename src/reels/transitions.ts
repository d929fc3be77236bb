import type { TransitionId } from './model';
import type { LayerValues } from './RenderPlan';

export const DEFAULT_BACKGROUND_COLOR_HEX = '#000000';

/** Values that are left out are neutral. `progress` runs from 0 to 1 over the join. */
type TransitionKeyframe = Partial<LayerValues> & { progress: number };

export interface Transition {
  durationMs: number;
  backgroundColorHex: string;
  /** Starts with neutral values. */
  outgoing: TransitionKeyframe[];
  /** Ends with neutral values. */
  incoming: TransitionKeyframe[];
  /**
   * Values that stay neutral for the clip on the lower track. The upper clip alone then
   * reveals or covers it, so the background never shows and both track orders look the same.
   */
  upperTrackOnly: (keyof LayerValues)[];
}
export type TransitionTable = Record<TransitionId, Transition>;

const TRANSITION_DURATION_MS = 500;
const ZOOM_SCALE = 2;
const PEAK_BLUR_RADIUS = 0.03;

/** Animates the outgoing clip from neutral to `exitValues`, and the incoming one from `entryValues`. */
function createTransition(
  exitValues: Partial<LayerValues>,
  entryValues: Partial<LayerValues>,
  upperTrackOnly: Transition['upperTrackOnly'] = [],
): Transition {
  return {
    durationMs: TRANSITION_DURATION_MS,
    backgroundColorHex: DEFAULT_BACKGROUND_COLOR_HEX,
    outgoing: [{ progress: 0 }, { progress: 1, ...exitValues }],
    incoming: [{ progress: 0, ...entryValues }, { progress: 1 }],
    upperTrackOnly,
  };
}

function createDissolve(
  exitValues: Partial<LayerValues>,
  entryValues: Partial<LayerValues>,
): Transition {
  return createTransition(
    { ...exitValues, opacity: 0 },
    { ...entryValues, opacity: 0 },
    ['opacity'],
  );
}

// The color holds from 0.45 to 0.55, because the midpoint of 15 frames falls between two of them.
function createFade(backgroundColorHex: string): Transition {
  return {
    ...createTransition({}, {}),
    backgroundColorHex,
    outgoing: [
      { progress: 0 },
      { progress: 0.45, opacity: 0 },
      { progress: 1, opacity: 0 },
    ],
    incoming: [
      { progress: 0, opacity: 0 },
      { progress: 0.55, opacity: 0 },
      { progress: 1 },
    ],
  };
}

export const TRANSITIONS: TransitionTable = {
  cut: { ...createTransition({}, {}), durationMs: 0 },
  crossfade: createDissolve({}, {}),
  fadeToBlack: createFade('#000000'),
  fadeToWhite: createFade('#FFFFFF'),
  slideLeft: createTransition({ translateX: -1 }, { translateX: 1 }),
  slideRight: createTransition({ translateX: 1 }, { translateX: -1 }),
  slideUp: createTransition({ translateY: -1 }, { translateY: 1 }),
  slideDown: createTransition({ translateY: 1 }, { translateY: -1 }),
  zoomIn: createDissolve({ scale: ZOOM_SCALE }, {}),
  zoomOut: createDissolve({}, { scale: ZOOM_SCALE }),
  wipe: createTransition({ maskLeft: 1 }, { maskRight: 0 }, [
    'maskLeft',
    'maskRight',
  ]),
  blur: {
    ...createDissolve({}, {}),
    outgoing: [
      { progress: 0 },
      { progress: 0.5, opacity: 0.5, blurRadius: PEAK_BLUR_RADIUS },
      { progress: 1, opacity: 0, blurRadius: PEAK_BLUR_RADIUS },
    ],
    incoming: [
      { progress: 0, opacity: 0, blurRadius: PEAK_BLUR_RADIUS },
      { progress: 0.5, opacity: 0.5, blurRadius: PEAK_BLUR_RADIUS },
      { progress: 1 },
    ],
  },
};
