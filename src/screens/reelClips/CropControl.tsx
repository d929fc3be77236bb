import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import SourceFrame from '../../components/SourceFrame';
import VideoThumbnail from '../../components/VideoThumbnail';
import { setClipCropPosition } from '../../reels/edits';
import type { CropPosition } from '../../reels/model';
import { computeFraming } from '../../reels/outputFormat';
import type { RenderPlan } from '../../reels/RenderPlan';
import { dragCrop, getCropAxis, moveCrop } from './cropGeometry';
import CropHandles from './CropHandles';
import type { Size } from './preview/sizes';
import { findMarkClipIndex } from './preview/timeline';
import { usePreviewValue } from './preview/usePreview';
import type { ClipEditor } from './useClipEditor';

const CROP_STEP = 0.125;

interface CropControlProps {
  editor: ClipEditor;
  plan: RenderPlan;
  outputSize: Size;
  /** The output picture. */
  children: ReactNode;
}

/** While a cropped clip is paused, shows the rest of its frame around the output and lets the user move the crop. */
export default function CropControl({
  editor,
  plan,
  outputSize,
  children,
}: CropControlProps): ReactElement {
  const { reel, clips, preview } = editor;
  const [draggedPosition, setDraggedPosition] = useState<CropPosition | null>(
    null,
  );
  const canCrop = reel.scaleMode === 'fill';
  const markId = usePreviewValue(preview, ({ isPlaying, position }) =>
    canCrop && !isPlaying ? position?.markId : undefined,
  );
  const positionMs =
    usePreviewValue(preview, ({ position }) =>
      markId ? position?.positionMs : undefined,
    ) ?? 0;

  const clip = markId ? clips[findMarkClipIndex(clips, markId)] : undefined;
  const video = clip && editor.getVideo(clip);
  const framing =
    clip &&
    video &&
    computeFraming(video, plan, 'fill', draggedPosition ?? clip.cropPosition);
  const axis = framing && getCropAxis(framing.sourceCrop);

  const showCrop = (cropPosition: CropPosition) => {
    if (clip) {
      editor.showClipFrame({ ...clip, cropPosition }, positionMs);
    }
  };
  const storeCrop = (cropPosition: CropPosition) => {
    if (clip) {
      showCrop(cropPosition);
      editor.editReel(draft => setClipCropPosition(draft, clip, cropPosition));
    }
  };

  return (
    <>
      <View style={[styles.output, outputSize]}>
        {axis && (
          <SourceFrame framing={framing} isUncropped>
            <VideoThumbnail
              assetUri={video.assetUri}
              positionMs={positionMs}
              style={styles.surround}
            />
          </SourceFrame>
        )}
        {children}
      </View>
      {axis && (
        <CropHandles
          axis={axis}
          value={clip.cropPosition[axis]}
          onStep={direction =>
            storeCrop(moveCrop(clip.cropPosition, axis, direction * CROP_STEP))
          }
          onDrag={(translation, isFinished) => {
            const position = dragCrop(
              clip.cropPosition,
              framing.sourceCrop,
              outputSize,
              translation,
            );
            setDraggedPosition(isFinished ? null : position);
            (isFinished ? storeCrop : showCrop)(position);
          }}
          onTap={() => preview.controller.play()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  output: { pointerEvents: 'none' },
  surround: { flex: 1, opacity: 0.35 },
});
