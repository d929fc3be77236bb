import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { PlanClip, Rect } from '../reels/RenderPlan';

interface SourceFrameProps {
  framing: Pick<PlanClip, 'sourceCrop' | 'contentRect'>;
  /** Shows what lies outside the crop as well. */
  isUncropped?: boolean;
  /** The whole source frame, filling its parent. */
  children: ReactNode;
}

function getRectStyle({ x, y, width, height }: Rect): ViewStyle {
  return {
    position: 'absolute',
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${width * 100}%`,
    height: `${height * 100}%`,
  };
}

/** Lays out its children so that their `sourceCrop` fills the parent's `contentRect`. */
export default function SourceFrame({
  framing: { sourceCrop, contentRect },
  isUncropped = false,
  children,
}: SourceFrameProps): ReactElement {
  const sourceRect = {
    x: -sourceCrop.x / sourceCrop.width,
    y: -sourceCrop.y / sourceCrop.height,
    width: 1 / sourceCrop.width,
    height: 1 / sourceCrop.height,
  };
  return (
    <View style={[getRectStyle(contentRect), !isUncropped && styles.cropped]}>
      <View style={getRectStyle(sourceRect)}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ cropped: { overflow: 'hidden' } });
