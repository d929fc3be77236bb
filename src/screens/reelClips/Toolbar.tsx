import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Reel } from '../../reels/model';
import { createStylesHook, radius, spacing } from '../../theme';
import type { SheetName } from './sheets/EditorSheet';
import ToolButton from './ToolButton';

const TOOLS = [
  { name: 'shape', icon: 'ratio' },
  { name: 'length', icon: 'timer' },
  { name: 'tags', icon: 'tag' },
  { name: 'timing', icon: 'unfold' },
  { name: 'order', icon: 'arrowLeftRight' },
] as const;

interface ToolbarProps {
  outputShape: Reel['outputShape'];
  targetDurationSec: Reel['targetDurationSec'];
  canReorder: boolean;
  onOpenSheet: (name: SheetName) => void;
}

/** The settings that apply to the whole reel. A chosen shape or length replaces its tool's name. */
export default memo(function Toolbar({
  outputShape,
  targetDurationSec,
  canReorder,
  onOpenSheet,
}: ToolbarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const values: Partial<Record<SheetName, string>> = {
    shape: outputShape === 'original' ? undefined : outputShape,
    length:
      targetDurationSec === null
        ? undefined
        : t('common.seconds', { value: targetDurationSec }),
  };
  return (
    <View style={styles.toolbar}>
      {TOOLS.map(({ name, icon }) => {
        const tool = t(`reelClips.tools.${name}`);
        const value = values[name];
        return (
          <ToolButton
            key={name}
            icon={icon}
            label={value ?? tool}
            aria-label={
              value ? t('reelClips.tools.withValue', { tool, value }) : tool
            }
            isActive={value !== undefined}
            disabled={name === 'order' && !canReorder}
            onPress={() => onOpenSheet(name)}
          />
        );
      })}
    </View>
  );
});

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    toolbar: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: spacing.xs,
      padding: spacing.xs,
      marginBottom: spacing.sm,
      borderRadius: radius.card,
      backgroundColor: colors.surface,
    },
  }),
);
