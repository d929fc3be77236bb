import { expect, type Preview } from '../../e2e/support/preview';
import { openClipsStep } from '../../e2e/support/reelWizard';
import { editStoredData, readStoredData } from '../../e2e/support/storedData';
import { listUnfinishedReels, readReel } from '../../src/reels/store';
import { listAllVideos, writeVideo } from '../../src/videos/store';
import { test } from './capture';

/** Waits for the write, because a reload before it would resume the draft at step 4. */
async function storeDraftAtExportStep(preview: Preview): Promise<void> {
  await openClipsStep(preview);
  await preview.pressButton('Continue');
  const readDraft = () =>
    readStoredData(preview.page, async reader => {
      const [draft] = await listUnfinishedReels(reader);
      return draft && readReel(reader, draft.id);
    });
  await expect.poll(readDraft).toMatchObject({ step: 5 });
}

test('step 1 loading and unreadable', async ({ preview, capture }) => {
  await preview.getVisibleText('6 on watch').waitFor();
  await preview.setFault('Suspend reads');
  await preview.pressButton('New Highlight Reel');
  await capture('reelSession-loading');

  await preview.setFault('Fail reads');
  await preview.setFault('Suspend reads', false);
  await preview.getButton('Retry').waitFor();
  await capture('reelSession-read-error');
});

/** The screens of steps 5 to 2, in the order in which Back shows them. */
const SCREEN_NAMES = ['export', 'clips', 'reelAlign', 'reelVideo'];

for (const [state, fault] of Object.entries({
  loading: 'Suspend reads',
  'read-error': 'Fail reads',
})) {
  test(`steps 2 to 5, ${state}`, async ({ page, preview, capture }) => {
    await storeDraftAtExportStep(preview);
    await page.reload();
    const draftButton = preview.getButton(/Continue your reel/);
    await draftButton.waitFor();
    await preview.setFault(fault);
    await draftButton.click();

    for (const screenName of SCREEN_NAMES) {
      await capture(`${screenName}-${state}`);
      await preview.pressButton('Back');
    }
  });
}

test('steps 4 and 5 with an unchecked video', async ({
  page,
  preview,
  capture,
}) => {
  await storeDraftAtExportStep(preview);
  await editStoredData(page, database =>
    database.write(async transaction => {
      for (const video of await listAllVideos(transaction)) {
        await writeVideo(transaction, {
          ...video,
          alignmentState: 'unconfirmed',
        });
      }
    }),
  );
  await preview.pressButton(/Continue your reel/);
  await preview.getButton('Check alignment').waitFor();
  await capture('export-unchecked');
  await preview.pressButton('Back');
  await capture('clips-unchecked');
});
