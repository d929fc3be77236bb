import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useReelEditor, type ReelEditor } from '../../hooks/useReelEditor';
import {
  useTagAppearance,
  type TagAppearance,
} from '../../hooks/useTagAppearance';
import { getClipVideo } from '../../reels/clipQueries';
import type { ReelSource } from '../../reels/clipWindows';
import type { Clip } from '../../reels/model';
import { computeFraming } from '../../reels/outputFormat';
import type { RenderPlan } from '../../reels/RenderPlan';
import { formatOffset } from '../../utils/formatOffset';
import type { VideoRef } from '../../videos/model';
import type { Preview } from './preview/usePreview';

/** Keeps its identity when a clip is edited, so that the rows of the other clips do not render again. */
export interface ClipActions {
  preview: Preview;
  editReel: ReelEditor['editReel'];
  getTag: (tagId: string | null) => TagAppearance;
  getVideo: (clip: Clip) => VideoRef;
  /** Names a clip for screen readers. */
  getClipLabel: (clip: Clip) => string;
  /** Shows any frame of the clip's video in the player, with the clip's crop. */
  showClipFrame: (clip: Clip, positionMs: number) => void;
}

export function useClipActions(
  { reel, tags, videos }: ReelSource,
  plan: RenderPlan | null,
  preview: Preview,
): ClipActions {
  const { t } = useTranslation();
  const { videoLibrary } = useServices();
  const getTagAppearance = useTagAppearance();
  const { editReel } = useReelEditor(reel.id);
  const { scaleMode } = reel;
  const { width, height } = plan ?? {};

  return useMemo(() => {
    const getTag = (tagId: string | null) =>
      getTagAppearance(tags.find(tag => tag.id === tagId));

    const getVideo = (clip: Clip) => getClipVideo(clip, videos);

    const getClipLabel = (clip: Clip) =>
      t(
        videos.length > 1
          ? 'reelClips.clip.labelWithVideo'
          : 'reelClips.clip.label',
        {
          fileName: getVideo(clip).fileName,
          tag: getTag(clip.tagId).name,
          time: formatOffset(clip.marks[0].positionMs),
        },
      );

    const showClipFrame = (clip: Clip, positionMs: number) => {
      if (width === undefined || height === undefined) {
        return;
      }
      const video = getVideo(clip);
      preview.controller.showStill({
        markId: clip.markId,
        positionMs,
        sourceUri: videoLibrary.getPlaybackUri(video.assetUri),
        ...computeFraming(
          video,
          { width, height },
          scaleMode,
          clip.cropPosition,
        ),
      });
    };

    return { preview, editReel, getTag, getVideo, getClipLabel, showClipFrame };
  }, [
    editReel,
    getTagAppearance,
    height,
    preview,
    scaleMode,
    t,
    tags,
    videoLibrary,
    videos,
    width,
  ]);
}
