import { ContainerError } from './container/ContainerError';
import { readContainer, type Container } from './container/readContainer';
import {
  VideoLibraryError,
  type PickedVideo,
  type VideoLibrary,
} from './VideoLibrary';

export interface InspectedVideo extends PickedVideo, Container {
  fingerprint: string;
}

export interface RejectedVideo {
  fileName: string;
  reason: 'notVideo' | 'damaged' | 'undecodable' | 'unreadable' | 'duplicate';
}

/** Returns the position of the frame that represents a video. */
export function getPosterPositionMs(video: { durationMs: number }): number {
  return Math.round(video.durationMs / 2);
}

function createFingerprint(container: Container, sizeBytes: number): string {
  // The iOS picker can export a new file on each pick, which keeps only the capture date.
  const identity =
    container.tags['com.apple.quicktime.creationdate'] ??
    `${container.headerTimeMs}|${sizeBytes}`;
  return `${identity}|${container.durationMs}|${container.width}x${container.height}`;
}

function getRejectionReason(error: unknown): RejectedVideo['reason'] {
  if (error instanceof ContainerError) {
    return error.code;
  }
  return error instanceof VideoLibraryError && error.code === 'decodingFailed'
    ? 'undecodable'
    : 'unreadable';
}

/** Reads a picked file's container, and decodes its poster frame to prove that the device can. */
export async function inspectVideo(
  videoLibrary: VideoLibrary,
  pickedVideo: PickedVideo,
): Promise<InspectedVideo | RejectedVideo> {
  const { assetUri, fileName } = pickedVideo;
  try {
    const sizeBytes = await videoLibrary.getFileSize(assetUri);
    const container = await readContainer({
      sizeBytes,
      readRange: (startByte, endByte) =>
        videoLibrary.readRange(assetUri, startByte, endByte),
    });
    await videoLibrary.createThumbnail(
      assetUri,
      getPosterPositionMs(container),
    );
    return {
      ...pickedVideo,
      ...container,
      fingerprint: createFingerprint(container, sizeBytes),
    };
  } catch (error) {
    return { fileName, reason: getRejectionReason(error) };
  }
}
