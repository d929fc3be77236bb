import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../test/controls';
import { createTestServices } from '../../test/createTestServices';
import { renderApp } from '../../test/renderApp';
import { seedReel } from '../../test/seedReel';

it('check 10: exporting clips of two tags by category saves 2 videos', async () => {
  const services = createTestServices();
  await seedReel(services, { step: 5 });
  await renderApp(services);
  await pressButton(/Continue your reel/);

  await pressControl('radio', /One video per tag/);
  await pressButton('Export');

  await screen.findByText('2 videos saved to your library');
  expect(services.videoLibrary.savedFileUris).toEqual([
    'file:///reels/reel-1/Sunday five-a-side - Goal.mp4',
    'file:///reels/reel-1/Sunday five-a-side - Save.mp4',
  ]);
});
