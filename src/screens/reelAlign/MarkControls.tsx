import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import TagChip from '../../components/TagChip';
import Touchable from '../../components/Touchable';
import type { ReelSource } from '../../reels/clipWindows';
import { MIN_TARGET_SIZE, radius, spacing } from '../../theme';
import { formatPreciseOffset } from '../../utils/formatOffset';
import type { VideoRef } from '../../videos/model';
import MarkListSheet from './MarkListSheet';
import NudgeRow from './NudgeRow';
import type { SelectedMark } from './useSelectedMark';

interface MarkControlsProps {
  source: ReelSource;
  selection: SelectedMark;
  video: VideoRef;
  onSelectMark: (markId: string) => void;
  onNudge: (deltaMs: number) => void;
  /** Without it, the button is left out. */
  onAlignToFrame?: () => void;
}

/** Steps through the marks, and moves them all by a nudge or to the frame on screen. */
export default function MarkControls({
  source,
  selection: { mark, markIndex, clipWindow },
  video,
  onSelectMark,
  onNudge,
  onAlignToFrame,
}: MarkControlsProps): ReactElement {
  const { t } = useTranslation();
  const { marks, tags } = source;
  const [isListOpen, setIsListOpen] = useState(false);
  const markNumber = { number: markIndex + 1, count: marks.length };
  const getStepProps = (neighborIndex: number) => {
    const neighbor = marks[neighborIndex];
    return {
      disabled: neighbor === undefined,
      onPress: () => neighbor && onSelectMark(neighbor.id),
    };
  };
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          icon="chevronLeft"
          label={t('reelAlign.previousMark')}
          {...getStepProps(markIndex - 1)}
        />
        <Touchable
          aria-live="polite"
          accessibilityHint={t('reelAlign.marks.title')}
          onPress={() => setIsListOpen(true)}
          style={styles.mark}
        >
          <View style={styles.heading}>
            <View style={styles.tag}>
              <TagChip tag={tags.find(({ id }) => id === mark.tagId)} />
            </View>
            {mark.note !== '' && (
              <AppText variant="caption" numberOfLines={1} style={styles.note}>
                {mark.note}
              </AppText>
            )}
            <View>
              <Icon name="chevronDown" size={16} color="onSurfaceVariant" />
            </View>
          </View>
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            isTabular
            isCentered
          >
            {clipWindow
              ? t('reelAlign.clipRange', {
                  ...markNumber,
                  start: formatPreciseOffset(clipWindow.inMs),
                  end: formatPreciseOffset(clipWindow.outMs),
                })
              : t('reelAlign.notCovered', markNumber)}
          </AppText>
        </Touchable>
        <IconButton
          icon="chevronRight"
          label={t('reelAlign.nextMark')}
          {...getStepProps(markIndex + 1)}
        />
      </View>
      <NudgeRow video={video} onNudge={onNudge} />
      {onAlignToFrame && (
        <Button
          label={t('reelAlign.alignToFrame')}
          icon="crosshair"
          variant="tonal"
          isCompact
          onPress={onAlignToFrame}
          style={styles.alignButton}
        />
      )}
      {isListOpen && (
        <MarkListSheet
          source={source}
          video={video}
          selectedIndex={markIndex}
          onSelect={onSelectMark}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: 6, paddingTop: 2 },
  row: { flexDirection: 'row', alignItems: 'center' },
  mark: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
  },
  heading: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  tag: { maxWidth: '80%' },
  note: { flexShrink: 1 },
  alignButton: { marginTop: spacing.xs },
});
