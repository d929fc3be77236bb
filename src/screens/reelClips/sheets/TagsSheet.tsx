import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import TagChip from '../../../components/TagChip';
import Toggle from '../../../components/Toggle';
import { setTagIncluded } from '../../../reels/edits';
import { spacing } from '../../../theme';
import { countMarksByTag } from '../tagInclusion';
import type { ClipEditor } from '../useClipEditor';
import type { EditorSheetProps } from './EditorSheet';
import ToolSheet from './ToolSheet';

export default function TagsSheet({
  editor,
  ...sheetProps
}: EditorSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ToolSheet {...sheetProps} title={t('reelClips.tags.title')}>
      <TagRows editor={editor} />
    </ToolSheet>
  );
}

function TagRows({ editor }: { editor: ClipEditor }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      {countMarksByTag(editor.clips, editor.tags).map(
        ({ tagId, includedCount, markCount }) => {
          const tag = editor.getTag(tagId);
          return (
            <View key={tagId ?? ''} style={styles.row}>
              <View style={styles.tag}>
                <TagChip tag={tag} />
              </View>
              <AppText variant="caption" color="onSurfaceVariant" isTabular>
                {t('reelClips.tags.count', { includedCount, markCount })}
              </AppText>
              <Toggle
                label={t('reelClips.tags.include', { tag: tag.name })}
                isOn={includedCount > 0}
                onChange={isOn =>
                  editor.editReel(reel =>
                    setTagIncluded(reel, editor.marks, tagId, isOn),
                  )
                }
              />
            </View>
          );
        },
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tag: { flex: 1 },
});
