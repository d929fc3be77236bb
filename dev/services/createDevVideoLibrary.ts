import { uuidGenerator } from '../../src/utils/IdGenerator';
import {
  VideoLibraryError,
  type PickedVideo,
  type VideoLibrary,
} from '../../src/videos/VideoLibrary';
import type { BrowserFiles } from './BrowserFiles';
import { decodeThumbnail } from './decodeThumbnail';
import type { PickerChoice, PreviewState } from './PreviewState';

const PICKED_VIDEO_DIRECTORY = 'picked';

interface DevVideoLibraryOptions {
  files: BrowserFiles;
  previewState: PreviewState;
  createSampleFile: () => Promise<File>;
}

export function createDevVideoLibrary({
  files,
  previewState,
  createSampleFile,
}: DevVideoLibraryOptions): VideoLibrary {
  function assertAccess(): void {
    if (previewState.values.isLibraryDenied) {
      throw new VideoLibraryError(
        'permissionDenied',
        'Injected fault: library access is denied',
      );
    }
  }

  function requireFile(file: File | undefined, uri: string): Promise<File> {
    return file
      ? Promise.resolve(file)
      : Promise.reject(
          new VideoLibraryError('sourceMissing', `No file at ${uri}`),
        );
  }

  const openAsset = (assetUri: string) =>
    requireFile(files.getFile(assetUri), assetUri);

  async function retainFile(file: File): Promise<PickedVideo> {
    const assetUri = `${PICKED_VIDEO_DIRECTORY}/${uuidGenerator.createId()}`;
    await files.writeFile(assetUri, file);
    return { assetUri, fileName: file.name, pickerTimestamp: null };
  }

  return {
    async pickVideos() {
      assertAccess();
      const choice = await new Promise<PickerChoice>(resolvePicker =>
        previewState.updateValues({ resolvePicker }),
      );
      previewState.updateValues({ resolvePicker: null });
      const pickedFiles =
        choice === 'sample' ? [await createSampleFile()] : choice;
      return Promise.all(pickedFiles.map(retainFile));
    },
    getPlaybackUri: assetUri => files.getUrl(assetUri),
    getFileSize: async assetUri => (await openAsset(assetUri)).size,
    async readRange(assetUri, startByte, endByte) {
      const file = await openAsset(assetUri);
      return new Uint8Array(await file.slice(startByte, endByte).arrayBuffer());
    },
    async createThumbnail(assetUri, positionMs) {
      return decodeThumbnail(await openAsset(assetUri), positionMs).catch(
        (error: unknown) => {
          throw new VideoLibraryError('decodingFailed', String(error), {
            cause: error,
          });
        },
      );
    },
    async saveVideo(fileUri) {
      assertAccess();
      previewState.addOutputFile(
        'Saved',
        await requireFile(files.findFileByUrl(fileUri), fileUri),
      );
    },
    releaseVideo: assetUri => files.deleteFiles(path => path === assetUri),
    listRetainedVideos: () =>
      Promise.resolve(
        files
          .listPaths()
          .filter(path => path.startsWith(`${PICKED_VIDEO_DIRECTORY}/`)),
      ),
    // The preview keeps no thumbnail in storage.
    deleteThumbnails: () => Promise.resolve(),
  };
}
