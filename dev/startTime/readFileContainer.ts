import { open } from 'node:fs/promises';
import {
  readContainer,
  type Container,
} from '../../src/videos/container/readContainer';

/** Runs the app's container reader on a file. `onRead` receives the size of each read. */
export async function readFileContainer(
  path: string,
  onRead?: (sizeBytes: number) => void,
): Promise<Container> {
  const file = await open(path);
  try {
    return await readContainer({
      sizeBytes: (await file.stat()).size,
      readRange: async (startByte, endByte) => {
        const bytes = new Uint8Array(endByte - startByte);
        await file.read(bytes, 0, bytes.length, startByte);
        onRead?.(bytes.length);
        return bytes;
      },
    });
  } finally {
    await file.close();
  }
}
