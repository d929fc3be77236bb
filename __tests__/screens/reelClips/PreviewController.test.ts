import fc from 'fast-check';
import { setClipIncluded, setClipTransition } from '../../../src/reels/edits';
import { TRANSITION_IDS, type Reel } from '../../../src/reels/model';
import { evaluateLayers } from '../../../src/reels/planQueries';
import type { PreviewAnimation } from '../../../src/screens/reelClips/preview/PreviewController';
import { playJoin } from '../../../src/screens/reelClips/sheets/joinPlayback';
import {
  buildTimeline,
  FakePreviewPlayers,
} from '../../../test/fakes/FakePreviewPlayers';
import { createReelFixture } from '../../../test/fixtures/reel';
import {
  createReelSourceFixture,
  editClipAt,
  getClipAt,
} from '../../../test/fixtures/reelSource';

// Clips of 15..23, 45..53 and 75..83 s at 30 fps. The joins span frames 225..240 and 450..465.
const source = createReelSourceFixture();
const FULL_RECT = { x: 0, y: 0, width: 1, height: 1 };

function playFor(
  durationMs: number,
  reel: Partial<Reel> = {},
): FakePreviewPlayers {
  const preview = new FakePreviewPlayers({
    ...source,
    reel: createReelFixture(reel),
  });
  preview.controller.play();
  preview.advanceTime(durationMs);
  return preview;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('playback', () => {
  it('pre-seeks the idle player to the next clip', () => {
    expect(new FakePreviewPlayers(source).seeksMs).toEqual([
      [15_000],
      [45_000],
    ]);
  });

  it('plays both players through a join without a seek', () => {
    const preview = playFor(7750);
    expect(preview.playingTracks).toEqual([0, 1]);
    expect(preview.seeksMs).toEqual([[15_000], [45_000]]);
  });

  it('ramps the volumes across a join', () => {
    const { players } = playFor(7600).controller;
    expect(players.map(player => player.cue?.volume)).toEqual([
      expect.closeTo(0.8, 1),
      expect.closeTo(0.2, 1),
    ]);
  });

  it('pre-seeks the freed player when its clip ends', () => {
    const preview = playFor(8100);
    expect(preview.playingTracks).toEqual([1]);
    expect(preview.seeksMs[0]).toEqual([15_000, 75_000]);
  });

  it('does not restart the UI animation at the start of a join', () => {
    const preview = playFor(7000);
    const { animation } = preview.controller;
    preview.advanceTime(900);
    expect(preview.controller.animation).toBe(animation);
  });

  it('pauses and resumes without a seek', () => {
    const preview = playFor(2020);
    preview.controller.pause();
    preview.advanceTime(1000);
    preview.controller.play();
    expect(preview.controller.position?.positionMs).toBeCloseTo(17_020);
    expect(preview.seeksMs[0]).toEqual([15_000]);
  });

  it('stops on the last frame', () => {
    const { controller } = playFor(24_000);
    expect([controller.isPlaying, controller.frame]).toEqual([false, 689]);
  });

  it('starts again from the beginning after the end', () => {
    const { controller } = playFor(24_000);
    controller.play();
    expect([controller.isPlaying, controller.frame]).toEqual([true, 0]);
  });

  it('gives the UI thread a layer for every frame, however long the seeks take', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...TRANSITION_IDS),
        fc.nat(1),
        fc.constantFrom(50, 400, 1500),
        (defaultTransitionId, windowSec, seekDurationMs) => {
          const preview = playFor(0, {
            defaultTransitionId,
            preSec: windowSec,
            postSec: windowSec,
          });
          const animations = new Set<PreviewAnimation | null>();
          preview.controller.subscribe(() =>
            animations.add(preview.controller.animation),
          );
          for (
            let elapsedMs = 0;
            elapsedMs < 9000;
            elapsedMs += seekDurationMs
          ) {
            preview.advanceTime(seekDurationMs);
            preview.completeSeeks();
          }
          expect(preview.controller.isPlaying).toBe(false);
          for (const {
            plan,
            startFrame,
            endFrame,
          } of animations as Set<PreviewAnimation>) {
            expect(evaluateLayers(plan, startFrame)).not.toEqual([]);
            expect(evaluateLayers(plan, endFrame)).not.toEqual([]);
          }
        },
      ),
      { numRuns: 40 },
    );
  });
});

describe('waiting for a player', () => {
  it('holds the outgoing clip until the incoming player is ready', () => {
    const preview = playFor(7000, { defaultTransitionId: 'cut' });
    preview.getPlayer(1).handleUnload();
    preview.advanceTime(3000);
    expect(preview.controller.position?.positionMs).toBeCloseTo(23_000, -1);
    expect(preview.playingTracks).toEqual([]);

    preview.loadVideo(1);
    preview.completeSeeks();
    preview.advanceTime(100);
    expect(preview.playingTracks).toEqual([1]);
  });

  it('stops the clock and the other player during a stall in a join', () => {
    const preview = playFor(7700);
    preview.getPlayer(1).handleBuffer(true);
    preview.advanceTime(2000);
    expect(preview.controller.frame).toBeCloseTo(231);
    expect(preview.playingTracks).toEqual([1]);
  });

  it('resumes after a stall without a seek', () => {
    const preview = playFor(7720);
    preview.getPlayer(1).handleBuffer(true);
    preview.getPlayer(1).handleBuffer(false);
    expect(preview.playingTracks).toEqual([0, 1]);
    expect(preview.seeksMs).toEqual([[15_000], [45_000]]);
  });

  it('ends a stall when the player reports progress', () => {
    const preview = playFor(1000);
    preview.getPlayer(0).handleBuffer(true);
    preview.getPlayer(0).handleProgress(16_050);
    preview.advanceTime(1000);
    expect(preview.controller.frame).toBeCloseTo(60);
  });
});

describe('drift', () => {
  it('moves the clock to a player that has fallen behind', () => {
    const preview = playFor(3000);
    preview.getPlayer(0).handleProgress(17_000);
    expect(preview.controller.animation?.startFrame).toBeCloseTo(60);
    expect(preview.seeksMs[0]).toEqual([15_000]);
  });

  it('leaves the clock alone during a transition', () => {
    const preview = playFor(7700);
    preview.getPlayer(0).handleProgress(22_000);
    expect(preview.controller.frame).toBeCloseTo(231);
  });

  it('seeks a player that is outside its clip', () => {
    const preview = playFor(3000);
    preview.getPlayer(0).handleProgress(100);
    expect(preview.seeksMs[0]).toEqual([15_000, 18_000]);
  });
});

describe('edits', () => {
  it('stays on the same footage when an earlier clip is excluded', () => {
    const { controller } = playFor(10_000);
    controller.setTimeline(
      buildTimeline(
        editClipAt(source, 0, (reel, clip) =>
          setClipIncluded(reel, clip, false),
        ),
      ),
    );
    expect(controller.position?.positionMs).toBeCloseTo(47_500);
  });

  it('moves to the next clip when the current one is excluded', () => {
    const { controller } = playFor(10_000);
    controller.setTimeline(
      buildTimeline(
        editClipAt(source, 1, (reel, clip) =>
          setClipIncluded(reel, clip, false),
        ),
      ),
    );
    expect(controller.position?.markId).toBe(getClipAt(source, 2).markId);
  });

  it('shows a still outside the clip on the visible track', () => {
    const preview = playFor(10_000);
    preview.controller.showStill({
      markId: getClipAt(source, 1).markId,
      positionMs: 42_000,
      sourceUri: preview.getPlayer(1).clip?.sourceUri ?? '',
      sourceCrop: FULL_RECT,
      contentRect: FULL_RECT,
    });
    expect(preview.seeksMs[1]).toEqual([45_000, 42_000]);
    expect(preview.playingTracks).toEqual([]);
  });

  it('plays a join to its end when the transition changes meanwhile', () => {
    const preview = new FakePreviewPlayers(source);
    playJoin(preview.controller, getClipAt(source, 0), getClipAt(source, 1));
    preview.controller.setTimeline(
      buildTimeline(
        editClipAt(source, 0, (reel, clip) =>
          setClipTransition(reel, clip, 'cut'),
        ),
      ),
    );
    preview.completeSeeks();
    preview.advanceTime(5000);
    expect(preview.controller.position?.positionMs).toBeCloseTo(46_200);
    expect(preview.controller.isPlaying).toBe(false);
  });
});
