import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import { resetClipTrim, trimClip } from '../../../reels/edits';
import type { Clip } from '../../../reels/model';
import { spacing } from '../../../theme';
import type { VideoRef } from '../../../videos/model';
import type { ClipActions } from '../useClipActions';
import { moveEdge, type TimeRange, type TrimEdge } from './trimRanges';
import TrimStrip from './TrimStrip';

const STEP_MS = 500;
/** `outMs` is exclusive, so the clip's last frame starts about this much earlier. */
const LAST_FRAME_OFFSET_MS = 30;

interface TrimmerProps {
  actions: ClipActions;
  clip: Clip;
  video: VideoRef;
  isTrimmed: boolean;
  /** The clip's range, or the dragged one. */
  range: TimeRange;
  onRangeChange: (range: TimeRange) => void;
}

/** Trims or extends a clip by its handles or in steps. The player shows the edge that moves. */
export default function Trimmer({
  actions,
  clip,
  video,
  isTrimmed,
  range,
  onRangeChange,
}: TrimmerProps): ReactElement {
  const { t } = useTranslation();

  const changeRange = (
    edge: TrimEdge,
    newRange: TimeRange,
    isFinished: boolean,
  ) => {
    onRangeChange(newRange);
    actions.showClipFrame(
      clip,
      edge === 'inMs' ? newRange.inMs : newRange.outMs - LAST_FRAME_OFFSET_MS,
    );
    if (isFinished && newRange[edge] !== clip[edge]) {
      actions.editReel(reel => trimClip(reel, clip, newRange));
    }
  };

  const stepEdge = (edge: TrimEdge, direction: number) =>
    changeRange(
      edge,
      moveEdge(range, edge, direction * STEP_MS, {
        inMs: 0,
        outMs: video.durationMs,
      }),
      true,
    );

  const resetTrim = () => {
    actions.preview.controller.showStill(null);
    actions.editReel(reel => resetClipTrim(reel, clip));
  };

  return (
    <View style={styles.trimmer}>
      <TrimStrip
        preview={actions.preview}
        clip={clip}
        video={video}
        range={range}
        onDrag={changeRange}
        onStep={stepEdge}
      />
      <View style={styles.controls}>
        <EdgeStepper edge="inMs" onStep={stepEdge} />
        <IconButton
          icon="undo"
          label={t('reelClips.trim.reset')}
          color="onSurfaceVariant"
          disabled={!isTrimmed}
          onPress={resetTrim}
        />
        <EdgeStepper edge="outMs" onStep={stepEdge} />
      </View>
    </View>
  );
}

interface EdgeStepperProps {
  edge: TrimEdge;
  onStep: (edge: TrimEdge, direction: number) => void;
}

function EdgeStepper({ edge, onStep }: EdgeStepperProps): ReactElement {
  const { t } = useTranslation();
  const name = t(`reelClips.trim.${edge}`);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevronLeft"
        label={t('reelClips.trim.earlier', { edge: name })}
        color="primary"
        onPress={() => onStep(edge, -1)}
      />
      <AppText variant="labelSmall" aria-hidden style={styles.edgeName}>
        {name}
      </AppText>
      <IconButton
        icon="chevronRight"
        label={t('reelClips.trim.later', { edge: name })}
        color="primary"
        onPress={() => onStep(edge, 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  trimmer: { marginTop: spacing.sm, marginBottom: -spacing.sm },
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.sm,
  },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  // Reaches into the buttons' padding, so that the row fits 360 dp with large text.
  edgeName: { marginHorizontal: -6, pointerEvents: 'none' },
});
