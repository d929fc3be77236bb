import {
  CustomSource,
  Input,
  MP4,
  QTFF,
  type InputVideoTrack,
  type MetadataTags,
} from 'mediabunny';
import { CodedError } from '../../utils/CodedError';
import { BoxReader, findBox } from './BoxReader';
import { createDataView, decodePrintableText } from './bytes';
import type { ByteSource } from './ByteSource';
import { ContainerError } from './ContainerError';
import { EXIF_BOX_TYPES, findExifDate, MAX_EXIF_SIZE_BYTES } from './exif';
import { readGpsReadings, type GpsReading } from './gpmf';
import { readMovie, type Movie, type Track } from './readMovie';
import { readSampleCount } from './sampleTable';

const MAX_TAG_SIZE_BYTES = 64;
const FRAME_RATE_PACKET_COUNT = 120;

type RawTags = NonNullable<MetadataTags['raw']>;

/** What a file states about itself, without interpretation. */
export interface Container {
  durationMs: number;
  /** Display size in pixels, with rotation applied. */
  width: number;
  height: number;
  frameRate: number;
  hasAudio: boolean;
  brands: string[];
  handlerNames: string[];
  /** Metadata keys and `udta` boxes as text. Binary values keep their printable characters. */
  tags: Record<string, string>;
  /** `mvhd` creation time, read as UTC. */
  headerTimeMs: number;
  /** `tkhd` creation time of the video track, read as UTC. */
  trackTimeMs: number;
  exifDate: string | null;
  gpsReadings: GpsReading[];
}

function decodeTag(key: string, value: RawTags[string]): string {
  if (!(value instanceof Uint8Array)) {
    return typeof value === 'string' ? value : '';
  }
  return key === 'com.android.capture.fps' && value.length === 4
    ? String(createDataView(value).getFloat32(0))
    : decodePrintableText(value.subarray(0, MAX_TAG_SIZE_BYTES));
}

async function readExifDate(
  reader: BoxReader,
  movie: Movie,
  rawTags: RawTags,
): Promise<string | null> {
  const blocks = EXIF_BOX_TYPES.map(type => rawTags[type]);
  // Canon's MP4 files hold their EXIF in moov/uuid.
  const uuidBox = findBox(movie.boxes, 'uuid');
  if (uuidBox !== undefined) {
    blocks.push(await reader.readBytes(uuidBox, MAX_EXIF_SIZE_BYTES));
  }
  const dates = blocks
    .filter(block => block instanceof Uint8Array)
    .map(findExifDate);
  return dates.find(date => date !== null) ?? null;
}

async function readVideoTiming(
  reader: BoxReader,
  movie: Movie,
  track: Track,
  inputTrack: InputVideoTrack,
): Promise<Pick<Container, 'durationMs' | 'frameRate'>> {
  const isFragmented = findBox(movie.boxes, 'mvex') !== undefined;
  if (isFragmented) {
    const stats = await inputTrack.computePacketStats(FRAME_RATE_PACKET_COUNT);
    return {
      durationMs: Math.floor((await inputTrack.computeDuration()) * 1000),
      frameRate: stats.averagePacketRate,
    };
  }
  // mediabunny's packet statistics would expand the sample table of the whole video.
  const sampleCount = await readSampleCount(reader, track);
  return {
    // An edit list can shorten the movie, and the audio can outlast the frames.
    durationMs: Math.floor(
      Math.min(track.durationMs, movie.durationMs || Infinity),
    ),
    frameRate: (sampleCount / track.durationMs) * 1000,
  };
}

async function extractContainer(
  source: ByteSource,
  input: Input,
): Promise<Container> {
  const reader = new BoxReader(source);
  const movie = await readMovie(reader, source.sizeBytes);
  const track = movie.tracks.find(({ handlerType }) => handlerType === 'vide');
  const inputTrack = await input.getPrimaryVideoTrack();
  if (track === undefined || inputTrack === null) {
    throw new ContainerError('notVideo', 'The file has no video track');
  }
  const dimensions = {
    ...(await readVideoTiming(reader, movie, track, inputTrack)),
    width: await inputTrack.getDisplayWidth(),
    height: await inputTrack.getDisplayHeight(),
  };
  for (const [name, value] of Object.entries(dimensions)) {
    if (!(value > 0 && value <= Number.MAX_SAFE_INTEGER)) {
      throw new ContainerError('damaged', `The video's ${name} is ${value}`);
    }
  }
  const rawTags = (await input.getMetadataTags()).raw ?? {};
  return {
    ...dimensions,
    hasAudio: movie.tracks.some(({ handlerType }) => handlerType === 'soun'),
    brands: movie.brands,
    handlerNames: movie.tracks.map(({ handlerName }) => handlerName),
    tags: Object.fromEntries(
      Object.entries(rawTags).map(([key, value]) => [
        key,
        decodeTag(key, value),
      ]),
    ),
    headerTimeMs: movie.creationTimeMs,
    trackTimeMs: track.creationTimeMs,
    exifDate: await readExifDate(reader, movie, rawTags),
    gpsReadings: await readGpsReadings(reader, movie.tracks),
  };
}

/**
 * Reads the metadata of an MP4 or MOV file by ranges. Rejects with a ContainerError,
 * or with the CodedError of a failed read.
 */
export async function readContainer(source: ByteSource): Promise<Container> {
  const input = new Input({
    formats: [MP4, QTFF],
    source: new CustomSource({
      getSize: () => source.sizeBytes,
      read: source.readRange,
    }),
  });
  try {
    return await extractContainer(source, input);
  } catch (error) {
    // mediabunny throws a plain Error, and DataView a RangeError, for a malformed box.
    throw error instanceof CodedError
      ? error
      : new ContainerError('damaged', `A box is malformed: ${String(error)}`, {
          cause: error,
        });
  } finally {
    input.dispose();
  }
}
