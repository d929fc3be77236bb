import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import type { PlaybackController } from '../../components/scrubPlayer/PlaybackController';
import { usePlaybackState } from '../../components/scrubPlayer/usePlayback';
import Touchable from '../../components/Touchable';
import {
  createStylesHook,
  MIN_TARGET_SIZE,
  radius,
  spacing,
} from '../../theme';

/** Switches between 1x and 2x, in the bottom right corner of the player. */
export default function SpeedPill({
  controller,
}: {
  controller: PlaybackController;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const rate = usePlaybackState(controller, 'rate');
  return (
    <Touchable
      aria-label={t('videoMarking.speedLabel', { rate })}
      onPress={() => controller.setRate(rate === 1 ? 2 : 1)}
      style={styles.target}
    >
      <View style={styles.pill}>
        <AppText variant="labelSmall" color="onVideo" isTabular isCentered>
          {t('videoMarking.speed', { rate })}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    target: {
      position: 'absolute',
      right: spacing.sm,
      bottom: 0,
      minWidth: MIN_TARGET_SIZE,
      minHeight: MIN_TARGET_SIZE,
      justifyContent: 'center',
      borderRadius: radius.pill,
    },
    pill: {
      padding: 7,
      borderRadius: radius.pill,
      backgroundColor: colors.videoOverlay,
    },
  }),
);
