import { loadSampleData } from '../../dev/sampleData/loadSampleData';
import { createTestServices } from '../../test/createTestServices';
import { readMarks } from '../../test/sessionScreens';

it('tags the marks before the app has started', async () => {
  const services = createTestServices();
  await loadSampleData(services);
  expect(await readMarks(services)).toContainEqual(
    expect.objectContaining({ tagId: 'tag-goal' }),
  );
});
