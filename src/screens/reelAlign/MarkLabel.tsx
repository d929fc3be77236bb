import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import ColorDot from '../../components/ColorDot';
import { useTagAppearance } from '../../hooks/useTagAppearance';
import type { Mark } from '../../sessions/model';
import type { Tag } from '../../tags/model';
import {
  createStylesHook,
  MIN_TARGET_SIZE,
  radius,
  spacing,
} from '../../theme';

/** Names the mark to look for, on the player, where it stays in view while the controls scroll. */
export default function MarkLabel({
  mark,
  tags,
}: {
  mark: Mark;
  tags: Tag[];
}): ReactElement {
  const styles = useStyles();
  const { name, colorHex } = useTagAppearance()(
    tags.find(({ id }) => id === mark.tagId),
  );
  return (
    <View aria-hidden style={styles.corner}>
      <View style={styles.label}>
        <ColorDot colorHex={colorHex} />
        <AppText
          variant="labelSmall"
          color="onVideo"
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    // Level with the PlaybackPill.
    corner: {
      position: 'absolute',
      right: spacing.sm,
      bottom: 0,
      maxWidth: '42%',
      minHeight: MIN_TARGET_SIZE,
      justifyContent: 'center',
    },
    label: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 12,
      paddingVertical: 7,
      borderRadius: radius.pill,
      backgroundColor: colors.videoOverlay,
    },
    name: { flexShrink: 1 },
  }),
);
