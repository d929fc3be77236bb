import fc from 'fast-check';
import { computeReelDurationMs } from '../../src/reels/clipQueries';
import type { ReelSource } from '../../src/reels/clipWindows';
import { deriveClips } from '../../src/reels/deriveClips';
import { trimClip } from '../../src/reels/edits';
import {
  TARGET_DURATIONS_SEC,
  TRANSITION_IDS,
  type MarkEdit,
} from '../../src/reels/model';
import { createMarkFixture } from '../../test/fixtures/records';
import { createReelFixture } from '../../test/fixtures/reel';
import {
  buildSourcePlan,
  createReelSourceFixture,
  nudgeVideos,
} from '../../test/fixtures/reelSource';
import { createVideoRefFixture } from '../../test/fixtures/videoRef';

const markEditArbitrary: fc.Arbitrary<MarkEdit> = fc.record(
  {
    included: fc.boolean(),
    inOffsetMs: fc.integer({ min: -20_000, max: 2000 }),
    outOffsetMs: fc.integer({ min: -2000, max: 20_000 }),
    transitionId: fc.constantFrom(...TRANSITION_IDS),
  },
  { requiredKeys: [] },
);

const videoArbitrary = fc.record({
  durationMs: fc.oneof(
    fc.integer({ min: 100, max: 2000 }),
    fc.integer({ min: 100_000, max: 300_000 }),
  ),
  alignOffsetMs: fc.integer({ min: -200_000, max: 20_000 }),
  frameRate: fc.constantFrom(24, 29.97, 60),
});

const sourceArbitrary: fc.Arbitrary<ReelSource> = fc
  .record({
    editedMarks: fc.uniqueArray(
      fc.record({ offsetMs: fc.nat(300_000), edit: markEditArbitrary }),
      { selector: mark => mark.offsetMs, minLength: 3, maxLength: 30 },
    ),
    videos: fc.array(videoArbitrary, { minLength: 1, maxLength: 3 }),
    preSec: fc.nat(30),
    postSec: fc.nat(30),
    targetDurationSec: fc.constantFrom(null, null, ...TARGET_DURATIONS_SEC),
  })
  .map(({ editedMarks, videos, ...reelFields }) =>
    createReelSourceFixture({
      marks: editedMarks
        .map(({ offsetMs }) => createMarkFixture({ offsetMs }))
        .sort((a, b) => a.offsetMs - b.offsetMs),
      videos: videos.map((video, index) =>
        createVideoRefFixture({ ...video, id: `video-${index}` }),
      ),
      reel: createReelFixture({
        ...reelFields,
        markEdits: Object.fromEntries(
          editedMarks.map(({ offsetMs, edit }) => [`mark-${offsetMs}`, edit]),
        ),
      }),
    }),
  );

const playableSourceArbitrary = sourceArbitrary.filter(source =>
  deriveClips(source).clips.some(clip => clip.included),
);

function assertForSources(assertSource: (source: ReelSource) => void): void {
  fc.assert(fc.property(playableSourceArbitrary, assertSource));
}

describe('for any marks, videos and edits', () => {
  it('keeps every clip inside its video', () => {
    assertForSources(source => {
      for (const clip of deriveClips(source).clips) {
        const video = source.videos.find(({ id }) => id === clip.videoRefId);
        expect(clip.inMs).toBeGreaterThanOrEqual(0);
        expect(clip.outMs).toBeGreaterThan(clip.inMs);
        expect(clip.outMs).toBeLessThanOrEqual(video?.durationMs ?? NaN);
      }
    });
  });

  it('leaves no overlap between the included clips of one video', () => {
    assertForSources(source => {
      const clips = deriveClips(source).clips.filter(clip => clip.included);
      const overlappingClips = clips.filter(clip =>
        clips.some(
          other =>
            other !== clip &&
            other.videoRefId === clip.videoRefId &&
            other.inMs <= clip.outMs &&
            clip.inMs <= other.outMs,
        ),
      );
      expect(overlappingClips).toEqual([]);
    });
  });

  it('accounts for each mark exactly once', () => {
    assertForSources(source => {
      const { clips, uncoveredMarks } = deriveClips(source);
      const markIds = [
        ...clips.flatMap(clip => clip.marks.map(mark => mark.markId)),
        ...uncoveredMarks.map(mark => mark.id),
      ];
      expect(markIds.sort()).toEqual(source.marks.map(({ id }) => id).sort());
    });
  });

  it('keeps a transition within half the shorter clip', () => {
    assertForSources(source => {
      buildSourcePlan(source).clips.reduce((previous, clip) => {
        const overlapFrameCount =
          previous.outputStartFrame +
          previous.frameCount -
          clip.outputStartFrame;
        expect(overlapFrameCount).toBeGreaterThanOrEqual(0);
        expect(overlapFrameCount).toBeLessThanOrEqual(
          Math.min(previous.frameCount, clip.frameCount) / 2,
        );
        return clip;
      });
    });
  });

  it('gives each clip strictly ascending keyframes within its frames', () => {
    assertForSources(source => {
      for (const { keyframes, frameCount } of buildSourcePlan(source).clips) {
        const frames = keyframes.map(({ frame }) => frame);
        const expectedFrames = [...new Set(frames)]
          .filter(frame => frame >= 0 && frame <= frameCount)
          .sort((a, b) => a - b);
        expect(frames).toEqual(expectedFrames);
      }
    });
  });

  it('stays within the target duration unless it reports excess clips', () => {
    assertForSources(source => {
      const { clips, excessClipCount } = deriveClips(source);
      const targetMs = (source.reel.targetDurationSec ?? Infinity) * 1000;
      expect(computeReelDurationMs(clips) > targetMs).toBe(excessClipCount > 0);
    });
  });

  it('changes nothing after a nudge and its inverse', () => {
    fc.assert(
      fc.property(
        sourceArbitrary,
        fc.integer({ min: -400_000, max: 400_000 }),
        (source, deltaMs) => {
          const restored = nudgeVideos(nudgeVideos(source, deltaMs), -deltaMs);
          expect(deriveClips(restored)).toEqual(deriveClips(source));
        },
      ),
    );
  });

  it('gives a shortened clip exactly the trimmed range', () => {
    const singleVideoSourceArbitrary = sourceArbitrary.map(source => ({
      ...source,
      videos: [createVideoRefFixture({ durationMs: 300_000 })],
    }));
    fc.assert(
      fc.property(singleVideoSourceArbitrary, fc.nat(), (source, seed) => {
        const clip = deriveClips(source).clips.find(each => each.included);
        fc.pre(clip !== undefined);
        const cutMs = seed % (clip.outMs - clip.inMs - 999);
        const range = { inMs: clip.inMs + cutMs, outMs: clip.outMs };
        const reel = trimClip(source.reel, clip, range);
        expect(deriveClips({ ...source, reel }).clips).toContainEqual(
          expect.objectContaining({ id: clip.id, ...range }),
        );
      }),
    );
  });
});
