import type { HapticPattern } from '../services/Haptics';
import type { Services } from '../services/Services';
import {
  MIN_TAP_INTERVAL_MS,
  SessionError,
  type Mark,
  type NewMark,
} from '../sessions/model';
import { requireLiveRecord } from '../sessions/SessionRecord';
import { DEFAULT_SETTINGS } from '../settings/model';
import { readSettings } from '../settings/store';
import { Emitter } from '../utils/Emitter';
import { formatTimestamp } from '../utils/formatTimestamp';
import { storeMark } from './markOperations';
import { revokeAssumedAlignments } from './revokeAssumedAlignments';
import { endSession } from './sessionOperations';

export type TapResult =
  | { status: 'stored'; mark: Mark }
  /** Within MIN_TAP_INTERVAL_MS of the last accepted tap. */
  | { status: 'ignored' }
  /** Nothing is stored or kept. */
  | { status: 'refused'; reason: SessionError['code'] }
  /** The tap is kept, with its time, until a retry or a later tap stores it. */
  | { status: 'failed' };

interface Tap {
  sessionId: string;
  mark: NewMark;
}

/** Turns taps on the phone into marks. Keep one for the life of the app, so that no failed tap is lost. */
export class MarkRecorder {
  private lastAcceptedTapMs = -Infinity;
  private failedTaps: Tap[] = [];
  /** The setting as the last write read it, so that a failure can be signalled too. */
  private isHapticsEnabled = DEFAULT_SETTINGS.haptics;
  private readonly changeEmitter = new Emitter<void>();

  constructor(
    private readonly services: Pick<
      Services,
      'database' | 'clock' | 'idGenerator' | 'haptics'
    >,
  ) {}

  readonly onFailedTapCountChange = this.changeEmitter.subscribe;

  readonly getFailedTapCount = (): number => this.failedTaps.length;

  /** The mark takes the time of `touchDownMs`, a reading of the monotonic clock. It never rejects. */
  readonly recordTap = async (
    sessionId: string,
    tagId: string | null,
    touchDownMs = this.services.clock.getMonotonicTimeMs(),
  ): Promise<TapResult> => {
    const { clock, idGenerator } = this.services;
    if (touchDownMs - this.lastAcceptedTapMs < MIN_TAP_INTERVAL_MS) {
      return { status: 'ignored' };
    }
    this.lastAcceptedTapMs = touchDownMs;
    const pressDurationMs = Math.floor(
      clock.getMonotonicTimeMs() - touchDownMs,
    );
    const mark: NewMark = {
      id: idGenerator.createId(),
      timestamp: formatTimestamp(clock.getTimeMs() - pressDurationMs),
      tagId,
      note: '',
      origin: 'phone',
    };

    const [, result] = await Promise.all([
      this.retryFailedTaps(),
      this.storeTap({ sessionId, mark }),
    ]);
    this.playHaptic(result.status === 'stored' ? 'mark' : 'refusal');
    return result;
  };

  /** Resolves to the result of each tap that had failed. It never rejects. */
  readonly retryFailedTaps = (): Promise<TapResult[]> => {
    const taps = this.failedTaps;
    if (taps.length > 0) {
      this.setFailedTaps([]);
    }
    return Promise.all(taps.map(tap => this.storeTap(tap)));
  };

  /** Stores any failed taps, then ends the session. Rejects when either fails. */
  readonly endSession = async (sessionId: string): Promise<void> => {
    await this.retryFailedTaps();
    // The read queues behind the taps that are still being written.
    const settings = await this.services.database.read(readSettings);
    this.isHapticsEnabled = settings.haptics;
    if (this.failedTaps.some(tap => tap.sessionId === sessionId)) {
      throw new Error(`Session ${sessionId} has taps that could not be stored`);
    }
    await endSession(this.services, sessionId);
    this.playHaptic('sessionEnd');
  };

  private async storeTap(tap: Tap): Promise<TapResult> {
    const { database, clock } = this.services;
    try {
      const mark = await database.write(async transaction => {
        this.isHapticsEnabled = (await readSettings(transaction)).haptics;
        const record = await requireLiveRecord(transaction, tap.sessionId);
        await revokeAssumedAlignments(transaction, tap.sessionId);
        return storeMark(transaction, record, tap.mark, clock.getTimeMs());
      });
      return { status: 'stored', mark };
    } catch (error) {
      if (error instanceof SessionError) {
        return { status: 'refused', reason: error.code };
      }
      this.setFailedTaps([...this.failedTaps, tap]);
      return { status: 'failed' };
    }
  }

  private setFailedTaps(taps: Tap[]): void {
    this.failedTaps = taps;
    this.changeEmitter.emit();
  }

  private playHaptic(pattern: HapticPattern): void {
    if (this.isHapticsEnabled) {
      this.services.haptics.playHaptic(pattern);
    }
  }
}
