import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useServices } from '../../context/ServicesContext';
import { queryKeys } from '../../hooks/queryKeys';
import { useReelEditor } from '../../hooks/useReelEditor';
import { useShowWriteError } from '../../hooks/useShowWriteError';
import { exportReel } from '../../operations/exportReel';

export interface ReelExport {
  isRunning: boolean;
  startExport: () => void;
  cancelExport: () => void;
}

/** Runs at most one export of the reel, and cancels it when the screen closes. */
export function useReelExport(reelId: string): ReelExport {
  const services = useServices();
  const queryClient = useQueryClient();
  const showWriteError = useShowWriteError();
  const { storeEdits } = useReelEditor(reelId);
  const controllerRef = useRef<AbortController | null>(null);

  const { mutate, isPending } = useMutation({
    mutationFn: async (signal: AbortSignal) => {
      await storeEdits();
      await exportReel(services, reelId, signal);
    },
    // The export counts as running until the screen has its outcome.
    onSettled: async () => {
      await queryClient.refetchQueries({ queryKey: queryKeys.reel(reelId) });
      controllerRef.current = null;
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  function startExport(): void {
    if (controllerRef.current === null) {
      controllerRef.current = new AbortController();
      mutate(controllerRef.current.signal, {
        onError: () => showWriteError(startExport),
      });
    }
  }

  return {
    isRunning: isPending,
    startExport,
    cancelExport: () => controllerRef.current?.abort(),
  };
}
