import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStylesHook, MIN_TARGET_SIZE, radius, spacing } from '../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

/** Both of a player's pills must fit its width. */
const MAX_FONT_SCALE = 1.2;

interface PlayerPillProps {
  corner: 'left' | 'right';
  text: string;
  label: string;
  icon?: IconName;
  onPress: () => void;
}

/** A button in a bottom corner of the player that contains it. */
export default function PlayerPill({
  corner,
  text,
  label,
  icon,
  onPress,
}: PlayerPillProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.target, { [corner]: spacing.sm }]}
    >
      <View style={styles.pill}>
        {icon && <Icon name={icon} size={16} color="onVideo" />}
        <AppText
          variant="labelSmall"
          color="onVideo"
          isTabular
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    target: {
      position: 'absolute',
      bottom: 0,
      minWidth: MIN_TARGET_SIZE,
      minHeight: MIN_TARGET_SIZE,
      justifyContent: 'center',
      borderRadius: radius.chip,
    },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: 12,
      paddingVertical: 7,
      borderRadius: radius.pill,
      backgroundColor: colors.videoOverlay,
    },
  }),
);
