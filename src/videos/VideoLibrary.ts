import { CodedError } from '../utils/CodedError';

export const THUMBNAIL_MAX_SIZE_PX = 480;

export interface PickedVideo {
  /** Durable reference that stays valid across restarts until `releaseVideo`. */
  assetUri: string;
  fileName: string;
  /** Capture date that the photo library holds (ISO 8601). Null on Android. */
  pickerTimestamp: string | null;
}

export const VIDEO_LIBRARY_ERROR_CODES = [
  'permissionDenied',
  'sourceMissing',
  'decodingFailed',
  'storageFull',
  'libraryFailed',
] as const;
export type VideoLibraryErrorCode = (typeof VIDEO_LIBRARY_ERROR_CODES)[number];

export class VideoLibraryError extends CodedError<VideoLibraryErrorCode> {}

/** The device's photo library. Every promise rejects with a VideoLibraryError. */
export interface VideoLibrary {
  /** Opens the system picker. Resolves to an empty array when the user cancels. */
  pickVideos(): Promise<PickedVideo[]>;
  /** Returns the URI that a player or an encoder opens. It can change between launches. */
  getPlaybackUri(assetUri: string): string;
  getFileSize(assetUri: string): Promise<number>;
  /** Reads `startByte` (inclusive) to `endByte` (exclusive). Both may exceed 32 bits. */
  readRange(
    assetUri: string,
    startByte: number,
    endByte: number,
  ): Promise<Uint8Array>;
  /** Returns the image URI of the upright frame at `positionMs`, at most THUMBNAIL_MAX_SIZE_PX long. Cached. */
  createThumbnail(assetUri: string, positionMs: number): Promise<string>;
  /** Copies the file at `fileUri` into the photo library. */
  saveVideo(fileUri: string): Promise<void>;
  /** Gives up the app's copy or permission. Idempotent. Never deletes from the photo library. */
  releaseVideo(assetUri: string): Promise<void>;
  /** Returns the `assetUri` of every video that was picked and not yet released. */
  listRetainedVideos(): Promise<string[]>;
  /** Deletes every cached thumbnail, including those of videos that are no longer retained. */
  deleteThumbnails(): Promise<void>;
}
