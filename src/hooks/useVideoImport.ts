import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { createSessionFromVideos } from '../operations/createSessionFromVideos';
import type {
  ImportProgress,
  ImportResult,
} from '../operations/importPickedVideos';
import { importVideos } from '../operations/importVideos';
import type { RejectedVideo } from '../videos/inspectVideo';
import {
  VideoLibraryError,
  type VideoLibraryErrorCode,
} from '../videos/VideoLibrary';
import { queryKeys } from './queryKeys';

export interface VideoImport {
  /** Opens the picker. Does nothing during an import. */
  pickVideos: (onImported?: (result: ImportResult) => void) => void;
  isImporting: boolean;
  /** Null until the picker has returned its files. */
  progress: ImportProgress | null;
  /** The outcome of the latest import. */
  rejectedVideos: RejectedVideo[];
  /** `libraryFailed` also stands for a failed write. */
  errorCode: VideoLibraryErrorCode | null;
}

function getErrorCode(error: Error): VideoLibraryErrorCode {
  return error instanceof VideoLibraryError ? error.code : 'libraryFailed';
}

/** Imports into the reel with `reelId`, or into a new session and reel when it is null. */
export function useVideoImport(reelId: string | null): VideoImport {
  const services = useServices();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const mutation = useMutation({
    mutationFn: () =>
      reelId === null
        ? createSessionFromVideos(services, setProgress)
        : importVideos(services, reelId, setProgress),
    onSettled: (_result, _error, _variables, _mutateResult, { client }) => {
      setProgress(null);
      // On Android, picking a file again restores access to the same assetUri, with no commit.
      return client.invalidateQueries({ queryKey: queryKeys.videos });
    },
  });
  return {
    pickVideos: onImported => {
      if (!mutation.isPending) {
        mutation.mutate(undefined, {
          onSuccess: result => onImported?.(result),
        });
      }
    },
    isImporting: mutation.isPending,
    progress,
    rejectedVideos: mutation.data?.rejectedVideos ?? [],
    errorCode: mutation.error && getErrorCode(mutation.error),
  };
}
