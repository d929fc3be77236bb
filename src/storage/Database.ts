import { Mutex } from 'async-mutex';
import { Emitter } from '../utils/Emitter';
import type { Unsubscribe } from '../utils/Unsubscribe';
import { DecodeCache } from './DecodeCache';
import { JournaledStore } from './JournaledStore';
import { keyNames } from './keyNames';
import type { KeyValueStore } from './KeyValueStore';
import { StorageError } from './StorageError';
import {
  backupCountKey,
  BufferedTransaction,
  type Reader,
  type Transaction,
} from './Transaction';

const FORMAT_VERSION = 1;

export interface StorageProblems {
  /** The data was written by a newer version of the app, so every write is refused. */
  isNewerFormat: boolean;
  /** Invalid records that reads have skipped since launch, and those kept as backups. */
  skippedRecordCount: number;
}

/**
 * Runs reads and writes one at a time, in call order. A task must therefore use the
 * reader or transaction that it is given: awaiting the database inside one deadlocks.
 */
export interface Database {
  read<Result>(task: (reader: Reader) => Promise<Result>): Promise<Result>;
  /** Commits all of the task's changes, or none when the task or the store fails. */
  write<Result>(
    task: (transaction: Transaction) => Result | Promise<Result>,
  ): Promise<Result>;
  /** Reports the key names of each commit, and `backupCount` when the problems change. */
  onChange(listener: (changedKeyNames: string[]) => void): Unsubscribe;
  getProblems(): Promise<StorageProblems>;
}

class QueuedDatabase implements Database {
  private readonly queue = new Mutex();
  private readonly decodeCache = new DecodeCache();
  private readonly changeEmitter = new Emitter<string[]>();
  private readonly invalidCountByKeyName = new Map<string, number>();
  private readonly store: JournaledStore;
  /** Undefined until the store is opened, and null while it holds no version. */
  private formatVersionText: string | null | undefined;

  readonly onChange = this.changeEmitter.subscribe;

  constructor(keyValueStore: KeyValueStore) {
    this.store = new JournaledStore(keyValueStore);
  }

  read<Result>(task: (reader: Reader) => Promise<Result>): Promise<Result> {
    return this.queue.runExclusive(async () => {
      const reader = await this.beginTransaction();
      const result = await task(reader);
      this.reportInvalidRecords(reader);
      return result;
    });
  }

  write<Result>(
    task: (transaction: Transaction) => Result | Promise<Result>,
  ): Promise<Result> {
    return this.queue.runExclusive(async () => {
      const transaction = await this.beginTransaction();
      if (this.isNewerFormat()) {
        throw new StorageError(
          'newerFormat',
          `Stored format version ${this.formatVersionText} is newer than ${FORMAT_VERSION}`,
        );
      }
      const result = await task(transaction);
      await this.commitTransaction(transaction);
      return result;
    });
  }

  getProblems(): Promise<StorageProblems> {
    return this.read(async reader => {
      let skippedRecordCount = (await reader.getValue(backupCountKey)) ?? 0;
      this.invalidCountByKeyName.forEach(count => {
        skippedRecordCount += count;
      });
      return { isNewerFormat: this.isNewerFormat(), skippedRecordCount };
    });
  }

  private isNewerFormat(): boolean {
    return Number(this.formatVersionText) > FORMAT_VERSION;
  }

  private async beginTransaction(): Promise<BufferedTransaction> {
    if (this.formatVersionText === undefined) {
      await this.store.loadJournal();
      [this.formatVersionText] = await this.store.readTexts([
        keyNames.formatVersion,
      ]);
      if (!this.isNewerFormat()) {
        await this.store.tryApplyJournal();
      }
    }
    return new BufferedTransaction(this.store, this.decodeCache);
  }

  private async commitTransaction(
    transaction: BufferedTransaction,
  ): Promise<void> {
    const changes = await transaction.encodeChanges();
    this.reportInvalidRecords(transaction);
    if (changes.size === 0) {
      return;
    }
    if (this.formatVersionText === null) {
      changes.set(keyNames.formatVersion, String(FORMAT_VERSION));
    }
    await this.store.commitChanges(changes);
    this.formatVersionText = String(FORMAT_VERSION);

    const changedKeyNames = [...changes.keys()];
    changedKeyNames.forEach(name => this.invalidCountByKeyName.delete(name));
    this.changeEmitter.emit(changedKeyNames);
  }

  private reportInvalidRecords(transaction: BufferedTransaction): void {
    const reportedKeyCount = this.invalidCountByKeyName.size;
    transaction.invalidTextsByKeyName.forEach((texts, keyName) => {
      this.invalidCountByKeyName.set(keyName, texts.length);
    });
    if (this.invalidCountByKeyName.size > reportedKeyCount) {
      this.changeEmitter.emit([keyNames.backupCount]);
    }
  }
}

/** Create one database per store. It opens the store on first use. */
export function createDatabase(keyValueStore: KeyValueStore): Database {
  return new QueuedDatabase(keyValueStore);
}
