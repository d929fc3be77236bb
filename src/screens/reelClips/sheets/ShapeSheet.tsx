import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { setOutputShape, setReelFields } from '../../../reels/edits';
import {
  OUTPUT_SHAPES,
  type OutputShape,
  type ScaleMode,
} from '../../../reels/model';
import { createStylesHook, spacing } from '../../../theme';
import type { EditorSheetProps } from './EditorSheet';
import OptionTile from './OptionTile';
import ToolSheet from './ToolSheet';

const SCALE_MODES: ScaleMode[] = ['fill', 'fit'];
const OUTLINE_SIZES: Record<
  Exclude<OutputShape, 'original'>,
  { width: number; height: number }
> = {
  '9:16': { width: 18, height: 32 },
  '1:1': { width: 26, height: 26 },
  '16:9': { width: 36, height: 20 },
};

export default function ShapeSheet({
  editor: { reel, editReel },
  ...sheetProps
}: EditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ToolSheet {...sheetProps} title={t('reelClips.tools.shape')}>
      <View role="radiogroup" style={styles.row}>
        {OUTPUT_SHAPES.map(shape => (
          <OptionTile
            key={shape}
            label={shape === 'original' ? t('reelClips.shape.original') : shape}
            isSelected={shape === reel.outputShape}
            onPress={() => editReel(draft => setOutputShape(draft, shape))}
          >
            <View style={styles.picture}>
              {shape === 'original' ? (
                <Icon name="video" size={28} color="primary" />
              ) : (
                <View style={[styles.outline, OUTLINE_SIZES[shape]]} />
              )}
            </View>
          </OptionTile>
        ))}
      </View>
      <View style={styles.scaleMode}>
        <View role="radiogroup" style={styles.row}>
          {SCALE_MODES.map(scaleMode => (
            <OptionTile
              key={scaleMode}
              label={t(`reelClips.shape.scaleModes.${scaleMode}`)}
              isSelected={scaleMode === reel.scaleMode}
              onPress={() =>
                editReel(draft => setReelFields(draft, { scaleMode }))
              }
            />
          ))}
        </View>
        <AppText variant="caption" color="onSurfaceVariant">
          {t(`reelClips.shape.scaleModeHints.${reel.scaleMode}`)}
        </AppText>
      </View>
    </ToolSheet>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    picture: { height: 32, justifyContent: 'center' },
    outline: { borderWidth: 2, borderRadius: 4, borderColor: colors.primary },
    scaleMode: { gap: spacing.sm },
  }),
);
