import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import type { PlaybackController } from '../../components/scrubPlayer/PlaybackController';
import { useReelEditor } from '../../hooks/useReelEditor';
import type { ReelSource } from '../../reels/clipWindows';
import { setReelStep } from '../../reels/edits';
import type { VideoRef } from '../../videos/model';

interface AlignFooterProps {
  source: ReelSource;
  video: VideoRef;
  uncheckedVideos: VideoRef[];
  /** The videos that a confirmation of `video` applies to. */
  confirmedVideos: VideoRef[];
  /** Set while nothing but aligning `video` by hand can lead on. */
  isAlignmentRequired: boolean;
  controller: PlaybackController;
  /** Undefined when the selected mark is outside the video. */
  markPositionMs: number | undefined;
  onShowMark: () => void;
  onAlignToFrame: () => void;
  onConfirm: (onStored: () => void) => void;
  onSelectVideo: (videoId: string) => void;
}

/** Leads through each video that needs a check, and then to the clips. */
export default function AlignFooter({
  source: { reel, marks },
  video,
  uncheckedVideos,
  confirmedVideos,
  isAlignmentRequired,
  controller,
  markPositionMs,
  onShowMark,
  onAlignToFrame,
  onConfirm,
  onSelectVideo,
}: AlignFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { editReel } = useReelEditor(reel.id);
  const isUnchecked = uncheckedVideos.includes(video);
  const nextVideo = uncheckedVideos.find(
    other => !isUnchecked || !confirmedVideos.includes(other),
  );

  const isPausedOffMark = useSyncExternalStore(controller.subscribe, () => {
    const { isPlaying, positionMs } = controller.getState();
    return !isPlaying && positionMs !== markPositionMs;
  });

  function openNextVideoOrClips(): void {
    if (nextVideo) {
      onSelectVideo(nextVideo.id);
    } else {
      editReel(current => setReelStep(current, 4));
      navigation.navigate('ReelClips', { reelId: reel.id });
    }
  }

  if (marks.length === 0) {
    return <Button label={t('common.continue')} disabled />;
  }
  if (isAlignmentRequired) {
    return (
      <Button
        label={t('reelAlign.alignToFrame')}
        icon="crosshair"
        onPress={onAlignToFrame}
      />
    );
  }
  // On any other frame, "Looks right" would confirm an alignment that is not on screen.
  if (isUnchecked && (isPausedOffMark || markPositionMs === undefined)) {
    return (
      <ButtonRow>
        <Button
          label={t('reelAlign.backToMark')}
          variant="neutral"
          onPress={onShowMark}
        />
        <Button label={t('reelAlign.useFrame')} onPress={onAlignToFrame} />
      </ButtonRow>
    );
  }
  if (isUnchecked) {
    return (
      <Button
        label={
          nextVideo
            ? t('reelAlign.confirmAndCheckNext')
            : t('reelAlign.confirmAndContinue')
        }
        icon="check"
        onPress={() => onConfirm(openNextVideoOrClips)}
      />
    );
  }
  return (
    <Button
      label={nextVideo ? t('reelAlign.checkNext') : t('common.continue')}
      onPress={openNextVideoOrClips}
    />
  );
}
