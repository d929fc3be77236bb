import { screen, waitFor } from '@testing-library/react-native';
import ExportSheet from '../../../src/screens/sessionDetail/ExportSheet';
import type { Mark } from '../../../src/sessions/model';
import type { VideoRef } from '../../../src/videos/model';
import { writeVideo } from '../../../src/videos/store';
import { pressButton, pressControl } from '../../../test/controls';
import {
  createTestServices,
  type TestServices,
} from '../../../test/createTestServices';
import { createVideoAt } from '../../../test/fixtures/exportSource';
import { createMarksAt } from '../../../test/fixtures/reelSource';
import { renderWithProviders } from '../../../test/renderApp';
import { seedSession } from '../../../test/seedSession';

async function createSeededServices(
  marks: Mark[],
  videos: VideoRef[] = [],
): Promise<TestServices> {
  const services = createTestServices();
  await seedSession(services, marks);
  await services.database.write(async transaction => {
    for (const video of videos) {
      await writeVideo(transaction, video);
    }
  });
  return services;
}

function renderSheet(services: TestServices): Promise<void> {
  return renderWithProviders(
    <ExportSheet sessionId="session-1" isOpen onClose={jest.fn()} />,
    services,
  );
}

/** Presses a button, waits for the share sheet and returns the text of the only written file. */
async function exportText(
  services: TestServices,
  buttonName: string,
): Promise<string | undefined> {
  await pressButton(buttonName);
  await waitFor(() => expect(services.shareSheet.shareFile).toHaveBeenCalled());
  return [...services.fileStore.textByPath.values()][0];
}

describe('ExportSheet', () => {
  it('shares the marks in the chosen format', async () => {
    const services = await createSeededServices(createMarksAt(20, 50));
    await renderSheet(services);
    expect(await exportText(services, 'TXT')).toBe('00:20\n00:50\n');
  });

  it('ignores a second press while the file is being written', async () => {
    const services = await createSeededServices(createMarksAt(20));
    let finishWrite = () => {};
    const writeTextFile = jest
      .spyOn(services.fileStore, 'writeTextFile')
      .mockReturnValue(new Promise(resolve => (finishWrite = resolve)));
    await renderSheet(services);
    await pressButton('TXT');
    await screen.findByRole('button', { name: 'TXT', busy: true });
    await pressButton('CSV');
    finishWrite();
    await screen.findByRole('button', { name: 'TXT', busy: false });
    expect(writeTextFile).toHaveBeenCalledTimes(1);
  });

  it('exports again when the share sheet never reports its dismissal', async () => {
    const services = await createSeededServices(createMarksAt(20));
    services.shareSheet.shareFile.mockReturnValue(new Promise(() => {}));
    await renderSheet(services);
    await exportText(services, 'TXT');
    await screen.findByRole('button', { name: 'TXT', busy: false });
    await pressButton('CSV');
    await waitFor(() =>
      expect(services.shareSheet.shareFile).toHaveBeenCalledTimes(2),
    );
  });

  it('offers Retry after a failed write', async () => {
    const services = await createSeededServices(createMarksAt(20));
    jest
      .spyOn(services.fileStore, 'writeTextFile')
      .mockRejectedValueOnce(new Error('ENOSPC'));
    await renderSheet(services);
    await pressButton('TXT');
    await screen.findByText('The file was not saved');

    expect(await exportText(services, 'Retry')).toBe('00:20\n');
    expect(screen.queryByText('The file was not saved')).toBeNull();
  });

  it('reports a share sheet that failed to open', async () => {
    const services = await createSeededServices(createMarksAt(20));
    services.shareSheet.shareFile.mockRejectedValue(new Error('No activity'));
    await renderSheet(services);
    await pressButton('SRT subtitles');
    expect(await screen.findByText('Sharing did not open')).toBeOnTheScreen();
  });

  it('offers Retry after a failed read', async () => {
    const { keyValueStore } = await createSeededServices(createMarksAt(20));
    keyValueStore.failNextCall('getMany');
    await renderSheet(createTestServices({ keyValueStore }));
    await pressButton('Retry');
    expect(await screen.findByRole('button', { name: 'CSV' })).toBeEnabled();
  });

  it('explains that a session without marks has nothing to export', async () => {
    await renderSheet(await createSeededServices([]));
    expect(await screen.findByText('No marks to export')).toBeOnTheScreen();
  });

  it('explains that the session no longer exists', async () => {
    await renderSheet(createTestServices());
    expect(
      await screen.findByText('This session no longer exists'),
    ).toBeOnTheScreen();
  });

  describe('with one mark and no aligned video', () => {
    beforeEach(async () => {
      const video = createVideoAt(0, { alignmentState: 'unconfirmed' });
      await renderSheet(await createSeededServices(createMarksAt(20), [video]));
    });

    it('states that times count from the session start', async () => {
      expect(
        await screen.findByText('Times count from the start of the session.'),
      ).toBeOnTheScreen();
    });

    it.each([
      ['FCPXML', /Needs an aligned video/],
      ['YouTube chapters', /Needs 3 chapters/],
    ])('disables %s and shows the reason', async (name, expectedReason) => {
      const row = await screen.findByRole('button', { name, disabled: true });
      expect(row).toHaveTextContent(expectedReason);
    });
  });

  describe('with two videos', () => {
    let services: TestServices;

    beforeEach(async () => {
      services = await createSeededServices(createMarksAt(20, 50, 300, 630), [
        createVideoAt(0, { fileName: 'first.mov' }),
        createVideoAt(600_000, { fileName: 'second.mov' }),
      ]);
      await renderSheet(services);
    });

    it('states that times count from the video with the most marks', async () => {
      expect(
        await screen.findByText('Times count from the start of first.mov.'),
      ).toBeOnTheScreen();
    });

    it('reports the marks outside the origin video', async () => {
      expect(await screen.findByText('2 marks are left out')).toBeOnTheScreen();
    });

    it('reports the marks that FCPXML omits', async () => {
      expect(
        await screen.findByRole('button', { name: 'FCPXML' }),
      ).toHaveTextContent(/Leaves out 1 mark that/);
    });

    it.each([
      ['Video 2', '00:00:25,000 --> 00:00:33,000'],
      ['Session start', '00:10:25,000 --> 00:10:30,000'],
    ])(
      'exports relative to the chosen origin %p',
      async (name, expectedCueTime) => {
        await pressControl('radio', name);
        expect(await exportText(services, 'SRT subtitles')).toContain(
          expectedCueTime,
        );
      },
    );
  });
});
