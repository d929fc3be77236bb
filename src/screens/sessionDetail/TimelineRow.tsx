import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import TagChip from '../../components/TagChip';
import Touchable from '../../components/Touchable';
import { useTagAppearance } from '../../hooks/useTagAppearance';
import type { Mark } from '../../sessions/model';
import type { Tag } from '../../tags/model';
import { MIN_TARGET_SIZE, spacing } from '../../theme';
import { formatPreciseOffset } from '../../utils/formatOffset';
import TimelineRail from './TimelineRail';

interface TimelineRowProps {
  mark: Mark;
  tag: Tag | undefined;
  /** The session's largest offset, which sets the width of the offset column. */
  lastOffsetMs: number;
  isFirst: boolean;
  isLast: boolean;
  isAdded: boolean;
  onPress: (mark: Mark) => void;
}

export default memo(function TimelineRow({
  mark,
  tag,
  lastOffsetMs,
  isFirst,
  isLast,
  isAdded,
  onPress,
}: TimelineRowProps): ReactElement {
  const { t } = useTranslation();
  const { name, colorHex } = useTagAppearance()(tag);
  const offset = formatPreciseOffset(mark.offsetMs);
  const { note } = mark;
  // Invisible text keeps the columns of all rows aligned at any text size.
  const columnSpacer = (
    <AppText variant="heading" isTabular aria-hidden style={styles.spacer}>
      {formatPreciseOffset(lastOffsetMs).replace(/\d/g, '0')}
    </AppText>
  );
  const row = (
    <Touchable
      aria-label={t(
        note ? 'sessionDetail.markLabelWithNote' : 'sessionDetail.markLabel',
        { offset, tag: name, note },
      )}
      onPress={() => onPress(mark)}
      style={styles.row}
    >
      <View style={[styles.line, styles.markLine]}>
        <View style={styles.offset}>
          {columnSpacer}
          <AppText variant="heading" isTabular>
            {offset}
          </AppText>
        </View>
        <TimelineRail
          hasLineAbove={!isFirst}
          hasLineBelow={!isLast}
          dotColorHex={colorHex}
        />
        <View style={styles.content}>
          <TagChip tag={tag} />
        </View>
        <Icon name="chevronRight" size={18} color="onSurfaceVariant" />
      </View>
      {note !== '' && (
        <View style={styles.line}>
          {columnSpacer}
          <TimelineRail hasLineAbove={!isLast} hasLineBelow={!isLast} />
          <AppText
            variant="bodySmall"
            color="onSurfaceVariant"
            style={[styles.content, styles.note]}
          >
            {note}
          </AppText>
        </View>
      )}
    </Touchable>
  );
  return isAdded ? (
    <Animated.View entering={FadeInRight.duration(250)}>{row}</Animated.View>
  ) : (
    row
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  markLine: { minHeight: MIN_TARGET_SIZE },
  offset: { alignItems: 'flex-end' },
  spacer: { height: 0, opacity: 0 },
  content: { flex: 1 },
  note: { marginTop: -spacing.xs, paddingBottom: spacing.sm },
});
