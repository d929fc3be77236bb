import { createDataView, decodeLatin1, readUint64 } from './bytes';
import type { ByteSource } from './ByteSource';
import { ContainerError } from './ContainerError';

const HEADER_SIZE_BYTES = 8;
const LARGE_HEADER_SIZE_BYTES = 16;
const MAX_READ_COUNT = 2048;
const MAX_TOTAL_READ_BYTES = 8 * 1024 * 1024;

export interface ByteRange {
  startByte: number;
  endByte: number;
}

/** The range covers the content, without the header. It can exceed the parent in a truncated file. */
export interface Box extends ByteRange {
  type: string;
}

/** Walks ISO base media boxes by their headers, within a fixed budget of reads and bytes. */
export class BoxReader {
  private readCount = 0;
  private totalReadBytes = 0;

  constructor(private readonly source: ByteSource) {}

  /** Lists the boxes in `parent`, up to the first invalid header or until `isComplete`. */
  async listBoxes(
    parent: ByteRange,
    isComplete: (boxes: Box[]) => boolean = () => false,
  ): Promise<Box[]> {
    const boxes: Box[] = [];
    let box = await this.readHeader(parent);
    while (box !== null) {
      boxes.push(box);
      box = isComplete(boxes)
        ? null
        : await this.readHeader({ ...parent, startByte: box.endByte });
    }
    return boxes;
  }

  /** Reads the first `maxSizeBytes` of `range`, or less at the end of the file. */
  async readBytes(range: ByteRange, maxSizeBytes: number): Promise<Uint8Array> {
    const endByte = Math.min(
      range.endByte,
      range.startByte + maxSizeBytes,
      this.source.sizeBytes,
    );
    if (endByte <= range.startByte) {
      return new Uint8Array(0);
    }
    this.readCount += 1;
    this.totalReadBytes += endByte - range.startByte;
    if (
      this.readCount > MAX_READ_COUNT ||
      this.totalReadBytes > MAX_TOTAL_READ_BYTES
    ) {
      throw new ContainerError(
        'damaged',
        `The boxes exceed the budget of ${MAX_READ_COUNT} reads and ${MAX_TOTAL_READ_BYTES} bytes`,
      );
    }
    return this.source.readRange(range.startByte, endByte);
  }

  private async readHeader(range: ByteRange): Promise<Box | null> {
    const header = await this.readBytes(range, LARGE_HEADER_SIZE_BYTES);
    if (header.length < HEADER_SIZE_BYTES) {
      return null;
    }
    const view = createDataView(header);
    const type = decodeLatin1(header.subarray(4, 8));
    // A size field of 0 extends to the end of the parent, and 1 announces a 64-bit size.
    const sizeField = view.getUint32(0) || range.endByte - range.startByte;
    const isLarge =
      sizeField === 1 && header.length === LARGE_HEADER_SIZE_BYTES;
    const box = {
      type,
      startByte:
        range.startByte +
        (isLarge ? LARGE_HEADER_SIZE_BYTES : HEADER_SIZE_BYTES),
      endByte: range.startByte + (isLarge ? readUint64(view, 8) : sizeField),
    };
    return box.endByte >= box.startByte ? box : null;
  }
}

export function findBox(boxes: Box[], type: string): Box | undefined {
  return boxes.find(box => box.type === type);
}

export function requireBox(boxes: Box[], type: string): Box {
  const box = findBox(boxes, type);
  if (box === undefined) {
    throw new ContainerError('damaged', `The ${type} box is missing`);
  }
  return box;
}
