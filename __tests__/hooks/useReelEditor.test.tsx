import { act, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import Button from '../../src/components/Button';
import { useReelEditor } from '../../src/hooks/useReelEditor';
import { useReel } from '../../src/hooks/useReels';
import { updateReelFields } from '../../src/operations/reelDrafts';
import { setReelFields } from '../../src/reels/edits';
import { pressButton } from '../../test/controls';
import {
  createTestServices,
  type TestServices,
} from '../../test/createTestServices';
import { readSeededReel } from '../../test/readDatabase';
import { renderWithProviders } from '../../test/renderApp';
import { seedReel } from '../../test/seedReel';

function IncrementButton(): ReactElement {
  const reel = useReel('reel-1').data;
  const { editReel } = useReelEditor('reel-1');
  return (
    <Button
      label={`${reel?.preSec}/${reel?.postSec}`}
      onPress={() =>
        editReel(current =>
          setReelFields(current, { preSec: current.preSec + 1 }),
        )
      }
    />
  );
}

let services: TestServices;

beforeEach(async () => {
  services = createTestServices();
  await seedReel(services);
  await renderWithProviders(<IncrementButton />, services);
});

async function failFirstEdit(): Promise<void> {
  services.keyValueStore.failNextCall('setMany');
  await pressButton('5/3');
  await screen.findByText(/That was not saved/);
}

it('shows edits before their write finishes', async () => {
  jest
    .spyOn(services.keyValueStore, 'setMany')
    .mockReturnValue(new Promise(() => {}));
  await pressButton('5/3');
  await pressButton('6/3');
  expect(await screen.findByText('7/3')).toBeOnTheScreen();
});

it('keeps an edit whose write failed when the reel is read again', async () => {
  await failFirstEdit();
  await act(() => updateReelFields(services, 'reel-1', { postSec: 9 }));
  expect(await screen.findByText('6/9')).toBeOnTheScreen();
});

it('stores only the edited fields on Retry', async () => {
  await failFirstEdit();
  await act(() => updateReelFields(services, 'reel-1', { postSec: 9 }));
  await pressButton('Retry');
  await waitFor(async () =>
    expect(await readSeededReel(services)).toMatchObject({
      preSec: 6,
      postSec: 9,
    }),
  );
});
