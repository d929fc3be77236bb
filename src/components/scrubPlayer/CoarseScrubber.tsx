import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStylesHook, MIN_TARGET_SIZE, radius } from '../../theme';
import TickStrip from '../TickStrip';
import type { FineScrubberProps } from './FineScrubber';
import ScrubSlider from './ScrubSlider';

const THUMB_SIZE = 22;
/** Keeps the thumb out of the screen's edge zones, where a drag is the system's back gesture. */
const TRACK_INSET = 16;
const STEP_COUNT = 50;
const MAX_TICK_COUNT = 64;

/** The whole video as one track, with its marks. */
export default function CoarseScrubber({
  controller,
  marks,
  onScrubStart,
}: Omit<FineScrubberProps, 'clipRange'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { durationMs } = controller;
  const tickStrip = useMemo(() => {
    const markByBucket = new Map(
      marks.map(mark => [
        Math.floor((mark.offsetMs / durationMs) * MAX_TICK_COUNT),
        mark,
      ]),
    );
    const ticks = [...markByBucket.values()];
    return <TickStrip ticks={ticks} durationMs={durationMs} height={12} />;
  }, [durationMs, marks]);

  return (
    <ScrubSlider
      controller={controller}
      label={t('reelAlign.player.coarseScrubber')}
      height={MIN_TARGET_SIZE}
      stepMs={durationMs / STEP_COUNT}
      getDragPositionMs={({ x, width }) =>
        ((x - TRACK_INSET) / (width - 2 * TRACK_INSET)) * durationMs
      }
      onScrubStart={onScrubStart}
      renderTrack={positionMs => (
        <View style={styles.track}>
          {tickStrip}
          <View
            style={[
              styles.thumb,
              { left: `${(100 * positionMs) / durationMs}%` },
            ]}
          />
        </View>
      )}
    />
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    track: {
      flex: 1,
      justifyContent: 'center',
      marginHorizontal: TRACK_INSET,
    },
    thumb: {
      position: 'absolute',
      top: (MIN_TARGET_SIZE - THUMB_SIZE) / 2,
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      marginLeft: -THUMB_SIZE / 2,
      borderRadius: radius.pill,
      // Separates the thumb from the ticks of a dense session.
      borderWidth: 3,
      borderColor: colors.background,
      backgroundColor: colors.mark,
    },
  }),
);
