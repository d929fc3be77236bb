import type { FileStore } from '../../src/services/FileStore';
import type { BrowserFiles } from './BrowserFiles';
import type { PreviewState } from './PreviewState';

const FREE_SPACE_BYTES = 64e9;
const FULL_STORAGE_FREE_SPACE_BYTES = 1e6;

export function createDevFileStore(
  files: BrowserFiles,
  previewState: PreviewState,
): FileStore {
  return {
    createDirectory: () => Promise.resolve(),
    writeTextFile: (path, text) => files.writeFile(path, new Blob([text])),
    hasFile: path => Promise.resolve(files.getFile(path) !== undefined),
    deletePath: path =>
      files.deleteFiles(key => key === path || key.startsWith(`${path}/`)),
    getFileUri: path => files.getUrl(path),
    getFreeSpaceBytes: () =>
      Promise.resolve(
        previewState.values.isStorageFull
          ? FULL_STORAGE_FREE_SPACE_BYTES
          : FREE_SPACE_BYTES,
      ),
  };
}
