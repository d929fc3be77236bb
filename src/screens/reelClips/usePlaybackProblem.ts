import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../hooks/queryKeys';
import type { Problem } from './ProblemView';
import type { ClipEditor } from './useClipEditor';

interface PlaybackProblem {
  problem: Problem | null;
  reportError: () => void;
}

/** The players are unmounted while there is a problem, so Retry loads their videos again. */
export function usePlaybackProblem({
  preview,
  videos,
}: ClipEditor): PlaybackProblem {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [hasFailed, setHasFailed] = useState(false);

  const reportError = useCallback(() => {
    preview.controller.pause();
    setHasFailed(true);
    // The file may have been deleted since the screen opened.
    void queryClient.invalidateQueries({
      queryKey: queryKeys.missingAssets(videos.map(video => video.assetUri)),
    });
  }, [preview, queryClient, videos]);

  const problem = {
    title: t('reelClips.problems.playbackFailed.title'),
    message: t('reelClips.problems.playbackFailed.message'),
    action: { label: t('common.retry'), onPress: () => setHasFailed(false) },
  };
  return { problem: hasFailed ? problem : null, reportError };
}
