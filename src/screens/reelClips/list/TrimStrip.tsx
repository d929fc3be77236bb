import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Filmstrip from '../../../components/Filmstrip';
import type { Clip } from '../../../reels/model';
import { findClipIndex, getSourcePositionMs } from '../../../reels/planQueries';
import { createStylesHook, MIN_TARGET_SIZE, radius } from '../../../theme';
import type { VideoRef } from '../../../videos/model';
import { usePreviewValue, type Preview } from '../preview/usePreview';
import TrimHandle, { HANDLE_WIDTH } from './TrimHandle';
import {
  getFilmstripRange,
  moveEdge,
  type TimeRange,
  type TrimEdge,
} from './trimRanges';

const EDGES: TrimEdge[] = ['inMs', 'outMs'];
const MARK_DOT_SIZE = 10;

interface TrimStripProps {
  preview: Preview;
  clip: Clip;
  video: VideoRef;
  range: TimeRange;
  onDrag: (edge: TrimEdge, range: TimeRange, isFinished: boolean) => void;
  onStep: (edge: TrimEdge, direction: number) => void;
}

/** A filmstrip that reaches beyond the clip, with the clip's handles, its marks and the playhead. */
export default function TrimStrip({
  preview,
  clip,
  video,
  range,
  onDrag,
  onStep,
}: TrimStripProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [stripRange, setStripRange] = useState(() =>
    getFilmstripRange(clip, video.durationMs),
  );
  const requiredRange = getFilmstripRange(clip, video.durationMs, stripRange);
  if (requiredRange !== stripRange) {
    setStripRange(requiredRange);
  }
  const pixelsPerMs = width / (stripRange.outMs - stripRange.inMs);
  const getX = (positionMs: number) =>
    (positionMs - stripRange.inMs) * pixelsPerMs;
  const inX = getX(range.inMs);
  const outX = getX(range.outMs);

  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.strip}
    >
      <Filmstrip
        assetUri={video.assetUri}
        startMs={stripRange.inMs}
        endMs={stripRange.outMs}
        height={MIN_TARGET_SIZE}
      />
      <View style={[styles.overlay, styles.outside, { left: 0, width: inX }]} />
      <View
        style={[styles.overlay, styles.outside, { left: outX, right: 0 }]}
      />
      <View
        style={[
          styles.overlay,
          styles.selection,
          { left: inX, width: outX - inX },
        ]}
      />
      {clip.marks
        .filter(
          ({ positionMs }) =>
            positionMs >= stripRange.inMs && positionMs <= stripRange.outMs,
        )
        .map(({ markId, positionMs }) => (
          <View
            key={markId}
            style={[styles.markDot, { left: getX(positionMs) }]}
          />
        ))}
      <Playhead
        preview={preview}
        markId={clip.markId}
        startMs={stripRange.inMs}
        pixelsPerMs={pixelsPerMs}
      />
      {EDGES.map(edge => (
        <TrimHandle
          key={edge}
          edge={edge}
          x={getX(range[edge])}
          positionMs={range[edge]}
          onDrag={(translationX, isFinished) =>
            onDrag(
              edge,
              moveEdge(clip, edge, translationX / pixelsPerMs, stripRange),
              isFinished,
            )
          }
          onStep={direction => onStep(edge, direction)}
        />
      ))}
    </View>
  );
}

interface PlayheadProps {
  preview: Preview;
  markId: string;
  startMs: number;
  pixelsPerMs: number;
}

/** Shows while the player is in the clip of `markId`. */
function Playhead({
  preview,
  markId,
  startMs,
  pixelsPerMs,
}: PlayheadProps): ReactElement {
  const styles = useStyles();
  const { frame, visiblePlan } = preview;
  const planClip = usePreviewValue(
    preview,
    ({ position, animation, frame: playheadFrame }) =>
      animation && position?.markId === markId
        ? animation.plan.clips[findClipIndex(animation.plan, playheadFrame)]
        : undefined,
  );
  const playheadStyle = useAnimatedStyle(() => {
    const plan = visiblePlan.get();
    const x =
      planClip && plan
        ? (getSourcePositionMs(planClip, frame.get(), plan.frameRate) -
            startMs) *
          pixelsPerMs
        : 0;
    return { opacity: planClip ? 1 : 0, transform: [{ translateX: x }] };
  });
  return (
    <Animated.View style={[styles.overlay, styles.playhead, playheadStyle]} />
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    strip: { marginHorizontal: HANDLE_WIDTH },
    overlay: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
    outside: { backgroundColor: `${colors.surface}B3` },
    selection: {
      borderTopWidth: 2,
      borderBottomWidth: 2,
      borderColor: colors.primary,
    },
    markDot: {
      position: 'absolute',
      top: 1 - MARK_DOT_SIZE / 2,
      width: MARK_DOT_SIZE,
      height: MARK_DOT_SIZE,
      marginLeft: -MARK_DOT_SIZE / 2,
      borderWidth: 1.5,
      borderColor: colors.surface,
      borderRadius: radius.pill,
      backgroundColor: colors.mark,
    },
    playhead: {
      left: -1.5,
      width: 3,
      borderRadius: radius.pill,
      backgroundColor: colors.mark,
    },
  }),
);
