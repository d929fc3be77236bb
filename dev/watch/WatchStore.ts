import type { TagsMessage, WatchMessage } from '../../src/watch/protocol';
import type { Journal } from './Journal';
import type { WatchSession } from './WatchState';

/** The whole session and settings, and a change to the queue. */
interface Entry {
  session: WatchSession | null;
  settings: TagsMessage | null;
  addedMessages: WatchMessage[];
  removedIds: string[];
}

/**
 * The watch's session, settings and queue, with every change written to a journal.
 * A change whose write fails stays in memory, and the next write includes it.
 */
export class WatchStore {
  session: WatchSession | null = null;
  settings: TagsMessage | null = null;
  pendingMessages: WatchMessage[] = [];
  hasStorageError = false;

  constructor(private readonly journal: Journal) {
    for (const entry of journal.readEntries()) {
      this.applyEntry(JSON.parse(entry) as Entry);
    }
  }

  enqueueMessage(message: WatchMessage, session: WatchSession | null): void {
    this.commitChange({ session, addedMessages: [message] });
  }

  /** Returns false, and writes nothing, when no pending message has one of `messageIds`. */
  removeMessages(messageIds: string[]): boolean {
    const isAnyPending = this.pendingMessages.some(message =>
      messageIds.includes(message.messageId),
    );
    if (isAnyPending) {
      this.commitChange({ removedIds: messageIds });
    }
    return isAnyPending;
  }

  updateSettings(settings: TagsMessage): void {
    this.commitChange({ settings });
  }

  retryWrite(): void {
    if (this.hasStorageError) {
      this.attemptWrite(() => this.writeSnapshot());
    }
  }

  private createEntry(change: Partial<Entry>): Entry {
    const { session, settings } = this;
    return { session, settings, addedMessages: [], removedIds: [], ...change };
  }

  private commitChange(change: Partial<Entry>): void {
    const entry = this.createEntry(change);
    this.applyEntry(entry);
    // An empty queue has a snapshot of constant size, so that is when the journal is compacted.
    if (this.hasStorageError || this.pendingMessages.length === 0) {
      this.attemptWrite(() => this.writeSnapshot());
    } else {
      this.attemptWrite(() => this.journal.appendEntry(JSON.stringify(entry)));
    }
  }

  private applyEntry(entry: Entry): void {
    const removedIds = new Set(entry.removedIds);
    this.session = entry.session;
    this.settings = entry.settings;
    this.pendingMessages = this.pendingMessages
      .filter(message => !removedIds.has(message.messageId))
      .concat(entry.addedMessages);
  }

  private writeSnapshot(): void {
    const snapshot = this.createEntry({ addedMessages: this.pendingMessages });
    this.journal.replaceEntries(JSON.stringify(snapshot));
  }

  private attemptWrite(write: () => void): void {
    try {
      write();
      this.hasStorageError = false;
    } catch {
      this.hasStorageError = true;
    }
  }
}
