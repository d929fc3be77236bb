import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStylesHook, MIN_TARGET_SIZE, radius, spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

interface PlaybackPillProps {
  isPlaying: boolean;
  timeText: string;
  onPress: () => void;
}

/** The play and pause control, in the bottom left corner of the player that contains it. */
export default function PlaybackPill({
  isPlaying,
  timeText,
  onPress,
}: PlaybackPillProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={isPlaying ? t('common.pause') : t('common.play')}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.pill}>
        <Icon name={isPlaying ? 'pause' : 'play'} size={16} color="onVideo" />
        <AppText variant="labelSmall" color="onVideo" isTabular>
          {timeText}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    target: {
      position: 'absolute',
      left: spacing.sm,
      bottom: 0,
      minHeight: MIN_TARGET_SIZE,
      justifyContent: 'center',
      borderRadius: radius.pill,
    },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 12,
      paddingVertical: 7,
      borderRadius: radius.pill,
      backgroundColor: colors.videoOverlay,
    },
  }),
);
