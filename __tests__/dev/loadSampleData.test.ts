import { loadSampleData } from '../../dev/sampleData/loadSampleData';
import { createTestServices } from '../../test/createTestServices';
import { readAllMarks } from '../../test/readDatabase';

it('tags the marks before the app has started', async () => {
  const services = createTestServices();
  await loadSampleData(services);
  expect(await readAllMarks(services)).toContainEqual(
    expect.objectContaining({ tagId: 'tag-goal' }),
  );
});
