import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { findClipIndex } from '../../reels/planQueries';
import type { RenderPlan } from '../../reels/RenderPlan';
import { createStylesHook, MIN_TARGET_SIZE, radius } from '../../theme';
import { getAdjustableProps } from '../../components/adjustableProps';
import { BAR_HEIGHT, buildClipBarPaths } from './clipBarPaths';
import { usePreviewValue } from './preview/usePreview';
import type { ClipEditor } from './useClipEditor';

const PLAYHEAD_WIDTH = 3;

/** The included clips in their tags' colors. Touching it moves the playhead. */
export default function ClipBar({
  editor,
  plan,
}: {
  editor: ClipEditor;
  plan: RenderPlan;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { includedClips, preview, getTag } = editor;
  const { controller, frame } = preview;
  const { frameCount } = plan;
  const [width, setWidth] = useState(0);
  const clipIndex = usePreviewValue(preview, () =>
    findClipIndex(plan, controller.frame),
  );

  const seekToTouch = ({ x }: { x: number }) =>
    controller.seekToFrame(Math.round((x / width) * frameCount));
  const gesture = usePanGesture({
    disableReanimated: true,
    minDistance: 0,
    onBegin: seekToTouch,
    onUpdate: seekToTouch,
  });

  const seekToAdjacentClip = (direction: number) => {
    const clip = includedClips[clipIndex + direction];
    if (clip) {
      controller.seekToPosition({ markId: clip.markId, positionMs: clip.inMs });
    }
  };

  const playheadStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX:
          Math.min(frame.get() / frameCount, 1) * (width - PLAYHEAD_WIDTH),
      },
    ],
  }));
  // The playhead renders this component whenever it enters another clip.
  const segments = useMemo(() => {
    const paths = buildClipBarPaths(
      plan,
      width,
      index => getTag(includedClips[index]?.tagId ?? null).colorHex,
    );
    return (
      <Svg width={width} height={BAR_HEIGHT}>
        {[...paths].map(([colorHex, path]) => (
          <Path key={colorHex} d={path} fill={colorHex} />
        ))}
      </Svg>
    );
  }, [getTag, includedClips, plan, width]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getAdjustableProps(
          t('reelClips.preview.position'),
          t('reelClips.preview.positionValue', {
            number: clipIndex + 1,
            count: includedClips.length,
          }),
          seekToAdjacentClip,
        )}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.target}
      >
        {segments}
        <Animated.View style={[styles.remainder, playheadStyle]}>
          <View style={styles.playhead} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    target: {
      flex: 1,
      height: MIN_TARGET_SIZE,
      justifyContent: 'center',
      overflow: 'hidden',
    },
    // Dims the clips that have not played yet.
    remainder: {
      position: 'absolute',
      inset: 0,
      justifyContent: 'center',
      pointerEvents: 'none',
      backgroundColor: `${colors.background}66`,
    },
    playhead: {
      width: PLAYHEAD_WIDTH,
      height: 22,
      borderRadius: radius.pill,
      backgroundColor: colors.mark,
    },
  }),
);
