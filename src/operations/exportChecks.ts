import type { PlannedOutput } from '../reels/exportFiles';
import type { ExportFailure } from '../reels/model';
import { EncodeError } from '../reels/VideoEncoder';
import type { Services } from '../services/Services';
import type { VideoRef } from '../videos/model';
import { VideoLibraryError } from '../videos/VideoLibrary';
import { isAssetMissing } from './videoOperations';

/** Encoders overshoot their bit rate on busy footage. */
const SIZE_SAFETY_FACTOR = 1.2;

export async function checkSourceVideos(
  services: Pick<Services, 'videoLibrary'>,
  videos: VideoRef[],
): Promise<ExportFailure | null> {
  const fileNames: string[] = [];
  for (const { assetUri, fileName } of videos) {
    if (await isAssetMissing(services, assetUri)) {
      fileNames.push(fileName);
    }
  }
  return fileNames.length > 0 ? { code: 'sourceMissing', fileNames } : null;
}

/**
 * A file that is not in `renderedPaths` takes its size twice: in the app, and in the encoder's
 * temporary files or the photo library. A rendered one takes it once more until it is saved.
 */
export async function checkFreeSpace(
  { fileStore }: Pick<Services, 'fileStore'>,
  plannedOutputs: PlannedOutput[],
  renderedPaths: string[],
): Promise<ExportFailure | null> {
  let estimatedBytes = 0;
  for (const { file, output } of plannedOutputs) {
    if (!renderedPaths.includes(output.path)) {
      estimatedBytes += 2 * file.sizeBytes;
    } else if (!output.isSaved) {
      estimatedBytes += file.sizeBytes;
    }
  }
  const requiredBytes = Math.ceil(estimatedBytes * SIZE_SAFETY_FACTOR);
  const freeBytes = await fileStore.getFreeSpaceBytes();
  return freeBytes < requiredBytes
    ? { code: 'insufficientStorage', requiredBytes, freeBytes }
    : null;
}

export async function describeExportError(
  services: Pick<Services, 'videoLibrary'>,
  error: unknown,
  videos: VideoRef[],
): Promise<ExportFailure> {
  if (error instanceof VideoLibraryError) {
    return {
      code: error.code === 'storageFull' ? 'storageFull' : 'savingFailed',
    };
  }
  const code = error instanceof EncodeError ? error.code : 'encodingFailed';
  if (code === 'storageFull' || code === 'interrupted') {
    return { code };
  }
  // An encoder does not name a missing source, and may report it as a decoding error.
  return (
    (await checkSourceVideos(services, videos)) ?? { code: 'encodingFailed' }
  );
}
