import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import SourceFrame from '../../../components/SourceFrame';
import {
  evaluateLayers,
  getBackgroundColorHex,
  NEUTRAL_VALUES,
} from '../../../reels/planQueries';
import { DEFAULT_BACKGROUND_COLOR_HEX } from '../../../reels/transitions';
import type { Size } from './sizes';
import LayerView from './LayerView';
import type { TrackPlayer } from './TrackPlayer';
import TrackVideo from './TrackVideo';
import { usePreviewValue, type Preview } from './usePreview';

// A compositor skips a fully transparent video, which is then black on its first visible frame.
const HIDDEN_VALUES = { ...NEUTRAL_VALUES, opacity: 1 / 255 };

interface OutputViewProps {
  preview: Preview;
  size: Size;
  isMuted: boolean;
  onError: () => void;
}

interface TrackLayerProps extends OutputViewProps {
  player: TrackPlayer;
}

/** The picture that the export would have at the playhead: a background and one layer per track. */
export default memo(function OutputView(props: OutputViewProps): ReactElement {
  const { controller, frame, visiblePlan } = props.preview;
  const backgroundStyle = useAnimatedStyle(() => {
    const plan = visiblePlan.get();
    return {
      backgroundColor: plan
        ? getBackgroundColorHex(plan, frame.get())
        : DEFAULT_BACKGROUND_COLOR_HEX,
    };
  });
  return (
    <Animated.View
      testID="preview-output"
      style={[styles.output, props.size, backgroundStyle]}
    >
      {controller.players.map(player => (
        <TrackLayer key={player.track} player={player} {...props} />
      ))}
    </Animated.View>
  );
});

function TrackLayer({ size, ...videoProps }: TrackLayerProps): ReactElement {
  const { preview, player } = videoProps;
  const { frame, visiblePlan } = preview;
  const { track } = player;
  const values = useDerivedValue(() => {
    const plan = visiblePlan.get();
    const layers = plan ? evaluateLayers(plan, frame.get()) : [];
    return (
      layers.find(layer => layer.clip.track === track)?.values ?? HIDDEN_VALUES
    );
  });
  return (
    <LayerView values={values} size={size} canBlur testID="track-layer">
      <TrackClip {...videoProps} />
    </LayerView>
  );
}

/** Subscribes below LayerView, so that a change of clip does not render its animated views again. */
function TrackClip(props: Omit<TrackLayerProps, 'size'>): ReactElement | null {
  const clip = usePreviewValue(props.preview, () => props.player.clip);
  return (
    clip && (
      <SourceFrame framing={clip}>
        <TrackVideo
          key={clip.sourceUri}
          sourceUri={clip.sourceUri}
          {...props}
        />
      </SourceFrame>
    )
  );
}

const styles = StyleSheet.create({
  output: { overflow: 'hidden', pointerEvents: 'none' },
});
