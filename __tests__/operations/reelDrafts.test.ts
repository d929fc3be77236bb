import {
  discardReel,
  openReelDraft,
  updateReelFields,
} from '../../src/operations/reelDrafts';
import { updateSettings } from '../../src/settings/store';
import {
  createTestServices,
  type TestServices,
} from '../../test/createTestServices';
import { readSeededReel } from '../../test/readDatabase';
import { seedReel } from '../../test/seedReel';
import { seedSession } from '../../test/seedSession';

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
});

describe('openReelDraft', () => {
  it('creates a draft at step 2 with the window from Settings', async () => {
    await seedSession(services);
    await services.database.write(transaction =>
      updateSettings(transaction, { preSec: 9, postSec: 2 }),
    );
    expect(await openReelDraft(services, 'session-1')).toMatchObject({
      step: 2,
      state: 'draft',
      preSec: 9,
      postSec: 2,
    });
  });

  it("returns the session's unfinished reel", async () => {
    await seedReel(services, { state: 'failed' });
    expect((await openReelDraft(services, 'session-1')).id).toBe('reel-1');
  });

  it("starts a second reel with the session's videos", async () => {
    await seedReel(services, { state: 'done' });
    expect(await openReelDraft(services, 'session-1')).toMatchObject({
      id: 'id-1',
      videoRefIds: ['video-1'],
    });
  });

  it('rejects a session that does not exist', async () => {
    await expect(openReelDraft(services, 'absent')).rejects.toThrow('absent');
  });
});

it('stamps updatedAt on an update', async () => {
  await seedReel(services);
  await updateReelFields(services, 'reel-1', { isMuted: true });
  expect(await readSeededReel(services)).toMatchObject({
    isMuted: true,
    updatedAt: '2027-01-10T10:00:00.000Z',
  });
});

it('discards a reel with its files', async () => {
  await seedReel(services);
  await services.fileStore.writeTextFile('reels/reel-1/reel.mp4', '');
  await discardReel(services, 'reel-1');
  expect(await readSeededReel(services)).toBeNull();
  expect(services.fileStore.textByPath.size).toBe(0);
});

it('keeps a reel whose files cannot be deleted, so that it can be discarded again', async () => {
  await seedReel(services);
  jest
    .spyOn(services.fileStore, 'deletePath')
    .mockRejectedValue(new Error('EIO'));
  await discardReel(services, 'reel-1').catch(() => undefined);
  expect(await readSeededReel(services)).not.toBeNull();
});
