import { mkdir, writeFile } from 'node:fs/promises';
import { SAMPLE_HEIGHT, SAMPLE_WIDTH } from '../dev/sampleMatch/timeline';
import { chooseOption, getSlider } from './support/controls';
import { decodeFrames, type Rgb } from './support/decodeFrames';
import { dragBy } from './support/gestures';
import { expect, test } from './support/preview';
import { openClipsStep } from './support/reelWizard';

const OUTPUT_DIRECTORY = 'test-results/vertical-reel';
const OUTPUT_WIDTH = 720;
const CROP_WIDTH = (SAMPLE_HEIGHT * 9) / 16;
const SCALE = OUTPUT_WIDTH / CROP_WIDTH;

/** The sample's dark scoreboard, and a source row that crosses it between its clock and its lamps. */
const SCOREBOARD = { left: 528, right: 752, rowY: 90 };
/** The crop position is read to 1%, which is 9 source pixels. */
const TOLERANCE_PX = 8;

function isScoreboardColor([red]: Rgb): boolean {
  return red < 50;
}

/** Returns the source x of the crop's left edge, from where the scoreboard ends in an output row. */
function measureCropLeft(row: Rgb[]): number {
  return SCOREBOARD.right - row.findLastIndex(isScoreboardColor) / SCALE;
}

test('the sample becomes a 9:16 reel of 15 s, cropped where each clip was dragged', async ({
  page,
  preview,
}) => {
  await openClipsStep(preview);
  await preview.pressButton('Shape');
  await chooseOption(preview, '9:16');
  await preview.pressButton('Done');
  await preview.pressButton('Length');
  await chooseOption(preview, '15 s');
  await preview.pressButton('Done');
  await expect(preview.phone.getByRole('dialog')).toBeHidden();
  await expect(preview.getVisibleText('6 clips · 0:15')).toBeVisible();

  const crop = getSlider(preview, 'Crop');
  await dragBy(crop, -60);
  await expect(crop).not.toHaveAttribute('aria-valuetext', '50%');
  const draggedPosition =
    parseInt((await crop.getAttribute('aria-valuetext')) ?? '', 10) / 100;
  expect(draggedPosition).toBeGreaterThan(0.6);

  await preview.pressButton('Continue');
  await preview.pressButton('Export');
  const mp4 = await preview.downloadOutputFile();
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(`${OUTPUT_DIRECTORY}/reel.mp4`, mp4);

  const rowPoints = Array.from(
    { length: OUTPUT_WIDTH },
    (_, x): [number, number] => [x, Math.round(SCOREBOARD.rowY * SCALE)],
  );
  const { width, height, durationSec, frames } = await decodeFrames(
    page,
    mp4,
    [1, 14],
    rowPoints,
  );
  const [draggedRow = [], centeredRow = []] = frames;
  const cropRange = SAMPLE_WIDTH - CROP_WIDTH;

  expect([width, height]).toEqual([OUTPUT_WIDTH, 1280]);
  expect(durationSec).toBeCloseTo(15, 1);
  expect(
    Math.abs(measureCropLeft(draggedRow) - draggedPosition * cropRange),
  ).toBeLessThan(TOLERANCE_PX);
  expect(Math.abs(measureCropLeft(centeredRow) - 0.5 * cropRange)).toBeLessThan(
    TOLERANCE_PX,
  );
  // The scoreboard's width shows that the crop is scaled evenly and fills the frame.
  const scoreboardWidth = centeredRow.filter(isScoreboardColor).length / SCALE;
  expect(
    Math.abs(scoreboardWidth - (SCOREBOARD.right - SCOREBOARD.left)),
  ).toBeLessThan(TOLERANCE_PX);
});
