import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { createStylesHook, MIN_TARGET_SIZE } from '../../theme';
import { formatDuration, formatPreciseOffset } from '../../utils/formatOffset';

/** The five items share one row, which larger text would overflow. */
const MAX_FONT_SCALE = 1.2;

interface NudgeRowProps {
  alignOffsetMs: number;
  onNudge: (deltaMs: number) => void;
}

function getSign(value: number): string {
  return value < 0 ? '−' : '+';
}

export default function NudgeRow({
  alignOffsetMs,
  onNudge,
}: NudgeRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function formatMagnitude(magnitudeMs: number): string {
    if (magnitudeMs < millisecondsInMinute) {
      return t('common.seconds', { value: (magnitudeMs / 1000).toFixed(1) });
    }
    return magnitudeMs < millisecondsInHour
      ? formatPreciseOffset(magnitudeMs)
      : formatDuration(magnitudeMs);
  }

  function renderButton(deltaMs: number): ReactElement {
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
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          numberOfLines={1}
        >
          {getSign(deltaMs) +
            (seconds < 1 ? seconds : t('common.seconds', { value: seconds }))}
        </AppText>
      </Touchable>
    );
  }

  const offset =
    (alignOffsetMs === 0 ? '' : getSign(alignOffsetMs)) +
    formatMagnitude(Math.abs(alignOffsetMs));
  return (
    <View style={styles.row}>
      {renderButton(-1000)}
      {renderButton(-100)}
      <AppText
        variant="heading"
        aria-label={t('reelAlign.offset', { offset })}
        isTabular
        isCentered
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.offset}
      >
        {offset}
      </AppText>
      {renderButton(100)}
      {renderButton(1000)}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
    button: {
      flex: 1,
      minWidth: MIN_TARGET_SIZE,
      minHeight: MIN_TARGET_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 14,
      backgroundColor: colors.surfaceVariant,
    },
    offset: { flex: 1.7 },
  }),
);
