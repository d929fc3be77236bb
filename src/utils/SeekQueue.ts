/** iOS emits no `onSeek` when the target equals the current position. */
export const SEEK_TIMEOUT_MS = 1000;

/** Keeps one seek of a video player in flight. Of the targets requested meanwhile, only the latest is sought. */
export class SeekQueue {
  private timeout: ReturnType<typeof setTimeout> | null = null;
  private targetPositionMs = 0;
  private pendingPositionMs: number | null = null;
  private isCallingPlayer = false;

  constructor(
    private readonly seekPlayer: (positionMs: number) => void,
    private readonly onIdle: () => void,
  ) {}

  get isSeeking(): boolean {
    return this.timeout !== null;
  }

  requestSeek(positionMs: number): void {
    if (this.isSeeking) {
      this.pendingPositionMs =
        positionMs === this.targetPositionMs ? null : positionMs;
      return;
    }
    this.targetPositionMs = positionMs;
    this.timeout = setTimeout(() => this.completeSeek(), SEEK_TIMEOUT_MS);
    this.isCallingPlayer = true;
    this.seekPlayer(positionMs);
    this.isCallingPlayer = false;
  }

  /** Call from the player's `onSeek`. An event emitted inside `seek()` precedes the new frame, and is ignored. */
  completeSeek(): void {
    if (!this.isSeeking || this.isCallingPlayer) {
      return;
    }
    const { pendingPositionMs } = this;
    this.cancelSeeks();
    if (pendingPositionMs === null) {
      this.onIdle();
    } else {
      this.requestSeek(pendingPositionMs);
    }
  }

  cancelSeeks(): void {
    if (this.timeout !== null) {
      clearTimeout(this.timeout);
    }
    this.timeout = null;
    this.pendingPositionMs = null;
  }
}
