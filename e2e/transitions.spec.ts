import { expect, test, type Page } from '@playwright/test';
import { build, type Rolldown } from 'vite';
import { TRANSITION_IDS, type TransitionId } from '../src/reels/model';
import type { RenderPlan } from '../src/reels/RenderPlan';
import { createReelFixture } from '../test/fixtures/reel';
import {
  buildSourcePlan,
  createMarksAt,
  createReelSourceFixture,
} from '../test/fixtures/reelSource';
import { createVideoRefFixture } from '../test/fixtures/videoRef';
import { decodeFrames } from './support/decodeFrames';
import type * as EncoderPage from './transitions/encoderPage';
import {
  COLOR_DURATION_SEC,
  SOURCE_COLORS,
  SOURCE_HEIGHT,
  SOURCE_WIDTH,
} from './transitions/source';

declare const encoderPage: typeof EncoderPage;

/** A normalized point, and how much of each color it shows. The remainder is black. */
interface ExpectedPoint {
  x: number;
  y?: number;
  outgoing?: number;
  incoming?: number;
  white?: number;
}

const CHANNEL_TOLERANCE = 20;
/** The frame before the midpoint of a 15-frame join is 7/15 through it. */
const MIDPOINT_FRAME_OFFSET = 7;
const DISSOLVED = { outgoing: 8 / 15, incoming: 7 / 15 };
/** Just outside the stripe, and inside it once it is scaled by about 1.5. */
const BESIDE_STRIPE_X = 0.625;

const expectedPointsById: Record<TransitionId, ExpectedPoint[]> = {
  cut: [{ x: 0.2, incoming: 1 }],
  crossfade: [{ x: BESIDE_STRIPE_X, ...DISSOLVED }, { x: 0.5 }],
  fadeToBlack: [{ x: 0.2 }, { x: 0.5 }],
  fadeToWhite: [
    { x: 0.2, white: 1 },
    { x: 0.5, white: 1 },
  ],
  slideLeft: [{ x: 0.05 }, { x: 0.3, outgoing: 1 }, { x: 0.7, incoming: 1 }],
  slideRight: [{ x: 0.3, incoming: 1 }, { x: 0.7, outgoing: 1 }, { x: 0.95 }],
  slideUp: [
    { x: 0.2, y: 0.25, outgoing: 1 },
    { x: 0.2, y: 0.75, incoming: 1 },
  ],
  slideDown: [
    { x: 0.2, y: 0.25, incoming: 1 },
    { x: 0.2, y: 0.75, outgoing: 1 },
  ],
  zoomIn: [
    { x: 0.2, ...DISSOLVED },
    { x: BESIDE_STRIPE_X, incoming: DISSOLVED.incoming },
  ],
  zoomOut: [
    { x: 0.2, ...DISSOLVED },
    { x: BESIDE_STRIPE_X, outgoing: DISSOLVED.outgoing },
  ],
  wipe: [{ x: 0.05, incoming: 1 }, { x: 0.5 }, { x: 0.95, outgoing: 1 }],
  blur: [
    { x: 0, y: 0, ...DISSOLVED },
    {
      x: 0.6,
      outgoing: DISSOLVED.outgoing / 2,
      incoming: DISSOLVED.incoming / 2,
    },
  ],
};

let encoderScript: string;

test.beforeAll(async () => {
  const [bundle] = (await build({
    configFile: false,
    logLevel: 'error',
    build: {
      write: false,
      minify: false,
      lib: {
        entry: 'e2e/transitions/encoderPage.ts',
        name: 'encoderPage',
        formats: ['iife'],
      },
    },
  })) as [Rolldown.RolldownOutput];
  encoderScript = bundle.output[0].code;
});

/** Three clips, one of each color. The incoming clip is on track 1 in the first join, and on track 0 in the second. */
function buildPlan(defaultTransitionId: TransitionId): RenderPlan {
  return buildSourcePlan(
    createReelSourceFixture({
      reel: createReelFixture({ preSec: 1, postSec: 1, defaultTransitionId }),
      marks: createMarksAt(
        ...SOURCE_COLORS.map((_, index) => (index + 0.5) * COLOR_DURATION_SEC),
      ),
      videos: [
        createVideoRefFixture({ width: SOURCE_WIDTH, height: SOURCE_HEIGHT }),
      ],
    }),
  );
}

async function encodePlan(page: Page, plan: RenderPlan): Promise<Buffer> {
  // WebCodecs needs the preview's secure origin, but not the app.
  await page.route('**/blank', route => route.fulfill({ body: '' }));
  await page.goto('/blank');
  await page.addScriptTag({ content: encoderScript });
  const base64 = await page.evaluate(
    renderPlan => encoderPage.encodeTestVideo(renderPlan),
    plan,
  );
  return Buffer.from(base64, 'base64');
}

function computeExpectedChannel(
  { outgoing = 0, incoming = 0, white = 0 }: ExpectedPoint,
  joinIndex: number,
  channel: number,
): number {
  return (
    outgoing * (SOURCE_COLORS[joinIndex]?.[channel] ?? NaN) +
    incoming * (SOURCE_COLORS[joinIndex + 1]?.[channel] ?? NaN) +
    white * 255
  );
}

for (const transitionId of TRANSITION_IDS) {
  test(`${transitionId} has the expected pixels at the midpoint, in both track orders`, async ({
    page,
  }) => {
    const plan = buildPlan(transitionId);
    const points = expectedPointsById[transitionId];
    const frameOffset = transitionId === 'cut' ? 0 : MIDPOINT_FRAME_OFFSET;

    const { frames } = await decodeFrames(
      page,
      await encodePlan(page, plan),
      plan.clips
        .slice(1)
        .map(
          clip => (clip.outputStartFrame + frameOffset + 0.5) / plan.frameRate,
        ),
      points.map(({ x, y = 0.5 }) => [x * plan.width, y * plan.height]),
    );

    for (const joinIndex of [0, 1]) {
      points.forEach((point, pointIndex) => {
        const color = frames[joinIndex]?.[pointIndex];
        const errors = [0, 1, 2].map(channel =>
          Math.abs(
            (color?.[channel] ?? NaN) -
              computeExpectedChannel(point, joinIndex, channel),
          ),
        );
        expect(
          Math.max(...errors),
          `join ${joinIndex} shows rgb(${String(color)}) at ${JSON.stringify(point)}`,
        ).toBeLessThanOrEqual(CHANNEL_TOLERANCE);
      });
    }
  });
}
