import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStylesHook, radius, spacing } from '../../theme';
import type { SheetName } from './sheets/EditorSheets';
import ToolButton from './ToolButton';
import type { ClipEditor } from './useClipEditor';

const TOOLS = [
  { name: 'shape', icon: 'ratio' },
  { name: 'length', icon: 'timer' },
  { name: 'tags', icon: 'tag' },
  { name: 'timing', icon: 'unfold' },
  { name: 'order', icon: 'arrowLeftRight' },
] as const;

interface ToolbarProps {
  editor: ClipEditor;
  onOpenSheet: (name: SheetName) => void;
}

/** The settings that apply to the whole reel. A chosen shape or length replaces its tool's name. */
export default function Toolbar({
  editor: { reel, includedClips },
  onOpenSheet,
}: ToolbarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const values: Partial<Record<SheetName, string>> = {
    shape: reel.outputShape === 'original' ? undefined : reel.outputShape,
    length:
      reel.targetDurationSec === null
        ? undefined
        : t('common.seconds', { value: reel.targetDurationSec }),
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
            disabled={name === 'order' && includedClips.length < 2}
            onPress={() => onOpenSheet(name)}
          />
        );
      })}
    </View>
  );
}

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
