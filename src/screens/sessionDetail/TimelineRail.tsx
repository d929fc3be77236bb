import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useTheme } from '../../theme';

const WIDTH = 16;
const CENTER_X = WIDTH / 2;
const DOT_RADIUS = 7;
const DOT_GAP = 3;

/** Beyond any row, and clipped. The native view caches "100%", while a recycled row changes its height. */
const LINE_END_Y = 4000;

interface TimelineRailProps {
  hasLineAbove: boolean;
  hasLineBelow: boolean;
  /** Without it, the segment has no dot. */
  dotColorHex?: string;
}

/** One segment of the timeline's vertical line, as tall as the row that holds it. */
export default function TimelineRail({
  hasLineAbove,
  hasLineBelow,
  dotColorHex,
}: TimelineRailProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.rail}>
      <Svg width={WIDTH} height="100%" style={styles.drawing} aria-hidden>
        <Line
          x1={CENTER_X}
          x2={CENTER_X}
          y1={hasLineAbove ? '0%' : '50%'}
          y2={hasLineBelow ? LINE_END_Y : '50%'}
          stroke={colors.outline}
          strokeWidth={2}
        />
        {dotColorHex !== undefined && (
          <Circle
            cx={CENTER_X}
            cy="50%"
            r={DOT_RADIUS}
            fill={dotColorHex}
            stroke={colors.background}
            strokeWidth={DOT_GAP}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { width: WIDTH, alignSelf: 'stretch' },
  drawing: { position: 'absolute' },
});
