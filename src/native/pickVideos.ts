import { mkdir, moveFile } from '@dr.pogodin/react-native-fs';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import { uuidGenerator } from '../utils/IdGenerator';
import { VideoLibraryError, type PickedVideo } from '../videos/VideoLibrary';
import { PICKED_VIDEO_DIRECTORY } from './directories';
import { convertUriToPath } from './filePaths';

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
  return Promise.all(assets.map(retainAsset));
}

async function retainAsset({
  uri,
  fileName,
  timestamp,
}: Asset): Promise<PickedVideo> {
  if (uri === undefined) {
    throw new VideoLibraryError(
      'libraryFailed',
      `The picked asset ${fileName} has no uri`,
    );
  }
  const captureDate = parseISO(timestamp ?? '');
  return {
    assetUri:
      Platform.OS === 'ios' ? await moveOutOfTemporaryDirectory(uri) : uri,
    fileName: fileName ?? '',
    pickerTimestamp: isValid(captureDate) ? captureDate.toISOString() : null,
  };
}

async function moveOutOfTemporaryDirectory(fileUri: string): Promise<string> {
  const temporaryPath = convertUriToPath(fileUri);
  // AVFoundation chooses the container format by the file extension.
  const extension = temporaryPath.slice(temporaryPath.lastIndexOf('.'));
  const storedName = uuidGenerator.createId() + extension;
  await mkdir(PICKED_VIDEO_DIRECTORY);
  await moveFile(temporaryPath, `${PICKED_VIDEO_DIRECTORY}/${storedName}`);
  return storedName;
}
