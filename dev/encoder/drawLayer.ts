import type { VideoSample } from 'mediabunny';
import type { Layer } from '../../src/reels/planQueries';

type Context = OffscreenCanvasRenderingContext2D;

/** Four doublings raise the 25% alpha of a blurred corner to 99%. */
const ALPHA_DOUBLING_COUNT = 4;

export function createContext(width: number, height: number): Context {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (context === null) {
    throw new Error(`No 2D context for a ${width}x${height} canvas`);
  }
  return context;
}

// A canvas blur fades toward the edges. Drawing the result over itself makes them opaque again.
function blurCanvas(context: Context, sigmaPx: number): void {
  context.save();
  context.filter = `blur(${sigmaPx}px)`;
  context.globalCompositeOperation = 'copy';
  context.drawImage(context.canvas, 0, 0);
  context.restore();
  for (let count = 0; count < ALPHA_DOUBLING_COUNT; count += 1) {
    context.drawImage(context.canvas, 0, 0);
  }
}

/** Follows the five steps that RenderPlan describes. `scratch` has the size of `output`. */
export function drawLayer(
  output: Context,
  scratch: Context,
  sample: VideoSample,
  { clip: { sourceCrop, contentRect }, values }: Layer,
): void {
  const { width, height } = output.canvas;
  scratch.fillRect(0, 0, width, height);
  sample.draw(
    scratch,
    sourceCrop.x * sample.displayWidth,
    sourceCrop.y * sample.displayHeight,
    sourceCrop.width * sample.displayWidth,
    sourceCrop.height * sample.displayHeight,
    contentRect.x * width,
    contentRect.y * height,
    contentRect.width * width,
    contentRect.height * height,
  );
  if (values.blurRadius > 0) {
    blurCanvas(scratch, values.blurRadius * Math.min(width, height));
  }

  output.save();
  output.globalAlpha = values.opacity;
  output.translate(
    (0.5 + values.translateX) * width,
    (0.5 + values.translateY) * height,
  );
  output.scale(values.scale, values.scale);
  output.translate(-width / 2, -height / 2);
  output.beginPath();
  output.rect(
    values.maskLeft * width,
    values.maskTop * height,
    (values.maskRight - values.maskLeft) * width,
    (values.maskBottom - values.maskTop) * height,
  );
  output.clip();
  output.drawImage(scratch.canvas, 0, 0);
  output.restore();
}
