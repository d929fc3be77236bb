import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {
  createStylesHook,
  MIN_TARGET_SIZE,
  radius,
  spacing,
} from '../../theme';
import { getAdjustableProps } from '../../components/adjustableProps';
import type { CropAxis } from './cropGeometry';

const STEP_BUTTONS = {
  x: [
    { direction: -1, name: 'left', icon: 'chevronLeft' },
    { direction: 1, name: 'right', icon: 'chevronRight' },
  ],
  y: [
    { direction: -1, name: 'up', icon: 'chevronUp' },
    { direction: 1, name: 'down', icon: 'chevronDown' },
  ],
} as const;

interface CropHandlesProps {
  axis: CropAxis;
  /** The crop's position along `axis`, in 0..1. */
  value: number;
  onStep: (direction: 1 | -1) => void;
  onDrag: (translation: Record<CropAxis, number>, isFinished: boolean) => void;
  onTap: () => void;
}

/** Covers the player with a drag surface, and two buttons that do the same in steps. */
export default function CropHandles({
  axis,
  value,
  onStep,
  onDrag,
  onTap,
}: CropHandlesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const pan = usePanGesture({
    disableReanimated: true,
    minDistance: 4,
    onUpdate: event =>
      onDrag({ x: event.translationX, y: event.translationY }, false),
    onDeactivate: event =>
      onDrag({ x: event.translationX, y: event.translationY }, true),
  });
  const tap = useTapGesture({ disableReanimated: true, onActivate: onTap });
  const gesture = useCompetingGestures(pan, tap);

  return (
    <>
      <View style={StyleSheet.absoluteFill}>
        <GestureDetector gesture={gesture}>
          <View
            {...getAdjustableProps(
              t('reelClips.crop.label'),
              t('common.percent', { value: Math.round(value * 100) }),
              onStep,
            )}
            style={styles.surface}
          >
            <View style={styles.hint}>
              <AppText variant="caption" color="onVideo">
                {t('reelClips.crop.hint')}
              </AppText>
            </View>
          </View>
        </GestureDetector>
      </View>
      {STEP_BUTTONS[axis].map(({ direction, name, icon }) => (
        <Touchable
          key={name}
          aria-label={t(`reelClips.crop.${name}`)}
          disabled={value === (direction < 0 ? 0 : 1)}
          onPress={() => onStep(direction)}
          style={[
            styles.stepTarget,
            direction < 0 ? styles.left : styles.right,
          ]}
        >
          <View style={styles.stepButton}>
            <Icon name={icon} size={20} color="onVideo" />
          </View>
        </Touchable>
      ))}
    </>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    surface: {
      flex: 1,
      alignItems: 'flex-end',
      padding: spacing.sm,
    },
    hint: {
      paddingHorizontal: 10,
      paddingVertical: spacing.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.videoOverlay,
    },
    stepTarget: {
      position: 'absolute',
      top: '50%',
      marginTop: -MIN_TARGET_SIZE / 2,
      padding: spacing.sm,
      borderRadius: radius.pill,
    },
    left: { left: 0 },
    right: { right: 0 },
    stepButton: {
      padding: 6,
      borderRadius: radius.pill,
      backgroundColor: colors.videoOverlay,
    },
  }),
);
