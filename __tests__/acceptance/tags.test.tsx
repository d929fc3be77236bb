import { screen } from '@testing-library/react-native';
import { TAG_SWATCHES } from '../../src/tags/swatches';
import { getTintColor } from '../../src/theme';
import { pressButton, pressControl } from '../../test/controls';
import { createTestServices } from '../../test/createTestServices';
import { createMarkFixture } from '../../test/fixtures/records';
import { renderApp } from '../../test/renderApp';
import { seedSession } from '../../test/seedSession';

async function expectTimelineChipColor(colorHex: string): Promise<void> {
  await pressButton(/Sunday five-a-side/);
  expect(await screen.findByTestId('tag-chip')).toHaveStyle({
    backgroundColor: getTintColor(colorHex),
  });
  await pressButton('Back');
}

it("check 5: changing a tag's color updates the timeline chips", async () => {
  const services = createTestServices();
  await seedSession(services, [createMarkFixture({ tagId: 'tag-goal' })]);
  await renderApp(services);
  await expectTimelineChipColor(TAG_SWATCHES.green);

  await pressButton('Tags');
  await pressButton('Edit Goal');
  await pressControl('radio', 'Pink');
  await pressButton('Save');
  await pressButton('Back');

  await expectTimelineChipColor(TAG_SWATCHES.pink);
});
