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
  isOpen: boolean;
  onClose: () => void;
  visibleTopHeight: number;
}

interface EditorSheetsProps {
  editor: ClipEditor;
  sheetName: SheetName | null;
  /** A mark of the clip whose transition is being chosen. */
  joinMarkId: string | null;
  visibleTopHeight: number;
  onClose: () => void;
}

/** Every sheet of step 4. Each leaves the player visible, and applies its changes at once. */
export default function EditorSheets({
  editor,
  sheetName,
  joinMarkId,
  visibleTopHeight,
  onClose,
}: EditorSheetsProps): ReactElement {
  const getSheetProps = (name: SheetName): EditorSheetProps => ({
    editor,
    isOpen: sheetName === name,
    onClose,
    visibleTopHeight,
  });
  const [clip, nextClip] =
    joinMarkId === null
      ? []
      : editor.includedClips.slice(
          findMarkClipIndex(editor.includedClips, joinMarkId),
        );
  return (
    <>
      {clip && nextClip && (
        <TransitionSheet
          {...getSheetProps('transition')}
          clip={clip}
          nextClip={nextClip}
        />
      )}
      <ShapeSheet {...getSheetProps('shape')} />
      <LengthSheet {...getSheetProps('length')} />
      <TagsSheet {...getSheetProps('tags')} />
      <TimingSheet {...getSheetProps('timing')} />
      <OrderSheet {...getSheetProps('order')} />
    </>
  );
}
