import {
  AudioBufferSource,
  BufferTarget,
  CanvasSource,
  Mp4OutputFormat,
  Output,
  type Input,
} from 'mediabunny';
import { AUDIO_BITS_PER_SECOND } from '../../src/reels/outputFormat';
import {
  evaluateLayers,
  getBackgroundColorHex,
} from '../../src/reels/planQueries';
import type { RenderPlan } from '../../src/reels/RenderPlan';
import { openClipReader, type ClipReader } from './ClipReader';
import { createContext, drawLayer } from './drawLayer';
import { mixAudio } from './mixAudio';

/** `onFrameEncoded` stops the encode by throwing. */
export async function encodeMp4(
  plan: RenderPlan,
  openInput: (sourceUri: string) => Promise<Input>,
  onFrameEncoded: (frame: number) => void,
): Promise<Blob> {
  const { width, height, frameRate } = plan;
  const context = createContext(width, height);
  const scratchContext = createContext(width, height);
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat(), target });
  const videoSource = new CanvasSource(context.canvas, {
    codec: 'avc',
    bitrate: plan.videoBitsPerSecond,
  });
  output.addVideoTrack(videoSource, { frameRate });
  // Chromium has no AAC encoder on Linux.
  const audioSource = plan.isMuted
    ? null
    : new AudioBufferSource({ codec: 'opus', bitrate: AUDIO_BITS_PER_SECOND });
  if (audioSource) {
    output.addAudioTrack(audioSource);
  }

  const readersByTrack = new Map<number, ClipReader>();

  async function encodeFrame(frame: number): Promise<void> {
    context.fillStyle = getBackgroundColorHex(plan, frame);
    context.fillRect(0, 0, width, height);
    for (const layer of evaluateLayers(plan, frame)) {
      const sample = await readersByTrack.get(layer.clip.track)?.readFrame();
      if (sample) {
        drawLayer(context, scratchContext, sample, layer);
        sample.close();
      }
    }
    await videoSource.add(frame / frameRate, 1 / frameRate);
    onFrameEncoded(frame);
  }

  try {
    await output.start();
    // Each pass writes the frames from one clip's start to the next clip's start.
    for (const [index, clip] of plan.clips.entries()) {
      const startFrame = clip.outputStartFrame;
      const endFrame =
        plan.clips[index + 1]?.outputStartFrame ?? plan.frameCount;
      await readersByTrack.get(clip.track)?.close();
      readersByTrack.set(
        clip.track,
        await openClipReader(await openInput(clip.sourceUri), clip, frameRate),
      );
      const activeReaders = evaluateLayers(plan, startFrame).flatMap(
        layer => readersByTrack.get(layer.clip.track) ?? [],
      );
      await audioSource?.add(
        await mixAudio(activeReaders, startFrame, endFrame, frameRate),
      );
      for (let frame = startFrame; frame < endFrame; frame += 1) {
        await encodeFrame(frame);
      }
    }
    await output.finalize();
  } catch (error) {
    await output.cancel();
    throw error;
  } finally {
    await Promise.all([...readersByTrack.values()].map(each => each.close()));
  }
  return new Blob(target.buffer ? [target.buffer] : [], { type: 'video/mp4' });
}
