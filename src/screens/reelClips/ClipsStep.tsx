import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import WizardFrame from '../../components/WizardFrame';
import { computeReelDurationMs } from '../../reels/clipQueries';
import type { ReelSource } from '../../reels/clipWindows';
import { setReelStep } from '../../reels/edits';
import { createStylesHook, spacing } from '../../theme';
import { formatDuration } from '../../utils/formatOffset';
import ClipList from './list/ClipList';
import PreviewPanel from './PreviewPanel';
import EditorSheets, { type SheetName } from './sheets/EditorSheets';
import { cueJoin } from './sheets/joinPlayback';
import Toolbar from './Toolbar';
import { useClipEditor } from './useClipEditor';
import { useEditorProblem } from './useEditorProblem';

export default function ClipsStep({
  source,
}: {
  source: ReelSource;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const editor = useClipEditor(source);
  const { reel, clips, includedClips, excessClipCount, preview } = editor;
  const problem = useEditorProblem(editor);

  const [joinMarkId, setJoinMarkId] = useState<string | null>(null);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const screenRef = useRef<ComponentRef<typeof View>>(null);
  const [playerBottom, setPlayerBottom] = useState(0);
  // Fixed while a sheet is open, because the sheet slides off screen when its top inset changes.
  const [sheetTop, setSheetTop] = useState(0);

  const openSheet = (name: SheetName) => {
    preview.controller.showStill(null);
    setSheetTop(playerBottom + spacing.xs);
    setSheetName(name);
  };

  const continueToExport = () => {
    editor.editReel(draft => setReelStep(draft, 5));
    navigation.navigate('ReelExport', { reelId: reel.id });
  };

  return (
    <View ref={screenRef} collapsable={false} style={styles.fill}>
      <WizardFrame
        step={4}
        headerActions={
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            isTabular
            aria-live="polite"
            style={styles.total}
          >
            {t('reelClips.total', {
              clips: t('common.clipCount', { count: includedClips.length }),
              duration: formatDuration(computeReelDurationMs(clips)),
            })}
          </AppText>
        }
        footer={
          <>
            {reel.targetDurationSec !== null && excessClipCount > 0 && (
              <AppText
                variant="labelSmall"
                color="warning"
                isCentered
                aria-live="polite"
              >
                {t('reelClips.length.excess', {
                  count: excessClipCount,
                  seconds: reel.targetDurationSec,
                })}
              </AppText>
            )}
            <Button
              label={t('common.continue')}
              disabled={problem !== null}
              onPress={continueToExport}
            />
          </>
        }
      >
        <PreviewPanel
          editor={editor}
          problem={problem}
          screenRef={screenRef}
          onPlayerBottomChange={setPlayerBottom}
        />
        <View style={styles.fill}>
          <ClipList
            editor={editor}
            header={
              clips.length > 0 ? (
                <Toolbar editor={editor} onOpenSheet={openSheet} />
              ) : null
            }
            onOpenJoin={clip => {
              setJoinMarkId(clip.markId);
              openSheet('transition');
              cueJoin(preview.controller, clip);
            }}
          />
          {sheetName !== null && (
            <Animated.View
              entering={FadeIn.duration(150)}
              style={styles.listScrim}
            />
          )}
        </View>
        <EditorSheets
          editor={editor}
          sheetName={sheetName}
          joinMarkId={joinMarkId}
          visibleTopHeight={sheetTop}
          onClose={() => setSheetName(null)}
        />
      </WizardFrame>
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    fill: { flex: 1 },
    total: { marginRight: 12 },
    // The sheets have no scrim of their own, and the same color as the cards behind them.
    listScrim: {
      position: 'absolute',
      inset: 0,
      pointerEvents: 'none',
      backgroundColor: `${colors.background}D9`,
    },
  }),
);
