import { screen, waitFor } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import Button from '../../../src/components/Button';
import ClipCard from '../../../src/screens/reelClips/list/ClipCard';
import type { Preview } from '../../../src/screens/reelClips/preview/usePreview';
import { useClipActions } from '../../../src/screens/reelClips/useClipActions';
import { pressButton } from '../../../test/controls';
import { createTestServices } from '../../../test/createTestServices';
import {
  createReelSourceFixture,
  getClipAt,
} from '../../../test/fixtures/reelSource';
import { renderWithProviders } from '../../../test/renderApp';

const source = createReelSourceFixture();
/** A closed card does not use the preview. */
const unusedPreview = {} as Preview;

/** Gives one card another clip, as FlashList does while scrolling. */
function RecycledCard(): ReactElement {
  const [clipIndex, setClipIndex] = useState(0);
  const actions = useClipActions(source, null, unusedPreview);
  return (
    <>
      <Button label="Recycle" onPress={() => setClipIndex(1)} />
      <ClipCard
        actions={actions}
        clip={getClipAt(source, clipIndex)}
        isSelected={false}
        isTrimmed={false}
        isVideoNamed={false}
        onSelect={jest.fn()}
        onHeightChange={jest.fn()}
      />
    </>
  );
}

function countImages(): number {
  return screen.container.queryAll(({ type }) => type === 'Image').length;
}

it("shows no other clip's frame while its own is decoded", async () => {
  const services = createTestServices();
  jest
    .spyOn(services.videoLibrary, 'createThumbnail')
    .mockResolvedValueOnce('file:///first.jpg')
    .mockReturnValueOnce(new Promise(() => undefined));
  await renderWithProviders(<RecycledCard />, services);
  await waitFor(() => expect(countImages()).toBe(1));

  await pressButton('Recycle');

  expect(countImages()).toBe(0);
});
