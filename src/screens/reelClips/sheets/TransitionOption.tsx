import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import VideoThumbnail from '../../../components/VideoThumbnail';
import { evaluateTransition } from '../../../reels/buildKeyframes';
import { getClipVideo } from '../../../reels/clipQueries';
import type { Clip, TransitionId } from '../../../reels/model';
import type { LayerValues } from '../../../reels/RenderPlan';
import { TRANSITIONS } from '../../../reels/transitions';
import { createStylesHook } from '../../../theme';
import type { VideoRef } from '../../../videos/model';
import LayerView from '../preview/LayerView';
import type { Size } from '../preview/sizes';

const MIDPOINT = 0.5;
const RING_WIDTH = 2;
const RING_GAP = 2;
const FRAME_RADIUS = 10;

interface TransitionOptionProps {
  transitionId: TransitionId;
  clip: Clip;
  nextClip: Clip;
  videos: VideoRef[];
  width: number;
  isSelected: boolean;
  onPress: () => void;
}

/** The two clips' frames at the midpoint of a transition, drawn like the live preview. */
export default function TransitionOption({
  transitionId,
  clip,
  nextClip,
  videos,
  width,
  isSelected,
  onPress,
}: TransitionOptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const transition = TRANSITIONS[transitionId];
  const { outgoing, incoming } = evaluateTransition(transition, MIDPOINT);
  const frameWidth = width - 2 * (RING_WIDTH + RING_GAP);
  const size = { width: frameWidth, height: Math.round((frameWidth * 9) / 16) };
  const name = t(`reelClips.transition.names.${transitionId}`);
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, { width }]}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View
          style={[
            styles.frame,
            size,
            { backgroundColor: transition.backgroundColorHex },
          ]}
        >
          <StillLayer
            values={outgoing}
            size={size}
            clip={clip}
            videos={videos}
          />
          <StillLayer
            values={incoming}
            size={size}
            clip={nextClip}
            videos={videos}
          />
          <View style={styles.outline} />
        </View>
      </View>
      <AppText
        variant="caption"
        color={isSelected ? 'primary' : 'onSurface'}
        isCentered
      >
        {name}
      </AppText>
    </Touchable>
  );
}

interface StillLayerProps {
  values: LayerValues;
  size: Size;
  clip: Clip;
  videos: VideoRef[];
}

function StillLayer({
  values,
  size,
  clip,
  videos,
}: StillLayerProps): ReactElement {
  const sharedValues = useDerivedValue(() => values);
  return (
    <LayerView
      values={sharedValues}
      size={size}
      canBlur={values.blurRadius > 0}
    >
      <VideoThumbnail
        assetUri={getClipVideo(clip, videos).assetUri}
        positionMs={clip.marks[0].positionMs}
        style={StyleSheet.absoluteFill}
      />
    </LayerView>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    option: { borderRadius: FRAME_RADIUS },
    ring: {
      padding: RING_GAP,
      borderWidth: RING_WIDTH,
      borderColor: 'transparent',
      borderRadius: FRAME_RADIUS + RING_WIDTH + RING_GAP,
    },
    selectedRing: { borderColor: colors.primary },
    frame: { overflow: 'hidden', borderRadius: FRAME_RADIUS },
    // Keeps a frame that is all white or all black apart from the sheet.
    outline: {
      position: 'absolute',
      inset: 0,
      borderWidth: 1,
      borderColor: `${colors.outline}80`,
      borderRadius: FRAME_RADIUS,
    },
  }),
);
