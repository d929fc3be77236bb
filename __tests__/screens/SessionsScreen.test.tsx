import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { generateData } from '../../dev/benchmarks/generateData';
import type { Session } from '../../src/sessions/model';
import {
  fillField,
  performAccessibilityAction,
  pressButton,
} from '../../test/controls';
import {
  createTestServices,
  type TestServices,
} from '../../test/createTestServices';
import { getTimestampAt } from '../../test/fixtures/records';
import { createMarksAt } from '../../test/fixtures/reelSource';
import { readAllSessions } from '../../test/readDatabase';
import { renderApp } from '../../test/renderApp';
import { seedSession } from '../../test/seedSession';
import { selectSessions } from '../../test/sessionScreens';

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
});

afterEach(() => jest.restoreAllMocks());

async function openSessions(): Promise<void> {
  await renderApp(services);
  await pressButton('Sessions');
}

async function openTwoHalves(secondHalf: Partial<Session> = {}): Promise<void> {
  await seedSession(services, createMarksAt(20, 50), { name: 'First half' });
  await seedSession(services, createMarksAt(200), {
    id: 'session-2',
    name: 'Second half',
    startedAt: getTimestampAt(180_000),
    endedAt: getTimestampAt(300_000),
    ...secondHalf,
  });
  await openSessions();
  await screen.findByRole('button', { name: 'Select' });
}

function deleteRow(name: RegExp): Promise<unknown> {
  return performAccessibilityAction(
    screen.getByRole('button', { name }),
    'delete',
  );
}

function expectRowsToBeAbsent(name: string | RegExp): Promise<void> {
  return waitFor(() => expect(screen.queryByText(name)).toBeNull());
}

describe('list', () => {
  it('offers New Session when it is empty', async () => {
    await openSessions();
    await screen.findByText('No sessions yet');
    await pressButton('New Session');
    expect(await screen.findByRole('button', { name: 'Start' })).toBeEnabled();
  });

  it('opens a session', async () => {
    await openTwoHalves();
    await pressButton(/First half/);
    expect(await screen.findByText(/2 min · 2 marks/)).toBeOnTheScreen();
  });

  it('keeps the sessions that match the search', async () => {
    await openTwoHalves();
    await fillField('Search sessions', 'second');
    await expectRowsToBeAbsent('First half');
    expect(screen.getByText('Second half')).toBeOnTheScreen();
  });

  it('names a search without a result', async () => {
    await openTwoHalves();
    await fillField('Search sessions', 'golf');
    expect(
      await screen.findByText('No session matches “golf”'),
    ).toBeOnTheScreen();
  });

  it('mounts only the visible rows of 1,000 sessions', async () => {
    await generateData(services.database, Array<number>(1000).fill(0));
    await openSessions();
    await screen.findByText('January 2027');
    expect(screen.getAllByText('marks').length).toBeLessThan(30);
  });
});

describe('deleting', () => {
  it('restores a deleted session on Undo', async () => {
    await openTwoHalves();
    await deleteRow(/First half/);
    await expectRowsToBeAbsent('First half');
    await pressButton('Undo');
    expect(await screen.findByText('First half')).toBeOnTheScreen();
  });

  it('repeats a failed deletion on Retry', async () => {
    await openTwoHalves();
    services.keyValueStore.failNextCall('setMany');
    await deleteRow(/First half/);
    await pressButton('Retry');
    await expectRowsToBeAbsent('First half');
  });

  it('warns before deleting a recording session', async () => {
    await openTwoHalves({ state: 'recording', endedAt: null });
    await deleteRow(/Second half/);
    await screen.findByText('“Second half” is still recording');
    expect(await readAllSessions(services)).toHaveLength(2);
  });

  it('deletes all selected sessions after a confirmation', async () => {
    await openTwoHalves();
    await selectSessions();
    await pressButton('Select all');
    await pressButton('Delete');
    await pressButton('Delete sessions');
    expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
  });
});

describe('select mode', () => {
  it.each([
    { names: [], canDelete: false, canMerge: false },
    { names: [/First/], canDelete: true, canMerge: false },
    { names: [/First/, /Second/], canDelete: true, canMerge: true },
  ])(
    'enables the actions that fit $names.length sessions',
    async ({ names, canDelete, canMerge }) => {
      await openTwoHalves();
      await selectSessions(...names);
      expect(screen.getByText(`${names.length} selected`)).toBeOnTheScreen();
      expect(
        screen.getByRole('button', { name: 'Delete', disabled: !canDelete }),
      ).toBeOnTheScreen();
      expect(
        screen.getByRole('button', { name: 'Merge', disabled: !canMerge }),
      ).toBeOnTheScreen();
    },
  );

  it('starts with a long press on a session', async () => {
    await openTwoHalves();
    await userEvent.longPress(screen.getByRole('button', { name: /First/ }));
    expect(screen.getByRole('checkbox', { name: /First/ })).toBeChecked();
  });

  it("ends on Android's back button", async () => {
    await openTwoHalves();
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await selectSessions(/First/);
    await act(() =>
      addListener.mock.lastCall?.[1]({
        type: 'hardwareBackPress',
        timeStamp: 0,
      }),
    );
    expect(screen.getByRole('button', { name: 'Select' })).toBeOnTheScreen();
  });
});

describe('merging', () => {
  async function requestMerge(): Promise<void> {
    await selectSessions(/First/, /Second/);
    await pressButton('Merge');
  }

  it('shows the resulting session before the merge', async () => {
    await openTwoHalves();
    await requestMerge();
    expect(await screen.findByLabelText('Merge 2 sessions?')).toHaveTextContent(
      /First half.*5 min3marks/,
    );
  });

  it('changes nothing on Cancel', async () => {
    await openTwoHalves();
    const expectedSessions = await readAllSessions(services);
    await requestMerge();
    await pressButton('Cancel');
    expect(await readAllSessions(services)).toEqual(expectedSessions);
  });

  it('names the recording session that prevents it', async () => {
    await openTwoHalves({ state: 'recording', endedAt: null });
    await requestMerge();
    expect(
      await screen.findByText('“Second half” is still recording'),
    ).toBeOnTheScreen();
  });

  it('gives the total when it exceeds 2,000 marks', async () => {
    await generateData(services.database, [1500, 501]);
    await openSessions();
    await selectSessions();
    await pressButton('Select all');
    await pressButton('Merge');
    expect(
      await screen.findByText('Together they have 2,001 marks'),
    ).toBeOnTheScreen();
  });
});
