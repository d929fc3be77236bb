import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { usePauseWhileCovered } from '../../hooks/usePauseWhileCovered';
import { useSessions } from '../../hooks/useSessions';
import { getAlignmentStatus } from '../../videos/coverage';
import type { VideoRef } from '../../videos/model';
import MergeSheet from '../sessions/MergeSheet';

interface MergeSuggestionProps {
  sessionId: string;
  /** A video whose time is outside the session. */
  video: VideoRef;
}

/** Offers to merge the session during which `video` was filmed, such as the other half of a match. */
export default function MergeSuggestion({
  sessionId,
  video,
}: MergeSuggestionProps): ReactElement | null {
  const { t } = useTranslation();
  const [isMergeSheetOpen, setIsMergeSheetOpen] = useState(false);
  const sessionsQuery = useSessions(usePauseWhileCovered());
  const otherSession = sessionsQuery.data?.find(
    ({ session, summary }) =>
      session.state === 'ended' &&
      summary.markCount > 0 &&
      getAlignmentStatus(video, session) !== 'anotherTime',
  )?.session;
  if (otherSession === undefined) {
    return null;
  }
  const closeMergeSheet = () => setIsMergeSheetOpen(false);
  return (
    <>
      <Notice
        tone="info"
        title={t('reelVideo.otherSession.title', {
          fileName: video.fileName,
          name: otherSession.name,
        })}
        message={t('reelVideo.otherSession.message')}
        action={{
          label: t('sessions.merge.action'),
          onPress: () => setIsMergeSheetOpen(true),
        }}
      />
      {isMergeSheetOpen && (
        <MergeSheet
          sessionIds={[sessionId, otherSession.id]}
          onMerged={closeMergeSheet}
          onClose={closeMergeSheet}
        />
      )}
    </>
  );
}
