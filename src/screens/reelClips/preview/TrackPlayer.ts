import type { PlanClip } from '../../../reels/RenderPlan';
import { SeekQueue } from '../../../utils/SeekQueue';
import type { Cue } from './schedule';

/** Half a frame at 60 fps. A player this close to its cue already shows the right frame. */
const SEEK_TOLERANCE_MS = 8;

/** The state of one track's video player. TrackVideo renders it, and reports the player's events. */
export class TrackPlayer {
  /** Stays set without a cue, so that the video stays loaded. */
  clip: PlanClip | null = null;
  cue: Cue | null = null;
  isPlaying = false;

  private loaded: { sourceUri: string; seekQueue: SeekQueue } | null = null;
  /** Where the player is, or will be after its seeks. */
  private positionMs = 0;
  private reportedPositionMs = 0;
  private isStalled = false;

  constructor(
    readonly track: PlanClip['track'],
    private readonly onReadinessChange: () => void,
    private readonly onProgress: (positionMs: number) => void,
  ) {}

  get isReady(): boolean {
    return this.getSeekQueue()?.isSeeking === false && !this.isStalled;
  }

  /** Seeks when the player is not at the cue's position. */
  setCue(cue: Cue | null): void {
    this.cue = cue;
    if (cue === null) {
      return;
    }
    this.clip = cue.clip;
    if (Math.abs(cue.positionMs - this.positionMs) > SEEK_TOLERANCE_MS) {
      this.seekToCue();
    }
  }

  seekToCue(): void {
    const seekQueue = this.getSeekQueue();
    if (seekQueue && this.cue) {
      this.positionMs = this.cue.positionMs;
      this.isStalled = false;
      seekQueue.requestSeek(this.positionMs);
    }
  }

  /** Records that the player has played along with the clock, so that `cue` needs no seek. */
  followClock(cue: Cue | null): void {
    if (cue?.clip === this.clip) {
      this.positionMs = cue.positionMs;
    }
  }

  /** A stalled player keeps playing, so that it resumes by itself and reports progress again. */
  setPlaying(isClockRunning: boolean, isPlaybackRequested: boolean): void {
    this.isPlaying =
      this.cue?.isActive === true &&
      (isClockRunning || (this.isStalled && isPlaybackRequested));
    this.isStalled &&= this.isPlaying;
  }

  handleLoad(
    sourceUri: string,
    seekPlayer: (positionMs: number) => void,
  ): void {
    if (this.loaded === null) {
      const seekQueue = new SeekQueue(seekPlayer, this.onReadinessChange);
      this.loaded = { sourceUri, seekQueue };
      this.positionMs = 0;
      this.setCue(this.cue);
      this.onReadinessChange();
    }
  }

  handleUnload(): void {
    this.loaded?.seekQueue.cancelSeeks();
    this.loaded = null;
    this.isStalled = false;
    this.onReadinessChange();
  }

  handleSeek(): void {
    this.loaded?.seekQueue.completeSeek();
  }

  /** Android also reports buffering during each seek, when the player is paused. */
  handleBuffer(isBuffering: boolean): void {
    this.isStalled = isBuffering && this.isPlaying;
    this.onReadinessChange();
  }

  handleProgress(positionMs: number): void {
    // iOS does not always report the end of buffering.
    if (this.isStalled && positionMs > this.reportedPositionMs) {
      this.handleBuffer(false);
    }
    this.reportedPositionMs = positionMs;
    if (this.isPlaying && this.isReady) {
      this.onProgress(positionMs);
    }
  }

  /** Returns null until the cued clip's video has loaded. */
  private getSeekQueue(): SeekQueue | null {
    return this.loaded !== null &&
      this.loaded.sourceUri === this.clip?.sourceUri
      ? this.loaded.seekQueue
      : null;
  }
}
