import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/**
 * Every `uri` is a percent-encoded `file://` URI or, on Android, a `content://` URI.
 * Promises reject with a VideoLibraryErrorCode.
 */
export interface Spec extends TurboModule {
  getFileSize(uri: string): Promise<number>;
  /** Resolves to base64. The result is shorter than `byteCount` only at the end of the file. */
  readRange(uri: string, startByte: number, byteCount: number): Promise<string>;
  /** Writes the upright frame at `positionMs` as a JPEG to the absolute `outputPath`, atomically. */
  writeThumbnail(
    uri: string,
    positionMs: number,
    maxSizePx: number,
    outputPath: string,
  ): Promise<void>;
  saveVideo(uri: string): Promise<void>;
  /** Lists the `content://` URIs with a persisted read permission. Empty on iOS, which has none. */
  listPersistedUris(): Promise<string[]>;
  /** Releases a permission that `listPersistedUris` reports. Ignores any other `uri`. */
  releasePersistedUri(uri: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapreelVideoLibrary');
