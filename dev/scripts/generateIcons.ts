// Writes every app icon and launch image from assets/icon/logo.svg.
import { chromium } from '@playwright/test';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { convertToVectorDrawable } from './convertToVectorDrawable';
import { findChromium } from './findChromium';

const BACKGROUND_COLOR = '#0C1118';
/** watchOS draws its icons on black, where BACKGROUND_COLOR has no visible edge. */
const WATCHOS_BACKGROUND_COLOR = '#222C3A';
/** The logo's side as a fraction of the visible icon's side. */
const LOGO_FRACTION = 0.72;
const LAUNCH_LOGO_SIZE_PT = 96;
const COLOR_PATTERN = /#[0-9A-F]{6}/g;
/** Maps the logo's colors, which are the dark theme's, to the light theme's. */
const LIGHT_COLORS: Record<string, string> = {
  '#88C0D0': '#2B6478',
  '#ECEFF4': '#232A36',
  '#FF9666': '#B2430F',
};

const PHONE_CATALOG = 'ios/Tapreel/Images.xcassets';
const WATCH_CATALOG = 'ios/TapreelWatch/Assets.xcassets';
const LAUNCHER_SIZES_PX = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};
const DRAWABLE_DIRECTORIES = [
  'android/app/src/main/res/drawable',
  'android/wear/src/main/res/drawable',
];

interface RasterImage {
  outputPath: string;
  sizePx: number;
  html: string;
  /** An opaque image is written without an alpha channel, as the App Store requires. */
  isOpaque?: boolean;
}

function createLogoHtml(svg: string, sideFraction: number): string {
  return `<img src="data:image/svg+xml,${encodeURIComponent(svg)}"
    style="position: fixed; inset: 0; margin: auto; width: ${sideFraction * 100}%">`;
}

function createIconHtml(
  svg: string,
  {
    insetPercent = 0,
    radiusPercent = 0,
    backgroundColor = BACKGROUND_COLOR,
  } = {},
): string {
  const logoFraction = LOGO_FRACTION * (1 - (2 * insetPercent) / 100);
  return `<div style="position: fixed; inset: ${insetPercent}%;
    border-radius: ${radiusPercent}%; background: ${backgroundColor}"></div>
    ${createLogoHtml(svg, logoFraction)}`;
}

function listAppleIcons(svg: string): RasterImage[] {
  return [
    { catalog: PHONE_CATALOG, backgroundColor: BACKGROUND_COLOR },
    { catalog: WATCH_CATALOG, backgroundColor: WATCHOS_BACKGROUND_COLOR },
  ].map(({ catalog, backgroundColor }) => ({
    outputPath: `${catalog}/AppIcon.appiconset/icon.png`,
    sizePx: 1024,
    html: createIconHtml(svg, { backgroundColor }),
    isOpaque: true,
  }));
}

function listLaunchImages(svg: string): RasterImage[] {
  const lightSvg = svg.replace(
    COLOR_PATTERN,
    color => LIGHT_COLORS[color] ?? color,
  );
  return Object.entries({ dark: svg, light: lightSvg }).flatMap(
    ([appearance, appearanceSvg]) =>
      [2, 3].map(scale => ({
        outputPath: `${PHONE_CATALOG}/LaunchLogo.imageset/${appearance}@${scale}x.png`,
        sizePx: LAUNCH_LOGO_SIZE_PT * scale,
        html: createLogoHtml(appearanceSvg, 1),
      })),
  );
}

/** Android 7 has no adaptive icons, so these carry their own shape and margin. */
function listLauncherIcons(svg: string): RasterImage[] {
  const shapes = {
    ic_launcher: { insetPercent: 10, radiusPercent: 18 },
    ic_launcher_round: { insetPercent: 4, radiusPercent: 50 },
  };
  return Object.entries(LAUNCHER_SIZES_PX).flatMap(([density, sizePx]) =>
    Object.entries(shapes).map(([name, shape]) => ({
      outputPath: `android/app/src/main/res/mipmap-${density}/${name}.png`,
      sizePx,
      html: createIconHtml(svg, shape),
    })),
  );
}

async function writeOutput(
  outputPath: string,
  contents: string | Buffer,
): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, contents);
  console.log(outputPath);
}

async function writeRasterImages(images: RasterImage[]): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const { outputPath, sizePx, html, isOpaque } of images) {
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(html);
      const png = await page.screenshot({ omitBackground: !isOpaque });
      await writeOutput(outputPath, png);
    }
  } finally {
    await browser.close();
  }
}

async function writeVectorDrawables(svg: string): Promise<void> {
  for (const directory of DRAWABLE_DIRECTORIES) {
    await writeOutput(
      `${directory}/ic_launcher_foreground.xml`,
      convertToVectorDrawable(svg, LOGO_FRACTION),
    );
    await writeOutput(
      `${directory}/ic_launcher_monochrome.xml`,
      convertToVectorDrawable(
        svg.replace(COLOR_PATTERN, '#FFFFFF'),
        LOGO_FRACTION,
      ),
    );
  }
}

async function generateIcons(): Promise<void> {
  const svg = await readFile('assets/icon/logo.svg', 'utf8');
  await writeVectorDrawables(svg);
  await writeRasterImages([
    ...listAppleIcons(svg),
    ...listLaunchImages(svg),
    ...listLauncherIcons(svg),
  ]);
}

void generateIcons();
