import { mkdir, moveFile } from '@dr.pogodin/react-native-fs';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import { VideoLibraryError, type PickedVideo } from '../videos/VideoLibrary';
import { PICKED_VIDEO_DIRECTORY } from './directories';
import { convertUriToPath, deleteIfPresent } from './filePaths';

/** ENOSPC, NSFileWriteOutOfSpaceError and PHPhotosErrorNotEnoughSpace, as NSError prints them. */
const STORAGE_FULL_PATTERN =
  /(NSPOSIXErrorDomain Code=28|NSCocoaErrorDomain Code=640|PHPhotosErrorDomain Code=3305)\b/;

/** On iOS the patched picker returns `errorMessage` and no `uri` for a video that it cannot load. */
type PatchedAsset = Asset & { errorMessage?: string };

/**
 * On Android `assetUri` is the picker's content URI. On iOS it is a file name in
 * PICKED_VIDEO_DIRECTORY, whose absolute path can change between launches.
 */
export async function pickVideos(): Promise<PickedVideo[]> {
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchImageLibrary({
    mediaType: 'video',
    selectionLimit: 0,
    // Avoids transcoding, which is slow and drops the camera's metadata.
    assetRepresentationMode: 'current',
    // Android's timestamp is usually the end of the recording, so it is not requested.
    includeExtra: Platform.OS === 'ios',
  });
  if (errorCode !== undefined) {
    throw new VideoLibraryError(
      errorCode === 'permission' ? 'permissionDenied' : 'libraryFailed',
      `launchImageLibrary returned errorCode ${errorCode}: ${errorMessage}`,
    );
  }
  if (Platform.OS !== 'ios') {
    return assets.map(asset => createPickedVideo(asset, requireUri(asset)));
  }
  await retainTemporaryFiles(assets);
  return assets.map(asset =>
    createPickedVideo(asset, getStoredName(requireUri(asset))),
  );
}

function createPickedVideo(
  { fileName, timestamp }: Asset,
  assetUri: string,
): PickedVideo {
  const captureDate = parseISO(timestamp ?? '');
  return {
    assetUri,
    fileName: fileName ?? '',
    pickerTimestamp: isValid(captureDate) ? captureDate.toISOString() : null,
  };
}

function requireUri({ uri, errorMessage = '' }: PatchedAsset): string {
  if (uri === undefined) {
    throw new VideoLibraryError(
      STORAGE_FULL_PATTERN.test(errorMessage) ? 'storageFull' : 'libraryFailed',
      `launchImageLibrary returned an asset without a uri: ${errorMessage}`,
    );
  }
  return uri;
}

/** Moves every file out of the temporary directory, which iOS purges. After a failure none remains in either directory. */
async function retainTemporaryFiles(assets: Asset[]): Promise<void> {
  try {
    const temporaryUris = assets.map(requireUri);
    await mkdir(PICKED_VIDEO_DIRECTORY);
    for (const uri of temporaryUris) {
      await moveFile(convertUriToPath(uri), getStoredPath(uri));
    }
  } catch (error) {
    const paths = assets.flatMap(({ uri }) =>
      uri === undefined ? [] : [convertUriToPath(uri), getStoredPath(uri)],
    );
    await Promise.allSettled(paths.map(deleteIfPresent));
    throw error;
  }
}

/** The patched picker names each file with a UUID and its extension, by which AVFoundation selects the format. */
function getStoredName(temporaryUri: string): string {
  const temporaryPath = convertUriToPath(temporaryUri);
  return temporaryPath.slice(temporaryPath.lastIndexOf('/') + 1);
}

function getStoredPath(temporaryUri: string): string {
  return `${PICKED_VIDEO_DIRECTORY}/${getStoredName(temporaryUri)}`;
}
