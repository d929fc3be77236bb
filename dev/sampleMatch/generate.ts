// Writes sample-match.mp4. Needs Chromium, which rasterizes the frames, and ffmpeg with libx264.
import { chromium } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { findChromium } from '../scripts/findChromium';
import { drawFrame } from './drawFrame';
import {
  PLACEHOLDER_CAPTURE_DATE,
  SAMPLE_DURATION_SEC,
  SAMPLE_EVENTS,
  SAMPLE_FRAME_RATE,
  SAMPLE_HEIGHT,
  SAMPLE_WIDTH,
} from './timeline';

// Crowd noise that swells at each event and then decays.
const crowdGain = SAMPLE_EVENTS.map(
  ({ timeSec }) => `0.8*gte(t,${timeSec})*exp(-abs(t-${timeSec})/1.5)`,
).join('+');

const ffmpegArguments = [
  ['-y', '-loglevel', 'error'],
  ['-f', 'image2pipe', '-framerate', `${SAMPLE_FRAME_RATE}`, '-i', '-'],
  [
    '-f',
    'lavfi',
    '-i',
    `anoisesrc=color=pink:seed=1:duration=${SAMPLE_DURATION_SEC}`,
  ],
  ['-af', `lowpass=1800,volume='0.12+${crowdGain}':eval=frame`],
  ['-vf', 'scale=out_color_matrix=bt709:out_range=tv,format=yuv420p'],
  ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
  [
    '-c:v',
    'libx264',
    '-preset',
    'slow',
    '-tune',
    'animation',
    '-crf',
    '31',
    '-g',
    '90',
  ],
  ['-c:a', 'aac', '-b:a', '24k', '-ac', '1'],
  // Tagged like a phone's own recording, and without ffmpeg's encoder tag.
  [
    '-fflags',
    '+bitexact',
    '-flags',
    '+bitexact',
    '-movflags',
    '+faststart+use_metadata_tags',
  ],
  ['-metadata', 'com.apple.quicktime.make=Apple'],
  ['-metadata', `com.apple.quicktime.creationdate=${PLACEHOLDER_CAPTURE_DATE}`],
  ['dev/sampleMatch/sample-match.mp4'],
].flat();

async function generateSampleMatch(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({
    viewport: { width: SAMPLE_WIDTH, height: SAMPLE_HEIGHT },
  });
  const fontBase64 = readFileSync('assets/fonts/Inter-Bold.ttf', 'base64');
  await page.setContent(`<style>body { margin: 0 }
    @font-face { font-family: Inter-Bold; src: url(data:font/ttf;base64,${fontBase64}) }</style>`);
  await page.evaluate(() =>
    document.fonts.load('40px Inter-Bold').then(() => undefined),
  );
  const devTools = await page.context().newCDPSession(page);

  const ffmpeg = spawn('ffmpeg', ffmpegArguments, {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  for (
    let frameIndex = 0;
    frameIndex < SAMPLE_DURATION_SEC * SAMPLE_FRAME_RATE;
    frameIndex += 1
  ) {
    await page.evaluate(markup => {
      document.body.innerHTML = markup;
    }, drawFrame(frameIndex));
    const { data } = await devTools.send('Page.captureScreenshot', {
      optimizeForSpeed: true,
    });
    if (!ffmpeg.stdin.write(Buffer.from(data, 'base64'))) {
      await once(ffmpeg.stdin, 'drain');
    }
  }
  ffmpeg.stdin.end();
  await once(ffmpeg, 'close');
  await browser.close();
  process.exitCode = ffmpeg.exitCode ?? 1;
}

void generateSampleMatch();
