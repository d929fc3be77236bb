import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../context/ServicesContext';
import { updateReelFields } from '../operations/reelDrafts';
import type { Reel } from '../reels/model';
import { formatTimestamp } from '../utils/formatTimestamp';
import { queryKeys } from './queryKeys';
import { useShowWriteError } from './useShowWriteError';

export interface ReelEditor {
  /** Shows the edit at once and stores it. After a failed write the edit stays, and Retry is offered. */
  editReel: (edit: (reel: Reel) => Reel) => void;
  /** Stores the edits that are not stored yet. Rejects when the write fails. */
  storeEdits: () => Promise<void>;
}

/** Unsaved fields live in the query cache, so that they outlast the screen that made them. */
export function getUnsavedFields(
  queryClient: QueryClient,
  reelId: string,
): Partial<Reel> | undefined {
  return queryClient.getQueryData(queryKeys.unsavedReelFields(reelId));
}

// Writing only these leaves intact what other operations store meanwhile, such as `videoRefIds`.
function pickChangedFields(reel: Reel, editedReel: Reel): Partial<Reel> {
  return Object.fromEntries(
    Object.entries(editedReel).filter(
      ([name, value]) => value !== reel[name as keyof Reel],
    ),
  );
}

/** Edits the reel that `useReel` or `useReelSource` has loaded. */
export function useReelEditor(reelId: string): ReelEditor {
  const services = useServices();
  const queryClient = useQueryClient();
  const showWriteError = useShowWriteError();

  return useMemo(() => {
    const unsavedKey = queryKeys.unsavedReelFields(reelId);

    async function storeEdits(): Promise<void> {
      const fields = getUnsavedFields(queryClient, reelId);
      if (fields === undefined) {
        return;
      }
      await updateReelFields(services, reelId, fields);
      if (getUnsavedFields(queryClient, reelId) === fields) {
        queryClient.removeQueries({ queryKey: unsavedKey });
      }
    }

    function storeOrOfferRetry(): void {
      storeEdits().catch(() => showWriteError(storeOrOfferRetry));
    }

    function editReel(edit: (reel: Reel) => Reel): void {
      const reelKey = queryKeys.reel(reelId);
      const reel = queryClient.getQueryData<Reel | null>(reelKey);
      if (!reel) {
        return;
      }
      const updatedAt = formatTimestamp(services.clock.getTimeMs());
      const editedReel = { ...edit(reel), updatedAt };
      queryClient.setQueryData(unsavedKey, {
        ...getUnsavedFields(queryClient, reelId),
        ...pickChangedFields(reel, editedReel),
      });
      queryClient.setQueryData(reelKey, editedReel);
      storeOrOfferRetry();
    }

    return { editReel, storeEdits };
  }, [queryClient, reelId, services, showWriteError]);
}
