// Bundled and run in the page, where WebCodecs is.
import { fromByteArray } from 'base64-js';
import {
  BufferTarget,
  CanvasSource,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import { createWebVideoEncoder } from '../../dev/encoder/createWebVideoEncoder';
import { createContext } from '../../dev/encoder/drawLayer';
import type { RenderPlan } from '../../src/reels/RenderPlan';
import {
  COLOR_DURATION_SEC,
  SOURCE_COLORS,
  SOURCE_HEIGHT,
  SOURCE_WIDTH,
} from './source';

async function createSourceVideo(): Promise<Blob> {
  const context = createContext(SOURCE_WIDTH, SOURCE_HEIGHT);
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat(), target });
  const source = new CanvasSource(context.canvas, {
    codec: 'avc',
    bitrate: 1e6,
  });
  output.addVideoTrack(source);
  await output.start();
  for (const [index, color] of SOURCE_COLORS.entries()) {
    context.fillStyle = `rgb(${color.join()})`;
    context.fillRect(0, 0, SOURCE_WIDTH, SOURCE_HEIGHT);
    context.fillStyle = 'black';
    context.fillRect(0.4 * SOURCE_WIDTH, 0, 0.2 * SOURCE_WIDTH, SOURCE_HEIGHT);
    await source.add(index * COLOR_DURATION_SEC, COLOR_DURATION_SEC);
  }
  await output.finalize();
  return new Blob(target.buffer ? [target.buffer] : []);
}

/** Executes `plan` on the test video, and returns the MP4 in base64. */
export async function encodeTestVideo(plan: RenderPlan): Promise<string> {
  let base64 = '';
  await createWebVideoEncoder({
    readBlob: createSourceVideo,
    async writeBlob(_outputPath, blob) {
      base64 = fromByteArray(new Uint8Array(await blob.arrayBuffer()));
    },
  }).encodePlan(plan, 'reel.mp4');
  return base64;
}
