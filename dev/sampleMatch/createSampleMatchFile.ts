import sampleMatchUrl from './sample-match.mp4';
import { PLACEHOLDER_CAPTURE_DATE } from './timeline';

/** Returns the sample match with its container's capture date set to `startedAt` (ISO, UTC). */
export async function createSampleMatchFile(startedAt: string): Promise<File> {
  const bytes = new Uint8Array(
    await (await fetch(sampleMatchUrl)).arrayBuffer(),
  );
  // A single-byte encoding keeps string indexes equal to byte offsets.
  const dateOffset = new TextDecoder('latin1')
    .decode(bytes)
    .indexOf(PLACEHOLDER_CAPTURE_DATE);
  bytes.set(
    new TextEncoder().encode(startedAt.replace('Z', '+0000')),
    dateOffset,
  );
  return new File([bytes], 'Sample match.mp4', { type: 'video/mp4' });
}
