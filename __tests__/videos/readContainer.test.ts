import fc from 'fast-check';
import { Logging, LogLevel } from 'mediabunny';
import { ContainerError } from '../../src/videos/container/ContainerError';
import {
  readContainer,
  type Container,
} from '../../src/videos/container/readContainer';
import { VideoLibraryError } from '../../src/videos/VideoLibrary';
import { buildGps9Payload, buildGpsuPayload } from '../../test/fixtures/gpmf';
import { buildBox, encodeText } from '../../test/fixtures/mp4Boxes';
import { buildMp4, buildMp4Parts } from '../../test/fixtures/mp4File';

const TIME = '2027-01-10T09:00:00.000Z';
const TIME_MS = Date.parse(TIME);

function readBytes(bytes: Uint8Array): Promise<Container> {
  return readContainer({
    sizeBytes: bytes.length,
    readRange: (startByte, endByte) =>
      Promise.resolve(new Uint8Array(bytes.subarray(startByte, endByte))),
  });
}

describe('metadata', () => {
  it('reads the duration, the frame rate and the presence of audio', async () => {
    const file = buildMp4({ durationMs: 2500, frameRate: 60, hasAudio: false });
    expect(await readBytes(file)).toMatchObject({
      durationMs: 2500,
      frameRate: 60,
      hasAudio: false,
    });
  });

  it('applies the rotation to the size', async () => {
    expect(await readBytes(buildMp4({ isRotated: true }))).toMatchObject({
      width: 1080,
      height: 1920,
    });
  });

  it('reads the brands and the handler names', async () => {
    const file = buildMp4({ brand: 'XAVC', videoHandlerName: 'VideoHandle' });
    expect(await readBytes(file)).toMatchObject({
      brands: ['XAVC', 'XAVC'],
      handlerNames: ['VideoHandle', ''],
    });
  });

  it('reads the mvhd and tkhd creation times', async () => {
    const trackCreationTime = '2027-01-10T11:00:00.000Z';
    const file = buildMp4({ creationTime: TIME, trackCreationTime });
    expect(await readBytes(file)).toMatchObject({
      headerTimeMs: TIME_MS,
      trackTimeMs: Date.parse(trackCreationTime),
    });
  });

  it('decodes keys, binary frame rates and udta boxes as text', async () => {
    const file = buildMp4({
      keys: { 'com.android.version': '14', 'com.android.capture.fps': 240 },
      userData: { FIRM: 'H22.01\0\0', '©day': TIME },
    });
    expect((await readBytes(file)).tags).toEqual({
      'com.android.version': '14',
      'com.android.capture.fps': '240',
      FIRM: 'H22.01',
      '©day': TIME,
    });
  });

  it('finds the EXIF date and its UTC offset in a udta box', async () => {
    const MVTG = '\x01\x02FUJIFILM\x002027:01:10 10:00:00\0+01:00\0';
    const { exifDate } = await readBytes(buildMp4({ userData: { MVTG } }));
    expect(exifDate).toBe('2027-01-10T10:00:00+01:00');
  });

  it('finds the EXIF date in moov/uuid', async () => {
    const exif = encodeText('Canon\x002027:01:10 10:00:00\0');
    const extraBoxes = [buildBox('uuid', Buffer.alloc(16), exif)];
    const { exifDate } = await readBytes(buildMp4({ extraBoxes }));
    expect(exifDate).toBe('2027-01-10T10:00:00');
  });

  it.each([
    ['GPSU', buildGpsuPayload],
    ['GPS9', buildGps9Payload],
  ])('reads the %s time and fix of each payload', async (_, buildPayload) => {
    const gpmfPayloads = [
      buildPayload(TIME_MS + 250, 0),
      buildPayload(TIME_MS + 1250, 3),
    ];
    const file = buildMp4({ durationMs: 2000, gpmfPayloads });
    expect((await readBytes(file)).gpsReadings).toEqual([
      { utcTimeMs: TIME_MS + 250, sampleTimeMs: 0, hasFix: false },
      { utcTimeMs: TIME_MS + 1250, sampleTimeMs: 1000, hasFix: true },
    ]);
  });

  it('ignores a trailer that is not a box', async () => {
    const file = Buffer.concat([buildMp4(), encodeText('camera trailer data')]);
    expect((await readBytes(file)).durationMs).toBe(120_000);
  });

  it('reads only the index of a 20 GB file', async () => {
    const gapBytes = 20e9;
    const [head, tail] = buildMp4Parts({ gapBytes });
    const tailStartByte = head.length + gapBytes;
    let totalReadBytes = 0;
    await readContainer({
      sizeBytes: tailStartByte + tail.length,
      readRange: (startByte, endByte) => {
        const bytes = Buffer.alloc(endByte - startByte);
        totalReadBytes += bytes.length;
        bytes.set(
          startByte < tailStartByte
            ? head.subarray(startByte, endByte)
            : tail.subarray(startByte - tailStartByte, endByte - tailStartByte),
        );
        return Promise.resolve(new Uint8Array(bytes));
      },
    });
    expect(totalReadBytes).toBeLessThan(tail.length + 4096);
  });
});

describe('errors', () => {
  const [head] = buildMp4Parts({});

  it.each([
    ['an empty file', 'notVideo', Buffer.alloc(0)],
    ['a text file', 'notVideo', encodeText('These are not the highlights.')],
    ['an audio file', 'notVideo', buildMp4({ hasVideo: false })],
    ['a recording without moov', 'damaged', head],
    ['a truncated file', 'damaged', buildMp4().subarray(0, -100)],
  ])('rejects %s as %s', async (_, code, bytes) => {
    await expect(readBytes(bytes)).rejects.toMatchObject({ code });
  });

  it('rejects a file whose empty boxes exceed the read budget', async () => {
    const boxes = new Array<Buffer>(100_000).fill(buildBox('free'));
    await expect(readBytes(Buffer.concat(boxes))).rejects.toThrow(/budget/);
  });

  it('passes on the error of a failed read', async () => {
    const error = new VideoLibraryError('sourceMissing', 'No file');
    await expect(
      readContainer({ sizeBytes: 100, readRange: () => Promise.reject(error) }),
    ).rejects.toBe(error);
  });
});

describe('fuzzing', () => {
  beforeAll(() => {
    Logging.level = LogLevel.Silent;
  });

  const validFile = buildMp4({
    creationTime: TIME,
    durationMs: 100,
    keys: { 'com.android.capture.fps': 30 },
    userData: { MVTG: '2027:01:10 10:00:00\0' },
    gpmfPayloads: [buildGpsuPayload(TIME_MS), buildGps9Payload(TIME_MS)],
  });

  async function expectContainerOrError(bytes: Uint8Array): Promise<void> {
    const result = await readBytes(bytes).catch((error: unknown) => error);
    if (!(result instanceof ContainerError)) {
      const { durationMs, width, height, frameRate } = result as Container;
      expect(Math.min(durationMs, width, height, frameRate)).toBeGreaterThan(0);
    }
  }

  it('returns a valid container or a ContainerError for overwritten words', async () => {
    const mutation = fc.record({
      offset: fc.nat(validFile.length - 4),
      word: fc.oneof(fc.nat(16), fc.nat(2 ** 32 - 1)),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(mutation, { maxLength: 6 }), mutations => {
        const bytes = Buffer.from(validFile);
        mutations.forEach(({ word, offset }) =>
          bytes.writeUInt32BE(word, offset),
        );
        return expectContainerOrError(bytes);
      }),
      { numRuns: 1500 },
    );
  });

  it('rejects every truncation with a ContainerError', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(validFile.length - 1), sizeBytes =>
        expect(readBytes(validFile.subarray(0, sizeBytes))).rejects.toThrow(
          ContainerError,
        ),
      ),
    );
  });

  it('reads a file whose GPMF payload is arbitrary', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom('GPS9', 'GPSU', 'GPSF', 'DEVC'),
        fc.uint8Array({ maxLength: 80 }),
        async (key, bytes) => {
          const gpmfPayloads = [Buffer.concat([encodeText(key), bytes])];
          const file = buildMp4({ durationMs: 100, gpmfPayloads });
          expect((await readBytes(file)).durationMs).toBe(100);
        },
      ),
    );
  });
});
