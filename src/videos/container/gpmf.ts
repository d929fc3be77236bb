import type { BoxReader } from './BoxReader';
import { createDataView, decodeLatin1 } from './bytes';
import type { Track } from './readMovie';
import { listSamples, readSampleFormat } from './sampleTable';

const PAYLOAD_COUNT = 9;
const MAX_PAYLOAD_SIZE_BYTES = 64 * 1024;
const ENTRY_HEADER_SIZE_BYTES = 8;
const NESTED_ENTRY_TYPE = 0;
const GPS9_SAMPLE_SIZE_BYTES = 32;
const MIN_FIX_DIMENSION = 2;

/** The satellite time in one payload of a GoPro's `gpmd` track. */
export interface GpsReading {
  utcTimeMs: number;
  /** Position of the payload in the video. */
  sampleTimeMs: number;
  /** Without a fix, the time comes from the receiver's own clock and can be years off. */
  hasFix: boolean;
}

/** Maps each GPMF key to its first value. Nested entries are visited in place. */
function parseEntries(payload: Uint8Array): Map<string, Uint8Array> {
  const view = createDataView(payload);
  const valueByKey = new Map<string, Uint8Array>();
  let offset = 0;
  while (offset + ENTRY_HEADER_SIZE_BYTES <= payload.length) {
    const key = decodeLatin1(payload.subarray(offset, offset + 4));
    const isNested = view.getUint8(offset + 4) === NESTED_ENTRY_TYPE;
    const sizeBytes = isNested
      ? 0
      : view.getUint8(offset + 5) * view.getUint16(offset + 6);
    offset += ENTRY_HEADER_SIZE_BYTES;
    if (sizeBytes > 0 && !valueByKey.has(key)) {
      valueByKey.set(key, payload.subarray(offset, offset + sizeBytes));
    }
    offset += Math.ceil(sizeBytes / 4) * 4;
  }
  return valueByKey;
}

function parseGpsTime(
  payload: Uint8Array,
): Omit<GpsReading, 'sampleTimeMs'> | null {
  const valueByKey = parseEntries(payload);
  const gps9 = valueByKey.get('GPS9');
  if (gps9 !== undefined && gps9.length >= GPS9_SAMPLE_SIZE_BYTES) {
    // Five 32-bit position fields, days since 2000, milliseconds since midnight, precision, fix.
    const view = createDataView(gps9);
    return {
      utcTimeMs: Date.UTC(2000, 0, 1 + view.getInt32(20)) + view.getInt32(24),
      hasFix: view.getUint16(30) >= MIN_FIX_DIMENSION,
    };
  }
  const gpsu = valueByKey.get('GPSU');
  if (gpsu === undefined) {
    return null;
  }
  const isoTime = decodeLatin1(gpsu.subarray(0, 16)).replace(
    /^(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)(\d\d\.\d{3})$/,
    '20$1-$2-$3T$4:$5:$6Z',
  );
  return {
    utcTimeMs: isoTime.endsWith('Z') ? Date.parse(isoTime) : NaN,
    // GPSF is a big-endian 32-bit 0, 2 or 3.
    hasFix: (valueByKey.get('GPSF')?.[3] ?? 0) >= MIN_FIX_DIMENSION,
  };
}

async function readTrackReadings(
  reader: BoxReader,
  track: Track,
): Promise<GpsReading[]> {
  const samples = await listSamples(reader, track);
  // A receiver can need minutes for its first fix, so the payloads span the track.
  const stride = Math.ceil(samples.length / PAYLOAD_COUNT);
  const readings: GpsReading[] = [];
  for (const sample of samples.filter((_, index) => index % stride === 0)) {
    const gpsTime = parseGpsTime(
      await reader.readBytes(sample, MAX_PAYLOAD_SIZE_BYTES),
    );
    if (gpsTime && Number.isFinite(gpsTime.utcTimeMs - sample.timeMs)) {
      readings.push({ ...gpsTime, sampleTimeMs: sample.timeMs });
    }
  }
  return readings;
}

/** Returns the readings in playback order. Empty without a `gpmd` track or with GPS switched off. */
export async function readGpsReadings(
  reader: BoxReader,
  tracks: Track[],
): Promise<GpsReading[]> {
  for (const track of tracks) {
    if ((await readSampleFormat(reader, track)) === 'gpmd') {
      return readTrackReadings(reader, track);
    }
  }
  return [];
}
