import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { usePlaybackController } from '../../components/scrubPlayer/usePlayback';
import { usePositionedMarks } from '../../components/scrubPlayer/usePositionedMarks';
import VideoScrubber from '../../components/scrubPlayer/VideoScrubber';
import VideoSelector from '../../components/VideoSelector';
import { useReelEditor } from '../../hooks/useReelEditor';
import { useUndoMark, useVideoMarker } from '../../hooks/useVideoMarker';
import type { ReelSource } from '../../reels/clipWindows';
import { setReelStep } from '../../reels/edits';
import { spacing } from '../../theme';
import { listUncheckedVideos } from '../../videos/coverage';
import type { VideoRef } from '../../videos/model';
import MarkButtons from './MarkButtons';
import RecentMarks from './RecentMarks';
import SpeedPill from './SpeedPill';

interface VideoMarkerProps {
  source: ReelSource;
  /** The reel's videos in time order. */
  videos: VideoRef[];
  video: VideoRef;
  onSelectVideo: (videoId: string) => void;
}

export default function VideoMarker({
  source,
  videos,
  video,
  onSelectVideo,
}: VideoMarkerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reel, session, marks, tags } = source;
  const { editReel } = useReelEditor(reel.id);
  const controller = usePlaybackController(video);
  const positionedMarks = usePositionedMarks(source, video);
  const [addedMarkIds, setAddedMarkIds] = useState<string[]>([]);
  const undoMark = useUndoMark();
  const markPosition = useVideoMarker(session, video, ({ id }) =>
    setAddedMarkIds(ids => [id, ...ids]),
  );
  const markById = new Map(marks.map(mark => [mark.id, mark]));
  const lastMark = markById.get(
    addedMarkIds.find(id => markById.has(id)) ?? '',
  );

  // Marks made on a video are aligned with it, so step 3 stays below the clips unless a video needs a check.
  function openNextStep(): void {
    const params = { reelId: reel.id };
    const isAligned = listUncheckedVideos(videos, session, marks).length === 0;
    editReel(current => setReelStep(current, isAligned ? 4 : 3));
    navigation.dispatch(StackActions.replace('ReelAlign', params));
    if (isAligned) {
      navigation.navigate('ReelClips', params);
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('videoMarking.title')}>
          <Button
            label={t('common.undo')}
            aria-label={t('videoMarking.undoLabel')}
            icon="undo"
            variant="text"
            isCompact
            disabled={lastMark === undefined}
            onPress={() => lastMark && undoMark(lastMark)}
          />
        </ScreenHeader>
      }
      footer={
        <Button
          label={
            marks.length === 0
              ? t('common.continue')
              : t('videoMarking.continueWithCount', { count: marks.length })
          }
          disabled={marks.length === 0}
          onPress={openNextStep}
        />
      }
    >
      <VideoScrubber controller={controller} marks={positionedMarks}>
        <SpeedPill controller={controller} />
      </VideoScrubber>
      <ScrollView contentContainerStyle={styles.content}>
        <VideoSelector
          videos={videos}
          selectedVideo={video}
          onSelect={onSelectVideo}
        />
        <MarkButtons
          tags={tags}
          lastMark={positionedMarks.find(({ id }) => id === lastMark?.id)}
          controller={controller}
          onMark={markPosition}
        />
        <RecentMarks
          marks={positionedMarks}
          tags={tags}
          onSelect={positionMs => controller.showFrame(positionMs)}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.md },
});
