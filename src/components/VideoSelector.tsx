import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import type { VideoRef } from '../videos/model';
import ChoiceChip from './ChoiceChip';

const PREVIOUS_CHIP_VISIBLE_WIDTH = 64;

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
  const scrollViewRef = useRef<ScrollView>(null);
  const [leftById, setLeftById] = useState<Record<string, number>>({});
  const selectedLeft = leftById[selectedVideo.id] ?? 0;
  useEffect(() => {
    const x = Math.max(0, selectedLeft - PREVIOUS_CHIP_VISIBLE_WIDTH);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }, [selectedLeft]);
  if (videos.length < 2) {
    return null;
  }
  return (
    <ScrollView
      ref={scrollViewRef}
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
          <View
            key={id}
            onLayout={({ nativeEvent: { layout } }) =>
              setLeftById(current => ({ ...current, [id]: layout.x }))
            }
          >
            <ChoiceChip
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
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.md, marginVertical: -6 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
