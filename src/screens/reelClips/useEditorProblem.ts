import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMissingVideoIds } from '../../hooks/useVideos';
import { listClipVideos } from '../../reels/clipQueries';
import { listUncheckedVideos } from '../../videos/coverage';
import type { Problem } from './ProblemView';
import { includeAllMarks } from './tagInclusion';
import type { ClipEditor } from './useClipEditor';

/** Returns why the reel cannot be exported, with the remedy, or null when it can. */
export function useEditorProblem(editor: ClipEditor): Problem | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reel, session, marks, clips, includedClips, videos } = editor;
  const missingVideoIds = useMissingVideoIds(videos);
  const missingVideo = listClipVideos(includedClips, videos).find(video =>
    missingVideoIds.includes(video.id),
  );

  const returnTo = (route: 'ReelVideo' | 'ReelAlign') => () =>
    navigation.dispatch(StackActions.popTo(route, { reelId: reel.id }));

  const describeProblem = (
    name:
      | 'videoMissing'
      | 'unchecked'
      | 'noMarks'
      | 'nothingCovered'
      | 'nothingIncluded',
    onPress: () => void,
  ): Problem => ({
    title: t(`reelClips.problems.${name}.title`, {
      fileName: missingVideo?.fileName ?? '',
    }),
    message: t(`reelClips.problems.${name}.message`),
    action: { label: t(`reelClips.problems.${name}.action`), onPress },
  });

  if (missingVideo) {
    return describeProblem('videoMissing', returnTo('ReelVideo'));
  }
  if (clips.length === 0) {
    return describeProblem(
      marks.length === 0 ? 'noMarks' : 'nothingCovered',
      returnTo('ReelAlign'),
    );
  }
  if (listUncheckedVideos(videos, session, marks).length > 0) {
    return describeProblem('unchecked', returnTo('ReelAlign'));
  }
  if (includedClips.length === 0) {
    return describeProblem('nothingIncluded', () =>
      editor.editReel(draft => includeAllMarks(draft, editor)),
    );
  }
  return null;
}
