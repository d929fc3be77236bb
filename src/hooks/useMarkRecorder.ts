import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';
import { MarkRecorder } from '../operations/MarkRecorder';
import { queryKeys } from './queryKeys';

/** The query cache holds the one recorder, so failed taps survive leaving the screen. */
export function useMarkRecorder(): MarkRecorder {
  const services = useServices();
  const createRecorder = (): MarkRecorder => new MarkRecorder(services);
  return useQuery({
    queryKey: queryKeys.markRecorder,
    queryFn: createRecorder,
    initialData: createRecorder,
    staleTime: 'static',
  }).data;
}

/** The number of taps that wait for `retryFailedTaps`. */
export function useFailedTapCount(): number {
  const recorder = useMarkRecorder();
  return useSyncExternalStore(
    recorder.onFailedTapCountChange,
    recorder.getFailedTapCount,
  );
}
