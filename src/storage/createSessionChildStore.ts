import type { z } from 'zod';
import {
  createListKey,
  createRecordKey,
  idSchema,
  type RecordKey,
} from './RecordKey';
import type { Reader, Transaction } from './Transaction';

interface SessionChildStore<Child> {
  readChild: (reader: Reader, id: string) => Promise<Child | null>;
  /** In the order in which they were added to the session. */
  listChildren: (reader: Reader, sessionId: string) => Promise<Child[]>;
  /** Validates, then adds or replaces. A changed `sessionId` moves the record. */
  writeChild: (transaction: Transaction, child: Child) => Promise<void>;
  /** Resolves to the new record, or to null when `id` is absent. */
  updateChild: (
    transaction: Transaction,
    id: string,
    update: (child: Child) => Child,
  ) => Promise<Child | null>;
  deleteChild: (transaction: Transaction, id: string) => Promise<void>;
}

interface SessionChildStoreOptions<Child> {
  schema: z.ZodType<Child>;
  getRecordKeyName: (id: string) => string;
  getIdListKeyName: (sessionId: string) => string;
  /** Runs in the transaction of each change. `child` is null after a deletion. */
  updateIndex?: (
    transaction: Transaction,
    id: string,
    child: Child | null,
  ) => Promise<void>;
}

/** Stores records that belong to a session: one key each, and an id list per session. */
export function createSessionChildStore<
  Child extends { id: string; sessionId: string },
>(options: SessionChildStoreOptions<Child>): SessionChildStore<Child> {
  const getRecordKey = (id: string): RecordKey<Child | null> =>
    createRecordKey(options.getRecordKeyName(id), options.schema);
  const getIdListKey = (sessionId: string): RecordKey<readonly string[]> =>
    createListKey(options.getIdListKeyName(sessionId), idSchema);

  async function removeFromIdList(
    transaction: Transaction,
    child: Child,
  ): Promise<void> {
    const key = getIdListKey(child.sessionId);
    const ids = (await transaction.getValue(key)).filter(id => id !== child.id);
    if (ids.length === 0) {
      transaction.removeKey(key.name);
    } else {
      transaction.setValue(key, ids);
    }
  }

  const store: SessionChildStore<Child> = {
    readChild: (reader, id) => reader.getValue(getRecordKey(id)),

    async listChildren(reader, sessionId) {
      const ids = await reader.getValue(getIdListKey(sessionId));
      const children = await reader.getValues(ids.map(getRecordKey));
      return children.filter(child => child !== null);
    },

    async writeChild(transaction, child) {
      const previous = await store.readChild(transaction, child.id);
      transaction.setValue(getRecordKey(child.id), options.schema.parse(child));
      if (previous !== null && previous.sessionId !== child.sessionId) {
        await removeFromIdList(transaction, previous);
      }
      const idListKey = getIdListKey(child.sessionId);
      const ids = await transaction.getValue(idListKey);
      if (!ids.includes(child.id)) {
        transaction.setValue(idListKey, [...ids, child.id]);
      }
      await options.updateIndex?.(transaction, child.id, child);
    },

    async updateChild(transaction, id, update) {
      const previous = await store.readChild(transaction, id);
      if (previous === null) {
        return null;
      }
      const child = update(previous);
      await store.writeChild(transaction, child);
      return child;
    },

    async deleteChild(transaction, id) {
      const child = await store.readChild(transaction, id);
      if (child !== null) {
        transaction.removeKey(options.getRecordKeyName(id));
        await removeFromIdList(transaction, child);
        await options.updateIndex?.(transaction, id, null);
      }
    },
  };
  return store;
}
