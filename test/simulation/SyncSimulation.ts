import { MemoryJournal } from '../../dev/watch/Journal';
import { WatchController } from '../../dev/watch/WatchController';
import { deleteAllData } from '../../src/operations/deleteAllData';
import {
  deleteSessions,
  purgeDeletedSessions,
  restoreSessions,
} from '../../src/operations/deleteSessions';
import {
  deleteMark,
  updateMark,
  type MarkLocation,
} from '../../src/operations/markOperations';
import {
  MergeRefusedError,
  mergeSessions,
} from '../../src/operations/mergeSessions';
import { runStartup } from '../../src/operations/runStartup';
import { endSession } from '../../src/operations/sessionOperations';
import {
  MAX_RETRY_DELAY_MS,
  startWatchSync,
} from '../../src/operations/watchSync';
import { SessionError } from '../../src/sessions/model';
import type { Unsubscribe } from '../../src/utils/Unsubscribe';
import { PROTOCOL_VERSION, type WatchMessage } from '../../src/watch/protocol';
import {
  createTestServices,
  reopenDatabase,
  type TestServices,
} from '../createTestServices';
import { SequentialIdGenerator } from '../fakes/SequentialIdGenerator';
import {
  readAllMarks,
  readAllSessions,
  waitForDatabase,
} from '../readDatabase';
import { ReferenceModel } from './ReferenceModel';

const STEP_DURATION_MS = 400;

function pickItem<Item>(items: Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}

/**
 * The watch's state machine and the phone's real sync and storage, joined by a channel that
 * the schedule controls. `choice` selects the target of an action, modulo the target count. Needs fake timers.
 */
export class SyncSimulation {
  readonly referenceModel = new ReferenceModel();
  services: TestServices = createTestServices();

  private readonly transfersInFlight: WatchMessage[][] = [];
  private stopSync: Unsubscribe = () => undefined;
  private undoDeletion: (() => Promise<void>) | null = null;

  readonly watch = new WatchController(
    new MemoryJournal(),
    {
      sendTransfer: messages => {
        this.transfersInFlight.push(messages);
        for (const message of messages) {
          if (message.type === 'mark') {
            this.referenceModel.addConfirmedMark(
              message.markId,
              message.sessionId,
            );
          }
        }
      },
      playHaptic: () => undefined,
      setResendTimer: () => undefined,
      renderState: () => undefined,
    },
    this.services.clock,
    new SequentialIdGenerator('watch'),
  );

  readonly actions = {
    tapWatch: (): void => {
      this.watch.startSession();
      this.watch.recordMark('tag-goal');
    },
    endOnWatch: (): void => this.watch.endSession(),
    resend: (): void => this.watch.resendPendingMessages(),
    deliver: (choice: number): void =>
      this.services.watchLink.deliverMessages(this.takeTransfer(choice)),
    duplicate: (choice: number): void => {
      const transfer = this.takeTransfer(choice);
      this.transfersInFlight.push(transfer, transfer);
    },
    drop: (choice: number): void => void this.takeTransfer(choice),
    deliverAcks: (): void =>
      this.watch.receiveTransfer(
        this.services.watchLink.sentMessages.splice(0),
      ),
    dropAcks: (): void => void this.services.watchLink.sentMessages.splice(0),
    /** The native link acknowledges what it has stored, before JavaScript has. */
    acknowledgeEarly: (): void => {
      const messages = this.services.watchLink.storedMessages as WatchMessage[];
      const messageIds = messages.map(message => message.messageId);
      this.watch.receiveTransfer([
        { version: PROTOCOL_VERSION, type: 'ack', messageIds },
      ]);
    },
    failWrite: (choice: number): void =>
      this.services.keyValueStore.failNextCall('setMany', choice % 3),
    failRemoval: (): void =>
      this.services.keyValueStore.failNextCall('removeMany'),
    restart: (): Promise<void> => this.restartPhone(),
    killDuringDelivery: async (choice: number): Promise<void> => {
      this.services.keyValueStore.interruptAfter(choice % 16);
      this.actions.deliver(choice);
      await waitForDatabase(this.services);
      await this.restartPhone();
    },
    endOnPhone: async (choice: number): Promise<void> =>
      endSession(this.services, await this.pickSessionId(choice)),
    merge: async (choice: number): Promise<void> => {
      const sourceIds = [
        await this.pickSessionId(choice),
        await this.pickSessionId(choice + 1),
      ];
      const merged = await mergeSessions(this.services, sourceIds);
      this.referenceModel.addMerge(merged.id, sourceIds);
    },
    deleteSession: async (choice: number): Promise<void> => {
      const sessionId = await this.pickSessionId(choice);
      const visibleMarks = await readAllMarks(this.services);
      await deleteSessions(this.services, [sessionId]);
      const undoInModel = this.referenceModel.addSessionDeletion(
        sessionId,
        visibleMarks,
      );
      this.undoDeletion = async () => {
        await restoreSessions(this.services, [sessionId]);
        undoInModel();
        this.undoDeletion = null;
      };
    },
    undoDeletion: async (): Promise<void> => this.undoDeletion?.(),
    purge: (): Promise<void> => purgeDeletedSessions(this.services),
    editMark: async (choice: number): Promise<void> => {
      const location = await this.pickMark(choice);
      const note = `Note ${choice}`;
      await updateMark(this.services, {
        ...location,
        changes: { note, offsetMs: choice * 100 },
      });
      this.referenceModel.updateMark(location.markId, { note });
    },
    deleteMark: async (choice: number): Promise<void> => {
      const location = await this.pickMark(choice);
      await deleteMark(this.services, location);
      this.referenceModel.updateMark(location.markId, { isDeleted: true });
    },
    deleteAll: async (): Promise<void> => {
      // A restart clears scheduled failures, so the deletion is certain to succeed.
      await this.restartPhone();
      await waitForDatabase(this.services);
      const visibleMarks = await readAllMarks(this.services);
      await deleteAllData(this.services);
      this.referenceModel.addDeletionOfAllData(visibleMarks);
    },
  };

  /** An action that is refused or meets a failed write has no effect, as for the user. */
  async runAction(name: ActionName, choice: number): Promise<void> {
    this.services.clock.advanceTime(STEP_DURATION_MS);
    jest.advanceTimersByTime(STEP_DURATION_MS);
    await waitForDatabase(this.services);
    try {
      await this.actions[name](choice);
    } catch (error) {
      if (!isExpectedFailure(error)) {
        throw error;
      }
    }
  }

  async restartPhone(): Promise<void> {
    this.stopSync();
    this.services.keyValueStore.interruptAfter(0);
    this.services = reopenDatabase(this.services);
    this.undoDeletion = null;
    await runStartup(this.services);
    this.stopSync = startWatchSync(this.services, () => undefined);
  }

  /** Ends the watch session and lets every message through, without restarting the phone. */
  async drainChannel(): Promise<void> {
    this.watch.endSession();
    this.watch.resendPendingMessages();
    while (
      this.transfersInFlight.length > 0 ||
      this.services.watchLink.storedMessages.length > 0
    ) {
      await this.runAction('deliver', 0);
      jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);
      await this.runAction('deliverAcks', 0);
    }
    this.stopSync();
  }

  private takeTransfer(choice: number): WatchMessage[] {
    return this.transfersInFlight
      .splice(choice % this.transfersInFlight.length, 1)
      .flat();
  }

  private async pickSessionId(choice: number): Promise<string> {
    const session = pickItem(await readAllSessions(this.services), choice);
    if (session === undefined) {
      throw new SessionError('sessionMissing', 'There is no session to pick');
    }
    return session.id;
  }

  private async pickMark(choice: number): Promise<MarkLocation> {
    const mark = pickItem(await readAllMarks(this.services), choice);
    if (mark === undefined) {
      throw new SessionError('markMissing', 'There is no mark to pick');
    }
    return { sessionId: mark.sessionId, markId: mark.id };
  }
}

export type ActionName = keyof SyncSimulation['actions'];

function isExpectedFailure(error: unknown): boolean {
  return (
    error instanceof SessionError ||
    error instanceof MergeRefusedError ||
    String(error).includes('Simulated failure')
  );
}
