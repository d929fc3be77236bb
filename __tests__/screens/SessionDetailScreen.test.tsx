import { act, screen, waitFor } from '@testing-library/react-native';
import { deleteSessions } from '../../src/operations/deleteSessions';
import type { Mark, Session } from '../../src/sessions/model';
import { fillField, pressButton, pressControl } from '../../test/controls';
import {
  createTestServices,
  type TestServices,
} from '../../test/createTestServices';
import { createMarkFixture, getTimestampAt } from '../../test/fixtures/records';
import { createReelOutputFixture } from '../../test/fixtures/reel';
import { createMarkMessage } from '../../test/fixtures/watchMessages';
import { readAllMarks, readAllSessions } from '../../test/readDatabase';
import { renderApp } from '../../test/renderApp';
import { seedReel } from '../../test/seedReel';
import { seedSession } from '../../test/seedSession';
import { getTimelineLabels } from '../../test/sessionScreens';

const GOAL_LABEL = '00:20.4, Goal, Top corner';
const UNTAGGED_LABEL = '00:50.0, Untagged';
const MARKS = [
  createMarkFixture({
    offsetMs: 20_456,
    tagId: 'tag-goal',
    note: 'Top corner',
  }),
  createMarkFixture({ offsetMs: 50_000 }),
];
const FULL_SESSION_MARKS = Array.from({ length: 2000 }, (_, index) =>
  createMarkFixture({ offsetMs: index * 50 }),
);

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
});

async function openSeededSession(): Promise<void> {
  await renderApp(services);
  await pressButton(/^Sunday five-a-side/);
  await screen.findByRole('button', { name: 'Add mark' });
}

async function openSession(
  marks: Mark[] = MARKS,
  overrides: Partial<Session> = {},
): Promise<void> {
  await seedSession(services, marks, overrides);
  await openSeededSession();
}

async function chooseOption(name: string): Promise<void> {
  await pressControl('radio', name);
}

function expectTimeline(expectedLabels: string[]): Promise<void> {
  return waitFor(() => expect(getTimelineLabels()).toEqual(expectedLabels));
}

describe('timeline', () => {
  it('lists each mark with its offset, tag and note', async () => {
    await openSession();
    await expectTimeline([GOAL_LABEL, UNTAGGED_LABEL]);
  });

  it('filters by tag', async () => {
    await openSession();
    await chooseOption('Untagged 1');
    await expectTimeline([UNTAGGED_LABEL]);
  });

  it('shows all marks again when the filtered tag loses its last mark', async () => {
    await openSession();
    await chooseOption('Goal 1');
    await pressButton(GOAL_LABEL);
    await pressButton('Delete mark');
    await expectTimeline([UNTAGGED_LABEL]);
  });

  it('mounts only the visible rows of 2,000 marks', async () => {
    await openSession(FULL_SESSION_MARKS);
    expect(getTimelineLabels().length).toBeGreaterThan(0);
    expect(getTimelineLabels().length).toBeLessThan(40);
  });
});

describe('editing a mark', () => {
  it('adds a mark with the typed time, tag and note', async () => {
    await openSession([]);
    await pressButton('Add mark');
    await fillField('Minutes', '1');
    await fillField('Seconds', '5,5');
    await chooseOption('Save');
    await fillField('Note', 'One hand');
    await pressButton('Save');
    await expectTimeline(['01:05.5, Save, One hand']);
  });

  it('keeps the exact time when only the tag changes', async () => {
    await openSession();
    await pressButton(GOAL_LABEL);
    await chooseOption('Skill');
    await pressButton('Save');
    await expectTimeline(['00:20.4, Skill, Top corner', UNTAGGED_LABEL]);
    expect((await readAllMarks(services))[0]?.offsetMs).toBe(20_456);
  });

  it('nudges the time by one second', async () => {
    await openSession();
    await pressButton(UNTAGGED_LABEL);
    await pressButton('1 second earlier');
    await pressButton('Save');
    await expectTimeline([GOAL_LABEL, '00:49.0, Untagged']);
  });

  it('refuses a time after the end of the session', async () => {
    await openSession();
    await pressButton(UNTAGGED_LABEL);
    await fillField('Minutes', '3');
    await screen.findByText('Enter a time from 00:00.0 to 02:00.0.');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('keeps the draft after a failed write, and stores it on Retry', async () => {
    await openSession();
    await pressButton(UNTAGGED_LABEL);
    await fillField('Note', 'Nutmeg');
    services.keyValueStore.failNextCall('setMany');
    await pressButton('Save');
    await pressButton('Retry');
    await expectTimeline([GOAL_LABEL, '00:50.0, Untagged, Nutmeg']);
  });

  it('restores a deleted mark on Undo', async () => {
    await openSession();
    await pressButton(GOAL_LABEL);
    await pressButton('Delete mark');
    await expectTimeline([UNTAGGED_LABEL]);
    await pressButton('Undo');
    await expectTimeline([GOAL_LABEL, UNTAGGED_LABEL]);
  });

  it('refuses to add a mark to a full session', async () => {
    await openSession(FULL_SESSION_MARKS);
    await pressButton('Add mark');
    expect(await screen.findByText(/This session is full/)).toBeOnTheScreen();
  });
});

describe('session', () => {
  it('is renamed', async () => {
    await openSession();
    await pressButton('Rename session');
    await fillField('Name', 'Cup final');
    await pressButton('Save');
    expect(
      await screen.findByRole('heading', { name: 'Cup final' }),
    ).toBeOnTheScreen();
  });

  it('returns to Home when it is deleted here', async () => {
    await openSession();
    await pressButton('Delete session');
    expect(await screen.findByText(/^No sessions yet/)).toBeOnTheScreen();
  });

  it('says so when it no longer exists', async () => {
    await openSession();
    await act(() => deleteSessions(services, ['session-1']));
    expect(
      await screen.findByText('This session no longer exists'),
    ).toBeOnTheScreen();
  });

  it('loads on Retry after a read error', async () => {
    await seedSession(services, MARKS);
    await renderApp(services);
    await screen.findByText('Sunday five-a-side');
    services.keyValueStore.failingMethods.add('getMany');
    await pressButton(/^Sunday five-a-side/);
    await screen.findByText('This could not be loaded');
    services.keyValueStore.failingMethods.clear();
    await pressButton('Retry');
    await expectTimeline([GOAL_LABEL, UNTAGGED_LABEL]);
  });
});

describe('recording watch session', () => {
  beforeEach(() => openSession(MARKS, { state: 'recording', endedAt: null }));

  it('shows marks as they arrive', async () => {
    await act(() =>
      services.watchLink.deliverMessages([createMarkMessage(70_000)]),
    );
    await expectTimeline([GOAL_LABEL, UNTAGGED_LABEL, '01:10.0, Untagged']);
  });

  it('is ended from the phone at its last mark', async () => {
    await pressButton('End session');
    await pressButton('End now');
    await screen.findByText(/50 s · 2 marks/);
    expect(await readAllSessions(services)).toMatchObject([
      { state: 'ended', endedAt: getTimestampAt(50_000) },
    ]);
  });
});

describe('reels', () => {
  it('opens step 2 from Make a reel', async () => {
    await openSession();
    await pressButton('Make a reel');
    expect(await screen.findByText(/^Step 2 of 5 · Add/)).toBeOnTheScreen();
  });

  it('opens the draft at its step', async () => {
    await seedReel(services, { step: 5 });
    await openSeededSession();
    await pressButton(/Continue your reel/);
    expect(await screen.findByRole('button', { name: 'Export' })).toBeEnabled();
  });

  it('opens a finished reel to share it', async () => {
    const output = createReelOutputFixture();
    await seedReel(services, {
      state: 'done',
      step: 5,
      outputs: [output],
      outputUris: [output.path],
    });
    await openSeededSession();
    await pressButton(/^Highlight reel/);
    expect(await screen.findByRole('button', { name: 'Share' })).toBeEnabled();
  });
});
