import {
  findBox,
  requireBox,
  type BoxReader,
  type ByteRange,
} from './BoxReader';
import { createDataView, decodeLatin1, readUint64 } from './bytes';
import type { Track } from './readMovie';

// At one sample a second, this covers 18 hours.
const MAX_SAMPLE_COUNT = 65_536;
const MAX_TABLE_SIZE_BYTES = 1024 * 1024;

interface Sample extends ByteRange {
  timeMs: number;
}

async function readTable(
  reader: BoxReader,
  track: Track,
  type: string,
  maxSizeBytes = MAX_TABLE_SIZE_BYTES,
): Promise<DataView> {
  const box = requireBox(track.sampleTableBoxes, type);
  return createDataView(await reader.readBytes(box, maxSizeBytes));
}

/** Returns the type of the first `stsd` entry, such as `gpmd`. */
export async function readSampleFormat(
  reader: BoxReader,
  track: Track,
): Promise<string> {
  const box = findBox(track.sampleTableBoxes, 'stsd');
  return box ? decodeLatin1((await reader.readBytes(box, 16)).slice(12)) : '';
}

export async function readSampleCount(
  reader: BoxReader,
  track: Track,
): Promise<number> {
  return (await readTable(reader, track, 'stsz', 12)).getUint32(8);
}

/** Yields each sample's start time from the runs of equal durations in `stts`. */
function* iterateSampleTimes(table: DataView): Generator<number, void> {
  let time = 0;
  for (let offset = 8; offset + 8 <= table.byteLength; offset += 8) {
    for (let count = table.getUint32(offset); count > 0; count -= 1) {
      yield time;
      time += table.getUint32(offset + 4);
    }
  }
}

/** Lists the samples of a low-rate metadata track. */
export async function listSamples(
  reader: BoxReader,
  track: Track,
): Promise<Sample[]> {
  const isLarge = findBox(track.sampleTableBoxes, 'co64') !== undefined;
  const chunks = await readTable(reader, track, isLarge ? 'co64' : 'stco');
  const chunkRuns = await readTable(reader, track, 'stsc');
  const sizes = await readTable(reader, track, 'stsz');
  const times = iterateSampleTimes(await readTable(reader, track, 'stts'));
  const sampleCount = Math.min(sizes.getUint32(8), MAX_SAMPLE_COUNT);
  const chunkCount = Math.min(chunks.getUint32(4), MAX_SAMPLE_COUNT);

  const samples: Sample[] = [];
  let runOffset = 8;
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex += 1) {
    // An stsc entry holds a one-based first chunk, the samples per chunk and a description index.
    const hasNextRun = runOffset + 24 <= chunkRuns.byteLength;
    if (hasNextRun && chunkRuns.getUint32(runOffset + 12) === chunkIndex + 1) {
      runOffset += 12;
    }
    const endIndex = Math.min(
      samples.length + chunkRuns.getUint32(runOffset + 4),
      sampleCount,
    );
    let startByte = isLarge
      ? readUint64(chunks, 8 + chunkIndex * 8)
      : chunks.getUint32(8 + chunkIndex * 4);
    while (samples.length < endIndex) {
      const endByte =
        startByte +
        (sizes.getUint32(4) || sizes.getUint32(12 + samples.length * 4));
      const timeMs = ((times.next().value ?? NaN) / track.timescale) * 1000;
      samples.push({ startByte, endByte, timeMs });
      startByte = endByte;
    }
  }
  return samples;
}
