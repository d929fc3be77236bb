import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ComponentRef, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import IconButton from '../../components/IconButton';
import PlaybackPill from '../../components/PlaybackPill';
import { setReelFields } from '../../reels/edits';
import { convertFramesToMs } from '../../reels/planQueries';
import type { RenderPlan } from '../../reels/RenderPlan';
import { createStylesHook, radius, spacing } from '../../theme';
import { formatDuration } from '../../utils/formatOffset';
import ClipBar from './ClipBar';
import CropControl from './CropControl';
import { computeOutputSize, MIN_PLAYER_HEIGHT } from './preview/sizes';
import OutputView from './preview/OutputView';
import { usePreviewValue, type Preview } from './preview/usePreview';
import ProblemView, { type Problem } from './ProblemView';
import type { ClipEditor } from './useClipEditor';
import { usePlaybackProblem } from './usePlaybackProblem';

interface PreviewPanelProps {
  editor: ClipEditor;
  problem: Problem | null;
  /** Receives the view of the player. */
  stageRef: Ref<ComponentRef<typeof View>>;
}

/** The player, with the clip bar and the mute button below it. */
export default function PreviewPanel({
  editor,
  problem,
  stageRef,
}: PreviewPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { reel, plan, preview } = editor;
  const isFocused = useIsFocused();
  const appFrame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const playback = usePlaybackProblem(editor);

  const { width, height } = computeOutputSize(plan, {
    width: appFrame.width - insets.left - insets.right - 2 * spacing.md,
    height: appFrame.height - insets.top - insets.bottom,
  });
  // A new object would render the players again and restart their animated styles.
  const outputSize = useMemo(() => ({ width, height }), [width, height]);
  const shownProblem = problem ?? playback.problem;

  return (
    <View>
      <View
        ref={stageRef}
        style={[
          styles.stage,
          !shownProblem && reel.scaleMode === 'fill' && styles.blackStage,
          { minHeight: Math.max(outputSize.height, MIN_PLAYER_HEIGHT) },
        ]}
      >
        {shownProblem && <ProblemView {...shownProblem} />}
        {!shownProblem && plan && (
          <>
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={() => preview.controller.togglePlayback()}
              style={StyleSheet.absoluteFill}
            />
            <CropControl editor={editor} plan={plan} outputSize={outputSize}>
              {isFocused && (
                <OutputView
                  preview={preview}
                  size={outputSize}
                  isMuted={plan.isMuted}
                  onError={playback.reportError}
                />
              )}
            </CropControl>
            <PlaybackControl preview={preview} plan={plan} />
          </>
        )}
      </View>
      {editor.clips.length > 0 && (
        <View style={styles.barRow}>
          {plan ? (
            <ClipBar editor={editor} plan={plan} />
          ) : (
            <View style={styles.emptyBar} />
          )}
          <IconButton
            icon={reel.isMuted ? 'volumeOff' : 'volume'}
            label={
              reel.isMuted
                ? t('reelClips.preview.unmute')
                : t('reelClips.preview.mute')
            }
            color={reel.isMuted ? 'primary' : 'onSurfaceVariant'}
            onPress={() =>
              editor.editReel(draft =>
                setReelFields(draft, { isMuted: !draft.isMuted }),
              )
            }
          />
        </View>
      )}
    </View>
  );
}

function PlaybackControl({
  preview,
  plan,
}: {
  preview: Preview;
  plan: RenderPlan;
}): ReactElement {
  const { t } = useTranslation();
  const formatFrames = (frameCount: number) =>
    formatDuration(convertFramesToMs(frameCount, plan.frameRate));
  const isPlaying = usePreviewValue(
    preview,
    controller => controller.isPlaying,
  );
  // Counts the frame on screen as played, so that the last one shows the reel's duration.
  const position = usePreviewValue(preview, controller =>
    formatFrames(controller.frame + 1),
  );
  return (
    <PlaybackPill
      isPlaying={isPlaying}
      timeText={t('reelClips.preview.time', {
        position,
        duration: formatFrames(plan.frameCount),
      })}
      onPress={() => preview.controller.togglePlayback()}
    />
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    stage: {
      alignItems: 'center',
      justifyContent: 'center',
      marginHorizontal: spacing.md,
      overflow: 'hidden',
      borderRadius: radius.video,
      backgroundColor: colors.surface,
    },
    // Only for filled clips. The black bars of fitted ones have to stand out from the stage.
    blackStage: { backgroundColor: colors.video },
    barRow: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.md,
      paddingRight: spacing.xs,
    },
    emptyBar: {
      flex: 1,
      height: 8,
      borderRadius: radius.pill,
      backgroundColor: colors.surfaceVariant,
    },
  }),
);
