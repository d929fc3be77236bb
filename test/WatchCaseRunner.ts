import { MemoryJournal, type Journal } from '../dev/watch/Journal';
import { WatchController } from '../dev/watch/WatchController';
import type { WatchHost } from '../dev/watch/WatchHost';
import { formatElapsedTime, type MarkResult } from '../dev/watch/WatchState';
import type { WatchMessage } from '../src/watch/protocol';
import { FakeClock } from './fakes/FakeClock';
import { SequentialIdGenerator } from './fakes/SequentialIdGenerator';

export interface WatchCaseStep {
  action: string;
  afterMs?: number;
  repeatCount?: number;
  tagId?: string;
  shiftMs?: number;
  transfer?: unknown[];
  expected?: Record<string, unknown>;
}

const START_TIME_MS = Date.parse('2027-01-10T10:00:00.000Z');
const UTC_OFFSET_MINUTES = -210;

/** Runs the steps of test/fixtures/watchControllerCases.json. docs/watch-protocol.md has the format. */
export class WatchCaseRunner {
  private readonly idGenerator = new SequentialIdGenerator();
  private readonly storedEntries = new MemoryJournal();
  private clock = new FakeClock(START_TIME_MS, UTC_OFFSET_MINUTES);
  private isWriteFailing = false;
  private result: MarkResult | null = null;
  private resendDelayMs: number | null = null;
  private events: string[] = [];
  private transfers: WatchMessage[][] = [];
  private lastTransfer: WatchMessage[] = [];

  private readonly journal: Journal = {
    readEntries: () => this.storedEntries.readEntries(),
    appendEntry: entry => {
      this.recordWrite('append');
      this.storedEntries.appendEntry(entry);
    },
    replaceEntries: entry => {
      this.recordWrite('replace');
      this.storedEntries.replaceEntries(entry);
    },
  };

  private readonly host: WatchHost = {
    sendTransfer: messages => {
      this.events.push('send');
      this.transfers.push(messages);
      this.lastTransfer = messages;
    },
    playHaptic: haptic => this.events.push(`haptic:${haptic}`),
    setResendTimer: delayMs => (this.resendDelayMs = delayMs),
    renderState: state => (this.state = state),
  };

  private controller = this.createController();
  private state = this.controller.getState();

  /** Returns every value that a step's `expected` can name. */
  runStep(step: WatchCaseStep): Record<string, unknown> {
    this.events = [];
    this.transfers = [];
    for (let index = 0; index < (step.repeatCount ?? 1); index += 1) {
      this.clock.advanceTime(step.afterMs ?? 0);
      this.performAction(step);
    }
    const { session, tags, pendingMarkCount, hasStorageError } = this.state;
    return {
      result: this.result,
      isRunning: session !== null,
      markCount: session?.markCount,
      elapsedTime:
        session && formatElapsedTime(session, this.clock.getTimeMs()),
      tags,
      pendingMarkCount,
      hasStorageError,
      resendDelayMs: this.resendDelayMs,
      events: this.events,
      sentMessages: this.transfers.flat(),
      sentCounts: this.transfers.map(transfer => transfer.length),
      sentIds: this.transfers.map(getMessageIds),
    };
  }

  private performAction(step: WatchCaseStep): void {
    const actions: Record<string, () => void> = {
      wait: () => undefined,
      start: () => this.controller.startSession(),
      mark: () => (this.result = this.controller.recordMark(step.tagId)),
      end: () => this.controller.endSession(),
      receive: () => this.controller.receiveTransfer(step.transfer ?? []),
      acknowledgeLastTransfer: () =>
        this.controller.receiveTransfer([
          {
            version: 1,
            type: 'ack',
            messageIds: getMessageIds(this.lastTransfer),
          },
        ]),
      timeout: () => this.controller.handleResendTimeout(),
      reconnect: () => this.controller.resendPendingMessages(),
      retryWrite: () => this.controller.retryWrite(),
      shiftWallClock: () =>
        this.clock.setWallTime(this.clock.getTimeMs() + (step.shiftMs ?? 0)),
      failWrites: () => (this.isWriteFailing = true),
      allowWrites: () => (this.isWriteFailing = false),
      restart: () => this.restartController(),
      reboot: () => {
        this.clock = new FakeClock(this.clock.getTimeMs(), UTC_OFFSET_MINUTES);
        this.restartController();
      },
    };
    const action = actions[step.action];
    if (action === undefined) {
      throw new Error(`Unknown action ${step.action}`);
    }
    action();
  }

  private createController(): WatchController {
    return new WatchController(
      this.journal,
      this.host,
      this.clock,
      this.idGenerator,
    );
  }

  private restartController(): void {
    this.controller = this.createController();
    this.state = this.controller.getState();
    this.controller.resendPendingMessages();
  }

  private recordWrite(event: string): void {
    if (this.isWriteFailing) {
      throw new Error('Simulated write failure');
    }
    this.events.push(event);
  }
}

function getMessageIds(messages: WatchMessage[]): string[] {
  return messages.map(message => message.messageId);
}
