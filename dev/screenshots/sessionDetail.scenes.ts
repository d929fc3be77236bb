import { chooseOption } from '../../e2e/support/controls';
import { openClipsStep } from '../../e2e/support/reelWizard';
import { pressWatchButton } from '../../e2e/support/sessions';
import {
  deleteStoredSessions,
  editStoredData,
} from '../../e2e/support/storedData';
import { listUnfinishedReels, writeReel } from '../../src/reels/store';
import type { Database } from '../../src/storage/Database';
import { listVideos } from '../../src/videos/store';
import {
  createReelFixture,
  createReelOutputFixture,
} from '../../test/fixtures/reel';
import { test } from './capture';
import { addExtraTags, LONG_NOTE, LONG_TAG_NAME } from './seedLongContent';

/** Adds a finished reel to the session that has a draft. */
function addFinishedReel(database: Database): Promise<void> {
  return database.write(async transaction => {
    const [draft] = await listUnfinishedReels(transaction);
    const [video] = draft ? await listVideos(transaction, draft.sessionId) : [];
    if (video === undefined) {
      throw new Error('Expected a draft whose session has a video');
    }
    const poster = { assetUri: video.assetUri, positionMs: 20_000 };
    const reel = createReelFixture({
      sessionId: video.sessionId,
      state: 'done',
      outputs: [createReelOutputFixture({ poster })],
      updatedAt: new Date().toISOString(),
    });
    await writeReel(transaction, reel);
  });
}

// The sample data needs the starter tags.
test.beforeEach(({ preview }) =>
  preview.getVisibleText('6 on watch').waitFor(),
);

test('session detail', async ({ page, preview, capture }) => {
  await preview.loadSampleData();
  await editStoredData(page, addExtraTags);
  await preview.pressButton(/Cup final, second half/);
  await capture('sessionDetail-timeline');
  await chooseOption(preview, /^Skill/);
  await capture('sessionDetail-filtered');
  await chooseOption(preview, /^All/);

  await preview.pressButton('Rename session');
  await capture('sessionDetail-rename');
  await preview.pressButton('Cancel');

  await preview.pressButton('Add mark');
  await capture('sessionDetail-add-mark');
  await preview.phone.getByLabel('Minutes').fill('90');
  await capture('sessionDetail-add-mark-invalid');
  await preview.phone.getByLabel('Minutes').fill('2');
  await chooseOption(preview, LONG_TAG_NAME);
  await preview.phone.getByLabel('Note', { exact: true }).fill(LONG_NOTE);
  await preview.setFault('Fail the next write');
  await preview.pressButton('Save');
  await capture('sessionDetail-write-failed');
  await preview.pressButton('Retry');
  await capture('sessionDetail-long-note');
  await preview.pressButton('Export marks');
  await capture('sessionDetail-export');
});

test('session detail of a long session', async ({ page, preview, capture }) => {
  await preview.loadSampleData();
  await preview.pressButton('Sessions');
  await preview.pressButton(/Serve practice/);
  await capture('sessionDetail-300-marks');
  await preview.phone.getByTestId('timeline').hover();
  await page.mouse.wheel(0, 900);
  await capture('sessionDetail-scrolled');
  await preview
    .getButton(/, Goal/)
    .first()
    .click();
  await capture('sessionDetail-edit-mark');
  await preview.pressButton('Delete mark');
  await capture('sessionDetail-mark-deleted');
});

test('session detail while recording', async ({ preview, capture }) => {
  await pressWatchButton(preview, 'Start');
  await preview.pressButton(/Recording on your watch/);
  await capture('sessionDetail-recording-empty');
  await pressWatchButton(preview, 'Goal');
  await capture('sessionDetail-recording');
  await preview.pressButton('End session');
  await capture('sessionDetail-end');
  await preview.pressButton('End now');
  await preview.pressButton(/, Goal/);
  await preview.pressButton('Delete mark');
  await preview.pressButton('Dismiss');
  await capture('sessionDetail-empty');
  await preview.pressButton('Export marks');
  await capture('sessionDetail-export-empty');
});

test('session detail with reels', async ({ page, preview, capture }) => {
  await openClipsStep(preview);
  await page.reload();
  await preview.pressButton(/^Sunday five-a-side/);
  await capture('sessionDetail-draft');
  await preview.pressButton('Export marks');
  await capture('sessionDetail-export-with-video');
  await editStoredData(page, addFinishedReel);
  await preview.pressButton(/^Sunday five-a-side/);
  await capture('sessionDetail-reels');
});

test('session detail without its data', async ({ preview, capture }) => {
  await preview.loadSampleData();
  await preview.getButton(/second half/).waitFor();
  await preview.setFault('Suspend reads');
  await preview.pressButton(/second half/);
  await capture('sessionDetail-loading');
  await preview.setFault('Fail reads');
  await preview.setFault('Suspend reads', false);
  await capture('sessionDetail-read-error');
  await preview.setFault('Fail reads', false);
  await preview.pressButton('Back');

  // Home still lists a session whose record has gone since it was read.
  await deleteStoredSessions(preview.page);
  await preview.pressButton(/first half/);
  await capture('sessionDetail-missing');
});
