import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import ChoiceChip from '../../components/ChoiceChip';
import { useTagAppearance } from '../../hooks/useTagAppearance';
import type { MarkSummary } from '../../sessions/summary';
import type { Tag } from '../../tags/model';
import { spacing } from '../../theme';

/** Null shows every mark. A null `tagId` shows the untagged ones. */
export type TagFilterValue = { tagId: string | null } | null;

export function getTagMarkCount(
  summary: MarkSummary,
  tagId: string | null,
): number {
  return tagId === null
    ? summary.untaggedCount
    : (summary.markCountByTagId[tagId] ?? 0);
}

interface TagFilterProps {
  summary: MarkSummary;
  tags: Tag[];
  filter: TagFilterValue;
  onChange: (filter: TagFilterValue) => void;
}

/** One chip for all marks, and one for each tag that the session uses. */
export default memo(function TagFilter({
  summary,
  tags,
  filter,
  onChange,
}: TagFilterProps): ReactElement {
  const { t } = useTranslation();
  const getAppearance = useTagAppearance();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('sessionDetail.filter.label')}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      <ChoiceChip
        label={t('sessionDetail.filter.option', {
          name: t('sessionDetail.filter.all'),
          count: summary.markCount,
        })}
        isSelected={filter === null}
        onPress={() => onChange(null)}
      />
      {[...tags, null].map(tag => {
        const tagId = tag?.id ?? null;
        const { name, colorHex } = getAppearance(tag);
        const count = getTagMarkCount(summary, tagId);
        const isSelected = filter?.tagId === tagId;
        return (
          count > 0 && (
            <ChoiceChip
              key={tagId}
              label={t('sessionDetail.filter.option', { name, count })}
              colorHex={colorHex}
              isSelected={isSelected}
              onPress={() => onChange(isSelected ? null : { tagId })}
            />
          )
        );
      })}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
