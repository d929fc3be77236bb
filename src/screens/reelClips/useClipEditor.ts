import { useMemo } from 'react';
import { useReelClips, type ReelClips } from '../../hooks/useReelSource';
import type { ReelSource } from '../../reels/clipWindows';
import type { Clip } from '../../reels/model';
import { usePreview } from './preview/usePreview';
import { useClipActions, type ClipActions } from './useClipActions';

/** What every part of step 4 works with. It is passed as a prop, because sheets render outside the screen's tree. */
export interface ClipEditor extends ReelSource, ReelClips, ClipActions {
  /** The clip behind each of the plan's clips. */
  includedClips: Clip[];
}

/** Returns the editor, which changes with each edit, and its actions, which do not. */
export function useClipEditor(source: ReelSource): {
  editor: ClipEditor;
  actions: ClipActions;
} {
  const reelClips = useReelClips(source);
  const { clips, plan } = reelClips;
  const includedClips = useMemo(
    () => clips.filter(clip => clip.included),
    [clips],
  );
  const timeline = useMemo(
    () => plan && { plan, clips: includedClips },
    [plan, includedClips],
  );
  const actions = useClipActions(source, plan, usePreview(timeline));
  return {
    editor: { ...source, ...reelClips, ...actions, includedClips },
    actions,
  };
}
