import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  LibraryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

// The native side excludes this directory from backups on both platforms.
const dataDirectory =
  Platform.OS === 'ios'
    ? `${LibraryDirectoryPath}/Application Support`
    : DocumentDirectoryPath;

export const FILE_STORE_DIRECTORY = `${dataDirectory}/files`;
export const PICKED_VIDEO_DIRECTORY = `${dataDirectory}/videos`;
export const THUMBNAIL_DIRECTORY = `${CachesDirectoryPath}/thumbnails`;
