import type { Reel } from '../../src/reels/model';
import {
  deleteReel,
  listReels,
  listUnfinishedReels,
  readReel,
  updateReel,
  writeReel,
} from '../../src/reels/store';
import { createDatabase, type Database } from '../../src/storage/Database';
import { FakeKeyValueStore } from '../../test/fakes/FakeKeyValueStore';
import { getTimestampAt } from '../../test/fixtures/records';
import { createReelFixture } from '../../test/fixtures/reel';

let database: Database;
beforeEach(() => {
  database = createDatabase(new FakeKeyValueStore());
});

function storeReel(overrides: Partial<Reel>): Promise<void> {
  return database.write(transaction =>
    writeReel(transaction, createReelFixture(overrides)),
  );
}

async function listReelIds(sessionId: string): Promise<string[]> {
  const reels = await database.read(reader => listReels(reader, sessionId));
  return reels.map(reel => reel.id);
}

describe('the reel store', () => {
  it('keeps the order of adding when a record is rewritten', async () => {
    await storeReel({ id: 'first' });
    await storeReel({ id: 'second' });
    await storeReel({ id: 'first', step: 5 });
    expect(await listReelIds('session-1')).toEqual(['first', 'second']);
  });

  it('moves a record whose sessionId changes', async () => {
    await storeReel({});
    await storeReel({ sessionId: 'session-2' });
    expect([
      await listReelIds('session-1'),
      await listReelIds('session-2'),
    ]).toEqual([[], ['reel-1']]);
  });

  it('rejects an invalid record', async () => {
    await expect(storeReel({ preSec: 31 })).rejects.toThrow('preSec');
  });

  it('does not bring a deleted record back through an update', async () => {
    await storeReel({});
    await database.write(transaction => deleteReel(transaction, 'reel-1'));
    await database.write(transaction =>
      updateReel(transaction, 'reel-1', reel => reel),
    );
    expect(
      await database.read(reader => readReel(reader, 'reel-1')),
    ).toBeNull();
  });

  it('lists the reels that are not done, latest update first', async () => {
    await storeReel({
      id: 'newer',
      state: 'failed',
      updatedAt: getTimestampAt(2000),
    });
    await storeReel({ id: 'older', updatedAt: getTimestampAt(1000) });
    await storeReel({ id: 'finished', state: 'done' });
    expect(await database.read(listUnfinishedReels)).toMatchObject([
      { id: 'newer' },
      { id: 'older' },
    ]);
  });
});
