import type { ReelSource } from '../../src/reels/clipWindows';
import { deriveClips, deriveClipsByTag } from '../../src/reels/deriveClips';
import {
  moveClip,
  resetClipOrder,
  resetClipTrim,
  setAllTransitions,
  setClipCropPosition,
  setClipIncluded,
  setClipTransition,
  setOutputShape,
  setReelFields,
  setTagIncluded,
  trimClip,
} from '../../src/reels/edits';
import type { Clip } from '../../src/reels/model';
import {
  createMarkFixture,
  createTagFixture,
} from '../../test/fixtures/records';
import { createReelFixture } from '../../test/fixtures/reel';
import {
  createMarksAt,
  createReelSourceFixture as createSource,
  deriveRangesSec,
  editClipAt,
  getClipAt,
  getRangesSec,
  nudgeVideos,
} from '../../test/fixtures/reelSource';

const singleMarkSource = createSource({ marks: createMarksAt(20) });
const mergedSource = createSource({
  marks: [
    createMarkFixture({ offsetMs: 20_000, tagId: 'tag-goal' }),
    createMarkFixture({ offsetMs: 26_000 }),
  ],
  tags: [createTagFixture()],
});

function trimFirstClip(
  source: ReelSource,
  inMs: number,
  outMs: number,
): ReelSource {
  return editClipAt(source, 0, (reel, clip) =>
    trimClip(reel, clip, { inMs, outMs }),
  );
}

function listClipField(source: ReelSource, field: keyof Clip): unknown[] {
  return deriveClips(source).clips.map(clip => clip[field]);
}

describe('inclusion', () => {
  it('excludes every mark of a merged clip', () => {
    const source = editClipAt(mergedSource, 0, (reel, clip) =>
      setClipIncluded(reel, clip, false),
    );
    expect(listClipField(source, 'included')).toEqual([false]);
  });

  it("splits an excluded tag's mark from the clip that it was merged into", () => {
    const { reel, marks } = mergedSource;
    const { clips } = deriveClips({
      ...mergedSource,
      reel: setTagIncluded(reel, marks, 'tag-goal', false),
    });
    expect(clips).toMatchObject([
      { inMs: 15_000, outMs: 23_000, included: false },
      { inMs: 21_000, outMs: 29_000, included: true },
    ]);
  });
});

describe('trimClip', () => {
  it.each([
    ['shortens a clip', 18_000, 21_000, [18, 21]],
    ['extends a clip', 5000, 40_000, [5, 40]],
    ['keeps at least 1 s', 20_000, 20_200, [19.6, 20.6]],
    ['stays inside the video', -5000, 500_000, [0, 120]],
  ])('%s', (_name, inMs, outMs, expectedRange) => {
    const source = trimFirstClip(singleMarkSource, inMs, outMs);
    expect(deriveRangesSec(source)).toEqual([expectedRange]);
  });

  it('keeps the trim relative to the mark after a nudge', () => {
    const source = trimFirstClip(singleMarkSource, 18_000, 21_000);
    expect(deriveRangesSec(nudgeVideos(source, 1000))).toEqual([[19, 22]]);
  });

  it('leaves an untouched edge following postSec', () => {
    const source = editClipAt(
      trimFirstClip(singleMarkSource, 18_000, 23_000),
      0,
      reel => setReelFields(reel, { postSec: 10 }),
    );
    expect(deriveRangesSec(source)).toEqual([[18, 30]]);
  });

  it('merges a clip that is extended into the next one', () => {
    const source = trimFirstClip(createSource(), 15_000, 46_000);
    expect(deriveRangesSec(source)[0]).toEqual([15, 53]);
  });

  it("applies a merged clip's trim to each tag's clips", () => {
    const source = trimFirstClip(mergedSource, 17_000, 31_000);
    expect(deriveClipsByTag(source).map(getRangesSec)).toEqual([
      [[17, 23]],
      [[21, 31]],
    ]);
  });

  it('is undone by resetClipTrim', () => {
    const source = trimFirstClip(singleMarkSource, 18_000, 21_000);
    expect(deriveRangesSec(editClipAt(source, 0, resetClipTrim))).toEqual([
      [15, 23],
    ]);
  });
});

describe('transitions', () => {
  const source = editClipAt(createSource(), 1, (reel, clip) =>
    setClipTransition(reel, clip, 'wipe'),
  );

  it('changes one join and leaves the others a crossfade', () => {
    expect(listClipField(source, 'transitionId')).toEqual([
      'crossfade',
      'wipe',
      'crossfade',
    ]);
  });

  it('replaces earlier choices when applied to all', () => {
    const reel = setAllTransitions(source.reel, 'blur');
    expect(listClipField({ ...source, reel }, 'transitionId')).toEqual([
      'blur',
      'blur',
      'blur',
    ]);
  });
});

describe('framing', () => {
  it.each([
    ['original', 'fit', '9:16', 'fill'],
    ['9:16', 'fit', '1:1', 'fit'],
    ['9:16', 'fill', 'original', 'fit'],
  ] as const)(
    'from %s with %s, %s uses %s',
    (outputShape, scaleMode, newShape, expectedMode) => {
      const reel = createReelFixture({ outputShape, scaleMode });
      expect(setOutputShape(reel, newShape).scaleMode).toBe(expectedMode);
    },
  );

  it('clamps a crop position to 0..1', () => {
    const source = editClipAt(singleMarkSource, 0, (reel, clip) =>
      setClipCropPosition(reel, clip, { x: 1.4, y: -0.2 }),
    );
    expect(getClipAt(source, 0).cropPosition).toEqual({ x: 1, y: 0 });
  });
});

describe('moveClip', () => {
  const { clips } = deriveClips(createSource());
  const reel = moveClip(createReelFixture(), clips, 2, 0);

  function listMarkPositionsSec(source: ReelSource): number[] {
    return deriveClips(source).clips.map(
      clip => clip.marks[0].positionMs / 1000,
    );
  }

  it('changes the playing order', () => {
    expect(listMarkPositionsSec(createSource({ reel }))).toEqual([80, 20, 50]);
  });

  it('puts a mark added later after the clip that precedes it in time', () => {
    const source = createSource({ reel, marks: createMarksAt(20, 35, 50, 80) });
    expect(listMarkPositionsSec(source)).toEqual([80, 20, 35, 50]);
  });

  it('is undone by resetClipOrder', () => {
    const source = createSource({ reel: resetClipOrder(reel) });
    expect(listMarkPositionsSec(source)).toEqual([20, 50, 80]);
  });
});
