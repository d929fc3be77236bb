import { evaluateTransition } from '../../src/reels/buildKeyframes';
import { TRANSITION_IDS, type TransitionId } from '../../src/reels/model';
import {
  evaluateKeyframes,
  evaluateLayers,
  getBackgroundColorHex,
  getSourcePositionMs,
  NEUTRAL_VALUES,
} from '../../src/reels/planQueries';
import type { LayerValues, RenderPlan } from '../../src/reels/RenderPlan';
import { TRANSITIONS } from '../../src/reels/transitions';
import { createReelFixture } from '../../test/fixtures/reel';
import {
  buildSourcePlan,
  createReelSourceFixture,
} from '../../test/fixtures/reelSource';

const FIRST_JOIN_FRAME = 225;
const SECOND_JOIN_FRAME = 450;
const ANIMATED_IDS = TRANSITION_IDS.filter(id => id !== 'cut');

function buildPlan(defaultTransitionId: TransitionId): RenderPlan {
  const reel = createReelFixture({ defaultTransitionId });
  return buildSourcePlan(createReelSourceFixture({ reel }));
}

/** Returns a layer's opacity at the output point (x, y). */
function getCoverage(values: LayerValues, x: number, y: number): number {
  const layerX = (x - 0.5 - values.translateX) / values.scale + 0.5;
  const layerY = (y - 0.5 - values.translateY) / values.scale + 0.5;
  const isInside =
    layerX >= values.maskLeft &&
    layerX < values.maskRight &&
    layerY >= values.maskTop &&
    layerY < values.maskBottom;
  return isInside ? values.opacity : 0;
}

/** Returns, for a grid of points, how much the outgoing and the incoming clip contribute to each. */
function sampleLayerWeights(plan: RenderPlan, frame: number): string[] {
  const layers = evaluateLayers(plan, frame);
  const outgoingIndex = Math.min(...layers.map(layer => layer.clipIndex));
  const coordinates = [0.01, 0.31, 0.51, 0.71, 0.99];
  return coordinates.flatMap(x =>
    coordinates.map(y =>
      layers
        .reduce(
          (weights, { clipIndex, values }) => {
            const coverage = getCoverage(values, x, y);
            return weights.map(
              (weight, index) =>
                weight * (1 - coverage) +
                (index === clipIndex - outgoingIndex ? coverage : 0),
            );
          },
          [0, 0],
        )
        .map(weight => weight.toFixed(4))
        .join(),
    ),
  );
}

describe.each(ANIMATED_IDS)('%s', transitionId => {
  const plan = buildPlan(transitionId);

  it('looks the same in both track orders', () => {
    for (let offset = 0; offset < 15; offset += 1) {
      expect(sampleLayerWeights(plan, SECOND_JOIN_FRAME + offset)).toEqual(
        sampleLayerWeights(plan, FIRST_JOIN_FRAME + offset),
      );
    }
  });

  it('starts with the outgoing clip alone', () => {
    expect(new Set(sampleLayerWeights(plan, FIRST_JOIN_FRAME))).toEqual(
      new Set(['1.0000,0.0000']),
    );
  });

  it('leaves a clip neutral between its joins', () => {
    expect(evaluateLayers(plan, FIRST_JOIN_FRAME + 100)).toMatchObject([
      { clipIndex: 1, values: NEUTRAL_VALUES },
    ]);
  });

  it('crossfades the audio', () => {
    const layers = evaluateLayers(plan, FIRST_JOIN_FRAME + 3);
    expect(layers.map(layer => layer.values.volume)).toEqual([
      expect.closeTo(0.8),
      expect.closeTo(0.2),
    ]);
  });
});

describe('evaluateKeyframes', () => {
  const keyframes = [
    { ...NEUTRAL_VALUES, frame: 10, scale: 2 },
    { ...NEUTRAL_VALUES, frame: 20, scale: 4 },
  ];

  it.each([
    ['holds the first value before it', 0, 2],
    ['interpolates linearly', 12.5, 2.5],
    ['holds the last value after it', 30, 4],
  ])('%s', (_name, frame, expectedScale) => {
    expect(evaluateKeyframes(keyframes, frame).scale).toBe(expectedScale);
  });
});

it('uses the white background only during a fade to white', () => {
  const plan = buildPlan('fadeToWhite');
  expect(
    [224, 225, 239, 240].map(frame => getBackgroundColorHex(plan, frame)),
  ).toEqual(['#000000', '#FFFFFF', '#FFFFFF', '#000000']);
});

it('maps an output frame to a source position', () => {
  const plan = buildPlan('crossfade');
  expect(
    evaluateLayers(plan, 231).map(({ clip }) =>
      getSourcePositionMs(clip, 231, plan.frameRate),
    ),
  ).toEqual([22_700, 45_200]);
});

it('evaluates a transition without a plan', () => {
  expect(evaluateTransition(TRANSITIONS.slideLeft, 0.25)).toMatchObject({
    outgoing: { translateX: -0.25 },
    incoming: { translateX: 0.75 },
  });
});
