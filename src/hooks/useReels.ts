import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { discardReelAndVideos } from '../operations/cleanup';
import { openReelDraft } from '../operations/reelDrafts';
import type { Reel } from '../reels/model';
import { listReels, listUnfinishedReels, readReel } from '../reels/store';
import { queryKeys } from './queryKeys';
import type { SubscriptionOptions } from './usePauseWhileCovered';
import { getUnsavedFields } from './useReelEditor';

/** The stored reel, with the edits that are not stored yet. The data is null when the reel does not exist. */
export function useReel(
  reelId: string,
  options?: SubscriptionOptions,
): UseQueryResult<Reel | null> {
  const { database } = useServices();
  return useQuery({
    ...options,
    queryKey: queryKeys.reel(reelId),
    queryFn: async ({ client }) => {
      const reel = await database.read(reader => readReel(reader, reelId));
      return reel && { ...reel, ...getUnsavedFields(client, reelId) };
    },
  });
}

/** The unfinished reel that changed last, or null. A draft without a video has no work in it, and is skipped. */
export function useLatestDraft(
  options?: SubscriptionOptions,
): UseQueryResult<Reel | null> {
  const { database } = useServices();
  return useQuery({
    ...options,
    queryKey: queryKeys.unfinishedReels,
    queryFn: () =>
      database.read(async reader => {
        for (const { id } of await listUnfinishedReels(reader)) {
          const reel = await readReel(reader, id);
          if (reel && reel.videoRefIds.length > 0) {
            return reel;
          }
        }
        return null;
      }),
  });
}

/** A session's reels in every state, the latest first. */
export function useSessionReels(
  sessionId: string,
  options?: SubscriptionOptions,
): UseQueryResult<Reel[]> {
  const { database } = useServices();
  return useQuery({
    ...options,
    queryKey: queryKeys.sessionReels(sessionId),
    queryFn: async () => {
      const reels = await database.read(reader => listReels(reader, sessionId));
      return reels.reverse();
    },
  });
}

/** Takes a session id, and resolves to its unfinished reel or a new draft. */
export function useOpenReelDraft(): UseMutationResult<Reel, Error, string> {
  const services = useServices();
  return useMutation({
    mutationFn: sessionId => openReelDraft(services, sessionId),
  });
}

/** Takes a reel id. */
export function useDiscardReel(): UseMutationResult<void, Error, string> {
  const services = useServices();
  return useMutation({
    mutationFn: reelId => discardReelAndVideos(services, reelId),
  });
}
