import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Semaphore } from 'async-mutex';
import { useServices } from '../context/ServicesContext';
import { queryKeys } from './queryKeys';

// Phones have few hardware decoders, and the players need two of them.
const decoderSemaphore = new Semaphore(2);
const DECODERS_PER_REQUEST = 1;

// The system can purge the cached files, so unused URIs are not kept for long.
const UNUSED_THUMBNAIL_LIFETIME_MS = 60_000;

/** Requests within this interval are decoded in order. Later ones go first, because theirs is the screen in view. */
const BATCH_INTERVAL_MS = 250;

/** Returns the image URI of a frame. The previous frame stays while the next one is decoded. */
export function useThumbnail(
  assetUri: string,
  positionMs: number,
): string | undefined {
  const { videoLibrary, clock } = useServices();
  return useQuery({
    queryKey: queryKeys.thumbnail(assetUri, positionMs),
    // A request whose view has scrolled away is aborted before it reaches the decoder.
    queryFn: ({ signal }) =>
      decoderSemaphore.runExclusive(
        () =>
          signal.aborted
            ? ''
            : videoLibrary.createThumbnail(assetUri, positionMs),
        DECODERS_PER_REQUEST,
        Math.floor(clock.getMonotonicTimeMs() / BATCH_INTERVAL_MS),
      ),
    placeholderData: keepPreviousData,
    gcTime: UNUSED_THUMBNAIL_LIFETIME_MS,
  }).data;
}
