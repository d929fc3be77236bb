import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { formatPreciseOffset } from '../../utils/formatOffset';
import { getAdjustableProps } from '../adjustableProps';
import type { PlaybackController } from './PlaybackController';
import { usePlaybackState } from './usePlayback';

interface Drag {
  /** The pointer's distance from the slider's left edge, and its change since the last event. */
  x: number;
  changeX: number;
  width: number;
}

interface ScrubSliderProps {
  controller: PlaybackController;
  label: string;
  height: number;
  /** The distance of one screen reader adjustment. */
  stepMs: number;
  getDragPositionMs: (drag: Drag) => number;
  onScrubStart?: () => void;
  renderTrack: (positionMs: number, width: number) => ReactNode;
}

/** The gesture and the accessibility of a control that moves the playhead. */
export default function ScrubSlider({
  controller,
  label,
  height,
  stepMs,
  getDragPositionMs,
  onScrubStart,
  renderTrack,
}: ScrubSliderProps): ReactElement {
  const positionMs = usePlaybackState(controller, 'positionMs');
  const [width, setWidth] = useState(0);
  const gesture = usePanGesture({
    // The controller lives on the JavaScript thread, where seeks are sent.
    disableReanimated: true,
    minDistance: 0,
    onBegin: ({ x }) => {
      onScrubStart?.();
      controller.showFrame(getDragPositionMs({ x, changeX: 0, width }));
    },
    onUpdate: ({ x, changeX }) =>
      controller.showFrame(getDragPositionMs({ x, changeX, width })),
  });
  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getAdjustableProps(
          label,
          formatPreciseOffset(positionMs),
          direction => controller.showFrame(positionMs + direction * stepMs),
        )}
        aria-valuemin={0}
        aria-valuemax={controller.durationMs}
        aria-valuenow={positionMs}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={{ height }}
      >
        <View style={styles.track}>{renderTrack(positionMs, width)}</View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, pointerEvents: 'none' },
});
