import {
  createTimeline,
  selectAlignedVideos,
  selectDefaultOriginVideo,
} from '../../src/exports/timeline';
import { DEFAULT_SETTINGS } from '../../src/settings/model';
import {
  createExportSourceFixture,
  createGoalMark,
  createVideoAt,
} from '../../test/fixtures/exportSource';
import {
  createSessionFixture,
  createTagFixture,
  SESSION_STARTED_AT,
} from '../../test/fixtures/records';
import { createMarksAt } from '../../test/fixtures/reelSource';

describe('createTimeline', () => {
  it('positions marks in the origin video, with its alignment offset', () => {
    const source = createExportSourceFixture({
      marks: createMarksAt(80),
      originVideo: createVideoAt(60_000, { alignOffsetMs: 1500 }),
    });
    expect(createTimeline(source).marks).toMatchObject([
      { positionMs: 21_500, inMs: 16_500, outMs: 24_500 },
    ]);
  });

  it('takes the window from the tag, then from Settings', () => {
    const source = createExportSourceFixture({
      marks: [createGoalMark(20_000)],
      tags: [createTagFixture({ preSec: 12 })],
      settings: { ...DEFAULT_SETTINGS, postSec: 7 },
    });
    expect(createTimeline(source).marks).toMatchObject([
      { inMs: 8000, outMs: 27_000 },
    ]);
  });

  it.each([
    ['is still recording', null],
    ['ended before the mark', SESSION_STARTED_AT],
  ])('keeps the last mark of a session that %s', (_description, endedAt) => {
    const source = createExportSourceFixture({
      session: createSessionFixture({ endedAt }),
      marks: createMarksAt(300),
    });
    expect(createTimeline(source).marks).toMatchObject([
      { positionMs: 300_000 },
    ]);
  });
});

describe('selectAlignedVideos', () => {
  it('drops an unconfirmed video', () => {
    const video = createVideoAt(0, { alignmentState: 'unconfirmed' });
    expect(selectAlignedVideos([video], SESSION_STARTED_AT)).toEqual([]);
  });

  it('sorts by aligned start time', () => {
    const earlier = createVideoAt(20_000, { alignOffsetMs: 15_000 });
    const later = createVideoAt(10_000);
    expect(selectAlignedVideos([later, earlier], SESSION_STARTED_AT)).toEqual([
      earlier,
      later,
    ]);
  });
});

describe('selectDefaultOriginVideo', () => {
  const videos = [createVideoAt(0), createVideoAt(600_000)];

  it('selects the video that holds the most marks', () => {
    const source = createExportSourceFixture({
      videos,
      marks: createMarksAt(20, 620, 650),
    });
    expect(selectDefaultOriginVideo(source)).toBe(videos[1]);
  });

  it('returns null when no video holds a mark', () => {
    const source = createExportSourceFixture({
      videos,
      marks: createMarksAt(300),
    });
    expect(selectDefaultOriginVideo(source)).toBeNull();
  });
});
