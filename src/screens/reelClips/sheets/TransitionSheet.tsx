import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Sheet from '../../../components/Sheet';
import { setAllTransitions, setClipTransition } from '../../../reels/edits';
import {
  TRANSITION_IDS,
  type Clip,
  type TransitionId,
} from '../../../reels/model';
import { spacing } from '../../../theme';
import type { EditorSheetProps } from './EditorSheets';
import { playJoin } from './joinPlayback';
import TitleAction from './TitleAction';
import TransitionOption from './TransitionOption';

const COLUMN_COUNT = 3;
/** Fits three rows below the player of a 640 dp screen. */
const COMPACT_COLUMN_COUNT = 4;
const MIN_HEIGHT_FOR_THREE_COLUMNS = 500;
/** Above this, the longest name no longer fits a compact column. */
const MAX_COMPACT_FONT_SCALE = 1.2;

interface TransitionSheetProps extends EditorSheetProps {
  clip: Clip;
  nextClip: Clip;
}

export default function TransitionSheet({
  editor,
  clip,
  nextClip,
  ...sheetProps
}: TransitionSheetProps): ReactElement {
  const { t } = useTranslation();
  const appFrame = useSafeAreaFrame();
  const isCompact =
    appFrame.height - sheetProps.visibleTopHeight <
      MIN_HEIGHT_FOR_THREE_COLUMNS &&
    PixelRatio.getFontScale() <= MAX_COMPACT_FONT_SCALE;
  const columnCount = isCompact ? COMPACT_COLUMN_COUNT : COLUMN_COUNT;
  const optionWidth = Math.floor(
    (appFrame.width - 2 * (spacing.md - spacing.xs)) / columnCount,
  );
  const isUsedForAll = editor.includedClips
    .slice(0, -1)
    .every(({ transitionId }) => transitionId === clip.transitionId);

  const chooseTransition = (transitionId: TransitionId) => {
    editor.editReel(reel => setClipTransition(reel, clip, transitionId));
    playJoin(editor.preview.controller, clip, nextClip);
  };

  return (
    <Sheet
      {...sheetProps}
      title={t('reelClips.transition.title')}
      titleAction={
        <TitleAction
          label={
            isUsedForAll
              ? t('reelClips.transition.appliedToAll')
              : t('reelClips.transition.applyToAll')
          }
          icon={isUsedForAll ? 'check' : undefined}
          onPress={() =>
            editor.editReel(reel => setAllTransitions(reel, clip.transitionId))
          }
        />
      }
    >
      <View role="radiogroup" style={styles.grid}>
        {TRANSITION_IDS.map(transitionId => (
          <TransitionOption
            key={transitionId}
            transitionId={transitionId}
            clip={clip}
            nextClip={nextClip}
            videos={editor.videos}
            width={optionWidth}
            isSelected={transitionId === clip.transitionId}
            onPress={() => chooseTransition(transitionId)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: -spacing.sm,
    rowGap: spacing.xs,
  },
});
