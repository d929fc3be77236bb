import type { Page } from '@playwright/test';

export type Rgb = [red: number, green: number, blue: number];

interface DecodedVideo {
  width: number;
  height: number;
  durationSec: number;
  /** Root mean square of the first audio channel, or null without an audio track. */
  audioLevel: number | null;
  /** For each requested time, the color at each requested point. */
  frames: Rgb[][];
}

/**
 * Decodes an MP4 with Chromium's own player, which shares no code with the encoder.
 * `points` are in pixels. Pass the middle of a frame's interval in `timesSec`.
 */
export function decodeFrames(
  page: Page,
  mp4: Buffer,
  timesSec: number[],
  points: [x: number, y: number][],
): Promise<DecodedVideo> {
  return page.evaluate(
    async request => {
      const blob = await (
        await fetch(`data:video/mp4;base64,${request.base64}`)
      ).blob();
      const video = document.createElement('video');
      const waitForEvent = (name: string) =>
        new Promise((resolve, reject) => {
          video.addEventListener(name, resolve, { once: true });
          video.onerror = () =>
            reject(new Error(`Playback failed: ${video.error?.message}`));
        });
      video.src = URL.createObjectURL(blob);
      await waitForEvent('loadeddata');

      const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
      const context = canvas.getContext('2d', {
        willReadFrequently: true,
      }) as OffscreenCanvasRenderingContext2D;
      const frames: Rgb[][] = [];
      for (const timeSec of request.timesSec) {
        const isPresented = new Promise(resolve =>
          video.requestVideoFrameCallback(resolve),
        );
        video.currentTime = timeSec;
        await Promise.all([waitForEvent('seeked'), isPresented]);
        context.drawImage(video, 0, 0);
        frames.push(
          request.points.map(
            ([x, y]) =>
              [...context.getImageData(x, y, 1, 1).data.slice(0, 3)] as Rgb,
          ),
        );
      }

      const audioLevel = await new OfflineAudioContext(1, 1, 48_000)
        .decodeAudioData(await blob.arrayBuffer())
        .then(
          audio =>
            Math.sqrt(
              audio
                .getChannelData(0)
                .reduce((sum, sample) => sum + sample ** 2, 0) / audio.length,
            ),
          () => null,
        );
      return {
        width: canvas.width,
        height: canvas.height,
        durationSec: video.duration,
        audioLevel,
        frames,
      };
    },
    { base64: mp4.toString('base64'), timesSec, points },
  );
}
