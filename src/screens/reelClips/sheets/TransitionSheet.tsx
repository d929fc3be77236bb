import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import AppText from '../../../components/AppText';
import Sheet from '../../../components/Sheet';
import { useServices } from '../../../context/ServicesContext';
import { setAllTransitions, setClipTransition } from '../../../reels/edits';
import {
  TRANSITION_IDS,
  type Clip,
  type TransitionId,
} from '../../../reels/model';
import { spacing } from '../../../theme';
import type { EditorSheetProps } from './EditorSheet';
import { playJoin } from './joinPlayback';
import TitleAction from './TitleAction';
import { computeOptionWidth } from './transitionGrid';
import TransitionOption from './TransitionOption';
import WidestWordProbe from './WidestWordProbe';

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
  const { BlurLayer } = useServices();
  const [widestWordWidth, setWidestWordWidth] = useState(0);
  const optionWidth = computeOptionWidth(
    {
      width: appFrame.width - 2 * (spacing.md - spacing.xs),
      height: appFrame.height - sheetProps.visibleTopHeight,
    },
    widestWordWidth,
  );
  const isUsedForAll = editor.includedClips
    .slice(0, -1)
    .every(({ transitionId }) => transitionId === clip.transitionId);

  const getMarkFrame = (frameClip: Clip) => ({
    assetUri: editor.getVideo(frameClip).assetUri,
    positionMs: frameClip.marks[0].positionMs,
  });

  const chooseTransition = (transitionId: TransitionId) => {
    editor.editReel(reel => setClipTransition(reel, clip, transitionId));
    playJoin(editor.preview.controller, clip, nextClip);
  };

  return (
    <>
      <WidestWordProbe
        captions={TRANSITION_IDS.map(id =>
          t(`reelClips.transition.names.${id}`),
        )}
        onMeasure={setWidestWordWidth}
      />
      <Sheet
        {...sheetProps}
        isOpen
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
              editor.editReel(reel =>
                setAllTransitions(reel, clip.transitionId),
              )
            }
          />
        }
      >
        <View role="radiogroup" style={styles.grid}>
          {TRANSITION_IDS.map(transitionId => (
            <TransitionOption
              key={transitionId}
              transitionId={transitionId}
              outgoingFrame={getMarkFrame(clip)}
              incomingFrame={getMarkFrame(nextClip)}
              width={optionWidth}
              isSelected={transitionId === clip.transitionId}
              isApproximate={transitionId === 'blur' && BlurLayer === null}
              onPress={() => chooseTransition(transitionId)}
            />
          ))}
        </View>
        {BlurLayer === null && (
          <AppText variant="caption" color="onSurfaceVariant" isCentered>
            {t('reelClips.transition.approximateBlur')}
          </AppText>
        )}
      </Sheet>
    </>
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
