import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

interface ColorDotProps {
  colorHex: string;
  size?: number;
}

export default function ColorDot({
  colorHex,
  size = 8,
}: ColorDotProps): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 2 2"
      style={{ flexShrink: 0 }}
      aria-hidden
    >
      <Circle cx={1} cy={1} r={1} fill={colorHex} />
    </Svg>
  );
}
