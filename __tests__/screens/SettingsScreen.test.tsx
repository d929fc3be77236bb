import { act, screen, waitFor } from '@testing-library/react-native';
import licenses from '../../assets/licenses.json';
import { dependencies } from '../../package.json';
import { readSettings, updateSettings } from '../../src/settings/store';
import { pressButton, pressControl } from '../../test/controls';
import {
  createTestServices,
  type TestServices,
} from '../../test/createTestServices';
import { renderApp } from '../../test/renderApp';
import { seedSession } from '../../test/seedSession';

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
});

async function openSettings(): Promise<void> {
  await renderApp(services);
  await pressButton('Settings');
}

it('stores a changed preSec', async () => {
  await openSettings();

  await pressButton('Increase Before a mark');

  expect((await services.database.read(readSettings)).preSec).toBe(6);
});

it('disables the steppers at the ends of 0..30', async () => {
  await services.database.write(transaction =>
    updateSettings(transaction, { preSec: 30, postSec: 0 }),
  );

  await openSettings();

  expect(
    await screen.findByRole('button', { name: 'Increase Before a mark' }),
  ).toBeDisabled();
  expect(
    screen.getByRole('button', { name: 'Decrease After a mark' }),
  ).toBeDisabled();
});

it('repeats a failed change on Retry', async () => {
  await openSettings();
  services.keyValueStore.failNextCall('setMany');
  await pressButton('Increase After a mark');

  await pressButton('Retry');

  expect(await screen.findByText('4 s')).toBeOnTheScreen();
});

it('sends the haptics setting to the watch', async () => {
  await openSettings();

  await pressControl('switch', 'Haptics');

  await waitFor(() =>
    expect(services.watchLink.sentMessages.at(-1)).toMatchObject({
      type: 'tags',
      haptics: false,
    }),
  );
});

it('follows the watch status', async () => {
  await openSettings();

  await act(() => services.watchLink.setStatus('appNotInstalled'));

  expect(
    await screen.findByText(/^Install Tapreel on your watch/),
  ).toBeOnTheScreen();
});

it('asks for an update after a watch message of a newer version', async () => {
  await openSettings();

  await act(() =>
    services.watchLink.deliverMessages([
      { version: 2, messageId: 'message-1' },
    ]),
  );

  expect(
    await screen.findByText('Update Tapreel on this phone'),
  ).toBeOnTheScreen();
});

it('returns Home to its empty state after all data is deleted', async () => {
  await seedSession(services);
  await openSettings();

  await pressButton('Delete all data');
  await pressButton('Delete everything');
  await screen.findByText('All data deleted');
  await pressButton('Back');

  expect(await screen.findByText(/^No sessions yet/)).toBeOnTheScreen();
});

it('has a license for every dependency', () => {
  expect(licenses.map(({ name }) => name)).toEqual([
    'Inter',
    ...Object.keys(dependencies),
  ]);
});
