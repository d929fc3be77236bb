import type { ReelSource } from '../../src/reels/clipWindows';
import { deriveClips } from '../../src/reels/deriveClips';
import { PreviewController } from '../../src/screens/reelClips/preview/PreviewController';
import type { Timeline } from '../../src/screens/reelClips/preview/timeline';
import type { TrackPlayer } from '../../src/screens/reelClips/preview/TrackPlayer';
import { buildSourcePlan } from '../fixtures/reelSource';
import { FakeClock } from './FakeClock';

const STEP_MS = 10;

export function buildTimeline(source: ReelSource): Timeline {
  return {
    plan: buildSourcePlan(source),
    clips: deriveClips(source).clips.filter(clip => clip.included),
  };
}

/** A PreviewController whose two videos load at once, and seek when the test says so. Needs Jest's fake timers. */
export class FakePreviewPlayers {
  private readonly clock = new FakeClock();
  readonly controller = new PreviewController(this.clock);
  /** The positions that each track's video was asked for. */
  readonly seeksMs: [number[], number[]] = [[], []];

  constructor(source: ReelSource) {
    this.controller.setTimeline(buildTimeline(source));
    this.controller.players.forEach(player => this.loadVideo(player.track));
    this.completeSeeks();
  }

  get playingTracks(): number[] {
    return this.controller.players
      .filter(player => player.isPlaying)
      .map(player => player.track);
  }

  getPlayer(track: 0 | 1): TrackPlayer {
    return this.controller.players[track] as TrackPlayer;
  }

  loadVideo(track: 0 | 1): void {
    const player = this.getPlayer(track);
    player.handleUnload();
    player.handleLoad(player.clip?.sourceUri ?? '', positionMs =>
      this.seeksMs[track].push(Math.round(positionMs)),
    );
  }

  completeSeeks(): void {
    this.controller.players.forEach(player => player.handleSeek());
  }

  advanceTime(durationMs: number): void {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
      this.clock.advanceTime(STEP_MS);
      jest.advanceTimersByTime(STEP_MS);
    }
  }
}
