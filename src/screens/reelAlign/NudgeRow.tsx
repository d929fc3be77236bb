import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { useOptimisticValue } from '../../hooks/useOptimisticValue';
import { formatDuration, formatPreciseOffset } from '../../utils/formatOffset';
import type { VideoRef } from '../../videos/model';
import NudgeButton, { getSign, MAX_NUDGE_FONT_SCALE } from './NudgeButton';

interface NudgeRowProps {
  video: VideoRef;
  onNudge: (deltaMs: number) => void;
}

/** The correction changes before the marks and the player follow it. */
export default function NudgeRow({
  video,
  onNudge,
}: NudgeRowProps): ReactElement {
  const { t } = useTranslation();
  const [offsetMs, showOffset] = useOptimisticValue(video, video.alignOffsetMs);
  const nudgeVideo = useCallback(
    (deltaMs: number) => {
      showOffset(video.alignOffsetMs + deltaMs);
      onNudge(deltaMs);
    },
    [onNudge, showOffset, video],
  );

  function formatMagnitude(magnitudeMs: number): string {
    if (magnitudeMs < millisecondsInMinute) {
      return t('common.seconds', { value: (magnitudeMs / 1000).toFixed(1) });
    }
    return magnitudeMs < millisecondsInHour
      ? formatPreciseOffset(magnitudeMs)
      : formatDuration(magnitudeMs);
  }

  const offset =
    (offsetMs === 0 ? '' : getSign(offsetMs)) +
    formatMagnitude(Math.abs(offsetMs));
  return (
    <View style={styles.row}>
      <NudgeButton deltaMs={-1000} onNudge={nudgeVideo} />
      <NudgeButton deltaMs={-100} onNudge={nudgeVideo} />
      <AppText
        variant="heading"
        aria-label={t('reelAlign.offset', { offset })}
        isTabular
        isCentered
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_NUDGE_FONT_SCALE}
        style={styles.offset}
      >
        {offset}
      </AppText>
      <NudgeButton deltaMs={100} onNudge={nudgeVideo} />
      <NudgeButton deltaMs={1000} onNudge={nudgeVideo} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  offset: { flex: 1.7 },
});
