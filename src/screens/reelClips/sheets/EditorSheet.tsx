import type { ReactElement } from 'react';
import { findMarkClipIndex } from '../preview/timeline';
import type { ClipEditor } from '../useClipEditor';
import LengthSheet from './LengthSheet';
import OrderSheet from './OrderSheet';
import ShapeSheet from './ShapeSheet';
import TagsSheet from './TagsSheet';
import TimingSheet from './TimingSheet';
import TransitionSheet from './TransitionSheet';

export type SheetName =
  'transition' | 'shape' | 'length' | 'tags' | 'timing' | 'order';

export interface EditorSheetProps {
  editor: ClipEditor;
  onClose: () => void;
  visibleTopHeight: number;
}

interface EditorSheetSwitchProps extends EditorSheetProps {
  sheetName: SheetName;
  /** A mark of the clip whose transition is being chosen. */
  joinMarkId: string | null;
  onOpenSheet: (name: SheetName) => void;
}

const TOOL_SHEETS = {
  shape: ShapeSheet,
  tags: TagsSheet,
  timing: TimingSheet,
  order: OrderSheet,
};

/** The open sheet of step 4. Each leaves the player visible, and applies its changes at once. */
export default function EditorSheet({
  sheetName,
  joinMarkId,
  onOpenSheet,
  ...sheetProps
}: EditorSheetSwitchProps): ReactElement | null {
  if (sheetName === 'length') {
    return (
      <LengthSheet {...sheetProps} onOpenTags={() => onOpenSheet('tags')} />
    );
  }
  if (sheetName !== 'transition') {
    const SelectedSheet = TOOL_SHEETS[sheetName];
    return <SelectedSheet {...sheetProps} />;
  }
  const { includedClips } = sheetProps.editor;
  const [clip, nextClip] =
    joinMarkId === null
      ? []
      : includedClips.slice(findMarkClipIndex(includedClips, joinMarkId));
  return clip && nextClip ? (
    <TransitionSheet {...sheetProps} clip={clip} nextClip={nextClip} />
  ) : null;
}
