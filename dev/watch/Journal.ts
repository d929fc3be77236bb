/** A durable list of entries, each one line of JSON. Every method throws on failure. */
export interface Journal {
  readEntries(): string[];
  appendEntry(entry: string): void;
  replaceEntries(entry: string): void;
}

export class MemoryJournal implements Journal {
  private entries: string[] = [];

  readEntries(): string[] {
    return this.entries;
  }

  appendEntry(entry: string): void {
    this.entries.push(entry);
  }

  replaceEntries(entry: string): void {
    this.entries = [entry];
  }
}

const STORAGE_KEY = 'tapreel.simulatedWatch.journal';

export function createStorageJournal(storage: Storage): Journal {
  const readEntries = (): string[] =>
    storage.getItem(STORAGE_KEY)?.split('\n') ?? [];
  return {
    readEntries,
    appendEntry: entry =>
      storage.setItem(STORAGE_KEY, [...readEntries(), entry].join('\n')),
    replaceEntries: entry => storage.setItem(STORAGE_KEY, entry),
  };
}
