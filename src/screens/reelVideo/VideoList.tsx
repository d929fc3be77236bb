import { useMemo, type ReactElement } from 'react';
import { useSession } from '../../hooks/useSessions';
import { computeClipWindows, type ReelSource } from '../../reels/clipWindows';
import { sortVideosByStart } from '../../videos/arrangeVideos';
import { getAlignmentStatus } from '../../videos/coverage';
import CoverageCard from './CoverageCard';
import MergeSuggestion from './MergeSuggestion';
import VideoCard from './VideoCard';

interface VideoListProps {
  source: ReelSource;
  missingVideoIds: string[];
  onRemove: (videoId: string) => void;
}

/** The coverage of the session, then one card per video in time order. */
export default function VideoList({
  source,
  missingVideoIds,
  onRemove,
}: VideoListProps): ReactElement | null {
  const { session, videos } = source;
  const { data: entry } = useSession(session.id);
  const coverage = useMemo(() => {
    const timedVideos = videos.filter(
      video => getAlignmentStatus(video, session) !== 'noStartTime',
    );
    const { windows } = computeClipWindows({ ...source, videos: timedVideos });
    return { videos: timedVideos, coveredCount: windows.length };
  }, [session, source, videos]);
  if (!entry) {
    return null;
  }
  const videosFromAnotherTime = videos.filter(
    video => getAlignmentStatus(video, session) === 'anotherTime',
  );
  const hasUnconfirmedVideo = videos.some(
    video => video.alignmentState === 'unconfirmed',
  );
  return (
    <>
      {videosFromAnotherTime.length > 0 && (
        <MergeSuggestion
          sessionId={session.id}
          videos={videosFromAnotherTime}
        />
      )}
      <CoverageCard
        entry={entry}
        hasUnconfirmedVideo={hasUnconfirmedVideo}
        {...coverage}
      />
      {sortVideosByStart(videos, session.startedAt).map(video => (
        <VideoCard
          key={video.id}
          entry={entry}
          video={video}
          isMissing={missingVideoIds.includes(video.id)}
          onRemove={() => onRemove(video.id)}
        />
      ))}
    </>
  );
}
