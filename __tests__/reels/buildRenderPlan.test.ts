import { readFileSync } from 'node:fs';
import { computeReelDurationMs } from '../../src/reels/clipQueries';
import { deriveClips } from '../../src/reels/deriveClips';
import type { Reel } from '../../src/reels/model';
import { estimateSizeBytes } from '../../src/reels/outputFormat';
import type { RenderPlan } from '../../src/reels/RenderPlan';
import type { VideoRef } from '../../src/videos/model';
import { createRenderPlanCases } from '../../test/fixtures/createRenderPlanCases';
import { createReelFixture } from '../../test/fixtures/reel';
import {
  buildSourcePlan,
  createReelSourceFixture,
} from '../../test/fixtures/reelSource';
import { createVideoRefFixture } from '../../test/fixtures/videoRef';

function buildPlan(
  reel: Partial<Reel> = {},
  ...videos: Partial<VideoRef>[]
): RenderPlan {
  return buildSourcePlan(
    createReelSourceFixture({
      reel: createReelFixture(reel),
      ...(videos.length > 0 && { videos: videos.map(createVideoRefFixture) }),
    }),
  );
}

const FULL_RECT = { x: 0, y: 0, width: 1, height: 1 };

describe('timeline', () => {
  it('alternates tracks and overlaps each join by 0.5 s', () => {
    expect(buildPlan()).toMatchObject({
      frameCount: 690,
      clips: [
        { track: 0, sourceStartMs: 15_000, outputStartFrame: 0 },
        { track: 1, sourceStartMs: 45_000, outputStartFrame: 225 },
        { track: 0, sourceStartMs: 75_000, outputStartFrame: 450 },
      ],
    });
  });

  it('has the duration that computeReelDurationMs reports', () => {
    const { clips } = deriveClips(createReelSourceFixture());
    const { frameCount, frameRate } = buildPlan();
    expect((frameCount / frameRate) * 1000).toBe(computeReelDurationMs(clips));
  });

  it('gives a cut no overlap', () => {
    expect(buildPlan({ defaultTransitionId: 'cut' }).frameCount).toBe(720);
  });

  it('skips excluded clips', () => {
    const plan = buildPlan({
      markEdits: { 'mark-50000': { included: false } },
    });
    expect(plan.clips).toMatchObject([
      { track: 0, sourceStartMs: 15_000 },
      { track: 1, sourceStartMs: 75_000 },
    ]);
  });

  it('rejects a reel without an included clip', () => {
    expect(() => buildPlan({}, { durationMs: 1000 })).toThrow(RangeError);
  });
});

describe('output format', () => {
  it.each([
    ['original', 3840, 2160, 1920, 1080],
    ['original', 2160, 3840, 1080, 1920],
    ['original', 4000, 3000, 1440, 1080],
    ['original', 4096, 1716, 1920, 804],
    ['original', 853, 480, 854, 480],
    ['9:16', 1920, 1080, 1080, 1920],
    ['1:1', 1280, 720, 720, 720],
    ['16:9', 1080, 1920, 1920, 1080],
  ] as const)(
    'shape %s from %dx%d is %dx%d',
    (outputShape, sourceWidth, sourceHeight, width, height) => {
      expect(
        buildPlan(
          { outputShape },
          { width: sourceWidth, height: sourceHeight },
        ),
      ).toMatchObject({ width, height });
    },
  );

  it.each([
    [59.94, 60],
    [50, 30],
  ])('with sources at 60 and %d fps is %d fps', (frameRate, expectedRate) => {
    const plan = buildPlan(
      {},
      { id: 'first', durationMs: 60_000, frameRate: 60 },
      { id: 'second', frameRate },
    );
    expect(plan.frameRate).toBe(expectedRate);
  });

  it('estimates the size from the video and audio bit rates', () => {
    expect(estimateSizeBytes(buildPlan()) / 1e6).toBeCloseTo(23.6, 1);
  });

  it('leaves the audio out of the size of a muted reel', () => {
    expect(
      estimateSizeBytes(buildPlan()) -
        estimateSizeBytes(buildPlan({ isMuted: true })),
    ).toBe(368_000);
  });
});

describe('framing', () => {
  it('crops at the chosen position to fill the frame', () => {
    const plan = buildPlan({
      outputShape: '1:1',
      scaleMode: 'fill',
      markEdits: { 'mark-20000': { cropPosition: { x: 1, y: 0.5 } } },
    });
    expect(plan.clips[0]).toMatchObject({
      sourceCrop: { x: 0.4375, y: 0, width: 0.5625, height: 1 },
      contentRect: FULL_RECT,
    });
  });

  it('letterboxes the whole source to fit the frame', () => {
    const plan = buildPlan({ outputShape: '1:1', scaleMode: 'fit' });
    expect(plan.clips[0]).toMatchObject({
      sourceCrop: FULL_RECT,
      contentRect: { x: 0, y: 0.21875, width: 1, height: 0.5625 },
    });
  });

  it('adds no letterbox for the rounding to even sizes', () => {
    const plan = buildPlan({}, { width: 853, height: 480 });
    expect(plan.clips[0]?.contentRect).toEqual(FULL_RECT);
  });
});

it('matches the cases that the native cores run', () => {
  // Regenerate the file with `npx tsx dev/scripts/generateRenderPlanCases.ts`.
  const storedCases: unknown = JSON.parse(
    readFileSync('test/fixtures/renderPlanCases.json', 'utf8'),
  );
  expect(storedCases).toEqual(createRenderPlanCases());
});
