import { i18n } from '../i18n';
import {
  MAX_MARKS_PER_SESSION,
  type NewMark,
  type Session,
} from '../sessions/model';
import { createSession, endSessionAt } from '../sessions/rules';
import {
  getSessionKey,
  isLiveRecord,
  type SessionRecord,
} from '../sessions/SessionRecord';
import {
  getContinuationId,
  readSessionStatus,
} from '../sessions/sessionStatus';
import {
  addSession,
  endSupersededRecordings,
  updateRecords,
} from '../sessions/writes';
import type { Transaction } from '../storage/Transaction';
import { listTags, readTagIdResolver } from '../tags/store';
import type { Clock } from '../utils/Clock';
import { formatTimestamp } from '../utils/formatTimestamp';
import { admitMessages } from '../watch/admitMessages';
import { isBeforeDeletion } from '../watch/clockLag';
import type { WatchMessage } from '../watch/protocol';
import { hasReceipt } from '../watch/receiptStore';
import { revokeAssumedAlignments } from './revokeAssumedAlignments';
import { extendSessionStart, storeMarks } from './sessionSpan';

type MessageOf<Type> = Extract<WatchMessage, { type: Type }>;

/** Applies one batch of watch messages within a transaction. */
export class WatchIngestion {
  /** Marks are collected first, so that each session's pages change once per batch. */
  private readonly batchBySessionId = new Map<
    string,
    { record: SessionRecord; marks: NewMark[] }
  >();

  constructor(
    private readonly transaction: Transaction,
    private readonly clock: Clock,
  ) {}

  async applyMessages(messages: WatchMessage[]): Promise<void> {
    const nowMs = this.clock.getTimeMs();
    const newMessages = await admitMessages(this.transaction, messages, nowMs);
    if (newMessages.length === 0) {
      return;
    }
    const starts = newMessages.filter(
      message => message.type === 'sessionStart',
    );
    const marks = newMessages.filter(message => message.type === 'mark');
    const ends = newMessages.filter(message => message.type === 'sessionEnd');
    for (const message of starts) {
      await this.applyStart(message, message.sessionId);
    }
    await this.applyMarks(marks);
    for (const message of ends) {
      await this.applyEnd(message);
    }
    await endSupersededRecordings(this.transaction, nowMs);
  }

  /** Creates a session that starts at `message`. An earlier message later moves its start back. */
  private async addWatchSession(
    id: string,
    message: WatchMessage,
    continuedSession?: Session,
  ): Promise<SessionRecord> {
    const hasEnded = await hasReceipt(
      this.transaction,
      message.sessionId,
      'sessionEnd',
    );
    const session = createSession({
      id,
      source: 'watch',
      startedAt: message.ts,
      endedAt: hasEnded ? message.ts : null,
      utcOffsetMinutes:
        message.type === 'sessionStart'
          ? message.utcOffsetMinutes
          : (continuedSession?.utcOffsetMinutes ??
            this.clock.getUtcOffsetMinutes(Date.parse(message.ts))),
      updatedAt: formatTimestamp(this.clock.getTimeMs()),
    });
    if (continuedSession !== undefined) {
      session.name = i18n.t('records.sessionName.continued', {
        name: continuedSession.name,
      });
    }
    return addSession(this.transaction, session);
  }

  private async applyStart(
    message: MessageOf<'sessionStart'>,
    sessionId: string,
  ): Promise<void> {
    const { record, mergedInto, isUnused } = await readSessionStatus(
      this.transaction,
      sessionId,
    );
    if (isUnused) {
      await this.addWatchSession(sessionId, message);
    } else if (mergedInto !== null) {
      await this.applyStart(message, mergedInto);
    } else if (record !== null) {
      const newRecord = await extendSessionStart(
        this.transaction,
        record,
        Date.parse(message.ts),
        message.utcOffsetMinutes,
      );
      await updateRecords(
        this.transaction,
        [newRecord],
        this.clock.getTimeMs(),
      );
    }
  }

  private async applyMarks(messages: MessageOf<'mark'>[]): Promise<void> {
    const resolveTagId = await readTagIdResolver(this.transaction);
    const tags = await listTags(this.transaction);
    const tagIds = new Set<string | null>(tags.map(tag => tag.id));
    for (const message of messages) {
      const record = await this.findMarkTarget(message, message.sessionId);
      if (record !== null) {
        const batch = this.batchBySessionId.get(record.session.id) ?? {
          record,
          marks: [],
        };
        const tagId = resolveTagId(message.tagId ?? null);
        batch.marks.push({
          id: message.markId,
          timestamp: message.ts,
          tagId: tagIds.has(tagId) ? tagId : null,
          note: '',
          origin: 'watch',
        });
        this.batchBySessionId.set(record.session.id, batch);
      }
    }
    for (const { record, marks } of this.batchBySessionId.values()) {
      await storeMarks(this.transaction, record, marks, this.clock.getTimeMs());
      await revokeAssumedAlignments(this.transaction, record.session.id);
    }
  }

  /** Returns the session that takes the mark, or null when the mark was deleted with its session. */
  private async findMarkTarget(
    message: WatchMessage,
    sessionId: string,
    continuedSession?: Session,
  ): Promise<SessionRecord | null> {
    const { record, deletedAt, mergedInto, isUnused } = await readSessionStatus(
      this.transaction,
      sessionId,
    );
    if (isUnused) {
      return this.addWatchSession(sessionId, message, continuedSession);
    }
    if (mergedInto !== null) {
      return this.findMarkTarget(message, mergedInto);
    }
    const isDeleted =
      deletedAt !== null &&
      (await isBeforeDeletion(
        this.transaction,
        message,
        deletedAt,
        this.clock.getTimeMs(),
      ));
    // A session that can be restored keeps the mark, so that Undo loses nothing.
    if (isDeleted && (record === null || this.hasCapacity(record))) {
      return record;
    }
    const continuationId = getContinuationId(sessionId);
    if (!isLiveRecord(record)) {
      return this.findMarkTarget(message, continuationId);
    }
    const continuation = await this.transaction.getValue(
      getSessionKey(continuationId),
    );
    const isInContinuation =
      isLiveRecord(continuation) &&
      Date.parse(message.ts) >= Date.parse(continuation.session.startedAt);
    return this.hasCapacity(record) && !isInContinuation
      ? record
      : this.findMarkTarget(message, continuationId, record.session);
  }

  private hasCapacity(record: SessionRecord): boolean {
    const batchCount =
      this.batchBySessionId.get(record.session.id)?.marks.length ?? 0;
    return record.summary.markCount + batchCount < MAX_MARKS_PER_SESSION;
  }

  private async applyEnd(message: WatchMessage): Promise<void> {
    const { isUnused } = await readSessionStatus(
      this.transaction,
      message.sessionId,
    );
    if (!isUnused) {
      await this.endSessions(message.sessionId, Date.parse(message.ts));
    } else if (
      !(await hasReceipt(this.transaction, message.sessionId, 'sessionStart'))
    ) {
      // With a start receipt, the session was removed along with all data.
      await this.addWatchSession(message.sessionId, message);
    }
  }

  /** Ends a session, the session that it was merged into, and their continuations. */
  private async endSessions(sessionId: string, endMs: number): Promise<void> {
    const { record, mergedInto, isUnused } = await readSessionStatus(
      this.transaction,
      sessionId,
    );
    if (isUnused) {
      return;
    }
    if (record !== null) {
      const session = endSessionAt(record.session, record.summary, endMs);
      await updateRecords(
        this.transaction,
        [{ ...record, session }],
        this.clock.getTimeMs(),
      );
    }
    if (mergedInto !== null) {
      await this.endSessions(mergedInto, endMs);
    }
    await this.endSessions(getContinuationId(sessionId), endMs);
  }
}
