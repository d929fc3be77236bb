import { BlobSource, CanvasSink, Input, MP4, QTFF } from 'mediabunny';
import { THUMBNAIL_MAX_SIZE_PX } from '../../src/videos/VideoLibrary';

/** Returns the upright frame at `positionMs` as a JPEG data URL. */
export async function decodeThumbnail(
  file: File,
  positionMs: number,
): Promise<string> {
  const input = new Input({
    source: new BlobSource(file),
    formats: [MP4, QTFF],
  });
  try {
    const track = await input.getPrimaryVideoTrack();
    if (track === null) {
      throw new Error(`${file.name} has no video track`);
    }
    const isPortrait =
      (await track.getDisplayHeight()) > (await track.getDisplayWidth());
    const sink = new CanvasSink(
      track,
      isPortrait
        ? { height: THUMBNAIL_MAX_SIZE_PX }
        : { width: THUMBNAIL_MAX_SIZE_PX },
    );
    const frame = await sink.getCanvas(
      Math.max(positionMs / 1000, await track.getFirstTimestamp()),
    );
    if (frame === null) {
      throw new Error(`${file.name} has no frame at positionMs ${positionMs}`);
    }
    return (frame.canvas as HTMLCanvasElement).toDataURL('image/jpeg');
  } finally {
    input.dispose();
  }
}
