import {
  computeChapterOffsetMs,
  identifyChapter,
} from '../../src/videos/startTime/chapters';
import { createEvidenceFixture } from '../../test/fixtures/evidence';

type File = [fileName: string, durationMs: number, headerTimeMs?: number];

function computeOffsetsMs(...descriptions: File[]): number[] {
  const files = descriptions.map(
    ([fileName, durationMs, headerTimeMs = 1.8e12]) => ({
      fileName,
      durationMs,
      chapter: identifyChapter(
        createEvidenceFixture({ fileName, headerTimeMs, tags: { FIRM: 'HD' } }),
      ),
    }),
  );
  return files.map(file => computeChapterOffsetMs(file, files));
}

it('adds the durations of the earlier chapters, in any pick order', () => {
  expect(
    computeOffsetsMs(
      ['GX030042.MP4', 100],
      ['GX010042.MP4', 500],
      ['GX020042.MP4', 510],
    ),
  ).toEqual([1010, 0, 500]);
});

it('places GPccnnnn after GOPRnnnn', () => {
  expect(
    computeOffsetsMs(['GP010042.MP4', 100], ['GOPR0042.MP4', 500]),
  ).toEqual([500, 0]);
});

it('estimates an absent chapter from the longest one', () => {
  expect(
    computeOffsetsMs(['GH010042.MP4', 500], ['GH030042.MP4', 100]),
  ).toEqual([0, 1000]);
});

it('orders renamed chapters by media id, in any pick order', () => {
  expect(
    computeOffsetsMs(['100.mp4', 500], ['99.mp4', 500], ['98.mp4', 500]),
  ).toEqual([1000, 500, 0]);
});

it('orders renamed chapters with the shortest last', () => {
  expect(
    computeOffsetsMs(['17.mp4', 100], ['18.mp4', 500], ['19.mp4', 500]),
  ).toEqual([1000, 0, 500]);
});

it('keeps renamed full chapters of nearly equal length in id order', () => {
  expect(computeOffsetsMs(['17.mp4', 499], ['18.mp4', 500])).toEqual([0, 499]);
});

it('adds nothing to recordings with different mvhd times', () => {
  expect(
    computeOffsetsMs(['17.mp4', 500, 1.8e12], ['18.mp4', 100, 1.81e12]),
  ).toEqual([0, 0]);
});

it('adds nothing to a later chapter that has an mvhd time of its own', () => {
  expect(
    computeOffsetsMs(
      ['GH010042.MP4', 500, 1.8e12],
      ['GH020042.MP4', 100, 1.8e12 + 500],
    ),
  ).toEqual([0, 0]);
});
