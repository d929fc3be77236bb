import { exportReel } from '../../src/operations/exportReel';
import { recoverInterruptedExports } from '../../src/operations/recoverInterruptedExports';
import { discardReel, updateReelFields } from '../../src/operations/reelDrafts';
import { saveReelOutputs } from '../../src/operations/saveReelOutputs';
import { writeVideo } from '../../src/videos/store';
import { VideoLibraryError } from '../../src/videos/VideoLibrary';
import {
  createTestServices,
  type TestServices,
} from '../../test/createTestServices';
import { createMarksAt } from '../../test/fixtures/reelSource';
import { createVideoRefFixture } from '../../test/fixtures/videoRef';
import { readSeededReel } from '../../test/readDatabase';
import { seedReel } from '../../test/seedReel';

const REEL_PATH = 'reels/reel-1/Sunday five-a-side.mp4';
const GOAL_PATH = 'reels/reel-1/Sunday five-a-side - Goal.mp4';
const SAVE_PATH = 'reels/reel-1/Sunday five-a-side - Save.mp4';

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
});

const runExport = (signal?: AbortSignal) =>
  exportReel(services, 'reel-1', signal);
const listStoredPaths = () => [...services.fileStore.textByPath.keys()];
const listRenderedPaths = () =>
  services.reelRenderer.renderedFiles.map(file => file.path);
const listSavedPaths = () =>
  services.videoLibrary.savedFileUris.map(uri => uri.replace('file:///', ''));

/** Starts an export that is suspended in the file with `fileIndex`. */
async function startSuspendedExport(
  fileIndex: number,
): Promise<{ cancelExport: () => Promise<void> }> {
  const controller = new AbortController();
  const suspension = services.reelRenderer.suspendNextRender(fileIndex);
  const completion = runExport(controller.signal);
  await suspension;
  return {
    cancelExport: () => {
      controller.abort();
      return completion;
    },
  };
}

describe('one reel', () => {
  beforeEach(() => seedReel(services));

  it('saves one file and records it', async () => {
    await runExport();
    expect(listSavedPaths()).toEqual([REEL_PATH]);
    expect(await readSeededReel(services)).toMatchObject({
      state: 'done',
      outputUris: [REEL_PATH],
      outputs: [{ clipCount: 3, durationMs: 23_000, isSaved: true }],
    });
  });

  it('holds the wake lock only while it runs', async () => {
    const { cancelExport } = await startSuspendedExport(0);
    expect(services.keepAwake.lockCount).toBe(1);
    await cancelExport();
    expect(services.keepAwake.lockCount).toBe(0);
  });

  it('returns to draft with no file when cancelled', async () => {
    await (await startSuspendedExport(0)).cancelExport();
    expect(await readSeededReel(services)).toMatchObject({ state: 'draft' });
    expect(listStoredPaths()).toEqual([]);
  });

  it('renders nothing when cancelled before the render starts', async () => {
    const controller = new AbortController();
    const completion = runExport(controller.signal);
    controller.abort();
    await completion;
    expect(listRenderedPaths()).toEqual([]);
  });

  it.each(['encodingFailed', 'storageFull', 'interrupted'] as const)(
    'fails with the cause %s',
    async code => {
      services.reelRenderer.failNextRender(code);
      await runExport();
      expect(await readSeededReel(services)).toMatchObject({
        state: 'failed',
        failure: { code },
      });
    },
  );

  it('reports the size needed before rendering when storage is short', async () => {
    services.fileStore.freeSpaceBytes = 30e6;
    await runExport();
    expect(listRenderedPaths()).toEqual([]);
    expect((await readSeededReel(services))?.failure).toEqual({
      code: 'insufficientStorage',
      freeBytes: 30e6,
      requiredBytes: expect.closeTo(56.7e6, -5) as number,
    });
  });

  it('needs the same size to render a file that the library already has', async () => {
    await runExport();
    await services.fileStore.deletePath(REEL_PATH);
    services.fileStore.freeSpaceBytes = 30e6;
    await runExport();
    expect((await readSeededReel(services))?.failure).toMatchObject({
      requiredBytes: expect.closeTo(56.7e6, -5) as number,
    });
  });

  it('takes the poster of a kept file from a video that was picked again', async () => {
    await runExport();
    await services.database.write(transaction =>
      writeVideo(transaction, createVideoRefFixture({ assetUri: 'new.mp4' })),
    );
    await runExport();
    expect(await readSeededReel(services)).toMatchObject({
      outputs: [{ poster: { assetUri: 'new.mp4' } }],
    });
  });

  it('names a missing video', async () => {
    services.videoLibrary.removeFile('videos/match.mp4');
    await runExport();
    expect((await readSeededReel(services))?.failure).toEqual({
      code: 'sourceMissing',
      fileNames: ['match.mp4'],
    });
  });

  it('saves without rendering again after the library failed', async () => {
    jest
      .spyOn(services.videoLibrary, 'saveVideo')
      .mockRejectedValueOnce(new VideoLibraryError('libraryFailed', 'Failed'));
    await runExport();
    await runExport();
    expect(listRenderedPaths()).toEqual([REEL_PATH]);
    expect(listSavedPaths()).toEqual([REEL_PATH]);
  });

  it('does not save twice after the record of the save could not be written', async () => {
    // The third write follows the save.
    services.keyValueStore.failNextCall('setMany', 2);
    await runExport();
    await runExport();
    expect(listSavedPaths()).toEqual([REEL_PATH]);
  });

  it('renders a saved file that has vanished, and does not save it again', async () => {
    await runExport();
    await services.fileStore.deletePath(REEL_PATH);
    await runExport();
    expect(listStoredPaths()).toEqual([REEL_PATH]);
    expect(listSavedPaths()).toEqual([REEL_PATH]);
  });

  it('leaves no file when the reel is deleted meanwhile', async () => {
    const { cancelExport } = await startSuspendedExport(0);
    await discardReel(services, 'reel-1');
    await services.fileStore.writeTextFile(REEL_PATH, 'partial');
    await cancelExport();
    expect(listStoredPaths()).toEqual([]);
  });
});

describe('one file per tag', () => {
  beforeEach(() => seedReel(services, { exportMode: 'byCategory' }));

  it('renders and saves only the missing file on retry', async () => {
    services.reelRenderer.failNextRender('encodingFailed', 1);
    await runExport();
    await runExport();
    expect(listRenderedPaths()).toEqual([GOAL_PATH, SAVE_PATH]);
    expect(listSavedPaths()).toEqual([GOAL_PATH, SAVE_PATH]);
  });

  it('does not save a file again after a cancellation', async () => {
    await (await startSuspendedExport(1)).cancelExport();
    await runExport();
    expect(listSavedPaths()).toEqual([GOAL_PATH, SAVE_PATH]);
  });

  it('renders again only the file whose clips were edited', async () => {
    await runExport();
    await updateReelFields(services, 'reel-1', {
      markEdits: { 'mark-50000': { inOffsetMs: -1000 } },
    });
    await runExport();
    expect(listRenderedPaths()).toEqual([GOAL_PATH, SAVE_PATH, SAVE_PATH]);
  });

  it('deletes the files of an export in the other mode', async () => {
    await runExport();
    await updateReelFields(services, 'reel-1', { exportMode: 'single' });
    await runExport();
    expect(listStoredPaths()).toEqual([REEL_PATH]);
  });

  it('keeps every file when saving is denied', async () => {
    services.videoLibrary.isSavingDenied = true;
    await runExport();
    expect(listStoredPaths()).toEqual([GOAL_PATH, SAVE_PATH]);
    expect(await readSeededReel(services)).toMatchObject({
      state: 'done',
      outputs: [{ isSaved: false }, { isSaved: false }],
    });
  });

  it('saves the kept files once, after saving is allowed', async () => {
    services.videoLibrary.isSavingDenied = true;
    await runExport();
    services.videoLibrary.isSavingDenied = false;
    await saveReelOutputs(services, 'reel-1');
    await saveReelOutputs(services, 'reel-1');
    expect(listSavedPaths()).toEqual([GOAL_PATH, SAVE_PATH]);
  });

  it('fails at the next launch after process termination, and deletes only the partial file', async () => {
    await startSuspendedExport(1);
    await services.fileStore.writeTextFile(SAVE_PATH, 'partial');
    const { keyValueStore, fileStore } = services;
    const restarted = createTestServices({ keyValueStore, fileStore });
    await recoverInterruptedExports(restarted);
    expect(listStoredPaths()).toEqual([GOAL_PATH]);
    expect(await readSeededReel(restarted)).toMatchObject({
      state: 'failed',
      failure: { code: 'interrupted' },
    });
  });
});

it('puts untagged clips into an Untagged file', async () => {
  await seedReel(services, { exportMode: 'byCategory' }, createMarksAt(20));
  await runExport();
  expect(listSavedPaths()).toEqual([
    'reels/reel-1/Sunday five-a-side - Untagged.mp4',
  ]);
});

it('rejects a reel without an included clip', async () => {
  await seedReel(services, {}, []);
  await expect(runExport()).rejects.toThrow('has no included clip');
});
