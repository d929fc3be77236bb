import { computeOptionWidth } from '../../../src/screens/reelClips/sheets/transitionGrid';

const SHORT_AREA = { width: 336, height: 320 };

it('uses three columns in a tall area', () => {
  expect(computeOptionWidth({ width: 336, height: 540 }, 64)).toBe(112);
});

it('uses four columns in a short area', () => {
  expect(computeOptionWidth(SHORT_AREA, 64)).toBe(84);
});

it.each([
  { widestWordWidth: 96, expectedWidth: 112 },
  { widestWordWidth: 128, expectedWidth: 168 },
])(
  'widens the options for a word of $widestWordWidth dp',
  ({ widestWordWidth, expectedWidth }) => {
    expect(computeOptionWidth(SHORT_AREA, widestWordWidth)).toBe(expectedWidth);
  },
);
