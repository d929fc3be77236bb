import {
  computeExportFraction,
  estimateRemainingMs,
} from '../../src/reels/exportProgress';
import { createReelOutputFixture } from '../../test/fixtures/reel';

it('weights each file by its duration', () => {
  const outputs = [
    createReelOutputFixture({ path: 'first', durationMs: 10_000 }),
    createReelOutputFixture({ path: 'second', durationMs: 30_000 }),
  ];
  expect(
    computeExportFraction(
      { outputs, outputUris: ['first'] },
      { path: 'second', fraction: 0.5 },
    ),
  ).toBe(0.625);
});

it.each([
  ['extrapolates the speed since the first sample', 0.75, 4000, 4000],
  ['gives no estimate in the first second', 0.75, 999, null],
  ['gives no estimate without progress', 0.5, 4000, null],
])('%s', (_name, fraction, timeMs, expectedMs) => {
  expect(
    estimateRemainingMs({ fraction: 0.5, timeMs: 0 }, { fraction, timeMs }),
  ).toBe(expectedMs);
});
