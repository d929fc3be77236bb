import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTagAppearance } from '../hooks/useTagAppearance';
import type { Tag } from '../tags/model';
import { spacing } from '../theme';
import ChoiceChip from './ChoiceChip';

interface TagPickerProps {
  tags: Tag[];
  /** Null selects Untagged. */
  selectedTagId: string | null;
  onChange: (tagId: string | null) => void;
}

/** One chip for each of `tags`, and one for Untagged. */
export default function TagPicker({
  tags,
  selectedTagId,
  onChange,
}: TagPickerProps): ReactElement {
  const { t } = useTranslation();
  const getTagAppearance = useTagAppearance();
  return (
    <View role="radiogroup" aria-label={t('common.tag')} style={styles.chips}>
      {[...tags, null].map(tag => {
        const { name, colorHex } = getTagAppearance(tag);
        const tagId = tag?.id ?? null;
        return (
          <ChoiceChip
            key={tagId}
            label={name}
            colorHex={colorHex}
            isSelected={tagId === selectedTagId}
            onPress={() => onChange(tagId)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginVertical: -spacing.xs,
  },
});
