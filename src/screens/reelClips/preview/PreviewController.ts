import { convertFramesToMs, findClipIndex } from '../../../reels/planQueries';
import type { RenderPlan } from '../../../reels/RenderPlan';
import { clamp } from '../../../utils/clamp';
import type { Clock } from '../../../utils/Clock';
import { Emitter } from '../../../utils/Emitter';
import {
  findClockLimit,
  findNextCueFrame,
  getDriftCorrection,
  listCues,
  slicePlan,
  type Cue,
} from './schedule';
import {
  buildStillPlan,
  clampToClip,
  findFrame,
  getClipPosition,
  remapFrame,
  type ClipPosition,
  type Still,
  type Timeline,
} from './timeline';
import { TrackPlayer } from './TrackPlayer';

/** The step of volume ramps. Pictures are animated on the UI thread and do not depend on it. */
const TICK_INTERVAL_MS = 50;

/** The UI thread draws `plan` while its clock runs from `startFrame` to `endFrame` in real time. */
export interface PreviewAnimation {
  plan: RenderPlan;
  startFrame: number;
  endFrame: number;
}

/** Plays a timeline on two players. The clock runs only while every active player is ready. */
export class PreviewController {
  readonly players = ([0, 1] as const).map(track => {
    const player: TrackPlayer = new TrackPlayer(
      track,
      () => this.update(),
      positionMs => this.update(() => this.correctDrift(player, positionMs)),
    );
    return player;
  });
  private readonly changes = new Emitter<void>();
  readonly subscribe = this.changes.subscribe;

  timeline: Timeline | null = null;
  frame = 0;
  /** Whether the user asked for playback. The clock may still wait for a player. */
  isPlaying = false;
  /** Keeps its identity until the UI thread has to change course. */
  animation: PreviewAnimation | null = null;

  private still: Still | null = null;
  private stopPosition: ClipPosition | null = null;
  /** Set while the clock runs. */
  private run: { timeMs: number; limitFrame: number } | null = null;
  private tickTimeout: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly clock: Clock) {}

  /** The footage on screen. */
  get position(): ClipPosition | null {
    return (
      this.still ??
      (this.timeline && getClipPosition(this.timeline, this.frame))
    );
  }

  setTimeline(timeline: Timeline | null): void {
    this.update(() => {
      this.frame =
        this.timeline && timeline
          ? remapFrame(this.timeline, timeline, this.frame)
          : 0;
      this.timeline = timeline;
      this.moveToPosition(this.still);
    });
  }

  /** Plays to `stopPosition`, or to the end of the reel. At the end it starts again. */
  play(stopPosition: ClipPosition | null = null): void {
    this.update(() => {
      if (this.frame >= (this.timeline?.plan.frameCount ?? 0) - 1) {
        this.frame = 0;
      }
      this.still = null;
      this.stopPosition = stopPosition;
      this.isPlaying = true;
    });
  }

  pause(): void {
    this.update(() => (this.isPlaying = false));
  }

  togglePlayback(): void {
    if (this.isPlaying) {
      this.pause();
    } else {
      this.play();
    }
  }

  seekToFrame(frame: number): void {
    this.update(() => {
      this.still = this.stopPosition = null;
      this.frame = clamp(frame, 0, (this.timeline?.plan.frameCount ?? 1) - 1);
    });
  }

  seekToPosition(position: ClipPosition): void {
    this.update(() => {
      this.still = this.stopPosition = null;
      this.moveToPosition(position);
    });
  }

  /** Pauses, and shows `still` until playback, a seek or a call with null. */
  showStill(still: Still | null): void {
    this.update(() => {
      this.still = still;
      this.isPlaying &&= still === null;
      this.moveToPosition(still);
    });
  }

  private moveToPosition(position: ClipPosition | null): void {
    if (this.timeline && position) {
      this.frame = findFrame(this.timeline, position) ?? this.frame;
    }
  }

  /** Moves the clock together with the players, so that none of them seeks. */
  private followPlayers(plan: RenderPlan, frame: number): void {
    this.frame = frame;
    const cues = listCues(plan, frame);
    this.players.forEach(player => player.followClock(findCue(cues, player)));
  }

  private correctDrift(player: TrackPlayer, positionMs: number): void {
    const plan = this.timeline?.plan;
    const [cue, nextCue] = plan ? listCues(plan, this.frame) : [];
    // Moving the clock inside a transition would show as a jump.
    if (!plan || cue?.clip !== player.clip || nextCue?.isActive) {
      return;
    }
    const correction = getDriftCorrection(cue, positionMs, plan.frameRate);
    if (correction.type === 'seekPlayer') {
      player.setCue(cue);
      player.seekToCue();
    } else if (correction.type === 'moveClock') {
      const clipIndex = findClipIndex(plan, this.frame);
      this.followPlayers(plan, clampToClip(plan, clipIndex, correction.frame));
      this.animation = null;
    }
  }

  /** Advances the clock to the present, applies `change`, and brings the players and the UI in line. */
  private update(change?: () => unknown): void {
    const timeMs = this.clock.getMonotonicTimeMs();
    if (this.run && this.timeline) {
      const { plan } = this.timeline;
      const elapsedFrames =
        ((timeMs - this.run.timeMs) * plan.frameRate) / 1000;
      this.followPlayers(
        plan,
        Math.min(this.frame + elapsedFrames, this.run.limitFrame),
      );
    }
    change?.();

    clearTimeout(this.tickTimeout);
    this.run = null;
    if (this.timeline) {
      this.schedulePlayback(this.timeline, timeMs);
    } else {
      this.isPlaying = false;
    }
    this.players.forEach(player =>
      player.setPlaying(this.run !== null, this.isPlaying),
    );
    this.changes.emit();
  }

  private schedulePlayback(timeline: Timeline, timeMs: number): void {
    const { frame, still, stopPosition } = this;
    const plan = still
      ? buildStillPlan(timeline.plan, frame, still)
      : timeline.plan;
    const cues = listCues(plan, frame);
    this.players.forEach(player => player.setCue(findCue(cues, player)));

    const stopFrame =
      (stopPosition && findFrame(timeline, stopPosition)) ??
      plan.frameCount - 1;
    this.isPlaying &&= frame < stopFrame;
    const isNextClipReady = this.players.some(
      ({ cue, isReady }) => cue?.isActive === false && isReady,
    );
    const limitFrame = Math.min(
      stopFrame,
      findClockLimit(plan, frame, isNextClipReady),
    );
    const isWaiting = this.players.some(
      ({ cue, isReady }) => cue?.isActive && !isReady,
    );

    if (this.isPlaying && !isWaiting && frame < limitFrame) {
      this.run = { timeMs, limitFrame };
      const nextFrame = Math.min(findNextCueFrame(cues), limitFrame);
      const delayMs = Math.ceil(
        convertFramesToMs(nextFrame - frame, plan.frameRate),
      );
      this.tickTimeout = setTimeout(
        () => this.update(),
        Math.min(delayMs, TICK_INTERVAL_MS),
      );
    }

    const endFrame = this.run ? limitFrame : frame;
    const { animation } = this;
    if (
      animation?.endFrame !== endFrame ||
      animation.plan.clips[0] !== cues[0]?.clip
    ) {
      this.animation = {
        plan: slicePlan(plan, cues),
        startFrame: frame,
        endFrame,
      };
    }
  }
}

function findCue(cues: Cue[], { track }: TrackPlayer): Cue | null {
  return cues.find(cue => cue.clip.track === track) ?? null;
}
