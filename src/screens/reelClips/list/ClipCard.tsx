import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import TagChip from '../../../components/TagChip';
import Touchable from '../../../components/Touchable';
import VideoThumbnail from '../../../components/VideoThumbnail';
import { useOptimisticValue } from '../../../hooks/useOptimisticValue';
import type { Clip } from '../../../reels/model';
import { radius, spacing } from '../../../theme';
import { formatOffset } from '../../../utils/formatOffset';
import type { ClipActions } from '../useClipActions';
import ClipToggle from './ClipToggle';
import Trimmer from './Trimmer';
import type { TimeRange } from './trimRanges';

export interface ClipCardProps {
  actions: ClipActions;
  clip: Clip;
  isSelected: boolean;
  isTrimmed: boolean;
  /** With several videos, a range means little without the name of its video. */
  isVideoNamed: boolean;
  /** Receives null when the open card is closed. */
  onSelect: (clip: Clip | null) => void;
  onHeightChange: (clip: Clip, height: number) => void;
}

export default function ClipCard({
  actions,
  clip,
  isSelected,
  isTrimmed,
  isVideoNamed,
  onSelect,
  onHeightChange,
}: ClipCardProps): ReactElement {
  const { t } = useTranslation();
  const [range, showRange] = useOptimisticValue<TimeRange>(clip, clip);
  const video = actions.getVideo(clip);
  const label = actions.getClipLabel(clip);
  const rangeText = t('reelClips.clip.range', {
    start: formatOffset(range.inMs),
    end: formatOffset(range.outMs),
    duration: ((range.outMs - range.inMs) / 1000).toFixed(1),
  });

  return (
    <Card
      isSelected={isSelected}
      onLayout={event => onHeightChange(clip, event.nativeEvent.layout.height)}
      style={styles.card}
    >
      <View style={styles.row}>
        <Touchable
          aria-label={`${label}, ${rangeText}`}
          aria-expanded={isSelected}
          accessibilityHint={t('reelClips.clip.trimHint')}
          onPress={() => onSelect(isSelected ? null : clip)}
          style={styles.summary}
        >
          {/* The key keeps a recycled card from showing its previous clip's frame. */}
          <VideoThumbnail
            key={clip.id}
            assetUri={video.assetUri}
            positionMs={clip.marks[0].positionMs}
            style={[styles.thumbnail, !clip.included && styles.excluded]}
          />
          <View style={styles.text}>
            <View style={styles.tagRow}>
              <TagChip tag={actions.getTag(clip.tagId)} />
              {clip.marks.length > 1 && (
                <AppText
                  variant="labelSmall"
                  color="onSurfaceVariant"
                  isTabular
                >
                  {t('reelClips.clip.moreMarks', {
                    count: clip.marks.length - 1,
                  })}
                </AppText>
              )}
              {isVideoNamed && (
                <AppText
                  variant="caption"
                  color="onSurfaceVariant"
                  numberOfLines={1}
                  ellipsizeMode="middle"
                  style={styles.videoName}
                >
                  {video.fileName}
                </AppText>
              )}
            </View>
            <AppText
              variant="caption"
              color="onSurfaceVariant"
              isTabular
              style={!clip.included && styles.excludedRange}
            >
              {rangeText}
            </AppText>
          </View>
        </Touchable>
        <ClipToggle
          clip={clip}
          label={t('reelClips.clip.include', { clip: label })}
          editReel={actions.editReel}
        />
      </View>
      {isSelected && (
        <Trimmer
          actions={actions}
          clip={clip}
          video={video}
          isTrimmed={isTrimmed}
          range={range}
          onRangeChange={showRange}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: radius.thumbnail,
  },
  thumbnail: { width: 84, height: 52, borderRadius: radius.thumbnail },
  excluded: { opacity: 0.35 },
  excludedRange: { textDecorationLine: 'line-through' },
  text: { flex: 1, gap: spacing.xs },
  videoName: { flex: 1 },
  tagRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
