import { z } from 'zod';
import type { DecodeCache } from './DecodeCache';
import type { JournaledStore, TextChanges } from './JournaledStore';
import { keyNames } from './keyNames';
import { createRecordKey, type RecordKey } from './RecordKey';

/** A consistent view of the data. Returned values are shared, so never mutate them. */
export interface Reader {
  getValue<Value>(key: RecordKey<Value>): Promise<Value>;
  getValues<Value>(keys: RecordKey<Value>[]): Promise<Value[]>;
  /** Whether the store holds the key, valid or not. Ignores uncommitted changes. */
  hasStoredKey(keyName: string): Promise<boolean>;
  /** Whether the last read of `key` skipped an invalid record. */
  hasInvalidRecord(key: RecordKey<unknown>): boolean;
  /** Scans every key name. A listed key can still read as absent. */
  listKeyNames(prefix: string): Promise<string[]>;
}

/** Buffers changes, which its own reads see, until the database commits them together. */
export interface Transaction extends Reader {
  /** Stores `value` without validating it. */
  setValue<Value>(key: RecordKey<Value>, value: NoInfer<Value>): void;
  removeKey(keyName: string): void;
  /** Keeps the text of an invalid record that has no key of its own. */
  backUpText(text: string): void;
}

export const backupCountKey = createRecordKey(keyNames.backupCount, z.int());

export class BufferedTransaction implements Transaction {
  /** The invalid records that reads have skipped, by key name. */
  readonly invalidTextsByKeyName = new Map<string, string[]>();
  private readonly backupTexts: string[] = [];
  private readonly storedValueByKeyName = new Map<string, unknown>();
  private readonly changeByKeyName = new Map<
    string,
    { key: RecordKey<unknown>; value: unknown } | null
  >();

  constructor(
    private readonly store: JournaledStore,
    private readonly decodeCache: DecodeCache,
  ) {}

  async getValue<Value>(key: RecordKey<Value>): Promise<Value> {
    if (!this.storedValueByKeyName.has(key.name)) {
      await this.loadValues([key]);
    }
    return this.getLoadedValue(key);
  }

  async getValues<Value>(keys: RecordKey<Value>[]): Promise<Value[]> {
    await this.loadValues(keys);
    return keys.map(key => this.getLoadedValue(key));
  }

  async hasStoredKey(keyName: string): Promise<boolean> {
    const [text] = await this.store.readTexts([keyName]);
    return text !== null;
  }

  hasInvalidRecord(key: RecordKey<unknown>): boolean {
    return this.invalidTextsByKeyName.has(key.name);
  }

  async listKeyNames(prefix: string): Promise<string[]> {
    const storedNames = await this.store.listKeyNames();
    const names = [...storedNames, ...this.changeByKeyName.keys()];
    return [...new Set(names.filter(name => name.startsWith(prefix)))];
  }

  setValue<Value>(key: RecordKey<Value>, value: Value): void {
    this.changeByKeyName.set(key.name, { key, value });
  }

  removeKey(keyName: string): void {
    this.changeByKeyName.set(keyName, null);
  }

  backUpText(text: string): void {
    this.backupTexts.push(text);
  }

  /** Returns the buffered changes, with a backup of each invalid record that they replace. */
  async encodeChanges(): Promise<TextChanges> {
    const changes: TextChanges = new Map();
    const writtenKeys: RecordKey<unknown>[] = [];
    this.changeByKeyName.forEach(change => {
      if (change !== null) {
        writtenKeys.push(change.key);
      }
    });
    await this.loadValues(writtenKeys);

    const backupTexts = [...this.backupTexts];
    this.changeByKeyName.forEach((change, name) => {
      changes.set(
        name,
        change && this.decodeCache.encodeValue(name, change.value),
      );
      backupTexts.push(...(this.invalidTextsByKeyName.get(name) ?? []));
    });
    if (backupTexts.length > 0) {
      let backupCount = (await this.getValue(backupCountKey)) ?? 0;
      for (const text of backupTexts) {
        changes.set(keyNames.backup(backupCount), text);
        backupCount += 1;
      }
      changes.set(keyNames.backupCount, String(backupCount));
    }
    return changes;
  }

  private async loadValues(keys: RecordKey<unknown>[]): Promise<void> {
    const unreadKeys = keys.filter(
      key => !this.storedValueByKeyName.has(key.name),
    );
    const texts = await this.store.readTexts(unreadKeys.map(key => key.name));
    unreadKeys.forEach((key, index) => {
      const decoded = this.decodeCache.decodeText(key, texts[index] ?? null);
      this.storedValueByKeyName.set(key.name, decoded.value);
      if (decoded.invalidTexts.length > 0) {
        this.invalidTextsByKeyName.set(key.name, decoded.invalidTexts);
      }
    });
  }

  private getLoadedValue<Value>(key: RecordKey<Value>): Value {
    const change = this.changeByKeyName.get(key.name);
    if (change === undefined) {
      return this.storedValueByKeyName.get(key.name) as Value;
    }
    return change === null ? key.emptyValue : (change.value as Value);
  }
}
