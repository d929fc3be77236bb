import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import type { PositionedMark } from '../../components/scrubPlayer/usePositionedMarks';
import SectionLabel from '../../components/SectionLabel';
import TagChip from '../../components/TagChip';
import Touchable from '../../components/Touchable';
import type { Tag } from '../../tags/model';
import { MIN_TARGET_SIZE, spacing } from '../../theme';
import { formatPreciseOffset } from '../../utils/formatOffset';

const MAX_ROW_COUNT = 10;

interface RecentMarksProps {
  marks: PositionedMark[];
  tags: Tag[];
  onSelect: (positionMs: number) => void;
}

/** The video's last marks, latest first. */
export default function RecentMarks({
  marks,
  tags,
  onSelect,
}: RecentMarksProps): ReactElement | null {
  const { t } = useTranslation();
  if (marks.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionLabel label={t('videoMarking.recentMarks')} />
      <Card style={styles.card}>
        {marks
          .slice(-MAX_ROW_COUNT)
          .reverse()
          .map(({ id, tagId, offsetMs }) => {
            const time = formatPreciseOffset(offsetMs);
            return (
              <Touchable
                key={id}
                aria-label={t('videoMarking.showMark', { time })}
                onPress={() => onSelect(offsetMs)}
                style={styles.row}
              >
                <AppText variant="label" isTabular>
                  {time}
                </AppText>
                <View style={styles.tag}>
                  <TagChip tag={tags.find(tag => tag.id === tagId)} />
                </View>
              </Touchable>
            );
          })}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  tag: { flex: 1 },
});
