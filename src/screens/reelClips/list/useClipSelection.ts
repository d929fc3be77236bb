import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Clip } from '../../../reels/model';
import { clamp } from '../../../utils/clamp';
import type { ClipActions } from '../useClipActions';
import type { ListItem } from './listItems';

interface ClipSelection {
  /** A mark identifies the open clip, whose own id changes when it merges with an earlier clip. */
  selectedMarkId: string | null;
  selectClip: (clip: Clip | null) => void;
  /** Scrolls just far enough to show the trim controls, once the opened card has its height. */
  revealClip: (clip: Clip, cardHeight: number) => void;
}

export function useClipSelection(
  { preview, showClipFrame }: ClipActions,
  listRef: RefObject<FlashListRef<ListItem> | null>,
  bottomInset: number,
): ClipSelection {
  const [selectedMarkId, setSelectedMarkId] = useState<string | null>(null);
  const unrevealedClipIdRef = useRef<string | null>(null);
  const isMotionReduced = useReducedMotion();

  const selectClip = useCallback(
    (clip: Clip | null) => {
      setSelectedMarkId(clip?.markId ?? null);
      unrevealedClipIdRef.current = clip?.id ?? null;
      if (clip === null) {
        preview.controller.showStill(null);
      } else if (clip.included) {
        preview.controller.seekToPosition({
          markId: clip.markId,
          positionMs: clip.inMs,
        });
      } else {
        showClipFrame(clip, clip.marks[0].positionMs);
      }
    },
    [preview, showClipFrame],
  );

  const revealClip = useCallback(
    (clip: Clip, cardHeight: number) => {
      const list = listRef.current;
      if (list === null || clip.id !== unrevealedClipIdRef.current) {
        return;
      }
      unrevealedClipIdRef.current = null;
      const index = list.props.data?.findIndex(({ key }) => key === clip.id);
      const layout = list.getLayout(index ?? -1);
      if (layout) {
        const top = layout.y + list.getFirstItemOffset();
        const offset = clamp(
          list.getAbsoluteLastScrollOffset(),
          top + cardHeight - list.getWindowSize().height + bottomInset,
          top,
        );
        list.scrollToOffset({ offset, animated: !isMotionReduced });
      }
    },
    [bottomInset, isMotionReduced, listRef],
  );

  return { selectedMarkId, selectClip, revealClip };
}
