import {
  MAX_MARKS_PER_SESSION,
  MIN_TAP_INTERVAL_MS,
} from '../../src/sessions/model';
import { MAX_WATCH_TAG_COUNT } from '../../src/tags/model';
import type { Clock } from '../../src/utils/Clock';
import type { IdGenerator } from '../../src/utils/IdGenerator';
import {
  PROTOCOL_VERSION,
  type TagsMessage,
  type WatchMessage,
} from '../../src/watch/protocol';
import type { Journal } from './Journal';
import { MessageSender } from './MessageSender';
import { phoneMessageSchema } from './phoneMessageSchema';
import type { WatchHost } from './WatchHost';
import type {
  MarkResult,
  WatchHaptic,
  WatchSession,
  WatchState,
} from './WatchState';
import { WatchStore } from './WatchStore';

const MAX_CLOCK_SKEW_MS = 60_000;

/** The watch's state machine. It passes the same conformance cases as the Swift and Kotlin ones. */
export class WatchController {
  private readonly store: WatchStore;
  private readonly sender: MessageSender;
  /** Not persisted: a relaunch outlasts the tap interval, and a reboot resets the monotonic clock. */
  private lastTapMonotonicTimeMs = -Infinity;

  constructor(
    journal: Journal,
    private readonly host: WatchHost,
    private readonly clock: Clock,
    private readonly idGenerator: IdGenerator,
  ) {
    this.store = new WatchStore(journal);
    this.sender = new MessageSender(this.store, host);
  }

  getState(): WatchState {
    const { session, settings, pendingMessages, hasStorageError } = this.store;
    return {
      session,
      tags: settings?.tags.slice(0, MAX_WATCH_TAG_COUNT) ?? [],
      pendingMarkCount: pendingMessages.filter(({ type }) => type === 'mark')
        .length,
      hasStorageError,
    };
  }

  /** Does nothing while a session runs. */
  startSession(): void {
    if (this.store.session !== null) {
      return;
    }
    const startTimeMs = this.clock.getTimeMs();
    const session = {
      id: this.idGenerator.createId(),
      startTimeMs,
      markCount: 0,
    };
    const message: WatchMessage = {
      ...this.createMessageFields(session, startTimeMs),
      type: 'sessionStart',
      utcOffsetMinutes: this.clock.getUtcOffsetMinutes(startTimeMs),
    };
    this.lastTapMonotonicTimeMs = -Infinity;
    this.commitMessage(message, session, 'start');
  }

  recordMark(tagId?: string): MarkResult {
    const { session } = this.store;
    const monotonicTimeMs = this.clock.getMonotonicTimeMs();
    if (session === null) {
      return 'noSession';
    }
    if (monotonicTimeMs - this.lastTapMonotonicTimeMs < MIN_TAP_INTERVAL_MS) {
      return 'debounced';
    }
    if (session.markCount >= MAX_MARKS_PER_SESSION) {
      this.playHaptic('limitReached');
      return 'limitReached';
    }
    const fields = this.createMessageFields(session, this.clock.getTimeMs());
    this.lastTapMonotonicTimeMs = monotonicTimeMs;
    this.commitMessage(
      { ...fields, type: 'mark', markId: fields.messageId, tagId },
      { ...session, markCount: session.markCount + 1 },
      'mark',
    );
    return 'recorded';
  }

  /** Does nothing while idle. */
  endSession(): void {
    const { session } = this.store;
    if (session !== null) {
      const fields = this.createMessageFields(session, this.clock.getTimeMs());
      this.commitMessage({ ...fields, type: 'sessionEnd' }, null, 'end');
    }
  }

  /** Applies messages from the phone, and ignores what it cannot decode. */
  receiveTransfer(messages: unknown[]): void {
    for (const rawMessage of messages) {
      const message = phoneMessageSchema.safeParse(rawMessage).data;
      if (message?.type === 'ack') {
        this.applyAcknowledgement(message.messageIds);
      } else if (message?.type === 'tags') {
        this.applySettings(message);
      }
    }
    this.host.renderState(this.getState());
  }

  /** Resends at once and resets the backoff. Call it at launch and when the phone becomes reachable. */
  resendPendingMessages(): void {
    this.sender.resendNow();
  }

  handleResendTimeout(): void {
    if (this.store.hasStorageError) {
      this.retryWrite();
    }
    this.sender.handleResendTimeout();
  }

  retryWrite(): void {
    this.store.retryWrite();
    this.host.renderState(this.getState());
  }

  private createMessageFields(session: WatchSession, timeMs: number) {
    return {
      version: PROTOCOL_VERSION,
      messageId: this.idGenerator.createId(),
      sessionId: session.id,
      ts: new Date(timeMs).toISOString(),
    } as const;
  }

  private commitMessage(
    message: WatchMessage,
    session: WatchSession | null,
    haptic: WatchHaptic,
  ): void {
    this.store.enqueueMessage(message, session);
    this.playHaptic(this.store.hasStorageError ? 'storageError' : haptic);
    this.sender.sendNewMessage(message);
    this.host.renderState(this.getState());
  }

  private playHaptic(haptic: WatchHaptic): void {
    if (this.store.settings?.haptics ?? true) {
      this.host.playHaptic(haptic);
    }
  }

  private applyAcknowledgement(messageIds: string[]): void {
    if (this.store.removeMessages(messageIds)) {
      this.sender.handleAcknowledgement(messageIds);
    }
  }

  /**
   * Ignores settings older than the stored ones, unless those are dated in the future, which means
   * that the phone's clock has since been set back.
   */
  private applySettings(settings: TagsMessage): void {
    const stored = this.store.settings;
    const isOutdated =
      stored !== null &&
      settings.ts < stored.ts &&
      Date.parse(stored.ts) <= this.clock.getTimeMs() + MAX_CLOCK_SKEW_MS;
    if (!isOutdated) {
      this.store.updateSettings(settings);
    }
  }
}
