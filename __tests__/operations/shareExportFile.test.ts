import { shareExportFile } from '../../src/operations/shareExportFile';
import { FakeFileStore } from '../../test/fakes/FakeFileStore';
import {
  createExportSourceFixture,
  createGoalMark,
} from '../../test/fixtures/exportSource';

const source = createExportSourceFixture({ marks: [createGoalMark(20_000)] });

function createServices() {
  return {
    fileStore: new FakeFileStore(),
    shareSheet: { shareFile: jest.fn(() => Promise.resolve()) },
  };
}

describe('shareExportFile', () => {
  it('writes the file under exports/', async () => {
    const services = createServices();
    await shareExportFile(services, 'txt', source, jest.fn());
    expect([...services.fileStore.textByPath]).toEqual([
      ['exports/Sunday five-a-side.txt', '00:20 Goal\n'],
    ]);
  });

  it('opens the share sheet with the URI, name and MIME type', async () => {
    const services = createServices();
    await shareExportFile(services, 'csv', source, jest.fn());
    expect(services.shareSheet.shareFile).toHaveBeenCalledWith({
      uri: 'file:///exports/Sunday five-a-side.csv',
      fileName: 'Sunday five-a-side.csv',
      mimeType: 'text/csv',
    });
  });

  it('rejects with writeFailed, without sharing, when the write fails', async () => {
    const services = createServices();
    jest
      .spyOn(services.fileStore, 'writeTextFile')
      .mockRejectedValue(new Error('ENOSPC'));
    await expect(
      shareExportFile(services, 'csv', source, jest.fn()),
    ).rejects.toMatchObject({ code: 'writeFailed' });
    expect(services.shareSheet.shareFile).not.toHaveBeenCalled();
  });

  it('reports shareFailed when the share sheet fails', async () => {
    const services = createServices();
    services.shareSheet.shareFile.mockRejectedValue(new Error('No activity'));
    const onShareError = jest.fn();
    await shareExportFile(services, 'csv', source, onShareError);
    expect(onShareError).toHaveBeenCalledWith(
      expect.objectContaining({ code: 'shareFailed' }),
    );
  });
});
