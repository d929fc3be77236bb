import { z } from 'zod';
import { createDatabase, type Database } from '../../src/storage/Database';
import {
  createListKey,
  createRecordKey,
  type RecordKey,
} from '../../src/storage/RecordKey';
import { FakeKeyValueStore } from '../../test/fakes/FakeKeyValueStore';

const counterKey = createRecordKey('counter', z.int());
const numbersKey = createListKey('numbers', z.int());

function getTextKey(index: number): RecordKey<string | null> {
  return createRecordKey(`text/${index}`, z.string());
}

function openDatabase(entries?: Record<string, string>) {
  const store = new FakeKeyValueStore(entries);
  return { store, database: createDatabase(store) };
}

function readValue<Value>(
  database: Database,
  key: RecordKey<Value>,
): Promise<Value> {
  return database.read(reader => reader.getValue(key));
}

function writeValue<Value>(
  database: Database,
  key: RecordKey<Value>,
  value: Value,
): Promise<void> {
  return database.write(transaction => transaction.setValue(key, value));
}

describe('writes', () => {
  it('runs concurrent read-modify-writes one at a time', async () => {
    const { database } = openDatabase();
    const incrementCounter = (): Promise<void> =>
      database.write(async transaction => {
        const count = (await transaction.getValue(counterKey)) ?? 0;
        transaction.setValue(counterKey, count + 1);
      });
    await Promise.all(Array.from({ length: 20 }, incrementCounter));
    expect(await readValue(database, counterKey)).toBe(20);
  });

  it('stores nothing when the task throws', async () => {
    const { database, store } = openDatabase();
    const write = database.write(transaction => {
      transaction.setValue(counterKey, 1);
      throw new Error('Task failed');
    });
    await expect(write).rejects.toThrow('Task failed');
    expect(store.getEntries()).toEqual({});
  });

  it('keeps the previous value after a failed write', async () => {
    const { database, store } = openDatabase({ counter: '1' });
    store.failNextCall('setMany');
    await expect(writeValue(database, counterKey, 2)).rejects.toThrow(
      'setMany',
    );
    expect(await readValue(database, counterKey)).toBe(1);
  });

  it('refuses a value over the size limit by its key name', async () => {
    const { database } = openDatabase();
    await expect(
      writeValue(database, getTextKey(0), 'é'.repeat(600_000)),
    ).rejects.toThrow('"text/0" exceeds');
  });

  it('reports the changed key names after the commit', async () => {
    const { database } = openDatabase({ formatVersion: '1' });
    const listener = jest.fn();
    database.onChange(listener);
    await writeValue(database, counterKey, 1);
    expect(listener.mock.calls).toEqual([[['counter']]]);
  });
});

describe('reads', () => {
  it('rejects when the store fails, and does not return an empty list', async () => {
    const { database, store } = openDatabase({ numbers: '[1]' });
    await readValue(database, numbersKey);
    store.failNextCall('getMany');
    await expect(readValue(database, numbersKey)).rejects.toThrow('getMany');
  });

  it('opens the store again after a failed first attempt', async () => {
    const { database, store } = openDatabase({ counter: '1' });
    store.failNextCall('getMany');
    await expect(readValue(database, counterKey)).rejects.toThrow('getMany');
    expect(await readValue(database, counterKey)).toBe(1);
  });
});

describe('invalid records', () => {
  it('skips an invalid list item and loads the rest', async () => {
    const { database } = openDatabase({ numbers: '[1,"two",3]' });
    expect(await readValue(database, numbersKey)).toEqual([1, 3]);
  });

  it('reads malformed JSON as absent', async () => {
    const { database } = openDatabase({ counter: '{' });
    expect(await readValue(database, counterKey)).toBeNull();
  });

  it('counts a skipped record once however often it is read', async () => {
    const { database } = openDatabase({ numbers: '[1,"two"]' });
    await readValue(database, numbersKey);
    await readValue(database, numbersKey);
    expect((await database.getProblems()).skippedRecordCount).toBe(1);
  });

  it('keeps the text of an invalid record whose key is overwritten', async () => {
    const { database, store } = openDatabase({ numbers: '[1,"two"]' });
    await writeValue(database, numbersKey, [4]);
    expect(store.getEntries()['backup/0']).toBe('"two"');
  });

  it('still reports an overwritten record after a restart', async () => {
    const { database, store } = openDatabase({ numbers: '[1,"two"]' });
    await writeValue(database, numbersKey, [4]);
    const problems = await openDatabase(
      store.getEntries(),
    ).database.getProblems();
    expect(problems.skippedRecordCount).toBe(1);
  });
});

describe('format version', () => {
  it('is stored with the first write', async () => {
    const { database, store } = openDatabase();
    await writeValue(database, counterKey, 1);
    expect(store.getEntries().formatVersion).toBe('1');
  });

  it('refuses writes to newer data', async () => {
    const { database } = openDatabase({ formatVersion: '2' });
    await expect(writeValue(database, counterKey, 1)).rejects.toMatchObject({
      code: 'newerFormat',
    });
  });

  it('reports newer data as a problem', async () => {
    const { database } = openDatabase({ formatVersion: '2' });
    expect((await database.getProblems()).isNewerFormat).toBe(true);
  });
});

describe('a commit of more than 500 keys', () => {
  const keys = Array.from({ length: 1200 }, (_, index) => getTextKey(index));
  const text = '⚽️🥅"'.repeat(200);

  function writeAllKeys(database: Database): Promise<void> {
    return database.write(transaction =>
      keys.forEach(key => transaction.setValue(key, text)),
    );
  }

  async function countWrittenKeys(database: Database): Promise<number> {
    const values = await database.read(reader => reader.getValues(keys));
    return values.filter(value => value === text).length;
  }

  /** The journal is written, and the first call that applies it fails. */
  async function openWithUnappliedJournal() {
    const { database, store } = openDatabase();
    store.failNextCall('setMany', 1);
    await writeAllKeys(database);
    return { database, store };
  }

  it('is visible while its journal cannot be applied', async () => {
    const { database } = await openWithUnappliedJournal();
    expect(await countWrittenKeys(database)).toBe(1200);
  });

  it('is completed at the next launch', async () => {
    const { store } = await openWithUnappliedJournal();
    expect(
      await countWrittenKeys(openDatabase(store.getEntries()).database),
    ).toBe(1200);
  });

  it('does not overwrite a later write at the next launch', async () => {
    const { database, store } = await openWithUnappliedJournal();
    await writeValue(database, getTextKey(0), 'later');
    const reopened = openDatabase(store.getEntries()).database;
    expect(await readValue(reopened, getTextKey(0))).toBe('later');
  });

  it('leaves no journal once applied', async () => {
    const { database, store } = openDatabase();
    await writeAllKeys(database);
    expect(Object.keys(store.getEntries())).not.toContainEqual(
      expect.stringContaining('journal'),
    );
  });
});
