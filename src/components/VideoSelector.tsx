import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme';
import type { VideoRef } from '../videos/model';
import ChoiceChip from './ChoiceChip';

interface VideoSelectorProps {
  videos: VideoRef[];
  selectedVideo: VideoRef;
  /** The videos that get a warning icon. */
  uncheckedVideos?: VideoRef[];
  onSelect: (videoId: string) => void;
}

/** One chip per video, out to the screen's edges. Nothing for a single video. */
export default function VideoSelector({
  videos,
  selectedVideo,
  uncheckedVideos = [],
  onSelect,
}: VideoSelectorProps): ReactElement | null {
  const { t } = useTranslation();
  if (videos.length < 2) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('reelAlign.player.videos')}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {videos.map(video => {
        const { id, fileName } = video;
        const isUnchecked = uncheckedVideos.includes(video);
        return (
          <ChoiceChip
            key={id}
            label={fileName}
            accessibilityLabel={
              isUnchecked
                ? t('reelAlign.player.uncheckedVideo', { fileName })
                : fileName
            }
            icon={isUnchecked ? 'alert' : undefined}
            isSelected={id === selectedVideo.id}
            onPress={() => onSelect(id)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.md, marginVertical: -6 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
