import {
  VideoSampleSink,
  type Input,
  type InputAudioTrack,
  type VideoSample,
} from 'mediabunny';
import { getSourcePositionMs } from '../../src/reels/planQueries';
import type { PlanClip } from '../../src/reels/RenderPlan';

/** Keeps rounding from selecting the previous frame at an exact frame boundary. */
const BOUNDARY_MARGIN_MS = 0.5;

/** Decodes one clip's range of its source, and nothing else. */
export interface ClipReader {
  clip: PlanClip;
  audioTrack: InputAudioTrack | null;
  /** Returns the source frame for the clip's next output frame. The caller closes it. */
  readFrame(): Promise<VideoSample>;
  close(): Promise<unknown>;
}

export async function openClipReader(
  input: Input,
  clip: PlanClip,
  frameRate: number,
): Promise<ClipReader> {
  const videoTrack = await input.getPrimaryVideoTrack();
  if (videoTrack === null) {
    throw new Error(`${clip.sourceUri} has no video track`);
  }
  const firstTimestampSec = await videoTrack.getFirstTimestamp();
  const timestampsSec = Array.from({ length: clip.frameCount }, (_, index) => {
    const frame = clip.outputStartFrame + index;
    const positionMs = getSourcePositionMs(clip, frame, frameRate);
    return Math.max(
      firstTimestampSec,
      (positionMs + BOUNDARY_MARGIN_MS) / 1000,
    );
  });
  const samples = new VideoSampleSink(videoTrack).samplesAtTimestamps(
    timestampsSec,
  );
  return {
    clip,
    audioTrack: await input.getPrimaryAudioTrack(),
    async readFrame() {
      const { value: sample } = await samples.next();
      if (!sample) {
        throw new Error(`${clip.sourceUri} lacks a frame of its clip`);
      }
      return sample;
    },
    close: () => samples.return(),
  };
}
