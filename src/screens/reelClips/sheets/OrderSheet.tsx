import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import { moveClip, resetClipOrder } from '../../../reels/edits';
import { findClipIndex } from '../../../reels/planQueries';
import { createStylesHook, MIN_TARGET_SIZE, spacing } from '../../../theme';
import { usePreviewValue } from '../preview/usePreview';
import ToolButton from '../ToolButton';
import type { ClipEditor } from '../useClipEditor';
import type { EditorSheetProps } from './EditorSheet';
import OrderStrip from './OrderStrip';
import ToolSheet from './ToolSheet';

export default function OrderSheet({
  editor,
  ...sheetProps
}: EditorSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ToolSheet {...sheetProps} title={t('reelClips.order.title')}>
      <OrderControls editor={editor} />
    </ToolSheet>
  );
}

/** Moves the clip that the player shows. The playhead stays in that clip, so it remains the chosen one. */
function OrderControls({ editor }: { editor: ClipEditor }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { reel, clips, includedClips, preview } = editor;
  const clipIndex = usePreviewValue(preview, ({ timeline, frame }) =>
    timeline ? findClipIndex(timeline.plan, frame) : 0,
  );
  const clip = includedClips[clipIndex];
  const moves = [
    { name: 'first', icon: 'chevronsLeft', target: includedClips[0] },
    {
      name: 'earlier',
      icon: 'chevronLeft',
      target: includedClips[clipIndex - 1],
    },
    {
      name: 'later',
      icon: 'chevronRight',
      target: includedClips[clipIndex + 1],
    },
    {
      name: 'last',
      icon: 'chevronsRight',
      target: includedClips[includedClips.length - 1],
    },
  ] as const;

  return (
    <View style={styles.controls}>
      <OrderStrip editor={editor} selectedIndex={clipIndex} />
      <View style={styles.row}>
        {moves.map(({ name, icon, target }) => (
          <ToolButton
            key={name}
            icon={icon}
            label={t(`reelClips.order.${name}`)}
            disabled={target === undefined || target === clip}
            onPress={() =>
              clip &&
              target &&
              editor.editReel(draft =>
                moveClip(
                  draft,
                  clips,
                  clips.indexOf(clip),
                  clips.indexOf(target),
                ),
              )
            }
            style={styles.moveButton}
          />
        ))}
      </View>
      <View style={styles.footer}>
        {reel.clipOrder.length > 0 ? (
          <Button
            label={t('reelClips.order.reset')}
            icon="undo"
            variant="text"
            isCompact
            onPress={() => editor.editReel(resetClipOrder)}
          />
        ) : (
          <AppText variant="caption" color="onSurfaceVariant" isCentered>
            {t('reelClips.order.message')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    controls: { gap: spacing.sm },
    row: { flexDirection: 'row', gap: spacing.sm },
    moveButton: { flexBasis: 0, backgroundColor: colors.surfaceVariant },
    footer: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  }),
);
