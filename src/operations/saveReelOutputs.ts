import type { ReelOutput } from '../reels/model';
import { readReel } from '../reels/store';
import type { Services } from '../services/Services';
import { VideoLibraryError } from '../videos/VideoLibrary';
import { updateReelFields } from './reelDrafts';

/** Copies the file at `path` to the photo library. Returns `outputs` with it saved, or unchanged when saving is denied. */
export async function saveOutput(
  { videoLibrary, fileStore }: Pick<Services, 'videoLibrary' | 'fileStore'>,
  outputs: ReelOutput[],
  path: string,
): Promise<ReelOutput[]> {
  if (outputs.some(output => output.path === path && output.isSaved)) {
    return outputs;
  }
  try {
    await videoLibrary.saveVideo(fileStore.getFileUri(path));
  } catch (error) {
    if (
      error instanceof VideoLibraryError &&
      error.code === 'permissionDenied'
    ) {
      return outputs;
    }
    throw error;
  }
  return outputs.map(output =>
    output.path === path ? { ...output, isSaved: true } : output,
  );
}

/** Saves the rendered files that the photo library lacks. Resolves to whether it has them all afterwards. */
export async function saveReelOutputs(
  services: Pick<Services, 'database' | 'clock' | 'videoLibrary' | 'fileStore'>,
  reelId: string,
): Promise<boolean> {
  const reel = await services.database.read(reader => readReel(reader, reelId));
  let outputs = reel?.outputs ?? [];
  for (const path of reel?.outputUris ?? []) {
    outputs = await saveOutput(services, outputs, path);
    await updateReelFields(services, reelId, { outputs });
  }
  return outputs.every(output => output.isSaved);
}
