import {
  useCallback,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import type { ReelSource } from '../../reels/clipWindows';
import type { Clip } from '../../reels/model';
import { createStylesHook, spacing } from '../../theme';
import ClipsFrame from './ClipsFrame';
import ClipList from './list/ClipList';
import PreviewPanel from './PreviewPanel';
import EditorSheet, { type SheetName } from './sheets/EditorSheet';
import { cueJoin } from './sheets/joinPlayback';
import Toolbar from './Toolbar';
import { useClipEditor } from './useClipEditor';
import { useEditorProblem } from './useEditorProblem';

export default function ClipsStep({
  source,
}: {
  source: ReelSource;
}): ReactElement {
  const styles = useStyles();
  const { editor, actions } = useClipEditor(source);
  const { controller } = editor.preview;
  const problem = useEditorProblem(editor);

  const [joinMarkId, setJoinMarkId] = useState<string | null>(null);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const screenRef = useRef<ComponentRef<typeof View>>(null);
  const stageRef = useRef<ComponentRef<typeof View>>(null);
  const [playerBottom, setPlayerBottom] = useState(0);
  // Fixed while a sheet is open, because the sheet slides off screen when its top inset changes.
  const [sheetTop, setSheetTop] = useState(0);

  const measurePlayerBottom = () =>
    screenRef.current &&
    stageRef.current?.measureLayout(
      screenRef.current,
      (_x, y, _width, height) => setPlayerBottom(y + height),
    );

  const openSheet = useCallback(
    (name: SheetName) => {
      controller.showStill(null);
      setSheetTop(playerBottom + spacing.xs);
      setSheetName(name);
    },
    [controller, playerBottom],
  );

  const openJoin = useCallback(
    (clip: Clip) => {
      setJoinMarkId(clip.markId);
      openSheet('transition');
      cueJoin(controller, clip);
    },
    [controller, openSheet],
  );

  const renderContent = (bottomInset: number) => (
    <>
      <PreviewPanel editor={editor} problem={problem} stageRef={stageRef} />
      {/* The list's height changes whenever the player moves or is resized. */}
      <View onLayout={measurePlayerBottom} style={styles.fill}>
        <ClipList
          editor={editor}
          actions={actions}
          header={
            editor.clips.length > 0 ? (
              <Toolbar
                outputShape={editor.reel.outputShape}
                targetDurationSec={editor.reel.targetDurationSec}
                canReorder={editor.includedClips.length > 1}
                onOpenSheet={openSheet}
              />
            ) : null
          }
          bottomInset={bottomInset}
          onOpenJoin={openJoin}
        />
        {sheetName !== null && (
          <Animated.View
            entering={FadeIn.duration(150)}
            style={styles.listScrim}
          />
        )}
      </View>
    </>
  );

  return (
    <View ref={screenRef} collapsable={false} style={styles.fill}>
      <ClipsFrame editor={editor} canContinue={problem === null}>
        {renderContent}
      </ClipsFrame>
      {sheetName !== null && (
        <EditorSheet
          editor={editor}
          sheetName={sheetName}
          joinMarkId={joinMarkId}
          visibleTopHeight={sheetTop}
          onOpenSheet={openSheet}
          onClose={() => setSheetName(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    fill: { flex: 1 },
    // The sheets have no scrim of their own, and the same color as the cards behind them.
    listScrim: {
      position: 'absolute',
      inset: 0,
      pointerEvents: 'none',
      backgroundColor: `${colors.background}D9`,
    },
  }),
);
