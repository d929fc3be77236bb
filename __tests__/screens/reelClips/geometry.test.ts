import { buildClipBarPaths } from '../../../src/screens/reelClips/clipBarPaths';
import { dragCrop } from '../../../src/screens/reelClips/cropGeometry';
import {
  getFilmstripRange,
  moveEdge,
} from '../../../src/screens/reelClips/list/trimRanges';
import {
  buildSourcePlan,
  createMarksAt,
  createReelSourceFixture,
} from '../../../test/fixtures/reelSource';
import { createVideoRefFixture } from '../../../test/fixtures/videoRef';

const clip = { inMs: 15_000, outMs: 23_000 };
const bounds = { inMs: 11_000, outMs: 27_000 };

describe('moveEdge', () => {
  it('rounds the movement to a tenth of a second', () => {
    expect(moveEdge(clip, 'inMs', -1234, bounds)).toEqual({
      inMs: 13_800,
      outMs: 23_000,
    });
  });

  it('extends no further than the bounds', () => {
    expect(moveEdge(clip, 'outMs', 60_000, bounds).outMs).toBe(27_000);
  });

  it('leaves the clip at least 1 s', () => {
    expect(moveEdge(clip, 'inMs', 60_000, bounds).inMs).toBe(22_000);
  });
});

describe('getFilmstripRange', () => {
  it('reaches beyond the clip, within the video', () => {
    expect(getFilmstripRange(clip, 25_000)).toEqual({
      inMs: 11_000,
      outMs: 25_000,
    });
  });

  it('stays while both handles have room', () => {
    expect(getFilmstripRange({ ...clip, inMs: 13_000 }, 120_000, bounds)).toBe(
      bounds,
    );
  });

  it('widens when a handle reaches its end', () => {
    expect(
      getFilmstripRange({ ...clip, inMs: 11_000 }, 120_000, bounds).inMs,
    ).toBe(5000);
  });
});

describe('dragCrop', () => {
  const center = { x: 0.5, y: 0.5 };
  const outputSize = { width: 100, height: 200 };

  it('moves the crop against the finger, so that the picture follows it', () => {
    const sourceCrop = { x: 0.375, y: 0, width: 0.25, height: 1 };
    expect(dragCrop(center, sourceCrop, outputSize, { x: -75, y: 40 })).toEqual(
      { x: 0.75, y: 0.5 },
    );
  });

  it('stops at the edge of the source', () => {
    const sourceCrop = { x: 0, y: 0.25, width: 1, height: 0.5 };
    expect(dragCrop(center, sourceCrop, outputSize, { x: 0, y: 900 })).toEqual({
      x: 0.5,
      y: 0,
    });
  });
});

describe('buildClipBarPaths', () => {
  const countSegments = (path = '') => path.split('M').length - 1;

  it('draws a segment per clip in the path of its color', () => {
    const plan = buildSourcePlan(createReelSourceFixture());
    const paths = buildClipBarPaths(plan, 300, clipIndex =>
      clipIndex === 1 ? 'blue' : 'green',
    );
    expect([
      countSegments(paths.get('green')),
      countSegments(paths.get('blue')),
    ]).toEqual([2, 1]);
  });

  it('draws 2,000 clips with a segment per 3 px', () => {
    const plan = buildSourcePlan(
      createReelSourceFixture({
        marks: createMarksAt(
          ...Array.from({ length: 2000 }, (_, index) => 10 + index * 10),
        ),
        videos: [createVideoRefFixture({ durationMs: 21_000_000 })],
      }),
    );
    expect(
      countSegments(buildClipBarPaths(plan, 300, () => 'green').get('green')),
    ).toBe(100);
  });
});
