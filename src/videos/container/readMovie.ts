import { findBox, requireBox, type Box, type BoxReader } from './BoxReader';
import {
  createDataView,
  decodeLatin1,
  decodePrintableText,
  readUint64,
} from './bytes';
import { ContainerError } from './ContainerError';

const MP4_EPOCH_MS = Date.UTC(1904, 0, 1);
const MAX_HEADER_BOX_SIZE_BYTES = 128;
// mediabunny loads the whole moov box. Ten hours at 60 fps need about 40 MB.
const MAX_MOVIE_BOX_SIZE_BYTES = 64 * 1024 * 1024;
// QuickTime files older than the ftyp box start with one of the other types.
const FIRST_BOX_TYPES = ['ftyp', 'moov', 'mdat', 'wide', 'free', 'skip'];

interface Timing {
  creationTimeMs: number;
  timescale: number;
  durationMs: number;
}

export interface Track extends Timing {
  /** `vide`, `soun`, `meta`, … */
  handlerType: string;
  handlerName: string;
  /** Children of `stbl`. Empty for a track without a sample table. */
  sampleTableBoxes: Box[];
}

export interface Movie extends Timing {
  /** The major brand and the compatible brands. */
  brands: string[];
  /** Children of `moov`. */
  boxes: Box[];
  tracks: Track[];
}

/** Reads `mvhd` or `mdhd`. `tkhd` shares the layout of the creation time only. */
async function readTiming(reader: BoxReader, box: Box): Promise<Timing> {
  const view = createDataView(
    await reader.readBytes(box, MAX_HEADER_BOX_SIZE_BYTES),
  );
  const [creationTimeSec, timescale, duration] =
    view.getUint8(0) === 1
      ? [readUint64(view, 4), view.getUint32(20), readUint64(view, 24)]
      : [view.getUint32(4), view.getUint32(12), view.getUint32(16)];
  return {
    creationTimeMs: MP4_EPOCH_MS + creationTimeSec * 1000,
    timescale,
    durationMs: (duration / timescale) * 1000,
  };
}

async function readTrack(reader: BoxReader, trackBox: Box): Promise<Track> {
  const trackBoxes = await reader.listBoxes(trackBox);
  const mediaBoxes = await reader.listBoxes(requireBox(trackBoxes, 'mdia'));
  const sampleTableBox = findBox(
    await reader.listBoxes(requireBox(mediaBoxes, 'minf')),
    'stbl',
  );
  const handler = await reader.readBytes(
    requireBox(mediaBoxes, 'hdlr'),
    MAX_HEADER_BOX_SIZE_BYTES,
  );
  const trackTiming = await readTiming(reader, requireBox(trackBoxes, 'tkhd'));
  return {
    ...(await readTiming(reader, requireBox(mediaBoxes, 'mdhd'))),
    creationTimeMs: trackTiming.creationTimeMs,
    handlerType: decodeLatin1(handler.subarray(8, 12)),
    handlerName: decodePrintableText(handler.subarray(24)),
    sampleTableBoxes: sampleTableBox
      ? await reader.listBoxes(sampleTableBox)
      : [],
  };
}

async function readBrands(reader: BoxReader, box: Box): Promise<string[]> {
  const text = decodeLatin1(
    await reader.readBytes(box, MAX_HEADER_BOX_SIZE_BYTES),
  );
  // The minor version follows the major brand.
  return (text.slice(0, 4) + text.slice(8)).match(/.{4}/g) ?? [];
}

/** Lists the top-level boxes up to `moov` and `mdat`. Cameras append trailers that are not boxes. */
async function listFileBoxes(
  reader: BoxReader,
  sizeBytes: number,
): Promise<Box[]> {
  const isMp4 = (boxes: Box[]) =>
    FIRST_BOX_TYPES.includes(boxes[0]?.type ?? '');
  const boxes = await reader.listBoxes(
    { startByte: 0, endByte: sizeBytes },
    listed =>
      !isMp4(listed) ||
      ['moov', 'mdat'].every(type => findBox(listed, type) !== undefined),
  );
  if (!isMp4(boxes)) {
    throw new ContainerError(
      'notVideo',
      `The file of ${sizeBytes} bytes does not start with an MP4 or MOV box`,
    );
  }
  const truncatedBox = boxes.find(box => box.endByte > sizeBytes);
  if (truncatedBox !== undefined) {
    throw new ContainerError(
      'damaged',
      `The file is truncated: the ${truncatedBox.type} box ends at byte ${truncatedBox.endByte} of ${sizeBytes}`,
    );
  }
  return boxes;
}

/** Reads the parts of the box structure that mediabunny does not expose. */
export async function readMovie(
  reader: BoxReader,
  sizeBytes: number,
): Promise<Movie> {
  const fileBoxes = await listFileBoxes(reader, sizeBytes);
  const movieBox = requireBox(fileBoxes, 'moov');
  requireBox(fileBoxes, 'mdat');
  if (movieBox.endByte - movieBox.startByte > MAX_MOVIE_BOX_SIZE_BYTES) {
    throw new ContainerError(
      'damaged',
      `The moov box exceeds ${MAX_MOVIE_BOX_SIZE_BYTES} bytes`,
    );
  }
  const boxes = await reader.listBoxes(movieBox);
  const tracks: Track[] = [];
  for (const trackBox of boxes.filter(box => box.type === 'trak')) {
    tracks.push(await readTrack(reader, trackBox));
  }
  const fileTypeBox = findBox(fileBoxes, 'ftyp');
  return {
    ...(await readTiming(reader, requireBox(boxes, 'mvhd'))),
    brands: fileTypeBox ? await readBrands(reader, fileTypeBox) : [],
    boxes,
    tracks,
  };
}
