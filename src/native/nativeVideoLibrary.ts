import { exists, mkdir, readdir } from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { PermissionsAndroid, Platform } from 'react-native';
import { v5 as createNameUuid } from 'uuid';
import {
  THUMBNAIL_MAX_SIZE_PX,
  VIDEO_LIBRARY_ERROR_CODES,
  VideoLibraryError,
  type VideoLibrary,
} from '../videos/VideoLibrary';
import { PICKED_VIDEO_DIRECTORY, THUMBNAIL_DIRECTORY } from './directories';
import { convertPathToUri, deleteIfPresent } from './filePaths';
import { getRejectionCode } from './getRejectionCode';
import { pickVideos } from './pickVideos';
import NativeVideoLibrary from './specs/NativeVideoLibrary';

const SCOPED_STORAGE_API_LEVEL = 29;

function getPlaybackUri(assetUri: string): string {
  return Platform.OS === 'ios'
    ? convertPathToUri(`${PICKED_VIDEO_DIRECTORY}/${assetUri}`)
    : assetUri;
}

function getThumbnailDirectory(assetUri: string): string {
  return `${THUMBNAIL_DIRECTORY}/${createNameUuid(assetUri, createNameUuid.URL)}`;
}

async function readRange(
  assetUri: string,
  startByte: number,
  endByte: number,
): Promise<Uint8Array> {
  return toByteArray(
    await NativeVideoLibrary.readRange(
      getPlaybackUri(assetUri),
      startByte,
      endByte - startByte,
    ),
  );
}

async function createThumbnail(
  assetUri: string,
  positionMs: number,
): Promise<string> {
  const directory = getThumbnailDirectory(assetUri);
  const path = `${directory}/${positionMs}.jpg`;
  if (!(await exists(path))) {
    await mkdir(directory);
    await NativeVideoLibrary.writeThumbnail(
      getPlaybackUri(assetUri),
      positionMs,
      THUMBNAIL_MAX_SIZE_PX,
      path,
    );
  }
  return convertPathToUri(path);
}

async function saveVideo(fileUri: string): Promise<void> {
  if (
    Platform.OS === 'android' &&
    Platform.Version < SCOPED_STORAGE_API_LEVEL
  ) {
    const result = await PermissionsAndroid.request(
      'android.permission.WRITE_EXTERNAL_STORAGE',
    );
    if (result !== 'granted') {
      throw new VideoLibraryError(
        'permissionDenied',
        `The WRITE_EXTERNAL_STORAGE request returned ${result}`,
      );
    }
  }
  await NativeVideoLibrary.saveVideo(fileUri);
}

async function releaseVideo(assetUri: string): Promise<void> {
  await deleteIfPresent(getThumbnailDirectory(assetUri));
  if (Platform.OS === 'ios') {
    await deleteIfPresent(`${PICKED_VIDEO_DIRECTORY}/${assetUri}`);
  } else {
    await NativeVideoLibrary.releasePersistedUri(assetUri);
  }
}

async function listRetainedVideos(): Promise<string[]> {
  if (Platform.OS !== 'ios') {
    return NativeVideoLibrary.listPersistedUris();
  }
  return (await exists(PICKED_VIDEO_DIRECTORY))
    ? readdir(PICKED_VIDEO_DIRECTORY)
    : [];
}

function throwLibraryError(error: unknown): never {
  throw new VideoLibraryError(
    getRejectionCode(error, VIDEO_LIBRARY_ERROR_CODES) ?? 'libraryFailed',
    String(error),
    {
      cause: error,
    },
  );
}

export const nativeVideoLibrary: VideoLibrary = {
  getPlaybackUri,
  pickVideos: () => pickVideos().catch(throwLibraryError),
  getFileSize: assetUri =>
    NativeVideoLibrary.getFileSize(getPlaybackUri(assetUri)).catch(
      throwLibraryError,
    ),
  readRange: (assetUri, startByte, endByte) =>
    readRange(assetUri, startByte, endByte).catch(throwLibraryError),
  createThumbnail: (assetUri, positionMs) =>
    createThumbnail(assetUri, positionMs).catch(throwLibraryError),
  saveVideo: fileUri => saveVideo(fileUri).catch(throwLibraryError),
  releaseVideo: assetUri => releaseVideo(assetUri).catch(throwLibraryError),
  listRetainedVideos: () => listRetainedVideos().catch(throwLibraryError),
  deleteThumbnails: () =>
    deleteIfPresent(THUMBNAIL_DIRECTORY).catch(throwLibraryError),
};
