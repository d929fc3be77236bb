import { computeReelDurationMs } from '../../src/reels/clipQueries';
import type { ReelSource } from '../../src/reels/clipWindows';
import { deriveClips } from '../../src/reels/deriveClips';
import {
  setClipIncluded,
  setTargetDuration,
  trimClip,
} from '../../src/reels/edits';
import { createReelFixture } from '../../test/fixtures/reel';
import {
  buildSourcePlan,
  createMarksAt,
  createReelSourceFixture,
  deriveRangesSec,
  editClipAt,
  getClipAt,
} from '../../test/fixtures/reelSource';

function createFittedSource(...marksSec: number[]): ReelSource {
  return createReelSourceFixture({
    reel: createReelFixture({ targetDurationSec: 15 }),
    marks: createMarksAt(...marksSec),
  });
}

function excludeClipAt(source: ReelSource, index: number): ReelSource {
  return editClipAt(source, index, (reel, clip) =>
    setClipIncluded(reel, clip, false),
  );
}

const ELEVEN_MARKS_SEC = [10, 20, 30, 40, 50, 60, 70, 80, 90, 100, 110];

describe('fitting to a duration', () => {
  it('gives a plan of exactly the target duration', () => {
    expect(buildSourcePlan(createFittedSource(20, 50, 80)).frameCount).toBe(
      450,
    );
  });

  it('shortens both sides of a mark in proportion', () => {
    expect(deriveRangesSec(createFittedSource(20, 40, 60, 80))[0]).toEqual([
      17.438, 21.538,
    ]);
  });

  it('never lengthens a reel that already fits', () => {
    expect(deriveRangesSec(createFittedSource(20))).toEqual([[15, 23]]);
  });

  it('keeps every mark of a merged clip', () => {
    const clip = getClipAt(createFittedSource(20, 27, 60, 80, 100), 0);
    expect(clip.inMs).toBeLessThan(20_000);
    expect(clip.outMs).toBeGreaterThan(27_000);
  });

  it('leaves an excluded clip as it is', () => {
    const source = excludeClipAt(createFittedSource(20, 50, 80), 0);
    expect(deriveRangesSec(source)[0]).toEqual([15, 23]);
  });

  it('is undone by a target of null', () => {
    const source = createFittedSource(20, 50, 80);
    const reel = setTargetDuration(source.reel, null);
    expect(deriveRangesSec({ ...source, reel })).toEqual(
      deriveRangesSec(createReelSourceFixture()),
    );
  });

  it('honors a later trim and refits the other clips', () => {
    const source = editClipAt(createFittedSource(20, 50, 80), 0, (reel, clip) =>
      trimClip(reel, clip, { inMs: 14_000, outMs: 23_000 }),
    );
    expect(deriveRangesSec(source)[0]).toEqual([14, 23]);
    expect(computeReelDurationMs(deriveClips(source).clips)).toBe(15_000);
  });
});

describe('when the clips cannot fit', () => {
  const source = createFittedSource(...ELEVEN_MARKS_SEC);

  it('stops at 2 s a clip', () => {
    const { clips } = deriveClips(source);
    expect(new Set(clips.map(clip => clip.outMs - clip.inMs))).toEqual(
      new Set([2000]),
    );
  });

  it('counts the clips to exclude', () => {
    // Nine clips of 2 s with eight crossfades last 14 s, and ten last 15.5 s.
    expect(deriveClips(source).excessClipCount).toBe(2);
  });

  it('fits once that many are excluded', () => {
    const { clips, excessClipCount } = deriveClips(
      excludeClipAt(excludeClipAt(source, 0), 1),
    );
    expect(excessClipCount).toBe(0);
    expect(computeReelDurationMs(clips)).toBe(15_000);
  });
});
