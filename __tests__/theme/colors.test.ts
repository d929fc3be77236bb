import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import fc from 'fast-check';
import {
  darkColors,
  getTintColor,
  lightColors,
  type ColorName,
} from '../../src/theme/colors';

extend([a11yPlugin]);

const AA_CONTRAST = 4.5;
const surfaces: ColorName[] = ['background', 'surface', 'surfaceVariant'];
const textColors: ColorName[] = [
  'onSurface',
  'onSurfaceVariant',
  'primary',
  'mark',
  'error',
  'success',
  'warning',
];
const colorPairs: [ColorName, ColorName][] = [
  ...surfaces.flatMap(surface =>
    textColors.map((text): [ColorName, ColorName] => [text, surface]),
  ),
  ['onPrimary', 'primary'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['onMark', 'mark'],
  ['onError', 'error'],
  ['onInverseSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

function blendColors(overlayHex: string, backgroundHex: string): string {
  const overlay = colord(overlayHex).toRgb();
  const background = colord(backgroundHex).toRgb();
  const blendChannel = (channel: 'r' | 'g' | 'b') =>
    overlay[channel] * overlay.a + background[channel] * (1 - overlay.a);
  return colord({
    r: blendChannel('r'),
    g: blendChannel('g'),
    b: blendChannel('b'),
  }).toHex();
}

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('%s colors', (_appearance, colors) => {
  it.each(colorPairs)('gives %s on %s AA contrast', (text, surface) => {
    expect(
      colord(colors[text]).contrast(colors[surface]),
    ).toBeGreaterThanOrEqual(AA_CONTRAST);
  });

  it.each(surfaces)(
    'gives onSurface AA contrast on any tag tint over %s',
    surface => {
      fc.assert(
        fc.property(fc.integer({ min: 0, max: 0xffffff }), rgb => {
          const tintColor = getTintColor(
            `#${rgb.toString(16).padStart(6, '0')}`,
          );
          expect(
            colord(colors.onSurface).contrast(
              blendColors(tintColor, colors[surface]),
            ),
          ).toBeGreaterThanOrEqual(AA_CONTRAST);
        }),
      );
    },
  );
});
