import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChoiceChip from '../../components/ChoiceChip';
import ConfirmSheet from '../../components/ConfirmSheet';
import { useTagAppearance } from '../../hooks/useTagAppearance';
import { useDeleteTag } from '../../hooks/useTags';
import type { Tag } from '../../tags/model';
import { spacing } from '../../theme';

interface DeleteTagSheetProps {
  tag: Tag;
  tags: Tag[];
  /** Undefined until the marks are counted. */
  markCount: number | undefined;
  onClose: () => void;
}

export default function DeleteTagSheet({
  tag,
  tags,
  markCount,
  onClose,
}: DeleteTagSheetProps): ReactElement {
  const { t } = useTranslation();
  const getTagAppearance = useTagAppearance();
  const deleteTag = useDeleteTag();
  const [replacementTagId, setReplacementTagId] = useState<string | null>(null);
  const replacements = [null, ...tags.filter(({ id }) => id !== tag.id)];
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('tags.delete.title', { name: tag.name })}
      message={
        markCount === undefined
          ? t('tags.delete.uncountedMessage')
          : t('tags.delete.message', { count: markCount })
      }
      confirmLabel={t('common.delete')}
      onConfirm={() =>
        deleteTag.mutate(
          { tagId: tag.id, replacementTagId },
          { onSuccess: onClose },
        )
      }
      isDestructive
      isBusy={deleteTag.isPending}
      hasWriteFailed={deleteTag.isError}
    >
      {markCount !== 0 && (
        <View role="radiogroup" style={styles.choices}>
          {replacements.map(replacement => {
            const { name, colorHex } = getTagAppearance(replacement);
            const tagId = replacement?.id ?? null;
            return (
              <ChoiceChip
                key={name}
                label={name}
                colorHex={colorHex}
                isSelected={tagId === replacementTagId}
                onPress={() => setReplacementTagId(tagId)}
              />
            );
          })}
        </View>
      )}
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
