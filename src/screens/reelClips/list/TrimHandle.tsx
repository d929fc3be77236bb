import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { createStylesHook, MIN_TARGET_SIZE, radius } from '../../../theme';
import { formatPreciseOffset } from '../../../utils/formatOffset';
import { getAdjustableProps } from '../../../components/adjustableProps';
import type { TrimEdge } from './trimRanges';

export const HANDLE_WIDTH = 14;
/** Most of the target lies outside the clip, so that the two targets of a short clip do not overlap. */
const INNER_TARGET_WIDTH = 10;

interface TrimHandleProps {
  edge: TrimEdge;
  /** The edge's distance from the left of the filmstrip. */
  x: number;
  positionMs: number;
  onDrag: (translationX: number, isFinished: boolean) => void;
  onStep: (direction: number) => void;
}

export default function TrimHandle({
  edge,
  x,
  positionMs,
  onDrag,
  onStep,
}: TrimHandleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStart = edge === 'inMs';
  // A vertical movement is left to the list.
  const gesture = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-3, 3],
    failOffsetY: [-12, 12],
    onUpdate: event => onDrag(event.translationX, false),
    onDeactivate: event => onDrag(event.translationX, true),
  });
  const left = isStart
    ? x + INNER_TARGET_WIDTH - MIN_TARGET_SIZE
    : x - INNER_TARGET_WIDTH;
  return (
    <View style={[styles.position, { left }]}>
      <GestureDetector gesture={gesture}>
        <View
          {...getAdjustableProps(
            t('reelClips.trim.handle', { edge: t(`reelClips.trim.${edge}`) }),
            formatPreciseOffset(positionMs),
            onStep,
          )}
          style={styles.target}
        >
          <View
            style={[
              styles.handle,
              isStart ? styles.startHandle : styles.endHandle,
            ]}
          >
            <View style={styles.grip} />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    position: { position: 'absolute', top: 0 },
    target: {
      width: MIN_TARGET_SIZE,
      height: MIN_TARGET_SIZE,
      paddingHorizontal: INNER_TARGET_WIDTH,
    },
    handle: {
      flex: 1,
      width: HANDLE_WIDTH,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.primary,
    },
    startHandle: {
      alignSelf: 'flex-end',
      borderTopLeftRadius: radius.chip,
      borderBottomLeftRadius: radius.chip,
    },
    endHandle: {
      borderTopRightRadius: radius.chip,
      borderBottomRightRadius: radius.chip,
    },
    grip: {
      width: 2,
      height: 16,
      borderRadius: radius.pill,
      backgroundColor: colors.onPrimary,
    },
  }),
);
