import { clamp } from '../../utils/clamp';
import type { Clock } from '../../utils/Clock';
import { Emitter } from '../../utils/Emitter';
import { SeekQueue } from '../../utils/SeekQueue';

/** Limits the extrapolation when the player stalls between two progress events. */
const MAX_EXTRAPOLATION_MS = 300;

export interface PlaybackState {
  positionMs: number;
  isPlaying: boolean;
  rate: number;
}

/** The playhead of one video, kept outside React so that only its own views follow it. */
export class PlaybackController {
  private state: PlaybackState = { positionMs: 0, isPlaying: false, rate: 1 };
  private positionUpdateTimeMs = 0;
  private range: { outMs: number; returnToMs: number } | null = null;
  /** Null until the player has loaded. */
  private seekQueue: SeekQueue | null = null;
  /** Where the paused player is, or will be after its seeks. Null once it has moved by itself. */
  private playerPositionMs: number | null = null;
  private readonly changeEmitter = new Emitter<void>();

  readonly subscribe = this.changeEmitter.subscribe;

  constructor(
    readonly assetUri: string,
    readonly durationMs: number,
    private readonly clock: Clock,
  ) {}

  readonly getState = (): PlaybackState => this.state;

  /** Returns the position of the frame on screen, which runs ahead of the last progress event. */
  getCurrentPositionMs(): number {
    const { positionMs, isPlaying, rate } = this.state;
    if (!isPlaying || this.seekQueue?.isSeeking) {
      return positionMs;
    }
    const elapsedMs = Math.min(
      this.clock.getMonotonicTimeMs() - this.positionUpdateTimeMs,
      MAX_EXTRAPOLATION_MS,
    );
    return Math.min(Math.round(positionMs + elapsedMs * rate), this.durationMs);
  }

  showFrame(positionMs: number): void {
    this.updateState({ isPlaying: false });
    this.seekTo(positionMs);
  }

  play(): void {
    if (this.state.positionMs >= this.durationMs) {
      this.seekTo(0);
    }
    this.playerPositionMs = null;
    this.updateState({ isPlaying: true });
  }

  /** Plays a range, then shows the current frame again. */
  playRange(inMs: number, outMs: number): void {
    const returnToMs = this.state.positionMs;
    this.seekTo(inMs);
    this.range = { outMs, returnToMs };
    this.play();
  }

  /** Also seeks, so that the frame on screen is the one at `positionMs`. */
  pause(): void {
    this.showFrame(this.getCurrentPositionMs());
  }

  setRate(rate: number): void {
    // On iOS, a change from 2x runs a paused player for 100 ms.
    this.playerPositionMs = null;
    this.updateState({ rate });
  }

  /** Call it once the player has loaded. */
  attachPlayer(seekPlayer: (positionMs: number) => void): void {
    this.seekQueue?.cancelSeeks();
    this.seekQueue = new SeekQueue(seekPlayer, () => {
      this.positionUpdateTimeMs = this.clock.getMonotonicTimeMs();
    });
    this.playerPositionMs = 0;
    this.seekToPlayhead();
  }

  detachPlayer(): void {
    this.seekQueue?.cancelSeeks();
    this.seekQueue = null;
    this.updateState({ isPlaying: false });
  }

  readonly handleSeek = (): void => this.seekQueue?.completeSeek();

  handleProgress(positionMs: number): void {
    if (!this.state.isPlaying || this.seekQueue?.isSeeking) {
      return;
    }
    if (this.range !== null && positionMs >= this.range.outMs) {
      this.showFrame(this.range.returnToMs);
    } else {
      this.updateState({ positionMs: Math.min(positionMs, this.durationMs) });
    }
  }

  /** A seek to the last frame ends the video too, and changes nothing. */
  readonly handleEnd = (): void => {
    if (this.state.isPlaying) {
      this.showFrame(this.range?.returnToMs ?? this.durationMs);
    }
  };

  private seekTo(positionMs: number): void {
    this.range = null;
    this.updateState({
      positionMs: clamp(Math.round(positionMs), 0, this.durationMs),
    });
    this.seekToPlayhead();
  }

  /** iOS never completes a seek to the current position, which would hold up the next ones. */
  private seekToPlayhead(): void {
    const { positionMs, isPlaying } = this.state;
    if (positionMs !== this.playerPositionMs) {
      this.seekQueue?.requestSeek(positionMs);
    }
    this.playerPositionMs = isPlaying ? null : positionMs;
  }

  private updateState(changes: Partial<PlaybackState>): void {
    this.state = { ...this.state, ...changes };
    this.positionUpdateTimeMs = this.clock.getMonotonicTimeMs();
    this.changeEmitter.emit();
  }
}
