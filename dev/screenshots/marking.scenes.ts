import { startHold } from '../../e2e/support/gestures';
import { startPhoneSession } from '../../e2e/support/sessions';
import { editStoredData } from '../../e2e/support/storedData';
import { MAX_MARKS_PER_SESSION } from '../../src/sessions/model';
import { formatTimestamp } from '../../src/utils/formatTimestamp';
import { createMarkFixture } from '../../test/fixtures/records';
import { seedSession } from '../../test/seedSession';
import { getGeneratedTagId } from '../benchmarks/generateData';
import { expect, test } from './capture';
import { addExtraTags, LONG_NOTE, LONG_TAG_NAME } from './seedLongContent';

test('marking', async ({ page, preview, capture }) => {
  await preview.pressButton('New Session');
  await capture('marking-idle');
  await preview.pressButton('Start');
  await capture('marking-recording');
  await preview.pressButton(/^Goal/);
  await capture('marking-confirmed');
  await preview.pressButton('Add note');
  const noteField = preview.phone.getByLabel('Note', { exact: true });
  await expect(noteField).toBeFocused();
  await noteField.fill(LONG_NOTE);
  await capture('marking-note');
  await preview.pressButton('Save');
  await preview.getButton('Edit note').waitFor();

  await preview.setFault('Fail the next write');
  await preview.pressButton('Mark');
  await capture('marking-write-failed');

  await startHold(preview.getButton('Hold to end'));
  await capture('marking-holding');
  await preview.getVisibleText('Release to end').waitFor();
  await capture('marking-hold-complete');
  await page.mouse.up();
});

test('marking with many tags', async ({ page, preview, capture }) => {
  await editStoredData(page, addExtraTags);
  await startPhoneSession(preview);
  await preview.pressButton(new RegExp(LONG_TAG_NAME));
  await capture('marking-many-tags');
});

test('marking in a full session', async ({ page, preview, capture }) => {
  const startMs = Date.now() - 75 * 60_000;
  const marks = Array.from({ length: MAX_MARKS_PER_SESSION }, (_, index) =>
    createMarkFixture({
      id: `mark-${index}`,
      timestamp: formatTimestamp(startMs + index * 2000),
      tagId: getGeneratedTagId(index),
    }),
  );
  await editStoredData(page, database =>
    seedSession({ database }, marks, {
      source: 'phone',
      state: 'recording',
      startedAt: formatTimestamp(startMs),
      endedAt: null,
    }),
  );
  await preview.pressButton('Keep marking');
  await preview.pressButton('Mark');
  await capture('marking-limit');
});
