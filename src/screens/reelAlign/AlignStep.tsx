import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { usePlaybackController } from '../../components/scrubPlayer/usePlayback';
import { usePositionedMarks } from '../../components/scrubPlayer/usePositionedMarks';
import VideoScrubber from '../../components/scrubPlayer/VideoScrubber';
import VideoSelector from '../../components/VideoSelector';
import WizardFrame from '../../components/WizardFrame';
import { useReelEditor } from '../../hooks/useReelEditor';
import { useVideoEditor } from '../../hooks/useVideos';
import type { ReelSource } from '../../reels/clipWindows';
import { setReelStep } from '../../reels/edits';
import { spacing } from '../../theme';
import {
  listCameraVideos,
  listConfirmedTargets,
  type Correction,
} from '../../videos/corrections';
import { listCoveredMarks } from '../../videos/coverage';
import type { StartTimeSource, VideoRef } from '../../videos/model';
import AddMarkAction from './AddMarkAction';
import AlignFooter from './AlignFooter';
import AlignmentNotice from './AlignmentNotice';
import CameraToggle from './CameraToggle';
import CandidatePicker from './CandidatePicker';
import MarkControls from './MarkControls';
import { useSelectedMark } from './useSelectedMark';
import VideoPill from './VideoPill';

interface AlignStepProps {
  source: ReelSource;
  /** The reel's videos in time order. */
  videos: VideoRef[];
  uncheckedVideos: VideoRef[];
  video: VideoRef;
  onSelectVideo: (videoId: string) => void;
}

export default function AlignStep({
  source,
  videos,
  uncheckedVideos,
  video,
  onSelectVideo,
}: AlignStepProps): ReactElement {
  const { correctAlignment } = useVideoEditor(source);
  const { editReel } = useReelEditor(source.reel.id);
  const controller = usePlaybackController(video);
  const positionedMarks = usePositionedMarks(source, video);
  const [selection, selectMark] = useSelectedMark(source, video, controller);
  const [isForCamera, setIsForCamera] = useState(true);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const layoutRef = useRef({ viewportHeight: 0, controlsBottom: 0 });
  const cameraVideos = listCameraVideos(video, videos);
  const clipWindow = selection?.clipWindow;
  const isUnchecked = uncheckedVideos.includes(video);
  const isAlignmentRequired = isUnchecked
    ? video.createdAt === null
    : uncheckedVideos.length === 0 &&
      videos.every(
        other =>
          listCoveredMarks(other, source.session, source.marks).length === 0,
      );
  const isAlignButtonInFooter = isUnchecked || isAlignmentRequired;

  function correctVideo(correction: Correction, onStored?: () => void): void {
    // The default mark depends on the alignment, and must not change under the user.
    selectMark(selection?.mark.id ?? null);
    correctAlignment(
      {
        videoId: video.id,
        correction,
        isForCamera,
        // A correction made on a clock's mark measures that clock, which the marks made on a video do not use.
        shouldKeepVideoMarks: selection?.mark.videoRefId === undefined,
      },
      onStored,
    );
  }

  function alignToFrame(): void {
    if (selection) {
      controller.pause();
      const { positionMs } = controller.getState();
      const markTimestamp = selection.mark.timestamp;
      correctVideo({ type: 'alignMark', markTimestamp, positionMs });
    }
  }

  function chooseCandidate(startTimeSource: StartTimeSource): void {
    correctVideo({ type: 'chooseCandidate', source: startTimeSource });
    selectMark(null);
    // The new time is unchecked, so the draft must resume at this step.
    editReel(reel => setReelStep(reel, 3));
  }

  /** Falls back to the default mark when the selected one is outside it. */
  function showMark(): void {
    if (clipWindow) {
      controller.showFrame(clipWindow.positionMs);
    } else {
      selectMark(null);
    }
  }

  function playFromPlayhead(): void {
    if (clipWindow?.positionMs === controller.getState().positionMs) {
      controller.playRange(clipWindow.inMs, clipWindow.outMs);
    } else {
      controller.play();
    }
  }

  /** On a small phone, brings the card's align button into view. */
  function scrollToControls(): void {
    const { viewportHeight, controlsBottom } = layoutRef.current;
    const y = Math.max(0, controlsBottom - viewportHeight);
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return (
    <WizardFrame
      step={3}
      headerActions={
        <AddMarkAction
          source={source}
          video={video}
          controller={controller}
          onAdded={selectMark}
        />
      }
      footer={
        <AlignFooter
          source={source}
          video={video}
          uncheckedVideos={uncheckedVideos}
          confirmedVideos={listConfirmedTargets(
            video,
            isForCamera ? cameraVideos : [video],
          )}
          isAlignmentRequired={isAlignmentRequired}
          controller={controller}
          markPositionMs={clipWindow?.positionMs}
          onShowMark={showMark}
          onAlignToFrame={alignToFrame}
          onConfirm={onStored => correctVideo({ type: 'confirm' }, onStored)}
          onSelectVideo={onSelectVideo}
        />
      }
    >
      <VideoScrubber
        controller={controller}
        marks={positionedMarks}
        clipRange={clipWindow}
        onPlay={playFromPlayhead}
        onScrubStart={isAlignButtonInFooter ? undefined : scrollToControls}
      >
        <VideoPill videos={videos} video={video} onSelect={onSelectVideo} />
      </VideoScrubber>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.content}
        onLayout={({ nativeEvent: { layout } }) => {
          layoutRef.current.viewportHeight = layout.height;
        }}
      >
        <View
          style={styles.controls}
          onLayout={({ nativeEvent: { layout } }) => {
            layoutRef.current.controlsBottom = layout.height;
          }}
        >
          <AlignmentNotice
            source={source}
            video={video}
            coveredCount={positionedMarks.length}
          />
          {selection && (
            <MarkControls
              source={source}
              selection={selection}
              video={video}
              onSelectMark={selectMark}
              onNudge={deltaMs => correctVideo({ type: 'nudge', deltaMs })}
              onAlignToFrame={isAlignButtonInFooter ? undefined : alignToFrame}
            />
          )}
        </View>
        <VideoSelector
          videos={videos}
          selectedVideo={video}
          uncheckedVideos={uncheckedVideos}
          onSelect={onSelectVideo}
        />
        {cameraVideos.length > 1 && (
          <CameraToggle
            videoCount={cameraVideos.length}
            isOn={isForCamera}
            onChange={setIsForCamera}
          />
        )}
        <CandidatePicker
          source={source}
          video={video}
          onChoose={chooseCandidate}
        />
      </ScrollView>
    </WizardFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.md },
  controls: { gap: spacing.sm },
});
