export const SAMPLE_WIDTH = 1280;
export const SAMPLE_HEIGHT = 720;
export const SAMPLE_FRAME_RATE = 30;
export const SAMPLE_DURATION_SEC = 120;

/** The capture date stored in the file. The preview overwrites it with a string of equal length. */
export const PLACEHOLDER_CAPTURE_DATE = '2000-01-01T00:00:00.000+0000';

interface SampleEvent {
  timeSec: number;
  tagName: string;
  note: string;
  /** Pitch position of the ball at `timeSec`, in 0..1. The goal is at x = 1. */
  ballPosition: [x: number, y: number];
}

export const SAMPLE_EVENTS: SampleEvent[] = [
  {
    timeSec: 20,
    tagName: 'Goal',
    note: 'Left foot, top corner',
    ballPosition: [1.02, 0.42],
  },
  {
    timeSec: 35,
    tagName: 'Skill',
    note: 'Nutmeg on the wing',
    ballPosition: [0.45, 0.85],
  },
  { timeSec: 50, tagName: 'Save', note: '', ballPosition: [0.95, 0.5] },
  {
    timeSec: 65,
    tagName: 'Mistake',
    note: 'Pass out of play',
    ballPosition: [0.3, -0.04],
  },
  {
    timeSec: 80,
    tagName: 'Goal',
    note: 'Header from a cross',
    ballPosition: [1.02, 0.55],
  },
  { timeSec: 102, tagName: 'Save', note: '', ballPosition: [0.95, 0.45] },
];

/** A row of lamps under the scoreboard that shows the frame index in binary, low bit first. */
export const FRAME_COUNTER = { x: 544, y: 96, cellSize: 16, bitCount: 12 };
