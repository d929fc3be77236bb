import { restoreSessions } from '../../src/operations/deleteSessions';
import { ingestWatchMessages } from '../../src/operations/ingestWatchMessages';
import { listReels, listUnfinishedReels } from '../../src/reels/store';
import { readSessionOverview } from '../../src/sessions/store';
import { readSettings } from '../../src/settings/store';
import { keyNames, parseKeyName } from '../../src/storage/keyNames';
import { listTags } from '../../src/tags/store';
import { listVideos } from '../../src/videos/store';
import {
  createTestServices,
  type TestServices,
} from '../../test/createTestServices';
import { FakeKeyValueStore } from '../../test/fakes/FakeKeyValueStore';
import snapshot from '../../test/fixtures/storageFormat1.json';
import { createMarkMessage } from '../../test/fixtures/watchMessages';
import { readAllMarks, readAllSessions } from '../../test/readDatabase';

// The snapshot stands for data on users' phones. Never regenerate it: make the app read it.

let services: TestServices;
beforeEach(() => {
  services = createTestServices({
    keyValueStore: new FakeKeyValueStore(
      Object.fromEntries(
        Object.entries(snapshot).map(([name, value]) => [
          name,
          JSON.stringify(value),
        ]),
      ),
    ),
  });
});

describe('the format version 1 snapshot', () => {
  it('has every kind of key except the journal, which exists only during a commit', () => {
    const kinds = new Set(
      Object.keys(snapshot).map(name => parseKeyName(name).kind),
    );
    expect(new Set([...kinds, 'journal', 'journalChunk'])).toEqual(
      new Set(Object.keys(keyNames)),
    );
  });

  it('opens its sessions', async () => {
    expect(await services.database.read(readSessionOverview)).toMatchObject({
      sessionCount: 2,
      recentSessions: [
        { session: { name: 'Serve practice' } },
        {
          session: { mergedFrom: ['first-half', 'second-half'] },
          summary: { markCountByTagId: { 'tag-goal': 1, 'tag-save': 1 } },
        },
      ],
      recordingSessions: [{ session: { id: 'recording' } }],
    });
  });

  it('opens its marks', async () => {
    expect(await readAllMarks(services)).toMatchObject([
      { offsetMs: 20_000, tagId: 'tag-goal' },
      { offsetMs: 50_000, tagId: 'tag-save' },
      { offsetMs: 80_000, tagId: null, note: 'Défense, "top" corner ⚽' },
    ]);
  });

  it('opens its tags, with no seconds of their own', async () => {
    expect(await services.database.read(listTags)).toMatchObject(
      ['Highlight', 'Goal', 'Save', 'Mistake', 'Key point'].map(name => ({
        name,
        preSec: null,
        postSec: null,
      })),
    );
  });

  it('opens its settings', async () => {
    expect(await services.database.read(readSettings)).toEqual({
      preSec: 8,
      postSec: 3,
      haptics: false,
    });
  });

  it('opens its videos', async () => {
    expect(
      await services.database.read(reader => listVideos(reader, 'match')),
    ).toMatchObject([snapshot['video/video-1']]);
  });

  it('opens its reels, with the default output settings', async () => {
    const defaults = {
      outputShape: 'original',
      targetDurationSec: null,
      clipOrder: [],
      isMuted: false,
    };
    expect(
      await services.database.read(reader => listReels(reader, 'match')),
    ).toMatchObject([
      { ...snapshot['reel/draft'], ...defaults },
      { ...snapshot['reel/reel-1'], ...defaults },
    ]);
  });

  it('lists its draft', async () => {
    expect(await services.database.read(listUnfinishedReels)).toMatchObject([
      { id: 'draft' },
    ]);
  });

  it('restores its deleted session', async () => {
    await restoreSessions(services, ['deleted']);
    expect(await readAllSessions(services)).toHaveLength(3);
  });

  it('applies its receipts and tombstones to late messages', async () => {
    await ingestWatchMessages(services, [
      createMarkMessage(20_000, { sessionId: 'first-half' }),
      createMarkMessage(30_000, { sessionId: 'first-half' }),
      createMarkMessage(40_000, { sessionId: 'purged' }),
      createMarkMessage(-172_800_000, {
        sessionId: 'before-deletion-of-all-data',
      }),
    ]);
    const marks = await readAllMarks(services);
    expect(marks.map(mark => mark.offsetMs)).toEqual([
      20_000, 30_000, 50_000, 80_000,
    ]);
  });

  it('reports its one backup', async () => {
    expect(await services.database.getProblems()).toEqual({
      isNewerFormat: false,
      skippedRecordCount: 1,
    });
  });
});
