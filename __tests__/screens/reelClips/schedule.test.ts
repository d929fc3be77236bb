import {
  findClockLimit,
  getDriftCorrection,
  listCues,
  slicePlan,
  type Cue,
} from '../../../src/screens/reelClips/preview/schedule';
import { createReelFixture } from '../../../test/fixtures/reel';
import {
  buildSourcePlan,
  createReelSourceFixture,
} from '../../../test/fixtures/reelSource';

// Clips of 15..23, 45..53 and 75..83 s at 30 fps. The joins span frames 225..240 and 450..465.
const plan = buildSourcePlan(
  createReelSourceFixture({
    reel: createReelFixture({ defaultTransitionId: 'fadeToWhite' }),
  }),
);

describe('listCues', () => {
  it.each([
    [
      'the active clip and the waiting one',
      30,
      [
        [true, 16_000],
        [false, 45_000],
      ],
    ],
    [
      'both clips of a join',
      231,
      [
        [true, 22_700],
        [true, 45_200],
      ],
    ],
    [
      'the third clip once the first has ended',
      240,
      [
        [true, 45_500],
        [false, 75_000],
      ],
    ],
    ['the last clip alone', 600, [[true, 80_000]]],
  ])('cues %s', (_name, frame, expectedCues) => {
    expect(
      listCues(plan, frame).map(cue => [cue.isActive, cue.positionMs]),
    ).toEqual(expectedCues);
  });
});

describe('findClockLimit', () => {
  it('ends just before a clip that is not ready', () => {
    expect(findClockLimit(plan, 30, false)).toBeCloseTo(224.99);
  });

  it('reaches through the join when the next clip is ready', () => {
    expect(findClockLimit(plan, 30, true)).toBeCloseTo(449.99);
  });

  it('ends on the last frame when no clip follows', () => {
    expect(findClockLimit(plan, 600, false)).toBe(689);
  });
});

describe('slicePlan', () => {
  it('keeps only the cued clips and their backgrounds', () => {
    const { clips, backgrounds } = slicePlan(plan, listCues(plan, 30));
    expect(clips).toEqual(plan.clips.slice(0, 2));
    expect(backgrounds).toEqual([
      { startFrame: 225, frameCount: 15, colorHex: '#FFFFFF' },
    ]);
  });
});

describe('getDriftCorrection', () => {
  const cue = listCues(plan, 90)[0] as Cue;

  it.each([
    [17_950, { type: 'none' }],
    [17_500, { type: 'moveClock', frame: 75 }],
    [18_500, { type: 'moveClock', frame: 105 }],
    [60_000, { type: 'seekPlayer' }],
  ])(
    'answers a player at %i ms, expected at 18000 ms, with %j',
    (positionMs, expectedCorrection) => {
      expect(getDriftCorrection(cue, positionMs, 30)).toEqual(
        expectedCorrection,
      );
    },
  );
});
