import { act, waitFor } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import Button from '../../src/components/Button';
import VideoThumbnail from '../../src/components/VideoThumbnail';
import { pressButton } from '../../test/controls';
import { createTestServices } from '../../test/createTestServices';
import { renderWithProviders } from '../../test/renderApp';

function Thumbnails(): ReactElement {
  const [positionsMs, setPositionsMs] = useState([1, 2, 3]);
  return (
    <>
      <Button label="Add" onPress={() => setPositionsMs([1, 2, 3, 4])} />
      {positionsMs.map(positionMs => (
        <VideoThumbnail
          key={positionMs}
          assetUri="video"
          positionMs={positionMs}
        />
      ))}
    </>
  );
}

it('decodes a later request before the ones that still wait', async () => {
  const services = createTestServices();
  let finishDecoding: (uri: string) => void;
  const decoding = new Promise<string>(resolve => (finishDecoding = resolve));
  const createThumbnail = jest
    .spyOn(services.videoLibrary, 'createThumbnail')
    .mockReturnValue(decoding);
  await renderWithProviders(<Thumbnails />, services);

  services.clock.advanceTime(1000);
  await pressButton('Add');
  await act(() => finishDecoding('file:///frame.jpg'));

  await waitFor(() =>
    expect(
      createThumbnail.mock.calls.map(([, positionMs]) => positionMs),
    ).toEqual([1, 2, 4, 3]),
  );
});
