import { generateData } from '../dev/benchmarks/generateData';
import {
  HOLD_TO_END_DURATION_MS,
  MIN_TAP_INTERVAL_MS,
} from '../src/sessions/model';
import { dragBy, holdByTouch, startHold } from './support/gestures';
import { expect, test, type Preview } from './support/preview';
import {
  pressWatchButton,
  selectSession,
  startPhoneSession,
} from './support/sessions';
import { editStoredData } from './support/storedData';

const TIMELINE_ROW_NAME = /^[\d:]+\.\d, /;
const MAX_MOUNTED_ROW_COUNT = 60;

test('a swipe reveals Delete, and Undo restores the session', async ({
  preview,
}) => {
  await preview.loadSampleData();
  await preview.pressButton('Sessions');
  const row = preview.getButton(/Cup final, first half/);

  await dragBy(row, -150);
  await preview.pressButton('Delete');
  await expect(row).toBeHidden();

  await preview.pressButton('Undo');
  await row.click();
  await expect(preview.getButton(TIMELINE_ROW_NAME)).toHaveCount(6);
});

async function selectSecondHalfByLongPress(preview: Preview): Promise<void> {
  await preview.loadSampleData();
  await preview.pressButton('Sessions');
  await startHold(preview.getButton(/second half/));
  await preview.getVisibleText('1 selected').waitFor();
  await preview.phone.page().mouse.up();
}

test('the release of a long press keeps its session selected', async ({
  preview,
}) => {
  await selectSecondHalfByLongPress(preview);
  await expect(preview.getVisibleText('1 selected')).toBeVisible();
});

test('two selected sessions merge', async ({ preview }) => {
  await selectSecondHalfByLongPress(preview);
  await selectSession(preview, 'first half');

  await preview.pressButton('Merge');
  await preview.pressButton('Merge sessions');
  await expect(preview.phone.getByRole('dialog')).toBeHidden();
  await expect(preview.getButton(/Cup final/)).toHaveText([/first half.*14/]);
});

test('a click on Hold to end does not end the session', async ({
  page,
  preview,
}) => {
  await startPhoneSession(preview);
  await preview.pressButton('Hold to end');
  await page.waitForTimeout(HOLD_TO_END_DURATION_MS + 500);
  await expect(preview.getButton('Mark')).toBeVisible();
});

test('a full hold ends the session', async ({ page, preview }) => {
  await startPhoneSession(preview);
  await preview.pressButton(/^Goal/);

  await startHold(preview.getButton('Hold to end'));
  await expect(preview.getVisibleText('Release to end')).toBeVisible();
  await page.mouse.up();
  await expect(preview.getButton(TIMELINE_ROW_NAME)).toHaveText([/Goal/]);
});

test.describe('with a touch screen', () => {
  test.use({ hasTouch: true });

  test('the release of Hold to end presses nothing on the next screen', async ({
    page,
    preview,
  }) => {
    await startPhoneSession(preview);
    await preview.pressButton('Mark');
    await holdByTouch(
      preview.getButton('Hold to end'),
      HOLD_TO_END_DURATION_MS + 1000,
    );

    await preview.getButton('Make a reel').waitFor();
    // A stray press would need time to open its screen or sheet.
    await page.waitForTimeout(1000);
    await expect(preview.getButton('Make a reel')).toBeVisible();
    await expect(preview.phone.getByRole('dialog')).toBeHidden();
  });
});

test('the keyboard marks once per key press', async ({ preview }) => {
  await startPhoneSession(preview);
  await preview.getButton('Mark').press('Space', { delay: 500 });
  await preview.pressButton('Keep recording and go back');
  await expect(preview.getButton(/Recording on this phone/)).toContainText(
    '1 mark',
  );
});

test('marks tapped on a disconnected watch arrive once after it reconnects', async ({
  page,
  preview,
}) => {
  await pressWatchButton(preview, 'Start');
  await preview.pressButton(/Recording on your watch/);

  await preview.setWatchStatus('unreachable');
  await pressWatchButton(preview, 'Goal');
  await page.waitForTimeout(MIN_TAP_INTERVAL_MS);
  await pressWatchButton(preview, 'Save');
  await expect(preview.watch.getByText('2 pending')).toBeVisible();
  await expect(preview.getVisibleText('No marks yet')).toBeVisible();

  await preview.setWatchStatus('connected');
  await expect(preview.watch.getByText('2 pending')).toBeHidden();
  await expect(preview.getButton(TIMELINE_ROW_NAME)).toHaveText([
    /Goal/,
    /Save/,
  ]);
});

test('text typed in the middle of a name stays at the cursor', async ({
  preview,
}) => {
  await preview.loadSampleData();
  await preview.pressButton(/Sunday five-a-side/);
  await preview.pressButton('Rename session');
  const field = preview.phone.getByLabel('Name', { exact: true });
  await field.click();
  await field.press('Home');
  await field.pressSequentially('Wet ');
  await expect(field).toHaveValue('Wet Sunday five-a-side');
});

test('2,000 marks scroll to the end with only the visible rows mounted', async ({
  page,
  preview,
}) => {
  await editStoredData(page, database => generateData(database, [2000]));
  await preview.pressButton(/2,000/);
  await preview.phone.getByTestId('timeline').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 200_000);
    await expect(preview.getButton(/^1:30:00\.0/)).toBeVisible({
      timeout: 500,
    });
  }).toPass();
  expect(await preview.getButton(TIMELINE_ROW_NAME).count()).toBeLessThan(
    MAX_MOUNTED_ROW_COUNT,
  );
});

test('1,000 sessions scroll to the end with only the visible rows mounted', async ({
  page,
  preview,
}) => {
  const markCounts = [...Array<number>(999).fill(1), 77];
  await editStoredData(page, database => generateData(database, markCounts));
  await preview.pressButton('Sessions');
  await preview.phone.getByTestId('session-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 200_000);
    await expect(preview.getButton(/77 marks/)).toBeVisible({ timeout: 500 });
  }).toPass();
  expect(await preview.getButton(/ marks?$/).count()).toBeLessThan(
    MAX_MOUNTED_ROW_COUNT,
  );
});
