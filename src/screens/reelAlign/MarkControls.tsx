import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import TagChip from '../../components/TagChip';
import type { ReelSource } from '../../reels/clipWindows';
import { spacing } from '../../theme';
import { formatPreciseOffset } from '../../utils/formatOffset';
import NudgeRow from './NudgeRow';
import type { SelectedMark } from './useSelectedMark';

interface MarkControlsProps {
  source: ReelSource;
  selection: SelectedMark;
  alignOffsetMs: number;
  onSelectMark: (markId: string) => void;
  onNudge: (deltaMs: number) => void;
  onAlignToFrame: () => void;
}

/** Steps through the marks, and moves them all by a nudge or to the frame on screen. */
export default function MarkControls({
  source: { marks, tags },
  selection: { mark, markIndex, clipWindow },
  alignOffsetMs,
  onSelectMark,
  onNudge,
  onAlignToFrame,
}: MarkControlsProps): ReactElement {
  const { t } = useTranslation();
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
        <View aria-live="polite" style={styles.mark}>
          <View style={styles.heading}>
            <TagChip tag={tags.find(({ id }) => id === mark.tagId)} />
            {mark.note !== '' && (
              <AppText variant="caption" numberOfLines={1} style={styles.note}>
                {mark.note}
              </AppText>
            )}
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
        </View>
        <IconButton
          icon="chevronRight"
          label={t('reelAlign.nextMark')}
          {...getStepProps(markIndex + 1)}
        />
      </View>
      <NudgeRow alignOffsetMs={alignOffsetMs} onNudge={onNudge} />
      <Button
        label={t('reelAlign.alignToFrame')}
        icon="crosshair"
        variant="tonal"
        isCompact
        onPress={onAlignToFrame}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  mark: { flex: 1, alignItems: 'center', gap: 2 },
  heading: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  // Gives way before the tag's name does.
  note: { flexShrink: 20 },
});
