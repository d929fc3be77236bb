import { screen, userEvent, waitFor } from '@testing-library/react-native';
import type { Reel } from '../../src/reels/model';
import { expectText, pressButton } from '../../test/controls';
import {
  createTestServices,
  type TestServices,
} from '../../test/createTestServices';
import { readSeededReel } from '../../test/readDatabase';
import { renderApp } from '../../test/renderApp';
import { seedReel } from '../../test/seedReel';

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
});

async function openExportStep(overrides: Partial<Reel> = {}): Promise<void> {
  await seedReel(services, { step: 5, ...overrides });
  await renderApp(services);
  await pressButton(/Continue your reel/);
}

async function startExport(overrides: Partial<Reel> = {}): Promise<void> {
  await openExportStep(overrides);
  await pressButton('Export');
}

describe('options', () => {
  it('shows the duration and size of both modes', async () => {
    await openExportStep();
    await expectText('3 clips · 0:23 · about 24 MB');
    await expectText('2 videos · 0:23 · about 24 MB');
  });

  it('offers no export without an included clip', async () => {
    const excluded = { included: false };
    await openExportStep({
      markEdits: {
        'mark-20000': excluded,
        'mark-50000': excluded,
        'mark-80000': excluded,
      },
    });
    await expectText('There is nothing to export yet');
  });
});

describe('the poster of a 9:16 reel', () => {
  const verticalReel = { outputShape: '9:16', scaleMode: 'fill' } as const;

  it('keeps its shape while exporting', async () => {
    void services.reelRenderer.suspendNextRender(0);
    await startExport(verticalReel);
    await expectText('Exporting your reel');
    expect(screen.getByTestId('framed-poster')).toHaveStyle({
      aspectRatio: 9 / 16,
    });
  });

  it('keeps its shape after a failure', async () => {
    services.reelRenderer.failNextRender();
    await startExport(verticalReel);
    await expectText('The export did not finish');
    expect(screen.getByTestId('framed-poster')).toHaveStyle({
      aspectRatio: 9 / 16,
    });
  });
});

describe('while exporting', () => {
  beforeEach(async () => {
    void services.reelRenderer.suspendNextRender(1);
    await startExport({ exportMode: 'byCategory' });
    await expectText('Exporting 2 of 2');
  });

  it('returns to the options on Cancel', async () => {
    await pressButton('Cancel');
    await expectText('One video per tag');
  });

  it('cancels the export after the user confirms leaving', async () => {
    await pressButton('Back');
    await pressButton('Stop export');
    await waitFor(async () =>
      expect((await readSeededReel(services))?.state).toBe('draft'),
    );
  });
});

describe('after a failure', () => {
  it('finishes on Retry', async () => {
    services.reelRenderer.failNextRender();
    await startExport();
    await expectText(/The video could not be encoded/);
    await pressButton('Retry');
    await expectText('Saved to your library');
  });

  it('shows the storage needed', async () => {
    services.fileStore.freeSpaceBytes = 12e6;
    await startExport();
    await expectText(/needs 57 MB, and 12 MB is free/);
  });

  it('leads to step 2 for a missing video', async () => {
    await openExportStep();
    services.videoLibrary.removeFile('videos/match.mp4');
    await pressButton('Export');
    await expectText(/can no longer open match\.mp4/);
    await pressButton('Pick again');
    await expectText(/Step 2 of 5/);
  });
});

describe('when done', () => {
  it('shares the selected file', async () => {
    await startExport({ exportMode: 'byCategory' });
    await expectText('2 videos saved to your library');
    await userEvent.press(screen.getByRole('radio', { name: /Save/ }));
    await pressButton('Share');
    expect(services.shareSheet.shareFile).toHaveBeenCalledWith({
      uri: 'file:///reels/reel-1/Sunday five-a-side - Save.mp4',
      fileName: 'Sunday five-a-side - Save.mp4',
      mimeType: 'video/mp4',
    });
  });

  it('offers the system settings when saving is denied', async () => {
    services.videoLibrary.isSavingDenied = true;
    await startExport();
    await pressButton('Open settings');
    expect(services.systemSettings.openSettings).toHaveBeenCalledTimes(1);
  });

  it('saves the kept file once saving is allowed', async () => {
    services.videoLibrary.isSavingDenied = true;
    await startExport();
    await expectText('Ready, but not in your library');
    services.videoLibrary.isSavingDenied = false;
    await pressButton('Save to library');
    await expectText('Saved to your library');
  });

  it('deletes the reel and returns to Home', async () => {
    await startExport();
    await pressButton('Delete reel');
    await pressButton('Delete');
    await expectText('New Highlight Reel');
    expect(await readSeededReel(services)).toBeNull();
  });
});
