import { FakePreviewPlayers } from '../../../test/fakes/FakePreviewPlayers';
import {
  createMarksAt,
  createReelSourceFixture,
} from '../../../test/fixtures/reelSource';
import { createVideoRefFixture } from '../../../test/fixtures/videoRef';

// The third clip shows 15..23 s of a second video, which starts 60 s into the session.
const source = createReelSourceFixture({
  marks: createMarksAt(20, 50, 80),
  videos: [
    createVideoRefFixture({ durationMs: 60_000 }),
    createVideoRefFixture({
      id: 'video-2',
      assetUri: 'videos/second.mp4',
      alignOffsetMs: -60_000,
    }),
  ],
});

function playPastFirstClip(): FakePreviewPlayers {
  const preview = new FakePreviewPlayers(source);
  preview.controller.play();
  preview.advanceTime(9000);
  return preview;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a track that changes its video', () => {
  it('is not ready, and does not seek, before that video has loaded', () => {
    const preview = playPastFirstClip();
    expect(preview.getPlayer(0).isReady).toBe(false);
    expect(preview.seeksMs[0]).toEqual([15_000]);
  });

  it('pre-seeks that video while the other track plays on', () => {
    const preview = playPastFirstClip();
    preview.loadVideo(0);
    expect(preview.seeksMs[0]).toEqual([15_000, 15_000]);
    expect(preview.playingTracks).toEqual([1]);
  });
});
