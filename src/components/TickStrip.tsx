import { memo, type ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Line } from 'react-native-svg';
import { useTags } from '../hooks/useTags';
import type { Tick } from '../sessions/summary';
import { useTheme } from '../theme';
import { clamp } from '../utils/clamp';

const TICK_WIDTH = 3.5;
const EDGE_MARGIN_PERCENT = 1;

// A nudge moves most ticks by less than the precision of `x`, so their props do not change.
const TickLine = memo(Line);

interface TickStripProps {
  ticks: readonly Tick[];
  durationMs: number;
  height?: number;
}

/** A session's marks along its duration, in their tags' colors. */
export default memo(function TickStrip({
  ticks,
  durationMs,
  height = 16,
}: TickStripProps): ReactElement {
  const { colors } = useTheme();
  const frame = useSafeAreaFrame();
  const { data: tags = [] } = useTags();
  const colorByTagId = new Map<string | null, string>(
    tags.map(tag => [tag.id, tag.colorHex]),
  );
  return (
    // The native view resolves percentages once, so a resized window needs a new one.
    <Svg key={frame.width} width="100%" height={height} aria-hidden>
      <Line
        x1="0%"
        x2="100%"
        y1={height / 2}
        y2={height / 2}
        stroke={colors.outline}
        strokeOpacity={0.6}
        strokeWidth={1.5}
      />
      {ticks.map(({ offsetMs, tagId }, tickIndex) => {
        const percent = (100 * offsetMs) / Math.max(durationMs, 1);
        const x = `${clamp(percent, EDGE_MARGIN_PERCENT, 100 - EDGE_MARGIN_PERCENT).toFixed(2)}%`;
        return (
          <TickLine
            key={tickIndex}
            x1={x}
            x2={x}
            y1={TICK_WIDTH / 2}
            y2={height - TICK_WIDTH / 2}
            stroke={colorByTagId.get(tagId) ?? colors.untagged}
            strokeWidth={TICK_WIDTH}
            strokeLinecap="round"
          />
        );
      })}
    </Svg>
  );
});
