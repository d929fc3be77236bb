import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import SectionLabel from '../../../components/SectionLabel';
import TagChip from '../../../components/TagChip';
import type { TagAppearance } from '../../../hooks/useTagAppearance';
import type { Mark } from '../../../sessions/model';
import { spacing } from '../../../theme';
import { formatPreciseOffset } from '../../../utils/formatOffset';

export function UncoveredHeader({
  markCount,
}: {
  markCount: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <SectionLabel
        label={t('reelClips.uncovered.title', {
          marks: t('common.markCount', { count: markCount }),
        })}
      />
      <AppText
        variant="caption"
        color="onSurfaceVariant"
        style={styles.message}
      >
        {t('reelClips.uncovered.message')}
      </AppText>
    </View>
  );
}

export function UncoveredMarkRow({
  mark,
  tag,
}: {
  mark: Mark;
  tag: TagAppearance;
}): ReactElement {
  return (
    <Card accessible style={styles.row}>
      <AppText variant="label" isTabular>
        {formatPreciseOffset(mark.offsetMs)}
      </AppText>
      <TagChip tag={tag} />
      <AppText
        variant="caption"
        color="onSurfaceVariant"
        numberOfLines={1}
        style={styles.note}
      >
        {mark.note}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  message: {
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 10,
    marginBottom: spacing.sm,
  },
  note: { flex: 1 },
});
