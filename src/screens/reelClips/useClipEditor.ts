import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useReelEditor, type ReelEditor } from '../../hooks/useReelEditor';
import { useReelClips, type ReelClips } from '../../hooks/useReelSource';
import {
  useTagAppearance,
  type TagAppearance,
} from '../../hooks/useTagAppearance';
import { getClipVideo } from '../../reels/clipQueries';
import type { ReelSource } from '../../reels/clipWindows';
import type { Clip } from '../../reels/model';
import { computeFraming } from '../../reels/outputFormat';
import { formatOffset } from '../../utils/formatOffset';
import { usePreview, type Preview } from './preview/usePreview';

/** What every part of step 4 works with. It is passed as a prop, because sheets render outside the screen's tree. */
export interface ClipEditor extends ReelSource, ReelClips {
  /** The clip behind each of the plan's clips. */
  includedClips: Clip[];
  preview: Preview;
  editReel: ReelEditor['editReel'];
  getTag: (tagId: string | null) => TagAppearance;
  /** Names a clip for screen readers. */
  getClipLabel: (clip: Clip) => string;
  /** Shows any frame of the clip's video in the player, with the clip's crop. */
  showClipFrame: (clip: Clip, positionMs: number) => void;
}

export function useClipEditor(source: ReelSource): ClipEditor {
  const { t } = useTranslation();
  const { videoLibrary } = useServices();
  const getTagAppearance = useTagAppearance();
  const { editReel } = useReelEditor(source.reel.id);
  const reelClips = useReelClips(source);
  const { clips, plan } = reelClips;
  const includedClips = useMemo(
    () => clips.filter(clip => clip.included),
    [clips],
  );
  const preview = usePreview(
    useMemo(
      () => plan && { plan, clips: includedClips },
      [plan, includedClips],
    ),
  );

  const tagsById = new Map<string | null, TagAppearance>(
    source.tags.map(tag => [tag.id, tag]),
  );
  const getTag = (tagId: string | null) =>
    getTagAppearance(tagsById.get(tagId));

  const getClipLabel = (clip: Clip) =>
    t('reelClips.clip.label', {
      tag: getTag(clip.tagId).name,
      time: formatOffset(clip.marks[0].positionMs),
    });

  const showClipFrame = (clip: Clip, positionMs: number) => {
    if (plan) {
      const video = getClipVideo(clip, source.videos);
      preview.controller.showStill({
        markId: clip.markId,
        positionMs,
        sourceUri: videoLibrary.getPlaybackUri(video.assetUri),
        ...computeFraming(
          video,
          plan,
          source.reel.scaleMode,
          clip.cropPosition,
        ),
      });
    }
  };

  return {
    ...source,
    ...reelClips,
    includedClips,
    preview,
    editReel,
    getTag,
    getClipLabel,
    showClipFrame,
  };
}
