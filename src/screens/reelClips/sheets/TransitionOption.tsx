import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { evaluateTransition } from '../../../reels/buildKeyframes';
import type { TransitionId } from '../../../reels/model';
import { TRANSITIONS, type Transition } from '../../../reels/transitions';
import { createStylesHook, radius } from '../../../theme';
import { TRANSITION_ICONS } from '../transitionIcons';
import StillLayer, { type VideoFrame } from './StillLayer';
import { NAME_PADDING } from './transitionGrid';

const MIDPOINT = 0.5;
const FADE_OUT_PROGRESS = 0.28;
const RING_WIDTH = 2;
const RING_GAP = 2;
const FRAME_RADIUS = 10;

function roundDownToEven(value: number): number {
  return 2 * Math.floor(value / 2);
}

/** A fade shows only its background at the midpoint, so it is drawn while the first clip is still visible. */
function evaluateThumbnail(transition: Transition) {
  const layers = evaluateTransition(transition, MIDPOINT);
  return layers.outgoing.opacity + layers.incoming.opacity > 0
    ? layers
    : evaluateTransition(transition, FADE_OUT_PROGRESS);
}

interface TransitionOptionProps {
  transitionId: TransitionId;
  outgoingFrame: VideoFrame;
  incomingFrame: VideoFrame;
  width: number;
  isSelected: boolean;
  /** The preview of this transition differs from the export. */
  isApproximate: boolean;
  onPress: () => void;
}

/** The two clips' frames at the midpoint of a transition, drawn like the live preview. */
export default function TransitionOption({
  transitionId,
  outgoingFrame,
  incomingFrame,
  width,
  isSelected,
  isApproximate,
  onPress,
}: TransitionOptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const transition = TRANSITIONS[transitionId];
  const { outgoing, incoming } = useMemo(
    () => evaluateThumbnail(transition),
    [transition],
  );
  // Even sizes put the seam of a slide on a pixel boundary.
  const frameWidth = roundDownToEven(width - 2 * (RING_WIDTH + RING_GAP));
  const size = {
    width: frameWidth,
    height: roundDownToEven((frameWidth * 9) / 16),
  };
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
          <StillLayer values={outgoing} {...size} {...outgoingFrame} />
          <StillLayer values={incoming} {...size} {...incomingFrame} />
          <View style={styles.badge}>
            {isApproximate ? (
              <AppText
                variant="caption"
                color="onVideo"
                maxFontSizeMultiplier={1.3}
                style={styles.badgeText}
              >
                {t('reelClips.transition.approximate')}
              </AppText>
            ) : (
              <Icon
                name={TRANSITION_ICONS[transitionId]}
                size={12}
                color="onVideo"
              />
            )}
          </View>
        </View>
      </View>
      <AppText
        variant="caption"
        color={isSelected ? 'primary' : 'onSurface'}
        isCentered
        style={styles.name}
      >
        {name}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    option: { borderRadius: FRAME_RADIUS },
    name: { paddingHorizontal: NAME_PADDING },
    ring: {
      alignSelf: 'center',
      padding: RING_GAP,
      borderWidth: RING_WIDTH,
      borderColor: 'transparent',
      borderRadius: FRAME_RADIUS + RING_WIDTH + RING_GAP,
    },
    selectedRing: { borderColor: colors.primary },
    frame: { overflow: 'hidden', borderRadius: FRAME_RADIUS },
    badgeText: { marginVertical: -3, paddingHorizontal: 3 },
    badge: {
      position: 'absolute',
      left: 3,
      bottom: 3,
      padding: 3,
      borderRadius: radius.pill,
      backgroundColor: colors.videoOverlay,
    },
  }),
);
