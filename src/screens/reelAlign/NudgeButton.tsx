import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { createStylesHook, MIN_TARGET_SIZE, radius } from '../../theme';

/** Four buttons and the correction share one row, which larger text would overflow. */
export const MAX_NUDGE_FONT_SCALE = 1.2;

export function getSign(value: number): string {
  return value < 0 ? '−' : '+';
}

interface NudgeButtonProps {
  deltaMs: number;
  onNudge: (deltaMs: number) => void;
}

export default memo(function NudgeButton({
  deltaMs,
  onNudge,
}: NudgeButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const seconds = Math.abs(deltaMs) / 1000;
  return (
    <Touchable
      aria-label={t(
        deltaMs < 0 ? 'reelAlign.nudgeEarlier' : 'reelAlign.nudgeLater',
        { seconds },
      )}
      onPress={() => onNudge(deltaMs)}
      style={styles.button}
    >
      <AppText
        variant="label"
        isTabular
        maxFontSizeMultiplier={MAX_NUDGE_FONT_SCALE}
        numberOfLines={1}
      >
        {getSign(deltaMs) +
          (seconds < 1 ? seconds : t('common.seconds', { value: seconds }))}
      </AppText>
    </Touchable>
  );
});

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    button: {
      flex: 1,
      minWidth: MIN_TARGET_SIZE,
      minHeight: MIN_TARGET_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.control,
      backgroundColor: colors.surfaceVariant,
    },
  }),
);
