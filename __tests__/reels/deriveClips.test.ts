import { deriveClips, deriveClipsByTag } from '../../src/reels/deriveClips';
import {
  createMarkFixture,
  createTagFixture,
  getTimestampAt,
} from '../../test/fixtures/records';
import { createReelFixture } from '../../test/fixtures/reel';
import {
  createMarksAt,
  createReelSourceFixture as createSource,
  deriveRangesSec,
  getClipAt,
  getRangesSec,
  nudgeVideos,
} from '../../test/fixtures/reelSource';
import { createVideoRefFixture } from '../../test/fixtures/videoRef';

const goalTag = createTagFixture({ id: 'goal', order: 1 });
const saveTag = createTagFixture({ id: 'save', name: 'Save', order: 0 });

describe('clip windows', () => {
  it.each([
    ['runs from preSec before to postSec after the mark', 20, [15, 23]],
    ['clamps inMs to 0', 2, [0, 5]],
    ['clamps outMs to the video duration', 119, [114, 120]],
  ])('%s', (_name, markSec, expectedRange) => {
    const source = createSource({ marks: createMarksAt(markSec) });
    expect(deriveRangesSec(source)).toEqual([expectedRange]);
  });

  it.each([
    [20, [19.5, 20.5]],
    [0, [0, 1]],
    [120, [119, 120]],
  ])('lasts 1 s at %d s when preSec and postSec are 0', (markSec, range) => {
    const reel = createReelFixture({ preSec: 0, postSec: 0 });
    const source = createSource({ reel, marks: createMarksAt(markSec) });
    expect(deriveRangesSec(source)).toEqual([range]);
  });

  it('moves later with a positive alignOffsetMs', () => {
    const source = createSource({ marks: createMarksAt(20) });
    expect(deriveRangesSec(nudgeVideos(source, 1000))).toEqual([[16, 24]]);
  });

  it.each([
    ['from createdAt', getTimestampAt(10_000), [5, 13]],
    ['from the session start when createdAt is null', null, [15, 23]],
  ])('measures the position %s', (_name, createdAt, expectedRange) => {
    const videos = [createVideoRefFixture({ createdAt })];
    const source = createSource({ marks: createMarksAt(20), videos });
    expect(deriveRangesSec(source)).toEqual([expectedRange]);
  });

  it("prefers a tag's preSec to the reel's, and keeps the reel's postSec", () => {
    const source = createSource({
      marks: [createMarkFixture({ tagId: 'goal' })],
      tags: [{ ...goalTag, preSec: 12 }],
    });
    expect(deriveRangesSec(source)).toEqual([[8, 23]]);
  });
});

describe('coverage', () => {
  const videos = [
    createVideoRefFixture({ id: 'first', durationMs: 61_000 }),
    createVideoRefFixture({ id: 'second', createdAt: getTimestampAt(54_000) }),
  ];

  it('lists marks outside every video and gives them no clip', () => {
    const marks = createMarksAt(5, 20, 130.001);
    const { clips, uncoveredMarks } = deriveClips(
      createSource({
        marks,
        videos: [createVideoRefFixture({ createdAt: getTimestampAt(10_000) })],
      }),
    );
    expect(clips.map(clip => clip.markId)).toEqual(['mark-20000']);
    expect(uncoveredMarks).toEqual([marks[0], marks[2]]);
  });

  it.each([
    [55, 'first'],
    [60, 'second'],
  ])('takes a mark at %d s from the %s video only', (markSec, expectedId) => {
    const source = createSource({ marks: createMarksAt(markSec), videos });
    expect(deriveClips(source).clips.map(clip => clip.videoRefId)).toEqual([
      expectedId,
    ]);
  });

  it('does not merge windows of different videos', () => {
    const source = createSource({ marks: createMarksAt(55, 60), videos });
    expect(deriveRangesSec(source)).toEqual([
      [50, 58],
      [1, 9],
    ]);
  });
});

describe('merging', () => {
  it.each([
    ['merges overlapping windows', 24, [[15, 27]]],
    ['merges touching windows', 28, [[15, 31]]],
    [
      'keeps windows that are 1 ms apart',
      28.001,
      [
        [15, 23],
        [23.001, 31.001],
      ],
    ],
  ])('%s', (_name, secondMarkSec, expectedRanges) => {
    const source = createSource({ marks: createMarksAt(20, secondMarkSec) });
    expect(deriveRangesSec(source)).toEqual(expectedRanges);
  });

  it('names the earliest mark even when a later window starts first', () => {
    const clip = getClipAt(
      createSource({
        marks: [
          createMarkFixture({ offsetMs: 20_000 }),
          createMarkFixture({ offsetMs: 30_000, tagId: 'goal' }),
        ],
        tags: [{ ...goalTag, preSec: 20 }],
      }),
      0,
    );
    expect(clip).toMatchObject({
      markId: 'mark-20000',
      inMs: 10_000,
      marks: [{ markId: 'mark-20000' }, { markId: 'mark-30000' }],
    });
  });
});

describe('deriveClipsByTag', () => {
  const source = createSource({
    marks: [
      createMarkFixture({ offsetMs: 20_000, tagId: 'goal' }),
      createMarkFixture({ offsetMs: 22_000 }),
      createMarkFixture({ offsetMs: 24_000, tagId: 'save' }),
    ],
    tags: [goalTag, saveTag],
  });

  it('orders the groups by tag, with untagged clips last', () => {
    expect(deriveClipsByTag(source).map(([clip]) => clip?.tagId)).toEqual([
      'save',
      'goal',
      null,
    ]);
  });

  it('merges only within a tag', () => {
    expect(deriveClipsByTag(source).map(getRangesSec)).toEqual([
      [[19, 27]],
      [[15, 23]],
      [[17, 25]],
    ]);
  });

  it('omits a tag whose marks are all excluded', () => {
    const reel = createReelFixture({
      markEdits: { 'mark-20000': { included: false } },
    });
    expect(
      deriveClipsByTag({ ...source, reel }).map(([clip]) => clip?.tagId),
    ).toEqual(['save', null]);
  });
});
