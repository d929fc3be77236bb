import { screen, waitFor } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';
import { pressButton } from '../../test/controls';
import { createTestServices } from '../../test/createTestServices';
import { createMarkFixture, getTimestampAt } from '../../test/fixtures/records';
import { createMarksAt } from '../../test/fixtures/reelSource';
import { readAllMarks, readAllSessions } from '../../test/readDatabase';
import { renderApp } from '../../test/renderApp';
import { seedSession } from '../../test/seedSession';
import {
  getTimelineLabels,
  selectSessions,
  startPhoneSession,
} from '../../test/sessionScreens';

it('check 1: a fresh install shows the empty message and no tab bar', async () => {
  await renderApp(createTestServices());

  expect(
    await screen.findByText(
      'No sessions yet. Start one on your watch or here.',
    ),
  ).toBeOnTheScreen();
  expect(screen.queryByRole(/^tab/)).toBeNull();
});

it('check 4: a CSV export has the header and one row per mark, and opens the share sheet', async () => {
  const services = createTestServices();
  await seedSession(services, [
    createMarkFixture({
      offsetMs: 20_500,
      tagId: 'tag-goal',
      note: 'Low, hard',
    }),
    createMarkFixture({ offsetMs: 50_250 }),
  ]);
  await renderApp(services);

  await pressButton(/Sunday five-a-side/);
  await pressButton('Export marks');
  await pressButton('CSV');

  await waitFor(() =>
    expect(services.shareSheet.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'Sunday five-a-side.csv' }),
    ),
  );
  const [csvText = ''] = services.fileStore.textByPath.values();
  expect(parse(csvText, { bom: true })).toEqual([
    ['session', 'timestamp', 'offset', 'tag', 'note'],
    ['Sunday five-a-side', getTimestampAt(20_500), '20.5', 'Goal', 'Low, hard'],
    ['Sunday five-a-side', getTimestampAt(50_250), '50.25', '', ''],
  ]);
});

it('check 6: merging two sessions gives one session with all marks sorted', async () => {
  const services = createTestServices();
  await seedSession(services, createMarksAt(20, 100), { name: 'Left camera' });
  await seedSession(services, createMarksAt(70, 150), {
    id: 'session-2',
    name: 'Right camera',
    startedAt: getTimestampAt(60_000),
    endedAt: getTimestampAt(180_000),
  });
  await renderApp(services);

  await pressButton('Sessions');
  await selectSessions(/Left camera/, /Right camera/);
  await pressButton('Merge');
  await pressButton('Merge sessions');
  await pressButton('Open');

  await waitFor(() =>
    expect(getTimelineLabels()).toEqual([
      '00:20.0, Untagged',
      '01:10.0, Untagged',
      '01:40.0, Untagged',
      '02:30.0, Untagged',
    ]),
  );
  expect(await readAllSessions(services)).toMatchObject([
    { name: 'Left camera' },
  ]);
});

it('check 12: a double tap within 200 ms records one mark', async () => {
  const services = createTestServices();
  await renderApp(services);
  await startPhoneSession();

  services.clock.advanceTime(5000);
  await pressButton('Mark');
  services.clock.advanceTime(200);
  await pressButton('Mark');

  await screen.findByText('Recording · 1 mark');
  expect(await readAllMarks(services)).toMatchObject([{ offsetMs: 5000 }]);
  expect(services.haptics.playHaptic).toHaveBeenCalledTimes(1);
});
