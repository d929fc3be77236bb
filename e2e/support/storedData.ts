import type { Page } from '@playwright/test';
import { deleteSessions } from '../../src/operations/deleteSessions';
import { listSessions } from '../../src/sessions/store';
import { createDatabase, type Database } from '../../src/storage/Database';
import type { Reader } from '../../src/storage/Transaction';
import { systemClock } from '../../src/utils/Clock';
import { FakeFileStore } from '../../test/fakes/FakeFileStore';
import { FakeKeyValueStore } from '../../test/fakes/FakeKeyValueStore';
import { FakeReelRenderer } from '../../test/fakes/FakeReelRenderer';

type Entries = Record<string, string>;
type DataEdit = (database: Database) => Promise<unknown>;

/** Writes `newEntries` to the preview's IndexedDB store, and resolves to all of its entries. */
function exchangeEntries(page: Page, newEntries: Entries): Promise<Entries> {
  return page.evaluate(async entries => {
    const getResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>(resolve => {
        request.onsuccess = () => resolve(request.result);
      });
    const database = await getResult(indexedDB.open('tapreel'));
    const transaction = database.transaction('entries', 'readwrite');
    const store = transaction.objectStore('entries');
    Object.entries(entries).forEach(([key, text]) => store.put(text, key));
    const [keys, texts] = await Promise.all([
      getResult(store.getAllKeys()),
      getResult(store.getAll() as IDBRequest<string[]>),
      new Promise(resolve => (transaction.oncomplete = resolve)),
    ]);
    return Object.fromEntries(
      texts.map((text, index) => [keys[index] as string, text]),
    );
  }, newEntries);
}

async function applyEdit(page: Page, editData: DataEdit): Promise<void> {
  const keyValueStore = new FakeKeyValueStore(await exchangeEntries(page, {}));
  await editData(createDatabase(keyValueStore));
  await exchangeEntries(page, keyValueStore.getEntries());
}

/** Adds or changes records that would take too long to enter by hand, then restarts the app. */
export async function editStoredData(
  page: Page,
  editData: DataEdit,
): Promise<void> {
  const homeTile = page.getByText('New Highlight Reel');
  await homeTile.waitFor({ state: 'attached' });
  await applyEdit(page, editData);
  await page.reload();
  await homeTile.waitFor();
}

export async function readStoredData<Result>(
  page: Page,
  readData: (reader: Reader) => Promise<Result>,
): Promise<Result> {
  const keyValueStore = new FakeKeyValueStore(await exchangeEntries(page, {}));
  return createDatabase(keyValueStore).read(readData);
}

/** Deletes every session without telling the running app. */
export function deleteStoredSessions(page: Page): Promise<void> {
  return applyEdit(page, async database => {
    const entries = await database.read(listSessions);
    const reelRenderer = new FakeReelRenderer(new FakeFileStore());
    await deleteSessions(
      { database, clock: systemClock, reelRenderer },
      entries.map(({ session }) => session.id),
    );
  });
}

/** Restarts the app with every read of `keyName` failing or never completing. */
export async function restartWithReadFault(
  page: Page,
  keyName: string,
  fault: 'fail' | 'suspend',
): Promise<void> {
  await page.addInitScript(
    options => {
      // eslint-disable-next-line @typescript-eslint/unbound-method -- It is called with its store below.
      const { get } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.get = function getWithFault(key) {
        if (key !== options.keyName) {
          return get.call(this, key);
        }
        if (options.fault === 'fail') {
          throw new Error(`Injected fault: reading ${key} failed`);
        }
        const request = get.call(this, key);
        request.onsuccess = event => event.stopImmediatePropagation();
        return request;
      };
    },
    { keyName, fault },
  );
  await page.reload();
}
