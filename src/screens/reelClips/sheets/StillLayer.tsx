import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import VideoThumbnail from '../../../components/VideoThumbnail';
import type { LayerValues } from '../../../reels/RenderPlan';
import LayerView from '../preview/LayerView';
import type { Size } from '../preview/sizes';

export interface VideoFrame {
  assetUri: string;
  positionMs: number;
}

interface StillLayerProps extends Size, VideoFrame {
  values: LayerValues;
}

function StillLayer({
  values,
  width,
  height,
  ...frame
}: StillLayerProps): ReactElement {
  const sharedValues = useDerivedValue(() => values);
  return (
    <LayerView
      values={sharedValues}
      size={{ width, height }}
      canBlur={values.blurRadius > 0}
    >
      <VideoThumbnail {...frame} style={StyleSheet.absoluteFill} />
    </LayerView>
  );
}

// The picker has 24 layers, and each render of one restarts its worklets on the UI thread.
export default memo(StillLayer);
