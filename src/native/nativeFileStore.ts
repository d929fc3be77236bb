import { exists, mkdir, writeFile } from '@dr.pogodin/react-native-fs';
import type { FileStore } from '../services/FileStore';
import { FILE_STORE_DIRECTORY } from './directories';
import { convertPathToUri, deleteIfPresent } from './filePaths';
import NativeVideoEncoder from './specs/NativeVideoEncoder';

export function getAbsolutePath(path: string): string {
  return `${FILE_STORE_DIRECTORY}/${path}`;
}

export const nativeFileStore: FileStore = {
  createDirectory: path => mkdir(getAbsolutePath(path)),
  writeTextFile: (path, text) => writeFile(getAbsolutePath(path), text, 'utf8'),
  hasFile: path => exists(getAbsolutePath(path)),
  deletePath: path => deleteIfPresent(getAbsolutePath(path)),
  getFileUri: path => convertPathToUri(getAbsolutePath(path)),
  getFreeSpaceBytes: () => NativeVideoEncoder.getAvailableSpaceBytes(),
};
