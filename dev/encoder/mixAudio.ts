import { AudioBufferSink, type InputAudioTrack } from 'mediabunny';
import {
  evaluateKeyframes,
  getSourcePositionMs,
} from '../../src/reels/planQueries';
import type { PlanClip } from '../../src/reels/RenderPlan';

const SAMPLE_RATE = 48_000;
const CHANNEL_COUNT = 2;

/** Joins the decoded packets first, because resampling them one by one clicks at their seams. */
async function decodeRange(
  track: InputAudioTrack,
  startSec: number,
  durationSec: number,
): Promise<AudioBuffer | undefined> {
  let range: AudioBuffer | undefined;
  for await (const { buffer, timestamp } of new AudioBufferSink(track).buffers(
    startSec,
    startSec + durationSec,
  )) {
    const { sampleRate, numberOfChannels } = buffer;
    const length = Math.ceil(durationSec * sampleRate);
    range ??= new AudioBuffer({ sampleRate, numberOfChannels, length });
    const offset = Math.round((timestamp - startSec) * sampleRate);
    for (let channel = 0; channel < numberOfChannels; channel += 1) {
      range.copyToChannel(
        buffer.getChannelData(channel).subarray(Math.max(0, -offset)),
        channel,
        Math.max(0, offset),
      );
    }
  }
  return range;
}

/** Returns the output frames from `startFrame` to `endFrame`. Each of `sources` is playing at `startFrame`. */
export async function mixAudio(
  sources: { clip: PlanClip; audioTrack: InputAudioTrack | null }[],
  startFrame: number,
  endFrame: number,
  frameRate: number,
): Promise<AudioBuffer> {
  const context = new OfflineAudioContext(
    CHANNEL_COUNT,
    ((endFrame - startFrame) * SAMPLE_RATE) / frameRate,
    SAMPLE_RATE,
  );
  for (const { clip, audioTrack } of sources) {
    const firstClipFrame = startFrame - clip.outputStartFrame;
    const frameCount = Math.min(
      endFrame - startFrame,
      clip.frameCount - firstClipFrame,
    );
    const durationSec = frameCount / frameRate;
    const startSec = getSourcePositionMs(clip, startFrame, frameRate) / 1000;
    const buffer =
      audioTrack && (await decodeRange(audioTrack, startSec, durationSec));
    if (buffer) {
      const volumes = Array.from(
        { length: frameCount + 1 },
        (_, index) =>
          evaluateKeyframes(clip.keyframes, firstClipFrame + index).volume,
      );
      const gainNode = new GainNode(context);
      gainNode.gain.setValueCurveAtTime(volumes, 0, durationSec);
      const sourceNode = new AudioBufferSourceNode(context, { buffer });
      sourceNode.connect(gainNode).connect(context.destination);
      sourceNode.start();
    }
  }
  return context.startRendering();
}
