import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../theme';

/** assets/icon/logo.svg in the current appearance's colors. */
export default function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Path
        d="M27.1 6.3A18 18 0 1 0 41.7 20.9"
        fill="none"
        stroke={colors.primary}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
      <Path
        d="M19.5 17v14L31.5 24z"
        fill={colors.onSurface}
        stroke={colors.onSurface}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Circle cx={37} cy={11} r={5} fill={colors.mark} />
    </Svg>
  );
}
