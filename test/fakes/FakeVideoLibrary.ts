import {
  VideoLibraryError,
  type PickedVideo,
  type VideoLibrary,
} from '../../src/videos/VideoLibrary';
import { buildMp4, createIphoneOptions } from '../fixtures/mp4File';
import { SESSION_STARTED_AT } from '../fixtures/records';

export interface FakeVideo {
  fileName?: string;
  /** Defaults to the start of the session fixture. Null gives a file without any time. */
  startTime?: string | null;
  /** Defaults to two minutes. */
  durationMs?: number;
  /** The file's content. Replaces the iPhone recording that `startTime` and `durationMs` describe. */
  bytes?: Uint8Array;
  isDecodable?: boolean;
}

interface StoredFile {
  bytes: Uint8Array;
  isDecodable: boolean;
}

/**
 * A photo library in memory. As on iOS, every pick gets a new `assetUri`. An `assetUri`
 * that was never picked, such as a fixture's, counts as present until `removeFile`.
 */
export class FakeVideoLibrary implements VideoLibrary {
  readonly savedFileUris: string[] = [];
  readonly releasedAssetUris: string[] = [];
  /** Makes `pickVideos` reject with `permissionDenied`. */
  isPickingDenied = false;
  /** Makes `saveVideo` reject with `permissionDenied`. */
  isSavingDenied = false;

  private readonly queuedPicks: FakeVideo[][] = [];
  private readonly fileByAssetUri = new Map<string, StoredFile>();
  private readonly missingAssetUris = new Set<string>();

  /** Sets what the next `pickVideos` returns. With nothing queued, the user cancels. */
  queuePick(...videos: FakeVideo[]): void {
    this.queuedPicks.push(videos);
  }

  /** Makes every later read of `assetUri` reject with `sourceMissing`. */
  removeFile(assetUri: string): void {
    this.missingAssetUris.add(assetUri);
  }

  pickVideos(): Promise<PickedVideo[]> {
    if (this.isPickingDenied) {
      return rejectAsDenied('pickVideos');
    }
    const videos = this.queuedPicks.shift() ?? [];
    return Promise.resolve(videos.map(video => this.storeFile(video)));
  }

  getPlaybackUri(assetUri: string): string {
    return `file:///${assetUri}`;
  }

  async getFileSize(assetUri: string): Promise<number> {
    return (await this.openFile(assetUri)).bytes.length;
  }

  async readRange(
    assetUri: string,
    startByte: number,
    endByte: number,
  ): Promise<Uint8Array> {
    const { bytes } = await this.openFile(assetUri);
    return new Uint8Array(bytes.subarray(startByte, endByte));
  }

  async createThumbnail(assetUri: string, positionMs: number): Promise<string> {
    if (!(await this.openFile(assetUri)).isDecodable) {
      throw new VideoLibraryError(
        'decodingFailed',
        `No decoder supports assetUri ${assetUri}`,
      );
    }
    return `file:///thumbnails/${assetUri}/${positionMs}.jpg`;
  }

  saveVideo(fileUri: string): Promise<void> {
    if (this.isSavingDenied) {
      return rejectAsDenied('saveVideo');
    }
    this.savedFileUris.push(fileUri);
    return Promise.resolve();
  }

  releaseVideo(assetUri: string): Promise<void> {
    this.releasedAssetUris.push(assetUri);
    this.removeFile(assetUri);
    return Promise.resolve();
  }

  listRetainedVideos(): Promise<string[]> {
    return Promise.resolve(
      [...this.fileByAssetUri.keys()].filter(
        assetUri => !this.releasedAssetUris.includes(assetUri),
      ),
    );
  }

  deleteThumbnails(): Promise<void> {
    return Promise.resolve();
  }

  private storeFile({
    fileName = 'match.mov',
    startTime = SESSION_STARTED_AT,
    durationMs = 120_000,
    bytes = buildMp4({
      ...(startTime === null ? {} : createIphoneOptions(startTime)),
      durationMs,
    }),
    isDecodable = true,
  }: FakeVideo): PickedVideo {
    const assetUri = `picked/${this.fileByAssetUri.size + 1}/${fileName}`;
    this.fileByAssetUri.set(assetUri, { bytes, isDecodable });
    return { assetUri, fileName, pickerTimestamp: null };
  }

  private openFile(assetUri: string): Promise<StoredFile> {
    if (this.missingAssetUris.has(assetUri)) {
      return Promise.reject(
        new VideoLibraryError('sourceMissing', `No file at ${assetUri}`),
      );
    }
    return Promise.resolve(
      this.fileByAssetUri.get(assetUri) ?? {
        bytes: new Uint8Array(1),
        isDecodable: true,
      },
    );
  }
}

function rejectAsDenied(methodName: string): Promise<never> {
  return Promise.reject(
    new VideoLibraryError('permissionDenied', `${methodName} is denied`),
  );
}
