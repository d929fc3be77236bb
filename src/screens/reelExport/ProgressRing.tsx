import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import AppText from '../../components/AppText';
import { darkColors } from '../../theme/colors';
import { formatPercent } from './exportText';

const SIZE = 116;
const STROKE_WIDTH = 8;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const ANIMATION_DURATION_MS = 250;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Drawn over dimmed video, so its colors are the same in both appearances. */
export default function ProgressRing({
  fraction,
}: {
  fraction: number;
}): ReactElement {
  const { t } = useTranslation();
  const shownFraction = useSharedValue(fraction);
  useEffect(() => {
    shownFraction.set(
      withTiming(fraction, {
        duration: ANIMATION_DURATION_MS,
        easing: Easing.linear,
      }),
    );
  }, [fraction, shownFraction]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - shownFraction.get()),
  }));
  const circleProps = {
    cx: CENTER,
    cy: CENTER,
    r: RADIUS,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('reelExport.progress.label')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(fraction * 100)}
      style={styles.ring}
    >
      <View style={styles.circles}>
        <Svg width={SIZE} height={SIZE}>
          <Circle
            {...circleProps}
            stroke={darkColors.onVideo}
            strokeOpacity={0.25}
          />
          <AnimatedCircle
            {...circleProps}
            stroke={darkColors.primary}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <AppText
        variant="display"
        color="onVideo"
        isTabular
        maxFontSizeMultiplier={1.15}
      >
        {formatPercent(t, fraction)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // An SVG circle starts at 3 o'clock.
  circles: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
