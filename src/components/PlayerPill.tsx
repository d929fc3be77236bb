import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { createStylesHook, spacing } from '../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import PillButton from './PillButton';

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
    <PillButton
      aria-label={label}
      onPress={onPress}
      style={[styles.target, { [corner]: spacing.sm }]}
      pillStyle={styles.pill}
    >
      {icon && <Icon name={icon} size={16} color="onVideo" />}
      <AppText
        variant="labelSmall"
        color="onVideo"
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {text}
      </AppText>
    </PillButton>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    target: { position: 'absolute', bottom: 0 },
    pill: { minHeight: 32, backgroundColor: colors.videoOverlay },
  }),
);
