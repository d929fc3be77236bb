import fc from 'fast-check';
import {
  applyCorrection,
  listCameraVideos,
  listDistinctCandidates,
  type Correction,
} from '../../src/videos/corrections';
import { computeAlignedStartMs, type VideoRef } from '../../src/videos/model';
import {
  getTimestampAt,
  SESSION_STARTED_AT,
} from '../../test/fixtures/records';
import { createVideoRefFixture } from '../../test/fixtures/videoRef';

function correctVideo(video: VideoRef, correction: Correction): VideoRef {
  return applyCorrection(
    correction,
    video,
    [video],
    SESSION_STARTED_AT,
  )[0] as VideoRef;
}

const offsetMsArbitrary = fc.integer({ min: -1e9, max: 1e9 });

it('restores a video after a nudge and its inverse', () => {
  fc.assert(
    fc.property(
      offsetMsArbitrary,
      offsetMsArbitrary,
      (alignOffsetMs, deltaMs) => {
        const video = createVideoRefFixture({ alignOffsetMs });
        const nudgedVideo = correctVideo(video, { type: 'nudge', deltaMs });
        expect(
          correctVideo(nudgedVideo, { type: 'nudge', deltaMs: -deltaMs }),
        ).toEqual(video);
      },
    ),
  );
});

it('puts the mark on the chosen frame, whatever the earlier alignment', () => {
  fc.assert(
    fc.property(
      fc.option(offsetMsArbitrary.map(getTimestampAt)),
      offsetMsArbitrary,
      fc.nat(120_000),
      (createdAt, alignOffsetMs, positionMs) => {
        const markTimestamp = getTimestampAt(20_000);
        const video = correctVideo(
          createVideoRefFixture({ createdAt, alignOffsetMs }),
          {
            type: 'alignMark',
            markTimestamp,
            positionMs,
          },
        );
        const startMs = computeAlignedStartMs(video, SESSION_STARTED_AT);
        expect(Date.parse(markTimestamp) - startMs).toBe(positionMs);
      },
    ),
  );
});

it('drops the earlier correction and asks again for another candidate', () => {
  const startTime = getTimestampAt(-120_000);
  const video = createVideoRefFixture({
    alignOffsetMs: 400,
    startTimeCandidates: [{ source: 'headerEndUtc', startTime }],
  });
  expect(
    correctVideo(video, { type: 'chooseCandidate', source: 'headerEndUtc' }),
  ).toMatchObject({
    createdAt: startTime,
    alignOffsetMs: 0,
    alignmentState: 'unconfirmed',
  });
});

it("keeps a camera's GPS videos apart from those timed by its clock", () => {
  const gpsVideo = createVideoRefFixture({
    cameraId: 'goPro',
    startTimeSource: 'gps',
  });
  const clockVideo = createVideoRefFixture({
    id: 'video-2',
    cameraId: 'goPro',
    startTimeSource: 'headerStartLocal',
  });
  expect(listCameraVideos(gpsVideo, [gpsVideo, clockVideo])).toEqual([
    gpsVideo,
  ]);
});

it('links no videos that lack a camera id', () => {
  const video = createVideoRefFixture();
  const otherVideo = createVideoRefFixture({ id: 'video-2' });
  expect(listCameraVideos(video, [video, otherVideo])).toEqual([video]);
});

it('hides a candidate that repeats the time in use', () => {
  const video = createVideoRefFixture({
    startTimeSource: 'captureDate',
    startTimeCandidates: [
      { source: 'headerStartUtc', startTime: getTimestampAt(1000) },
      { source: 'captureDate', startTime: getTimestampAt(0) },
      { source: 'headerEndUtc', startTime: getTimestampAt(-120_000) },
    ],
  });
  expect(listDistinctCandidates(video).map(({ source }) => source)).toEqual([
    'captureDate',
    'headerEndUtc',
  ]);
});
