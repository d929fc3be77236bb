import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { usePauseWhileCovered } from '../../hooks/usePauseWhileCovered';
import { useSessions } from '../../hooks/useSessions';
import type { Session } from '../../sessions/model';
import type { SessionSummary } from '../../sessions/store';
import { getAlignmentStatus } from '../../videos/coverage';
import type { VideoRef } from '../../videos/model';
import MergeSheet from '../sessions/MergeSheet';

interface MergeSuggestionProps {
  sessionId: string;
  /** The videos whose time is outside the session. */
  videos: VideoRef[];
}

function findSessionOfVideo(
  entries: SessionSummary[],
  videos: VideoRef[],
): { session: Session; video: VideoRef } | undefined {
  for (const { session, summary } of entries) {
    const video = videos.find(
      other => getAlignmentStatus(other, session) !== 'anotherTime',
    );
    if (video && session.state === 'ended' && summary.markCount > 0) {
      return { session, video };
    }
  }
  return undefined;
}

/** Offers to merge the session during which one of `videos` was filmed, such as the other half of a match. */
export default function MergeSuggestion({
  sessionId,
  videos,
}: MergeSuggestionProps): ReactElement | null {
  const { t } = useTranslation();
  const [isMergeSheetOpen, setIsMergeSheetOpen] = useState(false);
  const sessionsQuery = useSessions(usePauseWhileCovered());
  const match = findSessionOfVideo(sessionsQuery.data ?? [], videos);
  if (match === undefined) {
    return null;
  }
  const { video, session: otherSession } = match;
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
