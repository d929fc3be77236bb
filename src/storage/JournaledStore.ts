import { getUtf8ByteCount } from '../utils/getUtf8ByteCount';
import { splitIntoChunks } from '../utils/splitIntoChunks';
import { keyNames } from './keyNames';
import {
  MAX_KEYS_PER_CALL,
  MAX_VALUE_SIZE_BYTES,
  type KeyValueStore,
} from './KeyValueStore';
import { StorageError } from './StorageError';

/** The new text of each changed key. Null removes the key. */
export type TextChanges = Map<string, string | null>;

const MAX_BYTES_PER_CODE_UNIT = 3;
const JOURNAL_CHUNK_LENGTH = 250_000;

function assertValueSize(keyName: string, text: string): void {
  if (
    text.length * MAX_BYTES_PER_CODE_UNIT > MAX_VALUE_SIZE_BYTES &&
    getUtf8ByteCount(text) > MAX_VALUE_SIZE_BYTES
  ) {
    throw new StorageError(
      'valueTooLarge',
      `The value of "${keyName}" exceeds ${MAX_VALUE_SIZE_BYTES} bytes`,
    );
  }
}

function partitionChanges(changes: TextChanges): {
  writtenEntries: [string, string][];
  removedKeyNames: string[];
} {
  const writtenEntries: [string, string][] = [];
  const removedKeyNames: string[] = [];
  changes.forEach((text, keyName) => {
    if (text === null) {
      removedKeyNames.push(keyName);
    } else {
      writtenEntries.push([keyName, text]);
    }
  });
  return { writtenEntries, removedKeyNames };
}

function listChunkKeyNames(chunkCount: number): string[] {
  return Array.from({ length: chunkCount }, (_, chunkIndex) =>
    keyNames.journalChunk(chunkIndex),
  );
}

function listJournalKeyNames(chunkCount: number): string[] {
  return [keyNames.journal, ...listChunkKeyNames(chunkCount)];
}

/**
 * Makes any set of writes and removals atomic. Changes that do not fit one `setMany`
 * are committed as a journal in one `setMany`, and then applied in repeatable steps.
 * Until a journal is fully applied, reads take its changes from memory.
 * Callers must not overlap calls.
 */
export class JournaledStore {
  private journal: { changes: TextChanges; chunkCount: number } | null = null;

  constructor(private readonly store: KeyValueStore) {}

  /** Loads the journal of an interrupted commit. Call it before any other method. */
  async loadJournal(): Promise<void> {
    const [chunkCountText] = await this.readTexts([keyNames.journal]);
    if (chunkCountText) {
      const chunkCount = Number(chunkCountText);
      const chunks = await this.readTexts(listChunkKeyNames(chunkCount));
      const text = chunks.map(chunk => JSON.parse(chunk ?? '') as string);
      const entries = JSON.parse(text.join('')) as [string, string | null][];
      this.journal = { changes: new Map(entries), chunkCount };
    }
  }

  async readTexts(names: string[]): Promise<(string | null)[]> {
    const texts: (string | null)[] = [];
    for (const chunk of splitIntoChunks(names, MAX_KEYS_PER_CALL)) {
      const textByName = await this.store.getMany(chunk);
      for (const name of chunk) {
        const journalText = this.journal?.changes.get(name);
        texts.push(
          journalText === undefined ? (textByName[name] ?? null) : journalText,
        );
      }
    }
    return texts;
  }

  /** Omits the journal's own keys. Keys that an unapplied journal removes are listed, and read as null. */
  async listKeyNames(): Promise<string[]> {
    const storedNames = await this.store.getAllKeys();
    if (this.journal === null) {
      return storedNames;
    }
    const names = new Set([...storedNames, ...this.journal.changes.keys()]);
    listJournalKeyNames(this.journal.chunkCount).forEach(name =>
      names.delete(name),
    );
    return [...names];
  }

  /** Rejects only when none of `changes` took effect. */
  async commitChanges(changes: TextChanges): Promise<void> {
    const { writtenEntries, removedKeyNames } = partitionChanges(changes);
    writtenEntries.forEach(([name, text]) => assertValueSize(name, text));
    await this.applyJournal();

    if (removedKeyNames.length === 0 && changes.size <= MAX_KEYS_PER_CALL) {
      await this.store.setMany(Object.fromEntries(writtenEntries));
      return;
    }
    await this.writeJournal(changes);
    await this.tryApplyJournal();
  }

  /** A journal is already durable, so after a failure the next commit applies it. */
  async tryApplyJournal(): Promise<void> {
    await this.applyJournal().catch(() => undefined);
  }

  private async applyJournal(): Promise<void> {
    if (this.journal === null) {
      return;
    }
    const { changes, chunkCount } = this.journal;
    const { writtenEntries, removedKeyNames } = partitionChanges(changes);
    for (const chunk of splitIntoChunks(removedKeyNames, MAX_KEYS_PER_CALL)) {
      await this.store.removeMany(chunk);
    }
    for (const chunk of splitIntoChunks(writtenEntries, MAX_KEYS_PER_CALL)) {
      await this.store.setMany(Object.fromEntries(chunk));
    }
    await this.store.removeMany(listJournalKeyNames(chunkCount));
    this.journal = null;
  }

  private async writeJournal(changes: TextChanges): Promise<void> {
    const text = JSON.stringify([...changes]);
    const chunkCount = Math.ceil(text.length / JOURNAL_CHUNK_LENGTH);
    const entries: Record<string, string> = {
      [keyNames.journal]: String(chunkCount),
    };
    listChunkKeyNames(chunkCount).forEach((name, chunkIndex) => {
      const startIndex = chunkIndex * JOURNAL_CHUNK_LENGTH;
      // JSON escapes a surrogate pair that the cut splits, which UTF-8 cannot store.
      entries[name] = JSON.stringify(
        text.slice(startIndex, startIndex + JOURNAL_CHUNK_LENGTH),
      );
    });
    await this.store.setMany(entries);
    this.journal = { changes, chunkCount };
  }
}
