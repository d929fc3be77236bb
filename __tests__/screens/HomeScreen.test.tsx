import { act, screen, waitFor } from '@testing-library/react-native';
import { generateData } from '../../dev/benchmarks/generateData';
import { writeReel } from '../../src/reels/store';
import { keyNames } from '../../src/storage/keyNames';
import { pressButton } from '../../test/controls';
import {
  createTestServices,
  type TestServices,
} from '../../test/createTestServices';
import { createReelFixture } from '../../test/fixtures/reel';
import {
  createMarkMessage,
  createStartMessage,
} from '../../test/fixtures/watchMessages';
import { readSeededReel } from '../../test/readDatabase';
import { renderApp } from '../../test/renderApp';
import { seedReel } from '../../test/seedReel';
import { seedSession } from '../../test/seedSession';

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
});

describe('sessions', () => {
  it('shows the last three of four', async () => {
    await generateData(services.database, [11, 12, 13, 14]);
    await renderApp(services);
    await screen.findByText('4 saved');
    expect(screen.getAllByText(/^1\d$/).map(text => text.children)).toEqual([
      ['11'],
      ['12'],
      ['13'],
    ]);
  });

  it('counts the marks of a recording watch session as they arrive', async () => {
    await renderApp(services);
    await act(() => services.watchLink.deliverMessages([createStartMessage()]));
    await screen.findByText('0 marks');
    await act(() =>
      services.watchLink.deliverMessages([createMarkMessage(5000)]),
    );
    expect(await screen.findByText('1 mark')).toBeOnTheScreen();
  });

  it('leads back to a phone session that was recording before the launch', async () => {
    await seedSession(services, [], {
      source: 'phone',
      state: 'recording',
      endedAt: null,
    });
    await renderApp(services);
    await pressButton(/Recording on this phone/);
    expect(await screen.findByRole('button', { name: 'Mark' })).toBeEnabled();
  });

  it('loads them on Retry after a read error', async () => {
    await seedSession(services);
    const { keyValueStore } = services;
    const getMany = keyValueStore.getMany.bind(keyValueStore);
    const getManySpy = jest
      .spyOn(keyValueStore, 'getMany')
      .mockImplementation(keys =>
        keys.includes(keyNames.sessionOverview)
          ? Promise.reject(new Error('Simulated failure of getMany'))
          : getMany(keys),
      );
    await renderApp(services);
    await screen.findByText('Your sessions could not be loaded');
    getManySpy.mockRestore();
    await pressButton('Retry');
    expect(await screen.findByText('Sunday five-a-side')).toBeOnTheScreen();
  });
});

describe('draft', () => {
  it('opens at its step', async () => {
    await seedReel(services, { step: 5 });
    await renderApp(services);
    await pressButton(/Continue your reel/);
    expect(await screen.findByText(/^Step 5 of 5 · Save/)).toBeOnTheScreen();
  });

  it('is not hidden by a later draft without a video', async () => {
    await seedReel(services);
    const emptyDraft = createReelFixture({
      id: 'reel-2',
      videoRefIds: [],
      updatedAt: '2030-01-01T00:00:00.000Z',
    });
    await services.database.write(transaction =>
      writeReel(transaction, emptyDraft),
    );
    await renderApp(services);
    expect(await screen.findByText('Continue your reel')).toBeOnTheScreen();
  });

  it('is discarded after a confirmation', async () => {
    await seedReel(services);
    await renderApp(services);
    await pressButton('Discard draft');
    await pressButton('Discard');
    await waitFor(() =>
      expect(screen.queryByText('Continue your reel')).toBeNull(),
    );
    expect(await readSeededReel(services)).toBeNull();
  });
});

it.each([
  ['unreachable', 'Watch: Not connected'],
  ['notPaired', 'Watch: No watch'],
] as const)('follows the watch status to %s', async (status, expectedName) => {
  await renderApp(services);
  await screen.findByRole('button', { name: 'Watch: Connected' });
  await act(() => services.watchLink.setStatus(status));
  expect(
    await screen.findByRole('button', { name: expectedName }),
  ).toBeOnTheScreen();
});

describe('storage notices', () => {
  it('reports a record that cannot be read', async () => {
    services.keyValueStore.textByKey.set(keyNames.session('session-1'), '{');
    await renderApp(services);
    expect(
      await screen.findByText('1 saved item could not be read'),
    ).toBeOnTheScreen();
  });

  it('asks for an update when the data has a newer format', async () => {
    services.keyValueStore.textByKey.set(keyNames.formatVersion, '999');
    await renderApp(services);
    expect(
      await screen.findByText('Update Tapreel to make changes'),
    ).toBeOnTheScreen();
  });
});
